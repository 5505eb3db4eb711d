import { StyleSheet, type ViewProps } from 'react-native';
import { ThemeContext, useTheme } from '../../theme/ThemeContext';
import { Card } from './Card';
import { ContourBackdrop } from './ContourBackdrop';

/** The near-black card with contours. Its content uses the dark palette in both themes. */
export function HeroCard({ children, style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { backgroundColor: colors.hero }, style]} {...viewProps}>
      <ThemeContext value="dark">
        <ContourBackdrop />
        {children}
      </ThemeContext>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { overflow: 'hidden', padding: 18 } });
