import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconBadge, type IconName } from '../../../components/ui';

export type MapStatus = { icon: IconName; tone?: 'warning'; title: string; message: string };

/** `children` offer the next step. */
export function MapStatusCard({
  icon,
  tone,
  title,
  message,
  children,
}: MapStatus & { children?: ReactNode }) {
  return (
    <Card>
      <View style={styles.row}>
        <IconBadge icon={icon} tone={tone} />
        <View aria-live="polite" style={styles.text}>
          <AppText variant="bodyMedium">{title}</AppText>
          <AppText variant="secondary">{message}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
});
