/** A position on screen, in density-independent pixels from the top left. */
export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

export type Rectangle = Point & Size;

export type Range = { min: number; max: number };

/** Returns null when `values` is empty. */
export function getRange(values: readonly number[]): Range | null {
  if (values.length === 0) return null;
  return {
    min: values.reduce((min, value) => Math.min(min, value)),
    max: values.reduce((max, value) => Math.max(max, value)),
  };
}

/** Returns the relative position of `value`: 0 at `min`, 1 at `max`, and 0 when the two are equal. */
export function getFraction(value: number, { min, max }: Range): number {
  return max === min ? 0 : (value - min) / (max - min);
}

/** Returns the SVG path data of a polyline. */
export function buildPathData(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
