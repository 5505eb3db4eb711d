import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type Props = Omit<PressableProps, 'style'> & { accessibilityLabel: string; style?: StyleProp<ViewStyle> };

/** The base of every control: it requires a label, defaults to the button role, and shows the press. */
export function Touchable({ style, disabled, ...pressableProps }: Props) {
  const isMotionReduced = useReducedMotion();
  const pressedStyle = isMotionReduced ? styles.dimmed : styles.scaled;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  scaled: { opacity: 0.85, transform: [{ scale: 0.97 }] },
  dimmed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
