import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../hooks/useServices';
import { RADII, TOUCH_TARGETS } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import { FONTS } from '../../theme/typography';
import { ChipGroup } from './ChipGroup';

declare module '@react-native-segmented-control/segmented-control' {
  /** The library implements this prop but omits it from its typings. */
  interface SegmentedControlProps {
    testIDS?: string[];
  }
}

export type SegmentOption<Value> = { value: Value; label: string };

type Props<Value> = {
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedPicker<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  style,
}: Props<Value>) {
  const { colors, scheme } = useTheme();
  const { haptics } = useServices().platform;
  const isLargeText = useIsLargeText();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const labels = options.map((option) => option.label);

  function selectOption(index: number) {
    const option = options[index];
    if (!option) return;
    haptics.playFeedback('selection');
    onChange(option.value);
  }

  // The control's labels do not scale on iOS, and overflow their equal segments on Android.
  if (isLargeText) {
    return (
      <View role="radiogroup" aria-label={accessibilityLabel} style={style}>
        <ChipGroup labels={labels} selectedIndex={selectedIndex} onSelect={selectOption} />
      </View>
    );
  }

  return (
    <View role="group" aria-label={accessibilityLabel} style={style}>
      <SegmentedControl
        values={labels}
        // On Android the library reads each segment's test ID aloud as its label.
        testIDS={labels}
        selectedIndex={selectedIndex}
        onChange={(event) => selectOption(event.nativeEvent.selectedSegmentIndex)}
        appearance={scheme}
        backgroundColor={colors.inset}
        tintColor={colors.primaryButton}
        fontStyle={{ ...styles.label, color: colors.textPrimary }}
        activeFontStyle={{ ...styles.label, color: colors.onPrimaryButton }}
        sliderStyle={styles.slider}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { height: TOUCH_TARGETS.standard, borderRadius: RADII.control },
  slider: { borderRadius: RADII.control - 2 },
  label: { fontFamily: FONTS.medium, fontSize: 14, fontWeight: 'normal' },
});
