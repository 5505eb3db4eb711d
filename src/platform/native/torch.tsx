import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeviceSupport } from '../../../modules/device-support';
import type { CameraAccess, Torch, TorchCameraProps } from '../torch';

/** A flash that starts as soon as onCameraReady fires can be cut short (expo/expo issue 36352). */
const SETTLE_DELAY_MS = 300;

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function TorchCamera({ isLit, onReady, onError }: TorchCameraProps) {
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  useEffect(() => {
    if (!isCameraOpen) return;
    const timer = setTimeout(onReady, SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isCameraOpen, onReady]);

  return (
    <View aria-hidden style={styles.container}>
      <CameraView
        facing="back"
        enableTorch={isLit}
        onCameraReady={() => setIsCameraOpen(true)}
        onMountError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export const nativeTorch: Torch = {
  hasTorch: () => DeviceSupport.hasTorch(),
  getAccess: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestAccess: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
  Camera: TorchCamera,
};

const styles = StyleSheet.create({
  // Android's capture session needs a preview surface, so the view keeps a size and is drawn.
  container: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, pointerEvents: 'none' },
});
