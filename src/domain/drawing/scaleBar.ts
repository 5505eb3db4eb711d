import { convertMetres, type DistanceUnit, formatNumber, METRES_PER_UNIT } from '../format';
import { getDecimalCount, roundDownToStep } from './roundSteps';

const MAX_SCALE_BAR_WIDTH_PX = 90;

/** Returns the longest round distance that fits the scale bar, and its width in pixels. */
export function getScaleBar(metresPerPixel: number, distanceUnit: DistanceUnit) {
  const maxLengthM = MAX_SCALE_BAR_WIDTH_PX * metresPerPixel;
  const unit = distanceUnit === 'km' && maxLengthM < METRES_PER_UNIT.km ? 'm' : distanceUnit;
  const length = roundDownToStep(convertMetres(maxLengthM, unit));
  return {
    width: (length * METRES_PER_UNIT[unit]) / metresPerPixel,
    label: `${formatNumber(length, getDecimalCount(length))} ${unit}`,
  };
}
