import { getNetworkStateAsync } from 'expo-network';
import type { Network } from '../network';

export const nativeNetwork: Network = {
  async isOnline() {
    const { isConnected, isInternetReachable } = await getNetworkStateAsync();
    return isConnected === true && isInternetReachable !== false;
  },
};
