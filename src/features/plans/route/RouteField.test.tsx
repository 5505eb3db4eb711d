import { screen } from '@testing-library/react-native';
import type { FakePlatform } from '../../../../test/fakes/createFakePlatform';
import { buildPickedFile } from '../../../../test/fakes/fakeFiles';
import { buildGpx } from '../../../../test/support/fixtures/gpxDocuments';
import { buildRouteElement, parsePoints, SUMMIT_AND_BACK } from '../../../../test/support/fixtures/routes';
import { enterPin, returnFromBackground } from '../../../../test/support/screens/pin';
import {
  advanceTime,
  pressAndroidBack,
  pressButton,
  renderApp,
  runAndFlush,
} from '../../../../test/support/screens/renderApp';
import { TEST_PIN } from '../../../../test/support/services/pin';
import { storePlans } from '../../../../test/support/services/plans';
import { storePlanWithRoute } from '../../../../test/support/services/routes';

const HIGH_FELL = buildRouteElement(SUMMIT_AND_BACK);
const LOW_MOOR = buildRouteElement(parsePoints('9000,0 9000,4000'), 'Low Moor');

async function openNewPlan() {
  const app = await renderApp(await storePlans());
  await pressButton('Plan a walk');
  return app;
}

async function openStoredRouteMenu() {
  const app = await renderApp(await storePlanWithRoute());
  await pressButton(/^Helvellyn/);
  await pressButton('Edit plan');
  await pressButton(/^High Fell/);
  return app;
}

async function chooseFile({ files }: FakePlatform, content: string) {
  files.pickedFile = buildPickedFile('route.gpx', buildGpx(content));
  await pressButton(/^(Attach a GPX route|Choose another file)/);
  await advanceTime(100);
}

async function attachRoute(platform: FakePlatform, content: string) {
  await chooseFile(platform, content);
  await pressButton('Attach route');
}

test('an attached route names the plan and is saved with it', async () => {
  const { platform } = await openNewPlan();
  await attachRoute(platform, HIGH_FELL);

  await pressButton('Save plan');
  await pressButton(/^High Fell/);

  expect(screen.getByLabelText('Distance: 10.0 km')).toBeVisible();
});

test('one tap uses the suggested due-back time', async () => {
  const { platform } = await openNewPlan();
  await attachRoute(platform, HIGH_FELL);

  await pressButton(/^Use it/);

  // 09:00, 3 h of walking, 30 min of stops and 30 min to spare.
  expect(screen.getByRole('button', { name: /^Due back:.*13:00/ })).toBeVisible();
});

test('the walker chooses among the routes of a file', async () => {
  const { platform } = await openNewPlan();
  await chooseFile(platform, HIGH_FELL + LOW_MOOR);

  await pressButton('Low Moor, 4.0 km · no heights');

  expect(screen.getByLabelText('Where')).toHaveDisplayValue('Low Moor');
});

test('a route without altitudes warns that its estimate excludes ascent', async () => {
  const { platform } = await openNewPlan();

  await attachRoute(platform, LOW_MOOR);

  expect(screen.getByText(/no heights, so its time leaves out the climb/)).toBeVisible();
});

test('a file with no route is rejected with the reason', async () => {
  const { platform } = await openNewPlan();

  await chooseFile(platform, '<wpt lat="54" lon="-3"/>');

  expect(screen.getByText(/^It has only 1 waypoint/)).toBeOnTheScreen();
});

test('an unsaved route survives the PIN lock', async () => {
  const { platform, services } = await openNewPlan();
  await runAndFlush(() => services.pin.setPin(TEST_PIN));
  await attachRoute(platform, HIGH_FELL);

  await returnFromBackground(platform, 600_000);
  await enterPin(TEST_PIN);

  expect(screen.getByText('10.0 km · 600 m of ascent')).toBeVisible();
});

test('a route that cannot be stored is reported, and stays in the editor', async () => {
  const { platform, services } = await openNewPlan();
  await attachRoute(platform, HIGH_FELL);
  jest.spyOn(services.routes, 'saveRoute').mockRejectedValue(new Error('disk is full'));

  await pressButton('Save plan');

  expect(screen.getByText(/^The plan was saved, but not its route/)).toBeOnTheScreen();
  expect(screen.getByText('10.0 km · 600 m of ascent')).toBeVisible();
});

test('another file replaces the stored route', async () => {
  const { platform } = await openStoredRouteMenu();

  await attachRoute(platform, LOW_MOOR);
  await pressButton('Save plan');

  expect(screen.getByLabelText('Distance: 4.0 km')).toBeVisible();
});

test('saving deletes a removed route', async () => {
  await openStoredRouteMenu();

  await pressButton('Remove route');
  await pressButton('Save plan');
  await pressButton('Edit plan');

  expect(screen.getByText('Attach a GPX route')).toBeVisible();
});

test('discarding the changes keeps a removed route', async () => {
  await openStoredRouteMenu();
  await pressButton('Remove route');

  await pressAndroidBack();
  await pressButton('Discard changes');

  expect(screen.getByLabelText('Distance: 10.0 km')).toBeVisible();
});
