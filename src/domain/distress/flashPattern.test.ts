import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { advanceFlashPhase, FIRST_FLASH_PHASE, getFlashFrame, getNextFrameDelayMs } from './flashPattern';

fc.configureGlobal({ seed: 1, numRuns: 30 });

/** Runs the pattern on timers that are each late by the next of `latenciesMs`, which repeat. */
function simulateFlashes(durationMs: number, latenciesMs: number[]) {
  const flashes: { startMs: number; endMs: number }[] = [];
  let phase = FIRST_FLASH_PHASE;
  let phaseStartMs = 0;
  for (let elapsedMs = 0, timerIndex = 0; elapsedMs < durationMs; timerIndex += 1) {
    elapsedMs += getNextFrameDelayMs(phase, elapsedMs) + latenciesMs[timerIndex % latenciesMs.length]!;
    const nextPhase = advanceFlashPhase(phase, elapsedMs);
    if (nextPhase.isLit === phase.isLit) continue;
    if (phase.isLit) flashes.push({ startMs: phaseStartMs, endMs: elapsedMs });
    phase = nextPhase;
    phaseStartMs = elapsedMs;
  }
  return flashes;
}

const generateLatencies = (maxLatencyMs: number) => fc.array(fc.nat(maxLatencyMs), { minLength: 1 });

test('gives one flash of 1 s every 10 s', () => {
  expect(simulateFlashes(30_000, [0])).toEqual([
    { startMs: 0, endMs: 1000 },
    { startMs: 10_000, endMs: 11_000 },
    { startMs: 20_000, endMs: 21_000 },
  ]);
});

test('gives 360 flashes in an hour when every timer is up to 2.5 s late', () => {
  fc.assert(
    fc.property(generateLatencies(2500), (latenciesMs) => {
      expect(simulateFlashes(millisecondsInHour, latenciesMs)).toHaveLength(360);
    }),
  );
});

test('gives 360 flashes in an hour that starts with a stall of 45 s', () => {
  const latenciesMs = [45_000, ...Array<number>(3600).fill(0)];

  expect(simulateFlashes(millisecondsInHour, latenciesMs)).toHaveLength(360);
});

test('never shortens a flash, however late the timers are', () => {
  fc.assert(
    fc.property(generateLatencies(60_000), (latenciesMs) => {
      const durationsMs = simulateFlashes(millisecondsInHour, latenciesMs).map(
        ({ startMs, endMs }) => endMs - startMs,
      );

      expect(Math.min(...durationsMs)).toBeGreaterThanOrEqual(1000);
    }),
  );
});

test('keeps flashes at least 4 s apart, however late the timers are', () => {
  fc.assert(
    fc.property(generateLatencies(60_000), (latenciesMs) => {
      const flashes = simulateFlashes(millisecondsInHour, latenciesMs);

      const gapsMs = flashes.slice(1).map(({ startMs }, index) => startMs - flashes[index]!.endMs);
      expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(4000);
    }),
  );
});

test.each([
  [1000, 9],
  [4500, 6],
  [9999, 1],
])('at %d ms the countdown shows %d', (elapsedMs, expectedS) => {
  expect(getFlashFrame({ isLit: false, flashCount: 1, endMs: 10_000 }, elapsedMs).remainingS).toBe(expectedS);
});
