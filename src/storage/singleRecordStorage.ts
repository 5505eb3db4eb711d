import * as z from 'zod/mini';
import { grantSchema, subscriptionSchema } from '../domain/entitlement/entitlement';
import { photoRequestSchema } from '../domain/photos/photo';
import { routeProgressSchema } from '../domain/routes/routeProgress';
import { deviceRecordSchema } from '../domain/server/accountContract';
import { settingsSchema } from '../domain/settings/settings';
import { currentWalkSchema } from '../domain/walks/walk';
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

export const createSettingsStorage = defineRecord('settings', { version: 1, schema: settingsSchema });

export const createCurrentWalkStorage = defineRecord('currentWalk', {
  version: 1,
  schema: currentWalkSchema,
});

/** `walkId` and `routeLengthM` identify the walk and the route that `progress` belongs to. */
export const createRouteProgressStorage = defineRecord('routeProgress', {
  version: 1,
  schema: z.object({
    walkId: z.string(),
    routeLengthM: z.number(),
    rotationM: z.nullable(z.number()),
    progress: routeProgressSchema,
  }),
});

/** The request that the open camera or library will answer. */
export const createPhotoRequestStorage = defineRecord('photoRequest', {
  version: 1,
  schema: photoRequestSchema,
});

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
