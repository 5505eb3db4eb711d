/** Creates a clock that follows the system's (or Jest's fake timers), and whose wall time can be set. */
export function createFakeClock() {
  let offsetMs = 0;
  return {
    getNowMs: () => Date.now() + offsetMs,
    getMonotonicMs: () => performance.now(),
    /** Moves the wall clock without firing timers. */
    setNowMs(nowMs: number) {
      offsetMs = nowMs - Date.now();
    },
    shiftNowMs(deltaMs: number) {
      offsetMs += deltaMs;
    },
  };
}
