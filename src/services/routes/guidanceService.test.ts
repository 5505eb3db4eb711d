import { expectWithin } from '../../../test/support/expectWithin';
import { buildRoute, parsePoints, SUMMIT_AND_BACK } from '../../../test/support/fixtures/routes';
import { flushPromises } from '../../../test/support/flushPromises';
import { launchServices, startInBackground } from '../../../test/support/services/lifecycle';
import { storePlanWithRoute, walkPath } from '../../../test/support/services/routes';
import { getRemainingDistanceM } from '../../domain/routes/routeMatch';
import { getRoutePosition } from '../../domain/routes/routeProgress';
import type { Services } from '../createServices';

const OFF_ROUTE_PATH = '0,500 200,500';

/** Starts the planned walk, and walks its first 500 m. */
async function startOnRoute(routePoints = SUMMIT_AND_BACK) {
  const platform = await storePlanWithRoute(routePoints);
  const services = await launchServices(platform);
  await services.recording.startWalk({ planId: 'plan-1', title: 'Helvellyn' });
  await walkPath(platform, '0,0 0,500');
  return { platform, services };
}

function getRemainingM({ guidance }: Services): number {
  const { progress, index } = guidance.store.getState().guidance!;
  return getRemainingDistanceM(getRoutePosition(progress), index.lengthM);
}

describe('the off-route alert', () => {
  test('gives the distance and direction to the route', async () => {
    const { platform } = await startOnRoute();

    await walkPath(platform, OFF_ROUTE_PATH);

    expect(platform.notifications.delivered).toMatchObject([
      {
        channel: 'offRoute',
        title: 'You’re off your route',
        body: 'The route is 200 m to the west. A straight line back may cross crags.',
      },
    ]);
  });

  test('is delivered once while the offset varies around the 100 m threshold', async () => {
    const { platform } = await startOnRoute();

    for (const path of [OFF_ROUTE_PATH, '200,500 70,500', '70,500 300,500']) await walkPath(platform, path);

    expect(platform.notifications.delivered).toHaveLength(1);
  });

  test('is delivered again after the walker has rejoined the route', async () => {
    const { platform } = await startOnRoute();

    for (const path of [OFF_ROUTE_PATH, '200,500 0,500', OFF_ROUTE_PATH]) await walkPath(platform, path);

    expect(platform.notifications.delivered).toHaveLength(2);
  });

  test('is cancelled when the walker rejoins the route', async () => {
    const { platform } = await startOnRoute();
    await walkPath(platform, OFF_ROUTE_PATH);
    const cancelNotification = jest.spyOn(platform.notifications, 'cancelNotification');

    await walkPath(platform, '200,500 0,500');

    expect(cancelNotification).toHaveBeenCalledWith('offRoute');
  });

  test('is delivered from a background start, in the walker’s units', async () => {
    const { platform, services } = await startOnRoute();
    await services.settings.updateSettings({ distanceUnit: 'mi' });
    startInBackground(platform);

    await walkPath(platform, '150,500 200,500');

    expect(platform.notifications.delivered[0]?.body).toContain('220 yd');
  });

  test('is not repeated after process death', async () => {
    const { platform } = await startOnRoute();
    await walkPath(platform, OFF_ROUTE_PATH);
    startInBackground(platform);

    await walkPath(platform, '200,500 400,500');

    expect(platform.notifications.delivered).toHaveLength(1);
  });

  test('is delivered when storage is full', async () => {
    const { platform } = await startOnRoute();
    platform.storage.failures.isWriteFailing = true;

    await walkPath(platform, OFF_ROUTE_PATH);

    expect(platform.notifications.delivered).toHaveLength(1);
  });

  test('is not delivered during a manual pause', async () => {
    const { platform, services } = await startOnRoute();
    await services.recording.pauseWalk();

    await walkPath(platform, OFF_ROUTE_PATH);

    expect(platform.notifications.delivered).toEqual([]);
  });

  test('is not delivered once the plan is deleted', async () => {
    const { platform, services } = await startOnRoute();
    await services.plans.deletePlan('plan-1');

    await walkPath(platform, OFF_ROUTE_PATH);

    expect(platform.notifications.delivered).toEqual([]);
  });

  test('is not delivered for a replacement route that the walker has yet to reach', async () => {
    const { platform, services } = await startOnRoute();
    await services.routes.saveRoute('plan-1', buildRoute(parsePoints('2000,0 2000,3000')));

    await walkPath(platform, OFF_ROUTE_PATH);

    expect(platform.notifications.delivered).toEqual([]);
  });

  test('does not fail the background task when it cannot be shown', async () => {
    const { platform } = await startOnRoute();
    platform.notifications.isSchedulingFailing = true;

    await expect(walkPath(platform, OFF_ROUTE_PATH)).resolves.toBeUndefined();
  });
});

test('progress on the return leg of an out-and-back route persists across process death', async () => {
  const { platform } = await startOnRoute();
  await walkPath(platform, '0,500 0,5000 0,4000');
  const services = startInBackground(platform);

  await walkPath(platform, '0,4000');

  expectWithin(getRemainingM(services), 4000, 35);
});

test('a circuit still ends where it was joined after process death', async () => {
  const { platform } = await startOnRoute(parsePoints('1000,1000 1000,0 0,0 0,1000 1000,1000'));
  const services = startInBackground(platform);

  await walkPath(platform, '0,500 0,800');

  expectWithin(getRemainingM(services), 4000 - 800, 35);
});

test('discarding the walk removes the stored progress', async () => {
  const { platform, services } = await startOnRoute();

  await services.recording.discardWalk();
  await flushPromises();

  expect(platform.storage.items.has('routeProgress')).toBe(false);
});
