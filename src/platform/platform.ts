import type { AppLifecycle } from './appLifecycle';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { DeviceInfo } from './deviceInfo';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { Links } from './links';
import type { Network } from './network';
import type { SecureStorage } from './secureStorage';
import type { SystemUi } from './systemUi';

/** Every device capability that the app uses. Each entry point supplies its own implementation. */
export interface Platform {
  clipboard: Clipboard;
  clock: Clock;
  cryptography: Cryptography;
  device: DeviceInfo;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  links: Links;
  network: Network;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  systemUi: SystemUi;
}
