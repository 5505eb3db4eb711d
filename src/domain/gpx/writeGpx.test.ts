import * as fc from 'fast-check';
import { simulateWalk } from '../../../test/support/simulator/simulateWalk';
import { runTaskSync } from '../incrementalTask';
import { analyzePoints, processFixes } from '../track';
import { MARK_TYPES } from '../walks/walk';
import type { MarkContent } from './gpxMarks';
import { readGpxRecording } from './gpxRecording';
import { parseGpx } from './parseGpx';
import { writeGpx } from './writeGpx';

const { fixes } = simulateWalk({ scenario: 'acceptance-ascent', noise: 'gps', speed: 'doppler' });

/** Two sections, either side of a manual pause. */
const POINTS = processFixes([
  ...fixes.slice(0, 600),
  ...fixes.slice(-900).map((fix) => ({ ...fix, sectionIndex: 1 })),
]);

const MARK: MarkContent = {
  type: 'gate',
  text: null,
  lat: 54.45412,
  lon: -3.21167,
  altM: 312.5,
  timestampMs: Date.UTC(2027, 0, 8, 10),
};

const readRecording = (xml: string) => runTaskSync(readGpxRecording(xml, () => 'id'));

describe('importing an exported walk', () => {
  test('gives the same points', () => {
    expect(readRecording(writeGpx('Tryfan', POINTS, [])).points).toEqual(POINTS);
  });

  test('gives the same stats', () => {
    expect(readRecording(writeGpx('Tryfan', POINTS, [])).walk.stats).toEqual(analyzePoints(POINTS).stats);
  });

  test('keeps the points of a drive, which filtering again would take for jumps', () => {
    const legs = [
      { lengthM: 200, gradient: 0 },
      { lengthM: 2000, gradient: 0, speedMps: 28 },
    ];
    const points = processFixes(simulateWalk({ scenario: { legs, isUniform: true } }).fixes);

    expect(readRecording(writeGpx('Tryfan', points, [])).points).toEqual(points);
  });

  test.each(MARK_TYPES)('keeps a %s mark', (type) => {
    const marks = [{ ...MARK, type }];

    expect(readRecording(writeGpx('Tryfan', POINTS, marks)).marks).toMatchObject(marks);
  });

  test.each(['Gate', 'Locked.\nUse the stile 50 m to the left, by the rowan', '</desc> & ]]> 🐑'])(
    'keeps the mark text %j',
    (text) => {
      const marks = [{ ...MARK, text }];

      expect(readRecording(writeGpx('Tryfan', POINTS, marks)).marks).toMatchObject(marks);
    },
  );
});

test.each([`Tom & Jo's <3 / "Pike"`, 'Sgùrr 🏔', '&amp; ]]>'])('keeps the title %s as text', (title) => {
  expect(parseGpx(writeGpx(title, [], [])).name).toBe(title);
});

test('omits the characters that XML forbids', () => {
  expect(parseGpx(writeGpx('Try\x00\x1bfan\ud83c', [], [])).name).toBe('Tryfan');
});

test('writes well-formed XML for any text', () => {
  const codeUnit = fc.oneof(fc.nat(0x7f), fc.nat(0xffff)).map((code) => String.fromCharCode(code));
  const property = fc.property(fc.string({ unit: codeUnit }), (text) => {
    expect(parseGpx(writeGpx(text, [], [{ ...MARK, text }])).waypoints).toHaveLength(1);
  });

  fc.assert(property, { seed: 20270108, numRuns: 300 });
});

test('writes a longitude near Greenwich without an exponent', () => {
  expect(writeGpx('Greenwich', [], [{ ...MARK, lon: 2e-7 }])).toContain('lon="0.0000002"');
});
