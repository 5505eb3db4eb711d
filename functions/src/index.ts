import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { androidpublisher, auth as googleAuth } from '@googleapis/androidpublisher';
import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { createAppleVerifier } from './purchases/appleVerifier';
import { createGoogleVerifier } from './purchases/googleVerifier';
import { APP_ID } from './purchases/storeVerifier';
import { defineVerifyPurchase } from './purchases/verifyPurchase';
import { defineSignInFunctions } from './signIn/signInFunctions';

const smtpUrl = defineSecret('SMTP_URL');
const mailSender = defineString('MAIL_SENDER');
const codeHashKey = defineSecret('CODE_HASH_KEY');

const applePrivateKey = defineSecret('APPLE_PRIVATE_KEY');
const appleKeyId = defineString('APPLE_KEY_ID');
const appleIssuerId = defineString('APPLE_ISSUER_ID');
const appleAppId = defineInt('APPLE_APP_ID');
const appleRootCertificate = defineString('APPLE_ROOT_CERTIFICATE');

function buildAppleVerifier() {
  return createAppleVerifier({
    rootCertificate: Buffer.from(appleRootCertificate.value(), 'base64'),
    appAppleId: appleAppId.value(),
    createApiClient: (environment) =>
      new AppStoreServerAPIClient(
        applePrivateKey.value(),
        appleKeyId.value(),
        appleIssuerId.value(),
        APP_ID,
        environment,
      ),
  });
}

/** Authenticates as the function's own service account. */
function buildGoogleVerifier() {
  const auth = new googleAuth.GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
  return createGoogleVerifier(androidpublisher({ version: 'v3', auth }));
}

onInit(() => initializeApp());

export { deleteAccount, registerDevice, unregisterDevice } from './account/accountFunctions';

export const { requestCode, verifyCode } = defineSignInFunctions({
  secrets: [smtpUrl, codeHashKey],
  getSettings: () => ({
    smtpUrl: smtpUrl.value(),
    sender: mailSender.value(),
    codeHashKey: codeHashKey.value(),
  }),
});

export const verifyPurchase = defineVerifyPurchase({
  secrets: [applePrivateKey],
  getVerifier: (store) => (store === 'apple' ? buildAppleVerifier() : buildGoogleVerifier()),
});
