import { timingSafeEqual } from 'node:crypto';
import {
  type DocumentReference,
  FieldValue,
  getFirestore,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import * as z from 'zod/mini';
import { CODE_LIFETIME_MS } from '../../../src/domain/server/accountContract';
import type { RefusalReason } from '../../../src/domain/server/callableContract';
import { RefusalError } from '../defineCallable';
import { getCodeDocument } from '../documents';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const MAX_ATTEMPT_COUNT = 5;
const SEND_LIMITS = [
  { windowMs: HOUR_MS, maxCount: 5 },
  { windowMs: DAY_MS, maxCount: 10 },
];

const codeRecordSchema = z.object({
  sendTimesMs: z._default(z.array(z.number()), []),
  code: z.optional(z.object({ hash: z.string(), expiresAtMs: z.number(), attemptCount: z.number() })),
});

async function readCodeRecord(transaction: Transaction, document: DocumentReference) {
  return codeRecordSchema.parse((await transaction.get(document)).data() ?? {});
}

/** Counts one message to `email` at `nowMs`, or refuses once the address is at a limit. */
export function reserveSend(email: string, nowMs: number): Promise<void> {
  const document = getCodeDocument(email);
  return getFirestore().runTransaction(async (transaction) => {
    const { sendTimesMs } = await readCodeRecord(transaction, document);
    const listSendsWithin = (windowMs: number) => sendTimesMs.filter((timeMs) => timeMs > nowMs - windowMs);
    if (SEND_LIMITS.some(({ windowMs, maxCount }) => listSendsWithin(windowMs).length >= maxCount)) {
      throw new RefusalError('too-many-codes');
    }
    // The TTL policy in firestore.indexes.json removes the document after deleteAt.
    const deleteAt = Timestamp.fromMillis(nowMs + DAY_MS);
    transaction.set(
      document,
      { sendTimesMs: [...listSendsWithin(DAY_MS), nowMs], deleteAt },
      { merge: true },
    );
  });
}

/** Undoes reserveSend, so that retries during a mail outage do not lock the address out. */
export async function releaseSend(email: string, reservedAtMs: number): Promise<void> {
  await getCodeDocument(email).update({ sendTimesMs: FieldValue.arrayRemove(reservedAtMs) });
}

/** Stores `hash` as the only valid code of `email`. */
export async function saveCode(email: string, hash: string): Promise<void> {
  await getCodeDocument(email).update({
    code: { hash, expiresAtMs: Date.now() + CODE_LIFETIME_MS, attemptCount: 0 },
  });
}

/** Deletes the code of `email` if `hash` matches it. Otherwise counts the attempt and refuses. */
export async function consumeCode(email: string, hash: string): Promise<void> {
  const document = getCodeDocument(email);
  // The transaction returns its refusal, because throwing would roll back attemptCount.
  const reason = await getFirestore().runTransaction(async (transaction): Promise<RefusalReason | null> => {
    const { code } = await readCodeRecord(transaction, document);
    if (!code || Date.now() >= code.expiresAtMs) return 'expired-code';
    if (code.attemptCount >= MAX_ATTEMPT_COUNT) return 'too-many-attempts';

    if (timingSafeEqual(Buffer.from(hash), Buffer.from(code.hash))) {
      transaction.update(document, { code: FieldValue.delete() });
      return null;
    }
    const attemptCount = code.attemptCount + 1;
    transaction.update(document, { 'code.attemptCount': attemptCount });
    return attemptCount < MAX_ATTEMPT_COUNT ? 'wrong-code' : 'too-many-attempts';
  });
  if (reason) throw new RefusalError(reason);
}
