import { createStore } from 'zustand/vanilla';
import type { GpxReadStep } from '../domain/gpx/gpxReadStep';
import type { GpxRecording } from '../domain/gpx/gpxRecording';
import type { Walk } from '../domain/walks/walk';

export type GpxImportStep =
  | GpxReadStep
  | { status: 'duplicate'; recording: GpxRecording; existingWalk: Walk }
  | { status: 'saving' }
  | { status: 'saveFailed'; recording: GpxRecording }
  | { status: 'saved'; walk: Walk };

/** `step` is null while there is no import to show. */
type GpxImportState = { step: GpxImportStep | null };

export function createGpxImportStore() {
  return createStore<GpxImportState>(() => ({ step: null }));
}
