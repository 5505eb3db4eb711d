import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../keepAwake';

/** Development builds hold the library's default tag. */
const TAG = 'fellmark';

export const nativeKeepAwake: KeepAwake = {
  setEnabled(isEnabled) {
    const request = isEnabled ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG);
    // Android rejects once the activity is destroyed, when there is no screen left to keep awake.
    request.catch(() => undefined);
  },
};
