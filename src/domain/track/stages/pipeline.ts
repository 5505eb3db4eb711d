import { type GradientBand, mapBands } from '../bands';
import { calculateNaismithS } from '../naismith';
import { createSink, type Stage } from '../stage';
import type { BandStat, TrackPoint, TrackStats } from '../trackTypes';
import { createAscentStage, createAscentState } from './ascentStage';
import { createDistanceStage, createDistanceState } from './distanceStage';
import { createGroupingStage, createGroupingState } from './groupingStage';
import { createInterpolationStage, createInterpolationState } from './interpolationStage';
import { createMotionStage, createMotionState } from './motionStage';
import { createPauseStage, createPauseState } from './pauseStage';
import type { MovingPoint } from './sample';
import type { Segment } from './segment';
import { createSegmentStage, createSegmentState } from './segmentStage';
import { createSmoothingStage, createSmoothingState } from './smoothingStage';

type SegmentListener = (segment: Segment) => void;

type Endpoints = { first: TrackPoint | null; last: TrackPoint | null };

/** The state of every stage, as plain data whose size does not grow with the walk. */
export function createPipelineState() {
  const endpoints: Endpoints = { first: null, last: null };
  const bands: Record<GradientBand, BandStat> = mapBands(() => ({ metres: 0, seconds: 0 }));
  return {
    endpoints,
    motion: createMotionState(),
    pause: createPauseState(),
    distance: createDistanceState(),
    interpolation: createInterpolationState(),
    grouping: createGroupingState(),
    smoothing: createSmoothingState(),
    ascent: createAscentState(),
    segment: createSegmentState(),
    bands,
  };
}

type PipelineState = ReturnType<typeof createPipelineState>;

/** Returns a state that can be flushed without affecting `state`. */
export function copyPipelineState(state: PipelineState): PipelineState {
  const { pause, interpolation, grouping, smoothing, segment } = state;
  return {
    endpoints: { ...state.endpoints },
    motion: { ...state.motion },
    pause: { ...pause, pendingSteps: pause.pendingSteps.slice() },
    distance: { ...state.distance },
    interpolation: { ...interpolation, pendingSamples: interpolation.pendingSamples.slice() },
    grouping: { ...grouping, samples: grouping.samples.slice() },
    smoothing: { samples: smoothing.samples.slice() },
    ascent: { ...state.ascent },
    segment: { ...segment, samples: segment.samples.slice() },
    bands: { ...state.bands },
  };
}

/** Chains the stages that need no timestamps, which walks and planned routes share. */
export function createTerrainPipeline(state: PipelineState, onSegment?: SegmentListener): Stage<MovingPoint> {
  const bandTotals = createSink<Segment>((segment) => {
    const { metres, seconds } = state.bands[segment.band];
    state.bands[segment.band] = { metres: metres + segment.lengthM, seconds: seconds + segment.movingS };
    onSegment?.(segment);
  });
  const segmentStage = createSegmentStage(state.segment, bandTotals);
  const ascentStage = createAscentStage(state.ascent, segmentStage);
  const smoothingStage = createSmoothingStage(state.smoothing, ascentStage);
  const groupingStage = createGroupingStage(state.grouping, smoothingStage);
  const interpolationStage = createInterpolationStage(state.interpolation, groupingStage);
  return createDistanceStage(state.distance, interpolationStage);
}

/** Chains every stage, and flushes them between sections so that nothing across a manual pause counts. */
export function createWalkPipeline(state: PipelineState, onSegment?: SegmentListener): Stage<TrackPoint> {
  const { endpoints } = state;
  const pauseStage = createPauseStage(state.pause, createTerrainPipeline(state, onSegment));
  const firstStage = createMotionStage(state.motion, pauseStage);
  return {
    push(point) {
      const { last } = endpoints;
      if (!last) endpoints.first = point;
      else if (last.sectionIndex !== point.sectionIndex) firstStage.flush();
      endpoints.last = point;
      firstStage.push(point);
    },
    flush: firstStage.flush,
  };
}

/** Reads the totals of a flushed pipeline. */
export function getPipelineStats(state: PipelineState): TrackStats {
  const { first, last } = state.endpoints;
  const { distanceM } = state.distance;
  const { ascentM, descentM, maxAltM } = state.ascent;
  return {
    distanceM,
    ascentM,
    descentM,
    maxAltM,
    movingS: state.pause.movingS,
    totalS: first && last ? (last.timestampMs - first.timestampMs) / 1000 : 0,
    naismithS: calculateNaismithS(distanceM, ascentM),
    bands: state.bands,
  };
}
