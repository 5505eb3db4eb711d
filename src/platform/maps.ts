import type { ComponentType, ReactElement } from 'react';
import type { Bounds } from '../domain/drawing/bounds';
import type { DistanceUnit } from '../domain/format';
import type { Coordinate } from '../domain/geo/coordinate';

/** Polylines that share one stroke. */
export type MapLine = {
  id: string;
  paths: Coordinate[][];
  color: string;
  width: number;
  opacity: number;
  isDashed: boolean;
};

/** A view centered on a coordinate. */
export type MapMarker = { id: string; coordinate: Coordinate; view: ReactElement };

/** The heights at the edges of a map that other views cover. */
export type MapInsets = { top: number; bottom: number };

/** The space inside the insets that fitted content leaves for its markers, the scale bar and labels. */
export const MAP_MARGINS = { top: 20, bottom: 38, horizontal: 44 } as const;

export type MapCamera = { type: 'follow'; center: Coordinate } | { type: 'fit'; bounds: Bounds };

export type MapViewProps = {
  /** Later lines and markers are drawn over earlier ones. */
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  /** Outlines opaque lines, to separate them from the map's paths and contours. */
  casingColor: string;
  /** Null leaves the camera where it is. */
  camera: MapCamera | null;
  insets: MapInsets;
  distanceUnit: DistanceUnit;
  /** Lines are drawn only while a style is loaded, which offline may be never. Must be a stable function. */
  onStyleLoadedChange: (isLoaded: boolean) => void;
  /** Called repeatedly while the user pans or zooms. */
  onGesture: () => void;
  onPressCoordinate?: (coordinate: Coordinate) => void;
};

export interface Maps {
  MapView: ComponentType<MapViewProps>;
}
