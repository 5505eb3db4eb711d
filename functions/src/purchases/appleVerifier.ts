import {
  type AppStoreServerAPIClient,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import { APP_ID, type StorePurchase, type StoreVerifier } from './storeVerifier';

type Options = {
  rootCertificate: Buffer;
  appAppleId: number;
  createApiClient: (environment: Environment) => Pick<AppStoreServerAPIClient, 'getAllSubscriptionStatuses'>;
};

const ACTIVE_STATUSES: readonly unknown[] = [Status.ACTIVE, Status.BILLING_GRACE_PERIOD];

// Online checks validate certificates at today's date, and so refuse a genuine receipt once its certificate
// has expired. A receipt only identifies the subscription; the state comes from Apple's API.
const ENABLE_ONLINE_CHECKS = false;

function createEnvironmentVerifier(environment: Environment, options: Options): StoreVerifier {
  const { rootCertificate, appAppleId, createApiClient } = options;
  const decoder = new SignedDataVerifier(
    [rootCertificate],
    ENABLE_ONLINE_CHECKS,
    environment,
    APP_ID,
    appAppleId,
  );

  async function fetchPurchase(purchaseId: string): Promise<StorePurchase | null> {
    const { data: groups = [] } = await createApiClient(environment).getAllSubscriptionStatuses(purchaseId);
    const latest = groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === purchaseId);
    if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) return null;

    const {
      productId = '',
      expiresDate = 0,
      revocationDate,
      offerDiscountType,
    } = await decoder.verifyAndDecodeTransaction(latest.signedTransactionInfo);
    const { gracePeriodExpiresDate = 0 } = await decoder.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
    return {
      purchaseId,
      productId,
      active: ACTIVE_STATUSES.includes(latest.status) && revocationDate === undefined,
      trial: offerDiscountType === OfferDiscountType.FREE_TRIAL,
      expiresAt: revocationDate ?? Math.max(expiresDate, gracePeriodExpiresDate),
    };
  }

  return async (token) => {
    // Decoding makes no request, so a failure is never an outage.
    const transaction = await decoder.verifyAndDecodeTransaction(token).catch(() => null);
    return transaction?.originalTransactionId ? fetchPurchase(transaction.originalTransactionId) : null;
  };
}

/**
 * Tries Production, then Sandbox, which App Review and TestFlight use. A receipt never selects its
 * environment, because the library skips the signature check for Xcode and LocalTesting.
 */
export function createAppleVerifier(options: Options): StoreVerifier {
  const verifyInProduction = createEnvironmentVerifier(Environment.PRODUCTION, options);
  const verifyInSandbox = createEnvironmentVerifier(Environment.SANDBOX, options);
  return async (token) => (await verifyInProduction(token)) ?? verifyInSandbox(token);
}
