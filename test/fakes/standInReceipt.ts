import * as z from 'zod/mini';
import {
  type Receipt,
  type VerifiedPurchase,
  verifiedPurchaseSchema,
} from '../../src/domain/server/purchaseContract';

const contentSchema = z.omit(verifiedPurchaseSchema, { active: true });

/** Builds a receipt that carries its own state, for the fake backend and the emulator's stand-in verifier. */
export function buildStandInReceipt(content: z.infer<typeof contentSchema>): Receipt {
  return { store: 'google', token: JSON.stringify(content) };
}

/** Returns the state at `nowMs` of the purchase in a stand-in receipt's `token`, or null for any other text. */
export function verifyStandInToken(token: string, nowMs: number): VerifiedPurchase | null {
  try {
    const content = contentSchema.parse(JSON.parse(token));
    return { ...content, active: nowMs < content.expiresAt };
  } catch {
    return null;
  }
}
