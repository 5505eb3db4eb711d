import * as fc from 'fast-check';
import { buildGpx, buildTrackElement } from '../../../test/support/fixtures/gpxDocuments';
import { GpxError, type GpxProblem } from './gpxError';
import type { Gpx, GpxPoint } from './gpxTypes';
import { parseGpx } from './parseGpx';

/** Its first point is on line 4. */
const VALID_XML = buildGpx(buildTrackElement({ stepCount: 3 }));

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };

/** Returns the result or the problem, and rethrows anything other than a GpxError. */
function tryParseGpx(xml: string): { gpx?: Gpx; problem?: GpxProblem } {
  try {
    return { gpx: parseGpx(xml) };
  } catch (error) {
    if (error instanceof GpxError) return { problem: error.problem };
    throw error;
  }
}

test.each([
  ['kml', '<?xml version="1.0"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"></kml>'],
  ['tcx', '<?xml version="1.0"?><TrainingCenterDatabase></TrainingCenterDatabase>'],
  ['html', '<!DOCTYPE html><html><body>Sign in<br></body></html>'],
  ['fit', '\x0e\x10\x43\x08\x78\x06\x09\x00.FIT\x40'],
  ['zip', 'PK\x03\x04\x14\x00'],
])('recognises a file in %s format', (format, text) => {
  expect(tryParseGpx(text).problem).toEqual({ code: 'otherFormat', format });
});

test.each([
  ['white space', 'empty', ' \n'],
  ['CSV', 'notGpx', 'lat,lon\n54.5,-3.2'],
  ['another XML root', 'notGpx', '<svg></svg>'],
  ['UTF-16 decoded as UTF-8', 'utf16', Buffer.from(`\ufeff${VALID_XML}`, 'utf16le').toString('utf8')],
])('rejects %s as %s', (_, code, text) => {
  expect(tryParseGpx(text).problem).toEqual({ code });
});

test('reports the line of a mismatched tag', () => {
  const xml = VALID_XML.replace('</ele>', '</height>');

  expect(tryParseGpx(xml).problem).toEqual({ code: 'malformed', lineNumber: 4 });
});

test.each([
  ['lat', '54.560000', '90.1'],
  ['lat', '54.560000', '54,56'],
  ['lat', '54.560000', ''],
  ['lon', '-3.17', '-180.1'],
  ['ele', '100', '328 ft'],
  ['time', '2026-06-06T08:00:00.000Z', '01/02/2026 08:00'],
  ['time', '2026-06-06T08:00:00.000Z', '2026-13-06T08:00:00Z'],
])('rejects %s changed from "%s" to "%s"', (field, original, value) => {
  const xml = VALID_XML.replace(original, value);

  expect(tryParseGpx(xml).problem).toEqual({ code: 'invalidValue', lineNumber: 4, field, value });
});

test('reports a file cut at any offset as truncated', () => {
  const property = fc.property(fc.integer({ min: 1, max: VALID_XML.length - 1 }), (length) => {
    expect(tryParseGpx(VALID_XML.slice(0, length)).problem).toEqual({ code: 'truncated' });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('gives an altered file either a GpxError or valid points', () => {
  const insertions = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom('<', '>', '&', '"', '-', '9', 'e999', '<!--', '<![CDATA[', '</trkseg>', '&#0;'),
  );
  const edits = fc.tuple(fc.nat(VALID_XML.length), fc.nat(8), insertions);
  const isValidPoint = ({ lat, lon, altM, timestampMs }: GpxPoint) =>
    Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && [altM ?? 0, timestampMs ?? 0].every(Number.isFinite);
  const property = fc.property(edits, ([offset, deleteCount, text]) => {
    const { gpx } = tryParseGpx(VALID_XML.slice(0, offset) + text + VALID_XML.slice(offset + deleteCount));

    expect((gpx?.segments.flat() ?? []).filter((point) => !isValidPoint(point))).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
