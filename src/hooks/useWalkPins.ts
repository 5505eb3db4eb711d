import { useMemo } from 'react';
import type { MapPin } from '../components/shared/map/buildMapMarkers';
import type { Photo } from '../domain/photos/photo';
import type { Mark } from '../domain/walks/walk';
import { useWalkPhotos } from './useWalkPhotos';

function buildPhotoPins(photos: Photo[]): MapPin[] {
  return photos.flatMap(({ id, lat, lon }) =>
    lat === null || lon === null ? [] : [{ id, type: 'photo', lat, lon }],
  );
}

/** Returns the map pins of a walk: its photos that have a position, then `marks`, which draw on top. */
export function useWalkPins(walkId: string, marks: readonly Mark[]): MapPin[] {
  const { photos } = useWalkPhotos(walkId);
  return useMemo(() => [...buildPhotoPins(photos), ...marks], [photos, marks]);
}
