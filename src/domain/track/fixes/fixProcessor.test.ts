import { expectWithin } from '../../../../test/support/expectWithin';
import { buildLeg, simulateFixes } from '../../../../test/support/simulator/uniformWalks';
import type { LocationFix } from '../locationFix';
import { analyzePoints } from '../trackAnalysis';
import type { TrackPoint } from '../trackTypes';
import { createFixProcessor, processFixes } from './fixProcessor';

/** A fix's index is its time in seconds and its distance in metres. */
const FIXES = simulateFixes([buildLeg(1200)]);

const getSeconds = (points: TrackPoint[]) =>
  points.map((point) => (point.timestampMs - FIXES[0]!.timestampMs) / 1000);

const setClockBack = (fix: LocationFix) => ({ ...fix, timestampMs: fix.timestampMs - 3_600_000 });

/** Returns the points that are stored when the process dies after each batch. */
function recordWithRestarts(...batches: LocationFix[][]): TrackPoint[] {
  return batches.reduce<TrackPoint[]>(
    (points, batch) => [...points, ...createFixProcessor(points).addFixes(batch)],
    [],
  );
}

test('emits the initial fixes, the middle of each 5 s bin, and the last fix', () => {
  const points = processFixes(FIXES.slice(0, 20));

  expect(getSeconds(points)).toEqual([0, 1, 2, 3, 7, 12, 19]);
});

test('rounds a point to the precision that is stored', () => {
  const fix = {
    timestampMs: 1999,
    lat: 54.1234567,
    lon: -3.1234564,
    altM: 978.256,
    hAccM: 4.2,
    vAccM: 5.1,
    speedMps: 1.234,
  };

  expect(processFixes([fix])).toEqual([
    {
      timestampMs: 1000,
      lat: 54.123457,
      lon: -3.123456,
      altM: 978.26,
      hAccM: 5,
      vAccM: 6,
      speedMps: 1.23,
      sectionIndex: 0,
    },
  ]);
});

test('buffers the first fix until a third agrees with it', () => {
  const processor = createFixProcessor();

  const pointCounts = FIXES.slice(0, 3).map((fix) => processor.addFixes([fix]).length);

  expect(pointCounts).toEqual([0, 0, 3]);
});

test('emits a fix that follows 5 s without one at once', () => {
  const points = createFixProcessor().addFixes([0, 30, 60, 90].map((second) => FIXES[second]!));

  expect(getSeconds(points)).toEqual([0, 30, 60, 90]);
});

test('continues the same section after a flush', () => {
  const processor = createFixProcessor();
  processor.addFixes(FIXES.slice(0, 12));
  processor.flush();

  const points = processor.addFixes(FIXES.slice(12, 31));

  expect(getSeconds(points)).toEqual([17, 22, 27]);
});

describe('after a restart', () => {
  test('has lost only the bin that was open', () => {
    const points = recordWithRestarts(FIXES.slice(0, 15), FIXES.slice(15, 26));

    expect(getSeconds(points)).toEqual([0, 1, 2, 3, 7, 15, 17, 22]);
  });

  test('ignores fixes that are already stored', () => {
    expect(recordWithRestarts(FIXES.slice(0, 600), FIXES)).toEqual(recordWithRestarts(FIXES));
  });

  test.each([
    ['before the restart', [...FIXES.slice(0, 300), ...FIXES.slice(300, 600).map(setClockBack)], 600],
    ['during the restart', FIXES.slice(0, 600), 600],
    ['during a restart that took 400 m', FIXES.slice(0, 600), 1000],
  ])('records the whole distance when the clock was set back %s', (_, firstBatch, resumeIndex) => {
    const points = recordWithRestarts(firstBatch, FIXES.slice(resumeIndex).map(setClockBack));

    // The open bin contains up to 5 m, and the last 3 m may be uncounted.
    expectWithin(analyzePoints(points).stats.distanceM, 1200, 8);
  });
});
