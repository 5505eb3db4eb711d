import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ReminderNotice } from '../../../components/shared/plans/ReminderNotice';
import { Divider, IconTile, ListRow, Toggle } from '../../../components/ui';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import { SPACING } from '../../../theme/layout';
import { DrinkIntervalSlider } from './DrinkIntervalSlider';

const TITLE = 'Drink reminder';

export function DrinkReminderRow() {
  const navigation = useRootNavigation();
  const { reminders } = useServices();
  const { isSubscriber } = useEntitlement();
  const { settings, changeSettings } = useSettings();
  const hasProblem = useStore(reminders.store, (state) => state.problem !== null);
  const icon = <IconTile icon="water" fill="infoFill" />;

  function toggleReminder(drinkOn: boolean) {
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
        trailing={<Toggle accessibilityLabel={TITLE} isOn={settings.drinkOn} onChange={toggleReminder} />}
      />
      {settings.drinkOn && (
        <>
          <Divider />
          <DrinkIntervalSlider
            intervalMin={settings.drinkMin}
            onChange={(drinkMin) => changeSettings({ drinkMin })}
          />
          <ReminderNotice />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ withNotice: { paddingBottom: SPACING.cardPadding } });
