import { millisecondsInDay } from 'date-fns/constants';
import { createFakePlatform } from '../../test/fakes/createFakePlatform';
import { launchServices } from '../../test/support/services/lifecycle';
import {
  deliverFixes,
  getRecording,
  launchAndStartWalk,
  listWalkKeys,
} from '../../test/support/services/recording';
import { buildFinishedWalk, storeWalk } from '../../test/support/services/walks';
import { simulateLevelWalk } from '../../test/support/simulator/uniformWalks';
import { TEST_START_MS } from '../../test/support/testTime';
import type { Services } from './createServices';

const getTitles = ({ walks }: Services) => walks.store.getState().walks.map(({ title }) => title);

/** Stores three walks, not in date order. */
async function storeHistory() {
  const platform = createFakePlatform();
  const storeAgedWalk = (title: string, ageDays: number) =>
    storeWalk(platform, {
      title,
      fixes: simulateLevelWalk(700, { timestampMs: TEST_START_MS - ageDays * millisecondsInDay }),
      marks: [{ type: 'gate' }],
    });
  const middleWalk = await storeAgedWalk('Middle', 2);
  const newestWalk = await storeAgedWalk('Newest', 1);
  await storeAgedWalk('Oldest', 3);
  return { platform, middleWalk, newestWalk };
}

describe('loading', () => {
  test('a launch reads only the latest walk', async () => {
    const { platform } = await storeHistory();

    expect(getTitles(await launchServices(platform))).toEqual(['Newest']);
  });

  test('the history is newest first', async () => {
    const services = await launchServices((await storeHistory()).platform);

    await services.walks.loadHistory();

    expect(getTitles(services)).toEqual(['Newest', 'Middle', 'Oldest']);
  });

  test('the history reads no points', async () => {
    const { platform } = await storeHistory();
    const multiGet = jest.spyOn(platform.storage, 'multiGet');

    await (await launchServices(platform)).walks.loadHistory();

    expect(multiGet.mock.calls.flat(2)).not.toContainEqual(expect.stringContaining('/points/'));
  });

  test('loading the history keeps the points of the walk in progress', async () => {
    const { platform, services } = await launchAndStartWalk((await storeHistory()).platform);
    await deliverFixes(platform, simulateLevelWalk(100));

    await services.walks.loadHistory();

    expect(getRecording(await launchServices(platform)).track.stats.distanceM).toBeGreaterThan(90);
  });

  test('a failed read is a failure, not an empty history', async () => {
    const { platform } = await storeHistory();
    platform.storage.failures.isReadFailing = true;
    const { walks } = await launchServices(platform);

    await walks.loadHistory();

    expect(walks.store.getState()).toMatchObject({ latestStatus: 'failed', historyStatus: 'failed' });
  });

  test('a damaged summary does not hide the other walks', async () => {
    const { platform, newestWalk } = await storeHistory();
    platform.storage.items.set(`walkSummary/${newestWalk.id}`, 'damaged');

    expect(getTitles(await launchServices(platform))).toEqual(['Middle', 'Oldest']);
  });

  test('a damaged summary keeps its record, points and marks', async () => {
    const { platform, newestWalk } = await storeHistory();
    platform.storage.items.set(`walkSummary/${newestWalk.id}`, 'damaged');
    const expectedKeys = listWalkKeys(platform);

    await launchServices(platform);

    expect(listWalkKeys(platform)).toEqual(expectedKeys);
  });

  test('content with a damaged chunk is flagged', async () => {
    const { platform, newestWalk } = await storeHistory();
    platform.storage.items.set(`walk/${newestWalk.id}/points/0`, 'damaged');
    const { walks } = await launchServices(platform);

    expect((await walks.readWalkContent(newestWalk.id)).isDamaged).toBe(true);
  });

  test('content whose last chunk is absent is flagged', async () => {
    const { platform, newestWalk } = await storeHistory();
    platform.storage.items.delete(`walk/${newestWalk.id}/points/1`);
    const { walks } = await launchServices(platform);

    expect((await walks.readWalkContent(newestWalk.id)).isDamaged).toBe(true);
  });
});

