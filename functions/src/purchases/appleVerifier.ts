import {
  type AppStoreServerAPIClient,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import { APP_ID, type StoreSubscription, type StoreVerifier } from './storeVerifier';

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

  async function fetchSubscription(purchaseId: string): Promise<StoreSubscription | null> {
    const { data: groups = [] } = await createApiClient(environment).getAllSubscriptionStatuses(purchaseId);
    const lastTransaction = groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === purchaseId);
    if (!lastTransaction?.signedTransactionInfo || !lastTransaction.signedRenewalInfo) return null;

    const {
      productId = '',
      expiresDate = 0,
      revocationDate,
      offerDiscountType,
    } = await decoder.verifyAndDecodeTransaction(lastTransaction.signedTransactionInfo);
    const { gracePeriodExpiresDate = 0 } = await decoder.verifyAndDecodeRenewalInfo(
      lastTransaction.signedRenewalInfo,
    );
    return {
      purchaseId,
      productId,
      active: ACTIVE_STATUSES.includes(lastTransaction.status) && revocationDate === undefined,
      trial: offerDiscountType === OfferDiscountType.FREE_TRIAL,
      expiresAt: revocationDate ?? Math.max(expiresDate, gracePeriodExpiresDate),
    };
  }

  return async (token) => {
    // Decoding makes no request, so a failure is never an outage.
    const transaction = await decoder.verifyAndDecodeTransaction(token).catch(() => null);
    return transaction?.originalTransactionId ? fetchSubscription(transaction.originalTransactionId) : null;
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
