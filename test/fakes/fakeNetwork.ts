export function createFakeNetwork() {
  const network = {
    isConnected: true,
    isOnline: async (): Promise<boolean> => network.isConnected,
  };
  return network;
}
