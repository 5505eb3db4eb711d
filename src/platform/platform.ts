import type { AppLifecycle } from './appLifecycle';
import type { Backend } from './backend';
import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { DeviceInfo } from './deviceInfo';
import type { Files } from './files';
import type { Geocoder } from './geocoder';
import type { Haptics } from './haptics';
import type { ImagePicker } from './imagePicker';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStorage } from './keyValueStorage';
import type { LegalUrls } from './legalUrls';
import type { Links } from './links';
import type { LocationProvider } from './location';
import type { Maps } from './maps';
import type { MotionSensors } from './motionSensors';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { OfflineMaps } from './offlineMaps';
import type { PhotoFiles } from './photoFiles';
import type { Push } from './push';
import type { SecureStorage } from './secureStorage';
import type { Sms } from './sms';
import type { SystemUi } from './systemUi';
import type { Torch } from './torch';

/** Every device capability that the app uses. Each entry point supplies its own implementation. */
export interface Platform {
  backend: Backend;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  cryptography: Cryptography;
  device: DeviceInfo;
  files: Files;
  geocoder: Geocoder;
  haptics: Haptics;
  imagePicker: ImagePicker;
  keepAwake: KeepAwake;
  legalUrls: LegalUrls;
  lifecycle: AppLifecycle;
  links: Links;
  location: LocationProvider;
  /** Null when the build has no map token. */
  maps: Maps | null;
  motionSensors: MotionSensors;
  network: Network;
  notifications: Notifications;
  /** Null when the build has no map token. */
  offlineMaps: OfflineMaps | null;
  photoFiles: PhotoFiles;
  push: Push;
  secureStorage: SecureStorage;
  sms: Sms;
  storage: KeyValueStorage;
  systemUi: SystemUi;
  torch: Torch;
}
