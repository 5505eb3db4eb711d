import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui';
import type { SignalMode } from '../../../domain/distress/signalMode';

const TORCH_ADVICE = 'Six flashes a minute. Point the torch towards the valley or any searchers.';
const SCREEN_ADVICE = 'so the screen flashes. Turn the brightness up.';

const EXPLANATIONS: Record<SignalMode, string> = {
  stopped: TORCH_ADVICE,
  checkingTorch: TORCH_ADVICE,
  startingCamera: TORCH_ADVICE,
  torchReady: TORCH_ADVICE,
  paused: 'The signal stops in the background. It carries on when you return.',
  screenChosen: 'Six flashes a minute. Turn the brightness up and face the screen outwards.',
  accessNotRequested: 'The screen is flashing. For more light, press Use torch and allow the camera.',
  awaitingAccess: 'Allow the camera to use the torch. The screen flashes until you do.',
  accessDenied: 'The torch needs camera access, which is off, so the screen flashes instead.',
  noTorch: `This phone has no torch, ${SCREEN_ADVICE}`,
  cameraError: `The torch couldn’t start, ${SCREEN_ADVICE}`,
  cameraTimeout: `The torch isn’t responding, ${SCREEN_ADVICE}`,
};

export function SignalExplanation({ mode }: { mode: SignalMode }) {
  return (
    <View style={styles.explanation}>
      <AppText role="heading" variant="title" align="center">
        Distress signal
      </AppText>
      <AppText aria-live="polite" align="center">
        {EXPLANATIONS[mode]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ explanation: { gap: 2, maxWidth: 312 } });
