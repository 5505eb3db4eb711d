import { useStore } from 'zustand';
import type { Recording } from '../store/recordingStore';
import { useServices } from './useServices';

/** Returns the walk in progress, or null. The calling component re-renders on every batch of fixes. */
export function useRecording(): Recording | null {
  return useStore(useServices().recording.store, (state) => state.recording);
}

export function useIsWalkInProgress(): boolean {
  return useStore(useServices().recording.store, (state) => state.recording !== null);
}
