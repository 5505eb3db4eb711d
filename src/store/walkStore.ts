import { createStore } from 'zustand/vanilla';
import type { LoadStatus } from '../domain/loadStatus';
import type { Walk } from '../domain/walks/walk';

type WalkState = {
  /** Once 'ready', `walks` starts with the latest walk, or is empty because there is none. */
  latestStatus: LoadStatus;
  /** Once 'ready', `walks` holds every finished walk. */
  historyStatus: LoadStatus;
  /** The summaries loaded so far, newest first. */
  walks: Walk[];
};

export function createWalkStore() {
  return createStore<WalkState>(() => ({ latestStatus: 'loading', historyStatus: 'loading', walks: [] }));
}
