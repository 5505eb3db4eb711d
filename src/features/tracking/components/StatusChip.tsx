import { StyleSheet, View } from 'react-native';
import { BAND_APPEARANCE } from '../../../components/shared/bandAppearance';
import { AppText, Figure, Icon, type IconName } from '../../../components/ui';
import { formatPercent } from '../../../domain/format';
import type { Recording } from '../../../store/recordingStore';
import { RADII } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useTheme } from '../../../theme/ThemeContext';

type ChipContent = {
  name: string;
  icon: IconName;
  color: string;
  gradientText?: string;
  accessibilityLabel: string;
};

function getChipContent(
  { walk, track: { isAutoPaused, band, gradient } }: Recording,
  colors: Palette,
): ChipContent {
  if (walk.status === 'paused') {
    return { name: 'Paused', icon: 'pause', color: colors.warning, accessibilityLabel: 'Paused' };
  }
  if (isAutoPaused) {
    return {
      name: 'Auto-paused',
      icon: 'hourglass-outline',
      color: colors.textTertiary,
      accessibilityLabel: 'Auto-paused until you move',
    };
  }
  if (band === null || gradient === null) {
    return { name: 'Recording', icon: 'walk', color: colors.accent, accessibilityLabel: 'Recording' };
  }
  const { name, icon } = BAND_APPEARANCE[band];
  const gradientText = formatPercent(Math.abs(gradient));
  return {
    name,
    icon,
    color: colors.bands[band],
    gradientText,
    accessibilityLabel: `Recording, ${name} ${gradientText}`,
  };
}

/** Shows the current gradient band while the walker moves, and otherwise which kind of pause is on. */
export function StatusChip({ recording }: { recording: Recording }) {
  const { name, icon, color, gradientText, accessibilityLabel } = getChipContent(
    recording,
    useTheme().colors,
  );
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={styles.chip}>
      <View style={[styles.tint, { backgroundColor: color }]} />
      <View style={[styles.iconTile, { backgroundColor: color }]}>
        <Icon name={icon} size={18} color="card" />
      </View>
      <View>
        <AppText variant="secondaryBold">{name}</AppText>
        {gradientText !== undefined && <Figure value={gradientText} size="secondary" color="textSecondary" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 46,
    paddingLeft: 8,
    paddingRight: 12,
    paddingVertical: 4,
  },
  tint: { position: 'absolute', inset: 0, borderRadius: RADII.control, opacity: 0.14 },
  iconTile: { alignItems: 'center', justifyContent: 'center', width: 30, height: 30, borderRadius: 8 },
});
