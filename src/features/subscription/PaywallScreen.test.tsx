import { screen } from '@testing-library/react-native';
import { createFakePlatform, type FakePlatform } from '../../../test/fakes/createFakePlatform';
import { advanceTime, pressButton, renderApp, runAndFlush } from '../../../test/support/screens/renderApp';

let platform: FakePlatform;

beforeEach(() => {
  platform = createFakePlatform();
});

async function openPaywall(): Promise<void> {
  await renderApp(platform);
  await pressButton('Settings');
  await pressButton('Subscribe');
}

test('offers both products at the store’s prices, with Monthly selected', async () => {
  await openPaywall();

  expect(screen.getByRole('radio', { name: 'Monthly, £2.99 a month, first month free' })).toBeChecked();
  expect(screen.getByRole('radio', { name: /^Quarterly, £6.99 every 3 months/ })).not.toBeChecked();
});

test('states the renewal price of the selected product', async () => {
  await openPaywall();

  await pressButton(/^Quarterly/);

  expect(screen.getByText('Then £6.99 every 3 months. Renews until you cancel.')).toBeOnTheScreen();
});

test('mentions no trial to an account that has had one', async () => {
  platform.billing.isTrialEligible = false;

  await openPaywall();

  expect(screen.getByText('£2.99 a month. Renews until you cancel.')).toBeOnTheScreen();
  expect(screen.queryByText(/free month|month free/)).toBeNull();
});

test('confirms the purchase of the selected product', async () => {
  platform.billing.isTrialEligible = false;
  await openPaywall();
  await pressButton(/^Quarterly/);

  await pressButton('Subscribe');

  expect(screen.getByText(/^Quarterly, until 9 April\./)).toBeOnTheScreen();
});

test('shows a spinner while the store is unresponsive', async () => {
  platform.billing.availability = 'unresponsive';

  await openPaywall();

  expect(screen.getByText('Getting prices from Google Play…')).toBeOnTheScreen();
});

test('loads the prices on a retry after the 15 s timeout', async () => {
  platform.billing.availability = 'unresponsive';
  await openPaywall();
  await advanceTime(15_000);
  platform.billing.availability = 'available';

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Start free month' })).toBeEnabled();
});

test('says that prices are unavailable when the store has no products', async () => {
  jest.spyOn(platform.billing, 'getProducts').mockResolvedValue([]);

  await openPaywall();

  expect(screen.getByText('Prices aren’t available')).toBeOnTheScreen();
});

test.each([
  ['cancelled', 'Cancelled. You haven’t been charged.'],
  ['failed', /^That didn’t go through/],
  ['pending', 'Waiting for approval'],
] as const)('explains a %s payment', async (paymentResult, expectedText) => {
  platform.billing.paymentResult = paymentResult;
  await openPaywall();

  await pressButton('Start free month');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('explains a purchase that the server refuses', async () => {
  platform.backend.verifyReceipt = () => null;
  await openPaywall();

  await pressButton('Start free month');

  expect(screen.getByText(/^That purchase wasn’t accepted/)).toBeOnTheScreen();
});

test('unlocks when a pending payment is approved', async () => {
  platform.billing.paymentResult = 'pending';
  await openPaywall();
  await pressButton('Start free month');

  platform.billing.addPurchase('fellmark_plus_monthly');
  await runAndFlush(platform.billing.emitUpdate);

  expect(screen.getByText('You have Fellmark Plus')).toBeOnTheScreen();
});

test('confirms an unverified purchase without a second payment', async () => {
  platform.backend.availability = 'unavailable';
  await openPaywall();
  await pressButton('Start free month');
  platform.backend.availability = 'available';

  await pressButton('Check again');

  expect(screen.getByText('You have Fellmark Plus')).toBeOnTheScreen();
  expect(platform.billing.purchases).toHaveLength(1);
});

test('restores a purchase made on another phone', async () => {
  await openPaywall();
  platform.billing.addPurchase('fellmark_plus_monthly');

  await pressButton('Restore');

  expect(screen.getByText('You have Fellmark Plus')).toBeOnTheScreen();
});

test.each([
  ['Terms', 'https://fellmark.example/terms'],
  ['Privacy', 'https://fellmark.example/privacy'],
])('opens the %s page', async (label, expectedUrl) => {
  await openPaywall();

  await pressButton(label);

  expect(platform.links.openedUrls).toEqual([expectedUrl]);
});

test('shows the URL of a page that fails to open', async () => {
  jest.spyOn(platform.links, 'openUrl').mockRejectedValue(new Error('No app handles url'));
  await openPaywall();

  await pressButton('Terms');

  expect(screen.getByText(/read it at https:\/\/fellmark\.example\/terms$/)).toBeOnTheScreen();
});
