import { Circle, Path, Rect } from 'react-native-svg';
import { getBounds } from '../../../domain/drawing/bounds';
import { buildPathData } from '../../../domain/drawing/geometry';
import { getGridLines } from '../../../domain/drawing/gridLines';
import { splitIntoPolylines } from '../../../domain/drawing/polylines';
import { fitViewport } from '../../../domain/drawing/viewport';
import type { OutlineVertex } from '../../../domain/walks/walk';
import { useTheme } from '../../../theme/ThemeContext';
import { Drawing, type DrawingSize } from '../drawing/Drawing';
import { GridPath } from './GridPath';

const MIN_METRES_PER_PIXEL = 2;
const TILE_PADDING = 7;
const TILE_RADIUS = 10;

/** The shape of a route in one color on a tile of the National Grid, with a dot at its start. */
export function RouteOutline({ route, ...size }: DrawingSize & { route: readonly OutlineVertex[] }) {
  const { colors } = useTheme();
  const bounds = getBounds(route);
  const [start] = route;
  if (!bounds || !start) return null;

  return (
    <Drawing {...size} padding={TILE_PADDING}>
      {(frame, tileSize) => {
        const viewport = fitViewport(bounds, frame, MIN_METRES_PER_PIXEL);
        const { toPoint } = viewport;
        const paths = splitIntoPolylines(route).map(({ vertices }) => buildPathData(vertices.map(toPoint)));
        const startPoint = toPoint(start);
        return (
          <>
            <Rect width="100%" height="100%" rx={TILE_RADIUS} fill={colors.diagramBackground} />
            <GridPath {...getGridLines(viewport, tileSize)} size={tileSize} />
            <Path
              d={paths.join('')}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Circle cx={startPoint.x} cy={startPoint.y} r={3} fill={colors.textPrimary} />
          </>
        );
      }}
    </Drawing>
  );
}
