import { StyleSheet, View } from 'react-native';
import { AppText, Icon, type IconName } from '../../../components/ui';
import { useIsCompactLayout } from '../useIsCompactLayout';

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'analytics-outline', text: 'Gradient bands and elevation profile' },
  { icon: 'stopwatch-outline', text: 'Your time against Naismith’s rule' },
  { icon: 'camera-outline', text: 'Photos pinned to your walks' },
  { icon: 'calendar-outline', text: 'Unlimited plans and drink reminders' },
];

export function BenefitList() {
  const isCompact = useIsCompactLayout();
  return (
    <View role="list" style={isCompact ? styles.compactList : styles.list}>
      {BENEFITS.map(({ icon, text }) => (
        <View key={text} role="listitem" style={styles.row}>
          <Icon name={icon} size={22} color="accent" />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14, paddingVertical: 10 },
  compactList: { gap: 7, paddingVertical: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
