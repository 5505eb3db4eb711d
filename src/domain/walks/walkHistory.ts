import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { sumValues } from '../math';
import type { TrackStats } from '../track/trackTypes';

const MONTH_COUNT = 12;

type DatedWalk = { startedAtMs: number; stats: Pick<TrackStats, 'distanceM' | 'ascentM'> };

/** Maps the start of each local month to the walks that started in it, keeping the order of `walks`. */
export function groupWalksByMonth<Item extends DatedWalk>(walks: readonly Item[]): Map<number, Item[]> {
  const walksByMonth = new Map<number, Item[]>();
  for (const walk of walks) {
    const monthStartMs = startOfMonth(walk.startedAtMs).getTime();
    const monthWalks = walksByMonth.get(monthStartMs) ?? [];
    monthWalks.push(walk);
    walksByMonth.set(monthStartMs, monthWalks);
  }
  return walksByMonth;
}

function sumWalks(walks: readonly DatedWalk[]) {
  return {
    walkCount: walks.length,
    distanceM: sumValues(walks.map(({ stats }) => stats.distanceM)),
    ascentM: sumValues(walks.map(({ stats }) => stats.ascentM)),
  };
}

/** Totals the month of `nowMs` and the eleven before it. `months` is oldest first. */
export function getYearTotals(walksByMonth: ReadonlyMap<number, DatedWalk[]>, nowMs: number) {
  const months = Array.from({ length: MONTH_COUNT }, (_, index) => {
    const startMs = startOfMonth(subMonths(nowMs, MONTH_COUNT - 1 - index)).getTime();
    return { startMs, walks: walksByMonth.get(startMs) ?? [] };
  });
  return {
    ...sumWalks(months.flatMap(({ walks }) => walks)),
    months: months.map(({ startMs, walks }) => ({ startMs, distanceM: sumWalks(walks).distanceM })),
  };
}
