import type { VerificationResult } from '../../domain/entitlement/verification';
import type { Receipt } from '../../domain/server/purchaseContract';
import { BackendRefusalError } from '../../platform/backend';
import { createInstallIdStorage } from '../../storage/singleRecordStorage';
import { rejectAfterTimeout } from '../async/rejectAfterTimeout';
import type { BaseDependencies } from '../baseDependencies';

/** Sends store receipts to the server under this install's ID. */
export function createReceiptVerifier({ platform, records }: BaseDependencies) {
  const storage = createInstallIdStorage(records);
  let installIdPromise: Promise<string> | undefined;

  async function readOrCreateInstallId(): Promise<string> {
    const newInstallId = platform.cryptography.createUuid();
    try {
      const storedInstallId = await storage.readRecord();
      if (storedInstallId !== null) return storedInstallId;
      await storage.writeRecord(newInstallId);
    } catch {
      // The server accepts a valid receipt under any install ID, so a storage failure need not block access.
    }
    return newInstallId;
  }

  /** Creates the install ID on first use. Never rejects. */
  function getInstallId(): Promise<string> {
    installIdPromise ??= readOrCreateInstallId();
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
