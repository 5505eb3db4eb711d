import type { RefusalReason } from '../../domain/server/callableContract';
import { BackendRefusalError } from '../../platform/backend';
import { AccountStorageError } from '../../services/account/accountService';
import { TimeoutError } from '../../services/async/rejectAfterTimeout';

export type AccountFailure = {
  message: string;
  /** True when repeating the request can succeed. Otherwise a form shows the message beside its field. */
  isRetryable: boolean;
};

const REFUSAL_MESSAGES: Partial<Record<RefusalReason, string>> = {
  'signed-out': 'Your sign-in has ended. Sign out, then sign in again.',
  'undeliverable-email': 'Email can’t be delivered to that address. Check the spelling.',
  'too-many-codes': 'Too many codes have been sent to that address. Try again later.',
  'wrong-code': 'That code isn’t right. Check the latest email.',
  'expired-code': 'That code has expired or been used. Send a new one.',
  'too-many-attempts': 'Too many wrong tries. Send a new code.',
};

function describeRetryableError(error: unknown): string {
  if (error instanceof TimeoutError) return 'This is taking too long. Check your signal and try again.';
  if (error instanceof AccountStorageError) return 'That couldn’t be saved. Free some space and try again.';
  if (error instanceof BackendRefusalError) return 'The server refused that. Update Fellmark and try again.';
  return 'The server can’t be reached. Check your signal. Free features still work.';
}

export function toAccountFailure(error: unknown): AccountFailure {
  const refusalMessage = error instanceof BackendRefusalError ? REFUSAL_MESSAGES[error.reason] : undefined;
  return {
    message: refusalMessage ?? describeRetryableError(error),
    isRetryable: refusalMessage === undefined,
  };
}
