import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../../test/fakes/createFakePlatform';
import { enterPin, returnFromBackground } from '../../../../test/support/screens/pin';
import { pressButton, runAndFlush } from '../../../../test/support/screens/renderApp';
import { renderTracking } from '../../../../test/support/screens/tracking';
import { readStoredPhotos } from '../../../../test/support/services/photos';
import { TEST_PIN } from '../../../../test/support/services/pin';
import { getRecording } from '../../../../test/support/services/recording';
import { grantSubscription } from '../../../../test/support/services/subscription';
import { simulateLevelWalk } from '../../../../test/support/simulator/uniformWalks';

const FIXES = simulateLevelWalk(10);

async function renderAsSubscriber() {
  const platform = createFakePlatform();
  await grantSubscription(platform);
  const { services, receiveFixes } = await renderTracking(platform);
  const walkId = getRecording(services).walk.id;
  return { platform, receiveFixes, readPhotos: () => readStoredPhotos(platform, walkId) };
}

async function addPhoto(sourceName = 'Take a photo'): Promise<void> {
  await pressButton('Photo');
  await pressButton(sourceName);
}

describe('a subscriber', () => {
  test.each(['Take a photo', 'Choose from library'])(
    '"%s" pins the photo to the position',
    async (sourceName) => {
      const { receiveFixes, readPhotos } = await renderAsSubscriber();
      await receiveFixes(FIXES);

      await addPhoto(sourceName);

      const { lat, lon } = FIXES.at(-1)!;
      expect(await readPhotos()).toMatchObject([{ lat, lon }]);
    },
  );

  test('sees a confirmation of an added photo', async () => {
    await renderAsSubscriber();

    await addPhoto();

    expect(screen.getByText('1 photo added')).toBeOnTheScreen();
  });

  test('is warned that a photo with no fix has no position', async () => {
    await renderAsSubscriber();

    await pressButton('Photo');

    expect(screen.getByText(/saved without a position/)).toBeOnTheScreen();
  });

  test('gets an unpinned photo when the fix is ten minutes old', async () => {
    const { platform, receiveFixes, readPhotos } = await renderAsSubscriber();
    await receiveFixes(FIXES);
    platform.clock.shiftNowMs(600_000);

    await addPhoto();

    expect(await readPhotos()).toMatchObject([{ lat: null, lon: null }]);
  });

  test('sees no message after cancelling the camera', async () => {
    const { platform } = await renderAsSubscriber();
    platform.imagePicker.selectImages = async () => [];

    await addPhoto();

    expect(screen.queryByText(/added|Couldn’t/)).toBeNull();
  });

  test('is offered Settings when the camera is denied', async () => {
    const { platform } = await renderAsSubscriber();
    platform.imagePicker.cameraAccess = 'denied';
    await addPhoto();

    await pressButton('Open Settings');

    expect(platform.links.appSettingsOpenCount).toBe(1);
  });

  test('can use the library when the camera is denied', async () => {
    const { platform, readPhotos } = await renderAsSubscriber();
    platform.imagePicker.cameraAccess = 'denied';
    await addPhoto();

    await pressButton('Choose from library');

    expect(await readPhotos()).toHaveLength(1);
  });

  test('sees an error when the camera fails', async () => {
    const { platform } = await renderAsSubscriber();
    platform.imagePicker.cameraAccess = 'unavailable';

    await addPhoto();

    expect(screen.getByText('Couldn’t get a photo from your camera')).toBeOnTheScreen();
  });

  test('saves the same photo after freeing space on a full disk', async () => {
    const { platform, readPhotos } = await renderAsSubscriber();
    platform.photoFiles.failures.isDiskFull = true;
    await addPhoto();
    platform.photoFiles.failures.isDiskFull = false;
    platform.imagePicker.selectImages = async () => [];

    await pressButton('Try again');

    expect(await readPhotos()).toHaveLength(1);
  });

  test('is warned that discarding the walk deletes its photos', async () => {
    await renderAsSubscriber();
    await addPhoto();

    await pressButton('Finish');

    expect(screen.getByText(/Discarding it also deletes your 1 photo\./)).toBeOnTheScreen();
  });
});

describe('a free walker', () => {
  test('keeps recording while the Paywall is open', async () => {
    const { services, receiveFixes } = await renderTracking();
    await pressButton('Photo');
    await pressButton('See Fellmark Plus');

    await receiveFixes(simulateLevelWalk(200));

    expect(screen.getByRole('button', { name: 'Start free month' })).toBeOnTheScreen();
    expect(getRecording(services).track.stats.distanceM).toBeGreaterThan(180);
  });

  test('reaches the Paywall through the PIN gate while the app is locked', async () => {
    const { platform, services } = await renderTracking();
    await runAndFlush(() => services.pin.setPin(TEST_PIN));
    await returnFromBackground(platform, 300_000);
    await pressButton('Photo');

    await pressButton('Unlock to see Fellmark Plus');
    await enterPin(TEST_PIN);

    expect(screen.getByRole('button', { name: 'Start free month' })).toBeOnTheScreen();
  });
});
