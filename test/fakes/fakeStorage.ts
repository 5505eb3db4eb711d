import type { KeyValueStorage } from '../../src/platform/keyValueStorage';

/** Android cannot read a row larger than its cursor window. */
const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

/** Wraps `storage` so that reads and writes can be made to fail. The result also satisfies SecureStorage. */
export function addFailureSwitches(storage: KeyValueStorage) {
  const failures = { isReadFailing: false, isWriteFailing: false };

  const guardRead = <Result>(read: () => Promise<Result>) =>
    failures.isReadFailing ? Promise.reject(new Error('Simulated storage read failure')) : read();
  const guardWrite = (write: () => Promise<void>) =>
    failures.isWriteFailing
      ? Promise.reject(new Error('Simulated storage write failure: disk is full'))
      : write();

  return {
    failures,
    getItem: (key: string) => guardRead(() => storage.getItem(key)),
    multiGet: (keys: readonly string[]) => guardRead(() => storage.multiGet(keys)),
    getAllKeys: () => guardRead(() => storage.getAllKeys()),
    setItem: (key: string, value: string) => guardWrite(() => storage.setItem(key, value)),
    removeItem: (key: string) => guardWrite(() => storage.multiRemove([key])),
    multiRemove: (keys: readonly string[]) => guardWrite(() => storage.multiRemove(keys)),
  };
}

export function createFakeStorage() {
  const items = new Map<string, string>();

  function readValue(key: string): string | null {
    const value = items.get(key) ?? null;
    if (value !== null && value.length > MAX_VALUE_LENGTH) {
      throw new Error(`Row too big: key ${key} holds ${value.length} characters`);
    }
    return value;
  }

  const storage = addFailureSwitches({
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    getAllKeys: async () => [...items.keys()],
    setItem: async (key, value) => void items.set(key, value),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  });
  return { ...storage, items };
}
