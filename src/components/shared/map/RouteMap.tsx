import { useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getBounds } from '../../../domain/drawing/bounds';
import type { Coordinate } from '../../../domain/geo/coordinate';
import { getDistanceM } from '../../../domain/geo/distance';
import { useServices } from '../../../hooks/useServices';
import type { MapInsets } from '../../../platform/maps';
import { PALETTES } from '../../../theme/palettes';
import { useTheme } from '../../../theme/ThemeContext';
import { buildMapLines, type LineOptions } from './buildMapLines';
import { buildMapMarkers, type MarkerOptions } from './buildMapMarkers';
import { RouteDiagram } from './RouteDiagram';
import { TiledMap } from './TiledMap';

type Props = LineOptions &
  MarkerOptions & {
    /** Keeps these in view, in place of the routes and pins. */
    focusPoints?: readonly Coordinate[];
    /** A map with a top inset is taken to extend under the status bar. */
    insets?: MapInsets;
    onPressCoordinate?: (coordinate: Coordinate) => void;
    /** Must give the map a size. */
    style: StyleProp<ViewStyle>;
  };

const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

/** A live route lags the walker by less than this, and the diagram's margins keep the dot in view. */
const ROUTE_END_RADIUS_M = 50;

function isAtRouteEnd(position: Coordinate, route: readonly Coordinate[] = []): boolean {
  const end = route.at(-1);
  return end !== undefined && getDistanceM(position, end) <= ROUTE_END_RADIUS_M;
}

/** A route on the platform's map, or on a RouteDiagram whenever there is no map or it has no style. */
export function RouteMap(props: Props) {
  const { route, plannedRoute, isColoredByBand, highlightedBand, pins, walkerPosition } = props;
  const { focusPoints, insets = NO_INSETS, onPressCoordinate, style } = props;
  const { maps } = useServices().platform;
  const { colors } = useTheme();
  const statusBarHeight = Math.min(useSafeAreaInsets().top, insets.top);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  // The map's style is light in both themes.
  const lineColors = isStyleLoaded ? PALETTES.light : colors;
  const lines = useMemo(
    () => buildMapLines({ route, plannedRoute, isColoredByBand, highlightedBand }, lineColors),
    [route, plannedRoute, isColoredByBand, highlightedBand, lineColors],
  );
  // A walker at the end of the route is left out of the bounds, so that a fix alone does not redraw it.
  const offRoutePosition = walkerPosition && !isAtRouteEnd(walkerPosition, route) ? walkerPosition : null;
  const bounds = useMemo(() => {
    const points = focusPoints ?? [route ?? [], plannedRoute ?? [], pins ?? []].flat();
    return getBounds(offRoutePosition ? [...points, offRoutePosition] : points);
  }, [focusPoints, route, plannedRoute, pins, offRoutePosition]);
  const content = { lines, markers: buildMapMarkers(props), bounds, insets, onPressCoordinate };

  return (
    <View role="group" aria-label="Map" style={[styles.map, style]}>
      {maps && (
        <View aria-hidden={!isStyleLoaded} style={StyleSheet.absoluteFill}>
          <TiledMap
            {...content}
            maps={maps}
            isStyleLoaded={isStyleLoaded}
            walkerPosition={walkerPosition}
            onStyleLoadedChange={setIsStyleLoaded}
          />
          <View style={[styles.statusBarScrim, { height: statusBarHeight, backgroundColor: colors.page }]} />
        </View>
      )}
      {!isStyleLoaded && <RouteDiagram {...content} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  // The dark theme's white status bar text would not show on the light map.
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.7 },
});
