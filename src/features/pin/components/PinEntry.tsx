import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { PIN_LENGTH } from '../../../domain/pin/pinRules';
import { RADII } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { Keypad } from './Keypad';

type Props = {
  title: string;
  hint?: string;
  error?: string | null;
  isDisabled?: boolean;
  onSubmit: (pin: string) => void;
};

/** A prompt and keypad. The dots show what was typed, never the length of the stored PIN. */
export function PinEntry({ title, hint, error, isDisabled = false, onSubmit }: Props) {
  const styles = useThemedStyles(createStyles);
  const [pin, setPin] = useState('');
  const dotsLabel = `${formatCount(pin.length, 'digit')} entered`;

  function submitPin() {
    setPin('');
    onSubmit(pin);
  }

  return (
    <View style={styles.entry}>
      <AppText role="heading" variant="headline" align="center">
        {title}
      </AppText>
      <View accessible role="img" aria-label={dotsLabel} style={styles.dots}>
        {Array.from({ length: Math.max(PIN_LENGTH.min, pin.length) }, (_, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
        ))}
      </View>
      <AppText color={error ? 'danger' : 'textSecondary'} align="center" style={styles.message}>
        {error ?? hint}
      </AppText>
      <Keypad pin={pin} isDisabled={isDisabled} onChange={setPin} onSubmit={submitPin} />
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    entry: { alignItems: 'center', gap: 12 },
    dots: { flexDirection: 'row', gap: 16 },
    dot: {
      width: 16,
      height: 16,
      borderRadius: RADII.capsule,
      borderWidth: 2,
      borderColor: colors.textPrimary,
    },
    filledDot: { backgroundColor: colors.textPrimary },
    // Two lines are reserved, so that the keys do not move when a message appears.
    message: { minHeight: 44, maxWidth: 320 },
  });
