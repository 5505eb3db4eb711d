import { screen } from '@testing-library/react-native';
import { HELVELLYN, offsetCoordinate } from '../../../../test/support/fixtures/coordinates';
import { buildPlan } from '../../../../test/support/fixtures/plans';
import { buildSavedMap } from '../../../../test/support/fixtures/savedMaps';
import { openPlanDetail } from '../../../../test/support/screens/planDetail';
import { advanceTime, pressButton, runAndFlush } from '../../../../test/support/screens/renderApp';
import {
  DOWNLOAD_DURATION_MS,
  PINNED_PLAN,
  storePinnedPlan,
} from '../../../../test/support/services/offlineMaps';
import { storePlans } from '../../../../test/support/services/plans';
import type { Services } from '../../../services/createServices';

async function runDownload(buttonName: string) {
  await pressButton(buttonName);
  await advanceTime(DOWNLOAD_DURATION_MS);
}

function attachNorthwardRoute({ routes }: Services, lengthM: number) {
  const end = offsetCoordinate(HELVELLYN, lengthM, 0);
  return runAndFlush(() =>
    routes.saveRoute(PINNED_PLAN.id, {
      name: 'North',
      points: [
        [HELVELLYN.lat, HELVELLYN.lon, 950],
        [end.lat, end.lon, 200],
      ],
    }),
  );
}

describe('the area', () => {
  test('surrounds the pin', async () => {
    await openPlanDetail(await storePinnedPlan());

    expect(screen.getByText('16 × 16 km round your pin')).toBeVisible();
  });

  test('surrounds the route when there is one', async () => {
    const { services } = await openPlanDetail(await storePinnedPlan());

    await attachNorthwardRoute(services, 10_000);

    expect(screen.getByText('4 × 14 km round your route')).toBeVisible();
  });

  test('is rejected above the size limit', async () => {
    const { services } = await openPlanDetail(await storePinnedPlan());

    await attachNorthwardRoute(services, 60_000);

    expect(screen.getByText(/covers 4 × 64 km, and the limit is 50 × 50 km/)).toBeVisible();
    expect(screen.queryByText('Save map')).toBeNull();
  });

  test('needs a pin or a route', async () => {
    await openPlanDetail(await storePlans(buildPlan()));

    await pressButton(/^Add a pin or a route/);

    expect(screen.getByText('Save plan')).toBeVisible();
  });
});

describe('a download', () => {
  test('shows its progress', async () => {
    await openPlanDetail(await storePinnedPlan());

    await pressButton('Save map');
    await advanceTime(DOWNLOAD_DURATION_MS / 2);

    expect(screen.getByLabelText('Map download')).toHaveAccessibilityValue({ now: 50 });
  });

  test('ends with the size of the saved map', async () => {
    await openPlanDetail(await storePinnedPlan());

    await runDownload('Save map');

    expect(screen.getByText('16 × 16 km · 24.0 MB')).toBeVisible();
  });

  test('is offered again after Cancel', async () => {
    await openPlanDetail(await storePinnedPlan());
    await pressButton('Save map');

    await pressButton('Cancel');
    await advanceTime(DOWNLOAD_DURATION_MS);

    expect(screen.getByText('Save map')).toBeVisible();
  });

  test('needs a connection', async () => {
    const { platform } = await openPlanDetail(await storePinnedPlan());
    platform.network.isConnected = false;

    await pressButton('Save map');

    expect(screen.getByText('Needs a connection')).toBeVisible();
  });

  test('reports a lost connection', async () => {
    const { platform } = await openPlanDetail(await storePinnedPlan());
    await pressButton('Save map');

    platform.network.isConnected = false;
    await advanceTime(DOWNLOAD_DURATION_MS);

    expect(screen.getByText('Waiting for a connection…')).toBeVisible();
  });

  test('can be retried after a failure', async () => {
    const { platform } = await openPlanDetail(await storePinnedPlan());
    platform.offlineMaps!.downloadBehavior = 'error';
    await runDownload('Save map');
    platform.offlineMaps!.downloadBehavior = 'working';

    await runDownload('Try again');

    expect(screen.getByText('Saved on this phone')).toBeVisible();
  });

  test('can be finished after an interruption', async () => {
    await openPlanDetail(await storePinnedPlan(buildSavedMap({ isComplete: false })));

    await runDownload('Finish saving');

    expect(screen.getByText('Saved on this phone')).toBeVisible();
  });
});

describe('a saved map', () => {
  test('is outdated once the pin moves outside it', async () => {
    const { services } = await openPlanDetail(await storePinnedPlan(buildSavedMap()));
    const destinationCoordinate = offsetCoordinate(HELVELLYN, 10_000, 0);

    await runAndFlush(() =>
      services.plans.savePlan(PINNED_PLAN.id, { ...PINNED_PLAN, destinationCoordinate }),
    );

    expect(screen.getByText('Your pin or route has changed')).toBeVisible();
  });

  test('can be updated for a route that leaves it', async () => {
    const { services } = await openPlanDetail(await storePinnedPlan(buildSavedMap()));
    await attachNorthwardRoute(services, 10_000);

    await runDownload('Update map');

    expect(screen.getByText('4 × 14 km · 24.0 MB')).toBeVisible();
  });

  test('is found by a retry after a failed read', async () => {
    const platform = await storePinnedPlan(buildSavedMap());
    platform.offlineMaps!.failures.isReadFailing = true;
    await openPlanDetail(platform);
    platform.offlineMaps!.failures.isReadFailing = false;

    await pressButton('Check again');

    expect(screen.getByText('Saved on this phone')).toBeVisible();
  });
});

test('explains that a build without a map token has no maps', async () => {
  await openPlanDetail({ ...(await storePinnedPlan()), offlineMaps: null });

  expect(screen.getByText('No maps in this version')).toBeVisible();
});
