import { useEffect } from 'react';
import { useStore } from 'zustand';
import { type EmergencyNumber, getEmergencyNumber } from '../domain/position/emergencyNumber';
import { assessFix, type Position } from '../domain/position/position';
import { canWatchPosition, type LocationAccess } from '../platform/location';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useLocationAccess } from './useLocationAccess';
import { useNowMs } from './useNowMs';
import { useServices } from './useServices';

const AGE_REFRESH_INTERVAL_MS = 5000;

type PositionStatus = { access: LocationAccess; position: Position | null; emergencyNumber: EmergencyNumber };

/**
 * Returns the best known position and watches it while the screen is visible. It never prompts.
 * The calling component renders again with every fix.
 */
export function usePosition(): PositionStatus {
  const { store, watchPosition } = useServices().position;
  const access = useLocationAccess();
  const isScreenVisible = useIsScreenVisible();
  const fix = useStore(store, (state) => state.bestFix);
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);

  useEffect(() => {
    if (isScreenVisible && canWatchPosition(access)) return watchPosition();
  }, [access, isScreenVisible, watchPosition]);

  return { access, position: fix && assessFix(fix, nowMs), emergencyNumber: getEmergencyNumber(fix) };
}
