/** The current state of a subscription, as its store reports it. */
export type StoreSubscription = {
  /** Identifies the subscription across renewals and installs. */
  purchaseId: string;
  productId: string;
  active: boolean;
  trial: boolean;
  expiresAt: number;
};

/** Resolves to null when `token` is not a purchase of this app. Rejects when the store gives no answer. */
export type StoreVerifier = (token: string) => Promise<StoreSubscription | null>;

/** The iOS bundle identifier and the Android package name. */
export const APP_ID = 'uk.fellmark.app';
