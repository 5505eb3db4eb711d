import { IconBadge, ListRow } from '../../../components/ui';
import type { Coordinate } from '../../../domain/geo/coordinate';
import { formatCoordinate } from '../../../domain/position/positionText';

export function MapPinRow({ coordinate, onPress }: { coordinate: Coordinate | null; onPress: () => void }) {
  return (
    <ListRow
      title={coordinate ? `Pinned at ${formatCoordinate(coordinate)}` : 'Add a map pin'}
      leading={<IconBadge icon={coordinate ? 'location' : 'location-outline'} />}
      onPress={onPress}
    />
  );
}
