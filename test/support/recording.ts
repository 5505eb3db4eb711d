import type { Mark } from '../../src/domain/walks/walk';
import type { Services } from '../../src/services/createServices';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { launchServices } from './launchServices';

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
  const { timestampMs, lat, lon, altM } = bestFix!;
  const id = services.platform.cryptography.createUuid();
  const mark: Mark = { id, walkId: walk.id, type: 'gate', text: null, timestampMs, lat, lon, altM };
  await services.recording.addMark(mark);
  return mark;
}

/** Returns the keys of every record about walks, finished or not. */
export function listWalkKeys({ storage }: FakePlatform): string[] {
  return [...storage.items.keys()].filter((key) => /walk/i.test(key));
}
