import { StyleSheet } from 'react-native';
import { AppText, Icon, type IconName, Touchable } from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { RADII, TOUCH_TARGETS } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeContext';
import { useIsPanelCompact } from '../useIsPanelCompact';

type Props = {
  name: string;
  icon: IconName;
  /** 'accent' acts on one tap; 'neutral' opens a sheet. */
  tone: 'accent' | 'neutral';
  onPress: () => void;
};

const TONE_COLORS = {
  accent: { content: 'accent', fill: 'accentTint' },
  neutral: { content: 'textPrimary', fill: 'inset' },
} as const;

export function GridButton({ name, icon, tone, onPress }: Props) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isCompact = useIsPanelCompact();
  const { content, fill } = TONE_COLORS[tone];
  return (
    <Touchable
      accessibilityLabel={name}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isLargeText && styles.wide,
        { backgroundColor: colors[fill] },
      ]}
    >
      <Icon name={icon} size={24} color={content} />
      <AppText
        variant="secondaryBold"
        color={content}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.name}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // flexBasis fits four buttons in a row.
  button: {
    flexGrow: 1,
    flexBasis: '21%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 72,
    borderRadius: RADII.control,
  },
  compact: { gap: 0, minHeight: TOUCH_TARGETS.gloved },
  wide: { flexBasis: '40%', paddingVertical: 8 },
  name: { fontSize: 13 },
});
