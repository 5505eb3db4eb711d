import { isOnBearing } from '../domain/compass/bearings';
import { createHeadingFilter } from '../domain/compass/headingFilter';
import { getLeg } from '../domain/compass/leg';
import { getLocalField, UNKNOWN_LOCAL_FIELD } from '../domain/compass/localField';
import { listWaypoints, redactWaypoint, type Waypoint } from '../domain/compass/waypoints';
import { isPlanCurrent } from '../domain/plans/planStatus';
import type { LocationFix } from '../domain/track/locationFix';
import type { Platform } from '../platform/platform';
import type { Unsubscribe } from '../platform/unsubscribe';
import { createCompassStore, NO_TARGET, selectTurnDeg } from '../store/compassStore';
import type { PinService } from './pin/pinService';
import type { PlanService } from './plans/planService';
import type { RecordingService } from './recording/recordingService';

type Dependencies = {
  platform: Platform;
  pin: PinService;
  plans: PlanService;
  recording: RecordingService;
};

/** The haptic plays again only after a deviation above this, so jitter at the tolerance does not repeat it. */
const HAPTIC_RESET_DEG = 15;

/** Turns sensor samples into a heading, and keeps the bearing or waypoint that the walker follows. */
export function createCompassService({ platform, pin, plans, recording }: Dependencies) {
  const { clock, haptics, motionSensors } = platform;
  const store = createCompassStore();
  let localField = UNKNOWN_LOCAL_FIELD;
  let hasPlayedHaptic = false;
  let latestFix: LocationFix | null = null;

  function publishWaypoint(waypoint: Waypoint): void {
    const hasArrived = store.getState().leg?.status === 'arrived';
    const { northReference } = localField;
    const leg = latestFix && getLeg(latestFix, waypoint, { northReference, hasArrived });
    const targetDeg = leg?.status === 'approaching' ? leg.bearingDeg : null;
    store.setState({ waypoint, leg, targetDeg });
  }

  function resetTarget(waypoint: Waypoint | null): void {
    hasPlayedHaptic = false;
    store.setState({ ...NO_TARGET, waypoint });
  }

  function listStoredWaypoints(): Waypoint[] {
    const snapshot = recording.store.getState().recording;
    const context = plans.getContext();
    return listWaypoints({
      walk: snapshot && { id: snapshot.walk.id, start: snapshot.track.route[0], marks: snapshot.marks },
      plans: plans.store.getState().plans.filter((plan) => isPlanCurrent(plan, context)),
    });
  }

  /** Makes the target move or clear with its source. While locked, it is redacted and no other is offered. */
  function refreshWaypoints(): void {
    const { isLocked } = pin.store.getState();
    const storedWaypoints = listStoredWaypoints();
    store.setState({ availableWaypoints: isLocked ? [] : storedWaypoints });

    const target = store.getState().waypoint;
    if (!target) return;
    if (target.type === 'typed') {
      publishWaypoint(target);
      return;
    }
    const waypoint = storedWaypoints.find(({ id }) => id === target.id);
    if (waypoint) publishWaypoint(isLocked ? redactWaypoint(waypoint) : waypoint);
    else resetTarget(null);
  }

  function updateHaptic(): void {
    const turnDeg = selectTurnDeg(store.getState());
    if (turnDeg === null) return;
    if (Math.abs(turnDeg) > HAPTIC_RESET_DEG) hasPlayedHaptic = false;
    if (hasPlayedHaptic || !isOnBearing(turnDeg)) return;
    hasPlayedHaptic = true;
    haptics.playFeedback('success');
  }

  async function checkSensors(): Promise<void> {
    // A failed check does not show that the sensors are missing.
    store.setState({ hasSensors: await motionSensors.isAvailable().catch(() => true) });
  }

  for (const source of [pin, plans, recording]) source.store.subscribe(refreshWaypoints);

  return {
    store,

    /** Updates `reading` from the sensors until unsubscribed. */
    watchHeading(): Unsubscribe {
      void checkSensors();
      const filter = createHeadingFilter();
      const stopSensors = motionSensors.watchMotion((sample) => {
        store.setState({ reading: filter.addSample(sample, clock.getMonotonicMs(), localField) });
        updateHaptic();
      });
      return () => {
        stopSensors();
        store.setState({ reading: null });
      };
    },

    /** Sets the position that decides the north reference of later readings, and the start of `leg`. */
    setPosition(fix: LocationFix | null): void {
      latestFix = fix;
      localField = fix ? getLocalField(fix, clock.getNowMs()) : UNKNOWN_LOCAL_FIELD;
      refreshWaypoints();
    },

    /** Sets a fixed bearing, or clears any target when `targetDeg` is null. */
    setTarget(targetDeg: number | null): void {
      resetTarget(null);
      store.setState({ targetDeg });
    },

    /** Sets a target whose bearing follows the position. */
    setWaypoint(waypoint: Waypoint): void {
      resetTarget(waypoint);
      refreshWaypoints();
    },
  };
}
