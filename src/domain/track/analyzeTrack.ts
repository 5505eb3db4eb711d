import { processFixes } from './fixes/fixProcessor';
import type { LocationFix } from './locationFix';
import { createPipelineState, createWalkPipeline, getPipelineStats } from './stages/pipeline';
import type { TrackStats } from './trackTypes';

/** Returns the stats of a whole recording, through the same stages as live recording. */
export function analyzeTrack(fixes: readonly LocationFix[]): TrackStats {
  const state = createPipelineState();
  const pipeline = createWalkPipeline(state);
  processFixes(fixes).forEach(pipeline.push);
  pipeline.flush();
  return getPipelineStats(state);
}
