import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/ui';
import { RADII, SPACING } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useThemedStyles } from '../../../theme/ThemeContext';

export function StopButton({ onPress }: { onPress: () => void }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable accessibilityLabel="Stop" onPress={() => onPress()} style={styles.button}>
      <Icon name="stop" color="dangerFill" />
      <AppText variant="headline" color="dangerFill">
        Stop
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      minHeight: 72,
      marginHorizontal: SPACING.gutter,
      borderRadius: RADII.capsule,
      backgroundColor: colors.onFill,
    },
  });
