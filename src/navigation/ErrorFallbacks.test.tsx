import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../test/fakes/createFakePlatform';
import { pressButton, renderApp, runAndFlush } from '../../test/support/screens/renderApp';

/** Opens About on a platform whose app version throws when that screen reads it. */
async function openFailingScreen() {
  const app = await renderApp();
  const readAppVersion = jest.fn<string, []>(() => {
    throw new Error('Simulated rendering failure');
  });
  await pressButton('Settings');
  Object.defineProperty(app.platform.device, 'appVersion', { get: readAppVersion });
  await pressButton('About');
  return { ...app, readAppVersion };
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockReturnValue();
});

test.each(['Where am I', 'Distress signal'])('opens "%s" from a screen that failed', async (name) => {
  await openFailingScreen();

  await pressButton(name);

  expect(screen.getByRole('heading', { name })).toBeVisible();
});

test('opens the walk in progress from a screen that failed', async () => {
  const { services } = await openFailingScreen();
  await runAndFlush(() => services.recording.startWalk());

  await pressButton('Open your walk');

  expect(screen.getByRole('button', { name: 'Finish' })).toBeVisible();
});

test('renders the screen again on retry', async () => {
  const { readAppVersion } = await openFailingScreen();
  readAppVersion.mockReturnValue('1.0.0');

  await pressButton('Try again');

  expect(screen.getByText('Version 1.0.0')).toBeVisible();
});

test('still dials 999 when navigation itself fails', async () => {
  const platform = createFakePlatform();
  platform.systemUi.setSnapshotHidden = () => {
    throw new Error('Simulated navigation failure');
  };
  await renderApp(platform);

  await pressButton('Call 999');

  expect(platform.links.openedUrls).toEqual(['tel:999']);
});
