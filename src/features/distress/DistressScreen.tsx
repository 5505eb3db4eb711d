import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PositionReadout } from '../../components/shared/location/PositionReadout';
import { AppText } from '../../components/ui';
import { SIGNAL_MODES } from '../../domain/distress/signalMode';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/layout';
import type { Palette } from '../../theme/palettes';
import { ThemeContext, useThemedStyles } from '../../theme/ThemeContext';
import { Countdown } from './components/Countdown';
import { SignalActions } from './components/SignalActions';
import { SignalExplanation } from './components/SignalExplanation';
import { StopButton } from './components/StopButton';
import { useDistressSignal } from './useDistressSignal';
import { useGuardedExit } from './useGuardedExit';

export function DistressScreen() {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const { distress, platform } = useServices();
  const { mode, frame, wasInterrupted } = useDistressSignal();
  const exitScreen = useGuardedExit();
  const { lightSource, isCameraMounted } = SIGNAL_MODES[mode];
  const litSource = frame?.isLit ? lightSource : null;
  // Each mode restarts the pattern, so the key restarts the ring's animation.
  const countdown = <Countdown key={mode} frame={frame} isPaused={mode === 'paused'} />;

  return (
    <ThemeContext value="dark">
      <View
        style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.gutter }]}
      >
        <StatusBar style="light" />
        {isCameraMounted && (
          <platform.torch.Camera
            isLit={litSource === 'torch'}
            onReady={distress.handleCameraReady}
            onError={distress.handleCameraError}
          />
        )}
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <SignalExplanation mode={mode} />
          {!isLargeText && countdown}
          <PositionReadout size="large" align="center" />
          {isLargeText && countdown}
          <View style={styles.advice}>
            <AppText variant="secondary" color="onFill" align="center">
              Three flashes back means you’ve been seen.{'\n'}Keep signalling until help reaches you.
            </AppText>
            <AppText aria-live="polite" variant="secondaryBold" align="center">
              {wasInterrupted
                ? 'Flashing again: it stopped in the background.'
                : 'Locking or switching apps stops the signal.'}
            </AppText>
          </View>
        </ScrollView>
        <SignalActions mode={mode} />
        {/* Covers every earlier sibling, so only Stop stays visible during a flash. */}
        {litSource === 'screen' && (
          <View testID="screen-flash" style={[StyleSheet.absoluteFill, styles.flash]} />
        )}
        <StopButton onPress={exitScreen} />
      </View>
    </ThemeContext>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.dangerFill },
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'space-evenly',
      gap: 6,
      paddingHorizontal: SPACING.gutter,
      paddingTop: SPACING.gutter,
    },
    advice: { gap: 6 },
    flash: { backgroundColor: colors.onFill, pointerEvents: 'none' },
  });
