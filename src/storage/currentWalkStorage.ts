import { type CurrentWalk, currentWalkSchema } from '../domain/walks/walk';
import type { RecordFormat, RecordStorage } from './recordStorage';

const CURRENT_WALK_KEY = 'currentWalk';
const CURRENT_WALK_FORMAT: RecordFormat<CurrentWalk> = { version: 1, schema: currentWalkSchema };

export function readCurrentWalk(records: RecordStorage): Promise<CurrentWalk | null> {
  return records.readRecord(CURRENT_WALK_KEY, CURRENT_WALK_FORMAT);
}

export function writeCurrentWalk(records: RecordStorage, walk: CurrentWalk): Promise<void> {
  return records.writeRecord(CURRENT_WALK_KEY, CURRENT_WALK_FORMAT, walk);
}

export function removeCurrentWalk(records: RecordStorage): Promise<void> {
  return records.removeRecords([CURRENT_WALK_KEY]);
}
