import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SPACING } from '../../theme/layout';
import type { Palette } from '../../theme/palettes';
import { useThemedStyles } from '../../theme/ThemeContext';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: { gap: 12, padding: SPACING.cardPadding, borderRadius: RADII.card, backgroundColor: colors.card },
  });
