import type { Coordinate } from './coordinate';

type Edge = { from: Coordinate; to: Coordinate };

/** The edges of one or more polygons that do not overlap. */
type Outline = Edge[];

/** Converts closed GeoJSON rings of [lon, lat] pairs. */
export function createOutline(rings: number[][][]): Outline {
  return rings.flatMap((ring) => {
    const vertices = ring.map(([lon = NaN, lat = NaN]) => ({ lat, lon }));
    return vertices.flatMap((from, index) => {
      const to = vertices[index + 1];
      return to ? [{ from, to }] : [];
    });
  });
}

/** Ray casting: a point is inside when a ray due east of it crosses an odd number of edges. */
export function isInsideOutline({ lat, lon }: Coordinate, outline: Outline): boolean {
  let isInside = false;
  for (const { from, to } of outline) {
    if (from.lat > lat === to.lat > lat) continue;
    const crossingLon = from.lon + ((lat - from.lat) / (to.lat - from.lat)) * (to.lon - from.lon);
    if (crossingLon > lon) isInside = !isInside;
  }
  return isInside;
}
