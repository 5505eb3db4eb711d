import type { Walk } from '../walks/walk';

/**
 * Returns the walk that was under way at the midpoint of `importedWalk`. Comparing times rather than
 * points also finds the same outing recorded by a watch, or trimmed and saved again by another app.
 */
export function findDuplicateWalk(walks: Walk[], importedWalk: Walk): Walk | undefined {
  const midpointMs = (importedWalk.startedAtMs + importedWalk.endedAtMs) / 2;
  return walks.find(({ startedAtMs, endedAtMs }) => startedAtMs <= midpointMs && midpointMs <= endedAtMs);
}
