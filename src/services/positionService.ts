import { selectBestFix } from '../domain/position/position';
import type { LocationFix } from '../domain/track/locationFix';
import type { Platform } from '../platform/platform';
import type { Unsubscribe } from '../platform/unsubscribe';
import { createPositionStore } from '../store/positionStore';

/** Keeps the best known fix, in memory only. */
export function createPositionService({ platform }: { platform: Platform }) {
  const { clock, location } = platform;
  const store = createPositionStore();
  let watcherCount = 0;
  let stopSystemWatch: Unsubscribe | undefined;

  function handleFix(fix: LocationFix): void {
    store.setState(({ bestFix }) => ({ bestFix: selectBestFix(bestFix, fix, clock.getNowMs()) }));
  }

  return {
    store,

    /** Updates the store until the result is called. All callers share one system watch. */
    watchPosition(): Unsubscribe {
      watcherCount += 1;
      if (watcherCount === 1) stopSystemWatch = location.watchPosition(handleFix);
      return () => {
        watcherCount -= 1;
        if (watcherCount === 0) stopSystemWatch?.();
      };
    },
  };
}
