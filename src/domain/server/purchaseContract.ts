// Shared by the app and functions/.
import * as z from 'zod/mini';

export const PRODUCT_IDS = ['fellmark_plus_monthly', 'fellmark_plus_quarterly'] as const;

/** A StoreKit transaction with its certificate chain has about 6,000 characters. */
const MAX_RECEIPT_TOKEN_LENGTH = 20_000;

export const productIdSchema = z.enum(PRODUCT_IDS);

/** `token` is StoreKit's `jwsRepresentation` or Play's `purchaseToken`. */
export const receiptSchema = z.strictObject({
  store: z.enum(['apple', 'google']),
  token: z.string().check(z.minLength(1), z.maxLength(MAX_RECEIPT_TOKEN_LENGTH)),
});

export const verifyPurchaseRequestSchema = z.strictObject({ installId: z.uuid(), receipt: receiptSchema });

/** `expiresAt` is in milliseconds since the epoch, and includes any grace period. */
export const verifiedPurchaseSchema = z.object({
  productId: productIdSchema,
  active: z.boolean(),
  trial: z.boolean(),
  expiresAt: z.number(),
});

export type ProductId = z.infer<typeof productIdSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type VerifiedPurchase = z.infer<typeof verifiedPurchaseSchema>;
