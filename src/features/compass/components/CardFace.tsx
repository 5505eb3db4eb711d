import { memo } from 'react';
import { Circle, G, Path, Text } from 'react-native-svg';
import { getCompassPoint } from '../../../domain/compass/bearings';
import { toRadians } from '../../../domain/geo/angles';
import { useTheme } from '../../../theme/ThemeContext';
import { FONTS } from '../../../theme/typography';
import { CARD_RADIUS, HUB_RADIUS } from '../dialGeometry';

const TICK_OUTER_RADIUS = CARD_RADIUS - 6;

function listBearings(intervalDeg: number): number[] {
  return Array.from({ length: 360 / intervalDeg }, (_, index) => index * intervalDeg);
}

function buildTickPath(intervalDeg: number, tickLength: number): string {
  const innerRadius = TICK_OUTER_RADIUS - tickLength;
  return listBearings(intervalDeg)
    .map((bearingDeg) => {
      const x = Math.sin(toRadians(bearingDeg));
      const y = -Math.cos(toRadians(bearingDeg));
      return `M${x * TICK_OUTER_RADIUS} ${y * TICK_OUTER_RADIUS}L${x * innerRadius} ${y * innerRadius}`;
    })
    .join('');
}

const MINOR_TICKS = buildTickPath(2, 6);
const MAJOR_TICKS = buildTickPath(10, 10);
const LABELED_TICKS = buildTickPath(30, 15);
const NORTH_TICK = buildTickPath(360, 15);

function BearingLabel({ bearingDeg }: { bearingDeg: number }) {
  const { colors } = useTheme();
  if (bearingDeg % 90 !== 0) {
    return (
      <Text y={-108} textAnchor="middle" fontFamily={FONTS.mono} fontSize={14} fill={colors.textSecondary}>
        {bearingDeg}
      </Text>
    );
  }
  const color = bearingDeg === 0 ? colors.danger : colors.textPrimary;
  return (
    <Text y={-104} textAnchor="middle" fontFamily={FONTS.black} fontSize={24} fill={color}>
      {getCompassPoint(bearingDeg)}
    </Text>
  );
}

/** The compass card with north at the top, graduated every 2° like a baseplate compass. */
export const CardFace = memo(function CardFace() {
  const { colors } = useTheme();
  return (
    <>
      <Circle r={CARD_RADIUS} fill={colors.card} stroke={colors.divider} />
      <Circle r={HUB_RADIUS} fill={colors.inset} />
      <Path d={MINOR_TICKS} stroke={colors.outline} strokeWidth={0.8} />
      <Path d={MAJOR_TICKS} stroke={colors.textSecondary} strokeWidth={1.2} />
      <Path d={LABELED_TICKS} stroke={colors.textPrimary} strokeWidth={2.2} />
      <Path d={NORTH_TICK} stroke={colors.danger} strokeWidth={3.5} />
      {listBearings(30).map((bearingDeg) => (
        <G key={bearingDeg} transform={`rotate(${bearingDeg})`}>
          <BearingLabel bearingDeg={bearingDeg} />
        </G>
      ))}
    </>
  );
});
