import { StyleSheet, View } from 'react-native';
import { formatDistance, formatShortDuration } from '../../../domain/format';
import type { GradientBand } from '../../../domain/track/bands';
import type { BandStat } from '../../../domain/track/trackTypes';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useUnits } from '../../../hooks/useUnits';
import { useTheme } from '../../../theme/ThemeContext';
import { AppText, Figure, Icon, Touchable } from '../../ui';
import { BAND_APPEARANCE } from './bandAppearance';

type Props = { band: GradientBand; stat: BandStat; isExpanded: boolean; onPress: () => void };

export function BandRow({ band, stat, isExpanded, onPress }: Props) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { name, range, icon } = BAND_APPEARANCE[band];
  const distance = formatDistance(stat.metres, useUnits());
  const duration = formatShortDuration(stat.seconds);

  return (
    <Touchable
      accessibilityLabel={`${name}, ${distance}, ${duration}`}
      aria-expanded={isExpanded}
      disabled={stat.metres === 0}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.iconTile, { backgroundColor: colors.bands[band] }]}>
        <Icon name={icon} size={18} color="card" />
      </View>
      <View style={[styles.content, !isLargeText && styles.columns]}>
        <View style={!isLargeText && styles.content}>
          <AppText variant={isExpanded ? 'bodyBold' : 'bodyMedium'}>{name}</AppText>
          <AppText variant="caption">{range}</AppText>
        </View>
        <View style={styles.columns}>
          <Figure size="body" value={distance} />
          <Figure size="body" value={duration} style={styles.duration} />
        </View>
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="textTertiary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 54, paddingVertical: 8 },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    marginRight: 2,
    borderRadius: 8,
  },
  content: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  duration: { minWidth: 68, textAlign: 'right' },
});
