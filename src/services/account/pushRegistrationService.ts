import { Mutex } from 'async-mutex';
import { isSignedOutRefusal } from '../../platform/backend';
import { createDeviceRegistrationStorage } from '../../storage/singleRecordStorage';
import { createPushRegistrationStore, type PushRegistrationStatus } from '../../store/pushRegistrationStore';
import { rejectAfterTimeout } from '../async/rejectAfterTimeout';
import type { BaseDependencies } from '../baseDependencies';
import type { SettingsService } from '../settingsService';

type Dependencies = BaseDependencies & { settings: SettingsService; isSignedIn: () => boolean };

/** Keeps a device record on the server exactly while the walker is signed in with notifications on and allowed. */
export function createPushRegistrationService({ platform, records, settings, isSignedIn }: Dependencies) {
  const store = createPushRegistrationStore();
  const storage = createDeviceRegistrationStorage(records);
  const mutex = new Mutex();

  async function unregisterDevice(): Promise<void> {
    const registration = await storage.readRecord();
    if (!registration) return;
    try {
      await rejectAfterTimeout(platform.backend.unregisterDevice(registration.device.token));
    } catch (error) {
      // Without a session no retry can succeed.
      if (!isSignedOutRefusal(error)) throw error;
    }
    await storage.removeRecord();
  }

  async function registerDevice(): Promise<void> {
    const { model, appVersion } = platform.device;
    const token = await rejectAfterTimeout(platform.push.getToken());
    const registration = await storage.readRecord();
    const hasSameToken = registration?.device.token === token;
    if (hasSameToken && registration.isConfirmed && registration.device.appVersion === appVersion) return;
    if (!hasSameToken) await unregisterDevice();

    const device = { token, model, appVersion };
    // Stored first: a request that times out can still reach the server, and must then be undone.
    await storage.writeRecord({ device, isConfirmed: false });
    await rejectAfterTimeout(platform.backend.registerDevice(device));
    await storage.writeRecord({ device, isConfirmed: true });
  }

  async function applySetting(): Promise<PushRegistrationStatus> {
    const { notificationsOn } = settings.store.getState().settings;
    const isDenied = notificationsOn && !(await platform.push.hasPermission());
    if (notificationsOn && !isDenied && isSignedIn()) await registerDevice();
    else await unregisterDevice();
    return isDenied ? 'denied' : 'synchronized';
  }

  /** Makes a request only when the server's record differs. A failure resolves to 'pending'. */
  async function synchronizeRegistration(): Promise<PushRegistrationStatus> {
    const status = await mutex.runExclusive(applySetting).catch(() => 'pending' as const);
    store.setState({ status });
    return status;
  }

  return {
    store,
    synchronizeRegistration,
    hasRegistration: async () => (await storage.readRecord()) !== null,

    /** Asks for permission before turning on. Rejects, changing nothing, if the setting cannot be stored. */
    async setNotificationsOn(notificationsOn: boolean): Promise<void> {
      if (notificationsOn) await platform.push.requestPermission();
      await settings.updateSettings({ notificationsOn });
      await synchronizeRegistration();
    },
  };
}
