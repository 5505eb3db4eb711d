/** Returns the first of the highest points, or null when none has an altitude. */
export function findHighestPoint<Point extends { altM: number | null }>(points: readonly Point[]) {
  return points.reduce<Point | null>(
    (highest, point) => ((point.altM ?? -Infinity) > (highest?.altM ?? -Infinity) ? point : highest),
    null,
  );
}
