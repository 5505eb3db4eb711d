// Shared by the app and functions/.
import * as z from 'zod/mini';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MIN = 10;
export const CODE_LIFETIME_MS = CODE_LIFETIME_MIN * 60_000;

/** The longest address that SMTP carries (RFC 5321). */
const MAX_EMAIL_LENGTH = 254;

/** Parses to the canonical address: lower case, with no whitespace. */
export const emailSchema = z.pipe(
  z.string().check(
    z.overwrite((text) => text.replace(/\s/g, '').toLowerCase()),
    z.maxLength(MAX_EMAIL_LENGTH),
  ),
  z.email(),
);

export const requestCodeRequestSchema = z.strictObject({ email: emailSchema });

export const verifyCodeRequestSchema = z.strictObject({
  email: emailSchema,
  code: z.string().check(z.length(CODE_LENGTH), z.regex(/^\d+$/)),
});

// firestore.rules repeats these three length limits.
export const deviceRecordSchema = z.strictObject({
  token: z.string().check(z.minLength(1), z.maxLength(4096)),
  model: z.string().check(z.minLength(1), z.maxLength(100)),
  appVersion: z.string().check(z.minLength(1), z.maxLength(32)),
});

/** The custom claims of an ID token. Only the server writes them. */
export const claimsSchema = z.object({ grantExpiresAtMs: z.optional(z.number()) });

export type DeviceRecord = z.infer<typeof deviceRecordSchema>;
