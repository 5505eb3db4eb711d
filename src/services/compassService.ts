import { getTurnDeg, isOnBearing } from '../domain/compass/bearings';
import { createHeadingFilter } from '../domain/compass/headingFilter';
import { getLocalField, UNKNOWN_LOCAL_FIELD } from '../domain/compass/localField';
import type { Coordinate } from '../domain/geo/coordinate';
import type { Platform } from '../platform/platform';
import type { Unsubscribe } from '../platform/unsubscribe';
import { type CompassState, createCompassStore } from '../store/compassStore';

/** The haptic plays again only after a deviation above this, so jitter at the tolerance does not repeat it. */
const HAPTIC_RESET_DEG = 15;

/** Returns the turn to the target, or null without both a target and a reliable reading. */
export function selectTurnDeg({ reading, targetDeg }: CompassState): number | null {
  if (targetDeg === null || reading?.quality !== 'reliable') return null;
  return getTurnDeg(reading.headingDeg, targetDeg);
}

export function createCompassService({ platform }: { platform: Platform }) {
  const { clock, haptics, motionSensors } = platform;
  const store = createCompassStore();
  let localField = UNKNOWN_LOCAL_FIELD;
  let hasPlayedHaptic = false;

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

    /** Sets the position that decides the north reference of later readings. */
    setPosition(coordinate: Coordinate | null): void {
      localField = coordinate ? getLocalField(coordinate, clock.getNowMs()) : UNKNOWN_LOCAL_FIELD;
    },

    setTarget(targetDeg: number | null): void {
      hasPlayedHaptic = false;
      store.setState({ targetDeg });
    },
  };
}
