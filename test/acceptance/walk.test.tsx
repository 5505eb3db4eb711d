import { screen } from '@testing-library/react-native';
import { getGridReference } from '../../src/domain/geo/gridReference';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { pressButton } from '../support/screens/renderApp';
import { finishWalk, renderTracking } from '../support/screens/tracking';
import { grantSubscription } from '../support/services/subscription';
import { type Leg, SCENARIOS } from '../support/simulator/scenarios';
import { simulateFixes, simulateLevelWalk } from '../support/simulator/uniformWalks';

async function recordAsSubscriber(legs: Leg[]) {
  const platform = createFakePlatform();
  await grantSubscription(platform);
  const { receiveFixes } = await renderTracking(platform);
  await receiveFixes(simulateFixes(legs));
}

describe('acceptance check 3: ascent and bands', () => {
  test('2 km level and 1 km rising 150 m gives 150 ± 5 m of ascent and both bands', async () => {
    await recordAsSubscriber(SCENARIOS['acceptance-ascent'].legs);

    await finishWalk();

    expect(screen.getByLabelText(/^Ascent: (14[5-9]|15[0-5]) m$/)).toBeVisible();
    expect(screen.getByRole('button', { name: /^Level, 2\.0 km/ })).toBeVisible();
    expect(screen.getByRole('button', { name: /^Climbing, (0\.9[5-9]|1\.0) km/ })).toBeVisible();
  });
});

describe('acceptance check 4: Naismith estimate', () => {
  test('10 km with 600 m of ascent has a Naismith estimate of 3 h 00 min', async () => {
    await recordAsSubscriber(SCENARIOS['acceptance-naismith'].legs);

    await finishWalk();

    expect(screen.getByLabelText('Estimate: 3 h 00 min')).toBeVisible();
  });
});

describe('acceptance check 5: five minutes of walking, 60 s still, and five more', () => {
  const FIVE_MINUTE_LEG = { lengthM: 300, gradient: 0, speedMps: 1 };
  const FIXES = simulateFixes([FIVE_MINUTE_LEG, { stopS: 60 }, FIVE_MINUTE_LEG]);
  const FIRST_INDEX_AFTER_STOP = 361;

  test('pauses during the stop', async () => {
    const { receiveFixes } = await renderTracking();

    await receiveFixes(FIXES.slice(0, FIRST_INDEX_AFTER_STOP));

    expect(screen.getByText('Auto-paused')).toBeVisible();
  });

  test('records again on moving', async () => {
    const { receiveFixes } = await renderTracking();
    await receiveFixes(FIXES.slice(0, FIRST_INDEX_AFTER_STOP));

    await receiveFixes(FIXES.slice(FIRST_INDEX_AFTER_STOP));

    expect(screen.getByLabelText('Recording, Level 0%')).toBeVisible();
  });

  test('excludes the stop from the moving time', async () => {
    const { receiveFixes } = await renderTracking();

    await receiveFixes(FIXES);

    expect(screen.getByText('0:11:00')).toBeVisible();
    expect(screen.getByText('Moving 10 min')).toBeVisible();
  });
});

describe('acceptance check 6: tapping Gate', () => {
  const FIXES = simulateLevelWalk(600);
  const GATE_INDEX = 300;

  async function walkToGateAndMark() {
    const app = await renderTracking();
    await app.receiveFixes(FIXES.slice(0, GATE_INDEX + 1));
    await pressButton('Gate');
    return app;
  }

  test('puts a pin on the live map', async () => {
    await walkToGateAndMark();

    expect(screen.getByRole('img', { name: 'Gate pin' })).toBeVisible();
  });

  test('lists the gate in Walk detail, at the time and position of the tap', async () => {
    const { receiveFixes } = await walkToGateAndMark();
    await receiveFixes(FIXES.slice(GATE_INDEX + 1));

    await finishWalk();

    const expectedName = `Gate, 09:05, ${getGridReference(FIXES[GATE_INDEX]!)} · 100 m`;
    expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
  });
});
