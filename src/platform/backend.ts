import type { DeviceRecord } from '../domain/server/accountContract';
import type { RefusalReason } from '../domain/server/callableContract';
import type { Receipt, VerifiedPurchase } from '../domain/server/purchaseContract';

export type Account = {
  email: string;
  /** End of the operator's grant, which can be in the past; null without a grant. */
  grantExpiresAtMs: number | null;
};

/** The server received the request and explicitly refused it. */
export class BackendRefusalError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`Server refused the request with reason "${reason}"`);
    this.name = 'BackendRefusalError';
    this.reason = reason;
  }
}

/**
 * Fellmark's server. A refusal rejects with BackendRefusalError; any other rejection means that the
 * server is unreachable. No method has a timeout of its own.
 */
export interface Backend {
  requestCode(email: string): Promise<void>;
  /** Consumes the code and resolves to the custom token for `signIn`. */
  verifyCode(email: string, code: string): Promise<string>;
  signIn(customToken: string): Promise<Account>;
  /** Fetches the current claims. Refuses with 'signed-out' once the session has ended. */
  refreshAccount(): Promise<Account>;
  /** Discards the session on this phone, without a request. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  registerDevice(device: DeviceRecord): Promise<void>;
  unregisterDevice(token: string): Promise<void>;
  /** An expired or refunded purchase resolves with `active` false; a forged or foreign one is refused. */
  verifyPurchase(installId: string, receipt: Receipt): Promise<VerifiedPurchase>;
}

export function isSignedOutRefusal(error: unknown): boolean {
  return error instanceof BackendRefusalError && error.reason === 'signed-out';
}
