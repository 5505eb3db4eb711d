import { type Settings, settingsSchema } from '../domain/settings/settings';
import type { RecordFormat, RecordStorage } from './recordStorage';

const SETTINGS_KEY = 'settings';
const SETTINGS_FORMAT: RecordFormat<Settings> = { version: 1, schema: settingsSchema };

export function readSettings(records: RecordStorage): Promise<Settings | null> {
  return records.readRecord(SETTINGS_KEY, SETTINGS_FORMAT);
}

export function writeSettings(records: RecordStorage, settings: Settings): Promise<void> {
  return records.writeRecord(SETTINGS_KEY, SETTINGS_FORMAT, settings);
}

export function hasSettings(records: RecordStorage): Promise<boolean> {
  return records.hasRecord(SETTINGS_KEY);
}
