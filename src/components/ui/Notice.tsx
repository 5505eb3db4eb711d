import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { RADII } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type LinkAction, TextLink } from './TextLink';

const DEFAULT_ICONS = { accent: 'information-circle', warning: 'warning', danger: 'alert-circle' } as const;

type Props = {
  message: string;
  title?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: LinkAction;
};

/** A tinted banner that says what happened and, through `action`, offers the next step. */
export function Notice({ message, title, tone = 'warning', icon = DEFAULT_ICONS[tone], action }: Props) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  useAnnouncement(tone === 'danger' ? (title ?? message) : null);

  return (
    <View
      aria-live="polite"
      style={[
        styles.notice,
        isLargeText ? styles.column : styles.row,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      {!isLargeText && <Icon name={icon} color={tone} />}
      <View style={!isLargeText && styles.text}>
        {title !== undefined && <AppText variant="secondaryBold">{title}</AppText>}
        <AppText variant="secondary" color="textPrimary">
          {message}
        </AppText>
      </View>
      {action && <TextLink {...action} color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  column: { alignItems: 'flex-start', justifyContent: 'center', gap: 6 },
  text: { flex: 1 },
});
