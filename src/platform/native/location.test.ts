import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { launchServices } from '../../../test/support/services/lifecycle';
import { TEST_START_MS } from '../../../test/support/testTime';
import type { LocationFix } from '../../domain/track';
import { nativeLocation } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getBackgroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: jest.fn(async () => false),
  startLocationUpdatesAsync: jest.fn(async () => undefined),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
}));

const library = jest.mocked(Location);

const setOs = (os: 'ios' | 'android') => jest.replaceProperty(Platform, 'OS', os);

function buildLocation(coords: Partial<Location.LocationObjectCoords> = {}, timestamp = TEST_START_MS) {
  const scafellPike = { latitude: 54.45412, longitude: -3.21167, altitude: 1031 };
  return {
    timestamp,
    coords: { ...scafellPike, accuracy: 5, altitudeAccuracy: 3, heading: 0, speed: 0, ...coords },
  };
}

function runTask(data: unknown) {
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  return executeTask({ data, error: null, executionInfo: { eventId: '1', taskName } });
}

async function receiveFromTask(location: Location.LocationObject): Promise<LocationFix> {
  const handleFixes = jest.fn();
  nativeLocation.defineBackgroundTask(handleFixes);
  await runTask({ locations: [location] });
  return handleFixes.mock.lastCall[0][0];
}

async function receiveFromWatch(location: Location.LocationObject): Promise<LocationFix> {
  const listener = jest.fn();
  nativeLocation.watchPosition(listener);
  library.watchPositionAsync.mock.lastCall![1](location);
  return listener.mock.lastCall[0];
}

beforeEach(() => {
  setOs('android');
});

describe('fixes', () => {
  test.each([
    { os: 'android', source: 'task', receiveFix: receiveFromTask, altitude: 1031 },
    { os: 'android', source: 'watch', receiveFix: receiveFromWatch, altitude: 1031 },
    { os: 'ios', source: 'task', receiveFix: receiveFromTask, altitude: 1031 },
    { os: 'ios', source: 'watch', receiveFix: receiveFromWatch, altitude: 978 },
  ] as const)(
    'reads $altitude m from the $os $source as 978 m above sea level',
    async ({ os, receiveFix, altitude }) => {
      setOs(os);

      const { altM } = await receiveFix(buildLocation({ altitude }));

      expect(Math.abs(altM! - 978)).toBeLessThanOrEqual(2);
    },
  );

  test('gives a recorded walk its highest point above sea level', async () => {
    const { recording } = await launchServices({ ...createFakePlatform(), location: nativeLocation });
    await recording.startWalk();

    await runTask({
      locations: [0, 1000, 2000].map((offsetMs) => buildLocation({}, TEST_START_MS + offsetMs)),
    });
    const walk = await recording.finishWalk();

    expect(Math.abs(walk!.stats.maxAltM! - 978)).toBeLessThanOrEqual(2);
  });

  test.each([
    ['android', { altitude: 0, altitudeAccuracy: 0 }, { altM: null, vAccM: null }],
    ['android', { altitudeAccuracy: 0 }, { altM: expect.any(Number), vAccM: null }],
    ['ios', { altitudeAccuracy: -1 }, { altM: null, vAccM: null }],
    ['ios', { speed: -1 }, { speedMps: null }],
  ] as const)('on %s, reads %j as missing', async (os, coords, expectedFields) => {
    setOs(os);

    expect(await receiveFromTask(buildLocation(coords))).toMatchObject(expectedFields);
  });

  test.each([0, -1, null])('treats the horizontal accuracy %s as too poor to use', async (accuracy) => {
    const { hAccM } = await receiveFromTask(buildLocation({ accuracy }));

    expect(hAccM).toBeGreaterThan(30);
  });
});

describe('the foreground watch', () => {
  test('starts with the last known fix, at its own time', async () => {
    library.getLastKnownPositionAsync.mockResolvedValueOnce(buildLocation({}, 1234));
    const listener = jest.fn();

    nativeLocation.watchPosition(listener);
    await jest.runAllTimersAsync();

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ timestampMs: 1234 }));
  });

  test('is removed even when cancelled before the system has started it', async () => {
    const remove = jest.fn();
    library.watchPositionAsync.mockResolvedValueOnce({ remove });

    const unsubscribe = nativeLocation.watchPosition(jest.fn());
    unsubscribe();
    await jest.runAllTimersAsync();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('background updates', () => {
  test('start with the options that deliver fixes while the phone is stationary or locked', async () => {
    nativeLocation.defineBackgroundTask(jest.fn());

    await nativeLocation.startBackgroundUpdates();

    expect(library.startLocationUpdatesAsync).toHaveBeenCalledWith(
      jest.mocked(defineTask).mock.lastCall![0],
      expect.objectContaining({
        accuracy: Location.Accuracy.Highest,
        activityType: Location.ActivityType.Fitness,
        distanceInterval: 0,
        deferredUpdatesInterval: 30_000,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: expect.any(Object),
      }),
    );
  });

  test('ignore a task call with no locations', async () => {
    const handleFixes = jest.fn();
    nativeLocation.defineBackgroundTask(handleFixes);

    await runTask(null);

    expect(handleFixes).not.toHaveBeenCalled();
  });

  test('keep the task open until the handler has finished', async () => {
    nativeLocation.defineBackgroundTask(() => new Promise((resolve) => setTimeout(resolve, 100)));
    const handleCompletion = jest.fn();

    void runTask({ locations: [buildLocation()] }).then(handleCompletion);
    await jest.advanceTimersByTimeAsync(99);

    expect(handleCompletion).not.toHaveBeenCalled();
  });

  test.each([
    { isRunning: true, expectedCount: 1 },
    { isRunning: false, expectedCount: 0 },
  ])(
    'are stopped $expectedCount times when isRunning is $isRunning',
    async ({ isRunning, expectedCount }) => {
      library.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(isRunning);

      await nativeLocation.stopBackgroundUpdates();

      expect(library.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('access', () => {
  const GRANTED = {
    status: Location.PermissionStatus.GRANTED,
    granted: true,
    canAskAgain: true,
    expires: 'never',
  } as const;

  test.each([
    ['undetermined', { granted: false }, { granted: false }],
    ['denied', { granted: false, canAskAgain: false }, { granted: false }],
    ['approximate', { android: { accuracy: 'coarse' } }, {}],
    ['approximate', { ios: { scope: 'always', accuracy: 'reduced' } }, {}],
    ['whileUsing', {}, { granted: false }],
    ['always', {}, {}],
  ] as const)('is %s for foreground %j and background %j', async (expectedAccess, foreground, background) => {
    library.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...foreground });
    library.getBackgroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...background });

    expect(await nativeLocation.getAccess()).toBe(expectedAccess);
  });

  test('is servicesOff when location is switched off for the phone', async () => {
    library.hasServicesEnabledAsync.mockResolvedValueOnce(false);

    expect(await nativeLocation.getAccess()).toBe('servicesOff');
  });

  test('opens the location page of the Android settings', async () => {
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

    await nativeLocation.openLocationSettings();

    expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});
