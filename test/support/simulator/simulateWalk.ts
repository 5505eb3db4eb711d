import type { LocationFix } from '../../../src/domain/track/locationFix';
import { TEST_START_MS } from '../testTime';
import { generateFixes, type NoiseName } from './generateFixes';
import { generatePath, type GroundTruth } from './generatePath';
import { createRandom } from './random';
import { type Scenario, type ScenarioName, SCENARIOS } from './scenarios';

const DEFAULT_START = { timestampMs: TEST_START_MS, lat: 54.4541, lon: -3.2117, altM: 100 };

export type SimulationOptions = {
  scenario: ScenarioName | Scenario;
  seed?: number;
  /** Whole seconds between fixes. */
  intervalS?: number;
  noise?: NoiseName;
  /** With 'absent', every speedMps is null. */
  speed?: 'doppler' | 'absent';
  start?: Partial<typeof DEFAULT_START>;
};

/**
 * Simulates a hill walk with known ground truth. The path and the noise are generated at 1 Hz and then
 * subsampled, so one seed gives the same walk at every intervalS.
 */
export function simulateWalk(options: SimulationOptions): { fixes: LocationFix[]; truth: GroundTruth } {
  const { seed = 1, intervalS = 1, noise = 'none', speed = 'doppler' } = options;
  const scenario: Scenario =
    typeof options.scenario === 'string' ? SCENARIOS[options.scenario] : options.scenario;
  const { timestampMs, ...origin } = { ...DEFAULT_START, ...options.start };
  const random = createRandom(seed);
  const { states, truth } = generatePath(scenario, { ...origin, speedMps: 0 }, random);

  const isInGap = (second: number) =>
    scenario.gaps?.some(({ startS, durationS }) => second >= startS && second < startS + durationS);
  const isSampled = (second: number) => second % intervalS === 0 || second === states.length - 1;
  const fixes = generateFixes(states, timestampMs, noise, random)
    .filter((_, second) => isSampled(second) && !isInGap(second))
    .map((fix) => (speed === 'absent' ? { ...fix, speedMps: null } : fix));
  return { fixes, truth };
}
