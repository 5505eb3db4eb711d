import { createFakePlatform, type FakePlatform } from '../../../test/fakes/createFakePlatform';
import { launchServices } from '../../../test/support/services/lifecycle';
import {
  deliverFixes,
  getRecording,
  launchAndStartWalk,
  listWalkKeys,
  markGate,
} from '../../../test/support/services/recording';
import { buildFinishedWalk, storeWalk } from '../../../test/support/services/walks';
import { simulateLevelWalk } from '../../../test/support/simulator/uniformWalks';
import { analyzePoints } from '../../domain/track';
import type { Services } from '../createServices';

/** Long enough to fill one chunk of points and start another. */
const WALK_LENGTH_M = 720;
const BATCH_LENGTH_M = 30;
const FIXES = simulateLevelWalk(WALK_LENGTH_M);

/** Runs `action`, then launches the app on a copy of the storage as it was after each single-key write. */
async function relaunchAfterEachWrite({ storage, clock }: FakePlatform, action: () => Promise<unknown>) {
  const copies: FakePlatform[] = [];
  function copyPlatform() {
    const copy = createFakePlatform();
    copy.clock.setNowMs(clock.getNowMs());
    storage.items.forEach((value, key) => copy.storage.items.set(key, value));
    copies.push(copy);
  }
  storage.setItem = async (key, value) => {
    storage.items.set(key, value);
    copyPlatform();
  };
  storage.multiRemove = async (keys) => {
    for (const key of keys) {
      storage.items.delete(key);
      copyPlatform();
    }
  };

  await action();
  return Promise.all(
    copies.map(async (platform) => ({ platform, services: await launchServices(platform) })),
  );
}

async function recordWalk(platform?: FakePlatform) {
  const app = await launchAndStartWalk(platform);
  await deliverFixes(app.platform, FIXES);
  const { walkId } = await markGate(app.services);
  return { ...app, walkId };
}

/** Describes where a relaunched app has `walkId`, and how much of it. */
async function describeWalk(
  { platform, services }: { platform: FakePlatform; services: Services },
  walkId: string,
) {
  const isCurrent = services.recording.store.getState().recording?.walk.id === walkId;
  const isLatest = services.walks.store.getState().walks[0]?.id === walkId;
  const hasKeys = listWalkKeys(platform).some((key) => key.includes(walkId));
  const { points, marks } = await services.walks.readWalkContent(walkId);
  return {
    isCurrent,
    isLatest,
    hasKeys,
    distanceM: Math.round(analyzePoints(points).stats.distanceM),
    markCount: marks.length,
  };
}

const IN_PROGRESS = {
  isCurrent: true,
  isLatest: false,
  hasKeys: true,
  distanceM: WALK_LENGTH_M,
  markCount: 1,
};
const FINISHED = { ...IN_PROGRESS, isCurrent: false, isLatest: true };
const ABSENT = { isCurrent: false, isLatest: false, hasKeys: false, distanceM: 0, markCount: 0 };

/** Returns the distinct descriptions of `walkId`, in the order of their first occurrence. */
async function listOutcomes(relaunches: Awaited<ReturnType<typeof relaunchAfterEachWrite>>, walkId: string) {
  const outcomes = await Promise.all(relaunches.map((relaunch) => describeWalk(relaunch, walkId)));
  return [...new Map(outcomes.map((outcome) => [JSON.stringify(outcome), outcome])).values()];
}

async function createPlatformWithOlderWalk() {
  const platform = createFakePlatform();
  return { platform, olderWalk: await storeWalk(platform) };
}

test('process death after any write of a recording loses at most the last batch', async () => {
  const platform = createFakePlatform();
  const services = await launchServices(platform);

  const relaunches = await relaunchAfterEachWrite(platform, async () => {
    await services.recording.startWalk();
    for (let index = 0; index < WALK_LENGTH_M; index += BATCH_LENGTH_M) {
      await deliverFixes(platform, FIXES.slice(index, index + BATCH_LENGTH_M));
    }
    await markGate(services);
  });

  const lostDistancesM = relaunches.map((relaunch) => {
    const walkedM = (relaunch.platform.clock.getNowMs() - FIXES[0]!.timestampMs) / 1000;
    return walkedM - getRecording(relaunch.services).track.stats.distanceM;
  });
  expect(lostDistancesM.length).toBeGreaterThan(WALK_LENGTH_M / BATCH_LENGTH_M);
  expect(Math.max(...lostDistancesM)).toBeLessThanOrEqual(BATCH_LENGTH_M);
});

test('process death after any write of Finish leaves the whole walk, either in progress or finished', async () => {
  const { platform } = await createPlatformWithOlderWalk();
  const { recording, walkId } = await recordWalk(platform);

  const relaunches = await relaunchAfterEachWrite(platform, recording.finishWalk);

  expect(await listOutcomes(relaunches, walkId)).toEqual([IN_PROGRESS, FINISHED]);
});

test('process death after any write of Delete leaves the whole walk or none of its keys', async () => {
  const { platform, services, recording, walkId } = await recordWalk();
  await recording.finishWalk();

  const relaunches = await relaunchAfterEachWrite(platform, () => services.walks.deleteWalk(walkId));

  expect(await listOutcomes(relaunches, walkId)).toEqual([FINISHED, ABSENT]);
});

test('process death after any write of Discard leaves the whole walk or none of its keys', async () => {
  const { platform } = await createPlatformWithOlderWalk();
  const { recording, walkId } = await recordWalk(platform);
  await recording.pauseWalk();

  const relaunches = await relaunchAfterEachWrite(platform, recording.discardWalk);

  expect(await listOutcomes(relaunches, walkId)).toEqual([IN_PROGRESS, ABSENT]);
});

test('process death after any write of Delete leaves other walks whole', async () => {
  const { platform, olderWalk } = await createPlatformWithOlderWalk();
  const { services, recording, walkId } = await recordWalk(platform);
  await recording.finishWalk();

  const relaunches = await relaunchAfterEachWrite(platform, () => services.walks.deleteWalk(olderWalk.id));

  expect(await listOutcomes(relaunches, walkId)).toEqual([FINISHED]);
});

test('process death after any write of an import leaves none of its keys or the whole walk', async () => {
  const { platform } = await createPlatformWithOlderWalk();
  const { walks } = await launchServices(platform);
  const { walk, content } = buildFinishedWalk(platform, { fixes: FIXES, marks: [{ type: 'gate' }] });

  const relaunches = await relaunchAfterEachWrite(platform, () => walks.addWalk(walk, content));

  expect(await listOutcomes(relaunches, walk.id)).toEqual([ABSENT, FINISHED]);
});
