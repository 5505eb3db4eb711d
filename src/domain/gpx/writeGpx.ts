import type { TrackPoint } from '../track/trackTypes';
import { convertMarkToWaypoint, type MarkContent } from './gpxMarks';
import type { GpxPoint, GpxWaypoint } from './gpxTypes';
import { removeInvalidCharacters } from './sanitizeText';

export const GPX_CREATOR = 'Fellmark';

const HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${GPX_CREATOR}" xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"
  xmlns:fellmark="urn:fellmark:gpx:1">`;

function escapeText(text: string): string {
  return removeInvalidCharacters(text).replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

/** Returns an element that contains `value` as text, or nothing if `value` is null. */
function writeValue(name: string, value: string | number | null): string {
  if (value === null) return '';
  return `<${name}>${typeof value === 'string' ? escapeText(value) : value}</${name}>`;
}

function writePoint(
  name: string,
  point: Pick<GpxPoint, 'lat' | 'lon' | 'altM' | 'timestampMs'>,
  details: string,
): string {
  // toFixed, because a longitude near Greenwich would otherwise have an exponent, which GPX forbids.
  const position = `lat="${point.lat.toFixed(7)}" lon="${point.lon.toFixed(7)}"`;
  const time = point.timestampMs === null ? null : new Date(point.timestampMs).toISOString();
  return `<${name} ${position}>${writeValue('ele', point.altM)}${writeValue('time', time)}${details}</${name}>`;
}

function writeWaypoint(waypoint: GpxWaypoint): string {
  const details = [
    writeValue('name', waypoint.name),
    writeValue('desc', waypoint.description),
    writeValue('sym', waypoint.symbol),
    writeValue('type', waypoint.type),
  ];
  return writePoint('wpt', waypoint, details.join(''));
}

function writeTrackPoint(point: TrackPoint): string {
  const accuracies = writeValue('fellmark:hAcc', point.hAccM) + writeValue('fellmark:vAcc', point.vAccM);
  const speed = writeValue('gpxtpx:speed', point.speedMps);
  const garminExtension = speed && `<gpxtpx:TrackPointExtension>${speed}</gpxtpx:TrackPointExtension>`;
  return writePoint('trkpt', point, `<extensions>${accuracies}${garminExtension}</extensions>`);
}

function writeSegments(points: TrackPoint[]): string[] {
  const lines: string[] = [];
  points.forEach((point, index) => {
    if (point.sectionIndex !== points[index - 1]?.sectionIndex) lines.push('<trkseg>');
    lines.push(writeTrackPoint(point));
    if (point.sectionIndex !== points[index + 1]?.sectionIndex) lines.push('</trkseg>');
  });
  return lines;
}

/** Returns a GPX 1.1 document with one `wpt` per mark and one `trkseg` per section. */
export function writeGpx(title: string, points: TrackPoint[], marks: MarkContent[]): string {
  const name = writeValue('name', title);
  return [
    HEADER,
    `<metadata>${name}</metadata>`,
    ...marks.map(convertMarkToWaypoint).map(writeWaypoint),
    `<trk>${name}<type>hiking</type>`,
    ...writeSegments(points),
    '</trk>',
    '</gpx>\n',
  ].join('\n');
}
