import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { nativeSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('writes values that stay on this device', async () => {
  await nativeSecureStorage.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 'thisDeviceOnly' });
});

test('rejects a read from a locked keychain instead of returning null', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(nativeSecureStorage.getItem('key')).rejects.toThrow('not allowed');
});
