import { buildVertices } from '../../../test/support/fixtures/trackVertices';
import { selectDrawnRoute } from './selectDrawnRoute';

test.each([
  { drawnM: 0, liveM: 3, expectedM: 3 },
  { drawnM: 5000, liveM: 5009, expectedM: 5000 },
  { drawnM: 5000, liveM: 5010, expectedM: 5010 },
  { drawnM: 40_000, liveM: 40_029, expectedM: 40_000 },
  { drawnM: 40_000, liveM: 40_030, expectedM: 40_030 },
])('draws $expectedM m when $drawnM m is drawn and $liveM m is walked', ({ drawnM, liveM, expectedM }) => {
  const route = selectDrawnRoute(
    buildVertices({}, { distanceM: drawnM }),
    buildVertices({}, { distanceM: liveM }),
  );

  expect(route.at(-1)?.distanceM).toBe(expectedM);
});
