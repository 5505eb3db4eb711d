import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, runAndFlush, setSwitch } from '../../../../test/support/screens/renderApp';
import { signIn } from '../../../../test/support/services/account';

test('says that it takes effect once signed in', async () => {
  await renderApp();

  await pressButton('Settings');

  expect(screen.getByText('From us, once you sign in')).toBeOnTheScreen();
});

test('links to the system settings when permission is denied', async () => {
  const { platform } = await renderApp();
  platform.push.permission = 'denied';
  await pressButton('Settings');
  await setSwitch('Notifications', true);

  await pressButton('Allow');

  expect(platform.links.appSettingsOpenCount).toBe(1);
});

test('offers a retry when the change has not reached the server', async () => {
  const { platform, services } = await renderApp();
  await runAndFlush(() => signIn(platform, services));
  await pressButton('Settings');
  platform.network.isConnected = false;
  await setSwitch('Notifications', true);
  platform.network.isConnected = true;

  await pressButton('Try again');

  expect(platform.backend.devicesByToken.size).toBe(1);
});
