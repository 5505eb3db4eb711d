import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, ConfirmSheet, IconBadge, IconButton, showToast } from '../../../components/ui';
import { formatDate } from '../../../domain/format';
import { formatMapSize, type SavedMap } from '../../../domain/offlineMaps/savedMap';
import { useServices } from '../../../hooks/useServices';
import { useUnits } from '../../../hooks/useUnits';

export function SavedMapRow({ map }: { map: SavedMap }) {
  const { offlineMaps, plans } = useServices();
  const units = useUnits();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const plan = useStore(plans.store, (state) => state.plans.find(({ id }) => id === map.planId));
  const title = plan?.destination ?? map.title;

  function deleteMap() {
    offlineMaps.deleteMap(map.id).then(
      () => showToast({ message: 'Map deleted' }),
      () => showToast({ tone: 'error', message: 'That map couldn’t be deleted. Try again.' }),
    );
  }

  return (
    <>
      <View style={styles.row}>
        {map.isComplete ? (
          <IconBadge icon="map-outline" />
        ) : (
          <IconBadge icon="alert-circle-outline" tone="warning" />
        )}
        <View accessible style={styles.text}>
          <AppText variant="bodyMedium">{title}</AppText>
          <AppText variant="secondary">{formatMapSize(map, units)}</AppText>
          {map.isComplete ? (
            <AppText variant="secondary">{`Saved ${formatDate(map.savedAtMs, 'dayMonthAndYear')}`}</AppText>
          ) : (
            <AppText variant="secondaryBold" color="warning">
              {plan ? 'Partly saved. Finish it from its plan.' : 'Partly saved'}
            </AppText>
          )}
        </View>
        <IconButton
          icon="trash-outline"
          isInset
          accessibilityLabel={`Delete the map of ${title}`}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </View>
      {isConfirmingDeletion && (
        <ConfirmSheet
          title="Delete this map?"
          message={`You’ll need a connection to see the map of ${title}, or to save it again.`}
          confirmLabel="Delete map"
          cancelLabel="Keep map"
          isDestructive
          onConfirm={deleteMap}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  text: { flex: 1 },
});
