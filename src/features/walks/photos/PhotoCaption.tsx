import { StyleSheet, View } from 'react-native';
import { AppText, Figure, Icon } from '../../../components/ui';
import { formatDate, formatTime } from '../../../domain/format';
import type { Photo } from '../../../domain/photos/photo';
import { formatCoordinate } from '../../../domain/position/positionText';
import { useUnits } from '../../../hooks/useUnits';

export function PhotoCaption({ photo: { timestampMs, lat, lon } }: { photo: Photo }) {
  const units = useUnits();
  return (
    <View accessible style={styles.caption}>
      <AppText variant="bodyMedium" align="center">
        {`${formatDate(timestampMs, 'short')} · ${formatTime(timestampMs, units)}`}
      </AppText>
      {lat !== null && lon !== null && (
        <View style={styles.position}>
          <Icon name="location" size={14} color="accent" />
          <Figure
            size="secondary"
            color="textSecondary"
            value={formatCoordinate({ lat, lon })}
            style={styles.positionText}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, gap: 2 },
  position: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  positionText: { flexShrink: 1 },
});
