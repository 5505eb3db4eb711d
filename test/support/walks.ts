import { millisecondsInDay } from 'date-fns/constants';
import { analyzePoints, type LocationFix, processFixes } from '../../src/domain/track';
import { summarizeWalk } from '../../src/domain/walks/summarizeWalk';
import type { Mark, Walk } from '../../src/domain/walks/walk';
import type { Platform } from '../../src/platform/platform';
import { createServices } from '../../src/services/createServices';
import type { FakePlatform } from '../fakes/createFakePlatform';
import { simulateWalk, type SimulationOptions } from './simulateWalk';
import type { Leg } from './simulator/scenarios';
import { TEST_START_MS } from './testTime';

type WalkOptions = {
  /** Defaults to 2 km level and 1 km rising 150 m, on the day before TEST_START_MS. */
  fixes?: LocationFix[];
  title?: string;
  /** Each defaults to a summit at the last point. */
  marks?: Partial<Mark>[];
};

/** Builds the arguments of `services.walks.addWalk`. */
export function buildFinishedWalk({ cryptography }: Platform, options: WalkOptions = {}) {
  const {
    fixes = simulateWalk({
      scenario: 'acceptance-ascent',
      start: { timestampMs: TEST_START_MS - millisecondsInDay },
    }).fixes,
    title = 'Morning walk',
  } = options;
  const id = cryptography.createUuid();
  const points = processFixes(fixes);
  const { timestampMs, lat, lon, altM } = points.at(-1)!;
  const details = { id, title, startedAtMs: points[0]!.timestampMs, endedAtMs: timestampMs, planId: null };
  const defaultMark = { walkId: id, type: 'summit', text: null, timestampMs, lat, lon, altM } as const;
  const marks = (options.marks ?? []).map((mark): Mark => ({
    id: cryptography.createUuid(),
    ...defaultMark,
    ...mark,
  }));
  return { walk: summarizeWalk(details, analyzePoints(points)), content: { points, marks } };
}

/** Stores a finished walk for the next launch on `platform`. */
export async function storeWalk(platform: Platform, options?: WalkOptions): Promise<Walk> {
  const { walk, content } = buildFinishedWalk(platform, options);
  await createServices(platform).walks.addWalk(walk, content);
  return walk;
}

/** Simulates exact fixes, one a second, along `legs`. They start at TEST_START_MS unless `start` says otherwise. */
export function simulateLegs(legs: Leg[], start?: SimulationOptions['start']): LocationFix[] {
  return simulateWalk({
    scenario: { legs, isUniform: true },
    start: { timestampMs: TEST_START_MS, ...start },
  }).fixes;
}

/** Simulates walking due north on level ground at 1 m/s, so a fix's index is its distance in metres. */
export function simulateLevelWalk(lengthM: number, start?: SimulationOptions['start']): LocationFix[] {
  return simulateLegs([{ lengthM, gradient: 0, speedMps: 1 }], start);
}

/** Delivers `fixes` as one batch, with the clock set to the time of the last. */
export function feedFixes(
  { clock, location }: Pick<FakePlatform, 'clock' | 'location'>,
  fixes: LocationFix[],
): Promise<void> {
  clock.setNowMs(fixes.at(-1)!.timestampMs);
  return location.deliverFixes(fixes);
}
