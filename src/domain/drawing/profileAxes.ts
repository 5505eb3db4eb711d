import { convertMetres, formatNumber, METRES_PER_UNIT, type Units } from '../format';
import type { ProfileExtent } from './profile';
import { getDecimalCount, listMultiples, roundUpToStep } from './roundSteps';

const MAX_DISTANCE_INTERVAL_COUNT = 5;
const MAX_ALTITUDE_INTERVAL_COUNT = 4;

type AxisTick = { valueM: number; label: string };

export type ProfileAxes = ProfileExtent & { distanceTicks: AxisTick[]; altitudeTicks: AxisTick[] };

/** Only the last label carries the unit. */
function buildTicks(values: number[], step: number, unit: keyof typeof METRES_PER_UNIT): AxisTick[] {
  return values.map((value, index) => {
    const digits = formatNumber(value, value === 0 ? 0 : getDecimalCount(step));
    const label = index === values.length - 1 ? `${digits} ${unit}` : digits;
    return { valueM: value * METRES_PER_UNIT[unit], label };
  });
}

/** Returns ticks that are round in `units`, and `extent` widened to the outer altitude ticks. */
export function getProfileAxes(extent: ProfileExtent, { distanceUnit, heightUnit }: Units): ProfileAxes {
  const distance = convertMetres(extent.distanceM, distanceUnit);
  const distanceStep = roundUpToStep(distance / MAX_DISTANCE_INTERVAL_COUNT);

  const lowest = convertMetres(extent.altitudesM.min, heightUnit);
  const highest = convertMetres(extent.altitudesM.max, heightUnit);
  const altitudeStep = roundUpToStep((highest - lowest) / MAX_ALTITUDE_INTERVAL_COUNT);
  const min = Math.floor(lowest / altitudeStep) * altitudeStep;
  const max = Math.ceil(highest / altitudeStep) * altitudeStep;

  return {
    distanceM: extent.distanceM,
    altitudesM: { min: min * METRES_PER_UNIT[heightUnit], max: max * METRES_PER_UNIT[heightUnit] },
    distanceTicks: buildTicks(
      listMultiples(distanceStep, { min: 0, max: distance }),
      distanceStep,
      distanceUnit,
    ),
    altitudeTicks: buildTicks(listMultiples(altitudeStep, { min, max }), altitudeStep, heightUnit),
  };
}
