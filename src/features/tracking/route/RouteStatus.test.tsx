import { screen } from '@testing-library/react-native';
import { parsePoints, SUMMIT_AND_BACK } from '../../../../test/support/fixtures/routes';
import { returnFromBackground } from '../../../../test/support/screens/pin';
import { runAndFlush } from '../../../../test/support/screens/renderApp';
import { renderTracking } from '../../../../test/support/screens/tracking';
import { TEST_PIN } from '../../../../test/support/services/pin';
import { storePlanWithRoute, walkPath } from '../../../../test/support/services/routes';
import { RouteMap } from '../../../components/shared/map/RouteMap';

const HOUR_MS = 3_600_000;

async function renderWithPath(path: string, routePoints = SUMMIT_AND_BACK) {
  const app = await renderTracking(await storePlanWithRoute(routePoints));
  await runAndFlush(() => walkPath(app.platform, path));
  return app;
}

async function renderLocked() {
  const { platform, services } = await renderWithPath('0,0 0,1500');
  await runAndFlush(() => services.pin.setPin(TEST_PIN));
  await returnFromBackground(platform, HOUR_MS);
}

// A line on the map has no role or label to find it by.
const getPlannedLine = (): unknown => screen.UNSAFE_getByType(RouteMap).props.plannedRoute;

test('draws the planned route', async () => {
  await renderWithPath('0,0 0,100');

  expect(getPlannedLine()).toHaveLength(SUMMIT_AND_BACK.length);
});

test('shows the remaining distance and ascent', async () => {
  await renderWithPath('0,0 0,1500');

  expect(screen.getByLabelText('Distance left: 8.5 km')).toBeVisible();
  expect(screen.getByLabelText('Ascent left: 420 m')).toBeVisible();
});

test('compares the expected finish with sunset and due back', async () => {
  await renderWithPath('0,0 0,1500');

  // 09:25, 144 min by Naismith's rule and 24 min of stops.
  expect(screen.getByLabelText('Expected finish: 12:13')).toBeVisible();
  expect(screen.getByText(/^Before sunset 16:/)).toBeVisible();
  expect(screen.getByText('Before due back 17:00')).toBeVisible();
});

test('counts the whole of a circuit that is joined half-way round', async () => {
  const circuit = parsePoints('0,0,100 0,2500,700 2500,2500,100 2500,0,100 0,0,100');

  await renderWithPath('2500,2500', circuit);

  expect(screen.getByLabelText('Distance left: 10.0 km')).toBeVisible();
  expect(screen.getByLabelText('Ascent left: 600 m')).toBeVisible();
});

test('warns when a long stop puts the finish after sunset and due back', async () => {
  const { platform } = await renderWithPath('0,0 0,1500');

  await returnFromBackground(platform, 5 * HOUR_MS);

  expect(screen.getByText(/^After sunset 16:/)).toBeVisible();
  expect(screen.getByText('After due back 17:00')).toBeVisible();
});

test('warns that ascent is not counted on a route with no altitudes', async () => {
  await renderWithPath('0,0 0,100', parsePoints('0,0 0,3000'));

  expect(screen.getByText('Climb not counted')).toBeVisible();
});

test('off the route, shows its distance and direction', async () => {
  await renderWithPath('0,0 0,500 -180,500');

  expect(screen.getByText('The route is 180 m to the east.')).toBeVisible();
});

test('off the route, shows no remaining stats or expected finish', async () => {
  await renderWithPath('0,0 0,500 -180,500');

  expect(screen.queryAllByLabelText(/^(Distance left|Ascent left|Expected finish)/)).toHaveLength(0);
});

test('off the route, shows no direction from an old fix', async () => {
  const { platform } = await renderWithPath('0,0 0,500 -180,500');

  await returnFromBackground(platform, HOUR_MS);

  expect(screen.getByText('Waiting for GPS to show the way back.')).toBeVisible();
});

test('reports that the route is complete', async () => {
  await renderWithPath('0,0 0,1000', parsePoints('0,0 0,1000'));

  expect(screen.getByText('You’ve reached the end of your route.')).toBeVisible();
});

test('while locked, still shows the remaining distance', async () => {
  await renderLocked();

  expect(screen.getByLabelText('Distance left: 8.5 km')).toBeVisible();
});

test('while locked, shows no contact, destination, planned line or due-back time', async () => {
  await renderLocked();

  expect(screen.queryByText(/Sam|Helvellyn|High Fell|due back|17:00/i)).toBeNull();
  expect(getPlannedLine()).toBeUndefined();
});
