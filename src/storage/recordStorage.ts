import * as z from 'zod/mini';
import type { KeyValueStorage } from '../platform/keyValueStorage';

/** Describes a record, which is stored as the JSON text of `{ version, data }`. */
export type RecordFormat<Data> = { version: number; schema: z.ZodMiniType<Data> };

/** A stored record is damaged, or comes from a newer release. It is left as it is. */
export class InvalidRecordError extends Error {
  constructor(key: string, options?: ErrorOptions) {
    super(`Record at key "${key}" failed validation`, options);
    this.name = 'InvalidRecordError';
  }
}

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

export function serializeRecord<Data>(format: RecordFormat<Data>, data: Data): string {
  return JSON.stringify({ version: format.version, data });
}

/** @throws InvalidRecordError when `text` is not a record of `format`. */
export function parseRecord<Data>(key: string, format: RecordFormat<Data>, text: string): Data {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version !== format.version) {
      throw new RangeError(`version must be ${format.version}; received ${version}`);
    }
    return format.schema.parse(data);
  } catch (cause) {
    throw new InvalidRecordError(key, { cause });
  }
}

/** Creates versioned, validated access to `storage`. Every method rejects when `storage` does. */
export function createRecordStorage(storage: KeyValueStorage, onInvalidRecord: (key: string) => void) {
  return {
    /** Resolves to null only when `key` is absent. Reports an invalid record and rejects with InvalidRecordError. */
    async readRecord<Data>(key: string, format: RecordFormat<Data>): Promise<Data | null> {
      const text = await storage.getItem(key);
      try {
        return text === null ? null : parseRecord(key, format, text);
      } catch (error) {
        onInvalidRecord(key);
        throw error;
      }
    },

    /** Resolves to the valid records in the order of `keys`. Reports and skips invalid ones. */
    async readRecords<Data>(keys: readonly string[], format: RecordFormat<Data>): Promise<Data[]> {
      if (keys.length === 0) return [];
      const entries = await storage.multiGet(keys);
      return entries.flatMap(([key, text]) => {
        try {
          return text === null ? [] : [parseRecord(key, format, text)];
        } catch {
          onInvalidRecord(key);
          return [];
        }
      });
    },

    /** Resolves to whether `key` holds a record, valid or not. */
    async hasRecord(key: string): Promise<boolean> {
      return (await storage.getItem(key)) !== null;
    },

    writeRecord<Data>(key: string, format: RecordFormat<Data>, data: Data): Promise<void> {
      return storage.setItem(key, serializeRecord(format, data));
    },

    async removeRecords(keys: readonly string[]): Promise<void> {
      // Android's AsyncStorage rejects an empty key list.
      if (keys.length > 0) await storage.multiRemove(keys);
    },

    async listKeys(prefix: string): Promise<string[]> {
      return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    },
  };
}

export type RecordStorage = ReturnType<typeof createRecordStorage>;
