import * as z from 'zod/mini';
import { type DeviceRecord, deviceRecordSchema } from '../domain/server/accountContract';
import type { RecordFormat, RecordStorage } from './recordStorage';

/** The device record last sent to the server. Without `isConfirmed`, the server may or may not hold it. */
type DeviceRegistration = { device: DeviceRecord; isConfirmed: boolean };

const EMAIL_KEY = 'accountEmail';
const EMAIL_FORMAT: RecordFormat<string> = { version: 1, schema: z.string() };

const REGISTRATION_KEY = 'deviceRegistration';
const REGISTRATION_FORMAT: RecordFormat<DeviceRegistration> = {
  version: 1,
  schema: z.object({ device: deviceRecordSchema, isConfirmed: z.boolean() }),
};

export function readAccountEmail(records: RecordStorage): Promise<string | null> {
  return records.readRecord(EMAIL_KEY, EMAIL_FORMAT);
}

export function writeAccountEmail(records: RecordStorage, email: string): Promise<void> {
  return records.writeRecord(EMAIL_KEY, EMAIL_FORMAT, email);
}

export function removeAccountEmail(records: RecordStorage): Promise<void> {
  return records.removeRecords([EMAIL_KEY]);
}

export function readDeviceRegistration(records: RecordStorage): Promise<DeviceRegistration | null> {
  return records.readRecord(REGISTRATION_KEY, REGISTRATION_FORMAT);
}

export function writeDeviceRegistration(
  records: RecordStorage,
  registration: DeviceRegistration,
): Promise<void> {
  return records.writeRecord(REGISTRATION_KEY, REGISTRATION_FORMAT, registration);
}

export function removeDeviceRegistration(records: RecordStorage): Promise<void> {
  return records.removeRecords([REGISTRATION_KEY]);
}
