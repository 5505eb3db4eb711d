import { useStore } from 'zustand';
import { showToast } from '../components/ui';
import type { Settings } from '../domain/settings/settings';
import { useServices } from './useServices';

/** Returns the settings, and a setter that shows a toast when the write fails. */
export function useSettings() {
  const { store, updateSettings } = useServices().settings;
  const settings = useStore(store, (state) => state.settings);

  function changeSettings(changes: Partial<Settings>): void {
    updateSettings(changes).catch(() =>
      showToast({ tone: 'error', message: 'That setting couldn’t be saved. Free some space and try again.' }),
    );
  }

  return { settings, changeSettings };
}
