import { useMemo } from 'react';
import { MapDownloadCard } from '../../../components/shared/MapDownloadCard';
import { Button, Card, IconBadge, ListGroup, ListRow, LoadingMessage, Section } from '../../../components/ui';
import { getMapArea, isAreaCovered } from '../../../domain/offlineMaps/mapArea';
import { formatMapSize, type SavedMap, selectPlanMap } from '../../../domain/offlineMaps/savedMap';
import type { Plan } from '../../../domain/plans/plan';
import { getRoutePoints } from '../../../domain/routes/plannedRoute';
import { useOfflineMaps } from '../../../hooks/useOfflineMaps';
import { usePlanRoute } from '../../../hooks/usePlanRoute';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';
import { useUnits } from '../../../hooks/useUnits';
import { MapStatusCard } from './MapStatusCard';
import { SaveMapCard } from './SaveMapCard';

type Props = { plan: Plan; onEdit: () => void };

export function SaveMapSection(props: Props) {
  const { platform } = useServices();
  return (
    <Section title="Offline map">
      {platform.offlineMaps ? (
        <PlanMapStatus {...props} />
      ) : (
        <MapStatusCard
          icon="map-outline"
          title="No maps in this version"
          message="Your route still shows on grid lines with no signal. Take a paper map for the detail."
        />
      )}
    </Section>
  );
}

function PlanMapStatus({ plan, onEdit }: Props) {
  const { offlineMaps, routes } = useServices();
  const { status, maps, downloads, failures } = useOfflineMaps();
  const { status: routeStatus, route } = usePlanRoute(plan.id);
  const area = useMemo(
    () => getMapArea(plan.destinationCoordinate, route ? getRoutePoints(route) : []),
    [plan.destinationCoordinate, route],
  );
  const download = downloads.find(({ planId }) => planId === plan.id);
  const map = selectPlanMap(maps, plan.id);
  const retryLoading = () => Promise.all([offlineMaps.loadMaps(), routes.loadRoute(plan.id)]);

  if (download) return <MapDownloadCard title="Saving the map" download={download} />;
  if (status === 'failed' || routeStatus === 'failed') {
    return (
      <MapStatusCard
        icon="alert-circle-outline"
        tone="warning"
        title="The map couldn’t be checked"
        message="Fellmark can’t tell whether this area is saved. Nothing has been deleted."
      >
        <Button isCompact label="Check again" variant="outline" onPress={retryLoading} />
      </MapStatusCard>
    );
  }
  if (status === 'loading' || routeStatus === 'loading') {
    return (
      <Card>
        <LoadingMessage message="Checking for a saved map…" />
      </Card>
    );
  }
  if (!area) {
    return (
      <ListGroup>
        <ListRow
          title="Add a pin or a route"
          subtitle="Then save the map round it"
          leading={<IconBadge icon="map-outline" />}
          onPress={onEdit}
        />
      </ListGroup>
    );
  }
  if (map?.isComplete && isAreaCovered(area, map.bounds)) return <SavedMapLink map={map} />;
  return <SaveMapCard plan={plan} area={area} previousMap={map} failure={failures[plan.id]} />;
}

function SavedMapLink({ map }: { map: SavedMap }) {
  const navigation = useRootNavigation();
  const units = useUnits();
  return (
    <ListGroup>
      <ListRow
        title="Saved on this phone"
        subtitle={formatMapSize(map, units)}
        leading={<IconBadge icon="checkmark" />}
        onPress={() => navigation.navigate('OfflineMaps')}
      />
    </ListGroup>
  );
}
