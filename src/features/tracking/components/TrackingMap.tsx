import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RouteMap } from '../../../components/shared/map/RouteMap';
import { ICON_BUTTON_SIZE } from '../../../components/ui';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useWalkPins } from '../../../hooks/useWalkPins';
import type { Recording } from '../../../store/recordingStore';
import { SPACING } from '../../../theme/layout';
import { useRouteOverlay } from '../route/useRouteOverlay';
import { TrackingHeader } from './TrackingHeader';
import { TrackingNotices } from './TrackingNotices';
import { PANEL_CORNER_RADIUS } from './TrackingPanel';

/** The live route, under the header and any notices. */
export function TrackingMap({ recording }: { recording: Recording }) {
  const { walk, drawnRoute, marks, bestFix } = recording;
  const pins = useWalkPins(walk.id, marks);
  const { isSubscriber } = useEntitlement();
  const { plannedRoute, focusPoints } = useRouteOverlay(drawnRoute);
  const isLargeText = useIsLargeText();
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
        {/* Large notices would push Finish off the screen, so they scroll in TrackingPanel. */}
        {!isLargeText && <TrackingNotices recording={recording} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: '25%' },
  // The map continues behind the panel's rounded corners.
  map: { position: 'absolute', top: 0, right: 0, bottom: -PANEL_CORNER_RADIUS, left: 0 },
  overlay: { gap: 8, paddingHorizontal: SPACING.gutter, paddingBottom: 8, pointerEvents: 'box-none' },
});
