import { GpxError } from '../src/domain/gpx/gpxError';
import { buildGpx, RECORDING_GPX, UNTIMED_GPX } from '../test/support/fixtures/gpxDocuments';
import { formatGpxStats } from './formatGpxStats';

test.each([/distance +1\.1 km/, /ascent +100 m/, /moving time +17 min/])(
  'a recording has the line %s',
  (line) => {
    expect(formatGpxStats(RECORDING_GPX)).toMatch(line);
  },
);

test.each([/distance +1\.1 km/, /moving time +not recorded/])('a planned route has the line %s', (line) => {
  expect(formatGpxStats(UNTIMED_GPX)).toMatch(line);
});

test('a file without points is refused', () => {
  expect(() => formatGpxStats(buildGpx(''))).toThrow(GpxError);
});
