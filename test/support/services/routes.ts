import { createServices } from '../../../src/services/createServices';
import type { FakePlatform } from '../../fakes/createFakePlatform';
import { buildPlan } from '../fixtures/plans';
import { buildFixesAlong, buildRoute, parsePoints, SUMMIT_AND_BACK } from '../fixtures/routes';
import { storePlans } from './plans';
import { deliverFixes } from './recording';

/** Returns a platform that holds `plan`, with a route through `points`, for its next launch. */
export async function storePlanWithRoute(
  points = SUMMIT_AND_BACK,
  plan = buildPlan(),
): Promise<FakePlatform> {
  const platform = await storePlans(plan);
  await createServices(platform).routes.saveRoute(plan.id, buildRoute(points));
  return platform;
}

/** Delivers a walk along `path`, in the notation of parsePoints, that starts now and goes at 1 m/s. */
export function walkPath(platform: FakePlatform, path: string): Promise<void> {
  return deliverFixes(platform, buildFixesAlong(parsePoints(path), platform.clock.getNowMs()));
}
