import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { enterPin, returnFromBackground } from '../../../test/support/screens/pin';
import { advanceTime, fillField, pressButton, runAndFlush } from '../../../test/support/screens/renderApp';
import { finishWalk, renderTracking } from '../../../test/support/screens/tracking';
import { TEST_PIN } from '../../../test/support/services/pin';
import { getRecording } from '../../../test/support/services/recording';
import { grantSubscription } from '../../../test/support/services/subscription';
import { simulateFixes, simulateLevelWalk } from '../../../test/support/simulator/uniformWalks';

const TEN_MINUTES_MS = 600_000;
const REFRESH_INTERVAL_MS = 5000;
const LEVEL_FIXES = simulateLevelWalk(400);

/** 1.2 km and 180 m in 20 min. Naismith allows 14.4 + 18 = 32 min. */
const CLIMB_FIXES = simulateFixes([{ lengthM: 1200, gradient: 0.15, speedMps: 1 }]);

async function renderWithFixes(fixes = LEVEL_FIXES.slice(0, 101), platform = createFakePlatform()) {
  const app = await renderTracking(platform);
  await app.receiveFixes(fixes);
  return app;
}

describe('stats', () => {
  test('shows a free walker the times, distance, ascent, altitude and current band', async () => {
    await renderWithFixes(CLIMB_FIXES);

    expect(screen.getByText('0:20:00')).toBeVisible();
    expect(screen.getByText('Moving 20 min')).toBeVisible();
    expect(screen.getByLabelText('Distance: 1.2 km')).toBeVisible();
    expect(screen.getByLabelText(/^Ascent: (179|180) m$/)).toBeVisible();
    expect(screen.getByLabelText(/^Altitude: (279|280) m$/)).toBeVisible();
    expect(screen.getByLabelText('Recording, Climbing 15%')).toBeVisible();
  });

  test('hides the Naismith comparison from a free walker', async () => {
    await renderWithFixes(CLIMB_FIXES);

    expect(screen.queryByText(/Naismith/)).toBeNull();
  });

  test('compares a subscriber with Naismith', async () => {
    const platform = createFakePlatform();
    await grantSubscription(platform);

    await renderWithFixes(CLIMB_FIXES, platform);

    expect(screen.getByText('12 min ahead of Naismith')).toBeVisible();
  });

  test('a tick of the clock renders only the clock', async () => {
    await renderWithFixes(CLIMB_FIXES);
    // React gives a host element a new props object each time it renders.
    const getOtherProps = () =>
      ['Distance: 1.2 km', 'Map', 'Gate', 'Finish', 'SOS'].map((label) => screen.getByLabelText(label).props);
    const propsBeforeTick = getOtherProps();

    await advanceTime(1000);

    expect(screen.getByText('0:20:01')).toBeVisible();
    expect(getOtherProps().filter((props) => !propsBeforeTick.includes(props))).toHaveLength(0);
  });
});

describe('pausing', () => {
  test('movement does not end a manual pause', async () => {
    const { receiveFixes } = await renderWithFixes();

    await pressButton('Pause');
    await receiveFixes(LEVEL_FIXES.slice(101));

    expect(screen.getByText('Paused')).toBeVisible();
    expect(screen.getByLabelText('Distance: 0.10 km')).toBeVisible();
  });

  test('Resume records from where it is tapped', async () => {
    const { receiveFixes } = await renderWithFixes();
    await pressButton('Pause');

    await pressButton('Resume');
    await receiveFixes(LEVEL_FIXES.slice(297));

    expect(screen.getByLabelText('Distance: 0.20 km')).toBeVisible();
  });
});

describe('marks', () => {
  test.each(['Summit', 'Viewpoint', 'Hazard', 'Gate', 'Water', 'Rest'])('%s adds its pin', async (name) => {
    await renderWithFixes();

    await pressButton(name);

    expect(screen.getByRole('img', { name: `${name} pin` })).toBeVisible();
  });

  test('a mark plays one impact haptic', async () => {
    const { platform } = await renderWithFixes();

    await pressButton('Gate');

    expect(platform.haptics.playedKinds).toEqual(['impact']);
  });

  test('Undo removes the pin', async () => {
    await renderWithFixes();
    await pressButton('Gate');

    await pressButton('Undo');

    expect(screen.queryByRole('img', { name: 'Gate pin' })).toBeNull();
  });

  test('a note is pinned where Note was tapped, not where it was saved', async () => {
    const { services, receiveFixes } = await renderWithFixes();

    await pressButton('Note');
    await receiveFixes(LEVEL_FIXES.slice(101));
    await fillField('Your note', 'Ring ouzel');
    await pressButton('Save');

    expect(getRecording(services).marks).toMatchObject([
      { type: 'note', text: 'Ring ouzel', lat: LEVEL_FIXES[100]!.lat },
    ]);
  });

  test('a mark before the first fix shows an error', async () => {
    await renderTracking();

    await pressButton('Gate');

    expect(screen.getByText('Gate not added: there’s no GPS fix yet.')).toBeOnTheScreen();
  });

  test('a mark with an old fix reports its age and adds no pin', async () => {
    const { platform } = await renderWithFixes();
    platform.clock.shiftNowMs(TEN_MINUTES_MS);

    await pressButton('Gate');

    expect(screen.getByText('Gate not added: the last GPS fix was 10 min ago.')).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: 'Gate pin' })).toBeNull();
  });

  test('"Use that fix" adds the mark at the old fix', async () => {
    const { platform } = await renderWithFixes();
    platform.clock.shiftNowMs(TEN_MINUTES_MS);
    await pressButton('Gate');

    await pressButton('Use that fix');

    expect(screen.getByRole('img', { name: 'Gate pin' })).toBeVisible();
  });
});

