import { StyleSheet, View } from 'react-native';
import { AppText, Button, TextLink } from '../../../components/ui';
import type { Position } from '../../../domain/position/position';
import { formatDegrees, formatFixWarning } from '../../../domain/position/positionText';
import { useAccessProblem } from '../../../hooks/useAccessProblem';
import { usePhone } from '../../../hooks/usePhone';
import { usePosition } from '../../../hooks/usePosition';
import type { LocationAccess } from '../../../platform/location';

/** The button that calls the emergency number, with the position to read to the operator. */
export function EmergencyCall() {
  const { access, position, emergencyNumber } = usePosition();
  const { callNumber } = usePhone();
  // A label that wraps must not split the grid reference.
  const gridReference = position?.gridReference?.replaceAll(' ', '\u00A0');
  return (
    <View style={styles.call}>
      {position ? <PositionDetails position={position} /> : <MissingPosition access={access} />}
      <Button
        label={[`Call ${emergencyNumber}`, gridReference].filter(Boolean).join(' · ')}
        icon="call"
        variant="danger"
        onPress={() => callNumber(emergencyNumber)}
      />
      {emergencyNumber === '999' && (
        <AppText variant="secondary" align="center">
          On a hill, ask for Police, then Mountain Rescue.
        </AppText>
      )}
    </View>
  );
}

function PositionDetails({ position }: { position: Position }) {
  const warning = formatFixWarning(position);
  return (
    <>
      {position.gridReference === null && (
        <AppText variant="secondaryBold" align="center">
          Your position: {formatDegrees(position.fix)}
        </AppText>
      )}
      {warning !== null && (
        <AppText variant="secondaryBold" color="warning" align="center">
          {warning}
        </AppText>
      )}
    </>
  );
}

function MissingPosition({ access }: { access: LocationAccess }) {
  const problem = useAccessProblem(access);
  return (
    <View style={styles.missingPosition}>
      <AppText variant="secondaryBold" color="warning">
        {problem?.title ?? 'Waiting for GPS…'}
      </AppText>
      {problem && <TextLink {...problem.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  call: { gap: 6 },
  missingPosition: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 12 },
});
