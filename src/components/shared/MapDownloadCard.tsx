import { StyleSheet, View } from 'react-native';
import { formatFileSize, formatPercent } from '../../domain/format';
import { useServices } from '../../hooks/useServices';
import type { ActiveDownload } from '../../store/offlineMapStore';
import { AppText, Card, Figure, IconBadge, ProgressBar, TextLink } from '../ui';

export function MapDownloadCard({ title, download }: { title: string; download: ActiveDownload }) {
  const { cancelDownload } = useServices().offlineMaps;
  const { id, fraction, sizeBytes, isOnline } = download;
  return (
    <Card>
      <View style={styles.row}>
        {isOnline ? (
          <IconBadge icon="cloud-download-outline" />
        ) : (
          <IconBadge icon="cloud-offline-outline" tone="warning" />
        )}
        <View style={styles.text}>
          <AppText variant="bodyMedium">{title}</AppText>
          <AppText variant="secondary">{`${formatFileSize(sizeBytes)} so far`}</AppText>
        </View>
        <Figure value={formatPercent(fraction)} />
      </View>
      <ProgressBar fraction={fraction} accessibilityLabel="Map download" />
      <View style={styles.row}>
        <AppText variant="secondary" color={isOnline ? 'textSecondary' : 'warning'} style={styles.text}>
          {isOnline ? 'Keep Fellmark open until it’s done.' : 'Waiting for a connection…'}
        </AppText>
        <TextLink label="Cancel" onPress={() => cancelDownload(id)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
