import type { Ref } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { StateMessage } from '../../../components/ui';
import type { Photo } from '../../../domain/photos/photo';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { SPACING } from '../../../theme/layout';
import { PhotoImage } from './PhotoImage';
import { PinchZoom } from './PinchZoom';

type Props = {
  ref: Ref<FlatList<Photo>>;
  photos: Photo[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
};

function MissingPhotoMessage() {
  return (
    <View style={styles.message}>
      <StateMessage
        icon={{ material: 'image-off-outline' }}
        tone="warning"
        title="This photo is missing"
        message="Its file can’t be found or opened. Restore a backup that has it, or delete it from this walk."
      />
    </View>
  );
}

/** Shows one photo at a time, and keeps only the adjacent ones decoded. */
export function PhotoPager({ ref, photos, initialIndex, onIndexChange }: Props) {
  const { width, height } = useWindowDimensions();
  const { size, onLayout } = useLayoutSize({ width, height });

  return (
    <View onLayout={onLayout} style={styles.pager}>
      <FlatList
        // A new page width invalidates the scroll offset.
        key={size.width}
        ref={ref}
        testID="photo-pager"
        tabIndex={0}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: size.width, offset: index * size.width })}
        onScroll={({ nativeEvent }) =>
          onIndexChange(Math.max(0, Math.round(nativeEvent.contentOffset.x / size.width)))
        }
        renderItem={({ item, index }) => (
          <PinchZoom size={size}>
            <PhotoImage
              photo={item}
              accessibilityLabel={`Photo ${index + 1}`}
              contentFit="contain"
              fallback={<MissingPhotoMessage />}
            />
          </PinchZoom>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  message: { padding: 2 * SPACING.gutter },
});
