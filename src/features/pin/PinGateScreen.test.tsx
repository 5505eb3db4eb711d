import { screen } from '@testing-library/react-native';
import { enterPin, enterWrongPin, returnFromBackground } from '../../../test/support/screens/pin';
import {
  advanceTime,
  pressAndroidBack,
  pressButton,
  renderApp,
  runAndFlush,
} from '../../../test/support/screens/renderApp';
import { storePin, TEST_PIN } from '../../../test/support/services/pin';

const FIVE_MINUTES_MS = 5 * 60_000;

const getHeading = (name: string) => screen.getByRole('heading', { name });

async function renderUnlockedApp() {
  const app = await renderApp(await storePin());
  await enterPin(TEST_PIN);
  return app;
}

test('opens on the Dashboard when no PIN is set', async () => {
  await renderApp();

  expect(getHeading('Fellmark')).toBeVisible();
});

test('mounts no private screen behind the gate', async () => {
  await renderApp(await storePin());

  expect(getHeading('Enter your PIN')).toBeVisible();
  expect(screen.queryByText('Fellmark', { includeHiddenElements: true })).toBeNull();
});

test('opens the Dashboard for the correct PIN', async () => {
  await renderUnlockedApp();

  expect(getHeading('Fellmark')).toBeVisible();
});

test('shows the remaining attempts after a wrong PIN', async () => {
  await renderApp(await storePin());

  await enterWrongPin(2);

  expect(screen.getByText('Wrong PIN. 3 tries left.')).toBeVisible();
});

test('plays a warning haptic for a wrong PIN', async () => {
  const { platform } = await renderApp(await storePin());

  await enterWrongPin(1);

  expect(platform.haptics.playedKinds.at(-1)).toBe('warning');
});

test('counts the lockout down', async () => {
  await renderApp(await storePin());
  await enterWrongPin(5);

  await advanceTime(18_000);

  expect(screen.getByText('Too many wrong PINs. Try again in 42 s.')).toBeVisible();
});

describe('after a failed keychain read', () => {
  async function renderWithReadFailure() {
    const platform = await storePin();
    platform.secureStorage.failures.isReadFailing = true;
    return renderApp(platform);
  }

  test('stays locked', async () => {
    await renderWithReadFailure();

    expect(getHeading('Fellmark is still locked')).toBeVisible();
  });

  test('asks for the PIN once a retry succeeds', async () => {
    const { platform } = await renderWithReadFailure();
    platform.secureStorage.failures.isReadFailing = false;

    await pressButton('Try again');

    expect(getHeading('Enter your PIN')).toBeVisible();
  });
});

test.each([
  [FIVE_MINUTES_MS - 1000, 'Fellmark'],
  [FIVE_MINUTES_MS, 'Enter your PIN'],
])('after %d ms in the background shows "%s"', async (durationMs, expectedHeading) => {
  const { platform } = await renderUnlockedApp();

  await returnFromBackground(platform, durationMs);

  expect(getHeading(expectedHeading)).toBeVisible();
});

test.each(['Settings', 'History'])('returns to %s on unlock', async (name) => {
  const { platform } = await renderUnlockedApp();
  await pressButton(name);
  await returnFromBackground(platform, FIVE_MINUTES_MS);

  await enterPin(TEST_PIN);

  expect(getHeading(name)).toBeVisible();
});

test('hides the app switcher snapshot when a PIN is set', async () => {
  const { platform } = await renderUnlockedApp();

  expect(platform.systemUi.isSnapshotHidden).toBe(true);
});

test('covers private screens in the background', async () => {
  const { platform } = await renderUnlockedApp();

  await runAndFlush(() => platform.lifecycle.setState('background'));

  expect(screen.getByLabelText('Fellmark is hidden')).toBeVisible();
});

test("stays locked on Android's Back", async () => {
  const { platform } = await renderUnlockedApp();
  await pressButton('Settings');
  await returnFromBackground(platform, FIVE_MINUTES_MS);

  await pressAndroidBack();

  expect(getHeading('Enter your PIN')).toBeVisible();
});
