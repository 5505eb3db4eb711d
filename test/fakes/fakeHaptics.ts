import type { HapticKind } from '../../src/platform/haptics';

export function createFakeHaptics() {
  const playedKinds: HapticKind[] = [];
  return {
    playedKinds,
    playFeedback(kind: HapticKind) {
      playedKinds.push(kind);
    },
  };
}
