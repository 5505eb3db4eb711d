import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { getAngleDifferenceDeg } from '../../domain/geo/angles';
import { useServices } from '../../hooks/useServices';

/** The readings are already smoothed; this only interpolates between them. Reduced motion skips it. */
const TIMING_CONFIG = { duration: 120, easing: Easing.linear };

/**
 * Returns the card's clockwise rotation in degrees, which follows the heading without a render.
 * It is not wrapped into [0, 360), so the card rotates through the smaller angle across north.
 */
export function useCardRotation(): SharedValue<number> {
  const { store } = useServices().compass;
  const rotationDeg = useSharedValue(0);

  useEffect(() => {
    let endRotationDeg = 0;
    return store.subscribe(({ reading }) => {
      if (!reading) return;
      endRotationDeg += getAngleDifferenceDeg(endRotationDeg, -reading.headingDeg);
      rotationDeg.set(withTiming(endRotationDeg, TIMING_CONFIG));
    });
  }, [rotationDeg, store]);

  return rotationDeg;
}
