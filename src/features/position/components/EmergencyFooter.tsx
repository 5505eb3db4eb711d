import { StyleSheet } from 'react-native';
import { Button, FixedBar } from '../../../components/ui';
import type { EmergencyNumber } from '../../../domain/position/emergencyNumber';
import { usePhone } from '../../../hooks/usePhone';
import { useRootNavigation } from '../../../hooks/useRootNavigation';

/** The two actions that stay on screen at every scroll offset. */
export function EmergencyFooter({ emergencyNumber }: { emergencyNumber: EmergencyNumber }) {
  const navigation = useRootNavigation();
  const { callNumber } = usePhone();

  return (
    <FixedBar style={styles.footer}>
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
    </FixedBar>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingBottom: 8 },
  button: { flexGrow: 1, paddingHorizontal: 12 },
});
