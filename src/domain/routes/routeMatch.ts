// Online Viterbi map matching. Where a route passes a position more than once, each pass in each direction
// is a candidate, and the one with the lowest cost best explains the whole walk. Costs are in metres.
import * as z from 'zod/mini';
import type { Projection } from './routeIndex';

export const candidateSchema = z.object({
  /** Along the route, from its first point. */
  distanceM: z.number(),
  /** The walker is heading for the route's first point. */
  isReversed: z.boolean(),
  costM: z.number(),
});

export type Candidate = z.infer<typeof candidateSchema>;
export type RoutePosition = Omit<Candidate, 'costM'>;

const MAX_PROJECTION_COUNT = 16;

/** The most that one step can cost, which makes a shortcut of any length possible. */
const JUMP_COSTS_M = { forward: 250, backward: 300 };
/** Each metre walked backwards costs two, so the direction changes after 200 m. */
const REVERSAL_COST_M = 400;
/** A step this long ends a diversion or a loss of signal, after which either direction is likely. */
const LONG_STEP = { minLengthM: 200, reversalCostM: 40 };
/** GPS error and the drawing of the route explain an offset up to this, so it costs nothing. */
const OFFSET_TOLERANCE_M = 25;

/** A walker who joins this close to an end of the route is setting off from it. */
const END_ZONE_M = 250;
const INITIAL_COSTS_M = { inEndZone: 100, reversed: 20, wholeRouteSkipped: 10 };

export function getRemainingDistanceM({ distanceM, isReversed }: RoutePosition, lengthM: number): number {
  return isReversed ? distanceM : Math.max(0, lengthM - distanceM);
}

/** Returns both directions of each projection, in ascending order of cost, with the lowest cost as 0. */
function rankCandidates(
  projections: readonly Projection[],
  getCostM: (position: RoutePosition) => number,
): Candidate[] {
  const candidates = projections
    .slice(0, MAX_PROJECTION_COUNT)
    .flatMap(({ distanceM, offsetM }) =>
      [false, true].map((isReversed) => ({
        distanceM,
        isReversed,
        costM: getCostM({ distanceM, isReversed }) + Math.max(0, offsetM - OFFSET_TOLERANCE_M) / 2,
      })),
    )
    .sort((first, second) => first.costM - second.costM);
  const minCostM = candidates[0]?.costM ?? 0;
  return candidates.map((candidate) => ({ ...candidate, costM: candidate.costM - minCostM }));
}

/** Ranks the candidates of a walker's first position on a route of `lengthM`. */
export function createCandidates(projections: readonly Projection[], lengthM: number): Candidate[] {
  return rankCandidates(projections, (position) => {
    const remainingM = getRemainingDistanceM(position, lengthM);
    return (
      (remainingM < Math.min(END_ZONE_M, lengthM / 2) ? INITIAL_COSTS_M.inEndZone : 0) +
      (position.isReversed ? INITIAL_COSTS_M.reversed : 0) +
      (1 - remainingM / lengthM) * INITIAL_COSTS_M.wholeRouteSkipped
    );
  });
}

function getTransitionCostM(from: RoutePosition, to: RoutePosition, stepM: number): number {
  const progressM = (to.distanceM - from.distanceM) * (to.isReversed ? -1 : 1);
  const jumpCostM = progressM > 0 ? JUMP_COSTS_M.forward : JUMP_COSTS_M.backward;
  const mismatchCostM = Math.min(Math.abs(progressM - stepM), jumpCostM);
  if (from.isReversed === to.isReversed) return mismatchCostM;
  return mismatchCostM + (stepM >= LONG_STEP.minLengthM ? LONG_STEP.reversalCostM : REVERSAL_COST_M);
}

/** Ranks the candidates of a position `stepM` from the one that gave `previous`, which must not be empty. */
export function advanceCandidates(
  previous: readonly Candidate[],
  projections: readonly Projection[],
  stepM: number,
): Candidate[] {
  return rankCandidates(projections, (position) =>
    Math.min(...previous.map((from) => from.costM + getTransitionCostM(from, position, stepM))),
  );
}
