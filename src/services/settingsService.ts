import { Mutex } from 'async-mutex';
import type { Units } from '../domain/format';
import { getDefaultSettings, type Settings } from '../domain/settings/settings';
import { createSettingsStorage } from '../storage/singleRecordStorage';
import { createSettingsStore } from '../store/settingsStore';
import type { BaseDependencies } from './baseDependencies';

export function createSettingsService({ platform, records }: BaseDependencies) {
  const store = createSettingsStore(getDefaultSettings(platform.device.measurementSystem));
  const storage = createSettingsStorage(records);
  const mutex = new Mutex();

  async function readSettingsOnce(): Promise<void> {
    if (store.getState().status === 'ready') return;
    const storedSettings = await storage.readRecord();
    store.setState(({ settings }) => ({ status: 'ready', settings: storedSettings ?? settings }));
  }

  return {
    store,

    /** Loads the stored settings unless already loaded. A failure keeps the defaults, in memory only. */
    async loadSettings(): Promise<void> {
      await mutex.runExclusive(readSettingsOnce).catch(() => store.setState({ status: 'failed' }));
    },

    /** Stores and applies `changes`. Rejects, changing nothing, if the record cannot be read or written. */
    updateSettings(changes: Partial<Settings>): Promise<void> {
      return mutex.runExclusive(async () => {
        await readSettingsOnce();
        const settings = { ...store.getState().settings, ...changes };
        await storage.writeRecord(settings);
        store.setState({ settings });
      });
    },

    getUnits(): Units {
      const { distanceUnit, heightUnit } = store.getState().settings;
      return { distanceUnit, heightUnit, uses24HourClock: platform.device.uses24HourClock };
    },
  };
}

export type SettingsService = ReturnType<typeof createSettingsService>;
