import { waitUntilActive } from '../platform/appLifecycle';
import type { LocationAccess } from '../platform/location';
import type { Platform } from '../platform/platform';
import { createLocationAccessStore } from '../store/locationAccessStore';

/** No method rejects: after a system error the store keeps the last known access. */
export function createLocationAccessService({ platform }: { platform: Platform }) {
  const { lifecycle, location } = platform;
  const store = createLocationAccessStore();

  async function refreshAccess(): Promise<LocationAccess> {
    const access = await location.getAccess().catch(() => store.getState().access);
    // Subscribers restart location updates, so an unchanged value is not published.
    if (access !== store.getState().access) store.setState({ access });
    return access;
  }

  async function waitForAnswer(prompt: Promise<void>): Promise<LocationAccess> {
    // refreshAccess reports the access that results, whether or not the prompt could be shown.
    await prompt.catch(() => undefined);
    // Android asks for "Always" on a settings page, and refuses to start updates until the app is back.
    await waitUntilActive(lifecycle);
    return refreshAccess();
  }

  const requestForegroundAccess = () => waitForAnswer(location.requestForegroundAccess());

  return {
    store,
    refreshAccess,
    requestForegroundAccess,

    /** Asks for "While using" and then for "Always", the order that both systems require. */
    async requestAlwaysAccess(): Promise<LocationAccess> {
      const access = await requestForegroundAccess();
      return access === 'whileUsing' ? waitForAnswer(location.requestBackgroundAccess()) : access;
    },
  };
}

export type LocationAccessService = ReturnType<typeof createLocationAccessService>;
