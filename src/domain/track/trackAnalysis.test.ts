import { expectWithin } from '../../../test/support/expectWithin';
import { simulateWalk } from '../../../test/support/simulator/simulateWalk';
import { buildLeg, simulateFixes } from '../../../test/support/simulator/uniformWalks';
import { processFixes } from './fixes/fixProcessor';
import type { LocationFix } from './locationFix';
import { analyzePoints, analyzeRoute, createTrackAnalyzer } from './trackAnalysis';
import type { TrackVertex } from './trackTypes';
import { getProfileThumbnail, getRouteThumbnail } from './vertices/reduceVertices';

const analyzeFixes = (fixes: LocationFix[]) => analyzePoints(processFixes(fixes));

function sumEdgeLengthsM(vertices: TrackVertex[], isIncluded: (vertex: TrackVertex) => boolean): number {
  return vertices
    .slice(1)
    .reduce(
      (sumM, vertex, index) =>
        sumM + (isIncluded(vertex) ? vertex.distanceM - vertices[index]!.distanceM : 0),
      0,
    );
}

test('a walk that is analysed in slices keeps its ends and its summit in the profile', () => {
  const points = processFixes(simulateFixes([buildLeg(5000, 0.1), buildLeg(5000, -0.1)]));
  const analyzer = createTrackAnalyzer();

  for (let index = 0; index < points.length; index += 500)
    analyzer.addPoints(points.slice(index, index + 500));
  const { stats, profile } = analyzer.getAnalysis();

  expect([profile[0]?.distanceM, profile.at(-1)?.distanceM]).toEqual([0, stats.distanceM]);
  expect(profile.map(({ altM }) => altM)).toContain(stats.maxAltM);
});

describe('the lines of a mountain walk', () => {
  const { route, profile, stats } = analyzeFixes(
    simulateWalk({ scenario: 'mountain', noise: 'barometric' }).fixes,
  );

  describe.each([
    { name: 'route', vertices: route, maxCount: 1500 },
    { name: 'profile', vertices: profile, maxCount: 400 },
    { name: 'route thumbnail', vertices: getRouteThumbnail(route), maxCount: 40 },
    { name: 'profile thumbnail', vertices: getProfileThumbnail(profile), maxCount: 40 },
  ])('the $name', ({ vertices, maxCount }) => {
    test(`uses over a third of its ${maxCount} vertices and no more`, () => {
      expect(vertices.length).toBeGreaterThan(maxCount / 3);
      expect(vertices.length).toBeLessThanOrEqual(maxCount);
    });

    test('keeps the highest point', () => {
      expect(vertices.map(({ altM }) => altM)).toContain(stats.maxAltM);
    });

    test('agrees with the band table', () => {
      expect(sumEdgeLengthsM(vertices, ({ band }) => band === 'climbing')).toBeCloseTo(
        stats.bands.climbing.metres,
      );
    });
  });
});

describe('sections', () => {
  const splitWalk = (sectionLengthM: number) =>
    simulateFixes([buildLeg(2999)]).map((fix, index) => ({
      ...fix,
      sectionIndex: Math.floor(index / sectionLengthM),
    }));

  test('a manual pause starts a second line', () => {
    const thumbnail = getRouteThumbnail(analyzeFixes(splitWalk(1500)).route);

    expect(thumbnail.filter(({ isSectionStart }) => isSectionStart)).toHaveLength(2);
  });

  test('a thumbnail keeps its limit when there are more sections than vertices', () => {
    const thumbnail = getRouteThumbnail(analyzeFixes(splitWalk(30)).route);

    expect(thumbnail.length).toBeLessThanOrEqual(40);
  });
});

describe('signal gaps', () => {
  test('5 min without fixes is bridged by a gap edge of the distance walked', () => {
    const fixes = simulateFixes([buildLeg(1000)]).filter((_, second) => second < 400 || second >= 700);

    expectWithin(
      sumEdgeLengthsM(analyzeFixes(fixes).route, ({ isGap }) => isGap),
      300,
      6,
    );
  });

  test('a recording with a fix every 2 min has none', () => {
    const { route } = analyzeFixes(simulateFixes([buildLeg(3000)], { intervalS: 120 }));

    expect(route.filter(({ isGap }) => isGap)).toEqual([]);
  });
});

