import { useEffect, useState } from 'react';
import { IllustratedCard } from '../../components/shared/IllustratedCard';
import { LocationAccessNotice } from '../../components/shared/location/LocationAccessNotice';
import { Card, Notice, StateMessage, TabScreen } from '../../components/ui';
import type { Position } from '../../domain/position/position';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { usePosition } from '../../hooks/usePosition';
import { useServices } from '../../hooks/useServices';
import { hasPreciseAccess, type LocationAccess } from '../../platform/location';
import { BearingTiles } from './components/BearingTiles';
import { CompassDial } from './components/CompassDial';
import { PositionCorners } from './components/PositionCorners';
import { PostcodeRow } from './components/PostcodeRow';
import { TargetSheet } from './components/TargetSheet';
import { TurnPrompt } from './components/TurnPrompt';
import { WaypointCard } from './components/WaypointCard';
import { useCompass } from './useCompass';

export function CompassScreen() {
  const { compass } = useServices();
  const { access, position } = usePosition();
  const isScreenVisible = useIsScreenVisible();
  const hasSensors = useCompass((state) => state.hasSensors);
  const fix = position?.fix ?? null;

  useEffect(() => {
    if (isScreenVisible) compass.setPosition(fix);
  }, [compass, fix, isScreenVisible]);

  useEffect(() => {
    if (isScreenVisible) return compass.watchHeading();
  }, [compass, isScreenVisible]);

  return (
    <TabScreen title="Compass">
      {hasSensors ? (
        <CompassPanel access={access} position={position} />
      ) : (
        <MissingSensorPanel access={access} position={position} />
      )}
      <PostcodeRow position={position} />
    </TabScreen>
  );
}

type PanelProps = { access: LocationAccess; position: Position | null };

function CompassPanel({ access, position }: PanelProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const waypoint = useCompass((state) => state.waypoint);
  const openSheet = () => setIsSheetOpen(true);
  return (
    <>
      <PositionCorners position={position} dial={<CompassDial />} />
      <TurnPrompt isFixStale={position?.isStale ?? false} onSetTarget={openSheet} />
      {waypoint && <WaypointCard waypoint={waypoint} onPress={openSheet} />}
      <LocationAccessNotice access={access} />
      {position === null && hasPreciseAccess(access) && (
        <Notice
          tone="accent"
          icon="locate"
          title="Bearings are magnetic for now"
          message="They match your map once GPS finds you. A clear view of the sky helps."
        />
      )}
      <BearingTiles onEditTarget={openSheet} />
      {isSheetOpen && <TargetSheet origin={position?.fix ?? null} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function MissingSensorPanel({ access, position }: PanelProps) {
  return (
    <>
      <IllustratedCard>
        <StateMessage
          title="This phone has no compass"
          message="It has no magnetic sensor, so take your bearings with a map and compass. Your position still works."
        />
      </IllustratedCard>
      <LocationAccessNotice access={access} />
      <Card>
        <PositionCorners position={position} />
      </Card>
    </>
  );
}
