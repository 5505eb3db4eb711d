import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/layout';
import type { Palette } from '../../theme/palettes';
import { useThemedStyles } from '../../theme/ThemeContext';

/** `fraction` is in [0, 1]. */
type Props = { fraction: number; accessibilityLabel: string };

export function ProgressBar({ fraction, accessibilityLabel }: Props) {
  const styles = useThemedStyles(createStyles);
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    track: { height: 8, borderRadius: RADII.capsule, overflow: 'hidden', backgroundColor: colors.inset },
    fill: { height: '100%', borderRadius: RADII.capsule, backgroundColor: colors.accent },
  });
