import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PositionReadout } from '../../../components/shared/location/PositionReadout';
import { AppText, Button, HeroCard } from '../../../components/ui';
import { useAccessProblem } from '../../../hooks/useAccessProblem';
import type { LocationAccess } from '../../../platform/location';
import { PALETTES } from '../../../theme/palettes';

/** Says why there is no position yet, and offers the next step. */
export function NoPositionCard({ access }: { access: LocationAccess }) {
  const problem = useAccessProblem(access);

  if (problem) {
    return (
      <HeroCard style={styles.card}>
        <AppText role="heading" variant="headline">
          {problem.title}
        </AppText>
        <AppText color="textSecondary">{problem.message}</AppText>
        <Button {...problem.action} isCompact />
      </HeroCard>
    );
  }
  return (
    <HeroCard style={styles.card}>
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={PALETTES.dark.accent} />
        <PositionReadout size="hero" />
      </View>
      <AppText color="textSecondary">
        Stand under open sky. It can take a minute, and needs no phone signal.
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // As tall as PositionCard, so that the controls below do not move when the first fix arrives.
  card: { justifyContent: 'center', minHeight: 190 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
});
