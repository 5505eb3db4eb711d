import { formatCount } from '../../../domain/format';
import { useServices } from '../../../hooks/useServices';
import type { PhotoProblem } from '../../../store/photoStore';
import { Button, Sheet, useSheet } from '../../ui';

type Props = { problem: PhotoProblem; onAdded: (photoCount: number) => void };

export function PhotoProblemSheet({ problem, onAdded }: Props) {
  const { photos, platform } = useServices();
  const sheet = useSheet(photos.clearProblem);
  const { request } = problem;

  async function closeAndAddPhotos(addPhotos: () => Promise<number>) {
    if (await sheet.close()) onAdded(await addPhotos());
  }

  async function openSettings() {
    if (await sheet.close()) await platform.links.openAppSettings();
  }

  switch (problem.code) {
    case 'cameraDenied':
      return (
        <Sheet
          controller={sheet}
          title="The camera is off for Fellmark"
          message="Allow it in Settings, or take the photo with your camera app and choose it from your library."
        >
          <Button label="Open Settings" onPress={openSettings} />
          <Button
            label="Choose from library"
            variant="outline"
            onPress={() => closeAndAddPhotos(() => photos.addPhotos(request, 'library'))}
          />
          <Button label="Not now" variant="link" onPress={sheet.close} />
        </Sheet>
      );
    case 'pickerFailed':
      return (
        <Sheet
          controller={sheet}
          title={`Couldn’t get a photo from your ${problem.source}`}
          message={
            problem.source === 'camera'
              ? 'Close any other app that’s using the camera, and check that the phone has free space.'
              : 'Check that the phone has free space. A photo that’s kept in the cloud needs a connection.'
          }
        >
          <Button
            label="Try again"
            onPress={() => closeAndAddPhotos(() => photos.addPhotos(request, problem.source))}
          />
          <Button label="Not now" variant="outline" onPress={sheet.close} />
        </Sheet>
      );
    case 'saveFailed':
      return (
        <Sheet
          controller={sheet}
          title={`Couldn’t save ${formatCount(problem.unsavedImages.length, 'photo')}`}
          message="Your phone may be full. Free some space, then come back and try again."
          isDismissible={false}
        >
          <Button
            label="Try again"
            onPress={() => closeAndAddPhotos(() => photos.saveImages(request, problem.unsavedImages))}
          />
          <Button label="Don’t save" variant="dangerOutline" onPress={sheet.close} />
        </Sheet>
      );
  }
}
