import { nativeClipboard } from '../src/platform/native/clipboard';
import { nativeCryptography } from '../src/platform/native/cryptography';
import { nativeFiles } from '../src/platform/native/files';
import type { Platform } from '../src/platform/platform';
import { createFakePlatform } from '../test/fakes/createFakePlatform';
import { createFakeOfflineMaps, type FakeOfflineMaps } from '../test/fakes/fakeOfflineMaps';
import { addLaunchToasts } from './standIns/addLaunchToasts';
import { browserFiles } from './standIns/browserFiles';
import { createDevBackend } from './standIns/devBackend';
import { createDevPhotos } from './standIns/devPhotos';
import { createDevStorage } from './standIns/devStorage';
import { createDevTorch } from './standIns/devTorch';
import { startNotificationToasts } from './standIns/startNotificationToasts';

/** Returns the test fakes, with persistent storage and the adapters that work in both a browser and a phone. */
export function createDevPlatform() {
  const fakes = createFakePlatform();
  // The preview never reaches a real dialer: it copies the number or the message, and says so.
  fakes.links.canDial = false;
  fakes.sms.canText = false;
  fakes.push.permission = 'granted';
  addLaunchToasts(fakes);
  startNotificationToasts(fakes);
  return {
    ...fakes,
    ...createDevPhotos(),
    backend: createDevBackend(fakes),
    clipboard: nativeClipboard,
    cryptography: nativeCryptography,
    files: typeof document === 'undefined' ? nativeFiles : browserFiles,
    offlineMaps: createFakeOfflineMaps(fakes.network, createDevStorage('tiles/')) as FakeOfflineMaps | null,
    secureStorage: createDevStorage('keychain/'),
    storage: createDevStorage('app/'),
    torch: createDevTorch(fakes.clock),
  } satisfies Platform;
}

export type DevPlatform = ReturnType<typeof createDevPlatform>;
