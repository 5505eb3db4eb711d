import type { ImageSource, PickedImage } from '../../src/platform/imagePicker';

export function buildPickedImage(name: string, takenAtMs: number | null = null): PickedImage {
  return { uri: `file:///cache/${name}.jpg`, extension: 'jpg', takenAtMs };
}

export function createFakeImagePicker() {
  const imagePicker = {
    cameraAccess: 'granted' as 'granted' | 'denied' | 'unavailable',
    /** Stands for the walker in the camera or the library. No images means that they cancelled. */
    selectImages: async (source: ImageSource) => [buildPickedImage(source)],
    pendingImages: [] as PickedImage[],
    releasedUris: [] as string[],

    async pickImages(source: ImageSource): Promise<PickedImage[] | 'denied'> {
      if (source === 'library' || imagePicker.cameraAccess === 'granted')
        return imagePicker.selectImages(source);
      if (imagePicker.cameraAccess === 'denied') return 'denied';
      throw new Error('No activity handles the camera intent');
    },
    getPendingImages: async () => imagePicker.pendingImages.splice(0),
    async releaseImage({ uri }: PickedImage) {
      imagePicker.releasedUris.push(uri);
    },
  };
  return imagePicker;
}
