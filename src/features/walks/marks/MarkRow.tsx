import { StyleSheet, View } from 'react-native';
import { MARK_APPEARANCE } from '../../../components/shared/markAppearance';
import { AppText, Figure, IconBadge, Touchable } from '../../../components/ui';
import { formatHeight, formatTime } from '../../../domain/format';
import { formatCoordinate } from '../../../domain/position/positionText';
import type { Mark } from '../../../domain/walks/walk';
import { useUnits } from '../../../hooks/useUnits';

export function MarkRow({ mark, onPress }: { mark: Mark; onPress: () => void }) {
  const units = useUnits();
  const { name, icon } = MARK_APPEARANCE[mark.type];
  const time = formatTime(mark.timestampMs, units);
  const position = formatCoordinate(mark);
  const location = mark.altM === null ? position : `${position} · ${formatHeight(mark.altM, units)}`;

  return (
    <Touchable
      accessibilityLabel={[name, time, location, mark.text].filter(Boolean).join(', ')}
      accessibilityHint="Edit or delete"
      onPress={onPress}
      style={styles.row}
    >
      <IconBadge icon={icon} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText variant="bodyMedium">{name}</AppText>
          <Figure size="secondary" color="textSecondary" value={time} />
        </View>
        <Figure size="secondary" color="textSecondary" value={location} />
        {mark.text !== null && <AppText style={styles.note}>{mark.text}</AppText>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  content: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  note: { paddingTop: 6 },
});
