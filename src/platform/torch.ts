import type { ComponentType } from 'react';

/** 'undetermined' means that the system will still show its prompt. */
export type CameraAccess = 'undetermined' | 'granted' | 'denied';

export type TorchCameraProps = {
  isLit: boolean;
  /** Called once the torch will respond to `isLit`. It can be called again, or never. */
  onReady: () => void;
  onError: () => void;
};

/** The torch belongs to the back camera, so it needs camera access and a mounted camera view. */
export interface Torch {
  hasTorch(): Promise<boolean>;
  /** Never shows a prompt. */
  getAccess(): Promise<CameraAccess>;
  /** Resolves once the system's prompt is answered. */
  requestAccess(): Promise<CameraAccess>;
  /** Holds the camera open while mounted, and shows no picture. Unmounting it switches the torch off. */
  Camera: ComponentType<TorchCameraProps>;
}
