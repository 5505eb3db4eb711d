import { Fragment } from 'react';
import { Path } from 'react-native-svg';
import { buildPathData, type Point } from '../../../domain/drawing/geometry';
import { getProfilePolylines, type ProfileScale } from '../../../domain/drawing/profile';
import { GRADIENT_BANDS, type GradientBand } from '../../../domain/track/bands';
import type { ProfileVertex } from '../../../domain/walks/walk';
import { useTheme } from '../../../theme/ThemeContext';
import { getBandOpacity } from '../bands/bandAppearance';

const FILL_OPACITIES = { light: 0.2, dark: 0.36 };
const HIGHLIGHTED_FILL_FACTOR = 2;

type Props = {
  profile: readonly ProfileVertex[];
  toPoint: ProfileScale;
  /** The y at which the fill ends. */
  baselineY: number;
  highlightedBand?: GradientBand | null;
};

function buildAreaPathData(points: Point[], baselineY: number): string {
  return `${buildPathData(points)}V${baselineY}H${points[0]?.x.toFixed(1)}Z`;
}

/** The band-colored line and fill of an elevation profile, inside an SVG drawing. */
export function ProfileShape({ profile, toPoint, baselineY, highlightedBand }: Props) {
  const { colors, scheme } = useTheme();
  const polylines = getProfilePolylines(profile);

  return GRADIENT_BANDS.map((band) => {
    const paths = polylines.filter((line) => line.band === band).map((line) => line.vertices.map(toPoint));
    if (paths.length === 0) return null;

    const opacity = getBandOpacity(band, highlightedBand);
    return (
      <Fragment key={band}>
        <Path
          d={paths.map((points) => buildAreaPathData(points, baselineY)).join('')}
          fill={colors.bands[band]}
          fillOpacity={
            FILL_OPACITIES[scheme] * (band === highlightedBand ? HIGHLIGHTED_FILL_FACTOR : opacity)
          }
        />
        <Path
          d={paths.map(buildPathData).join('')}
          fill="none"
          stroke={colors.bands[band]}
          strokeOpacity={opacity}
          strokeWidth={2.25}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Fragment>
    );
  });
}