describe('adding', () => {
  test('a walk that lost points before it was backed up is still flagged', async () => {
    const platform = createFakePlatform();
    const { walk, content } = buildFinishedWalk(platform);
    const { walks } = await launchServices(platform);

    await walks.addWalk(walk, { ...content, points: content.points.slice(1) });

    expect((await walks.readWalkContent(walk.id)).isDamaged).toBe(true);
  });

  test('a chunk that a failed deletion left does not join the restored walk', async () => {
    const platform = createFakePlatform();
    const { walk, content } = buildFinishedWalk(platform);
    const { walks } = await launchServices(platform);
    await walks.addWalk(walk, content);
    const { items } = platform.storage;

    items.set(`walk/${walk.id}/points/999`, items.get(`walk/${walk.id}/points/0`)!);

    expect((await walks.readWalkContent(walk.id)).points).toEqual(content.points);
  });

  test('a walk of more than ten chunks is read back unchanged', async () => {
    const platform = createFakePlatform();
    const { walk, content } = buildFinishedWalk(platform, {
      fixes: simulateLevelWalk(7000),
      marks: [{ type: 'note', text: 'Tŷ “Coch”' }],
    });
    await (await launchServices(platform)).walks.addWalk(walk, content);

    const { walks } = await launchServices(platform);

    expect(await walks.listWalks()).toEqual([walk]);
    expect(await walks.readWalkContent(walk.id)).toMatchObject(content);
  });

  test('an ID that is in use is refused', async () => {
    const { platform, middleWalk } = await storeHistory();
    const { walks } = await launchServices(platform);

    await expect(walks.addWalk(middleWalk, { points: [], marks: [] })).rejects.toThrow('is in use');
  });

  test('a write that fails part-way leaves no key behind', async () => {
    const platform = createFakePlatform();
    const { walks } = await launchServices(platform);
    const { walk, content } = buildFinishedWalk(platform);
    const { setItem } = platform.storage;
    jest
      .spyOn(platform.storage, 'setItem')
      .mockImplementationOnce(setItem)
      .mockRejectedValue(new Error('Disk is full'));

    await expect(walks.addWalk(walk, content)).rejects.toThrow('Disk is full');

    expect(listWalkKeys(platform)).toEqual([]);
  });
});

describe('editing', () => {
  test('a new title persists across a relaunch', async () => {
    const { platform, newestWalk } = await storeHistory();

    await (await launchServices(platform)).walks.renameWalk(newestWalk.id, 'Catbells');

    expect(getTitles(await launchServices(platform))).toEqual(['Catbells']);
  });

  test('a rename that cannot be saved keeps the old title', async () => {
    const { platform, newestWalk } = await storeHistory();
    const services = await launchServices(platform);
    platform.storage.failures.isWriteFailing = true;

    await expect(services.walks.renameWalk(newestWalk.id, 'Catbells')).rejects.toThrow('disk is full');

    expect(getTitles(services)).toEqual(['Newest']);
  });
});

describe('deleting', () => {
  test('the previous walk becomes the latest', async () => {
    const { platform, newestWalk } = await storeHistory();

    await (await launchServices(platform)).walks.deleteWalk(newestWalk.id);

    expect(getTitles(await launchServices(platform))).toEqual(['Middle']);
  });

  test('no key is left behind', async () => {
    const { platform } = await storeHistory();
    const { walks } = await launchServices(platform);

    for (const { id } of await walks.listWalks()) await walks.deleteWalk(id);

    expect(listWalkKeys(platform)).toEqual([]);
  });

  test('a full disk does not prevent it', async () => {
    const { platform, newestWalk } = await storeHistory();
    const { walks } = await launchServices(platform);
    jest.spyOn(platform.storage, 'setItem').mockRejectedValue(new Error('Disk is full'));

    await walks.deleteWalk(newestWalk.id);

    expect(listWalkKeys(platform)).not.toContainEqual(expect.stringContaining(newestWalk.id));
  });
});
