import { Figure, IconBadge, ListGroup, ListRow, Section } from '../../../components/ui';
import { formatDistance, formatHeight, formatPercent } from '../../../domain/format';
import type { TrackAnalysis, TrackStretch } from '../../../domain/track';
import { useUnits } from '../../../hooks/useUnits';

export function ClimbList({ analysis: { longestClimb, steepestStretch } }: { analysis: TrackAnalysis }) {
  const units = useUnits();
  const formatExtent = ({ startDistanceM, endDistanceM }: TrackStretch) =>
    `From ${formatDistance(startDistanceM, units)} to ${formatDistance(endDistanceM, units)}`;

  return (
    <Section title="Climbs">
      <ListGroup>
        {longestClimb && (
          <ListRow
            title="Longest climb"
            subtitle={formatExtent(longestClimb)}
            leading={<IconBadge icon={{ material: 'slope-uphill' }} />}
            trailing={<Figure value={formatHeight(longestClimb.riseM, units)} />}
          />
        )}
        {steepestStretch && (
          <ListRow
            title="Steepest stretch"
            subtitle={formatExtent(steepestStretch)}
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
