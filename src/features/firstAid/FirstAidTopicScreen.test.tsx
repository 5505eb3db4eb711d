import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { PARIS } from '../../../test/support/fixtures/coordinates';
import { fillField, pressButton, renderApp } from '../../../test/support/screens/renderApp';
import { deliverSummitFix } from '../../../test/support/screens/whereAmI';
import { storePin } from '../../../test/support/services/pin';
import { TEST_START_MS } from '../../../test/support/testTime';

async function navigateToChoking() {
  await pressButton('First aid');
  await fillField('Search first aid', 'choking');
  await pressButton(/^Choking/);
}

async function openChoking(platform = createFakePlatform()) {
  await renderApp(platform);
  await navigateToChoking();
  return platform;
}

test('opens the topic that a step names', async () => {
  await openChoking();

  await pressButton('CPR');

  expect(screen.getByRole('heading', { name: 'CPR' })).toBeVisible();
});

test('returns from a linked topic to the first', async () => {
  await openChoking();
  await pressButton('CPR');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Choking' })).toBeVisible();
});

test('dials 999 from the button that shows the grid reference', async () => {
  const platform = await openChoking();
  await deliverSummitFix(platform);

  await pressButton('Call 999 · NY 215 072');

  expect(platform.links.openedUrls).toEqual(['tel:999']);
});

test('dials 999 with no position', async () => {
  const platform = await openChoking();

  await pressButton('Call 999');

  expect(platform.links.openedUrls).toEqual(['tel:999']);
});

test('offers 112 and degrees abroad', async () => {
  const platform = await openChoking();

  await deliverSummitFix(platform, PARIS);

  expect(screen.getByRole('button', { name: 'Call 112' })).toBeVisible();
  expect(screen.getByText('Your position: 48.85660, 2.35220')).toBeVisible();
});

test('gives the age of an old grid reference', async () => {
  const platform = await openChoking();

  await deliverSummitFix(platform, { timestampMs: TEST_START_MS - 600_000 });

  expect(screen.getByText('Old fix, 10 min ago')).toBeVisible();
});

test('says why there is no grid reference when location is denied', async () => {
  const platform = createFakePlatform();
  platform.location.access = 'denied';

  await openChoking(platform);

  expect(screen.getByText('Location is off for Fellmark')).toBeVisible();
});

test('opens from the PIN gate without the PIN', async () => {
  await renderApp(await storePin());
  await pressButton('Emergency, no PIN needed');

  await navigateToChoking();

  expect(screen.getByText('Encourage them to cough.')).toBeVisible();
});
