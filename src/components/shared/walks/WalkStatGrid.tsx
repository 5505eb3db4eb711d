import type { TrackStats } from '../../../domain/track';
import { formatWalkStats } from '../../../domain/walks/formatWalk';
import { useUnits } from '../../../hooks/useUnits';
import { StatGrid } from '../../ui';

export function WalkStatGrid({ stats }: { stats: TrackStats }) {
  const { distance, ascent, movingTime } = formatWalkStats(stats, useUnits());
  return (
    <StatGrid
      stats={[
        { label: 'Distance', value: distance },
        { label: 'Ascent', value: ascent },
        { label: 'Moving', value: movingTime },
      ]}
    />
  );
}
