import { StyleSheet, Text, View } from 'react-native';
import type { Clock } from '../../src/platform/clock';
import type { TorchCameraProps } from '../../src/platform/torch';
import { FONTS } from '../../src/theme/typography';
import { createFakeTorch } from '../../test/fakes/fakeTorch';

const CAMERA_START_DELAY_MS = 800;

/** Returns the fake torch with an indicator at the top of the screen, so that the preview shows each flash. */
export function createDevTorch(clock: Clock) {
  const torch = createFakeTorch(clock);
  const FakeCamera = torch.Camera;

  function CameraWithIndicator(props: TorchCameraProps) {
    return (
      <View aria-hidden style={[styles.indicator, props.isLit && styles.litIndicator]}>
        <FakeCamera {...props} />
        <Text style={[styles.label, props.isLit && styles.litLabel]}>
          {props.isLit ? 'Torch on' : 'Torch off'}
        </Text>
      </View>
    );
  }

  torch.startDelayMs = CAMERA_START_DELAY_MS;
  torch.Camera = CameraWithIndicator;
  return torch;
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    top: 0,
    zIndex: 1,
    alignSelf: 'center',
    width: 84,
    borderBottomLeftRadius: 12,
    borderBottomRightRadius: 12,
    backgroundColor: '#5C120E',
    pointerEvents: 'none',
  },
  litIndicator: { backgroundColor: '#FFFFFF', boxShadow: '0 0 60px 36px #FFF6D6' },
  label: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 18, textAlign: 'center', color: '#FFFFFF' },
  litLabel: { color: '#111113' },
});
