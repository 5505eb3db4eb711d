import { getNetworkStateAsync } from 'expo-network';
import { nativeNetwork } from './network';

jest.mock('expo-network');

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: false }, false],
])('reads the state %j as online: %s', async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await nativeNetwork.isOnline()).toBe(expected);
});

test('reports online when the state cannot be read', async () => {
  jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('Simulated failure'));

  expect(await nativeNetwork.isOnline()).toBe(true);
});
