export function createFakeKeepAwake() {
  const keepAwake = {
    isEnabled: false,
    setEnabled(isEnabled: boolean) {
      keepAwake.isEnabled = isEnabled;
    },
  };
  return keepAwake;
}
