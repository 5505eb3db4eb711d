import { selectBestFix } from '../domain/position/position';
import type { LocationFix } from '../domain/track/locationFix';
import type { Platform } from '../platform/platform';
import type { Unsubscribe } from '../platform/unsubscribe';
import { createPositionStore } from '../store/positionStore';
import type { RecordingService } from './recording/recordingService';

type Dependencies = { platform: Platform; recording: RecordingService };

/** Keeps, in memory only, the best fix from the screens' watch and from the walk in progress. */
export function createPositionService({ platform, recording }: Dependencies) {
  const { clock, location } = platform;
  const store = createPositionStore();
  let watcherCount = 0;
  let stopSystemWatch: Unsubscribe | undefined;

  function handleFix(fix: LocationFix): void {
    store.setState(({ bestFix }) => ({ bestFix: selectBestFix(bestFix, fix, clock.getNowMs()) }));
  }

  recording.store.subscribe((state, previous) => {
    const fix = state.recording?.bestFix;
    if (!fix || fix === previous.recording?.bestFix) return;
    // A stored point is in the future only after the clock was set back, and its age is then unknown.
    if (fix.timestampMs <= clock.getNowMs()) handleFix(fix);
  });

  return {
    store,

    /** Updates the store until unsubscribed. All callers share one system watch. */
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
