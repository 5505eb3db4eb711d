import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import { PhotoProblemSheet } from '../components/shared/photos/PhotoProblemSheet';
import { PhotoUpgradeSheet } from '../components/shared/photos/PhotoUpgradeSheet';
import { MenuSheet, showToast } from '../components/ui';
import { formatCount } from '../domain/format';
import type { Coordinate } from '../domain/geo/coordinate';
import type { ImageSource } from '../platform/imagePicker';
import { useEntitlement } from './useEntitlement';
import { useServices } from './useServices';

/** `coordinate` pins the new photos, and `message` says so. */
type PhotoMenu = { coordinate?: Coordinate; message?: string };

function announcePhotos(photoCount: number): void {
  if (photoCount > 0) showToast({ message: `${formatCount(photoCount, 'photo')} added` });
}

/** Takes a subscriber to the camera or the library, and a free walker to the offer. The caller renders `photoSheets`. */
export function useAddPhotos(walkId: string) {
  const { photos, platform } = useServices();
  const { isSubscriber } = useEntitlement();
  const isFocused = useIsFocused();
  const isAdding = useStore(photos.store, (state) => state.isAdding);
  const problem = useStore(photos.store, (state) => state.problem);
  const [menu, setMenu] = useState<PhotoMenu | null>(null);
  const closeMenu = () => setMenu(null);

  async function addPhotos(source: ImageSource) {
    const { lat = null, lon = null } = menu?.coordinate ?? {};
    announcePhotos(
      await photos.addPhotos({ walkId, timestampMs: platform.clock.getNowMs(), lat, lon }, source),
    );
  }

  const photoSheets = (
    <>
      {menu && !isSubscriber && <PhotoUpgradeSheet onClose={closeMenu} />}
      {menu && isSubscriber && (
        <MenuSheet
          title="Add a photo"
          message={menu.message}
          items={[
            { title: 'Take a photo', icon: 'camera-outline', onSelect: () => addPhotos('camera') },
            { title: 'Choose from library', icon: 'images-outline', onSelect: () => addPhotos('library') },
          ]}
          onClose={closeMenu}
        />
      )}
      {isFocused && problem?.request.walkId === walkId && (
        <PhotoProblemSheet problem={problem} onAdded={announcePhotos} />
      )}
    </>
  );

  return { openPhotoMenu: (newMenu: PhotoMenu = {}) => setMenu(newMenu), isAdding, photoSheets };
}
