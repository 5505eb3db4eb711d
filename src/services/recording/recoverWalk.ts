import { millisecondsInHour } from 'date-fns/constants';
import { createCurrentWalk } from '../../domain/walks/walk';
import { InvalidRecordError } from '../../storage/recordStorage';
import { createCurrentWalkStorage } from '../../storage/singleRecordStorage';
import { createWalkContentStorage } from '../../storage/walkContentStorage';
import type { BaseDependencies } from '../baseDependencies';
import type { WalkService } from '../walkService';
import { createWalkRecorder, type StoredWalk, type WalkRecorder } from './walkRecorder';

type Dependencies = BaseDependencies & { walks: WalkService };

/** After a longer interruption the walker has probably left the hill, and new fixes must not join the walk. */
const MAX_INTERRUPTION_MS = 2 * millisecondsInHour;

/** Replaces a damaged current-walk record from the points, so that it neither loses the walk nor blocks Start. */
async function rebuildStoredWalk({ records, walks }: Dependencies): Promise<StoredWalk | null> {
  let latestWalk: StoredWalk | null = null;
  let latestTimestampMs = -Infinity;
  // An interrupted import or deletion also leaves points with no summary, but older ones.
  for (const walkId of await walks.listUnfinishedWalkIds()) {
    const content = await createWalkContentStorage(records).readContent(walkId);
    const [firstPoint, lastPoint] = [content.points.at(0), content.points.at(-1)];
    if (!firstPoint || !lastPoint || lastPoint.timestampMs < latestTimestampMs) continue;
    const walk = {
      ...createCurrentWalk(walkId, firstPoint.timestampMs),
      sectionIndex: lastPoint.sectionIndex,
    };
    latestWalk = { walk, ...content };
    latestTimestampMs = lastPoint.timestampMs;
  }
  return latestWalk;
}

async function readStoredWalk({ records, walks }: Dependencies): Promise<StoredWalk | null> {
  const currentWalkStorage = createCurrentWalkStorage(records);
  const walk = await currentWalkStorage.readRecord();
  if (!walk) return null;
  // A summary means that the process died during Finish, after the walk was saved.
  if (await walks.loadWalk(walk.id)) {
    await currentWalkStorage.removeRecord();
    return null;
  }
  return { walk, ...(await createWalkContentStorage(records).readContent(walk.id)) };
}

/** Resolves to the walk that an earlier process left in progress, or null. Rejects when storage is unreadable. */
export async function recoverWalk(dependencies: Dependencies): Promise<WalkRecorder | null> {
  const storedWalk = await readStoredWalk(dependencies).catch((error: unknown) => {
    if (error instanceof InvalidRecordError) return rebuildStoredWalk(dependencies);
    throw error;
  });
  if (!storedWalk) return null;

  const recorder = createWalkRecorder(dependencies.records, storedWalk);
  const interruptionMs = dependencies.platform.clock.getNowMs() - recorder.getLastRecordedAtMs();
  if (storedWalk.walk.status === 'recording' && interruptionMs > MAX_INTERRUPTION_MS) {
    recorder.pauseAfterInterruption();
  }
  return recorder;
}
