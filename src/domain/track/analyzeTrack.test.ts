import { expectWithin } from '../../../test/support/expectWithin';
import { ACCURACY_LIMITS, measureMeanErrors } from '../../../test/support/simulator/accuracy';
import { repeatLegs } from '../../../test/support/simulator/scenarios';
import { simulateWalk } from '../../../test/support/simulator/simulateWalk';
import { buildLeg, simulateFixes } from '../../../test/support/simulator/uniformWalks';
import { formatDuration } from '../format';
import { analyzeTrack } from './analyzeTrack';

describe.each([
  { speed: 'doppler', intervalS: 1 },
  { speed: 'absent', intervalS: 1 },
  { speed: 'doppler', intervalS: 10 },
  { speed: 'absent', intervalS: 10 },
] as const)('with $speed speed and a fix every $intervalS s', (sampling) => {
  test('splits 2 km level and 1 km rising 150 m', () => {
    const { fixes } = simulateWalk({ scenario: 'acceptance-ascent', ...sampling });

    const { ascentM, bands } = analyzeTrack(fixes);

    expectWithin(ascentM, 150, 5);
    expectWithin(bands.level.metres, 2000, 30);
    expectWithin(bands.climbing.metres, 1000, 30);
  });

  test('estimates 3 h 00 min for 10 km with 600 m of ascent', () => {
    const { fixes } = simulateWalk({ scenario: 'acceptance-naismith', ...sampling });

    expect(formatDuration(analyzeTrack(fixes).naismithS)).toBe('3 h 00 min');
  });

  test('excludes the whole of a 60 s stop from moving time', () => {
    const fixes = simulateFixes([buildLeg(200), { stopS: 60 }, buildLeg(200)], sampling);

    expectWithin(analyzeTrack(fixes).movingS, 400, 3);
  });

  test('includes a 40 s stop in moving time', () => {
    const fixes = simulateFixes([buildLeg(200), { stopS: 40 }, buildLeg(200)], sampling);

    expect(analyzeTrack(fixes).movingS).toBe(440);
  });

  test('counts a climb at 0.39 m/s after a stop as moving', () => {
    const fixes = simulateFixes([{ stopS: 60 }, buildLeg(2000, 0.3, 0.39)], sampling);

    const { ascentM, movingS } = analyzeTrack(fixes);

    expectWithin(ascentM, 600, 10);
    expectWithin(movingS, 2000 / 0.39, 60);
  });
});

describe('distance', () => {
  test('counts a walk whose consecutive fixes are under 3 m apart', () => {
    const fixes = simulateFixes([buildLeg(500, 0, 0.5)]);

    expectWithin(analyzeTrack(fixes).distanceM, 500, 3);
  });

  test('adds nothing for movement within 3 m', () => {
    const outAndBack = [0, 180].map((headingDeg) => ({ ...buildLeg(2.5, 0, 0.5), headingDeg }));
    const fixes = simulateFixes(repeatLegs(20, outAndBack), { intervalS: 5 });

    expect(analyzeTrack(fixes).distanceM).toBe(0);
  });

  test('counts nothing across a manual pause', () => {
    const before = simulateFixes([buildLeg(500)], { start: { timestampMs: 0, lat: 54, altM: 100 } });
    const after = simulateFixes([buildLeg(500)], {
      start: { timestampMs: 3_600_000, lat: 54.0225, altM: 300 },
    });

    const stats = analyzeTrack([...before, ...after.map((fix) => ({ ...fix, sectionIndex: 1 }))]);

    expectWithin(stats.distanceM, 1000, 6);
    expect(stats).toMatchObject({ ascentM: 0, movingS: 1000, totalS: 4100 });
  });
});

describe('reported speed', () => {
  test('is ignored when it is 0 while the position moves', () => {
    const fixes = simulateFixes([buildLeg(600)]).map((fix) => ({ ...fix, speedMps: 0 }));

    expect(analyzeTrack(fixes).movingS).toBe(600);
  });

  test('is ignored when it is a walking speed while the position is still', () => {
    const fixes = simulateFixes([{ stopS: 600 }]).map((fix) => ({ ...fix, speedMps: 1.2 }));

    expect(analyzeTrack(fixes).movingS).toBe(0);
  });
});

describe('ascent', () => {
  test.each([999, 1000, 1001, 1002, 1003])(
    'stays under 4 m when %d m of level ground reads ±2 m',
    (lengthM) => {
      const fixes = simulateFixes([buildLeg(lengthM)]).map((fix, index) => ({
        ...fix,
        altM: 298 + 4 * (index % 2),
      }));

      expect(analyzeTrack(fixes).ascentM).toBeLessThan(4);
    },
  );

  test('ignores undulations of under 3 m', () => {
    const fixes = simulateFixes(repeatLegs(5, [buildLeg(100, 0.029), buildLeg(100, -0.029)]));

    expect(analyzeTrack(fixes)).toMatchObject({ ascentM: 0, descentM: 0 });
  });

  test('counts the whole of each rise of over 3 m', () => {
    const terrace = [buildLeg(50, 0.1), buildLeg(100), buildLeg(50, -0.1), buildLeg(100)];
    const fixes = simulateFixes(repeatLegs(10, terrace));

    const { ascentM, descentM } = analyzeTrack(fixes);

    expectWithin(ascentM, 50, 0.5);
    expectWithin(descentM, 50, 0.5);
  });
});

describe.each([30, 60, 120])('with a fix every %d s', (intervalS) => {
  test('keeps the altitude of a sharp summit', () => {
    const fixes = simulateFixes([buildLeg(1200, 0.25), buildLeg(1200, -0.25)], {
      intervalS,
      start: { altM: 600 },
    });

    expectWithin(analyzeTrack(fixes).maxAltM, 900, 2);
  });

  test.each([0.3, 0.5, 1.5])('counts steady walking at %d m/s as moving', (speedMps) => {
    const fixes = simulateFixes([buildLeg(3600 * speedMps, 0, speedMps)], { intervalS, speed: 'absent' });

    expectWithin(analyzeTrack(fixes).movingS, 3600, 60);
  });

  test('excludes a 10 min stop that begins between two fixes', () => {
    const fixes = simulateFixes([buildLeg(1260), { stopS: 600 }, buildLeg(1260)], {
      intervalS,
      speed: 'absent',
    });

    expectWithin(analyzeTrack(fixes).movingS, 2520, 45);
  });
});

test('gives zero totals and no highest point for no fixes', () => {
  expect(analyzeTrack([])).toMatchObject({ distanceM: 0, ascentM: 0, movingS: 0, totalS: 0, maxAltM: null });
});

// The accuracy benchmark covers the other scenarios.
test.each(ACCURACY_LIMITS.filter(({ scenario }) => scenario === 'mountain'))(
  'meets the accuracy limits of the $scenario walk with $noise noise',
  (limits) => {
    const errors = measureMeanErrors(limits);

    expect(errors.filter(({ name, meanError }) => meanError > limits[name])).toEqual([]);
  },
);
