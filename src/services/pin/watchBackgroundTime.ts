import type { Platform } from '../../platform/platform';

/** Calls `listener` on each return from the background, with the time that the app spent there. */
export function watchBackgroundTime(
  { clock, lifecycle }: Platform,
  listener: (elapsedMs: number) => void,
): void {
  let backgroundStart: { wallClockMs: number; monotonicMs: number } | null = null;

  lifecycle.subscribe((state) => {
    if (state === 'background') {
      backgroundStart ??= { wallClockMs: clock.getNowMs(), monotonicMs: clock.getMonotonicMs() };
    } else if (backgroundStart !== null) {
      // Takes the longer time: the wall clock can be changed, and the monotonic clock halts in sleep.
      const elapsedMs = Math.max(
        Math.abs(clock.getNowMs() - backgroundStart.wallClockMs),
        clock.getMonotonicMs() - backgroundStart.monotonicMs,
      );
      backgroundStart = null;
      listener(elapsedMs);
    }
  });
}
