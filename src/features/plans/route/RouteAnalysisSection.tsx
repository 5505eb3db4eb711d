import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BandTable } from '../../../components/shared/bands/BandTable';
import { ElevationChart } from '../../../components/shared/elevation/ElevationChart';
import { UpgradeCard } from '../../../components/shared/UpgradeCard';
import { AppText, Card, Section } from '../../../components/ui';
import { formatDuration } from '../../../domain/format';
import { getRouteAnalysis } from '../../../domain/routes/plannedRoute';
import { addNaismithTimes } from '../../../domain/routes/routeEstimates';
import { getNaismithEstimate, type GradientBand, type TrackAnalysis } from '../../../domain/track';
import { formatNaismithParts } from '../../../domain/walks/formatWalk';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { usePlanRoute } from '../../../hooks/usePlanRoute';

/** The profile, Naismith time and bands of a plan's route, which need a subscription. */
export function RouteAnalysisSection({ planId }: { planId: string }) {
  const { route } = usePlanRoute(planId);
  const { isSubscriber } = useEntitlement();
  if (!route) return null;
  return (
    <Section title="Along the route">
      {isSubscriber ? (
        <AnalysisCards analysis={getRouteAnalysis(route)} />
      ) : (
        <UpgradeCard
          title="See where the climbing is"
          message="Adds this route’s elevation profile, its gradient bands and its time by Naismith’s rule."
        />
      )}
    </Section>
  );
}

function AnalysisCards({ analysis }: { analysis: TrackAnalysis }) {
  const [highlightedBand, setHighlightedBand] = useState<GradientBand | null>(null);
  const estimate = getNaismithEstimate(analysis.stats);
  const hasAltitudes = analysis.stats.maxAltM !== null;
  return (
    <>
      <ElevationChart profile={analysis.profile} highlightedBand={highlightedBand} />
      <Card style={styles.naismith}>
        <AppText role="heading" variant="label">
          By Naismith’s rule, without stops
        </AppText>
        <AppText variant="headline">{formatDuration(estimate.estimateS)}</AppText>
        <AppText variant="caption">
          {hasAltitudes
            ? formatNaismithParts(estimate)
            : 'For distance only, because the route has no heights'}
        </AppText>
      </Card>
      {hasAltitudes && (
        <BandTable
          analysis={addNaismithTimes(analysis)}
          highlightedBand={highlightedBand}
          onHighlightBand={setHighlightedBand}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ naismith: { gap: 2 } });
