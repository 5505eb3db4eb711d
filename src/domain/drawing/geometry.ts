/** A position on screen, in density-independent pixels from the top left. */
export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

export type Rectangle = Point & Size;

/** Returns the SVG path data of a polyline. */
export function buildPathData(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
