import { millisecondsInHour } from 'date-fns/constants';
import { expectWithin } from '../../../../test/support/expectWithin';
import { offsetCoordinate } from '../../../../test/support/fixtures/coordinates';
import { buildLeg, simulateFixes } from '../../../../test/support/simulator/uniformWalks';
import { analyzeTrack } from '../analyzeTrack';
import type { LocationFix } from '../locationFix';
import { isFixUsable } from './fixValidity';

/** 1 km of level ground at 900 m. A fix's index is its time in seconds and its distance in metres. */
const FIXES = simulateFixes([buildLeg(1000)], { start: { altM: 900 } });

type GetChanges = (fix: LocationFix) => Partial<LocationFix>;

/** Returns FIXES with `count` of them changed, from `startIndex` on. */
function changeFixes(startIndex: number, count: number, getChanges: GetChanges): LocationFix[] {
  return FIXES.map((fix, index) =>
    index >= startIndex && index < startIndex + count ? { ...fix, ...getChanges(fix) } : fix,
  );
}

describe('isFixUsable', () => {
  test('accepts hAccM of exactly 30', () => {
    expect(isFixUsable({ ...FIXES[0]!, hAccM: 30 })).toBe(true);
  });

  test.each([
    { hAccM: 30.1 },
    { hAccM: -1 },
    { hAccM: NaN },
    { lat: NaN },
    { lat: 91 },
    { lon: Infinity },
    { timestampMs: NaN },
  ])('rejects %p', (changes) => {
    expect(isFixUsable({ ...FIXES[0]!, ...changes })).toBe(false);
  });
});

describe.each([0, 1, 2, 500, 504, 1000])('a fault in fix %d', (index) => {
  test.each([
    { altM: 0, vAccM: 0 },
    { altM: 0, vAccM: null },
    { altM: 890, vAccM: -1 },
    { altM: null },
    { altM: NaN },
    { altM: 1200 },
  ])('adds no ascent or descent when it is %p', (changes) => {
    const fixes = changeFixes(index, 1, () => changes);

    expect(analyzeTrack(fixes)).toMatchObject({ ascentM: 0, descentM: 0, maxAltM: 900 });
  });

  test.each<[string, GetChanges]>([
    ['at 0, 0', () => ({ lat: 0, lon: 0 })],
    ['800 m to the side', (fix) => offsetCoordinate(fix, 800, 90)],
    ['100 m to the side', (fix) => offsetCoordinate(fix, 100, 90)],
  ])('adds no distance when it is %s', (_, getChanges) => {
    const fixes = changeFixes(index, 1, getChanges);

    expectWithin(analyzeTrack(fixes).distanceM, 1000, 8);
  });
});

test.each([0, 500])('ignores two minutes of altitudes with vAccM over 50 from fix %d', (index) => {
  const fixes = changeFixes(index, 120, () => ({ altM: 820, vAccM: 51 }));

  expect(analyzeTrack(fixes).ascentM).toBe(0);
});

describe('jumps', () => {
  test('drops 20 s of displaced fixes that agree with each other', () => {
    const fixes = changeFixes(500, 20, (fix) => offsetCoordinate(fix, 800, 90));

    expectWithin(analyzeTrack(fixes).distanceM, 1000, 3);
  });

  test('follows a displacement that lasts', () => {
    const fixes = changeFixes(500, Infinity, (fix) => offsetCoordinate(fix, 500, 0));

    expectWithin(analyzeTrack(fixes).distanceM, 1500, 3);
  });

  test('drops an 800 m jump between fixes that are 100 s apart', () => {
    const fixes = changeFixes(500, 1, (fix) => offsetCoordinate(fix, 800, 90));

    expectWithin(analyzeTrack(fixes.filter((_, index) => index % 100 === 0)).distanceM, 1000, 3);
  });

  test.each([15_000, 300])('drops a fix cached 40 min before the start and %d m away', (distanceM) => {
    const fixes = changeFixes(0, 1, (fix) => ({
      ...offsetCoordinate(fix, distanceM, 90),
      timestampMs: fix.timestampMs - 40 * 60_000,
    }));

    const { distanceM: walkedM, totalS } = analyzeTrack(fixes);

    expectWithin(walkedM, 999, 3);
    expect(totalS).toBe(999);
  });
});

describe('timestamps', () => {
  test('ignores duplicates and restores the order', () => {
    const fixes = [0, 10, 20, 20, 40, 30, 10, 50].map((second) => FIXES[second]!);

    const { distanceM, movingS } = analyzeTrack(fixes);

    expectWithin(distanceM, 50, 0.2);
    expect(movingS).toBe(50);
  });

  test('gives the same stats for a batch in reverse order', () => {
    expect(analyzeTrack([...FIXES].reverse())).toEqual(analyzeTrack(FIXES));
  });

  test.each([
    ['for the rest of the walk', Infinity],
    ['and restored 100 s later', 100],
    ['for one fix', 1],
  ])('keeps the time and the distance when the clock is set back an hour %s', (_, count) => {
    const fixes = changeFixes(500, count, (fix) => ({ timestampMs: fix.timestampMs - millisecondsInHour }));

    const { distanceM, totalS } = analyzeTrack(fixes);

    expectWithin(distanceM, 1000, 3);
    expect(totalS).toBe(1000);
  });

  test('measures 3 h from 00:30 BST to 02:30 GMT', () => {
    const fixes = ['2027-10-31T00:30+01:00', '2027-10-31T02:30Z'].map((time) => ({
      ...FIXES[0]!,
      timestampMs: Date.parse(time),
    }));

    expect(analyzeTrack(fixes).totalS).toBe(3 * 3600);
  });

  test('does not mistake a redelivered rest for a clock change', () => {
    const fixes = simulateFixes([{ stopS: 900 }]);

    expect(analyzeTrack([...fixes, ...fixes]).totalS).toBe(900);
  });
});
