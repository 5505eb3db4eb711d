import { StyleSheet, View } from 'react-native';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { AppText, Button, Card, IconBadge } from '../ui';

/** Describes a subscriber feature. It has no button while the app is locked, as the Paywall cannot open. */
export function UpgradeCard({ title, message }: { title: string; message: string }) {
  const navigation = useRootNavigation();
  const isLocked = useIsLocked();
  return (
    <Card>
      <View style={styles.header}>
        <IconBadge icon="analytics-outline" size={44} />
        <View style={styles.titles}>
          <AppText variant="label" color="accent">
            Fellmark Plus
          </AppText>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        </View>
      </View>
      <AppText variant="secondary">{message}</AppText>
      {!isLocked && (
        <Button
          label="See Fellmark Plus"
          variant="outline"
          isCompact
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
});
