/** Returns uniform values in [0, 1). */
export type Random = () => number;

type GaussMarkovModel = { sigma: number; correlationS: number; whiteSigma?: number };

/** Returns a Mulberry32 generator. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;
  return () => {
    state = (state + 0x6d2b79f5) >>> 0;
    let value = Math.imul(state ^ (state >>> 15), state | 1);
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
    return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Returns a standard normal value (Box-Muller transform). */
export function sampleNormal(random: Random): number {
  return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

/** Returns a function that advances a first-order Gauss-Markov process by 1 s and adds white noise. */
export function createGaussMarkov(random: Random, { sigma, correlationS, whiteSigma = 0 }: GaussMarkovModel) {
  const decay = Math.exp(-1 / correlationS);
  let state = sigma * sampleNormal(random);
  return () => {
    state = decay * state + sigma * Math.sqrt(1 - decay ** 2) * sampleNormal(random);
    return state + whiteSigma * sampleNormal(random);
  };
}
