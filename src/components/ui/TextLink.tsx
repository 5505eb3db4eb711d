import { type PressableProps, StyleSheet } from 'react-native';
import type { ColorToken } from '../../theme/palettes';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export type LinkAction = { label: string; onPress: () => void };

/** Brings one line of text up to the standard touch target. */
const HIT_SLOP = { top: 15, bottom: 15, left: 12, right: 12 };

type Props = LinkAction & Pick<PressableProps, 'cancelable'> & { color?: ColorToken };

export function TextLink({ label, onPress, cancelable, color = 'accent' }: Props) {
  return (
    <Touchable
      accessibilityLabel={label}
      cancelable={cancelable}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      style={styles.link}
    >
      <AppText variant="secondaryBold" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { maxWidth: '100%' } });
