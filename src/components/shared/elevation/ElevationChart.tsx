import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { describeProfile } from '../../../domain/drawing/describeProfile';
import type { Point } from '../../../domain/drawing/geometry';
import { interpolateVertex } from '../../../domain/drawing/interpolateVertex';
import { createProfileScale, getProfileExtent } from '../../../domain/drawing/profile';
import { getProfileAxes } from '../../../domain/drawing/profileAxes';
import { findHighestPoint } from '../../../domain/track/findHighestPoint';
import { useUnits } from '../../../hooks/useUnits';
import { Card } from '../../ui';
import { useDrawingSize } from '../drawing/Drawing';
import { ElevationCursor } from './ElevationCursor';
import { ElevationHeader } from './ElevationHeader';
import { ElevationPlot, getPlotFrame, type PlotContent } from './ElevationPlot';

const PLOT_HEIGHT = 164;

type Props = PlotContent & { onCursorChange?: (distanceM: number) => void };

/** A horizontal drag or a tap moves the cursor. A vertical drag fails the gesture, so the page scrolls. */
function buildCursorGesture(moveCursor: (point: Point) => void) {
  const pan = Gesture.Pan().withTestId('profile-pan').activeOffsetX([-6, 6]).failOffsetY([-8, 8]);
  return Gesture.Race(
    pan.runOnJS(true).onStart(moveCursor).onUpdate(moveCursor),
    Gesture.Tap().maxDistance(6).runOnJS(true).onStart(moveCursor),
  );
}

/** A card with the profile, its axes and a cursor. Renders nothing for a profile with no altitudes. */
export function ElevationChart({ onCursorChange, ...content }: Props) {
  const { profile } = content;
  const units = useUnits();
  const { size, onLayout } = useDrawingSize({ height: PLOT_HEIGHT });
  const [cursorDistanceM, setCursorDistanceM] = useState<number | null>(null);
  const summary = useMemo(() => describeProfile(profile, units), [profile, units]);
  const axes = useMemo(() => {
    const extent = getProfileExtent(profile);
    return extent && getProfileAxes(extent, units);
  }, [profile, units]);

  const cursor =
    cursorDistanceM === null
      ? findHighestPoint(profile)
      : interpolateVertex(profile, 'distanceM', cursorDistanceM);
  if (!axes || !cursor) return null;

  const frame = getPlotFrame(size, axes);
  const toPoint = createProfileScale(axes, frame);
  const cursorPoint = toPoint({ ...cursor, altM: cursor.altM ?? axes.altitudesM.min });
  const gesture = buildCursorGesture(({ x }) => {
    const distanceM = ((x - frame.x) / frame.width) * axes.distanceM;
    setCursorDistanceM(distanceM);
    onCursorChange?.(distanceM);
  });

  return (
    <Card style={styles.card}>
      <ElevationHeader cursor={cursor} isAtHighestPoint={cursorDistanceM === null} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View accessible role="img" aria-label={summary} onLayout={onLayout} style={styles.plot}>
          <ElevationPlot {...content} axes={axes} size={size} />
          <ElevationCursor {...cursorPoint} baselineY={frame.y + frame.height} />
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 }, plot: { height: PLOT_HEIGHT } });
