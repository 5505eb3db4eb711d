import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../../test/fakes/createFakePlatform';
import { pressButton, renderApp, runAndFlush } from '../../../../test/support/screens/renderApp';
import { grantSubscription } from '../../../../test/support/services/subscription';

test('offers Subscribe once the subscription has ended', async () => {
  const platform = createFakePlatform();
  await grantSubscription(platform, { active: false });
  await renderApp(platform);

  await pressButton('Settings');

  expect(screen.getByText('Your subscription has ended')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

test('shows an operator grant with no store action', async () => {
  const { services } = await renderApp();
  await pressButton('Settings');

  await runAndFlush(() =>
    services.entitlement.saveGrant({ active: true, expiresAtMs: Date.parse('2027-06-30') }),
  );

  expect(screen.getByText('Access granted until 30 June')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Subscribe|Manage subscription)$/ })).toBeNull();
});

test('says where to look when the store’s settings do not open', async () => {
  const platform = createFakePlatform();
  platform.billing.availability = 'unavailable';
  await grantSubscription(platform);
  await renderApp(platform);
  await pressButton('Settings');

  await pressButton('Manage subscription');

  expect(screen.getByText(/Look under Subscriptions in Google Play/)).toBeOnTheScreen();
});

test('says when the stored status cannot be read', async () => {
  const platform = createFakePlatform();
  platform.storage.items.set('entitlement/subscription', '{');
  await renderApp(platform);

  await pressButton('Settings');

  expect(screen.getByText(/^Your status couldn’t be read/)).toBeOnTheScreen();
});
