import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { Rectangle, Size } from '../../../domain/drawing/geometry';
import { interpolateVertex } from '../../../domain/drawing/interpolateVertex';
import { createProfileScale } from '../../../domain/drawing/profile';
import type { ProfileAxes } from '../../../domain/drawing/profileAxes';
import type { GradientBand } from '../../../domain/track/bands';
import type { TrackVertex } from '../../../domain/track/trackTypes';
import type { Mark } from '../../../domain/walks/walk';
import { useTheme } from '../../../theme/ThemeContext';
import { CHART_CHARACTER_WIDTH, ChartLabel } from '../drawing/ChartLabel';
import { PinSymbol, SymbolAnchor } from '../map/MapSymbols';
import { MARK_APPEARANCE } from '../markAppearance';
import { ProfileShape } from './ProfileShape';

const PIN_SIZE = 22;
/** Pins are drawn above the line, so that they hide neither it nor the cursor. */
const PIN_OFFSET = 16;
const LABEL_GAP = 8;
const MARGINS = { top: 22, right: 6, bottom: 22 };

/** Returns the area inside the axis labels. */
export function getPlotFrame({ width, height }: Size, { altitudeTicks }: ProfileAxes): Rectangle {
  const x = Math.max(...altitudeTicks.map(({ label }) => label.length)) * CHART_CHARACTER_WIDTH + LABEL_GAP;
  return {
    x,
    y: MARGINS.top,
    width: width - x - MARGINS.right,
    height: height - MARGINS.top - MARGINS.bottom,
  };
}

export type PlotContent = {
  profile: readonly TrackVertex[];
  marks?: readonly Mark[];
  highlightedBand?: GradientBand | null;
};

type Props = PlotContent & { axes: ProfileAxes; size: Size };

/** The parts of an ElevationChart that do not change while its cursor moves. */
export const ElevationPlot = memo(function ElevationPlot(props: Props) {
  const { profile, marks, highlightedBand, axes, size } = props;
  const { colors } = useTheme();
  const frame = getPlotFrame(size, axes);
  const toPoint = createProfileScale(axes, frame);
  const baselineY = frame.y + frame.height;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg {...size}>
        {axes.altitudeTicks.map(({ valueM, label }) => {
          const { x, y } = toPoint({ distanceM: 0, altM: valueM });
          return (
            <Fragment key={label}>
              <Line x1={x} x2={x + frame.width} y1={y} y2={y} stroke={colors.divider} strokeDasharray="3 3" />
              <ChartLabel x={x - LABEL_GAP} y={y + 4} text={label} anchor="end" />
            </Fragment>
          );
        })}
        {axes.distanceTicks.map(({ valueM, label }) => {
          const maxX = size.width - (label.length * CHART_CHARACTER_WIDTH) / 2;
          const x = Math.min(maxX, toPoint({ distanceM: valueM, altM: 0 }).x);
          return <ChartLabel key={label} x={x} y={size.height - 3} text={label} anchor="middle" />;
        })}
        <ProfileShape
          profile={profile}
          toPoint={toPoint}
          baselineY={baselineY}
          highlightedBand={highlightedBand}
        />
      </Svg>
      {marks?.map((mark) => {
        const vertex = interpolateVertex(profile, 'timestampMs', mark.timestampMs);
        if (!vertex) return null;
        const { x, y } = toPoint({ distanceM: vertex.distanceM, altM: vertex.altM ?? axes.altitudesM.min });
        return (
          <SymbolAnchor key={mark.id} x={x} y={y - PIN_OFFSET}>
            <PinSymbol {...MARK_APPEARANCE[mark.type]} size={PIN_SIZE} />
          </SymbolAnchor>
        );
      })}
    </View>
  );
});
