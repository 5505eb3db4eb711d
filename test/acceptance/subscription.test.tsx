import { screen } from '@testing-library/react-native';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { pressButton, renderApp } from '../support/screens/renderApp';
import { storeWalk } from '../support/services/walks';

const CLIMBING_ROW = { name: /^Climbing, / };

let platform: FakePlatform;

beforeEach(async () => {
  platform = createFakePlatform();
  await storeWalk(platform, { title: 'Cat Bells' });
  await renderApp(platform);
});

async function openPastWalk(): Promise<void> {
  await pressButton(/^History/);
  await pressButton(/^Cat Bells/);
}

async function buyMonthlyTrial(): Promise<void> {
  await pressButton(/^Monthly/);
  await pressButton('Start free month');
  await pressButton('Done');
}

describe('acceptance check 12: trial purchase', () => {
  test('a free walker sees no band table', async () => {
    await openPastWalk();

    expect(screen.getByRole('button', { name: 'See Fellmark Plus' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', CLIMBING_ROW)).toBeNull();
  });

  test('buying Monthly with the trial unlocks the band table of a past walk', async () => {
    await openPastWalk();
    await pressButton('See Fellmark Plus');

    await buyMonthlyTrial();

    expect(screen.getByRole('button', CLIMBING_ROW)).toBeOnTheScreen();
  });

  test('a free walker cannot add photos', async () => {
    await openPastWalk();

    expect(screen.queryByText('Add photos')).toBeNull();
  });

  test('buying Monthly with the trial unlocks photos on a past walk', async () => {
    await openPastWalk();
    await pressButton('See Fellmark Plus');
    await buyMonthlyTrial();

    await pressButton(/^Add photos/);
    await pressButton('Choose from library');

    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('buying Monthly with the trial unlocks photos on the walk in progress', async () => {
    await pressButton('Start walk');
    await pressButton('Photo');
    await pressButton('See Fellmark Plus');
    await buyMonthlyTrial();

    await pressButton('Photo');
    await pressButton('Take a photo');

    expect(screen.getByText('1 photo added')).toBeOnTheScreen();
  });

  test('Settings shows when the trial ends', async () => {
    await pressButton('Settings');
    await pressButton('Subscribe');

    await buyMonthlyTrial();

    expect(screen.getByText('Free trial until 9 February')).toBeOnTheScreen();
  });

  test('Manage subscription opens the store’s subscription settings', async () => {
    await pressButton('Settings');
    await pressButton('Subscribe');
    await buyMonthlyTrial();

    await pressButton('Manage subscription');

    expect(platform.billing.manageOpenCount).toBe(1);
  });
});
