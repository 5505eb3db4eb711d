import { StyleSheet, View } from 'react-native';
import { PositionReadout } from '../../../components/shared/location/PositionReadout';
import { AppText, Button, HeroCard } from '../../../components/ui';
import { useAccessProblem } from '../../../hooks/useAccessProblem';
import { useLocationAccess } from '../../../hooks/useLocationAccess';

export function StartWalkCard({ onStart }: { onStart: () => void }) {
  return (
    <HeroCard>
      <View style={styles.position}>
        <CurrentPosition />
      </View>
      <Button label="Start walk" icon="play" onPress={onStart} />
    </HeroCard>
  );
}

function CurrentPosition() {
  const access = useLocationAccess();
  const problem = useAccessProblem(access);
  if (!problem) return <PositionReadout size="large" label="GPS ready" />;

  const isFirstUse = access === 'undetermined';
  return (
    <>
      <AppText variant="label" color={isFirstUse ? 'accent' : 'warning'}>
        {isFirstUse ? 'Ready when you are' : 'No grid reference'}
      </AppText>
      <AppText variant="headline">{isFirstUse ? 'Measure your next climb' : problem.title}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as a labelled grid reference, so that Start does not move when the first fix arrives.
  position: { justifyContent: 'center', gap: 4, minHeight: 66 },
});
