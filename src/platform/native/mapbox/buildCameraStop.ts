import type { CameraStop } from '@rnmapbox/maps';
import { type Bounds, getBoundsCenter } from '../../../domain/drawing/bounds';
import { getDistanceM } from '../../../domain/geo/distance';
import { MAP_MARGINS, type MapCamera, type MapInsets } from '../../maps';
import { convertCoordinate } from './convertCoordinate';

/** Shows about a kilometre across a phone in Britain, with contours and paths. */
const WALKING_ZOOM_LEVEL = 14;
/** Fitting smaller bounds would zoom in past anything that locates them. */
const MIN_FITTED_DIAGONAL_M = 300;

const getDiagonalM = ({ south, west, north, east }: Bounds) =>
  getDistanceM({ lat: south, lon: west }, { lat: north, lon: east });

export function buildCameraStop(camera: MapCamera, insets: MapInsets): CameraStop {
  const padding = {
    paddingTop: insets.top + MAP_MARGINS.top,
    paddingBottom: insets.bottom + MAP_MARGINS.bottom,
    paddingLeft: MAP_MARGINS.horizontal,
    paddingRight: MAP_MARGINS.horizontal,
  };
  if (camera.type === 'fit' && getDiagonalM(camera.bounds) >= MIN_FITTED_DIAGONAL_M) {
    const { south, west, north, east } = camera.bounds;
    return { bounds: { ne: [east, north], sw: [west, south] }, padding };
  }
  const center = camera.type === 'fit' ? getBoundsCenter(camera.bounds) : camera.center;
  return { centerCoordinate: convertCoordinate(center), zoomLevel: WALKING_ZOOM_LEVEL, padding };
}
