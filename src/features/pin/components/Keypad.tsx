import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Figure, Icon, Touchable } from '../../../components/ui';
import { clampValue } from '../../../domain/math';
import { isValidPin, PIN_LENGTH } from '../../../domain/pin/pinRules';
import { useServices } from '../../../hooks/useServices';
import { RADII, TOUCH_TARGETS } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useThemedStyles } from '../../../theme/ThemeContext';

const MAX_KEY_SIZE = 80;
const KEY_TO_WINDOW_HEIGHT_RATIO = 0.097;

type Props = { pin: string; isDisabled: boolean; onChange: (pin: string) => void; onSubmit: () => void };

export function Keypad({ pin, isDisabled, onChange, onSubmit }: Props) {
  const styles = useThemedStyles(createStyles);
  const { haptics } = useServices().platform;
  const scaledSize = Math.round(useWindowDimensions().height * KEY_TO_WINDOW_HEIGHT_RATIO);
  const keySize = clampValue(scaledSize, TOUCH_TARGETS.gloved, MAX_KEY_SIZE);
  const keyStyle = [styles.key, { width: keySize, height: keySize }];

  function changePin(nextPin: string) {
    haptics.playFeedback('selection');
    onChange(nextPin.slice(0, PIN_LENGTH.max));
  }

  const renderDigitKey = (digit: string) => (
    <Touchable
      key={digit}
      accessibilityLabel={digit}
      disabled={isDisabled}
      onPress={() => changePin(pin + digit)}
      style={[keyStyle, styles.digitKey]}
    >
      <Figure value={digit} size="medium" />
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {['123', '456', '789'].map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable
          accessibilityLabel="Delete digit"
          disabled={isDisabled || pin === ''}
          onPress={() => changePin(pin.slice(0, -1))}
          style={keyStyle}
        >
          <Icon name="backspace-outline" size={28} />
        </Touchable>
        {renderDigitKey('0')}
        <Touchable
          accessibilityLabel="Submit PIN"
          disabled={isDisabled || !isValidPin(pin)}
          onPress={onSubmit}
          style={[keyStyle, styles.submitKey]}
        >
          <Icon name="arrow-forward" size={28} color="accent" />
        </Touchable>
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    keypad: { gap: 12 },
    row: { flexDirection: 'row', gap: 18 },
    key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.capsule },
    digitKey: { backgroundColor: colors.card },
    submitKey: { backgroundColor: colors.accentTint },
  });
