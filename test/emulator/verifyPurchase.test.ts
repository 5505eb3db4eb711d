import { randomUUID } from 'node:crypto';
import { getEntitlementDocument } from '../../functions/src/documents';
import { buildStandInReceipt } from '../fakes/standInReceipt';
import { connectClient, postToFunction } from './support/emulatorClient';

const TRIAL = {
  productId: 'fellmark_plus_monthly',
  trial: true,
  expiresAt: Date.parse('2099-01-01'),
} as const;
const TRIAL_RECEIPT = buildStandInReceipt(TRIAL);

test('verifies a purchase without a sign-in', async () => {
  const purchase = await connectClient().backend.verifyPurchase(randomUUID(), TRIAL_RECEIPT);

  expect(purchase).toEqual({ ...TRIAL, active: true });
});

test('reports an expired purchase as inactive', async () => {
  const receipt = buildStandInReceipt({ ...TRIAL, expiresAt: Date.parse('2020-01-01') });

  expect((await connectClient().backend.verifyPurchase(randomUUID(), receipt)).active).toBe(false);
});

test('moves a restored purchase to the new installId', async () => {
  const newInstallId = randomUUID();
  await connectClient().backend.verifyPurchase(randomUUID(), TRIAL_RECEIPT);

  await connectClient().backend.verifyPurchase(newInstallId, TRIAL_RECEIPT);

  const entitlement = await getEntitlementDocument(TRIAL_RECEIPT.token).get();
  expect(entitlement.data()).toEqual({ ...TRIAL, active: true, installId: newInstallId });
});

test('refuses a receipt that the store does not recognize', async () => {
  const result = connectClient().backend.verifyPurchase(randomUUID(), { store: 'apple', token: 'unknown' });

  await expect(result).rejects.toMatchObject({ reason: 'invalid-receipt' });
});

test.each([
  ['an installId that is not a UUID', { installId: 'walker@fellmark.test', receipt: TRIAL_RECEIPT }],
  ['an unknown store', { installId: randomUUID(), receipt: { store: 'other', token: 'token' } }],
  [
    'a token of 20,001 characters',
    { installId: randomUUID(), receipt: { store: 'apple', token: 'x'.repeat(20_001) } },
  ],
])('refuses a request with %s', async (_description, data) => {
  expect((await postToFunction('verifyPurchase', data)).reason).toBe('invalid-request');
});
