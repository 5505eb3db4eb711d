import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { RADII, TOUCH_TARGETS } from '../../theme/layout';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type LinkAction, TextLink } from './TextLink';

const DEFAULT_ICONS = { accent: 'information-circle', warning: 'warning', danger: 'alert-circle' } as const;

/** A longer action label beside the message would narrow it to a few words a line. */
const MAX_INLINE_LABEL_LENGTH = 10;

type Props = { message: string; title?: string; tone?: Tone; icon?: IconName; action?: LinkAction };

/** A tinted banner that says what happened and, through `action`, offers the next step. */
export function Notice({ message, title, tone = 'warning', icon = DEFAULT_ICONS[tone], action }: Props) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isActionInline = !isLargeText && action && action.label.length <= MAX_INLINE_LABEL_LENGTH;
  const actionLink = action && <TextLink {...action} color={tone} />;
  useAnnouncement(tone === 'danger' ? (title ?? message) : null);

  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      {!isLargeText && <Icon name={icon} color={tone} />}
      <View style={styles.content}>
        <View>
          {title !== undefined && <AppText variant="secondaryBold">{title}</AppText>}
          <AppText variant="secondary" color="textPrimary">
            {message}
          </AppText>
        </View>
        {!isActionInline && actionLink}
      </View>
      {isActionInline && actionLink}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGETS.standard,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
  content: { flex: 1, gap: 6 },
});
