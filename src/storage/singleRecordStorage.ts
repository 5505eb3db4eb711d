import * as z from 'zod/mini';
import { grantSchema, subscriptionSchema } from '../domain/entitlement/entitlement';
import { deviceRecordSchema } from '../domain/server/accountContract';
import type { RecordFormat, RecordStorage } from './recordStorage';

/** Returns the storage factory of a record that has one fixed `key`. */
function defineRecord<Data>(key: string, format: RecordFormat<Data>) {
  return (records: RecordStorage) => ({
    hasRecord: () => records.hasRecord(key),
    readRecord: () => records.readRecord(key, format),
    writeRecord: (data: Data) => records.writeRecord(key, format, data),
    removeRecord: () => records.removeRecords([key]),
  });
}

export const createInstallIdStorage = defineRecord('installId', { version: 1, schema: z.uuid() });

export const createSubscriptionStorage = defineRecord('entitlement/subscription', {
  version: 1,
  schema: z.nullable(subscriptionSchema),
});

export const createGrantStorage = defineRecord('entitlement/grant', { version: 1, schema: grantSchema });

export const createAccountEmailStorage = defineRecord('accountEmail', { version: 1, schema: z.string() });

/** The device record last sent to the server. Without `isConfirmed`, the server may or may not hold it. */
export const createDeviceRegistrationStorage = defineRecord('deviceRegistration', {
  version: 1,
  schema: z.object({ device: deviceRecordSchema, isConfirmed: z.boolean() }),
});
