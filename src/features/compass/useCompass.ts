import { useStore } from 'zustand';
import { roundBearing } from '../../domain/compass/bearings';
import { useServices } from '../../hooks/useServices';
import type { CompassState } from '../../store/compassStore';

/** The state changes with every sensor sample, so `selector` must return a value that changes less often. */
export function useCompass<Value>(selector: (state: CompassState) => Value): Value {
  return useStore(useServices().compass.store, selector);
}

/** Returns the heading in whole degrees, or null before the first sample. Each degree re-renders the caller. */
export function useHeadingDeg(): number | null {
  return useCompass(({ reading }) => reading && roundBearing(reading.headingDeg));
}
