/** Runs the pending promise callbacks and zero-delay timers, without advancing the fake clock. */
export const flushPromises = () => jest.advanceTimersByTimeAsync(0);
