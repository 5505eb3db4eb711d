import { classifyGradient } from './bands';
import {
  copyPipelineState,
  createPipelineState,
  createWalkPipeline,
  getPipelineStats,
} from './stages/pipeline';
import { MIN_SEGMENT_LENGTH_M } from './stages/segment';
import type { LiveTrack, TrackPoint, TrackVertex } from './trackTypes';
import { reduceRoute } from './vertices/reduceVertices';
import { getSegmentVertices } from './vertices/segmentVertices';

const LIVE_GRADIENT_LENGTH_M = 80;

/** The route reaches this size within the first hour, so later snapshots cost no more. */
const MAX_CLOSED_VERTEX_COUNT = 700;
const REDUCED_VERTEX_COUNT = 450;
/** Never reduced, because the live gradient reads them: they span over 80 m at the 3 m minimum step. */
const RECENT_VERTEX_COUNT = 30;

export type LiveAnalyzer = {
  addPoints: (points: readonly TrackPoint[]) => void;
  /** Returns the same object until more points are added. */
  getSnapshot: () => LiveTrack;
};

function limitRoute(route: TrackVertex[]): TrackVertex[] {
  if (route.length <= MAX_CLOSED_VERTEX_COUNT) return route;
  return reduceRoute(route.slice(0, -RECENT_VERTEX_COUNT), REDUCED_VERTEX_COUNT).concat(
    route.slice(-RECENT_VERTEX_COUNT),
  );
}

function getLiveGradient(route: readonly TrackVertex[]): number | null {
  const latestFirst = route.slice(-RECENT_VERTEX_COUNT).reverse();
  const [end] = latestFirst;
  if (!end || end.altM === null) return null;
  let gradient: number | null = null;
  for (const { altM, distanceM, isSectionStart } of latestFirst) {
    if (altM === null) break;
    const lengthM = end.distanceM - distanceM;
    if (lengthM >= MIN_SEGMENT_LENGTH_M) gradient = (end.altM - altM) / lengthM;
    if (isSectionStart || lengthM >= LIVE_GRADIENT_LENGTH_M) break;
  }
  return gradient;
}

/** Analyses a walk as it is recorded, in bounded memory and at a constant cost for each point. */
export function createLiveAnalyzer(): LiveAnalyzer {
  const state = createPipelineState();
  let closedRoute: TrackVertex[] = [];
  let snapshot: LiveTrack | null = null;
  const pipeline = createWalkPipeline(state, (segment) => closedRoute.push(...getSegmentVertices(segment)));

  /** Finishes a copy of the walk, so that the figures include what the stages still buffer. */
  function buildSnapshot(): LiveTrack {
    const finalState = copyPipelineState(state);
    const route = closedRoute.slice();
    createWalkPipeline(finalState, (segment) => route.push(...getSegmentVertices(segment))).flush();
    const gradient = getLiveGradient(route);
    return {
      stats: getPipelineStats(finalState),
      isAutoPaused: state.pause.isPaused,
      band: gradient === null ? null : classifyGradient(gradient),
      gradient,
      altM: route.at(-1)?.altM ?? null,
      route,
    };
  }

  return {
    addPoints(points) {
      if (points.length === 0) return;
      points.forEach(pipeline.push);
      closedRoute = limitRoute(closedRoute);
      snapshot = null;
    },
    getSnapshot() {
      snapshot ??= buildSnapshot();
      return snapshot;
    },
  };
}
