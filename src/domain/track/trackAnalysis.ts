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
import type { RoutePoint, TrackAnalysis, TrackPoint, TrackStats, TrackVertex } from './trackTypes';
import { reduceProfile, reduceRoute } from './vertices/reduceVertices';
import { getSegmentVertices } from './vertices/segmentVertices';

const MAX_ROUTE_VERTEX_COUNT = 1500;
const MAX_PROFILE_VERTEX_COUNT = 400;

/** Collects the segments of a track and derives from them all that its stats do not hold. */
function createSegmentCollector() {
  const segments: Segment[] = [];
  let drawnSegmentCount = 0;
  let route: TrackVertex[] = [];
  let profile: TrackVertex[] = [];

  /** Extends the route and the profile, at a cost that depends only on the segments added since the last call. */
  function updateVertices() {
    const vertices = segments.slice(drawnSegmentCount).flatMap(getSegmentVertices);
    drawnSegmentCount = segments.length;
    route = reduceRoute(route.concat(vertices), MAX_ROUTE_VERTEX_COUNT);
    profile = reduceProfile(profile.concat(vertices), MAX_PROFILE_VERTEX_COUNT);
  }

  function buildAnalysis(stats: TrackStats, pointCount: number): TrackAnalysis {
    updateVertices();
    const bandRiseM = mapBands(() => 0);
    let distanceWithoutAltitudeM = 0;
    for (const { band, riseM, lengthM } of segments) {
      if (riseM === null) distanceWithoutAltitudeM += lengthM;
      else bandRiseM[band] += riseM;
    }
    return {
      stats,
      pointCount,
      route,
      profile,
      distanceWithoutAltitudeM,
      bandRiseM,
      longestClimb: findLongestClimb(segments),
      steepestStretch: findSteepestStretch(segments),
    };
  }

  return { addSegment: (segment: Segment) => void segments.push(segment), updateVertices, buildAnalysis };
}

/** Analyses a whole walk whose points arrive in slices. getAnalysis ends the walk. */
export function createTrackAnalyzer() {
  const state = createPipelineState();
  const collector = createSegmentCollector();
  const pipeline = createWalkPipeline(state, collector.addSegment);
  let pointCount = 0;
  return {
    addPoints(points: readonly TrackPoint[]) {
      // Reducing the previous slice now leaves only the last one to getAnalysis.
      collector.updateVertices();
      points.forEach(pipeline.push);
      pointCount += points.length;
    },
    getAnalysis(): TrackAnalysis {
      pipeline.flush();
      return collector.buildAnalysis(getPipelineStats(state), pointCount);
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
  const collector = createSegmentCollector();
  const pipeline = createTerrainPipeline(state, collector.addSegment);
  sections.forEach((section, sectionIndex) => {
    section.forEach(({ lat, lon, altM }, index) => {
      const point = { timestampMs: 0, lat, lon, altM, hAccM: 0, vAccM: null, speedMps: null, sectionIndex };
      const stepM = getStepLengthM(section[index - 1] ?? point, point);
      pipeline.push({ point, movingS: 0, isGap: false, stepM });
    });
    pipeline.flush();
  });
  return collector.buildAnalysis(getPipelineStats(state), sections.flat().length);
}
