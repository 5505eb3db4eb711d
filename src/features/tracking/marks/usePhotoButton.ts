import { assessFix } from '../../../domain/position/position';
import { formatCoordinate } from '../../../domain/position/positionText';
import { useAddPhotos } from '../../../hooks/useAddPhotos';
import { useServices } from '../../../hooks/useServices';

/** Pins photos to the position at the moment of the tap. Unlike a mark, a photo is still added without one. */
export function usePhotoButton(walkId: string) {
  const { platform, recording } = useServices();
  const { openPhotoMenu, photoSheets } = useAddPhotos(walkId);

  function addPhotoAtPosition(): void {
    const bestFix = recording.store.getState().recording?.bestFix;
    const position = bestFix && assessFix(bestFix, platform.clock.getNowMs());
    if (!position?.isReliable) {
      return openPhotoMenu({ message: 'There’s no good GPS fix, so it will be saved without a position.' });
    }
    openPhotoMenu({ coordinate: position.fix, message: `Pinned at ${formatCoordinate(position.fix)}.` });
  }

  return { addPhotoAtPosition, photoSheets };
}
