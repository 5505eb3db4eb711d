import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { clampValue } from '../../../domain/math';
import { SPACING } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeContext';
import { CARD_RADIUS, DIAL_SIZE, DIAL_VIEW_BOX } from '../dialGeometry';
import { useCardRotation } from '../useCardRotation';
import { useCompass } from '../useCompass';
import { CardFace } from './CardFace';
import { HeadingReadout } from './HeadingReadout';
import { TargetMarker, TurnArc } from './TargetMarker';

/** The height of the title, the corner figures, the turn prompt and the tab bar. */
const RESERVED_HEIGHT = 266;
/** Added to RESERVED_HEIGHT while WaypointCard is shown. */
const WAYPOINT_RESERVED_HEIGHT = 62;
/** Below this size the heading does not fit in the hub. */
const MIN_DIAL_SIZE = 270;

const INDEX_MARK_PATH = `M0 ${-CARD_RADIUS + 4} l-10 -20 h20 Z`;

/** Returns the largest size at which the dial, the turn prompt and any waypoint show without scrolling. */
function useDialSize(): number {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const waypointHeight = useCompass((state) => (state.waypoint ? WAYPOINT_RESERVED_HEIGHT : 0));
  const availableHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT - waypointHeight;
  return clampValue(Math.min(width - 2 * SPACING.gutter, availableHeight), MIN_DIAL_SIZE, DIAL_SIZE);
}

export const CompassDial = memo(function CompassDial() {
  const { colors } = useTheme();
  const size = useDialSize();
  const targetDeg = useCompass((state) => state.targetDeg);
  const isReliable = useCompass((state) => state.reading?.quality === 'reliable');
  const rotationDeg = useCardRotation();
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotationDeg.get()}deg` }] }));
  const svgProps = { width: size, height: size, viewBox: DIAL_VIEW_BOX };

  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, !isReliable && styles.unreliable, rotationStyle]}
      >
        <Svg {...svgProps}>
          <CardFace />
          {targetDeg !== null && <TargetMarker targetDeg={targetDeg} />}
        </Svg>
      </Animated.View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg {...svgProps}>
          {targetDeg !== null && isReliable && (
            <TurnArc targetDeg={targetDeg} cardRotationDeg={rotationDeg} />
          )}
          <Path d={INDEX_MARK_PATH} fill={colors.textPrimary} />
        </Svg>
      </View>
      <HeadingReadout />
    </View>
  );
});

const styles = StyleSheet.create({
  // Clipping keeps the corners of the rotated square from covering the controls around it.
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  unreliable: { opacity: 0.4 },
});
