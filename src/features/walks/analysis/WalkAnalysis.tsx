import { BandTable } from '../../../components/shared/bands/BandTable';
import { ElevationChart } from '../../../components/shared/elevation/ElevationChart';
import { Card, Notice, StateMessage } from '../../../components/ui';
import { formatDistance } from '../../../domain/format';
import type { GradientBand, TrackAnalysis } from '../../../domain/track';
import type { Mark } from '../../../domain/walks/walk';
import { useUnits } from '../../../hooks/useUnits';
import { ClimbList } from './ClimbList';
import { NaismithCard } from './NaismithCard';

/** Below this, GPS error dominates the gradients and Naismith's estimate is about a minute. */
const MIN_ANALYZED_DISTANCE_M = 100;
/** Below this, the distance would be formatted as zero. */
const MIN_REPORTED_DISTANCE_M = 10;

type Props = {
  analysis: TrackAnalysis;
  marks: readonly Mark[];
  highlightedBand: GradientBand | null;
  onHighlightBand: (band: GradientBand | null) => void;
  onCursorChange: (distanceM: number) => void;
};

/** The subscriber's cards of Walk detail. */
export function WalkAnalysis({ analysis, marks, highlightedBand, onHighlightBand, onCursorChange }: Props) {
  const units = useUnits();
  const { stats, profile, distanceWithoutAltitudeM } = analysis;
  const hasAltitudes = stats.maxAltM !== null;

  if (stats.distanceM < MIN_ANALYZED_DISTANCE_M) {
    return (
      <Card>
        <StateMessage
          icon="footsteps-outline"
          title="A very short walk"
          message="Go a little further next time to see the profile, the gradient bands and your time against Naismith’s rule."
        />
      </Card>
    );
  }

  return (
    <>
      <ElevationChart
        profile={profile}
        marks={marks}
        highlightedBand={highlightedBand}
        onCursorChange={onCursorChange}
      />
      {!hasAltitudes && (
        <Notice
          tone="accent"
          title="No heights were recorded"
          message="There is no profile or ascent, and the whole walk counts as level."
        />
      )}
      {hasAltitudes && distanceWithoutAltitudeM >= MIN_REPORTED_DISTANCE_M && (
        <Notice
          tone="accent"
          message={`${formatDistance(distanceWithoutAltitudeM, units)} of this walk had no height, and counts as level.`}
        />
      )}
      <BandTable analysis={analysis} highlightedBand={highlightedBand} onHighlightBand={onHighlightBand} />
      <NaismithCard stats={stats} />
      {hasAltitudes && <ClimbList analysis={analysis} />}
    </>
  );
}
