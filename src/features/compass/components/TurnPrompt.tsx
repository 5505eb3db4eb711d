import { StyleSheet, View } from 'react-native';
import { AppText, Button, Icon, type IconName, Notice } from '../../../components/ui';
import { formatTurn, isOnBearing } from '../../../domain/compass/bearings';
import { selectTurnDeg } from '../../../services/compassService';
import { RADII, TOUCH_TARGETS } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { useCompass } from '../useCompass';

/** Says which way to turn, or what stands in the way of saying so. */
export function TurnPrompt({ onSetTarget }: { onSetTarget: () => void }) {
  const quality = useCompass((state) => state.reading?.quality);
  const hasTarget = useCompass((state) => state.targetDeg !== null);

  if (quality === 'interference') {
    return (
      <Notice
        icon="magnet"
        title="Magnetic interference"
        message="Move away from metal and magnets, then wave the phone in a figure of eight."
      />
    );
  }
  if (quality === 'tilted') {
    return (
      <Notice
        icon="phone-portrait-outline"
        title="Hold the phone flat"
        message="Point its top edge the way you’re facing."
      />
    );
  }
  if (!hasTarget) return <Button label="Set a target bearing" icon="navigate" onPress={onSetTarget} />;
  return <TurnBanner />;
}

function getTurnIcon(turnDeg: number): IconName {
  if (isOnBearing(turnDeg)) return 'checkmark-circle';
  return turnDeg < 0 ? 'arrow-undo' : 'arrow-redo';
}

function TurnBanner() {
  const styles = useThemedStyles(createStyles);
  const turnDeg = useCompass(selectTurnDeg);
  // The empty banner keeps the layout steady until the first sample.
  if (turnDeg === null) return <View style={styles.banner} />;

  const color = isOnBearing(turnDeg) ? 'onFill' : 'accent';
  return (
    <View style={[styles.banner, isOnBearing(turnDeg) && styles.onBearing]}>
      <Icon name={getTurnIcon(turnDeg)} size={26} color={color} />
      <AppText variant="headline" color={color} style={styles.text}>
        {formatTurn(turnDeg)}
      </AppText>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 10,
      minHeight: TOUCH_TARGETS.gloved,
      paddingHorizontal: 12,
      borderRadius: RADII.card,
      backgroundColor: colors.accentTint,
    },
    onBearing: { backgroundColor: colors.accentFill },
    text: { flexShrink: 1 },
  });
