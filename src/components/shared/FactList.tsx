import { StyleSheet, View } from 'react-native';
import { AppText, IconBadge, type IconName, ListGroup } from '../ui';

export type Fact = { icon: IconName; tone?: 'warning'; title: string; message: string };

/** A title and a paragraph beside a badge, which stays at the top when the paragraph is long. */
export function FactRow({ icon, tone, title, message }: Fact) {
  return (
    <View style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyMedium">{title}</AppText>
        <AppText variant="secondary">{message}</AppText>
      </View>
    </View>
  );
}

export function FactList({ facts }: { facts: Fact[] }) {
  return (
    <ListGroup>
      {facts.map((fact) => (
        <View key={fact.title} style={styles.item}>
          <FactRow {...fact} />
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
  item: { paddingVertical: 12 },
});
