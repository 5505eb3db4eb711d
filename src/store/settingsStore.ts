import { createStore } from 'zustand/vanilla';
import type { LoadStatus } from '../domain/loadStatus';
import type { Settings } from '../domain/settings/settings';

type SettingsState = { status: LoadStatus; settings: Settings };

export function createSettingsStore(defaultSettings: Settings) {
  return createStore<SettingsState>(() => ({ status: 'loading', settings: defaultSettings }));
}
