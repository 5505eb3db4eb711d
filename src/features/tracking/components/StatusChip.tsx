import { StyleSheet, View } from 'react-native';
import { BAND_APPEARANCE } from '../../../components/shared/bands/bandAppearance';
import { AppText, Figure, Icon, type IconName } from '../../../components/ui';
import { formatPercent } from '../../../domain/format';
import type { Position } from '../../../domain/position/position';
import { useAssessedFix } from '../../../hooks/useAssessedFix';
import type { Recording } from '../../../store/recordingStore';
import { RADII } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useTheme } from '../../../theme/ThemeContext';

type ChipContent = { name: string; icon: IconName; color: string; gradientText?: string; label?: string };

function getChipContent({ walk, track }: Recording, position: Position | null, colors: Palette): ChipContent {
  if (walk.status === 'paused') return { name: 'Paused', icon: 'pause', color: colors.warning };
  if (track.isAutoPaused) {
    const label = 'Auto-paused until you move';
    return { name: 'Auto-paused', icon: 'hourglass-outline', color: colors.textTertiary, label };
  }
  // The track keeps its last gradient, which is stale without a reliable fix.
  if (position && !position.isReliable) {
    return { name: position.isStale ? 'No GPS' : 'Weak GPS', icon: 'locate', color: colors.warning };
  }
  if (track.band === null || track.gradient === null) {
    return { name: 'Recording', icon: 'walk', color: colors.accent };
  }
  const { name, icon } = BAND_APPEARANCE[track.band];
  const gradientText = formatPercent(Math.abs(track.gradient));
  const label = `Recording, ${name} ${gradientText}`;
  return { name, icon, color: colors.bands[track.band], gradientText, label };
}

/** Shows the current gradient band, or the reason that there is none. */
export function StatusChip({ recording }: { recording: Recording }) {
  const { colors } = useTheme();
  const position = useAssessedFix(recording.bestFix);
  const { name, icon, color, gradientText, label = name } = getChipContent(recording, position, colors);
  return (
    <View accessible role="group" aria-label={label} style={styles.chip}>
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
