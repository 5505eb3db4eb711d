import { buildSummitFix } from '../../../test/support/fixtures/fixes';
import { assessFix, selectBestFix } from './position';

const NOW_MS = 7_200_000;

const buildAgedFix = (ageS: number, hAccM = 8) =>
  buildSummitFix({ timestampMs: NOW_MS - ageS * 1000, hAccM });

describe('assessFix', () => {
  test.each([
    [59, false],
    [60, true],
  ])('at an age of %d s, isStale is %s', (ageS, expected) => {
    expect(assessFix(buildAgedFix(ageS), NOW_MS).isStale).toBe(expected);
  });

  test.each([
    [30, false],
    [31, true],
  ])('with hAccM %d, isInaccurate is %s', (hAccM, expected) => {
    expect(assessFix(buildAgedFix(0, hAccM), NOW_MS).isInaccurate).toBe(expected);
  });

  test('treats a fix as stale after the clock is set back an hour', () => {
    expect(assessFix(buildAgedFix(0), NOW_MS - 3_600_000).isStale).toBe(true);
  });
});

describe('selectBestFix', () => {
  test.each([
    ['an inaccurate fix when there is no other', null, buildAgedFix(0, 2000)],
    ['a newer fix with hAccM 30', buildAgedFix(1, 4), buildAgedFix(0, 30)],
    ['an inaccurate fix once the accurate one is stale', buildAgedFix(60), buildAgedFix(0, 100)],
    ['a current fix after the clock is set back', buildAgedFix(-3600), buildAgedFix(0)],
  ])('selects %s', (_, current, newFix) => {
    expect(selectBestFix(current, newFix, NOW_MS)).toEqual(newFix);
  });

  test.each([
    ['a cached fix that is older', buildAgedFix(5), buildAgedFix(600, 3)],
    ['an inaccurate fix while the accurate one is recent', buildAgedFix(59), buildAgedFix(0, 100)],
  ])('ignores %s', (_, current, newFix) => {
    expect(selectBestFix(current, newFix, NOW_MS)).toEqual(current);
  });

  test('clamps a future timestampMs to nowMs', () => {
    expect(selectBestFix(null, buildAgedFix(-300), NOW_MS).timestampMs).toBe(NOW_MS);
  });
});
