import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { buildSavedMap } from '../../../test/support/fixtures/savedMaps';
import { DOWNLOAD_DURATION_MS } from '../../../test/support/services/offlineMaps';
import type { SavedMap } from '../../domain/offlineMaps/savedMap';
import { createOfflineMapService } from './offlineMapService';
import { POLL_INTERVAL_MS, STALL_TIMEOUT_MS } from './pollDownload';

const REQUEST = { planId: 'plan-1', title: 'New map', bounds: buildSavedMap().bounds };

async function loadService(...maps: SavedMap[]) {
  const platform = createFakePlatform();
  const tileStore = platform.offlineMaps!;
  await Promise.all(maps.map(tileStore.storeMap));
  const service = createOfflineMapService({ platform });
  await service.loadMaps();
  const listStoredTitles = async () => (await tileStore.listMaps()).map(({ title }) => title);
  return { platform, tileStore, service, listStoredTitles };
}

test('a completed download replaces the earlier map of its own plan only', async () => {
  const otherMap = buildSavedMap({ id: 'map-2', planId: 'plan-2', title: 'Catbells' });
  const { service, listStoredTitles } = await loadService(buildSavedMap(), otherMap);

  void service.saveMap(REQUEST);
  await jest.runAllTimersAsync();

  expect(await listStoredTitles()).toEqual(['Catbells', 'New map']);
});

test('a failed download leaves only the earlier map', async () => {
  const { service, tileStore, listStoredTitles } = await loadService(buildSavedMap());
  tileStore.downloadBehavior = 'error';

  void service.saveMap(REQUEST);
  await jest.runAllTimersAsync();

  expect(await listStoredTitles()).toEqual(['Helvellyn']);
});

test('a cancelled download leaves only the earlier map', async () => {
  const { service, listStoredTitles } = await loadService(buildSavedMap());
  void service.saveMap(REQUEST);
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  service.cancelDownload(service.store.getState().downloads[0]!.id);
  await jest.runAllTimersAsync();

  expect(await listStoredTitles()).toEqual(['Helvellyn']);
});

test('a download can start immediately after a cancellation', async () => {
  const { service } = await loadService();
  const firstOutcome = service.saveMap(REQUEST);
  service.cancelDownload(service.store.getState().downloads[0]!.id);

  const secondOutcome = service.saveMap(REQUEST);
  await jest.runAllTimersAsync();

  expect([await firstOutcome, await secondOutcome]).toEqual(['cancelled', 'saved']);
});

test('a repeated request starts no second download', async () => {
  const { service } = await loadService();

  void service.saveMap(REQUEST);
  void service.saveMap(REQUEST);

  expect(service.store.getState().downloads).toHaveLength(1);
});

test('a download continues after a short loss of connection', async () => {
  const { service, platform } = await loadService();
  const outcome = service.saveMap(REQUEST);
  platform.network.isConnected = false;
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS / 2);

  platform.network.isConnected = true;
  await jest.runAllTimersAsync();

  expect(await outcome).toBe('saved');
});

test.each([
  [true, 'failed'],
  [false, 'offline'],
])('a stalled download with isConnected %s times out as %s', async (isConnected, expectedOutcome) => {
  const { service, platform, tileStore } = await loadService();
  tileStore.downloadBehavior = 'stall';
  const outcome = service.saveMap(REQUEST);

  platform.network.isConnected = isConnected;
  await jest.advanceTimersByTimeAsync(DOWNLOAD_DURATION_MS + STALL_TIMEOUT_MS);

  expect(await outcome).toBe(expectedOutcome);
});

test('a download that cannot start fails', async () => {
  const { service, tileStore } = await loadService();
  tileStore.failures.isWriteFailing = true;

  expect(await service.saveMap(REQUEST)).toBe('failed');
});

test('a download interrupted by process death is listed as incomplete', async () => {
  const { service, platform } = await loadService();
  void service.saveMap(REQUEST);
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  const relaunchedService = createOfflineMapService({ platform });
  await relaunchedService.loadMaps();

  expect(relaunchedService.store.getState().maps).toMatchObject([{ title: 'New map', isComplete: false }]);
});

test('lists the newest map first', async () => {
  const { service } = await loadService(
    buildSavedMap({ id: 'older', savedAtMs: 1 }),
    buildSavedMap({ id: 'newer', savedAtMs: 2 }),
  );

  expect(service.store.getState().maps).toMatchObject([{ id: 'newer' }, { id: 'older' }]);
});
