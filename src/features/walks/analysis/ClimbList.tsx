import { Figure, IconBadge, ListGroup, ListRow, Section } from '../../../components/ui';
import { formatDistance, formatHeight, formatPercent, type Units } from '../../../domain/format';
import type { TrackAnalysis, TrackStretch } from '../../../domain/track';
import { useUnits } from '../../../hooks/useUnits';

function formatExtent({ startDistanceM, endDistanceM }: TrackStretch, units: Units): string {
  const start = startDistanceM === 0 ? 'the start' : formatDistance(startDistanceM, units);
  return `From ${start} to ${formatDistance(endDistanceM, units)}`;
}

export function ClimbList({ analysis: { longestClimb, steepestStretch } }: { analysis: TrackAnalysis }) {
  const units = useUnits();
  return (
    <Section title="Climbs">
      <ListGroup>
        {longestClimb && (
          <ListRow
            title="Longest climb"
            subtitle={formatExtent(longestClimb, units)}
            leading={<IconBadge icon={{ material: 'slope-uphill' }} />}
            trailing={<Figure value={formatHeight(longestClimb.riseM, units)} />}
          />
        )}
        {steepestStretch && (
          <ListRow
            title="Steepest stretch"
            subtitle={formatExtent(steepestStretch, units)}
            leading={<IconBadge icon={{ material: 'angle-acute' }} />}
            trailing={<Figure value={formatPercent(steepestStretch.gradient)} />}
          />
        )}
        {!longestClimb && !steepestStretch && (
          <ListRow
            title="No climbs to speak of"
            subtitle="Nothing on this walk went uphill for long."
            leading={<IconBadge icon={{ material: 'arrow-right' }} />}
          />
        )}
      </ListGroup>
    </Section>
  );
}
