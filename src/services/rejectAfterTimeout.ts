export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Operation exceeded timeoutMs ${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

/** Settles as `promise` does, or rejects with TimeoutError after `timeoutMs`. The work itself is not cancelled. */
export function rejectAfterTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
