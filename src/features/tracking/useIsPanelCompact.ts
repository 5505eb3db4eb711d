import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';

const MIN_TALL_SCREEN_HEIGHT = 760;

/** Returns whether TrackingPanel must shrink to leave room for the map: on a short screen, or with a route. */
export function useIsPanelCompact(): boolean {
  const hasRoute = useStore(useServices().guidance.store, (state) => state.guidance !== null);
  return useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT || hasRoute;
}
