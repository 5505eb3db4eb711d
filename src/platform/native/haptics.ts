import * as ExpoHaptics from 'expo-haptics';
import type { HapticKind, Haptics } from '../haptics';

const EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

export const nativeHaptics: Haptics = {
  playFeedback(kind) {
    // A phone with no vibration motor rejects; the action that asked for feedback still stands.
    EFFECTS[kind]().catch(() => undefined);
  },
};
