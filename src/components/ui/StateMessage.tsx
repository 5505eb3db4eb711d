import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

type Props = {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** The buttons that offer the next step. */
  children?: ReactNode;
};

/** Centered content for an empty, error or permission state. */
export function StateMessage({ title, message, icon, tone, children }: Props) {
  return (
    <View style={styles.state}>
      {icon && <IconBadge icon={icon} tone={tone} size={56} />}
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="secondary" align="center">
          {message}
        </AppText>
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingMessage({ message }: { message: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={message} color={colors.accent} />
      <AppText variant="secondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: 8, padding: 8 },
  actions: { alignSelf: 'stretch', gap: SPACING.cardGap, paddingTop: 8 },
});
