// The functions that the emulator runs. They declare no secret, so nothing contacts Secret Manager.
import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions';
import { defineVerifyPurchase } from '../../functions/src/purchases/verifyPurchase';
import { defineSignInFunctions } from '../../functions/src/signIn/signInFunctions';
import { verifyStandInToken } from '../../test/fakes/standInReceipt';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './devServerSettings';

// This entry accepts receipts that anyone can write. A deployment loads it first, and fails here.
if (process.env.GCLOUD_PROJECT !== PROJECT_ID) {
  throw new Error(`GCLOUD_PROJECT must be ${PROJECT_ID}; received ${process.env.GCLOUD_PROJECT}`);
}

onInit(() => initializeApp());

export {
  deleteAccount,
  registerDevice,
  unregisterDevice,
} from '../../functions/src/account/accountFunctions';

export const { requestCode, verifyCode } = defineSignInFunctions({
  secrets: [],
  getSettings: () => ({
    smtpUrl: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
    sender: 'Fellmark <codes@fellmark.test>',
    codeHashKey: 'emulator',
  }),
});

export const verifyPurchase = defineVerifyPurchase({
  secrets: [],
  getVerifier: () => async (token) => {
    const purchase = verifyStandInToken(token, Date.now());
    return purchase && { ...purchase, purchaseId: token };
  },
});
