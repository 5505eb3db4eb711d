import { toRadians } from '../../../src/domain/geo/angles';
import type { Coordinate } from '../../../src/domain/geo/coordinate';
import { classifyGradient, mapBands } from '../../../src/domain/track/bands';
import { createGaussMarkov, type Random } from './random';
import type { Scenario, WalkingLeg } from './scenarios';

const METRES_PER_DEGREE = toRadians(6_371_000);
const AUTO_PAUSE_S = 45;
const ZIGZAG_ANGLE_DEG = 55;

export type PathState = Coordinate & { altM: number; speedMps: number };

/**
 * distanceM is horizontal. ascentM sums every rise, with no threshold. movingS excludes the whole of each
 * stop of 45 s or longer; it includes shorter stops and slow walking.
 */
export type GroundTruth = ReturnType<typeof generatePath>['truth'];

export function offsetPosition({ lat, lon }: Coordinate, eastM: number, northM: number): Coordinate {
  return {
    lat: lat + northM / METRES_PER_DEGREE,
    lon: lon + eastM / (METRES_PER_DEGREE * Math.cos(toRadians(lat))),
  };
}

function getToblerSpeedMps(gradient: number): number {
  return (6 / 3.6) * Math.exp(-3.5 * Math.abs(gradient + 0.05));
}

/** Returns a function that gives the state at each second of a leg that starts at `origin`. */
function createLegGenerator({ isUniform, paceFactor = 1 }: Scenario, random: Random) {
  const variation = isUniform ? 0 : 1;
  const sampleHeadingRad = createGaussMarkov(random, { sigma: 0.5 * variation, correlationS: 120 });
  const sampleLogPace = createGaussMarkov(random, { sigma: 0.12 * variation, correlationS: 40 });

  return (origin: PathState, leg: WalkingLeg): PathState[] => {
    const states: PathState[] = [];
    for (let coveredM = 0; leg.lengthM - coveredM > 1e-9;) {
      const speedMps =
        (leg.speedMps ?? getToblerSpeedMps(leg.gradient) * paceFactor) * Math.exp(sampleLogPace());
      const stepM = Math.min(speedMps, leg.lengthM - coveredM);
      const zigzagSign = leg.zigzagM ? (-1) ** Math.floor(coveredM / leg.zigzagM) : 0;
      const headingRad =
        sampleHeadingRad() + toRadians((leg.headingDeg ?? 0) + zigzagSign * ZIGZAG_ANGLE_DEG);
      const previous = states.at(-1) ?? origin;
      const { lat, lon } = offsetPosition(
        previous,
        stepM * Math.sin(headingRad),
        stepM * Math.cos(headingRad),
      );
      states.push({ lat, lon, altM: previous.altM + stepM * leg.gradient, speedMps });
      coveredM += stepM;
    }
    return states;
  };
}

/** Returns the true state at each second, and the totals. */
export function generatePath(scenario: Scenario, origin: PathState, random: Random) {
  const generateLeg = createLegGenerator(scenario, random);
  const truth = { distanceM: 0, ascentM: 0, movingS: 0, bandDistancesM: mapBands(() => 0) };
  const statesByLeg = [[origin]];
  let current = origin;

  for (const leg of scenario.legs) {
    if ('stopS' in leg) {
      statesByLeg.push(Array<PathState>(leg.stopS).fill({ ...current, speedMps: 0 }));
      if (leg.stopS < AUTO_PAUSE_S) truth.movingS += leg.stopS;
    } else {
      const states = generateLeg(current, leg);
      statesByLeg.push(states);
      current = states.at(-1) ?? current;
      truth.distanceM += leg.lengthM;
      truth.ascentM += Math.max(0, leg.lengthM * leg.gradient);
      truth.movingS += states.length;
      truth.bandDistancesM[classifyGradient(leg.gradient)] += leg.lengthM;
    }
  }
  return { states: statesByLeg.flat(), truth };
}
