import { classifyGradient } from './bands';
import { calculateNaismithS } from './naismith';
import {
  copyPipelineState,
  createPipelineState,
  createWalkPipeline,
  getPipelineStats,
} from './stages/pipeline';
import type { LiveTrack, TrackPoint, TrackStats, TrackVertex } from './trackTypes';
import { reduceRoute } from './vertices/reduceVertices';
import { getSegmentVertices } from './vertices/segmentVertices';

/** The route reaches this size within the first hour, so later snapshots cost no more. */
const MAX_CLOSED_VERTEX_COUNT = 700;
const REDUCED_VERTEX_COUNT = 450;
/** Never reduced, because the map is zoomed in on them. */
const RECENT_VERTEX_COUNT = 30;

function limitRoute(route: TrackVertex[]): TrackVertex[] {
  if (route.length <= MAX_CLOSED_VERTEX_COUNT) return route;
  return reduceRoute(route.slice(0, -RECENT_VERTEX_COUNT), REDUCED_VERTEX_COUNT).concat(
    route.slice(-RECENT_VERTEX_COUNT),
  );
}

/** The latest altitudes are smoothed again as more arrive, which must not make the ascent on screen fall. */
function keepPeakAscent(stats: TrackStats, peakAscentM: number): TrackStats {
  const ascentM = Math.max(stats.ascentM, peakAscentM);
  return { ...stats, ascentM, naismithS: calculateNaismithS(stats.distanceM, ascentM) };
}

/** Analyses a walk as it is recorded, in bounded memory and at a constant cost for each point. */
export function createLiveAnalyzer() {
  const state = createPipelineState();
  let closedRoute: TrackVertex[] = [];
  let snapshot: LiveTrack | null = null;
  let peakAscentM = 0;
  const pipeline = createWalkPipeline(state, (segment) => closedRoute.push(...getSegmentVertices(segment)));

  /** Finishes a copy of the walk, so that the stats include what the stages still buffer. */
  function buildSnapshot(): LiveTrack {
    const finalState = copyPipelineState(state);
    // These steps may turn out to be the start of a pause, and would then have to be taken back.
    finalState.pause.pendingSteps = [];
    const route = closedRoute.slice();
    createWalkPipeline(finalState, (segment) => route.push(...getSegmentVertices(segment))).flush();
    const stats = keepPeakAscent(getPipelineStats(finalState), peakAscentM);
    peakAscentM = stats.ascentM;
    const end = route.at(-1);
    const gradient = end?.gradient ?? null;
    return {
      stats,
      isAutoPaused: state.pause.isPaused,
      band: gradient === null ? null : classifyGradient(gradient),
      gradient,
      altM: end?.altM ?? null,
      route,
    };
  }

  return {
    addPoints(points: readonly TrackPoint[]): void {
      if (points.length === 0) return;
      points.forEach(pipeline.push);
      closedRoute = limitRoute(closedRoute);
      snapshot = null;
    },
    /** Returns the same object until more points are added. */
    getSnapshot(): LiveTrack {
      snapshot ??= buildSnapshot();
      return snapshot;
    },
  };
}
