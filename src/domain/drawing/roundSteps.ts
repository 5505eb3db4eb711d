// A round step is 1, 2 or 5 times a power of ten. Every `value` and `step` must be positive.
import type { Range } from '../math';

const getPowerOfTen = (value: number) => 10 ** Math.floor(Math.log10(value));

export function roundUpToStep(value: number): number {
  const power = getPowerOfTen(value);
  return power * ([1, 2, 5].find((factor) => factor * power >= value) ?? 10);
}

export function roundDownToStep(value: number): number {
  const power = getPowerOfTen(value);
  return power * ([5, 2].find((factor) => factor * power <= value) ?? 1);
}

/** Returns the number of decimals that the multiples of a round `step` need. */
export function getDecimalCount(step: number): number {
  return Math.max(0, -Math.floor(Math.log10(step)));
}

/** Returns the multiples of `step` from `min` to `max` inclusive, in ascending order. */
export function listMultiples(step: number, { min, max }: Range): number[] {
  const firstFactor = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstFactor + 1;
  return Array.from({ length }, (_, index) => (firstFactor + index) * step);
}
