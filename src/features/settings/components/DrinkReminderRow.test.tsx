import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../../test/fakes/createFakePlatform';
import { pressButton, renderApp, runAndFlush, setSwitch } from '../../../../test/support/screens/renderApp';
import { grantSubscription } from '../../../../test/support/services/subscription';

async function enableDrinkReminder(platform = createFakePlatform()) {
  await grantSubscription(platform);
  const app = await renderApp(platform);
  await pressButton('Settings');
  await setSwitch('Drink reminder', true);
  return app;
}

test('opens the paywall for a free walker', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressButton(/^Drink reminder/);

  expect(screen.getByText('Quarterly')).toBeOnTheScreen();
});

test('requests notification permission when enabled', async () => {
  const { platform } = await enableDrinkReminder();

  expect(platform.push.permission).toBe('granted');
});

test('shows a notice when notification permission is denied', async () => {
  const platform = createFakePlatform();
  platform.push.permission = 'denied';

  await enableDrinkReminder(platform);

  expect(screen.getByText(/Notifications are blocked/)).toBeOnTheScreen();
});

test('stores the interval that the slider is moved to', async () => {
  const { services } = await enableDrinkReminder();

  await runAndFlush(() => fireEvent(screen.getByLabelText('Drink reminder interval'), 'valueChange', 90));

  expect(screen.getByText('every 1 h 30 min')).toBeOnTheScreen();
  expect(services.settings.store.getState().settings.drinkMin).toBe(90);
});
