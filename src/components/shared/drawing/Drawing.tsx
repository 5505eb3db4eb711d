import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Rectangle, Size } from '../../../domain/drawing/geometry';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { SPACING } from '../../../theme/layout';

/** Without `width`, a drawing is as wide as its parent. */
export type DrawingSize = { width?: number; height: number };

/** Measures a drawing. Before the first layout, its width is estimated as that of a card's content. */
export function useDrawingSize({ width, height }: DrawingSize) {
  const cardContentWidth = useWindowDimensions().width - 2 * (SPACING.gutter + SPACING.cardPadding);
  return useLayoutSize({ width: width ?? cardContentWidth, height });
}

type Props = DrawingSize & { padding: number; children: (frame: Rectangle, size: Size) => ReactNode };

/** A decorative SVG drawing, whose `children` receives the measured `size` and the `frame` inside `padding`. */
export function Drawing({ width, height, padding, children }: Props) {
  const { size, onLayout } = useDrawingSize({ width, height });
  const frame = {
    x: padding,
    y: padding,
    width: size.width - 2 * padding,
    height: size.height - 2 * padding,
  };
  return (
    <View aria-hidden onLayout={onLayout} style={{ width, height }}>
      <Svg {...size} style={StyleSheet.absoluteFill}>
        {children(frame, size)}
      </Svg>
    </View>
  );
}
