import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { offsetCoordinate } from '../../../test/support/fixtures/coordinates';
import { flushPromises } from '../../../test/support/flushPromises';
import { launchServices, returnToForeground } from '../../../test/support/services/lifecycle';
import {
  deliverFixes,
  getRecording,
  launchAndStartWalk,
  listWalkKeys,
  markGate,
} from '../../../test/support/services/recording';
import { simulateWalk } from '../../../test/support/simulator/simulateWalk';
import { simulateLevelWalk } from '../../../test/support/simulator/uniformWalks';
import { TEST_START_MS } from '../../../test/support/testTime';
import { analyzePoints } from '../../domain/track';

describe('starting and finishing', () => {
  test('a double Start makes one walk', async () => {
    const platform = createFakePlatform();
    const { recording } = await launchServices(platform);
    const setItem = jest.spyOn(platform.storage, 'setItem');

    await Promise.all([recording.startWalk(), recording.startWalk()]);

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  test('a double Finish saves one walk', async () => {
    const { platform, recording } = await launchAndStartWalk();
    await deliverFixes(platform, simulateLevelWalk(100));

    const results = await Promise.all([recording.finishWalk(), recording.finishWalk()]);

    expect(results).toEqual([expect.objectContaining({ title: 'Morning walk' }), null]);
  });

  test('a walk started from a plan keeps its title and plan', async () => {
    const { recording } = await launchServices(createFakePlatform());

    await recording.startWalk({ planId: 'plan-1', title: 'Catbells' });

    expect(await recording.finishWalk()).toMatchObject({ planId: 'plan-1', title: 'Catbells' });
  });

  test('discarding leaves no key behind', async () => {
    const { platform, services, recording } = await launchAndStartWalk();
    await deliverFixes(platform, simulateLevelWalk(15));
    await markGate(services);

    await recording.discardWalk();

    expect(listWalkKeys(platform)).toEqual([]);
  });

  test('the stored points reproduce the live figures', async () => {
    const { platform, services, recording } = await launchAndStartWalk();
    const { fixes } = simulateWalk({
      scenario: 'acceptance-ascent',
      noise: 'barometric',
      start: { timestampMs: TEST_START_MS },
    });
    await deliverFixes(platform, fixes);
    await recording.pauseWalk();
    const { walk, track } = getRecording(services);

    const { points } = await services.walks.readWalkContent(walk.id);

    expect(analyzePoints(points).stats).toEqual(track.stats);
  });
});

describe('location updates', () => {
  test.each(['finishWalk', 'discardWalk'] as const)('stop on %s', async (methodName) => {
    const { platform, recording } = await launchAndStartWalk();

    await recording[methodName]();

    expect(platform.location.areUpdatesRunning).toBe(false);
  });

  test('stop at launch when there is no walk', async () => {
    const platform = createFakePlatform();
    platform.location.areUpdatesRunning = true;

    await launchServices(platform);

    expect(platform.location.areUpdatesRunning).toBe(false);
  });

  test('stop when they deliver a batch with no walk', async () => {
    const platform = createFakePlatform();
    await launchServices(platform);
    platform.location.areUpdatesRunning = true;

    await deliverFixes(platform, simulateLevelWalk(10));

    expect(platform.location.areUpdatesRunning).toBe(false);
  });

  test('restart when the app returns to the foreground', async () => {
    const { platform } = await launchAndStartWalk();
    platform.lifecycle.setState('background');
    platform.location.areUpdatesRunning = false;

    await returnToForeground(platform);

    expect(platform.location.areUpdatesRunning).toBe(true);
  });

  test('restart when location is switched back on', async () => {
    const { platform, services } = await launchAndStartWalk();
    Object.assign(platform.location, { access: 'servicesOff', areUpdatesRunning: false });
    await services.locationAccess.refreshAccess();
    await flushPromises();

    platform.location.access = 'always';
    await services.locationAccess.refreshAccess();
    await flushPromises();

    expect(platform.location.areUpdatesRunning).toBe(true);
  });
});

describe('figures', () => {
  test('nothing is counted or drawn across a manual pause', async () => {
    const { platform, services, recording } = await launchAndStartWalk();
    const levelFixes = simulateLevelWalk(3000, { altM: 100 });
    const raisedFixes = simulateLevelWalk(3000, { altM: 300 });

    await deliverFixes(platform, levelFixes.slice(0, 501));
    await recording.pauseWalk();
    await deliverFixes(platform, raisedFixes.slice(501, 2500));
    await recording.resumeWalk();
    await deliverFixes(platform, raisedFixes.slice(2500));
    await recording.pauseWalk();

    const { stats, route } = getRecording(services).track;
    expect(stats).toMatchObject({ distanceM: expect.closeTo(1000, -1), ascentM: 0 });
    expect(route.filter(({ isSectionStart }) => isSectionStart)).toHaveLength(2);
  });

  test.each([
    { distanceM: 15_000, ageMin: 40 },
    { distanceM: 50, ageMin: 40 },
    { distanceM: 100, ageMin: 2 },
  ])(
    'a first fix cached $ageMin min earlier, $distanceM m away, is not counted',
    async ({ distanceM, ageMin }) => {
      const { platform, recording } = await launchAndStartWalk();
      const fixes = simulateLevelWalk(200);
      const cachedFix = {
        ...fixes[0]!,
        ...offsetCoordinate(fixes[0]!, distanceM, 90),
        timestampMs: TEST_START_MS - ageMin * millisecondsInMinute,
      };

      await platform.location.deliverFixes([cachedFix]);
      await deliverFixes(platform, fixes);

      expect(await recording.finishWalk()).toMatchObject({
        startedAtMs: TEST_START_MS,
        stats: { distanceM: expect.closeTo(200, 0) },
      });
    },
  );

  test('overlapping batches of duplicate and unordered fixes count once', async () => {
    const { recording } = await launchAndStartWalk();
    const fixes = simulateLevelWalk(50);
    const batches = [
      [0, 10, 20],
      [20, 40, 30],
      [10, 50],
    ].map((seconds) => seconds.map((second) => fixes[second]!));

    await Promise.all(batches.map(recording.recordFixes));

    const walk = await recording.finishWalk();
    expect(walk?.stats).toMatchObject({ distanceM: expect.closeTo(50, 0), totalS: 50 });
  });

  test('a clock set back an hour loses no time or distance', async () => {
    const { platform, recording } = await launchAndStartWalk();
    const fixes = simulateLevelWalk(1200);

    await deliverFixes(platform, fixes.slice(0, 601));
    await deliverFixes(
      platform,
      fixes.slice(601).map((fix) => ({ ...fix, timestampMs: fix.timestampMs - millisecondsInHour })),
    );

    const walk = await recording.finishWalk();
    expect(walk?.stats).toMatchObject({
      distanceM: expect.closeTo(1200, -1),
      totalS: expect.closeTo(1200, -1),
    });
  });

  test('00:30 BST to 02:30 GMT on the night the clocks change is three hours', async () => {
    const timestampMs = Date.parse('2027-10-31T00:30:00+01:00');
    jest.setSystemTime(timestampMs);
    const { platform, recording } = await launchAndStartWalk();

    await deliverFixes(platform, simulateLevelWalk(10_800, { timestampMs }));

    expect(await recording.finishWalk()).toMatchObject({
      endedAtMs: Date.parse('2027-10-31T02:30:00Z'),
      stats: { totalS: 3 * 3600 },
    });
  });
});

describe('with full storage', () => {
  async function recordUntilStorageIsFull() {
    const app = await launchAndStartWalk();
    const fixes = simulateLevelWalk(2000);
    await deliverFixes(app.platform, fixes.slice(0, 100));
    app.platform.storage.failures.isWriteFailing = true;
    await deliverFixes(app.platform, fixes.slice(100, 1900));
    return { ...app, remainingFixes: fixes.slice(1900) };
  }

  test('the walk continues in memory and is flagged as unsaved', async () => {
    const { services } = await recordUntilStorageIsFull();

    expect(getRecording(services).hasUnsavedData).toBe(true);
    expect(getRecording(services).track.stats.distanceM).toBeGreaterThan(1880);
  });

  test('the first batch after space is freed writes everything that failed', async () => {
    const { platform, services, remainingFixes } = await recordUntilStorageIsFull();
    const mark = await markGate(services);

    platform.storage.failures.isWriteFailing = false;
    await deliverFixes(platform, remainingFixes);

    const { stats } = getRecording(services).track;
    expect(getRecording(await launchServices(platform))).toMatchObject({ marks: [mark], track: { stats } });
  });

  test('Finish fails and leaves the walk paused', async () => {
    const { services, recording } = await recordUntilStorageIsFull();

    await expect(recording.finishWalk()).rejects.toThrow('disk is full');

    expect(getRecording(services).walk.status).toBe('paused');
  });

  test('resuming after a failed Finish restarts updates', async () => {
    const { platform, recording } = await recordUntilStorageIsFull();
    await recording.finishWalk().catch(() => undefined);

    await recording.resumeWalk();

    expect(platform.location.areUpdatesRunning).toBe(true);
  });

  test('a second Finish saves the whole walk once space is freed', async () => {
    const { platform, recording } = await recordUntilStorageIsFull();
    await recording.finishWalk().catch(() => undefined);

    platform.storage.failures.isWriteFailing = false;
    const walk = await recording.finishWalk();

    expect(walk?.stats.distanceM).toBeCloseTo(1899, -1);
  });
});
