import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { createGoogleVerifier } from './googleVerifier';

const PAST = '2020-02-09T09:00:00Z';
const FUTURE = '2099-02-09T09:00:00Z';

const fetchResponse = jest.fn<Promise<Response>, Parameters<typeof fetch>>();
const verifyToken = createGoogleVerifier(
  androidpublisher({ version: 'v3', fetchImplementation: fetchResponse, retry: false }),
);

function respondWithSubscription(
  state: string,
  item: androidpublisher_v3.Schema$SubscriptionPurchaseLineItem = {},
) {
  const subscription: androidpublisher_v3.Schema$SubscriptionPurchaseV2 = {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [
      { productId: 'fellmark_plus_monthly', expiryTime: FUTURE, offerPhase: { basePrice: {} }, ...item },
    ],
  };
  fetchResponse.mockResolvedValue(Response.json(subscription));
}

function respondWithError(status: number, reason: string) {
  fetchResponse.mockResolvedValue(
    Response.json({ error: { code: status, errors: [{ reason }] } }, { status }),
  );
}

test('looks the token up under Fellmark’s package name', async () => {
  respondWithSubscription('ACTIVE');

  await verifyToken('a/b?c');

  expect(String(fetchResponse.mock.calls[0]?.[0])).toMatch(
    /\/applications\/uk\.fellmark\.app\/purchases\/subscriptionsv2\/tokens\/a%2Fb%3Fc$/,
  );
});

test.each([
  [
    'a renewed subscription',
    'ACTIVE',
    {},
    { productId: 'fellmark_plus_monthly', active: true, trial: false, expiresAt: Date.parse(FUTURE) },
  ],
  ['a free trial', 'ACTIVE', { offerPhase: { freeTrial: {} } }, { active: true, trial: true }],
  ['a grace period', 'IN_GRACE_PERIOD', {}, { active: true }],
  ['a cancellation before expiry', 'CANCELED', {}, { active: true }],
  ['a cancellation after expiry', 'CANCELED', { expiryTime: PAST }, { active: false }],
  ['an account hold', 'ON_HOLD', {}, { active: false }],
  ['a pause', 'PAUSED', {}, { active: false }],
  ['an expiry or a refund', 'EXPIRED', { expiryTime: PAST }, { active: false }],
])('reports %s', async (_description, state, item, expectedPurchase) => {
  respondWithSubscription(state, item);

  expect(await verifyToken('token')).toMatchObject(expectedPurchase);
});

test.each([
  [400, 'purchaseTokenDoesNotMatchPackageName'],
  [404, 'purchaseTokenNotFound'],
  [410, 'subscriptionNoLongerAvailable'],
])('refuses the token when the API responds %i %s', async (status, reason) => {
  respondWithError(status, reason);

  expect(await verifyToken('token')).toBeNull();
});

test.each([
  [401, 'permissionDenied'],
  [404, 'applicationNotFound'],
  [429, 'rateLimitExceeded'],
  [503, 'backendError'],
])('rejects, and does not refuse, when the API responds %i %s', async (status, reason) => {
  respondWithError(status, reason);

  await expect(verifyToken('token')).rejects.toMatchObject({ status });
});

test('rejects, and does not refuse, while payment is pending', async () => {
  respondWithSubscription('PENDING', { expiryTime: undefined });

  await expect(verifyToken('token')).rejects.toThrow('pending');
});
