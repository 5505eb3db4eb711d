import { View } from 'react-native';
import Svg, { G, Polygon, Polyline } from 'react-native-svg';
import type { GradientBand } from '../../../domain/track/bands';
import { useTheme } from '../../../theme/ThemeContext';

const VIEW_BOX = { width: 390, height: 112 };
const SAMPLE_SPACING = 6;

/** Heights above the bottom edge. Each section starts on the last sample of the one before. */
const SECTIONS: { band: GradientBand; startX: number; heights: number[] }[] = [
  { band: 'level', startX: 0, heights: [12, 12, 13, 13, 12, 13, 14] },
  { band: 'rising', startX: 36, heights: [14, 16, 19, 20, 23, 24, 27, 29] },
  { band: 'climbing', startX: 78, heights: [29, 35, 39, 46, 49, 56, 62, 65] },
  { band: 'level', startX: 120, heights: [65, 66, 65, 66, 66] },
  { band: 'rising', startX: 144, heights: [66, 69, 70, 73, 74, 77] },
  { band: 'climbing', startX: 174, heights: [77, 83, 86, 93, 97, 102] },
  { band: 'level', startX: 204, heights: [102, 103, 103, 102] },
  { band: 'descending', startX: 222, heights: [102, 97, 94, 87, 85, 79, 74, 72] },
  { band: 'rising', startX: 264, heights: [72, 73, 76, 77] },
  { band: 'descending', startX: 282, heights: [77, 73, 66, 63, 57, 55, 48, 41, 39, 32, 29, 22, 18, 16, 14] },
  { band: 'level', startX: 366, heights: [14, 13, 13, 12, 12] },
];

/** A drawing of a hill's profile in the band colors. It is decoration, and shows no figures. */
export function ProfileIllustration({ height }: { height: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
        preserveAspectRatio="none"
      >
        {SECTIONS.map(({ band, startX, heights }) => {
          const color = colors.bands[band];
          const endX = startX + (heights.length - 1) * SAMPLE_SPACING;
          const ridgePoints = heights
            .map((sample, index) => `${startX + index * SAMPLE_SPACING},${VIEW_BOX.height - sample}`)
            .join(' ');
          const basePoints = `${endX},${VIEW_BOX.height} ${startX},${VIEW_BOX.height}`;
          return (
            <G key={startX}>
              <Polygon points={`${ridgePoints} ${basePoints}`} fill={color} fillOpacity={0.24} />
              <Polyline
                points={ridgePoints}
                fill="none"
                stroke={color}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
