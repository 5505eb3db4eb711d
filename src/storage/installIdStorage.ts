import * as z from 'zod/mini';
import type { RecordFormat, RecordStorage } from './recordStorage';

const INSTALL_ID_KEY = 'installId';
const INSTALL_ID_FORMAT: RecordFormat<string> = { version: 1, schema: z.uuid() };

/** Returns the stored install ID, after storing `newInstallId` if there is none. */
export async function readOrCreateInstallId(records: RecordStorage, newInstallId: string): Promise<string> {
  const storedInstallId = await records.readRecord(INSTALL_ID_KEY, INSTALL_ID_FORMAT);
  if (storedInstallId !== null) return storedInstallId;
  await records.writeRecord(INSTALL_ID_KEY, INSTALL_ID_FORMAT, newInstallId);
  return newInstallId;
}
