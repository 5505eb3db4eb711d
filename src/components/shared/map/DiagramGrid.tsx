import { memo } from 'react';
import { Path } from 'react-native-svg';
import type { Size } from '../../../domain/drawing/geometry';
import { getGridLines } from '../../../domain/drawing/gridLines';
import { getScaleBar } from '../../../domain/drawing/scaleBar';
import type { Viewport } from '../../../domain/drawing/viewport';
import { useUnits } from '../../../hooks/useUnits';
import type { MapInsets } from '../../../platform/maps';
import { SPACING } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeContext';
import { ChartLabel } from '../drawing/ChartLabel';
import { GridPath } from './GridPath';

const LABEL_GAP = 4;
/** The space that a label needs from an edge, an inset or the scale bar. */
const LABEL_CLEARANCE = 24;

type Props = { viewport: Viewport; size: Size } & MapInsets;

/** The National Grid lines, their labels and the scale bar of a RouteDiagram. */
export const DiagramGrid = memo(function DiagramGrid({ viewport, size, ...insets }: Props) {
  const { colors } = useTheme();
  const { eastings, northings } = getGridLines(viewport, size);
  const scaleBar = getScaleBar(viewport.metresPerPixel, useUnits().distanceUnit);
  const baselineY = size.height - insets.bottom - 10;

  const labels = [
    ...eastings
      .map(({ offset, label }) => ({ x: offset + LABEL_GAP, y: baselineY, text: label }))
      .filter(({ x }) => x > scaleBar.width + LABEL_CLEARANCE && x < size.width - LABEL_CLEARANCE),
    ...northings
      .map(({ offset, label }) => ({ x: 2 * LABEL_GAP, y: offset - LABEL_GAP, text: label }))
      .filter(({ y }) => y > insets.top + LABEL_CLEARANCE && y < baselineY - LABEL_CLEARANCE),
  ];

  return (
    <>
      <GridPath eastings={eastings} northings={northings} size={size} />
      {labels.map((label, index) => (
        <ChartLabel key={index} {...label} color="diagramGrid" />
      ))}
      <Path
        d={`M${SPACING.gutter} ${baselineY - 5}v5h${scaleBar.width}v-5`}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={1.5}
      />
      <ChartLabel x={SPACING.gutter} y={baselineY - 9} text={scaleBar.label} />
    </>
  );
});
