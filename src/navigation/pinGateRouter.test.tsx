import { screen } from '@testing-library/react-native';
import { buildPlan } from '../../test/support/fixtures/plans';
import { listRenderedTexts } from '../../test/support/screens/listRenderedTexts';
import { enterPin, enterWrongPin, returnFromBackground } from '../../test/support/screens/pin';
import { pressAndroidBack, pressButton, renderApp, runAndFlush } from '../../test/support/screens/renderApp';
import { storePin, TEST_PIN } from '../../test/support/services/pin';
import { storePlans } from '../../test/support/services/plans';
import { deliverFixes } from '../../test/support/services/recording';
import { storeWalk } from '../../test/support/services/walks';
import { simulateLevelWalk } from '../../test/support/simulator/uniformWalks';

const FIVE_MINUTES_MS = 5 * 60_000;
const PRIVATE_TEXT_PATTERN = /Catbells|Helvellyn|\bSam\b|900123/;

const getHeading = (name: string) => screen.getByRole('heading', { name });
const listPrivateTexts = () => listRenderedTexts().filter((text) => PRIVATE_TEXT_PATTERN.test(text));

async function pressButtons(names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

async function renderGate() {
  const platform = await storePin(
    await storePlans(buildPlan({ destinationCoordinate: { lat: 54.527, lon: -3.016 } })),
  );
  await storeWalk(platform, { title: 'Catbells' });
  return renderApp(platform);
}

/** Unlocks, presses `buttonNames`, and leaves the app in the background until it locks. */
async function lockAfterPressing(buttonNames: (string | RegExp)[]) {
  const app = await renderGate();
  await enterPin(TEST_PIN);
  await pressButtons(buttonNames);
  await returnFromBackground(app.platform, FIVE_MINUTES_MS);
  return app;
}

describe.each([
  ['Where am I', []],
  ['What to say', ['What to say']],
  ['Distress signal', ['Distress signal']],
  ['Compass', ['Compass']],
  ['Hypothermia', ['First aid', /^Hypothermia/]],
])('the emergency path to %s', (heading, buttonNames) => {
  test('is open during a lockout', async () => {
    await renderGate();
    await enterWrongPin(5);

    await pressButtons(['Emergency, no PIN needed', ...buttonNames]);

    expect(getHeading(heading)).toBeVisible();
  });

  test('mounts no stored walk, plan or contact', async () => {
    await lockAfterPressing([]);

    await pressButtons(['Emergency, no PIN needed', ...buttonNames]);

    expect(listPrivateTexts()).toEqual([]);
  });
});

test.each([
  [['Back']],
  [['Compass', 'Back']],
  [['Distress signal', 'Stop', 'Back']],
  [['First aid', /^Hypothermia/, 'Back', 'Back']],
])('leaving the emergency path by %p shows the PIN gate', async (buttonNames) => {
  await renderGate();

  await pressButtons(['Emergency, no PIN needed', ...buttonNames]);

  expect(getHeading('Enter your PIN')).toBeVisible();
});

test("leaving the emergency path by Android's Back shows the PIN gate", async () => {
  await renderGate();
  await pressButton('Emergency, no PIN needed');

  await pressAndroidBack();

  expect(getHeading('Enter your PIN')).toBeVisible();
});

test('locking unmounts an open sheet with its screen', async () => {
  await lockAfterPressing([/^Catbells/, /^Rename/]);

  expect(screen.queryByDisplayValue('Catbells', { includeHiddenElements: true })).toBeNull();
  expect(listPrivateTexts()).toEqual([]);
});

describe('when the app locks on Tracking', () => {
  test('the screen stays usable', async () => {
    await lockAfterPressing(['Start walk']);

    await pressButton('Pause');

    expect(screen.getByRole('button', { name: 'Resume' })).toBeVisible();
  });

  test('minimizing it shows the PIN gate', async () => {
    await lockAfterPressing(['Start walk']);

    await pressButton(/^Minimise/);

    expect(getHeading('Enter your PIN')).toBeVisible();
  });

  test('SOS shows no plan or contact', async () => {
    await lockAfterPressing(['Start walk']);

    await pressButton(/^SOS/);

    expect(listPrivateTexts()).toEqual([]);
  });

  test('recording continues while locked', async () => {
    const { platform } = await lockAfterPressing(['Start walk', /^Minimise/]);

    await runAndFlush(() =>
      deliverFixes(platform, simulateLevelWalk(2000, { timestampMs: platform.clock.getNowMs() })),
    );
    await enterPin(TEST_PIN);

    expect(screen.getByLabelText('Distance: 2.0 km')).toBeVisible();
  });
});
