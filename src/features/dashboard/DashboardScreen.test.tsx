import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { pressButton, renderApp, runAndFlush } from '../../../test/support/screens/renderApp';
import { renderTracking } from '../../../test/support/screens/tracking';
import { deliverFixes, launchAndStartWalk } from '../../../test/support/services/recording';
import { storeWalk } from '../../../test/support/services/walks';
import { simulateLevelWalk } from '../../../test/support/simulator/uniformWalks';
import type { LocationAccess } from '../../platform/location';

const EMPTY_STATE_TEXT = 'No walks yet — start one or plan one.';

function createPlatformWithAccess(access: LocationAccess, promptAnswer: LocationAccess = 'always') {
  const platform = createFakePlatform();
  Object.assign(platform.location, { access, promptAnswer });
  return platform;
}

describe('content', () => {
  test('shows the empty state on a fresh install', async () => {
    await renderApp();

    expect(screen.getByText(EMPTY_STATE_TEXT)).toBeVisible();
  });

  test('shows the grid reference once there is a fix', async () => {
    const { platform } = await renderApp();

    await runAndFlush(() => deliverFixes(platform, simulateLevelWalk(1, { lat: 54.45412, lon: -3.21167 })));

    expect(screen.getByText('NY 215 072')).toBeVisible();
  });

  test('shows the last walk instead of the empty state', async () => {
    const platform = createFakePlatform();
    await storeWalk(platform, { title: 'Catbells' });

    await renderApp(platform);

    expect(screen.getByRole('button', { name: /^Catbells, Friday 8 January, 3\.0 km/ })).toBeVisible();
    expect(screen.queryByText(EMPTY_STATE_TEXT)).toBeNull();
  });

  test('opens History from All walks', async () => {
    const platform = createFakePlatform();
    await storeWalk(platform);
    await renderApp(platform);

    await pressButton('All walks');

    expect(screen.getByRole('heading', { name: 'History' })).toBeVisible();
  });

  test('shows the live walk when Tracking is minimized', async () => {
    const { receiveFixes } = await renderTracking();
    await pressButton('Minimise');

    await receiveFixes(simulateLevelWalk(1500));

    expect(screen.getByLabelText('Distance: 1.5 km')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Back to walk' })).toBeVisible();
  });

  test('shows the interruption time of a walk that is recovered a day later', async () => {
    const { platform } = await launchAndStartWalk();
    await deliverFixes(platform, simulateLevelWalk(630));
    platform.clock.shiftNowMs(86_400_000);

    await renderApp(platform);

    expect(screen.getByText('Recording stopped at 09:10 on Sat 9 Jan')).toBeVisible();
  });
});

describe('storage problems', () => {
  async function renderWithUnreadableWalk() {
    const platform = createFakePlatform();
    await storeWalk(platform, { title: 'Catbells' });
    const multiGet = jest.spyOn(platform.storage, 'multiGet').mockRejectedValue(new Error('Read failed'));
    await renderApp(platform);
    return { restoreStorage: () => multiGet.mockRestore() };
  }

  test('shows a failed read as a failure, not as the empty state', async () => {
    await renderWithUnreadableWalk();

    expect(screen.getByText('Your walks couldn’t be loaded')).toBeVisible();
    expect(screen.queryByText(EMPTY_STATE_TEXT)).toBeNull();
  });

  test('loads the last walk on Try again', async () => {
    const { restoreStorage } = await renderWithUnreadableWalk();

    restoreStorage();
    await pressButton('Try again');

    expect(screen.getByText('Catbells')).toBeVisible();
  });

  test('reports a damaged record', async () => {
    const platform = createFakePlatform();
    platform.storage.items.set('walkSummary/1', 'damaged');

    await renderApp(platform);

    expect(screen.getByText('1 saved item couldn’t be read')).toBeVisible();
  });

  test('reports a failed write on Start walk', async () => {
    const { platform } = await renderApp();
    platform.storage.failures.isWriteFailing = true;

    await pressButton('Start walk');

    expect(screen.getByText(/The walk couldn’t be started/)).toBeOnTheScreen();
  });
});

describe('location access', () => {
  test.each(['undetermined', 'whileUsing'] as const)(
    'with access %s, a first walk explains background use and map tiles before any prompt',
    async (access) => {
      const { platform } = await renderTracking(createPlatformWithAccess(access));

      expect(screen.getByText(/even when the app is closed or not in use/)).toBeVisible();
      expect(screen.getByText(/Map tiles come from Mapbox/)).toBeVisible();
      expect(platform.location.promptCount).toBe(0);
    },
  );

  test('Continue asks for "Always" and starts recording', async () => {
    const { platform } = await renderTracking(createPlatformWithAccess('undetermined'));

    await pressButton('Continue');

    expect(platform.location).toMatchObject({ access: 'always', areUpdatesRunning: true });
  });

  test('Not now starts nothing', async () => {
    const { platform } = await renderTracking(createPlatformWithAccess('undetermined'));

    await pressButton('Not now');

    expect(platform.location).toMatchObject({ promptCount: 0, areUpdatesRunning: false });
  });

  test.each([
    ['whileUsing', 'Tracking may stop when locked.'],
    ['denied', 'Allow location in Settings to see your grid reference and record walks.'],
  ] as const)('answering the prompt with %s shows "%s"', async (promptAnswer, expectedText) => {
    await renderTracking(createPlatformWithAccess('undetermined', promptAnswer));

    await pressButton('Continue');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test.each([
    ['denied', 'Location is off for Fellmark'],
    ['approximate', 'Precise location is off'],
    ['servicesOff', 'Location is switched off'],
  ] as const)('with access %s, Start shows "%s" and starts nothing', async (access, expectedTitle) => {
    const { platform } = await renderTracking(createPlatformWithAccess(access));

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
    expect(platform.location.areUpdatesRunning).toBe(false);
  });

  test('with access denied, Open Settings opens the app settings', async () => {
    const { platform } = await renderTracking(createPlatformWithAccess('denied'));

    await pressButton('Open Settings');

    expect(platform.links.appSettingsOpenCount).toBe(1);
  });

  test('with access servicesOff, Open Settings opens the location settings', async () => {
    const { platform } = await renderTracking(createPlatformWithAccess('servicesOff'));

    await pressButton('Open Settings');

    expect(platform.location.settingsOpenCount).toBe(1);
  });
});
