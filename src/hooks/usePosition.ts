import { useEffect } from 'react';
import { useStore } from 'zustand';
import { type EmergencyNumber, getEmergencyNumber } from '../domain/position/emergencyNumber';
import type { Position } from '../domain/position/position';
import { canWatchPosition, type LocationAccess } from '../platform/location';
import { useAssessedFix } from './useAssessedFix';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useLocationAccess } from './useLocationAccess';
import { useServices } from './useServices';

type PositionStatus = { access: LocationAccess; position: Position | null; emergencyNumber: EmergencyNumber };

/**
 * Returns the best known position and watches it while the screen is visible. It never prompts.
 * The calling component re-renders on every fix.
 */
export function usePosition(): PositionStatus {
  const { store, watchPosition } = useServices().position;
  const access = useLocationAccess();
  const isScreenVisible = useIsScreenVisible();
  const fix = useStore(store, (state) => state.bestFix);
  const position = useAssessedFix(fix);

  useEffect(() => {
    if (isScreenVisible && canWatchPosition(access)) return watchPosition();
  }, [access, isScreenVisible, watchPosition]);

  return { access, position, emergencyNumber: getEmergencyNumber(fix) };
}
