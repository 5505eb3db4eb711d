import { millisecondsInDay } from 'date-fns/constants';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { launchServices, startInBackground } from '../../../test/support/services/lifecycle';
import {
  deliverFixes,
  getRecording,
  launchAndStartWalk,
  markGate,
} from '../../../test/support/services/recording';
import { storeWalk } from '../../../test/support/services/walks';
import { simulateLevelWalk } from '../../../test/support/simulator/uniformWalks';
import { TEST_START_MS } from '../../../test/support/testTime';

const FIXES = simulateLevelWalk(300);

/** Records 100 fixes and a mark. The next services built on `platform` stand for a new process. */
async function recordFirstProcess() {
  const { platform, services } = await launchAndStartWalk();
  await deliverFixes(platform, FIXES.slice(0, 100));
  return { platform, services, mark: await markGate(services) };
}

test('recovers the marks, and every point except the open 5 s bin', async () => {
  const { platform, mark } = await recordFirstProcess();

  const { marks, track } = getRecording(await launchServices(platform));

  expect(marks).toEqual([mark]);
  expect(track.stats.distanceM).toBeGreaterThan(90);
});

test('restarts updates', async () => {
  const { platform } = await recordFirstProcess();
  platform.location.areUpdatesRunning = false;

  await launchServices(platform);

  expect(platform.location.areUpdatesRunning).toBe(true);
});

test('continues the walk with no distance lost', async () => {
  const { platform } = await recordFirstProcess();
  const { recording } = await launchServices(platform);

  await deliverFixes(platform, FIXES.slice(100));

  expect((await recording.finishWalk())?.stats.distanceM).toBeCloseTo(300, 0);
});

test('keeps a manual pause', async () => {
  const { platform, services } = await recordFirstProcess();
  await services.recording.pauseWalk();

  expect(getRecording(await launchServices(platform)).walk.status).toBe('paused');
});

test('does not recover a removed mark', async () => {
  const { platform, services, mark } = await recordFirstProcess();
  await services.recording.removeMark(mark);

  expect(getRecording(await launchServices(platform)).marks).toEqual([]);
});

test('records with no screen and a locked keychain, in a new process for each batch', async () => {
  const { platform } = await recordFirstProcess();
  platform.secureStorage.failures.isReadFailing = true;

  for (const batch of [FIXES.slice(100, 200), FIXES.slice(200)]) {
    startInBackground(platform);
    await deliverFixes(platform, batch);
  }

  expect(getRecording(await launchServices(platform)).track.stats.distanceM).toBeGreaterThan(290);
});

test('ends a walk that is recovered a day later at its last fix before the interruption', async () => {
  const { platform } = await recordFirstProcess();
  platform.clock.setNowMs(TEST_START_MS + millisecondsInDay);
  const { recording } = await launchServices(platform);
  await deliverFixes(
    platform,
    simulateLevelWalk(30, { timestampMs: TEST_START_MS + millisecondsInDay, lat: 53.48, lon: -2.24 }),
  );

  const walk = await recording.finishWalk();

  expect(walk?.endedAtMs).toBeLessThanOrEqual(FIXES[99]!.timestampMs);
  expect(walk?.stats.distanceM).toBeCloseTo(95, -1);
});

describe('when storage is unreadable at launch', () => {
  async function launchWithUnreadableStorage() {
    const { platform } = await recordFirstProcess();
    platform.storage.failures.isReadFailing = true;
    const storedItems = new Map(platform.storage.items);
    return { platform, storedItems, services: await launchServices(platform) };
  }

  test('refuses to start a walk over the stored one', async () => {
    const { platform, services, storedItems } = await launchWithUnreadableStorage();

    await expect(services.recording.startWalk()).rejects.toThrow('unreadable');

    expect(platform.storage.items).toEqual(storedItems);
  });

  test('keeps the pending fixes when Finish precedes the next batch', async () => {
    const { platform, services } = await launchWithUnreadableStorage();
    await deliverFixes(platform, FIXES.slice(100));
    platform.storage.failures.isReadFailing = false;
    await services.recording.refreshRecording();

    const walk = await services.recording.finishWalk();

    expect(walk?.stats.distanceM).toBeCloseTo(300, -1);
  });

  test('keeps the fixes that arrive until it can be read', async () => {
    const { platform, services } = await launchWithUnreadableStorage();
    await deliverFixes(platform, FIXES.slice(100, 300));

    platform.storage.failures.isReadFailing = false;
    await deliverFixes(platform, FIXES.slice(300));

    const { stats, route } = getRecording(services).track;
    expect(stats.distanceM).toBeGreaterThan(290);
    expect(route.filter(({ isGap }) => isGap)).toEqual([]);
  });
});

describe('with a damaged record', () => {
  test('rebuilds the current walk from its points', async () => {
    const { platform, mark } = await recordFirstProcess();
    platform.storage.items.set('currentWalk', '{"version":1,"da');

    const recovered = getRecording(await launchServices(platform));

    expect(recovered).toMatchObject({ walk: { id: mark.walkId, startedAtMs: TEST_START_MS }, marks: [mark] });
  });

  test('prefers the current walk to the points that an interrupted deletion left', async () => {
    const platform = createFakePlatform();
    const oldWalk = await storeWalk(platform, {
      fixes: simulateLevelWalk(100, { timestampMs: TEST_START_MS - millisecondsInDay }),
    });
    const { services } = await launchAndStartWalk(platform);
    await deliverFixes(platform, FIXES);
    platform.storage.items.delete(`walkSummary/${oldWalk.id}`);
    platform.storage.items.set('currentWalk', 'damaged');

    const recovered = getRecording(await launchServices(platform));

    expect(recovered.walk.id).toBe(getRecording(services).walk.id);
  });

  test('never writes over a damaged chunk of points', async () => {
    const { platform, mark } = await recordFirstProcess();
    const chunkKey = `walk/${mark.walkId}/points/0`;
    platform.storage.items.set(chunkKey, 'damaged');
    await launchServices(platform);

    await deliverFixes(platform, FIXES.slice(100));

    expect(platform.storage.items.get(chunkKey)).toBe('damaged');
  });
});
