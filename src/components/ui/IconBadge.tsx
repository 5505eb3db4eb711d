import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/layout';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeContext';
import { Icon, type IconName } from './Icon';

type BadgeProps = { icon: IconName; tone?: Tone; size?: number };

/** An icon in a tinted circle, as in the first-aid and mark lists. */
export function IconBadge({ icon, tone = 'accent', size = 40 }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

type TileProps = { icon: IconName; fill?: 'accentFill' | 'infoFill' | 'earthFill' | 'dangerFill' };

/** A white icon on a filled square, as in Settings. */
export function IconTile({ icon, fill = 'accentFill' }: TileProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={17} color="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.capsule },
  tile: { alignItems: 'center', justifyContent: 'center', width: 30, height: 30, borderRadius: 8 },
});
