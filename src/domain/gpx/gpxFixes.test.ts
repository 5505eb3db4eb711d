import {
  buildGpx,
  buildTrackElement,
  GPX_START_MS,
  RECORDING_GPX,
  UNTIMED_GPX,
} from '../../../test/support/fixtures/gpxDocuments';
import { analyzeTrack } from '../track';
import { convertGpxToFixes } from './gpxFixes';
import { parseGpx } from './parseGpx';

const readFixes = (xml: string) => convertGpxToFixes(parseGpx(xml));

test('leaves an unknown vAccM and speedMps null', () => {
  expect(readFixes(RECORDING_GPX)[0]).toMatchObject({ vAccM: null, speedMps: null });
});

test('makes each trkseg a section, oldest first', () => {
  const laterMs = GPX_START_MS + 3_600_000;
  const xml = buildGpx(
    buildTrackElement({ stepCount: 0, startMs: laterMs }) + buildTrackElement({ stepCount: 0 }),
  );

  expect(readFixes(xml)).toMatchObject([
    { timestampMs: GPX_START_MS, sectionIndex: 0 },
    { timestampMs: laterMs, sectionIndex: 1 },
  ]);
});

test('invents no times for a track that has none', () => {
  expect(readFixes(UNTIMED_GPX)).toEqual([]);
});

test('keeps the moving time of five points when one has no time', () => {
  const xml = buildGpx(buildTrackElement({ stepCount: 4 })).replace(
    '<time>2026-06-06T08:00:20.000Z</time>',
    '',
  );

  const fixes = readFixes(xml);

  expect(fixes).toHaveLength(4);
  expect(analyzeTrack(fixes).movingS).toBe(40);
});

test('ignores a rte, whose times say when it was drawn', () => {
  const xml = buildGpx('<rte><rtept lat="54" lon="-3"><time>2026-06-06T08:00:00Z</time></rtept></rte>');

  expect(readFixes(xml)).toEqual([]);
});
