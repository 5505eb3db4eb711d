import type { Coordinate } from '../../src/domain/geo/coordinate';
import { getBearingDeg, getDistanceM } from '../../src/domain/geo/distance';
import { fromGridPoint } from '../../src/domain/geo/nationalGrid';
import { findMinItem, interpolateValue } from '../../src/domain/math';
import type { Mark } from '../../src/domain/walks/walk';
import type { Leg } from '../../test/support/simulator/scenarios';
import { simulateWalk } from '../../test/support/simulator/simulateWalk';
import type { SampleRoute, SampleWaypoint } from './sampleRoutes';

type GroundPoint = Coordinate & { altM: number };

const STEP_LENGTH_M = 50;

export function convertWaypoint([eastingHm, northingHm, altM]: SampleWaypoint): GroundPoint {
  return { ...fromGridPoint({ eastingM: eastingHm * 100, northingM: northingHm * 100 }), altM };
}

/** Joins two points with a path that winds and undulates. The waves vanish at both ends. */
function buildWindingLegs(from: GroundPoint, to: GroundPoint, phaseRad: number): Leg[] {
  const distanceM = getDistanceM(from, to);
  const stepCount = Math.ceil(distanceM / STEP_LENGTH_M);
  const path = Array.from({ length: stepCount + 1 }, (_, stepIndex) => {
    const fraction = stepIndex / stepCount;
    const getWave = (wavelengthM: number) =>
      Math.sin(Math.PI * fraction) * Math.sin(phaseRad + (2 * Math.PI * fraction * distanceM) / wavelengthM);
    return {
      lat: interpolateValue(from.lat, to.lat, fraction) + 0.0002 * getWave(530),
      lon: interpolateValue(from.lon, to.lon, fraction) + 0.0007 * getWave(940) + 0.0002 * getWave(260),
      altM: interpolateValue(from.altM, to.altM, fraction) + (distanceM / 100) * getWave(780),
    };
  });
  return path.slice(1).map((end, stepIndex) => {
    const start = path[stepIndex]!;
    const lengthM = getDistanceM(start, end);
    return { lengthM, gradient: (end.altM - start.altM) / lengthM, headingDeg: getBearingDeg(start, end) };
  });
}

/** Simulates a circuit of `route` with a phone's noise. `seed` varies the path and the pace. */
export function simulateSampleWalk(
  { waypoints }: SampleRoute,
  options: { startMs: number; intervalS: number; seed: number },
) {
  const { startMs, intervalS, seed } = options;
  const routePoints = waypoints.map(convertWaypoint);
  const legs = waypoints.flatMap(([, , , stop], index) => [
    ...(stop ? [{ stopS: stop.durationMin * 60 }] : []),
    ...buildWindingLegs(
      routePoints[index]!,
      routePoints[(index + 1) % routePoints.length]!,
      seed + 2 * index,
    ),
  ]);
  const { fixes } = simulateWalk({
    scenario: { legs, isUniform: true, paceFactor: 0.9 + 0.05 * (seed % 5) },
    start: { ...routePoints[0], timestampMs: startMs },
    noise: 'barometric',
    intervalS,
    seed,
  });

  const marks = waypoints.flatMap(([, , , stop], index): Partial<Mark>[] => {
    if (!stop) return [];
    const { timestampMs, lat, lon, altM } = findMinItem(fixes, (fix) =>
      getDistanceM(fix, routePoints[index]!),
    );
    return [{ type: stop.type, text: stop.text ?? null, timestampMs, lat, lon, altM }];
  });
  return { fixes, marks };
}
