import * as fc from 'fast-check';
import { simulateWalk } from '../../../test/support/simulator/simulateWalk';
import { analyzeTrack } from './analyzeTrack';
import { createFixProcessor, processFixes } from './fixes/fixProcessor';
import { createLiveAnalyzer } from './liveAnalyzer';
import type { LocationFix } from './locationFix';
import { analyzePoints } from './trackAnalysis';
import type { BandStat, TrackPoint, TrackStats } from './trackTypes';

fc.configureGlobal({ seed: 20_270_108, numRuns: 50 });

const legArbitrary = fc.oneof(
  fc.record({ stopS: fc.integer({ min: 1, max: 400 }) }),
  fc.record({
    lengthM: fc.integer({ min: 1, max: 400 }),
    gradient: fc.integer({ min: -40, max: 40 }).map((percent) => percent / 100),
    headingDeg: fc.integer({ min: 0, max: 359 }),
  }),
);

/** One section of ordered fixes. */
const walkArbitrary = fc
  .record({
    scenario: fc.record({ legs: fc.array(legArbitrary, { minLength: 1, maxLength: 8 }) }),
    seed: fc.nat(),
    intervalS: fc.constantFrom(1, 2, 5, 13, 60, 120),
    noise: fc.constantFrom('none', 'barometric', 'gps'),
    speed: fc.constantFrom('doppler', 'absent'),
    start: fc.record({ timestampMs: fc.integer({ min: 1.7e12, max: 1.8e12 }) }),
  })
  .map((options) => simulateWalk(options).fixes);

/** Adds manual pauses and runs of missing altitudes. */
const interruptedWalkArbitrary = fc
  .tuple(walkArbitrary, fc.integer({ min: 1, max: 900 }), fc.integer({ min: 1, max: 200 }))
  .map(([fixes, sectionLength, runLength]) =>
    fixes.map((fix, index) => ({
      ...fix,
      sectionIndex: Math.floor(index / sectionLength),
      altM: Math.floor(index / runLength) % 3 === 1 ? null : fix.altM,
    })),
  );

const faultArbitrary = fc.record({
  index: fc.nat(),
  field: fc.constantFrom('timestampMs', 'lat', 'lon', 'altM', 'hAccM', 'vAccM', 'speedMps'),
  value: fc.oneof(fc.double(), fc.constantFrom(NaN, Infinity, -Infinity, 0, -1)),
});

/** Overwrites some fields with arbitrary numbers. */
const corruptWalkArbitrary = fc
  .tuple(interruptedWalkArbitrary, fc.array(faultArbitrary))
  .map(([fixes, faults]) => {
    const corruptFixes = fixes.map((fix) => ({ ...fix }));
    for (const { index, field, value } of faults) corruptFixes[index % fixes.length]![field] = value;
    return corruptFixes;
  });

const batchSizeArbitrary = fc.integer({ min: 1, max: 700 });

function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

function processBatches(batches: LocationFix[][]) {
  const processor = createFixProcessor();
  return [...batches.flatMap(processor.addFixes), ...processor.flush()];
}

function sumBands({ bands }: TrackStats, field: keyof BandStat): number {
  return Object.values(bands).reduce((sum, band) => sum + band[field], 0);
}

function assertForAnyInput(assertStats: (stats: TrackStats) => void) {
  fc.assert(fc.property(corruptWalkArbitrary, (fixes) => assertStats(analyzeTrack(fixes))));
}

test('band metres sum to distanceM', () => {
  assertForAnyInput((stats) => expect(sumBands(stats, 'metres')).toBeCloseTo(stats.distanceM, 5));
});

test('band seconds sum to movingS', () => {
  assertForAnyInput((stats) => expect(sumBands(stats, 'seconds')).toBe(stats.movingS));
});

test('movingS never exceeds totalS', () => {
  assertForAnyInput((stats) => expect(stats.movingS).toBeLessThanOrEqual(stats.totalS));
});

test('every total is finite and non-negative', () => {
  assertForAnyInput(({ bands, maxAltM, ...totals }) => {
    const bandValues = Object.values(bands).flatMap(({ metres, seconds }) => [metres, seconds]);
    const values = [...Object.values(totals), ...bandValues, Math.abs(maxAltM ?? 0)];

    expect(values.filter((value) => !Number.isFinite(value) || value < 0)).toEqual([]);
  });
});

test('ascent minus descent is within 6 m of the net change in smoothed altitude', () => {
  fc.assert(
    fc.property(walkArbitrary, (fixes) => {
      const { stats, profile } = analyzePoints(processFixes(fixes));
      const altitudesM = profile.flatMap(({ altM }) => altM ?? []);
      const netChangeM = (altitudesM.at(-1) ?? 0) - (altitudesM[0] ?? 0);

      expect(Math.abs(stats.ascentM - stats.descentM - netChangeM)).toBeLessThanOrEqual(6);
    }),
  );
});

test('the size of the batches does not change the points', () => {
  fc.assert(
    fc.property(interruptedWalkArbitrary, batchSizeArbitrary, (fixes, batchSize) => {
      expect(processBatches(splitIntoBatches(fixes, batchSize))).toEqual(processFixes(fixes));
    }),
  );
});

test('delivering each batch twice does not change the points', () => {
  fc.assert(
    fc.property(interruptedWalkArbitrary, batchSizeArbitrary, (fixes, batchSize) => {
      const batches = splitIntoBatches(fixes, batchSize).flatMap((batch) => [batch, batch]);

      expect(processBatches(batches)).toEqual(processFixes(fixes));
    }),
  );
});

test('processing stored points again does not change them', () => {
  fc.assert(
    fc.property(interruptedWalkArbitrary.map(processFixes), (points) => {
      expect(processFixes(points)).toEqual(points);
    }),
  );
});

test('the stored points give the same stats as the fixes', () => {
  fc.assert(
    fc.property(corruptWalkArbitrary, (fixes) => {
      expect(analyzePoints(processFixes(fixes)).stats).toEqual(analyzeTrack(fixes));
    }),
  );
});

test('taking snapshots does not change the live bands', () => {
  function getLiveBands(batches: TrackPoint[][]) {
    const analyzer = createLiveAnalyzer();
    for (const points of batches) {
      analyzer.getSnapshot();
      analyzer.addPoints(points);
    }
    return analyzer.getSnapshot().stats.bands;
  }

  fc.assert(
    fc.property(
      interruptedWalkArbitrary.map(processFixes),
      fc.integer({ min: 1, max: 20 }),
      (points, batchSize) => {
        expect(getLiveBands(splitIntoBatches(points, batchSize))).toEqual(getLiveBands([points]));
      },
    ),
  );
});
