import * as functions from './index';

test('deploys six functions, each with only the secrets that it needs', () => {
  const secretNames = Object.entries(functions).map(([name, { __endpoint }]) => [
    name,
    __endpoint.secretEnvironmentVariables?.map(({ key }) => key),
  ]);

  expect(Object.fromEntries(secretNames)).toEqual({
    requestCode: ['SMTP_URL', 'CODE_HASH_KEY'],
    verifyCode: ['SMTP_URL', 'CODE_HASH_KEY'],
    verifyPurchase: ['APPLE_PRIVATE_KEY'],
    registerDevice: [],
    unregisterDevice: [],
    deleteAccount: [],
  });
});
