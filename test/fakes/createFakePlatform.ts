import type { Platform } from '../../src/platform/platform';
import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeClock } from './fakeClock';
import { fakeCryptography } from './fakeCryptography';
import { createFakeDeviceInfo } from './fakeDeviceInfo';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeLinks } from './fakeLinks';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeStorage } from './fakeStorage';
import { createFakeSystemUi } from './fakeSystemUi';

/** Fakes import neither Jest nor React Native, because dev/ and the benchmarks use them too. */
export function createFakePlatform() {
  const clock = createFakeClock();
  const network = createFakeNetwork();
  return {
    clipboard: createFakeClipboard(),
    clock,
    cryptography: fakeCryptography,
    device: createFakeDeviceInfo(),
    haptics: createFakeHaptics(),
    lifecycle: createFakeAppLifecycle(),
    links: createFakeLinks(),
    network,
    secureStorage: createFakeStorage(),
    storage: createFakeStorage(),
    systemUi: createFakeSystemUi(),
  } satisfies Platform;
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;
