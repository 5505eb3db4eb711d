import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui';
import { formatDuration } from '../../../domain/format';
import { DRINK_INTERVAL_RANGE_MIN } from '../../../domain/settings/settings';
import { TOUCH_TARGETS } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeContext';

const INTERVAL_STEP_MIN = 5;

type Props = { intervalMin: number; onChange: (intervalMin: number) => void };

/** Calls `onChange` on every step, because a screen reader's adjustment emits no release event. */
export function DrinkIntervalSlider({ intervalMin, onChange }: Props) {
  const { colors } = useTheme();
  // Uncontrolled: `intervalMin` updates asynchronously, and would move the thumb backward during a drag.
  const [initialMin] = useState(intervalMin);
  const intervalText = `every ${formatDuration(intervalMin * 60)}`;

  return (
    <View style={styles.sliderRow}>
      <Slider
        // The native slider ignores `aria-*` props, and the web slider ignores `accessibilityValue`.
        accessibilityLabel="Drink reminder interval"
        accessibilityValue={{ text: intervalText }}
        aria-valuenow={intervalMin}
        aria-valuetext={intervalText}
        value={initialMin}
        minimumValue={DRINK_INTERVAL_RANGE_MIN.min}
        maximumValue={DRINK_INTERVAL_RANGE_MIN.max}
        step={INTERVAL_STEP_MIN}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        onValueChange={onChange}
        style={styles.slider}
      />
      <AppText variant="bodyMedium" align="right" style={styles.interval}>
        {intervalText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  sliderRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingVertical: 4,
  },
  slider: { flexGrow: 1, flexBasis: 140, height: TOUCH_TARGETS.standard },
  // Fits the longest value, so that the track does not resize during a drag.
  interval: { minWidth: 124 },
});
