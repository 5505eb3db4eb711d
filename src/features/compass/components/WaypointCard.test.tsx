import { screen } from '@testing-library/react-native';
import type { FakePlatform } from '../../../../test/fakes/createFakePlatform';
import { buildJanuaryPlan, buildPlan } from '../../../../test/support/fixtures/plans';
import { openCompass, openCompassOnSummit, waitForSample } from '../../../../test/support/screens/compass';
import { enterPin, returnFromBackground } from '../../../../test/support/screens/pin';
import { advanceTime, fillField, pressButton, runAndFlush } from '../../../../test/support/screens/renderApp';
import { deliverSummitFix } from '../../../../test/support/screens/whereAmI';
import { TEST_PIN } from '../../../../test/support/services/pin';
import { storePlans } from '../../../../test/support/services/plans';
import { deliverFixes, markGate } from '../../../../test/support/services/recording';
import { simulateLevelWalk } from '../../../../test/support/simulator/uniformWalks';
import { fromGridPoint } from '../../../domain/geo/nationalGrid';

/** Returns a position on the grid relative to the center of the square NY 215 072. */
const offsetFromSquare = (eastM: number, northM: number) =>
  fromGridPoint({ eastingM: 321_550 + eastM, northingM: 507_250 + northM });

const PLAN = buildPlan({ destinationCoordinate: offsetFromSquare(0, 0) });

async function deliverOffsetFix(platform: FakePlatform, eastM: number, northM: number, hAccM = 8) {
  await deliverSummitFix(platform, { ...offsetFromSquare(eastM, northM), hAccM });
  await waitForSample();
}

async function submitGridReference(text = 'ny215072') {
  await pressButton(/^Target:/);
  await pressButton('Grid ref');
  await fillField('Grid reference or degrees', text);
  await pressButton('Set target');
}

async function selectWaypoint(name: RegExp) {
  await pressButton(/^Target:/);
  await pressButton(name);
}

type App = Awaited<ReturnType<typeof openCompass>>;

async function lockApp({ platform, services }: App) {
  await runAndFlush(() => services.pin.setPin(TEST_PIN));
  await returnFromBackground(platform, 600_000);
}

async function openLockedCompass(app: App) {
  await lockApp(app);
  await pressButton('Emergency, no PIN needed');
  await pressButton('Compass');
}

