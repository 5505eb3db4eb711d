import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import type { Services } from '../../src/services/createServices';
import { buildFinishedWalk } from '../../test/support/services/walks';
import { SAMPLE_ROUTES } from './sampleRoutes';
import { simulateSampleWalk } from './simulateSampleWalk';

const WALK_AGES_IN_DAYS = [
  7, 20, 28, 35, 56, 76, 84, 98, 111, 119, 133, 140, 147, 154, 168, 175, 189, 196, 202, 209, 216, 217, 231,
  238, 245, 259, 273, 287, 308, 329,
];

/** Sparser than a phone's fixes, so that a year fits in a browser's 5 MB of storage. */
const FIX_INTERVAL_S = 20;

/** Adds the `walkCount` most recent sample walks, except any that are already stored. */
export async function addSampleWalks(
  { platform, walks }: Services,
  walkCount = WALK_AGES_IN_DAYS.length,
): Promise<void> {
  const storedStartTimesMs = new Set((await walks.listWalks()).map(({ startedAtMs }) => startedAtMs));

  for (const [index, ageDays] of WALK_AGES_IN_DAYS.slice(0, walkCount).entries()) {
    const startTime = { hours: 9, minutes: (5 + 17 * index) % 60, seconds: 0, milliseconds: 0 };
    const startMs = set(subDays(platform.clock.getNowMs(), ageDays), startTime).getTime();
    if (storedStartTimesMs.has(startMs)) continue;

    const route = SAMPLE_ROUTES[index % SAMPLE_ROUTES.length]!;
    const sample = simulateSampleWalk(route, { startMs, intervalS: FIX_INTERVAL_S, seed: index + 1 });
    const { walk, content } = buildFinishedWalk(platform, { ...sample, title: route.title });
    await walks.addWalk(walk, content);
  }
}

export async function deleteAllWalks({ walks }: Services): Promise<void> {
  for (const { id } of await walks.listWalks()) await walks.deleteWalk(id);
}
