import { clearZeroAltitudes } from './clearZeroAltitudes';
import { GpxError } from './gpxError';
import type { Gpx, GpxPath, GpxPoint, GpxWaypoint } from './gpxTypes';
import { parsePoint, parseWaypoint, type PointElement } from './parsePoint';
import type { XmlHandler } from './readXml';

const POINT_ELEMENTS = new Set(['trkpt', 'rtept', 'wpt']);

/** The values that are read at any depth within a point. All others must be its direct children. */
const EXTENSION_ELEMENTS = new Set(['hAcc', 'vAcc', 'accuracy_horizontal', 'accuracy_vertical', 'speed']);

const isPathElement = (name: string | undefined) => name === 'trk' || name === 'rte';

/** Builds a Gpx from the elements of a GPX 1.0 or 1.1 document. */
export function createGpxCollector(): XmlHandler & { getGpx(): Gpx } {
  const segments: GpxPoint[][] = [];
  const trackSegments: GpxPoint[][] = [];
  const paths: GpxPath[] = [];
  const waypoints: GpxWaypoint[] = [];
  const namesByParent = new Map<string | undefined, string>();
  const openElements: string[] = [];
  let creator: string | null = null;
  let currentPath: GpxPath = { name: null, segments: [] };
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
    clearZeroAltitudes(segment);
    segments.push(segment);
    currentPath.segments.push(segment);
    if (name === 'trkseg') trackSegments.push(segment);
    segment = [];
  }

  function closePath(): void {
    if (currentPath.segments.length > 0) paths.push(currentPath);
    currentPath = { name: null, segments: [] };
  }

  function addName(parent: string | undefined, text: string): void {
    if (!namesByParent.has(parent)) namesByParent.set(parent, text);
    if (isPathElement(parent)) currentPath.name = text;
  }

  return {
    openElement(name, attributes, lineNumber) {
      if (openElements.length === 0) {
        if (name !== 'gpx') throw new GpxError({ code: 'notGpx' });
        creator = attributes.creator ?? null;
      } else if (!point && POINT_ELEMENTS.has(name) && !openElements.includes('extensions')) {
        const { lat, lon } = attributes;
        point = { lineNumber, values: new Map<string, string | undefined>().set('lat', lat).set('lon', lon) };
        pointDepth = openElements.length;
      }
      openElements.push(name);
    },

    closeElement(text) {
      const name = openElements.pop() ?? '';
      if (point && openElements.length === pointDepth) {
        closePoint(name, point);
      } else if (point) {
        const isChild = openElements.length === pointDepth + 1;
        if (text && (isChild || EXTENSION_ELEMENTS.has(name))) point.values.set(name, text);
      } else if (name === 'trkseg' || name === 'rte') {
        closeSegment(name);
      } else if (name === 'name' && text) {
        addName(openElements.at(-1), text);
      }
      if (isPathElement(name)) closePath();
    },

    getGpx() {
      clearZeroAltitudes(waypoints);
      const names = ['trk', 'rte', 'metadata', 'gpx'].map((parent) => namesByParent.get(parent));
      return { creator, name: names.find(Boolean) ?? null, segments, trackSegments, paths, waypoints };
    },
  };
}
