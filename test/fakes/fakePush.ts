export function createFakePush() {
  const push = {
    permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
    token: 'fake-push-token',
    hasPermission: async (): Promise<boolean> => push.permission === 'granted',
    async requestPermission(): Promise<boolean> {
      if (push.permission === 'undetermined') push.permission = 'granted';
      return push.permission === 'granted';
    },
    getToken: async (): Promise<string> => push.token,
  };
  return push;
}
