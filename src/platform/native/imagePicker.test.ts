import { File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  type PermissionResponse,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { nativeImagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const IMAGE = { uri: 'file:///cache/ImagePicker/a1.JPEG', extension: 'jpeg', takenAtMs: null };

const buildResult = (asset?: Partial<ImagePickerAsset>): ImagePickerResult => ({
  canceled: false,
  assets: [{ uri: IMAGE.uri, width: 4, height: 3, ...asset }],
});

const stubCameraPermission = (granted: boolean) =>
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);

describe('camera', () => {
  test('returns the photo', async () => {
    stubCameraPermission(true);
    jest.mocked(launchCameraAsync).mockResolvedValue(buildResult());

    expect(await nativeImagePicker.pickImages('camera')).toEqual([IMAGE]);
  });

  test('is not launched without permission', async () => {
    stubCameraPermission(false);

    expect(await nativeImagePicker.pickImages('camera')).toBe('denied');
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test('reports a refusal of Android 9’s storage permission as denied', async () => {
    stubCameraPermission(true);
    const error = Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    });
    jest.mocked(launchCameraAsync).mockRejectedValue(error);

    expect(await nativeImagePicker.pickImages('camera')).toBe('denied');
  });

  test('rejects with any other error', async () => {
    stubCameraPermission(true);
    jest.mocked(launchCameraAsync).mockRejectedValue(new Error('Failed to resolve activity'));

    await expect(nativeImagePicker.pickImages('camera')).rejects.toThrow('Failed to resolve activity');
  });
});

describe('library', () => {
  test('returns no images when cancelled', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeImagePicker.pickImages('library')).toEqual([]);
  });

  test.each([
    ['2027:07:02 12:31:00', Date.parse('2027-07-02T12:31+01:00')],
    ['0000:00:00 00:00:00', null],
    ['', null],
    [undefined, null],
  ])('reads the Exif date %p as %p', async (DateTimeOriginal, takenAtMs) => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(buildResult({ exif: { DateTimeOriginal } }));

    expect(await nativeImagePicker.pickImages('library')).toMatchObject([{ takenAtMs }]);
  });

  test('gives a content URI the extension jpg', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(buildResult({ uri: 'content://media/picker/17' }));

    expect(await nativeImagePicker.pickImages('library')).toMatchObject([{ extension: 'jpg' }]);
  });
});

test.each([
  ['a result', buildResult(), [IMAGE]],
  ['an error', { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' }, []],
  ['nothing', null, []],
])('converts %s pending on Android', async (_description, result, expectedImages) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  expect(await nativeImagePicker.getPendingImages()).toEqual(expectedImages);
});

test('releasing an image deletes its temporary file', async () => {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write('image');

  await nativeImagePicker.releaseImage({ ...IMAGE, uri: file.uri });

  expect(file.exists).toBe(false);
});
