import { Switch } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme/ThemeContext';

type Props = {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
};

export function Toggle({ accessibilityLabel, isOn, onChange, isDisabled }: Props) {
  const { colors } = useTheme();
  const { haptics } = useServices().platform;

  function changeValue(nextValue: boolean) {
    haptics.playFeedback('selection');
    onChange(nextValue);
  }

  return (
    <Switch
      aria-label={accessibilityLabel}
      value={isOn}
      disabled={isDisabled}
      hitSlop={12}
      onValueChange={changeValue}
      thumbColor={colors.onFill}
      trackColor={{ false: colors.outline, true: colors.accent }}
    />
  );
}
