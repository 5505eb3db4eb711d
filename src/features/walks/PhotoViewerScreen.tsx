import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, useRef, useState } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ReadFailureCard } from '../../components/shared/ReadFailureCard';
import { AppText, ConfirmSheet, ICON_BUTTON_SIZE, IconButton, Page, showToast } from '../../components/ui';
import type { Photo } from '../../domain/photos/photo';
import { useServices } from '../../hooks/useServices';
import { useWalkPhotos } from '../../hooks/useWalkPhotos';
import { SPACING } from '../../theme/layout';
import { ThemeContext } from '../../theme/ThemeContext';
import type { RootScreenProps } from '../../types/navigation';
import { PhotoCaption } from './photos/PhotoCaption';
import { PhotoPager } from './photos/PhotoPager';

/** Keeps its space while hidden, so that the text beside it stays centered. */
function OptionalButton({ isVisible, ...props }: ComponentProps<typeof IconButton> & { isVisible: boolean }) {
  return <View style={styles.buttonSlot}>{isVisible && <IconButton {...props} />}</View>;
}

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<'PhotoViewer'>) {
  const { walkId, index: initialIndex } = route.params;
  const services = useServices();
  const insets = useSafeAreaInsets();
  const { status, photos } = useWalkPhotos(walkId);
  const pagerRef = useRef<FlatList<Photo>>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const lastIndex = photos.length - 1;
  // Deleting the last photo leaves pageIndex past the end.
  const index = Math.min(pageIndex, lastIndex);
  const photo = photos[index];

  function showPhoto(newIndex: number) {
    setPageIndex(newIndex);
    pagerRef.current?.scrollToIndex({ index: newIndex, animated: false });
  }

  async function deletePhoto(deletedPhoto: Photo) {
    try {
      await services.photos.deletePhoto(deletedPhoto);
      if (photos.length === 1) navigation.goBack();
      else if (index === lastIndex) showPhoto(index - 1);
      showToast({ message: 'Photo deleted' });
    } catch {
      showToast({ tone: 'error', message: 'That photo couldn’t be deleted. Try again.' });
    }
  }

  return (
    <ThemeContext value="dark">
      <Page>
        <StatusBar style="light" />
        <View style={styles.bar}>
          <IconButton icon="close" accessibilityLabel="Close" onPress={navigation.goBack} />
          <AppText role="heading" aria-live="polite" variant="heading" align="center" style={styles.title}>
            {photo ? `${index + 1} of ${photos.length}` : 'Photos'}
          </AppText>
          <OptionalButton
            isVisible={photo !== undefined}
            icon="trash-outline"
            accessibilityLabel="Delete"
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        </View>
        {status === 'failed' && (
          <View style={styles.failure}>
            <ReadFailureCard
              title="Your photos couldn’t be loaded"
              onRetry={() => services.photos.loadPhotos(walkId)}
            />
          </View>
        )}
        {photo && (
          <>
            <PhotoPager ref={pagerRef} photos={photos} initialIndex={index} onIndexChange={setPageIndex} />
            <View style={[styles.bar, { marginBottom: insets.bottom }]}>
              <OptionalButton
                isVisible={index > 0}
                icon="chevron-back"
                accessibilityLabel="Previous photo"
                onPress={() => showPhoto(index - 1)}
              />
              <PhotoCaption photo={photo} />
              <OptionalButton
                isVisible={index < lastIndex}
                icon="chevron-forward"
                accessibilityLabel="Next photo"
                onPress={() => showPhoto(index + 1)}
              />
            </View>
          </>
        )}
        {photo && isDeleteSheetOpen && (
          <ConfirmSheet
            title="Delete this photo?"
            message="It will be removed from Fellmark. If you chose it from your library, the original stays there."
            confirmLabel="Delete photo"
            isDestructive
            onConfirm={() => deletePhoto(photo)}
            onClose={() => setIsDeleteSheetOpen(false)}
          />
        )}
      </Page>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.cardGap,
  },
  title: { flex: 1 },
  buttonSlot: { width: ICON_BUTTON_SIZE, height: ICON_BUTTON_SIZE },
  failure: { padding: SPACING.gutter },
});
