import { StyleSheet, View } from 'react-native';
import { AppText, Card, Figure } from '../../../components/ui';

export type Step = { title: string; detail: string };

export function StepList({ steps }: { steps: Step[] }) {
  return (
    <Card role="list">
      {steps.map(({ title, detail }, index) => (
        <View key={index} role="listitem" style={styles.step}>
          <Figure value={String(index + 1)} size="body" color="accent" />
          <View style={styles.text}>
            <AppText variant="bodyBold">{title}</AppText>
            <AppText variant="secondary">{detail}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  text: { flex: 1, gap: 2 },
});
