import * as functions from './index';

const SIGN_IN_SECRETS = [{ key: 'SMTP_URL' }, { key: 'CODE_HASH_KEY' }];

test('deploys six functions, and binds secrets only for sign-in and purchases', () => {
  const secrets = Object.entries(functions).map(([name, { __endpoint }]) => [
    name,
    __endpoint.secretEnvironmentVariables,
  ]);

  expect(Object.fromEntries(secrets)).toEqual({
    requestCode: SIGN_IN_SECRETS,
    verifyCode: SIGN_IN_SECRETS,
    verifyPurchase: [{ key: 'APPLE_PRIVATE_KEY' }],
    registerDevice: [],
    unregisterDevice: [],
    deleteAccount: [],
  });
});
