import * as z from 'zod/mini';
import type { PinAttempts } from '../domain/pin/pinRules';
import type { SecureStorage } from '../platform/secureStorage';
import { parseRecord, type RecordFormat, type RecordStorage, serializeRecord } from './recordStorage';

type PinCredential = { pinHash: string; pinSalt: string };

// One keychain item holds both fields, so an interrupted change cannot pair a hash with the wrong salt.
const CREDENTIAL_KEY = 'pinCredential';
const CREDENTIAL_FORMAT: RecordFormat<PinCredential> = {
  version: 1,
  schema: z.object({ pinHash: z.string(), pinSalt: z.string() }),
};

const ATTEMPTS_KEY = 'pinAttempts';
const ATTEMPTS_FORMAT: RecordFormat<PinAttempts> = {
  version: 1,
  schema: z.object({ failedPins: z.int(), lockUntilMs: z.nullable(z.number()) }),
};

export function createPinStorage(secureStorage: SecureStorage, records: RecordStorage) {
  return {
    async readCredential(): Promise<PinCredential | null> {
      const text = await secureStorage.getItem(CREDENTIAL_KEY);
      return text === null ? null : parseRecord(CREDENTIAL_KEY, CREDENTIAL_FORMAT, text);
    },
    writeCredential: (credential: PinCredential) =>
      secureStorage.setItem(CREDENTIAL_KEY, serializeRecord(CREDENTIAL_FORMAT, credential)),
    removeCredential: () => secureStorage.removeItem(CREDENTIAL_KEY),
    readAttempts: () => records.readRecord(ATTEMPTS_KEY, ATTEMPTS_FORMAT),
    writeAttempts: (attempts: PinAttempts) => records.writeRecord(ATTEMPTS_KEY, ATTEMPTS_FORMAT, attempts),
  };
}
