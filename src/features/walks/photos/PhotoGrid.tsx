import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/ui';
import { formatNumber, formatTime } from '../../../domain/format';
import type { Photo } from '../../../domain/photos/photo';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useUnits } from '../../../hooks/useUnits';
import { RADII } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { PhotoImage } from './PhotoImage';

const COLUMN_COUNT = 3;
/** Limits the number of decoded images. The viewer shows the remaining photos. */
const MAX_TILE_COUNT = 9;
const TILE_GAP = 3;

/** Splits `photos` into full rows. The remainder comes first, where its tiles are drawn larger. */
function splitIntoRows(photos: Photo[]): Photo[][] {
  const rows: Photo[][] = [];
  for (let endIndex = photos.length; endIndex > 0; endIndex -= COLUMN_COUNT) {
    rows.unshift(photos.slice(Math.max(0, endIndex - COLUMN_COUNT), endIndex));
  }
  return rows;
}

export function PhotoGrid({ photos }: { photos: Photo[] }) {
  const styles = useThemedStyles(createStyles);
  const navigation = useRootNavigation();
  const units = useUnits();
  const overflowCount = photos.length - MAX_TILE_COUNT;

  function renderTile(photo: Photo, isFullWidth: boolean) {
    const photoNumber = photos.indexOf(photo) + 1;
    return (
      <Touchable
        key={photo.id}
        accessibilityLabel={`Photo ${photoNumber} of ${photos.length}`}
        onPress={() => navigation.navigate('PhotoViewer', { walkId: photo.walkId, index: photoNumber - 1 })}
        style={[styles.tile, { aspectRatio: isFullWidth ? 3 / 2 : 1 }]}
      >
        <PhotoImage
          photo={photo}
          accessibilityLabel={`Photo from ${formatTime(photo.timestampMs, units)}`}
          contentFit="cover"
          fallback={
            <>
              <Icon name={{ material: 'image-off-outline' }} size={24} color="textSecondary" />
              <AppText variant="caption">Missing</AppText>
            </>
          }
        />
        {photoNumber === MAX_TILE_COUNT && overflowCount > 0 && (
          <View style={styles.overflowBadge}>
            <AppText variant="bodyBold" color="onFill">{`+${formatNumber(overflowCount)}`}</AppText>
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      {splitIntoRows(photos.slice(0, MAX_TILE_COUNT)).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((photo) => renderTile(photo, row.length === 1))}
        </View>
      ))}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    grid: { gap: TILE_GAP, borderRadius: RADII.card, overflow: 'hidden' },
    row: { flexDirection: 'row', gap: TILE_GAP },
    tile: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4, backgroundColor: colors.inset },
    overflowBadge: {
      position: 'absolute',
      right: 8,
      bottom: 8,
      paddingHorizontal: 12,
      paddingVertical: 4,
      borderRadius: RADII.capsule,
      backgroundColor: colors.hero,
    },
  });
