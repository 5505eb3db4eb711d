import type { LocationFix } from '../locationFix';
import type { Stage } from '../stage';

/** Just outside the lowest and the highest land on Earth. */
const MIN_ALTITUDE_M = -500;
const MAX_ALTITUDE_M = 9000;
const MAX_VERTICAL_SPEED_MPS = 2;
const ALTITUDE_TOLERANCE_M = 20;
/** A section's reference altitude is the median of this many fixes, since the first can be the bad one. */
const OPENING_FIX_COUNT = 3;

type FixWithAltitude = LocationFix & { altM: number };

/** Devices report a missing altitude as a negative vAccM, or as 0 for both altM and vAccM. */
function hasAltitude(fix: LocationFix): fix is FixWithAltitude {
  const { altM, vAccM } = fix;
  if (altM === null || !(altM >= MIN_ALTITUDE_M && altM <= MAX_ALTITUDE_M)) return false;
  return vAccM === null || !(vAccM < 0 || (vAccM === 0 && altM === 0));
}

function isPlausibleChange(from: FixWithAltitude, to: FixWithAltitude): boolean {
  const excessM = Math.abs(to.altM - from.altM) - ALTITUDE_TOLERANCE_M;
  return (
    excessM <= 0 || excessM <= (MAX_VERTICAL_SPEED_MPS * Math.abs(to.timestampMs - from.timestampMs)) / 1000
  );
}

function findMedianFix(fixes: readonly LocationFix[]): FixWithAltitude | undefined {
  const sortedFixes = fixes.filter(hasAltitude).sort((a, b) => a.altM - b.altM);
  return sortedFixes[Math.floor(sortedFixes.length / 2)];
}

/** Replaces missing and impossible altitudes with null, and keeps the position of those fixes. */
export function createAltitudeFilter(next: Stage<LocationFix>, lastPoint?: LocationFix): Stage<LocationFix> {
  let referenceFix = lastPoint && hasAltitude(lastPoint) ? lastPoint : undefined;
  let openingFixes: LocationFix[] | null = lastPoint ? null : [];

  function filterFix(fix: LocationFix) {
    if (hasAltitude(fix) && (!referenceFix || isPlausibleChange(referenceFix, fix))) {
      referenceFix = fix;
      next.push(fix);
    } else {
      next.push({ ...fix, altM: null });
    }
  }

  function emitOpeningFixes(fixes: readonly LocationFix[]) {
    openingFixes = null;
    referenceFix = findMedianFix(fixes);
    fixes.forEach(filterFix);
  }

  return {
    push(fix) {
      if (!openingFixes) return filterFix(fix);
      openingFixes.push(fix);
      if (openingFixes.length === OPENING_FIX_COUNT) emitOpeningFixes(openingFixes);
    },
    flush() {
      if (openingFixes) emitOpeningFixes(openingFixes);
      openingFixes = [];
      next.flush();
    },
  };
}
