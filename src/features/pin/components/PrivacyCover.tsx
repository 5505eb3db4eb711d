import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Logo } from '../../../components/shared/Logo';
import { useLifecycleState } from '../../../hooks/useLifecycleState';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../theme/ThemeContext';

/** Covers a private screen in the background, so that no frame of it shows before the gate mounts. */
export function PrivacyCover() {
  const { colors } = useTheme();
  const hasPin = useStore(useServices().pin.store, (state) => state.hasPin);
  const isInBackground = useLifecycleState() === 'background';

  if (!hasPin || !isInBackground) return null;
  return (
    <View
      role="img"
      aria-label="Fellmark is hidden"
      style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.page }]}
    >
      <Logo size={88} />
    </View>
  );
}

const styles = StyleSheet.create({ cover: { alignItems: 'center', justifyContent: 'center' } });
