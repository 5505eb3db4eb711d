import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useServices } from '../../../hooks/useServices';
import type { Recording } from '../../../store/recordingStore';
import { SPACING } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { MarkGrid } from '../marks/MarkGrid';
import { RouteStatus } from '../route/RouteStatus';
import { useIsPanelCompact } from '../useIsPanelCompact';
import { LiveStats } from './LiveStats';
import { TrackingNotices } from './TrackingNotices';

export const PANEL_CORNER_RADIUS = 24;

/** The stats and controls. Pause and Finish are fixed, and the content above them scrolls on overflow. */
export function TrackingPanel({ recording, onFinish }: { recording: Recording; onFinish: () => void }) {
  const { platform, recording: recordingService } = useServices();
  const styles = useThemedStyles(createStyles);
  const safeAreaInsets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const gap = useIsPanelCompact() ? 10 : 14;
  const isPaused = recording.walk.status === 'paused';

  function togglePause(): Promise<void> {
    platform.haptics.playFeedback('selection');
    return isPaused ? recordingService.resumeWalk() : recordingService.pauseWalk();
  }

  return (
    <View style={[styles.panel, { gap, paddingTop: gap, paddingBottom: safeAreaInsets.bottom + gap }]}>
      <ScrollView
        alwaysBounceVertical={false}
        // The note sheet is a React descendant, so by default a tap on its Save would only close the keyboard.
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { gap }]}
      >
        {isLargeText && <TrackingNotices recording={recording} />}
        <RouteStatus recording={recording} />
        <LiveStats recording={recording} />
        <MarkGrid walkId={recording.walk.id} />
      </ScrollView>
      <View style={[styles.content, styles.actions]}>
        <Button
          label={isPaused ? 'Resume' : 'Pause'}
          variant={isPaused ? 'accent' : 'outline'}
          icon={isPaused ? 'play' : 'pause'}
          onPress={togglePause}
          style={styles.action}
        />
        <Button label="Finish" icon="flag" onPress={onFinish} style={styles.action} />
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: PANEL_CORNER_RADIUS,
      borderTopRightRadius: PANEL_CORNER_RADIUS,
      backgroundColor: colors.card,
    },
    scrollView: { flexGrow: 0 },
    content: { paddingHorizontal: SPACING.gutter },
    actions: { flexDirection: 'row', gap: 8 },
    action: { flex: 1, paddingHorizontal: 8 },
  });
