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

/** `coordinate` is stored with the new photos. `message` is shown under the menu's title. */
type PhotoMenuOptions = { coordinate?: Coordinate; message?: string };

function showAddedToast(photoCount: number): void {
  if (photoCount > 0) showToast({ message: `${formatCount(photoCount, 'photo')} added` });
}

/** Opens the image source menu, or the upgrade sheet on the free tier. The caller renders `photoSheets`. */
export function useAddPhotos(walkId: string) {
  const { photos, platform } = useServices();
  const { isSubscriber } = useEntitlement();
  const isFocused = useIsFocused();
  const isAdding = useStore(photos.store, (state) => state.isAdding);
  const problem = useStore(photos.store, (state) => state.problem);
  const [menu, setMenu] = useState<PhotoMenuOptions | null>(null);
  const closeMenu = () => setMenu(null);

  async function addPhotos(source: ImageSource) {
    const { lat = null, lon = null } = menu?.coordinate ?? {};
    showAddedToast(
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
        <PhotoProblemSheet problem={problem} onAdded={showAddedToast} />
      )}
    </>
  );

  return { openPhotoMenu: (options: PhotoMenuOptions = {}) => setMenu(options), isAdding, photoSheets };
}
