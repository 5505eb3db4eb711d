import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RecordingNotice } from '../../../components/shared/RecordingNotice';
import { RouteMap } from '../../../components/shared/RouteMap';
import { ICON_BUTTON_SIZE, Notice } from '../../../components/ui';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useLocationAccess } from '../../../hooks/useLocationAccess';
import { useServices } from '../../../hooks/useServices';
import { useWalkPins } from '../../../hooks/useWalkPins';
import type { Recording } from '../../../store/recordingStore';
import { SPACING } from '../../../theme/layout';
import { useRouteOverlay } from '../route/useRouteOverlay';
import { TrackingHeader } from './TrackingHeader';
import { PANEL_CORNER_RADIUS } from './TrackingPanel';

/** The live route, under the header and any notices. */
export function TrackingMap({ recording }: { recording: Recording }) {
  const { walk, drawnRoute, marks, bestFix } = recording;
  const pins = useWalkPins(walk.id, marks);
  const { links } = useServices().platform;
  const { isSubscriber } = useEntitlement();
  const { plannedRoute, focusPoints } = useRouteOverlay(drawnRoute);
  const access = useLocationAccess();
  const marginTop = useSafeAreaInsets().top + SPACING.cardGap;
  const [overlayHeight, setOverlayHeight] = useState(ICON_BUTTON_SIZE);
  const insets = useMemo(
    () => ({ top: marginTop + overlayHeight, bottom: PANEL_CORNER_RADIUS }),
    [marginTop, overlayHeight],
  );

  return (
    <View style={styles.container}>
      <RouteMap
        route={drawnRoute}
        plannedRoute={plannedRoute}
        focusPoints={focusPoints}
        isColoredByBand={isSubscriber}
        pins={pins}
        walkerPosition={bestFix}
        insets={insets}
        style={styles.map}
      />
      <View
        onLayout={({ nativeEvent }) => setOverlayHeight(nativeEvent.layout.height)}
        style={[styles.overlay, { marginTop }]}
      >
        <TrackingHeader />
        <RecordingNotice recording={recording} />
        {access === 'whileUsing' && (
          <Notice
            message="Tracking may stop when locked."
            action={{ label: 'Settings', onPress: () => links.openAppSettings() }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: '25%', paddingBottom: 8 },
  // The map continues behind the panel's rounded corners.
  map: { position: 'absolute', top: 0, right: 0, bottom: -PANEL_CORNER_RADIUS, left: 0 },
  overlay: { gap: 8, paddingHorizontal: SPACING.gutter, pointerEvents: 'box-none' },
});
