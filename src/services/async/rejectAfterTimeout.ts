/** How long the app waits for the server or the app store before it offers a retry. */
const REQUEST_TIMEOUT_MS = 15_000;

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Operation exceeded timeoutMs ${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

/** Settles as `promise` does, or rejects with TimeoutError after `timeoutMs`. The work itself is not cancelled. */
export function rejectAfterTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
