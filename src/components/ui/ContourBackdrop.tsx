import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeContext';

const CONTOUR_COUNT = 20;
const VERTEX_COUNT = 90;
/** As on Ordnance Survey maps, every fifth contour is heavier. */
const INDEX_CONTOUR_INTERVAL = 5;
const SUMMIT = { x: 296, y: 128 };

function buildContourPath(contourIndex: number): string {
  const meanRadius = 11 + contourIndex * 5.5 + contourIndex ** 2 * 0.42;
  const irregularity = 0.05 + contourIndex * 0.005;
  const vertices = Array.from({ length: VERTEX_COUNT }, (_, vertexIndex) => {
    const angleRad = (2 * Math.PI * vertexIndex) / VERTEX_COUNT;
    const deviation =
      Math.sin(3 * angleRad + contourIndex * 0.16) + 0.5 * Math.sin(5 * angleRad - contourIndex * 0.2);
    const radius = meanRadius * (1 + irregularity * deviation);
    return `${SUMMIT.x + 1.3 * radius * Math.cos(angleRad)} ${SUMMIT.y + radius * Math.sin(angleRad)}`;
  });
  return `M${vertices.join('L')}Z`;
}

const CONTOUR_PATHS = Array.from({ length: CONTOUR_COUNT }, (_, index) => buildContourPath(index));
const ALL_CONTOURS = CONTOUR_PATHS.join('');
const INDEX_CONTOURS = CONTOUR_PATHS.filter((_, index) => index % INDEX_CONTOUR_INTERVAL === 1).join('');

/** Fills its parent with the contour lines of a hill. */
export const ContourBackdrop = memo(function ContourBackdrop() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 360 320" preserveAspectRatio="xMidYMid slice">
        <Path d={ALL_CONTOURS} fill="none" stroke={colors.textPrimary} strokeOpacity={0.07} />
        <Path d={INDEX_CONTOURS} fill="none" stroke={colors.accent} strokeOpacity={0.16} strokeWidth={1.4} />
      </Svg>
    </View>
  );
});
