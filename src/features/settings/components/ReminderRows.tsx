import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ReminderNotice } from '../../../components/shared/plans/ReminderNotice';
import { AppText, Divider, IconTile, ListRow, Toggle } from '../../../components/ui';
import { formatDuration } from '../../../domain/format';
import { DRINK_INTERVAL_RANGE_MIN } from '../../../domain/settings/settings';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import { SPACING, TOUCH_TARGETS } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeContext';

const TITLE = 'Drink reminder';
const INTERVAL_STEP_MIN = 5;

export function ReminderRows() {
  const navigation = useRootNavigation();
  const { reminders } = useServices();
  const { isSubscriber } = useEntitlement();
  const { settings, changeSettings } = useSettings();
  const hasProblem = useStore(reminders.store, (state) => state.problem !== null);
  const icon = <IconTile icon="water" fill="infoFill" />;

  function setDrinkOn(drinkOn: boolean) {
    changeSettings({ drinkOn });
    if (drinkOn) void reminders.requestPermission();
  }

  if (!isSubscriber) {
    return (
      <ListRow title={TITLE} value="Plus" leading={icon} onPress={() => navigation.navigate('Paywall')} />
    );
  }
  return (
    <View style={settings.drinkOn && hasProblem && styles.withNotice}>
      <ListRow
        title={TITLE}
        subtitle="While a walk is recording"
        leading={icon}
        trailing={<Toggle accessibilityLabel={TITLE} isOn={settings.drinkOn} onChange={setDrinkOn} />}
      />
      {settings.drinkOn && (
        <>
          <Divider />
          <IntervalSlider
            intervalMin={settings.drinkMin}
            onChange={(drinkMin) => changeSettings({ drinkMin })}
          />
          <ReminderNotice />
        </>
      )}
    </View>
  );
}

type SliderProps = { intervalMin: number; onChange: (intervalMin: number) => void };

/** Reports every step, because a screen reader adjusts the slider without ever releasing it. */
function IntervalSlider({ intervalMin, onChange }: SliderProps) {
  const { colors } = useTheme();
  // The stored value lags a drag, and passing it back would pull the thumb from under the finger.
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
        minimumValue={DRINK_INTERVAL_RANGE_MIN.minimum}
        maximumValue={DRINK_INTERVAL_RANGE_MIN.maximum}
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
  withNotice: { paddingBottom: SPACING.cardPadding },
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