describe('a typed grid reference', () => {
  async function targetSquareFrom(eastM: number, northM: number, hAccM?: number) {
    const app = await openCompass();
    await submitGridReference();
    await deliverOffsetFix(app.platform, eastM, northM, hAccM);
    return app;
  }

  test('shows the distance to go, with the reminder about crags', async () => {
    await targetSquareFrom(3000, 0);

    expect(screen.getByLabelText('NY 215 072: 3.0 km to go. A straight line may cross crags.')).toBeVisible();
  });

  test('gives the turn from the grid heading of 247° to grid west', async () => {
    await targetSquareFrom(3000, 0);

    expect(screen.getByText('Turn right 23°')).toBeVisible();
  });

  test('follows the position', async () => {
    const { platform } = await targetSquareFrom(3000, 0);

    await deliverOffsetFix(platform, 500, 500);

    expect(screen.getByLabelText('Target: 225°')).toBeVisible();
  });

  test.each([
    ['km', /: 90 m to go/],
    ['mi', /: 100 yd to go/],
  ] as const)('with distanceUnit %s, gives 91 m as %s', async (distanceUnit, expectedLabel) => {
    const { services } = await targetSquareFrom(91, 0);

    await runAndFlush(() => services.settings.updateSettings({ distanceUnit }));

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  test.each([
    [8, 'You’ve arrived'],
    [85, 'Too close for this GPS signal'],
  ])('10 m away with hAccM %d, shows "%s" instead of a bearing', async (hAccM, expectedText) => {
    await targetSquareFrom(10, 0, hAccM);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.getByLabelText('Target: no bearing')).toBeVisible();
  });

  test('warns when the fix becomes old', async () => {
    const { platform } = await targetSquareFrom(3000, 0);

    platform.clock.shiftNowMs(60_000);
    await advanceTime(5000);

    expect(screen.getByText('This bearing may be out of date')).toBeVisible();
  });

  test('has no bearing without a position', async () => {
    await openCompass();

    await submitGridReference();

    expect(screen.getByText('No bearing yet')).toBeVisible();
  });

  test('is refused with the cause when invalid', async () => {
    await openCompass();

    await submitGridReference('215 072');

    expect(screen.getByText(/^Start the grid reference with its two letters/)).toBeVisible();
  });

  test('no longer changes the target once a fixed bearing replaces it', async () => {
    const { platform, services } = await targetSquareFrom(3000, 0);
    await runAndFlush(() => services.compass.setTarget(10));

    await deliverOffsetFix(platform, 500, 500);

    expect(screen.getByLabelText('Target: 010°')).toBeVisible();
  });
});

describe('the walk in progress', () => {
  /** Records 2 km due north, with a gate mark at 500 m. */
  async function recordWalkWithGate() {
    const app = await openCompass();
    const { platform, services } = app;
    const fixes = simulateLevelWalk(2000);
    await runAndFlush(async () => {
      await services.recording.startWalk();
      await deliverFixes(platform, fixes.slice(0, 501));
      await markGate(services);
      await deliverFixes(platform, fixes.slice(501));
    });
    return app;
  }

  test.each([
    [/^Start of the walk/, /^Start of the walk: 2.0 km to go/],
    [/^Gate/, /^Gate, 09:08: 1.5 km to go/],
  ])('offers %s', async (name, expectedLabel) => {
    await recordWalkWithGate();

    await selectWaypoint(name);

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  test('is not offered while locked', async () => {
    await openLockedCompass(await recordWalkWithGate());

    await pressButton(/^Target:/);

    expect(screen.queryAllByText(/^(Place|Start of the walk|Gate)/)).toHaveLength(0);
  });

  test('keeps guiding to a mark while locked, without its name', async () => {
    const app = await recordWalkWithGate();
    await selectWaypoint(/^Gate/);

    await openLockedCompass(app);

    expect(screen.getByLabelText(/^Your target: 1.5 km to go/)).toBeVisible();
    expect(screen.queryByLabelText(/Gate/)).toBeNull();
  });

  test('clears its target when it finishes', async () => {
    const { recording } = (await recordWalkWithGate()).services;
    await selectWaypoint(/^Start of the walk/);

    await runAndFlush(() => recording.finishWalk());

    expect(screen.getByLabelText('Target: not set')).toBeVisible();
  });
});

describe('the pin of a plan', () => {
  async function targetPinFromEast() {
    const app = await openCompass(await storePlans(PLAN));
    await deliverOffsetFix(app.platform, 3000, 0);
    await selectWaypoint(/Plan’s pin/);
    return app;
  }

  test('is followed when it moves', async () => {
    const { services } = await targetPinFromEast();
    const destinationCoordinate = offsetFromSquare(3000, -1000);

    await runAndFlush(() => services.plans.savePlan(PLAN.id, { ...PLAN, destinationCoordinate }));

    expect(screen.getByLabelText('Target: 180°')).toBeVisible();
  });

  test('is not offered before its day', async () => {
    await openCompassOnSummit(
      await storePlans(buildJanuaryPlan(20, { destinationCoordinate: offsetFromSquare(0, 0) })),
    );

    await pressButton(/^Target:/);
    await pressButton('Place');

    expect(screen.getByText('No places yet')).toBeVisible();
  });

  test('keeps guiding while locked, without its name', async () => {
    await openLockedCompass(await targetPinFromEast());

    expect(screen.getByLabelText('Target: 270°')).toBeVisible();
    expect(screen.queryByLabelText(/Helvellyn/)).toBeNull();
  });

  test('is not offered while locked', async () => {
    await openLockedCompass(await targetPinFromEast());

    await pressButton(/^Target:/);

    expect(screen.queryAllByText(/^(Place|Helvellyn)/)).toHaveLength(0);
  });

  test('shows its name again after unlocking', async () => {
    await lockApp(await targetPinFromEast());

    await enterPin(TEST_PIN);

    expect(screen.getByLabelText(/^Helvellyn: 3.0 km to go/)).toBeVisible();
  });
});
