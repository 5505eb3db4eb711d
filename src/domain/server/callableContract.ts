// Shared by the app and functions/.
import * as z from 'zod/mini';

/** London. */
export const FUNCTIONS_REGION = 'europe-west2';

/** The `details` of a refusal. An error without them, whatever its status, came from an outage or a proxy. */
export const refusalSchema = z.object({
  reason: z.enum([
    'invalid-request',
    'signed-out',
    'undeliverable-email',
    'too-many-codes',
    'wrong-code',
    'expired-code',
    'too-many-attempts',
    'invalid-receipt',
  ]),
});

export type RefusalReason = z.infer<typeof refusalSchema>['reason'];
