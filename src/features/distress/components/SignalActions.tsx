import { StyleSheet, View } from 'react-native';
import { Button, type LinkAction } from '../../../components/ui';
import { SIGNAL_MODES, type SignalMode } from '../../../domain/distress/signalMode';
import { usePhone } from '../../../hooks/usePhone';
import { usePosition } from '../../../hooks/usePosition';
import { useServices } from '../../../hooks/useServices';
import { SPACING } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useThemedStyles } from '../../../theme/ThemeContext';

/** Returns the action that switches to the other light source, or null when none is available. */
function useLightSourceAction(mode: SignalMode): LinkAction | null {
  const { distress, platform } = useServices();
  if (mode === 'noTorch' || mode === 'awaitingAccess') return null;
  if (mode === 'accessDenied') {
    return { label: 'Open Settings', onPress: () => platform.links.openAppSettings() };
  }
  return SIGNAL_MODES[mode].lightSource === 'screen'
    ? { label: 'Use torch', onPress: () => distress.selectLightSource('torch') }
    : { label: 'Use screen', onPress: () => distress.selectLightSource('screen') };
}

export function SignalActions({ mode }: { mode: SignalMode }) {
  const styles = useThemedStyles(createStyles);
  const { emergencyNumber } = usePosition();
  const { callNumber } = usePhone();
  const lightSourceAction = useLightSourceAction(mode);

  return (
    <View style={styles.actions}>
      <Button
        label={`Call ${emergencyNumber}`}
        variant="outline"
        icon="call"
        onPress={() => callNumber(emergencyNumber)}
        style={styles.button}
      />
      {lightSourceAction && <Button {...lightSourceAction} variant="outline" style={styles.button} />}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: SPACING.cardGap,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: SPACING.cardGap,
    },
    button: { flexGrow: 1, minWidth: 155, paddingHorizontal: 12, borderColor: colors.onFill },
  });
