import { useState } from 'react';
import { Button, SegmentedPicker, type SegmentOption, Sheet, useSheet } from '../../../components/ui';
import type { Waypoint } from '../../../domain/compass/waypoints';
import type { Coordinate } from '../../../domain/geo/coordinate';
import { useIsLocked } from '../../../hooks/useIsLocked';
import { useServices } from '../../../hooks/useServices';
import { type CompassState, selectHasTarget } from '../../../store/compassStore';
import { useCompass } from '../useCompass';
import { BearingForm } from './BearingForm';
import { GridReferenceForm } from './GridReferenceForm';
import { WaypointList } from './WaypointList';

type TargetMode = 'bearing' | 'waypoint' | 'gridReference';

/** Both texts are kept here, so that they survive a change of `mode`. */
type TargetDraft = { mode: TargetMode; bearingText: string; positionText: string };

const MODE_OPTIONS: SegmentOption<TargetMode>[] = [
  { value: 'bearing', label: 'Bearing' },
  { value: 'waypoint', label: 'Place' },
  { value: 'gridReference', label: 'Grid ref' },
];
const LOCKED_MODE_OPTIONS = MODE_OPTIONS.filter(({ value }) => value !== 'waypoint');

function buildDraft({ waypoint, targetDeg, availableWaypoints }: CompassState): TargetDraft {
  const emptyTexts = { bearingText: '', positionText: '' };
  if (waypoint?.type === 'typed') {
    return { ...emptyTexts, mode: 'gridReference', positionText: waypoint.text };
  }
  if (!waypoint && targetDeg !== null) {
    return { ...emptyTexts, mode: 'bearing', bearingText: String(targetDeg) };
  }
  return { ...emptyTexts, mode: availableWaypoints.length > 0 ? 'waypoint' : 'bearing' };
}

export function TargetSheet({ origin, onClose }: { origin: Coordinate | null; onClose: () => void }) {
  const { compass } = useServices();
  const sheet = useSheet(onClose);
  const hasTarget = useCompass(selectHasTarget);
  const [draft, setDraft] = useState(() => buildDraft(compass.store.getState()));
  const isLocked = useIsLocked();
  // The app can lock while this sheet is open.
  const mode = isLocked && draft.mode === 'waypoint' ? 'bearing' : draft.mode;

  async function applyBearing(targetDeg: number | null) {
    if (await sheet.close()) compass.setTarget(targetDeg);
  }

  async function applyWaypoint(waypoint: Waypoint) {
    if (await sheet.close()) compass.setWaypoint(waypoint);
  }

  return (
    <Sheet controller={sheet} title="Target">
      <SegmentedPicker
        accessibilityLabel="Kind of target"
        options={isLocked ? LOCKED_MODE_OPTIONS : MODE_OPTIONS}
        value={mode}
        onChange={(newMode) => setDraft({ ...draft, mode: newMode })}
      />
      {mode === 'bearing' && (
        <BearingForm
          text={draft.bearingText}
          onChangeText={(bearingText) => setDraft({ ...draft, bearingText })}
          onSubmit={applyBearing}
        />
      )}
      {mode === 'waypoint' && <WaypointList origin={origin} onSelect={applyWaypoint} />}
      {mode === 'gridReference' && (
        <GridReferenceForm
          text={draft.positionText}
          onChangeText={(positionText) => setDraft({ ...draft, positionText })}
          onSubmit={applyWaypoint}
        />
      )}
      {hasTarget ? (
        <Button isCompact label="Clear target" variant="link" onPress={() => applyBearing(null)} />
      ) : (
        <Button isCompact label="Cancel" variant="link" onPress={sheet.close} />
      )}
    </Sheet>
  );
}
