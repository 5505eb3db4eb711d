import { expectWithin } from '../../../test/support/expectWithin';
import { simulateWalk } from '../../../test/support/simulator/simulateWalk';
import { buildLeg, simulateFixes } from '../../../test/support/simulator/uniformWalks';
import { analyzeTrack } from './analyzeTrack';
import { createFixProcessor, processFixes } from './fixes/fixProcessor';
import { createLiveAnalyzer } from './liveAnalyzer';
import type { LocationFix } from './locationFix';

function getSnapshotAfter(fixes: LocationFix[]) {
  const analyzer = createLiveAnalyzer();
  analyzer.addPoints(createFixProcessor().addFixes(fixes));
  return analyzer.getSnapshot();
}

function listSnapshots(fixes: LocationFix[]) {
  const analyzer = createLiveAnalyzer();
  return processFixes(fixes).map((point) => {
    analyzer.addPoints([point]);
    return analyzer.getSnapshot();
  });
}

describe.each(['doppler', 'absent'] as const)('with %s speed', (speed) => {
  test.each([
    [false, 'walking', []],
    [false, 'standing for 40 s', [{ stopS: 40 }]],
    [true, 'standing for 60 s', [{ stopS: 60 }]],
    [true, 'moving 5 m during a stop', [{ stopS: 60 }, buildLeg(5), { stopS: 10 }]],
    [false, 'leaving a stop at 1 m/s', [{ stopS: 60 }, buildLeg(16)]],
    [true, 'climbing 15 m from a stop at 0.3 m/s', [{ stopS: 60 }, buildLeg(15, 0.3, 0.3)]],
    [false, 'climbing 25 m from a stop at 0.3 m/s', [{ stopS: 60 }, buildLeg(25, 0.3, 0.3)]],
  ])('isAutoPaused is %s after %s', (isAutoPaused, _situation, legs) => {
    const fixes = simulateFixes([buildLeg(200), ...legs], { speed });

    expect(getSnapshotAfter(fixes).isAutoPaused).toBe(isAutoPaused);
  });
});

test('the live band follows a change of slope within 80 m', () => {
  const snapshot = getSnapshotAfter(simulateFixes([buildLeg(600), buildLeg(80, 0.15)]));

  expect(snapshot.band).toBe('climbing');
  expectWithin(snapshot.gradient, 0.15, 0.03);
});

describe('point by point on a mountain with satellite altitudes', () => {
  const { fixes } = simulateWalk({ scenario: 'mountain', noise: 'gps' });
  const snapshots = listSnapshots(fixes);

  test.each(['distanceM', 'ascentM', 'movingS', 'naismithS'] as const)('%s never decreases', (field) => {
    const values = snapshots.map(({ stats }) => stats[field]);

    expect(values.filter((value, index) => value < (values[index - 1] ?? 0))).toEqual([]);
  });

  test.each([
    ['distanceM', 10],
    ['ascentM', 5],
    ['movingS', 45],
  ] as const)('the last %s is within %d of the finished walk', (field, tolerance) => {
    expectWithin(snapshots.at(-1)?.stats[field], analyzeTrack(fixes)[field], tolerance);
  });

  test('the route never exceeds 1,500 vertices', () => {
    expect(Math.max(...snapshots.map(({ route }) => route.length))).toBeLessThanOrEqual(1500);
  });
});

test('there is no live band in the first 20 m', () => {
  const snapshot = getSnapshotAfter(simulateFixes([buildLeg(19, 0.2)]));

  expect(snapshot).toMatchObject({ band: null, gradient: null });
});

test('the live band does not reach back across a manual pause', () => {
  const fixes = simulateFixes([buildLeg(210, 0.2)]).map((fix, index) => ({
    ...fix,
    sectionIndex: Math.floor(index / 200),
  }));

  expect(getSnapshotAfter(fixes).band).toBeNull();
});

test('the altitude is that of the latest point', () => {
  const snapshot = getSnapshotAfter(simulateFixes([buildLeg(500, 0.1)], { start: { altM: 300 } }));

  expectWithin(snapshot.altM, 350, 0.5);
});

test('the snapshot keeps its identity until a point is added', () => {
  const analyzer = createLiveAnalyzer();
  const snapshot = analyzer.getSnapshot();

  analyzer.addPoints([]);

  expect(analyzer.getSnapshot()).toBe(snapshot);
});

test('the route runs from the start to the latest point', () => {
  const { route, stats } = getSnapshotAfter(simulateWalk({ scenario: 'mountain' }).fixes);

  expect([route[0]?.distanceM, route.at(-1)?.distanceM]).toEqual([0, stats.distanceM]);
});
