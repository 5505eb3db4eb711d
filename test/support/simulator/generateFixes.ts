import { roundToDecimals } from '../../../src/domain/math';
import type { LocationFix } from '../../../src/domain/track/locationFix';
import { offsetPosition, type PathState } from './generatePath';
import { createGaussMarkov, type Random, sampleNormal } from './random';

/**
 * Each error is a first-order Gauss-Markov process plus white noise; horizontal is per axis.
 * `barometric` matches the drift measured during stops in real exported tracks.
 * `gps` is an uncalibrated model of unfiltered GNSS, noisier than those tracks.
 */
const NOISE_MODELS = {
  gps: {
    horizontal: { sigma: 3, correlationS: 60, whiteSigma: 0.3 },
    vertical: { sigma: 5, correlationS: 75, whiteSigma: 0.5 },
    speedSigmaMps: 0.15,
    spikesPerHour: 6,
    hAccM: 6,
    vAccM: 10,
  },
  barometric: {
    horizontal: { sigma: 2.5, correlationS: 120, whiteSigma: 0.1 },
    vertical: { sigma: 1.3, correlationS: 90, whiteSigma: 0.1 },
    speedSigmaMps: 0.15,
    spikesPerHour: 3,
    hAccM: 5,
    vAccM: 3,
  },
  none: {
    horizontal: { sigma: 0, correlationS: 1, whiteSigma: 0 },
    vertical: { sigma: 0, correlationS: 1, whiteSigma: 0 },
    speedSigmaMps: 0,
    spikesPerHour: 0,
    hAccM: 5,
    vAccM: 3,
  },
};

export type NoiseName = keyof typeof NOISE_MODELS;

const NO_SPIKE = { endIndex: 0, eastM: 0, northM: 0, altM: 0, accuracyM: 0 };

/** A spike lasts 1 to 8 s. About one in five reports hAccM <= 30 and passes the accuracy filter. */
function sampleSpike(random: Random, startIndex: number, verticalSigmaM: number): typeof NO_SPIKE {
  const accuracyM = 10 + 70 * random();
  return {
    endIndex: startIndex + 1 + Math.floor(8 * random()),
    eastM: 0.6 * accuracyM * sampleNormal(random),
    northM: 0.6 * accuracyM * sampleNormal(random),
    altM: 3 * verticalSigmaM * sampleNormal(random),
    accuracyM,
  };
}

/** Returns one fix with measurement error for each state, 1 s apart from `startMs`. */
export function generateFixes(
  states: readonly PathState[],
  startMs: number,
  noise: NoiseName,
  random: Random,
): LocationFix[] {
  const model = NOISE_MODELS[noise];
  const sampleEastErrorM = createGaussMarkov(random, model.horizontal);
  const sampleNorthErrorM = createGaussMarkov(random, model.horizontal);
  const sampleAltitudeErrorM = createGaussMarkov(random, model.vertical);
  let spike = NO_SPIKE;

  return states.map((state, index) => {
    if (index >= spike.endIndex) spike = NO_SPIKE;
    if (random() < model.spikesPerHour / 3600) spike = sampleSpike(random, index, model.vertical.sigma);
    const { lat, lon } = offsetPosition(
      state,
      sampleEastErrorM() + spike.eastM,
      sampleNorthErrorM() + spike.northM,
    );
    return {
      timestampMs: startMs + index * 1000,
      lat: roundToDecimals(lat, 8),
      lon: roundToDecimals(lon, 8),
      altM: roundToDecimals(state.altM + sampleAltitudeErrorM() + spike.altM, 2),
      hAccM: roundToDecimals(model.hAccM + spike.accuracyM, 1),
      vAccM: spike === NO_SPIKE ? model.vAccM : 3 * model.vAccM,
      speedMps: roundToDecimals(Math.abs(state.speedMps + model.speedSigmaMps * sampleNormal(random)), 2),
    };
  });
}
