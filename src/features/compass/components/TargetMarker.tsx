import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../../theme/ThemeContext';
import { CARD_RADIUS, HUB_RADIUS } from '../dialGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const ARROW_PATH = `M0 ${-HUB_RADIUS - 28} l13 29 l-13 -7 l-13 7 Z`;

/** Marks `targetDeg` on the card, and turns with it. */
export function TargetMarker({ targetDeg }: { targetDeg: number }) {
  const { colors } = useTheme();
  return (
    <G transform={`rotate(${targetDeg})`} fill={colors.accent}>
      <Circle cy={-CARD_RADIUS} r={8} />
      <Path d={ARROW_PATH} />
    </G>
  );
}

type ArcProps = { targetDeg: number; cardRotationDeg: SharedValue<number> };

/** Draws the shorter arc of the card's rim from the top of the dial to the target marker. */
export function TurnArc({ targetDeg, cardRotationDeg }: ArcProps) {
  const { colors } = useTheme();
  const animatedProps = useAnimatedProps(() => {
    // This runs on the UI thread, which cannot call toRadians.
    const angleRad = ((targetDeg + cardRotationDeg.get()) * Math.PI) / 180;
    const x = CARD_RADIUS * Math.sin(angleRad);
    const y = -CARD_RADIUS * Math.cos(angleRad);
    // In the native path parser, rounding can turn an arc of almost no length into a full circle.
    if (Math.hypot(x, y + CARD_RADIUS) < 1) return { d: 'M0 0' };
    const sweepFlag = x > 0 ? 1 : 0;
    return { d: `M0 ${-CARD_RADIUS} A${CARD_RADIUS} ${CARD_RADIUS} 0 0 ${sweepFlag} ${x} ${y}` };
  });
  return <AnimatedPath animatedProps={animatedProps} fill="none" stroke={colors.accent} strokeWidth={6} />;
}
