import {
  buildGpx,
  buildTrackElement,
  GPX_START_MS,
  RECORDING_GPX,
  UNTIMED_GPX,
} from '../../../test/support/fixtures/gpxDocuments';
import { runTaskSync } from '../incrementalTask';
import { analyzeTrack } from '../track';
import { convertGpxToFixes } from './gpxFixes';
import { readGpxRecording } from './gpxRecording';
import { parseGpx } from './parseGpx';

const LONG_GPX = buildGpx(buildTrackElement({ stepCount: 4500 }));

const createTask = (xml: string) => readGpxRecording(xml, () => 'id');
const readRecording = (xml: string) => runTaskSync(createTask(xml));

/** The waypoint is beside step 50 of the track. */
const readMark = (content: string) =>
  readRecording(buildGpx(`<wpt lat="54.565" lon="-3.171">${content}</wpt>${buildTrackElement()}`)).marks[0];

test('calculates the stats of the recording', () => {
  const { stats } = readRecording(RECORDING_GPX).walk;

  expect(stats).toMatchObject({
    distanceM: expect.closeTo(1112, 0),
    ascentM: expect.closeTo(100, 0),
    movingS: 1000,
  });
});

test('gives the same stats in slices as in one pass', () => {
  const expectedStats = analyzeTrack(convertGpxToFixes(parseGpx(LONG_GPX)));

  expect(readRecording(LONG_GPX).walk.stats).toEqual(expectedStats);
});

test('never decreases its progress between stages', () => {
  const fractions = [...createTask(LONG_GPX)];

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
});

test.each([
  ['an empty name', '', 'Morning walk'],
  ['a name on two lines', 'Cat\n  Bells', 'Cat Bells'],
  ['a name over 80 characters', `${'a'.repeat(79)}🏔`, 'a'.repeat(79)],
])('derives the title from %s', (_, name, expected) => {
  expect(readRecording(buildGpx(buildTrackElement({ name }))).walk.title).toBe(expected);
});

test.each([
  ['<name>Skiddaw</name><sym>Summit</sym>', { type: 'summit', text: 'Skiddaw' }],
  ['<name>Cairn</name><desc>Turn left</desc>', { type: 'note', text: 'Cairn\nTurn left' }],
  ['<name>Cairn</name><desc>Cairn by the tarn</desc>', { type: 'note', text: 'Cairn by the tarn' }],
  ['', { type: 'note', text: null }],
])('converts the waypoint "%s" to a mark', (content, expected) => {
  expect(readMark(content)).toMatchObject(expected);
});

test('gives a waypoint without a time that of the nearest point', () => {
  expect(readMark('')?.timestampMs).toBe(GPX_START_MS + 50 * 10_000);
});

test.each([
  ['only waypoints', 'noSegments', buildGpx('<wpt lat="54" lon="-3"/>')],
  ['no times', 'noTimes', UNTIMED_GPX],
  ['one timed point', 'noTimes', UNTIMED_GPX.replace('</ele>', '</ele><time>2026-06-06T08:00:00Z</time>')],
  ['the synthetic times of a course', 'noTimes', buildGpx(buildTrackElement({ stepDurationMs: 50 }))],
  ['one point', 'noDistance', buildGpx(buildTrackElement({ stepCount: 0 }))],
  [
    '1,001 waypoints',
    'tooManyWaypoints',
    buildGpx('<wpt lat="54" lon="-3"/>'.repeat(1001) + buildTrackElement()),
  ],
])('rejects a file with %s as %s', (_, code, xml) => {
  expect(() => readRecording(xml)).toThrow(code);
});
