import type { Backend } from '../../src/platform/backend';
import { createLazyBackend } from '../../src/platform/native/firebase/lazyBackend';
import type { FakePlatform } from '../../test/fakes/createFakePlatform';
import { createDevStorage } from './devStorage';

const MODE_KEY = 'mode';

/** Uses the Firebase adapter against the emulators or, in 'memory' mode, the fake. The mode survives a reload. */
export function createDevBackend({ backend: fake, network }: Pick<FakePlatform, 'backend' | 'network'>) {
  const storage = createDevStorage('backend/');

  async function getBackend(): Promise<Backend> {
    if ((await storage.getItem(MODE_KEY)) === 'memory') return fake;
    const { emulatorBackend, isEmulatorRunning } = await import('./emulatorBackend');
    // Offline, the fake rejects each request. Signing out makes none.
    if (!network.isConnected) return { ...fake, signOut: emulatorBackend.signOut };
    return {
      ...emulatorBackend,
      // Verification needs no session, so the fake can do it when the emulators are not running.
      verifyPurchase: (installId, receipt) =>
        emulatorBackend.verifyPurchase(installId, receipt).catch(async (error: unknown) => {
          if (await isEmulatorRunning()) throw error;
          return fake.verifyPurchase(installId, receipt);
        }),
    };
  }

  return {
    ...createLazyBackend(getBackend),
    fake,
    setMode: (mode: 'emulators' | 'memory') => storage.setItem(MODE_KEY, mode),
  };
}
