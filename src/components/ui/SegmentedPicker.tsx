import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../hooks/useServices';
import { RADII } from '../../theme/layout';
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

const TOUCH_HEIGHT = 44;
const TRACK_INSET = 4;
const SLIDER_INSET = TRACK_INSET + 2;

export function SegmentedPicker<Value>(props: Props<Value>) {
  const { accessibilityLabel, options, value, onChange, style } = props;
  const { colors, scheme } = useTheme();
  const { device, haptics } = useServices().platform;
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

  // iOS's native control always fills its frame. Android's is transparent, over a thinner track.
  const hasNativeTrack = device.os === 'ios';
  return (
    <View role="group" aria-label={accessibilityLabel} style={style}>
      {!hasNativeTrack && <View style={[styles.track, { backgroundColor: colors.inset }]} />}
      <SegmentedControl
        values={labels}
        // On Android the library reads each segment's test ID aloud as its label.
        testIDS={labels}
        selectedIndex={selectedIndex}
        onChange={(event) => selectOption(event.nativeEvent.selectedSegmentIndex)}
        appearance={scheme}
        backgroundColor={hasNativeTrack ? colors.inset : 'transparent'}
        tintColor={colors.primaryButton}
        fontStyle={{ ...styles.label, color: colors.textPrimary }}
        activeFontStyle={{ ...styles.label, color: colors.onPrimaryButton }}
        sliderStyle={styles.slider}
        tabStyle={styles.segment}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { height: TOUCH_HEIGHT },
  segment: { height: TOUCH_HEIGHT },
  track: { ...StyleSheet.absoluteFill, marginVertical: TRACK_INSET, borderRadius: RADII.control - 2 },
  slider: { top: SLIDER_INSET, bottom: SLIDER_INSET, borderRadius: RADII.control - 4 },
  label: { fontFamily: FONTS.medium, fontSize: 14, fontWeight: 'normal' },
});
