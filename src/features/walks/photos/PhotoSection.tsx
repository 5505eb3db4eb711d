import { ActivityIndicator } from 'react-native';
import { IconBadge, ListGroup, ListRow, Notice, Section } from '../../../components/ui';
import { useAddPhotos } from '../../../hooks/useAddPhotos';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useServices } from '../../../hooks/useServices';
import { useWalkPhotos } from '../../../hooks/useWalkPhotos';
import { useTheme } from '../../../theme/ThemeContext';
import { PhotoGrid } from './PhotoGrid';

/** Shows a walk's photos to everyone. Only adding them needs a subscription. */
export function PhotoSection({ walkId }: { walkId: string }) {
  const services = useServices();
  const { colors } = useTheme();
  const { isSubscriber } = useEntitlement();
  const { status, photos } = useWalkPhotos(walkId);
  const { openPhotoMenu, isAdding, photoSheets } = useAddPhotos(walkId);
  const addAction = { label: 'Add photos', onPress: () => openPhotoMenu() };
  const isEmpty = status === 'ready' && photos.length === 0;

  if (status === 'loading' || (isEmpty && !isSubscriber)) return null;
  return (
    <>
      <Section title="Photos" action={isEmpty ? undefined : addAction}>
        {status === 'failed' && (
          <Notice
            message="Your photos couldn’t be loaded. Nothing has been deleted."
            action={{ label: 'Reload', onPress: () => services.photos.loadPhotos(walkId) }}
          />
        )}
        {status === 'damaged' && <Notice message="Some of this walk’s photos couldn’t be read." />}
        {isAdding && (
          <ListGroup>
            <ListRow
              title="Adding photos…"
              leading={<ActivityIndicator aria-hidden color={colors.accent} />}
            />
          </ListGroup>
        )}
        {isEmpty && !isAdding && (
          <ListGroup>
            <ListRow
              title={addAction.label}
              subtitle="Keep the day’s pictures here"
              leading={<IconBadge icon="camera-outline" />}
              onPress={addAction.onPress}
            />
          </ListGroup>
        )}
        {photos.length > 0 && <PhotoGrid photos={photos} />}
      </Section>
      {photoSheets}
    </>
  );
}
