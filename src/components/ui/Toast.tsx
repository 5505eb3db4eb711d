import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { RADII, SPACING } from '../../theme/layout';
import type { Palette } from '../../theme/palettes';
import { useThemedStyles } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { type LinkAction, TextLink } from './TextLink';

const TONE_ICONS = {
  success: { name: 'checkmark-circle', color: 'accent' },
  info: { name: 'information-circle', color: 'accent' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

type ToastContent = { message: string; tone?: keyof typeof TONE_ICONS; action?: LinkAction };
/** `isOverHeader` covers the header instead of the content below it, such as the grid reference. */
type ToastOptions = ToastContent & { isOverHeader?: boolean };

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
/** Below the header, a toast covers neither Back nor SOS. */
const TOP_OFFSETS = { belowHeader: 66, overHeader: 2 };

/** Shows a transient message. A native sheet covers toasts, so an open sheet shows its errors inline. */
export function showToast({ message, tone = 'success', action, isOverHeader }: ToastOptions): void {
  const visibilityTime = tone === 'success' && !action ? SHORT_DURATION_MS : LONG_DURATION_MS;
  const topOffset = isOverHeader ? TOP_OFFSETS.overHeader : TOP_OFFSETS.belowHeader;
  Toast.show({ type: 'message', topOffset, visibilityTime, props: { message, tone, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({ message, tone = 'success', action }: ToastContent) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  // Not part of `topOffset`, which the library reads only when a toast is shown.
  const marginTop = useSafeAreaInsets().top;

  function runAction() {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View style={[styles.card, !isLargeText && styles.row, { marginTop }]}>
      {!isLargeText && <Icon {...TONE_ICONS[tone]} size={22} />}
      <AppText variant="bodyMedium" style={!isLargeText && styles.message}>
        {message}
      </AppText>
      {/* The library's swipe would otherwise cancel a press whose finger moves by more than 2 pt. */}
      {action && <TextLink label={action.label} cancelable={false} onPress={runAction} />}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  message: ({ isVisible, props }: ToastConfigParams<ToastContent>) => isVisible && <ToastCard {...props} />,
};

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

export function ToastHost() {
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  return <Toast config={TOAST_CONFIG} type="message" animationConfig={animationConfig} />;
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: {
      alignSelf: 'stretch',
      gap: 10,
      minHeight: 56,
      marginHorizontal: SPACING.gutter,
      paddingHorizontal: SPACING.cardPadding,
      paddingVertical: 12,
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
      boxShadow: `0 6px 20px ${colors.shadow}`,
    },
    row: { flexDirection: 'row', alignItems: 'center' },
    message: { flex: 1 },
  });
