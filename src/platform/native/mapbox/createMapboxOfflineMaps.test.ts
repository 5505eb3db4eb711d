import '@rnmapbox/maps/setup-jest';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import type { MapDetails } from '../../../domain/offlineMaps/savedMap';
import { createMapboxLoader } from './createMapboxLoader';
import { createMapboxOfflineMaps } from './createMapboxOfflineMaps';

// The library's own JavaScript runs. The payloads are those of RNMBXOfflineModule.swift and .kt.
const { RNMBXModule, RNMBXOfflineModule } = NativeModules;

type NativePack = { name: string; metadata: string; bounds: string };

const DETAILS: MapDetails = {
  id: 'map-1',
  planId: 'plan-1',
  title: 'Tom & Jo’s "Pike"',
  bounds: { south: 54, west: -3, north: 55, east: -2 },
  savedAtMs: 1_799_485_200_000,
};

const nativePacks = new Map<string, NativePack>();
const getPackStatus = jest.fn();
Object.assign(RNMBXOfflineModule, {
  getPackStatus,
  getPacks: async () => [...nativePacks.values()],
  deletePack: async (name: string) => nativePacks.delete(name),
  async createPack(pack: NativePack) {
    nativePacks.set(pack.name, pack);
    return pack;
  },
});

function buildStatus(completedResourceCount: number, requiredResourceCount: number) {
  return {
    name: DETAILS.id,
    state: completedResourceCount === requiredResourceCount ? 'Complete' : 'Active',
    percentage: (100 * completedResourceCount) / requiredResourceCount,
    completedResourceSize: completedResourceCount * 1000,
    completedResourceCount,
    requiredResourceCount,
  };
}

const emitEvent = (type: 'Progress' | 'Error', payload: object) =>
  DeviceEventEmitter.emit(RNMBXModule.OfflineCallbackName[type], { payload });
const createAdapter = () => createMapboxOfflineMaps(createMapboxLoader('pk.test'));
const startDownload = () => createAdapter().startDownload(DETAILS);

beforeEach(() => getPackStatus.mockResolvedValue(buildStatus(0, 4)));
// The library's offline manager is a singleton that caches packs.
afterEach(() => createAdapter().deleteMap(DETAILS.id));

describe('startDownload', () => {
  test('switches telemetry off', async () => {
    await startDownload();

    expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  test('requests the Outdoors style with both zoom levels, which the native modules require', async () => {
    await startDownload();

    expect(nativePacks.get(DETAILS.id)).toMatchObject({
      styleURL: expect.stringContaining('mapbox://styles/mapbox/outdoors-'),
      minZoom: 6,
      maxZoom: 14,
    });
  });

  test('gives the north-east corner first, with the longitude first', async () => {
    await startDownload();

    expect(JSON.parse(nativePacks.get(DETAILS.id)!.bounds).features).toMatchObject([
      { geometry: { coordinates: [-2, 55] } },
      { geometry: { coordinates: [-3, 54] } },
    ]);
  });
});

describe('getProgress', () => {
  test('follows progress events', async () => {
    const download = await startDownload();

    emitEvent('Progress', buildStatus(1, 4));

    expect(await download.getProgress()).toEqual({ fraction: 0.25, sizeBytes: 1000, isComplete: false });
  });

  test('is not complete at 0 of 0 resources', async () => {
    const download = await startDownload();

    getPackStatus.mockResolvedValue(buildStatus(0, 0));

    expect(await download.getProgress()).toEqual({ fraction: 0, sizeBytes: 0, isComplete: false });
  });

  test('is not complete on an event that the stored status does not confirm', async () => {
    const download = await startDownload();

    emitEvent('Progress', buildStatus(2, 2));

    expect(await download.getProgress()).toMatchObject({ isComplete: false });
  });

  test('is complete with no event when the stored status is', async () => {
    const download = await startDownload();

    getPackStatus.mockResolvedValue(buildStatus(4, 4));

    expect(await download.getProgress()).toEqual({ fraction: 1, sizeBytes: 4000, isComplete: true });
  });

  test('is 0 until the tile region exists', async () => {
    const download = await startDownload();

    getPackStatus.mockRejectedValue(new Error('Tile region does not exist'));

    expect(await download.getProgress()).toMatchObject({ fraction: 0 });
  });

  test('rejects after an error event', async () => {
    const download = await startDownload();

    emitEvent('Error', { name: DETAILS.id, message: 'Disk is full' });

    await expect(download.getProgress()).rejects.toThrow('Disk is full');
  });
});

describe('listMaps', () => {
  test.each([
    [4, { fraction: 1, sizeBytes: 4000, isComplete: true }],
    [3, { fraction: 0.75, sizeBytes: 3000, isComplete: false }],
  ])('returns the details of a pack with %d of 4 resources', async (completedCount, expectedProgress) => {
    await startDownload();
    getPackStatus.mockResolvedValue(buildStatus(completedCount, 4));

    expect(await createAdapter().listMaps()).toEqual([{ ...DETAILS, ...expectedProgress }]);
  });

  test('skips a pack that has no details', async () => {
    nativePacks.set(DETAILS.id, {
      name: DETAILS.id,
      bounds: '',
      metadata: JSON.stringify({ name: DETAILS.id }),
    });

    expect(await createAdapter().listMaps()).toEqual([]);
  });

  test('rejects when a status cannot be read', async () => {
    await startDownload();
    getPackStatus.mockRejectedValue(new Error('Simulated failure'));

    await expect(createAdapter().listMaps()).rejects.toThrow('Simulated failure');
  });

  test('retries a failed initialization', async () => {
    const adapter = createAdapter();
    RNMBXModule.setAccessToken.mockRejectedValueOnce(new Error('Simulated failure'));
    await expect(adapter.listMaps()).rejects.toThrow('Simulated failure');

    expect(await adapter.listMaps()).toEqual([]);
  });
});

describe('deleteMap', () => {
  test('removes the pack', async () => {
    await startDownload();

    await createAdapter().deleteMap(DETAILS.id);

    expect(await createAdapter().listMaps()).toEqual([]);
  });

  test('removes the listeners of an unfinished download', async () => {
    await startDownload();

    await createAdapter().deleteMap(DETAILS.id);

    expect(DeviceEventEmitter.listenerCount(RNMBXModule.OfflineCallbackName.Progress)).toBe(0);
  });
});
