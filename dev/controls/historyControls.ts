import type { DevContext, DevControl } from '../menu/devControl';
import { addSampleWalks, deleteAllWalks } from '../samples/sampleHistory';

export function createHistoryControls({ platform, services }: DevContext): DevControl[] {
  const { imagePicker, photoFiles } = platform;
  const getLatestWalk = async () => (await services.walks.listWalks())[0];

  /** Takes photos at evenly spaced points of the latest walk. */
  async function addSamplePhotos(photoCount: number): Promise<void> {
    const walk = await getLatestWalk();
    if (!walk) return;
    const { points } = await services.walks.readWalkContent(walk.id);
    for (let index = 0; index < photoCount; index += 1) {
      const point = points[Math.floor((points.length * (index + 0.5)) / photoCount)];
      const { timestampMs = walk.startedAtMs, lat = null, lon = null } = point ?? {};
      await services.photos.addPhotos({ walkId: walk.id, timestampMs, lat, lon }, 'camera');
    }
  }

  async function removePhotoFiles(): Promise<void> {
    const walk = await getLatestWalk();
    if (walk) await photoFiles.removeDirectory(walk.id);
  }

  return [
    {
      label: 'Sample history',
      actions: {
        'Load one walk': () => addSampleWalks(services, 1),
        'Load a year': () => addSampleWalks(services),
        Clear: () => deleteAllWalks(services),
      },
    },
    {
      label: 'Photos on the last walk',
      actions: {
        'Add 1': () => addSamplePhotos(1),
        'Add 4': () => addSamplePhotos(4),
        'Add 12': () => addSamplePhotos(12),
        'Remove files': removePhotoFiles,
      },
    },
    {
      label: 'Camera for photos',
      actions: {
        Allowed: () => (imagePicker.cameraAccess = 'granted'),
        Denied: () => (imagePicker.cameraAccess = 'denied'),
        Unavailable: () => (imagePicker.cameraAccess = 'unavailable'),
      },
    },
  ];
}
