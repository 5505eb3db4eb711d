import { type EdgeEnd, splitIntoPolylines } from '../../../domain/drawing/polylines';
import type { Coordinate } from '../../../domain/geo/coordinate';
import type { GradientBand } from '../../../domain/track/bands';
import type { MapLine } from '../../../platform/maps';
import type { Palette } from '../../../theme/palettes';
import { getBandOpacity } from '../bands/bandAppearance';

const ROUTE_WIDTH = 4;
const GAP_WIDTH = 3;
/** Wide and translucent, so that it shows on both sides of a route that follows it. */
const PLANNED_STROKE = { width: 10, opacity: 0.35, isDashed: false };

export type LineOptions = {
  route?: readonly (Coordinate & EdgeEnd)[];
  /** Drawn under `route`. */
  plannedRoute?: readonly (Coordinate & EdgeEnd)[];
  isColoredByBand?: boolean;
  highlightedBand?: GradientBand | null;
};

function buildRouteLines({ route = [], isColoredByBand, highlightedBand }: LineOptions, colors: Palette) {
  const linesById = new Map<string, MapLine>();
  for (const { band, isGap, vertices } of splitIntoPolylines(route)) {
    const id = isGap ? `${band}-gap` : band;
    const line = linesById.get(id) ?? {
      id,
      paths: [],
      color: isColoredByBand ? colors.bands[band] : colors.accent,
      width: isGap ? GAP_WIDTH : ROUTE_WIDTH,
      opacity: getBandOpacity(band, highlightedBand),
      isDashed: isGap,
    };
    line.paths.push(vertices);
    linesById.set(id, line);
  }
  return [...linesById.values()].sort((first, second) => first.opacity - second.opacity);
}

/** Returns one line for each stroke style, in z-order, so the number of native views does not grow with a walk. */
export function buildMapLines(options: LineOptions, colors: Palette): MapLine[] {
  const paths = splitIntoPolylines(options.plannedRoute ?? []).map(({ vertices }) => vertices);
  const plannedLine = { id: 'planned', paths, color: colors.diagramGrid, ...PLANNED_STROKE };
  return [plannedLine, ...buildRouteLines(options, colors)].filter((line) => line.paths.length > 0);
}
