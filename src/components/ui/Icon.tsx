import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ColorToken } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeContext';

/** An Ionicons name, or `{ material }` for the MaterialCommunityIcons of marks and bands. */
export type IconName =
  keyof typeof Ionicons.glyphMap | { material: keyof typeof MaterialCommunityIcons.glyphMap };

type Props = { name: IconName; size?: number; color?: ColorToken };

/** A decorative icon: the control or row around it carries the accessible name. */
export function Icon({ name, size = 20, color = 'textPrimary' }: Props) {
  const { colors } = useTheme();
  return typeof name === 'string' ? (
    <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
  ) : (
    <MaterialCommunityIcons aria-hidden name={name.material} size={size} color={colors[color]} />
  );
}
