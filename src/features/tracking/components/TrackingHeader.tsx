import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PositionReadout } from '../../../components/shared/location/PositionReadout';
import { AppText, ICON_BUTTON_SIZE, IconButton, Touchable } from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { RADII, TOUCH_TARGETS } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { ThemeContext, useThemedStyles } from '../../../theme/ThemeContext';

export const TrackingHeader = memo(function TrackingHeader() {
  const navigation = useRootNavigation();
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-down" accessibilityLabel="Minimise" onPress={navigation.goBack} />
      <View style={styles.capsule}>
        <ThemeContext value="dark">
          <PositionReadout size="body" align="center" isAccuracyShown={!isLargeText} />
        </ThemeContext>
      </View>
      <Touchable
        accessibilityLabel="SOS"
        accessibilityHint="Opens your position and the emergency tools"
        hitSlop={(TOUCH_TARGETS.gloved - ICON_BUTTON_SIZE) / 2}
        onPress={() => navigation.navigate('Emergency')}
        style={styles.sosButton}
      >
        <AppText variant="secondaryBold" color="onFill" allowFontScaling={false}>
          SOS
        </AppText>
      </Touchable>
    </View>
  );
});

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      justifyContent: 'space-between',
      gap: 8,
      pointerEvents: 'box-none',
    },
    capsule: {
      flexShrink: 1,
      justifyContent: 'center',
      minHeight: ICON_BUTTON_SIZE,
      paddingHorizontal: 18,
      paddingVertical: 6,
      borderRadius: ICON_BUTTON_SIZE / 2,
      backgroundColor: colors.hero,
    },
    sosButton: {
      alignItems: 'center',
      justifyContent: 'center',
      width: ICON_BUTTON_SIZE,
      height: ICON_BUTTON_SIZE,
      borderRadius: RADII.capsule,
      backgroundColor: colors.dangerFill,
    },
  });
