import type { ImageSource, PickedImage } from '../../src/platform/imagePicker';
import { nativeImagePicker } from '../../src/platform/native/imagePicker';
import { createNativePhotoFiles } from '../../src/platform/native/photoFiles';
import { createFakeImagePicker } from '../../test/fakes/fakeImagePicker';
import { drawHillScene } from '../samples/drawHillScene';
import { openFileChooser } from './browserFiles';
import { browserPhotoFiles } from './browserPhotoFiles';

let sceneCount = 0;

/** A drawing stands in for the camera, and the file chooser for the library. */
async function selectBrowserImages(source: ImageSource): Promise<PickedImage[]> {
  const blobs =
    source === 'camera'
      ? [await drawHillScene(sceneCount++)]
      : await openFileChooser({ accept: 'image/jpeg,image/png', multiple: true });
  return blobs.map((blob) => ({
    uri: URL.createObjectURL(blob),
    extension: blob.type === 'image/png' ? 'png' : 'jpg',
    takenAtMs: null,
  }));
}

async function selectPhoneImages(source: ImageSource): Promise<PickedImage[]> {
  const result = await nativeImagePicker.pickImages(source);
  return result === 'denied' ? [] : result;
}

/** Returns a picker whose access the dev menu controls, and photo storage that survives a reload. */
export function createDevPhotos() {
  const isPhone = typeof document === 'undefined';
  const imagePicker = createFakeImagePicker();
  imagePicker.selectImages = isPhone ? selectPhoneImages : selectBrowserImages;
  // modules/device-support throws when a browser imports it, so it is left out of the dev bundle.
  const photoFiles = isPhone
    ? createNativePhotoFiles({ excludeFromBackup: async () => undefined })
    : browserPhotoFiles;
  return { imagePicker, photoFiles };
}
