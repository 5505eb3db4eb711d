import { mapBands } from './bands';
import {
  createPipelineState,
  createTerrainPipeline,
  createWalkPipeline,
  getPipelineStats,
} from './stages/pipeline';
import type { Segment } from './stages/segment';
import { getStepLengthM } from './stepMeasures';
import { findLongestClimb, findSteepestStretch } from './stretches';
import type { RoutePoint, TrackAnalysis, TrackPoint, TrackStats } from './trackTypes';
import { reduceProfile, reduceRoute } from './vertices/reduceVertices';
import { getSegmentVertices } from './vertices/segmentVertices';

const MAX_ROUTE_VERTEX_COUNT = 1500;
const MAX_PROFILE_VERTEX_COUNT = 400;

function buildAnalysis(stats: TrackStats, segments: readonly Segment[]): TrackAnalysis {
  const vertices = segments.flatMap(getSegmentVertices);
  const bandRiseM = mapBands(() => 0);
  let distanceWithoutAltitudeM = 0;
  for (const { band, riseM, lengthM } of segments) {
    if (riseM === null) distanceWithoutAltitudeM += lengthM;
    else bandRiseM[band] += riseM;
  }
  return {
    stats,
    route: reduceRoute(vertices, MAX_ROUTE_VERTEX_COUNT),
    profile: reduceProfile(vertices, MAX_PROFILE_VERTEX_COUNT),
    distanceWithoutAltitudeM,
    bandRiseM,
    longestClimb: findLongestClimb(segments),
    steepestStretch: findSteepestStretch(segments),
  };
}

/** Analyses a whole walk whose points arrive in slices. getAnalysis ends the walk. */
export function createTrackAnalyzer() {
  const state = createPipelineState();
  const segments: Segment[] = [];
  const pipeline = createWalkPipeline(state, (segment) => segments.push(segment));
  return {
    addPoints(points: readonly TrackPoint[]) {
      points.forEach(pipeline.push);
    },
    getAnalysis(): TrackAnalysis {
      pipeline.flush();
      return buildAnalysis(getPipelineStats(state), segments);
    },
  };
}

/** Analyses a whole walk from its stored points. */
export function analyzePoints(points: readonly TrackPoint[]): TrackAnalysis {
  const analyzer = createTrackAnalyzer();
  analyzer.addPoints(points);
  return analyzer.getAnalysis();
}

/** Analyses a planned route. It has no times, so movingS, totalS and the band seconds are 0. */
export function analyzeRoute(sections: readonly (readonly RoutePoint[])[]): TrackAnalysis {
  const state = createPipelineState();
  const segments: Segment[] = [];
  const pipeline = createTerrainPipeline(state, (segment) => segments.push(segment));
  sections.forEach((section, sectionIndex) => {
    section.forEach(({ lat, lon, altM }, index) => {
      const point = { timestampMs: 0, lat, lon, altM, hAccM: 0, vAccM: null, speedMps: null, sectionIndex };
      const stepM = getStepLengthM(section[index - 1] ?? point, point);
      pipeline.push({ point, movingS: 0, isGap: false, stepM });
    });
    pipeline.flush();
  });
  return buildAnalysis(getPipelineStats(state), segments);
}
