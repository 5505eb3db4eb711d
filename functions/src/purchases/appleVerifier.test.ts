import {
  Environment,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  OfferDiscountType,
  Status,
  type StatusResponse,
  APIException,
} from '@apple/app-store-server-library';
import { createAppleSigner } from '../../../test/support/fixtures/appleSigner';
import { createAppleVerifier } from './appleVerifier';

const { rootCertificate, signPayload } = createAppleSigner();

const JANUARY_MS = Date.parse('2027-01-20');
const FEBRUARY_MS = Date.parse('2027-02-09');
const MARCH_MS = Date.parse('2027-03-09');

const TRANSACTION: JWSTransactionDecodedPayload = {
  originalTransactionId: '1000',
  bundleId: 'uk.fellmark.app',
  productId: 'fellmark_plus_monthly',
  environment: Environment.PRODUCTION,
  expiresDate: FEBRUARY_MS,
};

type StoreState = {
  environment?: Environment;
  status?: Status;
  transaction?: JWSTransactionDecodedPayload;
  renewal?: JWSRenewalInfoDecodedPayload;
};

function buildVerifier(getStatuses: (environment: Environment) => Promise<StatusResponse>) {
  return createAppleVerifier({
    rootCertificate,
    appAppleId: 1,
    createApiClient: (environment) => ({ getAllSubscriptionStatuses: () => getStatuses(environment) }),
  });
}

/** Builds a verifier whose App Store holds one subscription, in one environment. */
function buildVerifierWithState({
  environment = Environment.PRODUCTION,
  status = Status.ACTIVE,
  transaction,
  renewal,
}: StoreState) {
  const subscription = {
    status,
    originalTransactionId: '1000',
    signedTransactionInfo: signPayload({ ...TRANSACTION, environment, ...transaction }),
    signedRenewalInfo: signPayload({ environment, ...renewal }),
  };
  return buildVerifier(async (requestedEnvironment) => {
    if (requestedEnvironment !== environment) throw new APIException(404);
    return { data: [{ lastTransactions: [subscription] }] };
  });
}

test.each<[string, StoreState, object]>([
  [
    'a paid month',
    {},
    {
      purchaseId: '1000',
      productId: 'fellmark_plus_monthly',
      active: true,
      trial: false,
      expiresAt: FEBRUARY_MS,
    },
  ],
  [
    'a free trial',
    { transaction: { offerDiscountType: OfferDiscountType.FREE_TRIAL } },
    { active: true, trial: true },
  ],
  [
    'a renewal after the receipt',
    { transaction: { expiresDate: MARCH_MS } },
    { active: true, expiresAt: MARCH_MS },
  ],
  [
    'a change of product',
    { transaction: { productId: 'fellmark_plus_quarterly' } },
    { productId: 'fellmark_plus_quarterly' },
  ],
  [
    'a grace period',
    { status: Status.BILLING_GRACE_PERIOD, renewal: { gracePeriodExpiresDate: MARCH_MS } },
    { active: true, expiresAt: MARCH_MS },
  ],
  [
    'a cancellation before expiry',
    { renewal: { autoRenewStatus: 0 } },
    { active: true, expiresAt: FEBRUARY_MS },
  ],
  ['a billing retry', { status: Status.BILLING_RETRY }, { active: false }],
  ['an expiry', { status: Status.EXPIRED }, { active: false }],
  [
    'a refund',
    { status: Status.REVOKED, transaction: { revocationDate: JANUARY_MS } },
    { active: false, expiresAt: JANUARY_MS },
  ],
])('reports %s', async (_description, storeState, expectedPurchase) => {
  const verifyToken = buildVerifierWithState(storeState);

  expect(await verifyToken(signPayload(TRANSACTION))).toMatchObject(expectedPurchase);
});

test('checks a Sandbox receipt against the Sandbox API', async () => {
  const verifyToken = buildVerifierWithState({ environment: Environment.SANDBOX });

  const purchase = await verifyToken(signPayload({ ...TRANSACTION, environment: Environment.SANDBOX }));

  expect(purchase?.active).toBe(true);
});

test.each([
  ['another app', signPayload({ ...TRANSACTION, bundleId: 'uk.other.app' })],
  ['the Xcode environment', signPayload({ ...TRANSACTION, environment: Environment.XCODE })],
  ['another certificate chain', createAppleSigner().signPayload(TRANSACTION)],
  ['plain text', 'receipt'],
])('refuses a receipt from %s', async (_description, token) => {
  expect(await buildVerifierWithState({})(token)).toBeNull();
});

test.each([401, 429, 500])(
  'rejects, and does not refuse, when the API responds %i',
  async (httpStatusCode) => {
    const verifyToken = buildVerifier(() => Promise.reject(new APIException(httpStatusCode)));

    await expect(verifyToken(signPayload(TRANSACTION))).rejects.toMatchObject({ httpStatusCode });
  },
);
