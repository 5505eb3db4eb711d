import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RecordingNotice } from '../../../components/shared/RecordingNotice';
import { RouteMap } from '../../../components/shared/RouteMap';
import { ICON_BUTTON_SIZE, Notice } from '../../../components/ui';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useLocationAccess } from '../../../hooks/useLocationAccess';
import { useServices } from '../../../hooks/useServices';
import type { Recording } from '../../../store/recordingStore';
import { SPACING } from '../../../theme/layout';
import { TrackingHeader } from './TrackingHeader';
import { PANEL_CORNER_RADIUS } from './TrackingPanel';

/** Fixes arrive every second, but the route changes only with each stored point. */
const MemoizedRouteMap = memo(RouteMap);

/** The live route, under the header and any notices. */
export function TrackingMap({ recording }: { recording: Recording }) {
  const { walk, track, marks, bestFix } = recording;
  const { links } = useServices().platform;
  const { isSubscriber } = useEntitlement();
  const access = useLocationAccess();
  const paddingTop = useSafeAreaInsets().top + SPACING.cardGap;
  const [overlayHeight, setOverlayHeight] = useState(paddingTop + ICON_BUTTON_SIZE);
  const insets = useMemo(() => ({ top: overlayHeight, bottom: PANEL_CORNER_RADIUS }), [overlayHeight]);
  const routeEnd = walk.status === 'recording' ? track.route.at(-1) : undefined;

  return (
    <View style={styles.container}>
      <MemoizedRouteMap
        route={track.route}
        isColoredByBand={isSubscriber}
        pins={marks}
        walkerPosition={routeEnd ?? bestFix}
        insets={insets}
        style={styles.map}
      />
      <View
        onLayout={({ nativeEvent }) => setOverlayHeight(nativeEvent.layout.height)}
        style={[styles.overlay, { paddingTop }]}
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
