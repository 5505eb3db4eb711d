// Runs the release entry point as a background start does: real adapters, no screen, no timers and no build settings.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { simulateLevelWalk } from '../../../test/support/simulator/uniformWalks';
import type { LocationFix } from '../../domain/track';
import { createCurrentWalk } from '../../domain/walks/walk';
import { createRecordStorage } from '../../storage/recordStorage';
import { createCurrentWalkStorage } from '../../storage/singleRecordStorage';
import { createWalkContentStorage } from '../../storage/walkContentStorage';
import '../../../index';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

// jest-expo has no mocks of these native modules.
jest.mock('../../../modules/device-support', () => ({ DeviceSupport: {} }));
jest.mock('./billing', () => ({ nativeBilling: {} }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-sensors', () => ({}));

jest.mock('@rnmapbox/maps', () => {
  throw new Error('@rnmapbox/maps must not be loaded by a background start');
});
jest.mock('firebase/app', () => {
  throw new Error('firebase/app must not be loaded by a background start');
});

const WALK_ID = '6f1c2d3e-4a5b-4c6d-8e7f-9a0b1c2d3e4f';

// Read at module scope, because mock calls are cleared before each test.
const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
const records = createRecordStorage(AsyncStorage, jest.fn());

function buildLocation({ lat, lon, altM, hAccM, vAccM, speedMps, timestampMs }: LocationFix) {
  const accuracies = { accuracy: hAccM, altitudeAccuracy: vAccM };
  return {
    timestamp: timestampMs,
    coords: { latitude: lat, longitude: lon, altitude: altM, speed: speedMps, ...accuracies },
  };
}

async function deliverBatch(): Promise<void> {
  const data = { locations: simulateLevelWalk(200).map(buildLocation) };
  await executeTask({ data, error: null, executionInfo: { eventId: '1', taskName } });
}

beforeEach(() => createCurrentWalkStorage(records).writeRecord(createCurrentWalk(WALK_ID, Date.now())));

test('adds a batch to the stored walk', async () => {
  await deliverBatch();

  const { points } = await createWalkContentStorage(records).readContent(WALK_ID);
  expect(points).not.toHaveLength(0);
});

test('does not read the keychain, which is unavailable while the phone is locked', async () => {
  await deliverBatch();

  expect(getItemAsync).not.toHaveBeenCalled();
});
