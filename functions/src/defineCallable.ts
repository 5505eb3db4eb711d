import {
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod/mini';
import { FUNCTIONS_REGION, type RefusalReason } from '../../src/domain/server/callableContract';

/** Limits the hosting cost under abusive traffic. */
const MAX_INSTANCE_COUNT = 10;

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  'invalid-request': 'invalid-argument',
  'signed-out': 'unauthenticated',
  'undeliverable-email': 'invalid-argument',
  'too-many-codes': 'resource-exhausted',
  'wrong-code': 'permission-denied',
  'expired-code': 'permission-denied',
  'too-many-attempts': 'resource-exhausted',
  'invalid-receipt': 'permission-denied',
};

/** The fields of an error that may be logged. Messages are omitted, because they quote addresses and receipts. */
const errorSummarySchema = z.partial(
  z.object({
    name: z.unknown(),
    code: z.unknown(),
    status: z.unknown(),
    responseCode: z.unknown(),
    httpStatusCode: z.unknown(),
    apiError: z.unknown(),
  }),
);

export type Secrets = NonNullable<CallableOptions['secrets']>;

export class RefusalError extends HttpsError {
  constructor(reason: RefusalReason) {
    super(ERROR_CODES[reason], `Request refused with reason "${reason}"`, { reason });
  }
}

type CallableDefinition<Data, Result> = {
  schema: z.ZodMiniType<Data>;
  secrets?: Secrets;
  handleRequest: (data: Data, auth: CallableRequest['auth']) => Promise<Result>;
};

/** Defines a callable that validates its input, and reports every failure but a RefusalError as unavailable. */
export function defineCallable<Data, Result>({
  schema,
  secrets = [],
  handleRequest,
}: CallableDefinition<Data, Result>) {
  return onCall({ region: FUNCTIONS_REGION, maxInstances: MAX_INSTANCE_COUNT, secrets }, async (request) => {
    const input = schema.safeParse(request.data);
    if (!input.success) throw new RefusalError('invalid-request');
    try {
      return await handleRequest(input.data, request.auth);
    } catch (error) {
      if (error instanceof RefusalError) throw error;
      logger.error('Request failed', { cause: errorSummarySchema.safeParse(error).data });
      throw new HttpsError('unavailable', 'A service that the request depends on failed');
    }
  });
}
