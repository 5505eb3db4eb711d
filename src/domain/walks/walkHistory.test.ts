import { getYearTotals, groupWalksByMonth } from './walkHistory';

const NOW_MS = Date.parse('2027-01-31T09:00:00Z');

function groupWalks(...startTimes: string[]) {
  const stats = { distanceM: 10_000, ascentM: 600 };
  return groupWalksByMonth(startTimes.map((time) => ({ startedAtMs: Date.parse(time), stats })));
}

test('groups by the local month during summer time', () => {
  expect([...groupWalks('2026-06-30T23:30:00Z').keys()]).toEqual([Date.parse('2026-07-01T00:00:00+01:00')]);
});

test('totals this month and the eleven before it', () => {
  const walksByMonth = groupWalks('2027-01-02T09:00Z', '2026-02-01T00:00Z', '2026-01-31T23:59Z');

  expect(getYearTotals(walksByMonth, NOW_MS)).toMatchObject({
    walkCount: 2,
    distanceM: 20_000,
    ascentM: 1200,
  });
});

test('lists the distance of every month, oldest first', () => {
  const walksByMonth = groupWalks('2027-01-09T09:00Z', '2027-01-02T09:00Z', '2026-03-01T09:00Z');

  const { months } = getYearTotals(walksByMonth, NOW_MS);

  expect(months.map(({ distanceM }) => distanceM)).toEqual([0, 10_000, 0, 0, 0, 0, 0, 0, 0, 0, 0, 20_000]);
});
