import { expectWithin } from '../../../test/support/expectWithin';
import { repeatLegs } from '../../../test/support/simulator/scenarios';
import { simulateWalk } from '../../../test/support/simulator/simulateWalk';
import { buildLeg, simulateFixes } from '../../../test/support/simulator/uniformWalks';
import { analyzeTrack } from './analyzeTrack';

describe('a stop', () => {
  test.each([0, null])('counts no drift of 25 m when hAccM is 20 and speedMps is %p', (speedMps) => {
    const drift = [0, 180].map((headingDeg) => ({ ...buildLeg(25), headingDeg }));
    const fixes = simulateFixes(repeatLegs(30, drift)).map((fix) => ({ ...fix, hAccM: 20, speedMps }));

    expect(analyzeTrack(fixes)).toMatchObject({ distanceM: 0, movingS: 0 });
  });

  test.each([1, 10, 15])('is excluded when no fix arrives during it, at one every %d s', (intervalS) => {
    const legs = [buildLeg(300), { stopS: 60 }, buildLeg(300)];
    const gaps = [{ startS: 301, durationS: 60 }];
    const { fixes } = simulateWalk({ scenario: { legs, gaps, isUniform: true }, intervalS });

    expectWithin(analyzeTrack(fixes).movingS, 600, 3);
  });
});

describe('a slow climb', () => {
  test('counts as moving when hAccM is 25', () => {
    const fixes = simulateFixes([buildLeg(1000, 0.3, 0.3), buildLeg(200)]).map((fix) => ({
      ...fix,
      hAccM: 25,
    }));

    expectWithin(analyzeTrack(fixes).movingS, 1000 / 0.3 + 200, 3);
  });

  test('counts up to a finish that comes during an automatic pause', () => {
    const fixes = simulateFixes([buildLeg(100), buildLeg(15, 0.3, 0.25)], { intervalS: 5 });

    expectWithin(analyzeTrack(fixes).distanceM, 115, 1);
  });
});

describe('a scramble', () => {
  test('counts as moving although it covers 3 m a minute', () => {
    const fixes = simulateFixes([buildLeg(200), buildLeg(60, 2.5, 0.05), buildLeg(200)]);

    expectWithin(analyzeTrack(fixes).movingS, 1600, 45);
  });

  test('is in the climbing band when it ends the walk within 20 m', () => {
    const fixes = simulateFixes([buildLeg(200), buildLeg(15, 3, 0.05)]);

    expect(analyzeTrack(fixes).bands.climbing.metres).toBeGreaterThanOrEqual(20);
  });

  test('counts a 60 m pinnacle within 12 m of its foot, to the 18 m that ends a pause', () => {
    const descent = { ...buildLeg(12, -5, 0.04), headingDeg: 180 };
    const fixes = simulateFixes([buildLeg(200), buildLeg(12, 5, 0.04), descent, buildLeg(200)]);

    expectWithin(analyzeTrack(fixes).ascentM, 60, 18);
  });
});

describe('speed', () => {
  const walk = buildLeg(1000);

  test('a drive is not counted, slow lanes included', () => {
    const drive = [buildLeg(10_000, 0, 25), { stopS: 60 }, buildLeg(3000, 0.1, 10), { stopS: 60 }];

    const { distanceM, ascentM } = analyzeTrack(simulateFixes([walk, ...drive, walk], { intervalS: 5 }));

    expectWithin(distanceM, 2000, 6);
    expect(ascentM).toBe(0);
  });

  test('a drive with the phone switched off is not counted', () => {
    const legs = [walk, { stopS: 4400 }, buildLeg(25_000, 0, 25), { stopS: 60 }];
    const gaps = [{ startS: 1001, durationS: 5400 }];
    const { fixes } = simulateWalk({ scenario: { legs, gaps, isUniform: true } });

    expectWithin(analyzeTrack(fixes).distanceM, 1000, 3);
  });

  test('a descent at 6 m/s is counted across a signal gap', () => {
    const gaps = [{ startS: 100, durationS: 240 }];
    const { fixes } = simulateWalk({ scenario: { legs: [buildLeg(3000, -0.2, 6)], gaps, isUniform: true } });

    expectWithin(analyzeTrack(fixes).distanceM, 3000, 3);
  });
});

test.each([60, 125])('fixes %d m apart add no dip or gentle slope at the foot of a climb', (intervalS) => {
  const fixes = simulateFixes([buildLeg(1500), buildLeg(1500, 0.15)], { intervalS });

  const stats = analyzeTrack(fixes.map((fix) => ({ ...fix, vAccM: 10 })));

  expect(stats).toMatchObject({ descentM: 0, bands: { level: { metres: expect.closeTo(1500, 0) } } });
});

test.each([0, 180])('a walk across longitude %d keeps its distance', (meridianDeg) => {
  const fixes = simulateFixes([{ ...buildLeg(1000), headingDeg: 90 }], {
    start: { lon: meridianDeg - 0.005 },
  });

  const stats = analyzeTrack(fixes.map((fix) => ({ ...fix, lon: ((fix.lon + 180) % 360) - 180 })));

  expectWithin(stats.distanceM, 1000, 3);
});

test('a single fix gives a highest point and no distance', () => {
  const fixes = simulateFixes([], { start: { altM: 978 } });

  expect(analyzeTrack(fixes)).toMatchObject({ distanceM: 0, movingS: 0, maxAltM: 978 });
});
