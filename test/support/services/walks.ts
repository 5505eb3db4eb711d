import { millisecondsInDay } from 'date-fns/constants';
import { analyzePoints, type LocationFix, processFixes } from '../../../src/domain/track';
import { summarizeWalk } from '../../../src/domain/walks/summarizeWalk';
import type { Mark, Walk } from '../../../src/domain/walks/walk';
import type { Platform } from '../../../src/platform/platform';
import { createServices } from '../../../src/services/createServices';
import { buildMark } from '../fixtures/marks';
import { SCENARIOS } from '../simulator/scenarios';
import { simulateFixes } from '../simulator/uniformWalks';
import { TEST_START_MS } from '../testTime';

type WalkOptions = {
  /** Defaults to 2 km level and 1 km rising 150 m, on the day before TEST_START_MS. */
  fixes?: LocationFix[];
  title?: string;
  /** Each defaults to a summit at the last point. */
  marks?: Partial<Mark>[];
};

/** Builds the arguments of `services.walks.addWalk`. */
export function buildFinishedWalk({ cryptography }: Platform, options: WalkOptions = {}) {
  const start = { timestampMs: TEST_START_MS - millisecondsInDay };
  const { fixes = simulateFixes(SCENARIOS['acceptance-ascent'].legs, { start }), title = 'Morning walk' } =
    options;
  const id = cryptography.createUuid();
  const points = processFixes(fixes);
  const lastPoint = points.at(-1)!;
  const startedAtMs = points[0]!.timestampMs;
  const details = { id, title, startedAtMs, endedAtMs: lastPoint.timestampMs, planId: null };
  const marks = (options.marks ?? []).map((mark) => buildMark({ walkId: id, ...mark }, lastPoint));
  return { walk: summarizeWalk(details, analyzePoints(points)), content: { points, marks } };
}

/** Stores a finished walk for the next launch on `platform`. */
export async function storeWalk(platform: Platform, options?: WalkOptions): Promise<Walk> {
  const { walk, content } = buildFinishedWalk(platform, options);
  await createServices(platform).walks.addWalk(walk, content);
  return walk;
}
