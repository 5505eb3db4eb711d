import type { LocationFix } from '../../../src/domain/track';
import type { Mark } from '../../../src/domain/walks/walk';
import type { Services } from '../../../src/services/createServices';
import { createFakePlatform, type FakePlatform } from '../../fakes/createFakePlatform';
import { buildMark } from '../fixtures/marks';
import { launchServices } from './lifecycle';

/** Launches the app without screens and starts a walk. */
export async function launchAndStartWalk(platform: FakePlatform = createFakePlatform()) {
  const services = await launchServices(platform);
  await services.recording.startWalk();
  return { platform, services, recording: services.recording };
}

/** Returns the walk in progress, which must exist. */
export const getRecording = (services: Services) => services.recording.store.getState().recording!;

/** Marks a gate at the latest fix. */
export async function markGate(services: Services): Promise<Mark> {
  const { walk, bestFix } = getRecording(services);
  const mark = buildMark({ walkId: walk.id, type: 'gate' }, bestFix!);
  await services.recording.addMark(mark);
  return mark;
}

/** Returns the keys of every record about walks, finished or not. */
export function listWalkKeys({ storage }: FakePlatform): string[] {
  return [...storage.items.keys()].filter((key) => /walk/i.test(key));
}

/** Delivers `fixes` as one batch, with the clock set to the time of the last. */
export function deliverFixes(
  { clock, location }: Pick<FakePlatform, 'clock' | 'location'>,
  fixes: LocationFix[],
): Promise<void> {
  clock.setNowMs(fixes.at(-1)!.timestampMs);
  return location.deliverFixes(fixes);
}
