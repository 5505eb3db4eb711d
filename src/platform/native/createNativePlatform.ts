import AsyncStorage from '@react-native-async-storage/async-storage';
import { DeviceSupport } from '../../../modules/device-support';
import type { Platform } from '../platform';
import { nativeAppLifecycle } from './appLifecycle';
import { nativeBackend } from './backend';
import { nativeBilling } from './billing';
import { nativeClipboard } from './clipboard';
import { nativeClock } from './clock';
import { nativeCryptography } from './cryptography';
import { readDeviceInfo } from './deviceInfo';
import { nativeFiles } from './files';
import { nativeGeocoder } from './geocoder';
import { nativeHaptics } from './haptics';
import { nativeImagePicker } from './imagePicker';
import { nativeKeepAwake } from './keepAwake';
import { nativeLegalUrls } from './legalUrls';
import { nativeLinks } from './links';
import { nativeLocation } from './location';
import { createMapboxCapabilities } from './mapbox/createMapboxCapabilities';
import { nativeMotionSensors } from './motionSensors';
import { nativeNetwork } from './network';
import { createNativeNotifications } from './notifications';
import { createNativePhotoFiles } from './photoFiles';
import { nativePush } from './push';
import { nativeSecureStorage } from './secureStorage';
import { nativeSms } from './sms';
import { nativeSystemUi } from './systemUi';
import { nativeTorch } from './torch';

export function createNativePlatform(): Platform {
  return {
    backend: nativeBackend,
    billing: nativeBilling,
    clipboard: nativeClipboard,
    clock: nativeClock,
    cryptography: nativeCryptography,
    device: readDeviceInfo(),
    files: nativeFiles,
    geocoder: nativeGeocoder,
    haptics: nativeHaptics,
    imagePicker: nativeImagePicker,
    keepAwake: nativeKeepAwake,
    legalUrls: nativeLegalUrls,
    lifecycle: nativeAppLifecycle,
    links: nativeLinks,
    location: nativeLocation,
    ...createMapboxCapabilities(process.env.EXPO_PUBLIC_MAPBOX_TOKEN, nativeAppLifecycle),
    motionSensors: nativeMotionSensors,
    network: nativeNetwork,
    notifications: createNativeNotifications(),
    photoFiles: createNativePhotoFiles(DeviceSupport),
    push: nativePush,
    secureStorage: nativeSecureStorage,
    sms: nativeSms,
    storage: AsyncStorage,
    systemUi: nativeSystemUi,
    torch: nativeTorch,
  };
}
