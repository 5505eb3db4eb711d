import { createFakePlatform } from '../../test/fakes/createFakePlatform';
import { buildPickedImage } from '../../test/fakes/fakeImagePicker';
import { flushPromises } from '../../test/support/flushPromises';
import { launchServices } from '../../test/support/services/lifecycle';
import { readStoredPhotos, storePhotos } from '../../test/support/services/photos';
import { getRecording, launchAndStartWalk } from '../../test/support/services/recording';
import { storeWalk } from '../../test/support/services/walks';
import { simulateLevelWalk } from '../../test/support/simulator/uniformWalks';
import { TEST_START_MS } from '../../test/support/testTime';

const createUnsettledPromise = () => new Promise<never>(() => undefined);

async function launchWithStoredWalk(photoCount = 0) {
  const platform = createFakePlatform();
  const { id: walkId } = await storeWalk(platform, { fixes: simulateLevelWalk(50) });
  await storePhotos(platform, walkId, photoCount);
  const request = { walkId, timestampMs: TEST_START_MS, lat: 54.5, lon: -3.2 };
  return { ...(await launchServices(platform)), platform, walkId, request };
}

describe('adding', () => {
  test('stores the request’s time and position with a relative uri', async () => {
    const { platform, photos, walkId, request } = await launchWithStoredWalk();

    await photos.addPhotos(request, 'camera');

    const [photo] = await readStoredPhotos(platform, walkId);
    expect(photo).toEqual({ ...request, id: expect.any(String), uri: `${walkId}/${photo!.id}.jpg` });
  });

  test('orders photos by the time at which they were taken', async () => {
    const { platform, photos, walkId, request } = await launchWithStoredWalk();
    platform.imagePicker.selectImages = async () => [
      buildPickedImage('b', 2000),
      buildPickedImage('a', 1000),
    ];

    await photos.addPhotos(request, 'library');

    expect(await readStoredPhotos(platform, walkId)).toMatchObject([
      { timestampMs: 1000 },
      { timestampMs: 2000 },
    ]);
  });

  test('releases the picker’s temporary file', async () => {
    const { platform, photos, request } = await launchWithStoredWalk();

    await photos.addPhotos(request, 'camera');

    expect(platform.imagePicker.releasedUris).toEqual(['file:///cache/camera.jpg']);
  });

  test('ignores a second request while the picker is open', async () => {
    const { photos, request } = await launchWithStoredWalk();

    const savedCounts = await Promise.all([
      photos.addPhotos(request, 'camera'),
      photos.addPhotos(request, 'camera'),
    ]);

    expect(savedCounts).toEqual([1, 0]);
  });

  test('keeps only the temporary file when the record cannot be written', async () => {
    const { platform, photos, request } = await launchWithStoredWalk();
    platform.storage.failures.isWriteFailing = true;

    await photos.addPhotos(request, 'camera');

    expect(platform.photoFiles.items.size).toBe(0);
    expect(platform.imagePicker.releasedUris).toEqual([]);
  });
});

describe('after process death with the camera open', () => {
  async function launchAndOpenCamera() {
    const context = await launchWithStoredWalk();
    context.platform.imagePicker.selectImages = createUnsettledPromise;
    void context.photos.addPhotos(context.request, 'camera');
    await flushPromises();
    return context;
  }

  test('the next launch saves the photo at its position', async () => {
    const { platform, walkId, request } = await launchAndOpenCamera();
    platform.imagePicker.pendingImages = [buildPickedImage('pending')];

    await launchServices(platform);

    expect(await readStoredPhotos(platform, walkId)).toMatchObject([request]);
  });

  test('the next launch removes a request that has no photo', async () => {
    const { platform } = await launchAndOpenCamera();

    await launchServices(platform);

    expect(platform.storage.items.has('photoRequest')).toBe(false);
  });
});

describe('files', () => {
  test('deleting a photo removes only its file', async () => {
    const { platform, photos, walkId } = await launchWithStoredWalk(2);
    const [firstPhoto, secondPhoto] = await readStoredPhotos(platform, walkId);

    await photos.deletePhoto(firstPhoto!);

    expect([...platform.photoFiles.items.keys()]).toEqual([secondPhoto!.uri]);
  });

  test('deleting a walk removes only its files', async () => {
    const { platform, walks, walkId } = await launchWithStoredWalk(2);
    const otherWalk = await storeWalk(platform, { fixes: simulateLevelWalk(50) });
    await storePhotos(platform, otherWalk.id, 1);

    await walks.deleteWalk(walkId);

    expect([...platform.photoFiles.items.keys()]).toEqual([expect.stringContaining(otherWalk.id)]);
  });

  test('discarding a recording removes its files', async () => {
    const { platform, services } = await launchAndStartWalk();
    await storePhotos(platform, getRecording(services).walk.id, 2);

    await services.recording.discardWalk();

    expect(platform.photoFiles.items.size).toBe(0);
  });

  test('a launch during a recording keeps its files', async () => {
    const { platform, services } = await launchAndStartWalk();
    await storePhotos(platform, getRecording(services).walk.id, 2);

    await launchServices(platform);

    expect(platform.photoFiles.items.size).toBe(2);
  });

  test('the launch after an interrupted deletion removes the walk’s files', async () => {
    const { platform, walks, walkId } = await launchWithStoredWalk(2);
    jest.spyOn(platform.photoFiles, 'removeDirectory').mockImplementationOnce(createUnsettledPromise);
    void walks.deleteWalk(walkId);
    await flushPromises();

    await launchServices(platform);

    expect(platform.photoFiles.items.size).toBe(0);
  });
});
