import type { Platform } from '../platform/platform';
import type { RecordStorage } from '../storage/recordStorage';

/** What every service that stores records depends on. */
export type BaseDependencies = { platform: Platform; records: RecordStorage };