describe('problems', () => {
  test('shows a waiting state before the first fix', async () => {
    await renderTracking();

    expect(screen.getByText('Waiting for GPS…')).toBeVisible();
  });

  test('reports the age of the last fix when fixes stop', async () => {
    const { platform } = await renderWithFixes();

    platform.clock.shiftNowMs(TEN_MINUTES_MS);
    await advanceTime(REFRESH_INTERVAL_MS);

    expect(screen.getByText(/The last fix was 10 min ago/)).toBeVisible();
  });

  test('reports inaccurate fixes', async () => {
    const { receiveFixes } = await renderWithFixes();

    await receiveFixes(LEVEL_FIXES.slice(101).map((fix) => ({ ...fix, hAccM: 85 })));

    expect(screen.getByText('GPS is too weak to record')).toBeVisible();
  });

  test.each([
    ['No GPS', { hAccM: 5, ageMs: TEN_MINUTES_MS }],
    ['Weak GPS', { hAccM: 85, ageMs: 0 }],
  ])('shows "%s" instead of the gradient for fixes with %j', async (expectedLabel, { hAccM, ageMs }) => {
    const { platform, receiveFixes } = await renderWithFixes();

    await receiveFixes(LEVEL_FIXES.slice(101).map((fix) => ({ ...fix, hAccM })));
    platform.clock.shiftNowMs(ageMs);
    await advanceTime(REFRESH_INTERVAL_MS);

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  test('reports that location services were disabled mid-walk', async () => {
    const { platform } = await renderWithFixes();

    platform.location.access = 'servicesOff';
    await advanceTime(REFRESH_INTERVAL_MS);

    expect(screen.getByText('Location is switched off.')).toBeVisible();
  });

  test('reports a failure to start location updates', async () => {
    const platform = createFakePlatform();
    jest
      .spyOn(platform.location, 'startBackgroundUpdates')
      .mockRejectedValue(new Error('startBackgroundUpdates failed'));

    await renderTracking(platform);

    expect(screen.getByText('GPS wouldn’t start')).toBeVisible();
  });

  test('reports a failed write', async () => {
    const { platform, receiveFixes } = await renderWithFixes();

    platform.storage.failures.isWriteFailing = true;
    await receiveFixes(LEVEL_FIXES.slice(101));

    expect(screen.getByText('Your walk isn’t being saved')).toBeVisible();
  });
});

test('SOS opens Where am I', async () => {
  await renderTracking();

  await pressButton('SOS');

  expect(screen.getByRole('heading', { name: 'Where am I' })).toBeVisible();
});

describe('finishing', () => {
  test('the confirmation shows the moving time', async () => {
    await renderWithFixes(CLIMB_FIXES);

    await pressButton('Finish');

    expect(screen.getByLabelText('Moving: 20 min')).toBeVisible();
  });

  test('Keep walking leaves the recording running', async () => {
    const { platform } = await renderWithFixes();

    await pressButton('Finish');
    await pressButton('Keep walking');

    expect(platform.location.areUpdatesRunning).toBe(true);
  });

  test('a walk with no distance can be discarded', async () => {
    await renderTracking();

    await pressButton('Finish');
    await pressButton('Discard walk');

    expect(screen.getByText(/^No walks yet/)).toBeVisible();
  });

  test('a failed save on Finish shows an error and pauses the walk', async () => {
    const { platform } = await renderWithFixes();
    platform.storage.failures.isWriteFailing = true;

    await finishWalk();

    expect(screen.getByText(/Your walk couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume' })).toBeVisible();
  });

  test('a walk finished while locked opens after the PIN', async () => {
    const { platform, services } = await renderWithFixes();
    await runAndFlush(() => services.pin.setPin(TEST_PIN));
    await returnFromBackground(platform, TEN_MINUTES_MS);

    await finishWalk();
    await enterPin(TEST_PIN);

    expect(screen.getByText('Saturday 9 January · 09:00–09:01')).toBeVisible();
  });
});
