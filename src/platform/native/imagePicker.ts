import { parseISO } from 'date-fns/parseISO';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { ImagePicker, PickedImage } from '../imagePicker';
import { hasErrorCode } from './hasErrorCode';

const CAMERA_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 0.7 };

const LIBRARY_OPTIONS: ImagePickerOptions = {
  ...CAMERA_OPTIONS,
  allowsMultipleSelection: true,
  selectionLimit: 20,
  exif: true,
  // iOS otherwise returns HEIC, which older Android phones cannot show after a restore.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** Parses an Exif date such as "2027:01:02 12:31:00", which has no time zone, as local time. */
function parseExifDate(value: unknown): number | null {
  const timestampMs = parseISO(String(value).replace(/^(\d{4}):(\d\d):/, '$1-$2-')).getTime();
  return Number.isNaN(timestampMs) ? null : timestampMs;
}

function convertResult({ assets }: ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, exif }) => ({
    uri,
    // Android returns the provider's own URI, with no extension, for an image of unknown type.
    extension: /\.(\w{3,4})$/.exec(uri)?.[1]?.toLowerCase() ?? 'jpg',
    takenAtMs: parseExifDate(exif?.DateTimeOriginal),
  }));
}

async function takePhoto(): Promise<PickedImage[] | 'denied'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  try {
    return convertResult(await launchCameraAsync(CAMERA_OPTIONS));
  } catch (error) {
    // Before Android 10, the launch also asks for storage access.
    if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return 'denied';
    throw error;
  }
}

export const nativeImagePicker: ImagePicker = {
  async pickImages(source) {
    return source === 'camera' ? takePhoto() : convertResult(await launchImageLibraryAsync(LIBRARY_OPTIONS));
  },

  async getPendingImages() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? convertResult(result) : [];
  },

  async releaseImage({ uri }) {
    // A content URI is the walker's original, not a temporary copy.
    if (uri.startsWith('file:')) new File(uri).delete();
  },
};