describe('missing altitudes', () => {
  const simulateClimb = (isMissing: (distanceM: number) => boolean, intervalS = 1) =>
    simulateFixes([buildLeg(1000, 0.2)], { intervalS }).map((fix, index) =>
      isMissing(index * intervalS) ? { ...fix, altM: null } : fix,
    );

  test('a walk with none is level and has no highest point', () => {
    const { stats } = analyzeFixes(simulateClimb(() => true));

    expect(stats).toMatchObject({ ascentM: 0, maxAltM: null, bands: { level: { metres: stats.distanceM } } });
  });

  test('a 300 m stretch is reported and counted as level', () => {
    const analysis = analyzeFixes(simulateClimb((distanceM) => distanceM >= 300 && distanceM < 600));

    expectWithin(analysis.distanceWithoutAltitudeM, 300, 6);
    expect(analysis.stats.bands.level.metres).toBe(analysis.distanceWithoutAltitudeM);
  });

  test('the altitude gained across a stretch still counts as ascent', () => {
    const { stats } = analyzeFixes(simulateClimb((distanceM) => distanceM >= 300 && distanceM < 600));

    expectWithin(stats.ascentM, 200, 1);
  });

  test('a single point is interpolated', () => {
    const { profile } = analyzeFixes(simulateClimb((distanceM) => distanceM === 500, 100));

    expectWithin(profile[5]?.altM, 200, 0.1);
  });
});

test('gives the net altitude change of each band', () => {
  const { bandRiseM } = analyzeFixes(
    simulateFixes([buildLeg(1000, 0.05), buildLeg(1000, 0.2), buildLeg(1000, -0.1)]),
  );

  expectWithin(bandRiseM.rising, 50, 2);
  expectWithin(bandRiseM.climbing, 200, 2);
  expectWithin(bandRiseM.descending, -100, 2);
});

describe('the longest climb', () => {
  test.each([
    { interruption: 'a 10 m dip', leg: buildLeg(100, -0.1), riseM: 290 },
    { interruption: '200 m of level ground', leg: buildLeg(200), riseM: 300 },
    { interruption: 'a 40 m dip', leg: buildLeg(200, -0.2), riseM: 200 },
    { interruption: '1 km of level ground', leg: buildLeg(1000), riseM: 200 },
  ])('is $riseM m when $interruption separates rises of 100 m and 200 m', ({ leg, riseM }) => {
    const { longestClimb } = analyzeFixes(simulateFixes([buildLeg(500, 0.2), leg, buildLeg(1000, 0.2)]));

    expectWithin(longestClimb?.riseM, riseM, 3);
  });
});

describe('the steepest stretch', () => {
  test('is a sustained slope rather than a steeper step', () => {
    const legs = [buildLeg(300), buildLeg(30, 0.6), buildLeg(300), buildLeg(400, 0.3), buildLeg(300, -0.5)];

    const { steepestStretch } = analyzeFixes(simulateFixes(legs));

    expectWithin(steepestStretch?.gradient, 0.3, 0.01);
    expectWithin(steepestStretch?.startDistanceM, 630, 20);
  });
});

test('a flat walk has no longest climb or steepest stretch', () => {
  const analysis = analyzeFixes(simulateWalk({ scenario: 'flat', noise: 'barometric' }).fixes);

  expect(analysis).toMatchObject({ longestClimb: null, steepestStretch: null });
});

describe('a planned route', () => {
  const points = simulateFixes([buildLeg(5000, 0.12), buildLeg(5000, -0.12)], { intervalS: 250 }).map(
    ({ lat, lon, altM }) => ({ lat, lon, altM }),
  );

  test('has a distance, an ascent and a Naismith time', () => {
    const { stats } = analyzeRoute([points]);

    expectWithin(stats.distanceM, 10_000, 1);
    expectWithin(stats.ascentM, 600, 0.1);
    expect(stats.naismithS).toBe(3 * 3600);
  });

  test('has bands but no moving time', () => {
    const { stats } = analyzeRoute([points]);

    expectWithin(stats.bands.climbing.metres, 5000, 1);
    expect(stats).toMatchObject({ movingS: 0, totalS: 0, bands: { climbing: { seconds: 0 } } });
  });

  test('counts nothing between its sections', () => {
    const { stats } = analyzeRoute([points.slice(0, 5), points.slice(10, 15)]);

    expectWithin(stats.distanceM, 2000, 1);
  });
});
