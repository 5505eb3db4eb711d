import type { VerificationResult } from '../../domain/entitlement/verification';
import type { Receipt } from '../../domain/server/purchaseContract';
import { BackendRefusalError } from '../../platform/backend';
import type { Platform } from '../../platform/platform';
import { readOrCreateInstallId } from '../../storage/installIdStorage';
import type { RecordStorage } from '../../storage/recordStorage';
import { rejectAfterTimeout } from '../async/rejectAfterTimeout';

type Dependencies = { platform: Platform; records: RecordStorage };

/** Sends store receipts to the server under this install's ID. */
export function createReceiptVerifier({ platform, records }: Dependencies) {
  let installIdPromise: Promise<string> | undefined;

  /** Creates the install ID on first use. Never rejects. */
  function getInstallId(): Promise<string> {
    if (!installIdPromise) {
      const newInstallId = platform.cryptography.createUuid();
      // The server accepts a valid receipt under any install ID, so a storage failure need not block access.
      installIdPromise = readOrCreateInstallId(records, newInstallId).catch(() => newInstallId);
    }
    return installIdPromise;
  }

  async function verifyReceipt(receipt: Receipt): Promise<VerificationResult> {
    try {
      const request = platform.backend.verifyPurchase(await getInstallId(), receipt);
      const { expiresAt, ...state } = await rejectAfterTimeout(request);
      return { ...state, expiresAtMs: expiresAt, lastVerifiedMs: platform.clock.getNowMs(), receipt };
    } catch (error) {
      const isRefused = error instanceof BackendRefusalError && error.reason === 'invalid-receipt';
      return isRefused ? 'refused' : 'unreachable';
    }
  }

  return {
    getInstallId,

    /** Makes one request for each distinct receipt, and maps its token to the result. Never rejects. */
    async verifyReceipts(receipts: readonly Receipt[]): Promise<Map<string, VerificationResult>> {
      const receiptsByToken = new Map(receipts.map((receipt) => [receipt.token, receipt]));
      const entries = [...receiptsByToken].map(
        async ([token, receipt]) => [token, await verifyReceipt(receipt)] as const,
      );
      return new Map(await Promise.all(entries));
    },
  };
}
