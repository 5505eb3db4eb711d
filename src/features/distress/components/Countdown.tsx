import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon } from '../../../components/ui';
import { FLASHES_PER_MINUTE, type FlashFrame } from '../../../domain/distress/flashPattern';
import { clampValue } from '../../../domain/math';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { FONTS } from '../../../theme/typography';
import { FlashRing } from './FlashRing';

const MIN_RING_SIZE = 182;
const MAX_RING_SIZE = 284;
/** The height that the screen's text and buttons need. */
const RESERVED_HEIGHT = 456;
const DIGIT_TO_RING_RATIO = 0.36;

function useRingSize(): number {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT;
  return useIsLargeText() ? MAX_RING_SIZE : clampValue(availableHeight, MIN_RING_SIZE, MAX_RING_SIZE);
}

type Props = { frame: FlashFrame | null; isPaused: boolean };

export function Countdown({ frame, isPaused }: Props) {
  const ringSize = useRingSize();
  const fontSize = Math.round(ringSize * DIGIT_TO_RING_RATIO);

  if (frame === null) {
    return (
      <FlashRing size={ringSize} flashNumber={0}>
        <Icon name={isPaused ? 'pause' : 'flashlight'} size={fontSize * 0.7} />
        <AppText variant="heading">{isPaused ? 'Paused' : 'Starting…'}</AppText>
      </FlashRing>
    );
  }

  const flashNumber = ((frame.flashCount - 1) % FLASHES_PER_MINUTE) + 1;
  return (
    <FlashRing size={ringSize} flashNumber={flashNumber}>
      <AppText variant="label" color="onFill" align="center">
        {frame.isLit ? 'Flashing' : 'Next flash in'}
      </AppText>
      <AppText
        role="timer"
        allowFontScaling={false}
        style={[styles.digit, { fontSize, lineHeight: fontSize * 1.2 }]}
      >
        {frame.isLit ? <Icon name="sunny" size={fontSize * 0.85} /> : frame.remainingS}
      </AppText>
      <AppText variant="bodyBold" align="center">
        Flash {flashNumber} of {FLASHES_PER_MINUTE}
      </AppText>
    </FlashRing>
  );
}

const styles = StyleSheet.create({ digit: { fontFamily: FONTS.mono } });
