import { StyleSheet, View } from 'react-native';
import { PositionReadout } from '../../../components/shared/location/PositionReadout';
import { AppText, Button, Figure, HeroCard, showToast, Stat } from '../../../components/ui';
import { formatAccuracy, formatHeight } from '../../../domain/format';
import type { Position } from '../../../domain/position/position';
import {
  formatDegrees,
  formatFixAge,
  formatPosition,
  spellSquareLetters,
} from '../../../domain/position/positionText';
import { useCopyText } from '../../../hooks/useCopyText';
import { useUnits } from '../../../hooks/useUnits';

export function PositionCard({ position }: { position: Position }) {
  const units = useUnits();
  const copyText = useCopyText();
  const { fix, gridReference, ageS } = position;
  const notation = gridReference === null ? 'Latitude, longitude' : 'Grid reference';

  async function copyPosition() {
    const isCopied = await copyText(formatPosition(position, units));
    const message = isCopied
      ? 'Position copied'
      : 'Your position couldn’t be copied. Read it from the screen.';
    showToast({ tone: isCopied ? 'success' : 'error', message, isOverHeader: true });
  }

  return (
    <HeroCard style={styles.card}>
      <View>
        <PositionReadout size="hero" label={`${notation} · ${formatFixAge(ageS)}`} />
        {gridReference === null ? (
          <AppText variant="secondary">Outside Great Britain, so degrees only.</AppText>
        ) : (
          <View style={styles.details}>
            <AppText variant="secondary">{spellSquareLetters(gridReference)}</AppText>
            <Figure value={formatDegrees(fix)} size="secondary" color="textSecondary" />
          </View>
        )}
      </View>
      <View style={styles.footer}>
        <Stat label="Accuracy" value={formatAccuracy(fix.hAccM, units)} />
        <Stat label="Altitude" value={formatHeight(fix.altM, units)} />
        <Button label="Copy" icon="copy-outline" isCompact onPress={copyPosition} />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 15 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
