import { createStore } from 'zustand/vanilla';
import type { LoadStatus } from '../domain/loadStatus';
import type { LocationFix } from '../domain/track/locationFix';
import type { LiveTrack, TrackVertex } from '../domain/track/trackTypes';
import type { CurrentWalk, Mark } from '../domain/walks/walk';

export type Recording = {
  walk: CurrentWalk;
  track: LiveTrack;
  /** `track.route` as it was when it last changed visibly. */
  drawnRoute: TrackVertex[];
  marks: Mark[];
  /** The best fix that the background task has delivered. Fixes keep arriving during a manual pause. */
  bestFix: LocationFix | null;
  /** When recording stopped, if the walk was recovered so much later that it came back paused. */
  interruptedAtMs: number | null;
  /** A write failed. Its data is held in memory until a retry succeeds. */
  hasUnsavedData: boolean;
};

type RecordingState = {
  status: LoadStatus;
  /** Null when no walk is in progress. */
  recording: Recording | null;
  /** The system refused to start location updates. */
  haveUpdatesFailed: boolean;
};

export function createRecordingStore() {
  return createStore<RecordingState>(() => ({
    status: 'loading',
    recording: null,
    haveUpdatesFailed: false,
  }));
}
