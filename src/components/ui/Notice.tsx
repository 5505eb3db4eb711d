import { StyleSheet, View } from 'react-native';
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
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.text}>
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
  text: { flex: 1 },
});
