export type ImageSource = 'camera' | 'library';

export type PickedImage = {
  /** A temporary file, which the system may delete. */
  uri: string;
  /** Lowercase, without the dot. */
  extension: string;
  /** Null when the image does not record when it was taken. */
  takenAtMs: number | null;
};

export interface ImagePicker {
  /** Opens the camera, asking for access, or the library, which needs none. Cancelling gives no images. */
  pickImages(source: ImageSource): Promise<PickedImage[] | 'denied'>;
  /** Resolves, once, to the images that were picked after Android had destroyed the app's activity. */
  getPendingImages(): Promise<PickedImage[]>;
  /** Deletes the temporary file of `image`. */
  releaseImage(image: PickedImage): Promise<void>;
}
