import type { Maps } from '../../src/platform/maps';
import type { Platform } from '../../src/platform/platform';
import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeBackend } from './fakeBackend';
import { createFakeBilling } from './fakeBilling';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeClock } from './fakeClock';
import { fakeCryptography } from './fakeCryptography';
import { createFakeDeviceInfo } from './fakeDeviceInfo';
import { createFakeFiles } from './fakeFiles';
import { createFakeGeocoder } from './fakeGeocoder';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeImagePicker } from './fakeImagePicker';
import { createFakeKeepAwake } from './fakeKeepAwake';
import { fakeLegalUrls } from './fakeLegalUrls';
import { createFakeLinks } from './fakeLinks';
import { createFakeLocation } from './fakeLocation';
import { createFakeMotionSensors } from './fakeMotionSensors';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeOfflineMaps, type FakeOfflineMaps } from './fakeOfflineMaps';
import { createFakePhotoFiles } from './fakePhotoFiles';
import { createFakePush } from './fakePush';
import { createFakeSms } from './fakeSms';
import { createFakeStorage } from './fakeStorage';
import { createFakeSystemUi } from './fakeSystemUi';
import { createFakeTorch } from './fakeTorch';

/** Fakes import neither Jest nor React Native, because dev/ and the benchmarks use them too. */
export function createFakePlatform() {
  const clock = createFakeClock();
  const network = createFakeNetwork();
  return {
    backend: createFakeBackend(network, clock),
    billing: createFakeBilling(clock),
    clipboard: createFakeClipboard(),
    clock,
    cryptography: fakeCryptography,
    device: createFakeDeviceInfo(),
    files: createFakeFiles(),
    geocoder: createFakeGeocoder(),
    haptics: createFakeHaptics(),
    imagePicker: createFakeImagePicker(),
    keepAwake: createFakeKeepAwake(),
    legalUrls: fakeLegalUrls,
    lifecycle: createFakeAppLifecycle(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    maps: null as Maps | null,
    motionSensors: createFakeMotionSensors(),
    network,
    notifications: createFakeNotifications(clock),
    offlineMaps: createFakeOfflineMaps(network) as FakeOfflineMaps | null,
    photoFiles: createFakePhotoFiles(),
    push: createFakePush(),
    secureStorage: createFakeStorage(),
    sms: createFakeSms(),
    storage: createFakeStorage(),
    systemUi: createFakeSystemUi(),
    torch: createFakeTorch(clock),
  } satisfies Platform;
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;
