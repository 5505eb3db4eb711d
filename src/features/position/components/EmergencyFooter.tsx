import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui';
import type { EmergencyNumber } from '../../../domain/position/emergencyNumber';
import { usePhone } from '../../../hooks/usePhone';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { SPACING } from '../../../theme/layout';

/** The two actions that must never need scrolling, so it belongs outside the scroll view. */
export function EmergencyFooter({ emergencyNumber }: { emergencyNumber: EmergencyNumber }) {
  const navigation = useRootNavigation();
  const { callNumber } = usePhone();

  return (
    <View style={styles.footer}>
      <Button
        label={`Call ${emergencyNumber}`}
        variant="danger"
        icon="call"
        style={styles.button}
        onPress={() => callNumber(emergencyNumber)}
      />
      <Button
        label="Distress signal"
        variant="dangerOutline"
        icon="flashlight"
        style={styles.button}
        onPress={() => navigation.navigate('Distress')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.cardGap,
  },
  button: { flexGrow: 1, paddingHorizontal: 12 },
});
