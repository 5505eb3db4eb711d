import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import type { Bounds } from '../../../domain/drawing/bounds';
import { buildPathData, type Size } from '../../../domain/drawing/geometry';
import { fitViewport, type Viewport } from '../../../domain/drawing/viewport';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { MAP_MARGINS, type MapInsets, type MapLine, type MapViewProps } from '../../../platform/maps';
import { useTheme } from '../../../theme/ThemeContext';
import { ContourBackdrop } from '../../ui';
import { DiagramGrid } from './DiagramGrid';
import { SymbolAnchor } from './MapSymbols';

/** Limits the zoom, so that GPS noise is not magnified into a route. */
const MIN_METRES_PER_PIXEL = 1.5;
/** Limits the zoom with `onPressCoordinate`, which needs several kilometres in view. */
const MIN_PRESSABLE_METRES_PER_PIXEL = 20;

type Props = Pick<MapViewProps, 'lines' | 'markers' | 'insets' | 'onPressCoordinate'> & {
  /** Null when the map has no content. */
  bounds: Bounds | null;
};

function getContentFrame({ width, height }: Size, insets: MapInsets) {
  const x = MAP_MARGINS.horizontal;
  const y = insets.top + MAP_MARGINS.top;
  return { x, y, width: width - 2 * x, height: height - y - insets.bottom - MAP_MARGINS.bottom };
}

const DiagramLine = memo(function DiagramLine({ line, viewport }: { line: MapLine; viewport: Viewport }) {
  return (
    <Path
      d={line.paths.map((path) => buildPathData(path.map(viewport.toPoint))).join('')}
      fill="none"
      stroke={line.color}
      strokeWidth={line.width}
      strokeOpacity={line.opacity}
      strokeDasharray={line.isDashed ? [line.width, 2.5 * line.width] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** Draws a map's lines and markers on the National Grid, with no tiles. It fills its parent. */
export function RouteDiagram({ lines, markers, bounds, insets, onPressCoordinate }: Props) {
  const { colors } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const { size, onLayout } = useLayoutSize({ width: windowWidth, height: windowWidth });
  const { top, bottom } = insets;
  const minMetresPerPixel = onPressCoordinate ? MIN_PRESSABLE_METRES_PER_PIXEL : MIN_METRES_PER_PIXEL;
  const viewport = useMemo(
    () => bounds && fitViewport(bounds, getContentFrame(size, { top, bottom }), minMetresPerPixel),
    [bounds, size, top, bottom, minMetresPerPixel],
  );

  const tapGesture = Gesture.Tap()
    .withTestId('diagram-tap')
    .enabled(onPressCoordinate !== undefined)
    .runOnJS(true)
    .onStart((point) => viewport && onPressCoordinate?.(viewport.toCoordinate(point)));

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View onLayout={onLayout} style={[styles.diagram, { backgroundColor: colors.diagramBackground }]}>
        {viewport ? (
          <>
            <View aria-hidden style={StyleSheet.absoluteFill}>
              <Svg {...size}>
                <DiagramGrid viewport={viewport} size={size} {...insets} />
                {lines.map((line) => (
                  <DiagramLine key={line.id} line={line} viewport={viewport} />
                ))}
              </Svg>
            </View>
            {markers.map(({ id, coordinate, view }) => (
              <SymbolAnchor key={id} {...viewport.toPoint(coordinate)}>
                {view}
              </SymbolAnchor>
            ))}
          </>
        ) : (
          <ContourBackdrop />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  diagram: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
