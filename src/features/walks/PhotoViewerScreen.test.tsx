import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { returnFromBackground } from '../../../test/support/screens/pin';
import { advanceTime, pressButton, runAndFlush } from '../../../test/support/screens/renderApp';
import { launchWithWalk, pressWalk } from '../../../test/support/screens/walkDetail';
import { storePhotos } from '../../../test/support/services/photos';
import { TEST_PIN } from '../../../test/support/services/pin';

async function launchWithPhotos(photoCount: number) {
  const context = await launchWithWalk();
  await storePhotos(context.platform, context.walk.id, photoCount);
  return context;
}

async function openViewer(photoNumber: number, photoCount: number) {
  const context = await launchWithPhotos(photoCount);
  await pressWalk();
  await pressButton(`Photo ${photoNumber} of ${photoCount}`);
  return context;
}

async function deleteShownPhoto(): Promise<void> {
  await pressButton('Delete');
  await pressButton('Delete photo');
}

test('the map has a pin for each pinned photo', async () => {
  await launchWithPhotos(2);

  await pressWalk();

  expect(screen.getAllByLabelText('Photo pin')).toHaveLength(2);
});

describe('the grid', () => {
  test('shows nine tiles and counts the other photos', async () => {
    await launchWithPhotos(12);

    await pressWalk();

    expect(screen.getAllByRole('button', { name: /^Photo \d+ of 12$/ })).toHaveLength(9);
    expect(screen.getByText('+3')).toBeOnTheScreen();
  });

  test('labels a photo whose file is missing', async () => {
    const { platform } = await launchWithPhotos(1);
    platform.photoFiles.items.clear();

    await pressWalk();

    expect(screen.getByText('Missing')).toBeOnTheScreen();
  });

  test('reports a damaged record beside the other photos', async () => {
    const { platform, walk } = await launchWithPhotos(1);
    platform.storage.items.set(`walk/${walk.id}/photos/damaged`, '{');

    await pressWalk();

    expect(screen.getByText('Some of this walk’s photos couldn’t be read.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('reloads after a failed read', async () => {
    const { platform } = await launchWithPhotos(1);
    platform.storage.failures.isReadFailing = true;
    await pressWalk();
    platform.storage.failures.isReadFailing = false;

    await pressButton('Reload');

    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  test('opens at the pressed photo, with its time and grid reference', async () => {
    await openViewer(2, 3);

    expect(screen.getByText('Sat 9 Jan · 09:01')).toBeOnTheScreen();
    expect(screen.getByText('NY 215 072')).toBeOnTheScreen();
  });

  test.each([
    ['Next photo', '3 of 3'],
    ['Previous photo', '1 of 3'],
  ])('"%s" moves from photo 2 to %s', async (buttonName, expectedTitle) => {
    await openViewer(2, 3);

    await pressButton(buttonName);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('updates the index on a swipe', async () => {
    await openViewer(1, 3);
    const { width, height } = Dimensions.get('window');

    fireEvent.scroll(screen.getByTestId('photo-pager'), {
      nativeEvent: {
        contentOffset: { x: width, y: 0 },
        contentSize: { width: 3 * width, height },
        layoutMeasurement: { width, height },
      },
    });
    await advanceTime(100);

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  test('shows an error for a photo that cannot be decoded', async () => {
    await openViewer(1, 1);

    fireEvent(screen.getByLabelText('Photo 1'), 'error', { nativeEvent: { error: 'Invalid JPEG' } });

    expect(screen.getByText('This photo is missing')).toBeOnTheScreen();
  });

  test.each([
    { deletedNumber: 1, expectedCaption: 'Sat 9 Jan · 09:01' },
    { deletedNumber: 2, expectedCaption: 'Sat 9 Jan · 09:00' },
  ])(
    'shows the other photo after deleting photo $deletedNumber of 2',
    async ({ deletedNumber, expectedCaption }) => {
      await openViewer(deletedNumber, 2);

      await deleteShownPhoto();

      expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
    },
  );

  test('returns to the walk after deleting the only photo', async () => {
    await openViewer(1, 1);

    await deleteShownPhoto();

    expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
    expect(screen.queryByText('Photos')).toBeNull();
  });

  test('reports a failed deletion', async () => {
    const { platform } = await openViewer(1, 1);
    jest.spyOn(platform.photoFiles, 'removeFile').mockRejectedValue(new Error('The file is read-only'));

    await deleteShownPhoto();

    expect(screen.getByText('That photo couldn’t be deleted. Try again.')).toBeOnTheScreen();
  });

  test('is unmounted when the app locks', async () => {
    const { platform, services } = await openViewer(1, 1);
    await runAndFlush(() => services.pin.setPin(TEST_PIN));

    await returnFromBackground(platform, 300_000);

    expect(screen.queryByLabelText(/^Photo/, { includeHiddenElements: true })).toBeNull();
  });
});
