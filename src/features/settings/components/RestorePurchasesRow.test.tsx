import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../../test/support/screens/renderApp';

/** Opens Settings with a purchase that the store has not reported to the app. */
async function openSettingsWithPurchase() {
  const { platform } = await renderApp();
  await pressButton('Settings');
  platform.billing.addPurchase('fellmark_plus_monthly');
  return platform;
}

test('confirms a restored subscription', async () => {
  await openSettingsWithPurchase();

  await pressButton('Restore purchases');

  expect(screen.getByText('Fellmark Plus is restored.')).toBeOnTheScreen();
});

test('says when the store account has no subscription', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressButton('Restore purchases');

  expect(screen.getByText(/^No subscription found/)).toBeOnTheScreen();
});

test.each([
  ['billing', /^Couldn’t reach Google Play/],
  ['backend', /^Your purchase couldn’t be confirmed/],
] as const)('says when %s is unavailable', async (capability, expectedText) => {
  const platform = await openSettingsWithPurchase();
  platform[capability].availability = 'unavailable';

  await pressButton('Restore purchases');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('sends nothing when the store’s password prompt is cancelled', async () => {
  const platform = await openSettingsWithPurchase();
  platform.billing.restoreResult = 'cancelled';

  await pressButton('Restore purchases');

  expect(platform.backend.requests).toEqual([]);
});
