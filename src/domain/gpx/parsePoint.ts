import { MAX_ALTITUDE_M, MIN_ALTITUDE_M } from '../track/fixes/fixValidity';
import { GpxError, type GpxField } from './gpxError';
import type { GpxPoint, GpxWaypoint } from './gpxTypes';

/** A `trkpt`, `rtept` or `wpt`: its `lat`, its `lon` and the text of its descendants, by local name. */
export type PointElement = { lineNumber: number; values: Map<string, string | undefined> };

const MAX_ABSOLUTE_VALUES = { lat: 90, lon: 180 };

/** Captures the date, the time, and the hours and minutes of the zone offset. */
const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

function createValueError({ lineNumber, values }: PointElement, field: GpxField): GpxError {
  return new GpxError({ code: 'invalidValue', lineNumber, field, value: values.get(field) ?? '' });
}

function parseDegrees(element: PointElement, field: 'lat' | 'lon'): number {
  const text = element.values.get(field)?.trim();
  const degrees = Number(text);
  if (text && Math.abs(degrees) <= MAX_ABSOLUTE_VALUES[field]) return degrees;
  throw createValueError(element, field);
}

function parseAltM(element: PointElement): number | null {
  const text = element.values.get('ele');
  if (!text || text === 'NaN') return null;
  const altM = Number(text);
  if (Number.isNaN(altM)) throw createValueError(element, 'ele');
  return altM >= MIN_ALTITUDE_M && altM <= MAX_ALTITUDE_M ? altM : null;
}

function parseTimestampMs(element: PointElement): number | null {
  const text = element.values.get('time');
  if (!text) return null;
  const match = TIME_PATTERN.exec(text);
  if (!match) throw createValueError(element, 'time');
  // GPX defines a time without a zone as UTC, whereas Date.parse would take it as local.
  const timestampMs = Date.parse(`${match[1]}T${match[2]}${match[3] ?? '+00'}:${match[4] ?? '00'}`);
  if (Number.isNaN(timestampMs)) throw createValueError(element, 'time');
  // Route planners write the epoch, or year 1, for an unknown time.
  return timestampMs > 0 ? timestampMs : null;
}

export function parsePoint(element: PointElement): GpxPoint {
  const { values } = element;
  const point: GpxPoint = {
    lat: parseDegrees(element, 'lat'),
    lon: parseDegrees(element, 'lon'),
    timestampMs: parseTimestampMs(element),
    altM: parseAltM(element),
  };
  // Fellmark and Apple Health write hAcc and vAcc; OpenTracks writes the longer names.
  const hAccM = Number(values.get('hAcc') ?? values.get('accuracy_horizontal'));
  const vAccM = Number(values.get('vAcc') ?? values.get('accuracy_vertical'));
  const speedMps = Number(values.get('speed'));
  if (isMeasurement(hAccM)) point.hAccM = hAccM;
  if (isMeasurement(vAccM)) point.vAccM = vAccM;
  if (isMeasurement(speedMps)) point.speedMps = speedMps;
  return point;
}

/** Extensions follow no one schema, so a value that is negative or not a number is unknown, not an error. */
function isMeasurement(value: number): boolean {
  return value >= 0 && Number.isFinite(value);
}

export function parseWaypoint(element: PointElement): GpxWaypoint {
  const { values } = element;
  return {
    ...parsePoint(element),
    name: values.get('name') ?? null,
    description: values.get('desc') ?? null,
    symbol: values.get('sym') ?? null,
    type: values.get('type') ?? null,
  };
}
