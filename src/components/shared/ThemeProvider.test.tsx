import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { pressButton, renderApp } from '../../../test/support/screens/renderApp';
import { launchServices } from '../../../test/support/services/lifecycle';

async function selectDarkTheme() {
  const app = await renderApp();
  await pressButton('Settings');
  await pressButton('Dark');
  return app;
}

test('applies a theme change to the open screen', async () => {
  await selectDarkTheme();

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#FFFFFF' });
});

test('passes the theme to native views', async () => {
  const { platform } = await selectDarkTheme();

  expect(platform.systemUi.themePreference).toBe('dark');
});

test('never applies the light background when launched in the dark theme', async () => {
  const platform = createFakePlatform();
  await (await launchServices(platform)).settings.updateSettings({ theme: 'dark' });

  await renderApp(platform);

  expect(platform.systemUi.backgroundColors).toEqual(['#161618']);
});

test('keeps the splash screen visible while the stored theme is loading', async () => {
  const platform = createFakePlatform();
  platform.storage.getItem = () => new Promise(() => undefined);

  await renderApp(platform);

  expect(platform.systemUi.isSplashScreenVisible).toBe(true);
});

test('hides the splash screen once the first screen has rendered', async () => {
  const { platform } = await renderApp();

  expect(platform.systemUi.isSplashScreenVisible).toBe(false);
});
