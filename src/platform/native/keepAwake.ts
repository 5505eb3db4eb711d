import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../keepAwake';

/** Development builds hold the library's default tag. */
const TAG = 'fellmark';

export const nativeKeepAwake: KeepAwake = {
  setEnabled(isEnabled) {
    // Android rejects both calls once the activity is destroyed. TAG then stays active, and the library
    // would skip the next activity's window, so it is always deactivated first. The calls run in order.
    deactivateKeepAwake(TAG).catch(() => undefined);
    if (isEnabled) activateKeepAwakeAsync(TAG).catch(() => undefined);
  },
};
