import type { GradientBand } from '../track/bands';

/** The fields of a TrackVertex that describe the edge ending at it. Thumbnails omit the optional ones. */
export type EdgeEnd = { isSectionStart: boolean; band?: GradientBand; isGap?: boolean };

/** Consecutive edges that are drawn alike. It has at least two vertices. */
type Polyline<Vertex> = { band: GradientBand; isGap: boolean; vertices: Vertex[] };

/** Splits a track wherever its band or signal changes. No polyline joins two sections. */
export function splitIntoPolylines<Vertex extends EdgeEnd>(vertices: readonly Vertex[]): Polyline<Vertex>[] {
  const polylines: Polyline<Vertex>[] = [];
  vertices.forEach((vertex, index) => {
    const previous = vertices[index - 1];
    if (!previous || vertex.isSectionStart) return;

    const { band = 'level', isGap = false } = vertex;
    const polyline = polylines.at(-1);
    if (polyline?.vertices.at(-1) === previous && polyline.band === band && polyline.isGap === isGap) {
      polyline.vertices.push(vertex);
    } else {
      polylines.push({ band, isGap, vertices: [previous, vertex] });
    }
  });
  return polylines;
}
