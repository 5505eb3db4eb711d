import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type StoreApi, useStore } from 'zustand';
import { RouteMap } from '../../../components/shared/map/RouteMap';
import { interpolateVertex } from '../../../domain/drawing/interpolateVertex';
import type { GradientBand, TrackAnalysis } from '../../../domain/track';
import type { Mark, Walk } from '../../../domain/walks/walk';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useWalkPins } from '../../../hooks/useWalkPins';
import { MAP_MARGINS } from '../../../platform/maps';
import { WALK_HEADER_HEIGHT } from './WalkHeader';

export type CursorState = { distanceM: number | null };

type Props = {
  walk: Walk;
  analysis: TrackAnalysis | null;
  marks: readonly Mark[];
  highlightedBand: GradientBand | null;
  cursorStore: StoreApi<CursorState>;
  height: number;
};

/** The map of Walk detail. It draws the summary's outline whenever the points give no route. */
export function WalkMap({ walk, analysis, marks, highlightedBand, cursorStore, height }: Props) {
  const { isSubscriber } = useEntitlement();
  const { distanceM } = useStore(cursorStore);
  const { top } = useSafeAreaInsets();
  const pins = useWalkPins(walk.id, marks);
  const route = analysis?.route ?? [];
  const hasRoute = route.length > 0;

  return (
    <RouteMap
      route={hasRoute ? route : walk.outline}
      isRouteFinished
      isColoredByBand={isSubscriber && hasRoute}
      highlightedBand={highlightedBand}
      pins={pins}
      cursorPosition={distanceM === null ? null : interpolateVertex(route, 'distanceM', distanceM)}
      // The header's buttons cover only the corners, so the route needs no margin below them.
      insets={{ top: top + WALK_HEADER_HEIGHT - MAP_MARGINS.top, bottom: 0 }}
      style={{ height }}
    />
  );
}
