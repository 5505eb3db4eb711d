import { View } from 'react-native';
import Svg from 'react-native-svg';
import { ProfileShape } from '../../../components/shared/elevation/ProfileShape';
import type { GradientBand } from '../../../domain/track/bands';

const VIEW_BOX_WIDTH = 390;
const VIEW_BOX_HEIGHT = 112;

/** Heights above the bottom edge of the drawing, at even spacing. */
const SECTIONS: { band: GradientBand; heights: number[] }[] = [
  { band: 'level', heights: [12, 12, 13, 13, 12, 13, 14] },
  { band: 'rising', heights: [16, 19, 20, 23, 24, 27, 29] },
  { band: 'climbing', heights: [35, 39, 46, 49, 56, 62, 65] },
  { band: 'level', heights: [66, 65, 66, 66] },
  { band: 'rising', heights: [69, 70, 73, 74, 77] },
  { band: 'climbing', heights: [83, 86, 93, 97, 102] },
  { band: 'level', heights: [103, 103, 102] },
  { band: 'descending', heights: [97, 94, 87, 85, 79, 74, 72] },
  { band: 'rising', heights: [73, 76, 77] },
  { band: 'descending', heights: [73, 66, 63, 57, 55, 48, 41, 39, 32, 29, 22, 18, 16, 14] },
  { band: 'level', heights: [13, 13, 12, 12] },
];

const SAMPLES = SECTIONS.flatMap(({ band, heights }) => heights.map((altM) => ({ band, altM })));
const PROFILE = SAMPLES.map((sample, index) => ({
  ...sample,
  distanceM: (VIEW_BOX_WIDTH * index) / (SAMPLES.length - 1),
  isSectionStart: index === 0,
}));

/** A decorative elevation profile in the band colors. */
export function ProfileIllustration({ height }: { height: number }) {
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <ProfileShape
          profile={PROFILE}
          toPoint={({ distanceM, altM }) => ({ x: distanceM, y: VIEW_BOX_HEIGHT - altM })}
          baselineY={VIEW_BOX_HEIGHT}
        />
      </Svg>
    </View>
  );
}
