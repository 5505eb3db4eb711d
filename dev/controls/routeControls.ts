import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { writeGpx } from '../../src/domain/gpx/writeGpx';
import { runTaskSync } from '../../src/domain/incrementalTask';
import { fillDestination } from '../../src/domain/routes/fillDestination';
import type { PlannedRoute } from '../../src/domain/routes/plannedRoute';
import { readGpxRoutes } from '../../src/domain/routes/readGpxRoutes';
import { processFixes } from '../../src/domain/track';
import { offsetCoordinate } from '../../test/support/fixtures/coordinates';
import { buildPlan } from '../../test/support/fixtures/plans';
import type { DevContext, DevControl } from '../menu/devControl';
import { FAIRFIELD_HORSESHOE } from '../samples/sampleRoutes';
import { simulateSampleWalk } from '../samples/simulateSampleWalk';
import type { GpsSimulator } from '../standIns/gpsSimulator';

const DETOUR = { stepCount: 36, stepM: 5, stepDurationMs: 5000 };

/** Returns the line of the walk that "Replay sample walk" plays. */
function buildSampleRoute(): PlannedRoute {
  const { fixes } = simulateSampleWalk(FAIRFIELD_HORSESHOE, { startMs: 0, intervalS: 10, seed: 1 });
  const xml = writeGpx(FAIRFIELD_HORSESHOE.title, processFixes(fixes), []);
  return runTaskSync(readGpxRoutes(xml, 'sample.gpx'))[0]!;
}

export function createRouteControl(
  { platform: { clock }, services }: DevContext,
  gps: GpsSimulator,
): DevControl {
  async function addSamplePlan(): Promise<void> {
    const route = buildSampleRoute();
    const start = startOfHour(clock.getNowMs());
    const plan = buildPlan({
      id: 'sample-fairfield',
      ...fillDestination({ destination: '', destinationCoordinate: null }, route, null),
      startAtMs: start.getTime(),
      dueBackAtMs: addHours(start, 8).getTime(),
    });
    await services.plans.deletePlan(plan.id);
    await services.plans.savePlan(plan.id, plan);
    await services.routes.saveRoute(plan.id, route);
  }

  /** Stops the replay and walks 180 m on `bearingDeg`. */
  async function walkOnBearing(bearingDeg: number): Promise<void> {
    gps.replaySpeed = 0;
    for (let stepIndex = 0; stepIndex < DETOUR.stepCount; stepIndex += 1) {
      clock.shiftNowMs(DETOUR.stepDurationMs);
      gps.position = { ...gps.position, ...offsetCoordinate(gps.position, DETOUR.stepM, bearingDeg) };
      await gps.reportPosition();
    }
  }

  return {
    label: 'Sample route',
    actions: {
      'Plan it for today': addSamplePlan,
      'Stray east': () => walkOnBearing(90),
      'Return west': () => walkOnBearing(270),
    },
  };
}
