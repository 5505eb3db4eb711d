import { getDevicePushTokenAsync, getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import type { Push } from '../push';

export const nativePush: Push = {
  hasPermission: async () => (await getPermissionsAsync()).granted,
  requestPermission: async () => (await requestPermissionsAsync()).granted,
  // The native token: getExpoPushTokenAsync would register the phone with Expo's service.
  getToken: async () => String((await getDevicePushTokenAsync()).data),
};
