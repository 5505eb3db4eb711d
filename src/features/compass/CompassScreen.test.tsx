import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { PARIS } from '../../../test/support/fixtures/coordinates';
import {
  openCompass,
  openCompassOnSummit,
  submitTarget,
  waitForSample,
} from '../../../test/support/screens/compass';
import { enterPin } from '../../../test/support/screens/pin';
import { pressButton, renderApp, runAndFlush } from '../../../test/support/screens/renderApp';
import { deliverSummitFix } from '../../../test/support/screens/whereAmI';
import { storePin, TEST_PIN } from '../../../test/support/services/pin';
import { TEST_START_MS } from '../../../test/support/testTime';

describe('heading and position', () => {
  test('shows a grid heading and its back bearing in Great Britain', async () => {
    await openCompassOnSummit();

    expect(screen.getByLabelText('Heading: 247°, WSW · grid')).toBeVisible();
    expect(screen.getByLabelText('Back bearing: 067°')).toBeVisible();
  });

  test('shows the position around the card', async () => {
    await openCompassOnSummit();

    expect(screen.getByText('NY 215 072')).toBeVisible();
    expect(screen.getByLabelText('Latitude and longitude: 54.45412, -3.21167')).toBeVisible();
    expect(screen.getByLabelText('Altitude: 978 m')).toBeVisible();
    expect(screen.getByLabelText('Accuracy: ±8 m')).toBeVisible();
  });

  test('shows a true heading abroad', async () => {
    const { platform } = await openCompass();

    await deliverSummitFix(platform, PARIS);
    await waitForSample();

    expect(screen.getByText('WSW · true')).toBeVisible();
  });

  test('shows a magnetic heading while waiting for a position', async () => {
    await openCompass();

    expect(screen.getByLabelText('Heading: 246°, WSW · magnetic')).toBeVisible();
    expect(screen.getByText('Waiting for GPS…')).toBeVisible();
  });

  test('offers Settings when location is denied', async () => {
    const platform = createFakePlatform();
    platform.location.access = 'denied';

    await openCompass(platform);

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  });

  test('gives the age of an old position', async () => {
    const { platform } = await openCompass();

    await deliverSummitFix(platform, { timestampMs: TEST_START_MS - 600_000 });

    expect(screen.getByText('Old fix, 10 min ago')).toBeVisible();
  });
});

describe('target', () => {
  test.each([
    [' 224° ', 'Turn left 23°'],
    ['252', 'On bearing'],
  ])('for "%s" shows "%s"', async (text, expectedPrompt) => {
    await openCompassOnSummit();

    await submitTarget(text);

    expect(screen.getByText(expectedPrompt)).toBeVisible();
  });

  test('gives the range for an invalid bearing', async () => {
    await openCompass();

    await submitTarget('400');

    expect(screen.getByText('Enter a whole number from 0 to 359.')).toBeVisible();
  });

  test('takes the current heading', async () => {
    await openCompassOnSummit();
    await pressButton('Set a target');

    await pressButton('Use my heading, 247°');

    expect(screen.getByRole('button', { name: 'Target: 247°' })).toBeVisible();
  });

  test('is cleared from its sheet', async () => {
    await openCompass();
    await submitTarget('224');
    await pressButton('Target: 224°');

    await pressButton('Clear target');

    expect(screen.getByRole('button', { name: 'Target: not set' })).toBeVisible();
  });

  test('is shared by the emergency tabs and the main tabs', async () => {
    await renderApp(await storePin());
    await pressButton('Emergency, no PIN needed');
    await pressButton('Compass');
    await submitTarget('5');
    await pressButton('Back');

    await enterPin(TEST_PIN);
    await pressButton('Compass');

    expect(screen.getByRole('button', { name: 'Target: 005°' })).toBeVisible();
  });
});

describe('sensors', () => {
  test.each([
    [{ fieldUt: 140 }, 'Magnetic interference'],
    [{ pitchDeg: 80 }, 'Hold the phone flat'],
  ])('with %j shows "%s" instead of "On bearing"', async (conditions, expectedTitle) => {
    const platform = createFakePlatform();
    platform.motionSensors.conditions = { magneticHeadingDeg: 90, ...conditions };
    await openCompass(platform);

    await submitTarget('90');

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(screen.queryByText('On bearing')).toBeNull();
  });

  test('keeps the position on a phone with no magnetometer', async () => {
    const platform = createFakePlatform();
    platform.motionSensors.hasMagnetometer = false;

    await openCompassOnSummit(platform);

    expect(screen.getByText('This phone has no compass')).toBeVisible();
    expect(screen.getByText('NY 215 072')).toBeVisible();
  });

  test('stop when another tab opens', async () => {
    const { platform } = await openCompass();

    await pressButton('Home');

    expect(platform.motionSensors.watcherCount).toBe(0);
  });

  test('stop in the background', async () => {
    const { platform } = await openCompass();

    await runAndFlush(() => platform.lifecycle.setState('background'));

    expect(platform.motionSensors.watcherCount).toBe(0);
  });
});
