import { randomUUID } from 'node:crypto';
import type { CallableRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { StoreVerifier } from './storeVerifier';
import { defineVerifyPurchase } from './verifyPurchase';

jest.mock('firebase-functions/logger');

/** Runs the paths that end before Firestore; test/emulator/ covers the rest. */
function runVerifyPurchase(verifyToken: StoreVerifier) {
  const data = { installId: randomUUID(), receipt: { store: 'google', token: 'secret-token' } };
  return defineVerifyPurchase({ secrets: [], getVerifier: () => verifyToken }).run({
    data,
  } as CallableRequest);
}

const failWithOutage: StoreVerifier = (token) =>
  Promise.reject(Object.assign(new Error(`Lookup of ${token} failed`), { status: 503, token }));

test('refuses a purchase of another product', async () => {
  const purchase = {
    purchaseId: '1000',
    productId: 'other_product',
    active: true,
    trial: false,
    expiresAt: 1,
  };

  await expect(runVerifyPurchase(async () => purchase)).rejects.toMatchObject({
    details: { reason: 'invalid-receipt' },
  });
});

test('reports a store outage as unavailable, with no refusal reason', async () => {
  await expect(runVerifyPurchase(failWithOutage)).rejects.toMatchObject({
    code: 'unavailable',
    details: undefined,
  });
});

test('logs the status of a failure and none of the request', async () => {
  await Promise.allSettled([runVerifyPurchase(failWithOutage)]);

  expect(jest.mocked(logger.error).mock.calls).toEqual([
    ['Request failed', { cause: { name: 'Error', status: 503 } }],
  ]);
});
