import { getNetworkStateAsync } from 'expo-network';
import type { Network } from '../network';

export const nativeNetwork: Network = {
  async isOnline() {
    try {
      const { isConnected, isInternetReachable } = await getNetworkStateAsync();
      return isConnected === true && isInternetReachable !== false;
    } catch {
      // A failed check does not show that the phone is offline.
      return true;
    }
  },
};
