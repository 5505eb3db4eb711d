import { GpxError } from './gpxError';
import type { Gpx, GpxPoint, GpxWaypoint } from './gpxTypes';
import { parsePoint, parseWaypoint, type PointElement } from './parsePoint';
import type { XmlHandler } from './readXml';

const POINT_ELEMENTS = new Set(['trkpt', 'rtept', 'wpt']);

/** The values that are read at any depth within a point. All others must be its direct children. */
const EXTENSION_ELEMENTS = new Set(['hAcc', 'vAcc', 'accuracy_horizontal', 'accuracy_vertical', 'speed']);

/** Apps that have no heights write 0 for every point. */
function clearZeroHeights(points: GpxPoint[]): void {
  if (points.some(({ altM }) => altM !== null && altM !== 0)) return;
  for (const point of points) point.altM = null;
}

/** Builds a Gpx from the elements of a GPX 1.0 or 1.1 document. */
export function createGpxCollector(): XmlHandler & { getGpx(): Gpx } {
  const segments: GpxPoint[][] = [];
  const trackSegments: GpxPoint[][] = [];
  const waypoints: GpxWaypoint[] = [];
  const namesByParent = new Map<string | undefined, string>();
  const path: string[] = [];
  let creator: string | null = null;
  let segment: GpxPoint[] = [];
  let point: PointElement | null = null;
  let pointDepth = 0;

  function closePoint(name: string, element: PointElement): void {
    if (name === 'wpt') waypoints.push(parseWaypoint(element));
    else segment.push(parsePoint(element));
    point = null;
  }

  function closeSegment(name: 'trkseg' | 'rte'): void {
    if (segment.length === 0) return;
    clearZeroHeights(segment);
    segments.push(segment);
    if (name === 'trkseg') trackSegments.push(segment);
    segment = [];
  }

  return {
    openElement(name, attributes, lineNumber) {
      if (path.length === 0) {
        if (name !== 'gpx') throw new GpxError({ code: 'notGpx' });
        creator = attributes.creator ?? null;
      } else if (!point && POINT_ELEMENTS.has(name) && !path.includes('extensions')) {
        const { lat, lon } = attributes;
        point = { lineNumber, values: new Map<string, string | undefined>().set('lat', lat).set('lon', lon) };
        pointDepth = path.length;
      }
      path.push(name);
    },

    closeElement(text) {
      const name = path.pop() ?? '';
      if (point && path.length === pointDepth) {
        closePoint(name, point);
      } else if (point) {
        const isChild = path.length === pointDepth + 1;
        if (text && (isChild || EXTENSION_ELEMENTS.has(name))) point.values.set(name, text);
      } else if (name === 'trkseg' || name === 'rte') {
        closeSegment(name);
      } else if (name === 'name' && text && !namesByParent.has(path.at(-1))) {
        namesByParent.set(path.at(-1), text);
      }
    },

    getGpx() {
      clearZeroHeights(waypoints);
      const names = ['trk', 'rte', 'metadata', 'gpx'].map((parent) => namesByParent.get(parent));
      return { creator, name: names.find(Boolean) ?? null, segments, trackSegments, waypoints };
    },
  };
}
