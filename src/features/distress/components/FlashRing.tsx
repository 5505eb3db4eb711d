import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { FLASH_PERIOD_MS, FLASHES_PER_MINUTE } from '../../../domain/distress/flashPattern';
import { toRadians } from '../../../domain/geo/angles';
import { useTheme } from '../../../theme/ThemeContext';

const AnimatedPath = Animated.createAnimatedComponent(Path);

// Lengths are in the units of a 100 by 100 view box centered on the origin.
const RADIUS = 47;
const STROKE_WIDTH = 4.6;
const GAP_DEG = 9;
const SECTOR_DEG = 360 / FLASHES_PER_MINUTE;
const ARC_LENGTH = RADIUS * toRadians(SECTOR_DEG - GAP_DEG);

function formatRingPoint(angleDeg: number): string {
  return `${RADIUS * Math.sin(toRadians(angleDeg))} ${-RADIUS * Math.cos(toRadians(angleDeg))}`;
}

const ARC_PATHS = Array.from({ length: FLASHES_PER_MINUTE }, (_, index) => {
  const start = formatRingPoint(index * SECTOR_DEG + GAP_DEG / 2);
  const end = formatRingPoint((index + 1) * SECTOR_DEG - GAP_DEG / 2);
  return `M ${start} A ${RADIUS} ${RADIUS} 0 0 1 ${end}`;
});

type Props = {
  size: number;
  /** The current flash of the minute, from 1 to 6, or 0 before the first. */
  flashNumber: number;
  children: ReactNode;
};

/** One minute of the signal, with an arc for each flash. */
export function FlashRing({ size, flashNumber, children }: Props) {
  const { colors } = useTheme();
  return (
    <View style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
        <G fill="none" stroke={colors.onFill} strokeWidth={STROKE_WIDTH} strokeLinecap="round">
          {ARC_PATHS.map((path, index) => (
            <G key={path}>
              <Path d={path} strokeOpacity={index + 1 < flashNumber ? 1 : 0.3} />
              {index + 1 === flashNumber && <ProgressArc path={path} />}
            </G>
          ))}
        </G>
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

/** Fills over one period, on the UI thread. With reduced motion, Reanimated fills it at once. */
function ProgressArc({ path }: { path: string }) {
  const dashOffset = useSharedValue(ARC_LENGTH);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  useEffect(() => {
    dashOffset.set(withTiming(0, { duration: FLASH_PERIOD_MS, easing: Easing.linear }));
  }, [dashOffset]);

  return (
    <AnimatedPath d={path} strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]} animatedProps={animatedProps} />
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center', padding: 20 },
});
