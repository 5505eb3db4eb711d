import { createCurrentWalk } from '../../domain/walks/walk';
import type { Platform } from '../../platform/platform';
import { readCurrentWalk, removeCurrentWalk } from '../../storage/currentWalkStorage';
import { InvalidRecordError, type RecordStorage } from '../../storage/recordStorage';
import { createWalkContentStorage } from '../../storage/walkContentStorage';
import type { WalkService } from '../walkService';
import { createWalkRecorder, type StoredWalk, type WalkRecorder } from './walkRecorder';

type Dependencies = { platform: Platform; records: RecordStorage; walks: WalkService };

/** After a longer interruption the walker has probably left the hill, and new fixes must not join the walk. */
const MAX_INTERRUPTION_MS = 2 * 3_600_000;

/** Replaces a damaged current-walk record from the points, so that it neither loses the walk nor blocks Start. */
async function rebuildStoredWalk({ records, walks }: Dependencies): Promise<StoredWalk | null> {
  let latestWalk: StoredWalk | null = null;
  let latestMs = -Infinity;
  // An interrupted import or deletion also leaves points with no summary, but older ones.
  for (const walkId of await walks.listUnfinishedWalkIds()) {
    const content = await createWalkContentStorage(records).readContent(walkId);
    const [firstPoint, lastPoint] = [content.points.at(0), content.points.at(-1)];
    if (!firstPoint || !lastPoint || lastPoint.timestampMs < latestMs) continue;
    const walk = {
      ...createCurrentWalk(walkId, firstPoint.timestampMs),
      sectionIndex: lastPoint.sectionIndex,
    };
    latestWalk = { walk, ...content };
    latestMs = lastPoint.timestampMs;
  }
  return latestWalk;
}

async function readStoredWalk({ records, walks }: Dependencies): Promise<StoredWalk | null> {
  const walk = await readCurrentWalk(records);
  if (!walk) return null;
  // A summary means that the process died during Finish, after the walk was saved.
  if (await walks.loadWalk(walk.id)) {
    await removeCurrentWalk(records);
    return null;
  }
  return { walk, ...(await createWalkContentStorage(records).readContent(walk.id)) };
}

/** Resolves to the walk that an earlier process left in progress, or null. Rejects when storage is unreadable. */
export async function recoverWalk(dependencies: Dependencies): Promise<WalkRecorder | null> {
  const stored = await readStoredWalk(dependencies).catch((error: unknown) => {
    if (error instanceof InvalidRecordError) return rebuildStoredWalk(dependencies);
    throw error;
  });
  if (!stored) return null;

  const recorder = createWalkRecorder(dependencies.records, stored);
  const interruptionMs = dependencies.platform.clock.getNowMs() - recorder.getLastRecordedAtMs();
  if (stored.walk.status === 'recording' && interruptionMs > MAX_INTERRUPTION_MS)
    recorder.pauseAfterInterruption();
  return recorder;
}
