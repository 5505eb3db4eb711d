import { screen } from '@testing-library/react-native';
import { createFakePlatform, type FakePlatform } from '../../../test/fakes/createFakePlatform';
import { buildSavedMap } from '../../../test/support/fixtures/savedMaps';
import { advanceTime, pressButton, renderApp } from '../../../test/support/screens/renderApp';
import { DOWNLOAD_DURATION_MS, storePinnedPlan } from '../../../test/support/services/offlineMaps';

async function navigateToSavedMaps() {
  await pressButton('Settings');
  await pressButton('Saved maps');
}

async function openSavedMaps(platform: FakePlatform) {
  const app = await renderApp(platform);
  await navigateToSavedMaps();
  return app;
}

test('the empty state links to the Dashboard', async () => {
  await openSavedMaps(createFakePlatform());

  await pressButton('Go to my plans');

  expect(screen.getByText('Plan a walk')).toBeVisible();
});

test('shows the size of each map, and the total', async () => {
  await openSavedMaps(
    await storePinnedPlan(buildSavedMap(), buildSavedMap({ id: 'map-2', sizeBytes: 12_500_000 })),
  );

  expect(screen.getByText('16 × 16 km · 12.5 MB')).toBeVisible();
  expect(screen.getByText('42.5 MB')).toBeVisible();
});

test.each([
  ['its renamed plan', 'plan-1', 'Helvellyn'],
  ['its deleted plan', 'deleted-plan', 'Original title'],
])('names a map after %s', async (_description, planId, expectedTitle) => {
  await openSavedMaps(await storePinnedPlan(buildSavedMap({ planId, title: 'Original title' })));

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('marks an incomplete map', async () => {
  await openSavedMaps(await storePinnedPlan(buildSavedMap({ isComplete: false })));

  expect(screen.getByText(/^Partly saved/)).toBeVisible();
});

test('shows a download that a plan started', async () => {
  await renderApp(await storePinnedPlan());
  await pressButton(/^Helvellyn/);
  await pressButton('Save map');
  await pressButton('Back');

  await navigateToSavedMaps();
  await advanceTime(DOWNLOAD_DURATION_MS / 2);

  expect(screen.getByText('50%')).toBeVisible();
});

test('deletes a map after confirmation', async () => {
  const { platform } = await openSavedMaps(await storePinnedPlan(buildSavedMap()));

  await pressButton('Delete the map of Helvellyn');
  await pressButton('Delete map');

  expect(screen.getByText('No saved maps yet')).toBeVisible();
  expect(await platform.offlineMaps!.listMaps()).toEqual([]);
});

test('reports a failed deletion and keeps the map', async () => {
  const { platform } = await openSavedMaps(await storePinnedPlan(buildSavedMap()));
  platform.offlineMaps!.failures.isWriteFailing = true;

  await pressButton('Delete the map of Helvellyn');
  await pressButton('Delete map');

  expect(screen.getByText('That map couldn’t be deleted. Try again.')).toBeOnTheScreen();
  expect(screen.getByText('Helvellyn')).toBeVisible();
});

test('lists the maps on a retry after a failed read', async () => {
  const platform = await storePinnedPlan(buildSavedMap());
  platform.offlineMaps!.failures.isReadFailing = true;
  await openSavedMaps(platform);
  platform.offlineMaps!.failures.isReadFailing = false;

  await pressButton('Try again');

  expect(screen.getByText('Saved 9 January 2027')).toBeVisible();
});

test('shows a loading state while the maps are read', async () => {
  const platform = createFakePlatform();
  platform.offlineMaps!.listingDelayMs = 1000;

  await openSavedMaps(platform);

  expect(screen.getByText('Loading your saved maps…')).toBeVisible();
});

test('explains that a build without a map token has no maps', async () => {
  await openSavedMaps({ ...createFakePlatform(), offlineMaps: null });

  expect(screen.getByText('No maps in this version')).toBeVisible();
});
