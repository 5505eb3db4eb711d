import { getProfileExtent } from '../../../domain/drawing/profile';
import type { Walk } from '../../../domain/walks/walk';
import { useEntitlement } from '../../../hooks/useEntitlement';
import type { DrawingSize } from '../drawing/Drawing';
import { ProfileDrawing } from '../elevation/ProfileDrawing';
import { RouteOutline } from '../map/RouteOutline';

/** A walk's profile, or its outline for a free walker or a walk with no altitudes. */
export function WalkThumbnail({ walk, ...size }: DrawingSize & { walk: Walk }) {
  const { isSubscriber } = useEntitlement();
  return isSubscriber && getProfileExtent(walk.profile) ? (
    <ProfileDrawing profile={walk.profile} {...size} />
  ) : (
    <RouteOutline route={walk.outline} {...size} />
  );
}
