import { Switch } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme/ThemeContext';

declare module 'react-native' {
  interface SwitchProps {
    /** react-native-web reads this in place of `thumbColor` while the switch is on. */
    activeThumbColor?: string;
  }
}

type Props = { accessibilityLabel: string; isOn: boolean; onChange: (isOn: boolean) => void };

export function Toggle({ accessibilityLabel, isOn, onChange }: Props) {
  const { colors } = useTheme();
  const { haptics } = useServices().platform;

  function changeValue(nextValue: boolean) {
    haptics.playFeedback('selection');
    onChange(nextValue);
  }

  return (
    <Switch
      // A native Switch ignores `aria-label`.
      accessibilityLabel={accessibilityLabel}
      value={isOn}
      hitSlop={12}
      onValueChange={changeValue}
      thumbColor={colors.onFill}
      activeThumbColor={colors.onFill}
      trackColor={{ false: colors.outline, true: colors.accent }}
    />
  );
}
