import { createProfileScale, getProfileExtent } from '../../../domain/drawing/profile';
import type { ProfileVertex } from '../../../domain/walks/walk';
import { Drawing, type DrawingSize } from '../drawing/Drawing';
import { ProfileShape } from './ProfileShape';

/** Prevents clipping of the stroke at the edges. */
const STROKE_PADDING = 2;

/** A band-colored elevation profile with no axes. */
export function ProfileDrawing({ profile, ...size }: DrawingSize & { profile: readonly ProfileVertex[] }) {
  const extent = getProfileExtent(profile);
  if (!extent) return null;
  return (
    <Drawing {...size} padding={STROKE_PADDING}>
      {(frame) => (
        <ProfileShape profile={profile} toPoint={createProfileScale(extent, frame)} baselineY={size.height} />
      )}
    </Drawing>
  );
}
