import { Mutex } from 'async-mutex';
import type { TrackPoint } from '../domain/track/trackTypes';
import type { Mark, Walk } from '../domain/walks/walk';
import { createCurrentWalkStorage } from '../storage/singleRecordStorage';
import { createWalkContentStorage, type WalkContent } from '../storage/walkContentStorage';
import { createWalkSummaryStorage } from '../storage/walkSummaryStorage';
import { createWalkStore } from '../store/walkStore';
import type { BaseDependencies } from './baseDependencies';

const sortNewestFirst = (walks: Walk[]) =>
  walks.sort((first, second) => second.startedAtMs - first.startedAtMs);

/** Keeps the finished walks. A walk exists exactly while its summary does; docs/storage.md gives the write order. */
export function createWalkService({ platform, records }: BaseDependencies) {
  const store = createWalkStore();
  const summaryStorage = createWalkSummaryStorage(records);
  const contentStorage = createWalkContentStorage(records);
  const currentWalkStorage = createCurrentWalkStorage(records);
  const mutex = new Mutex();

  const getOtherWalks = (walkId: string) => store.getState().walks.filter(({ id }) => id !== walkId);
  const publishWalk = (walk: Walk) =>
    store.setState({ walks: sortNewestFirst([walk, ...getOtherWalks(walk.id)]) });

  async function saveSummary(walk: Walk): Promise<void> {
    await summaryStorage.writeSummary(walk);
    publishWalk(walk);
  }

  async function saveLatestWalkId(): Promise<void> {
    const [latestWalk] = store.getState().walks;
    // The ID is only a cache: without it, the next launch reads every summary.
    if (latestWalk) await summaryStorage.writeLatestWalkId(latestWalk.id).catch(() => undefined);
  }

  async function listUnfinishedWalkIds(): Promise<string[]> {
    const finishedWalkIds = new Set(await summaryStorage.listWalkIds());
    return (await contentStorage.listWalkIds()).filter((walkId) => !finishedWalkIds.has(walkId));
  }

  /** Removes the photo files first: while any record remains, removeOrphanedContent finds the walk again. */
  async function removeContent(walkId: string): Promise<void> {
    await platform.photoFiles.removeDirectory(walkId);
    await contentStorage.removeContent(walkId);
  }

  /** Removes the content that an interrupted addition or deletion left without a summary. */
  async function removeOrphanedContent(): Promise<void> {
    for (const walkId of await listUnfinishedWalkIds()) {
      if (walkId !== (await currentWalkStorage.readRecord())?.id) await removeContent(walkId);
    }
  }

  async function readHistoryOnce(): Promise<void> {
    if (store.getState().historyStatus === 'ready') return;
    const walks = sortNewestFirst(await summaryStorage.readSummaries(await summaryStorage.listWalkIds()));
    store.setState({ walks, latestStatus: 'ready', historyStatus: 'ready' });
    // A failed cleanup runs again in a later process.
    await removeOrphanedContent().catch(() => undefined);
  }

  async function readLatestWalkOnce(): Promise<void> {
    if (store.getState().latestStatus === 'ready') return;
    const latestWalk = await summaryStorage.readLatestSummary();
    if (!latestWalk) return readHistoryOnce().then(saveLatestWalkId);
    publishWalk(latestWalk);
    store.setState({ latestStatus: 'ready' });
  }

  /** Runs `change` with the latest walk's ID removed, so that the launch after an interruption cleans up. */
  function changeHistory(change: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      await readLatestWalkOnce();
      await summaryStorage.removeLatestWalkId();
      await change();
      await saveLatestWalkId();
    });
  }

  return {
    store,

    /** Loads only the latest walk, whatever the size of the history. A failure goes to `latestStatus`. */
    async loadLatestWalk(): Promise<void> {
      await mutex.runExclusive(readLatestWalkOnce).catch(() => store.setState({ latestStatus: 'failed' }));
    },

    /** Loads every summary unless already loaded. A failure goes to `historyStatus`. */
    async loadHistory(): Promise<void> {
      await mutex.runExclusive(readHistoryOnce).catch(() => store.setState({ historyStatus: 'failed' }));
    },

    /** Resolves to every finished walk, newest first. */
    async listWalks(): Promise<Walk[]> {
      await mutex.runExclusive(readHistoryOnce);
      return store.getState().walks;
    },

    /** Adds one summary to the store. Resolves to null when the walk does not exist. */
    loadWalk(walkId: string): Promise<Walk | null> {
      return mutex.runExclusive(async () => {
        const walk = await summaryStorage.readSummary(walkId);
        if (walk) publishWalk(walk);
        return walk;
      });
    },

    /** Lists the walks that have points or marks but no summary. */
    listUnfinishedWalkIds: () => mutex.runExclusive(listUnfinishedWalkIds),

    async readWalkContent(walkId: string): Promise<WalkContent> {
      const walk = await summaryStorage.readSummary(walkId);
      return contentStorage.readContent(walkId, walk?.pointCount);
    },

    saveMark: contentStorage.writeMark,
    deleteMark: contentStorage.removeMark,

    renameWalk(walkId: string, title: string): Promise<void> {
      return mutex.runExclusive(async () => {
        const walk = await summaryStorage.readSummary(walkId);
        if (!walk) throw new RangeError(`No walk has walkId "${walkId}"`);
        await saveSummary({ ...walk, title });
      });
    },

    /** Adds the summary of a walk whose points and marks the recording has already stored. */
    addRecordedWalk: (walk: Walk) => changeHistory(() => saveSummary(walk)),

    /** Stores a whole finished walk, or nothing if it rejects or is interrupted. Rejects an ID that is in use. */
    addWalk(walk: Walk, { points, marks }: { points: TrackPoint[]; marks: Mark[] }): Promise<void> {
      return changeHistory(async () => {
        if (await summaryStorage.readSummary(walk.id)) throw new RangeError(`walk.id "${walk.id}" is in use`);
        try {
          await contentStorage.createPointWriter(walk.id)(points);
          for (const mark of marks) await contentStorage.writeMark({ ...mark, walkId: walk.id });
          await saveSummary(walk);
        } catch (error) {
          await contentStorage.removeContent(walk.id);
          throw error;
        }
      });
    },

    /** Deletes the walk in progress. A rejection leaves all of it stored. */
    deleteCurrentWalk(walkId: string): Promise<void> {
      return changeHistory(async () => {
        await currentWalkStorage.removeRecord();
        // The walk no longer exists, and removeOrphanedContent removes whatever a failure leaves.
        await removeContent(walkId).catch(() => undefined);
      });
    },

    /** Deletes a walk, its photo files and every record under its prefix. It needs no free space. */
    deleteWalk(walkId: string): Promise<void> {
      return changeHistory(async () => {
        const isLatestWalk = store.getState().walks[0]?.id === walkId;
        if (isLatestWalk) await readHistoryOnce();
        await summaryStorage.removeSummary(walkId);
        store.setState({ walks: getOtherWalks(walkId) });
        await removeContent(walkId);
      });
    },
  };
}

export type WalkService = ReturnType<typeof createWalkService>;
