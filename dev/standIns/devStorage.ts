import AsyncStorage from '@react-native-async-storage/async-storage';
import { addFailureSwitches } from '../../test/fakes/fakeStorage';

/** Creates persistent storage under `keyPrefix`, apart from the real app's records on the same phone. */
export function createDevStorage(keyPrefix: string) {
  const addPrefix = (key: string) => keyPrefix + key;
  const removePrefix = (key: string) => key.slice(keyPrefix.length);

  return addFailureSwitches({
    getItem: (key) => AsyncStorage.getItem(addPrefix(key)),
    setItem: (key, value) => AsyncStorage.setItem(addPrefix(key), value),
    multiRemove: (keys) => AsyncStorage.multiRemove(keys.map(addPrefix)),
    async multiGet(keys) {
      const entries = await AsyncStorage.multiGet(keys.map(addPrefix));
      return entries.map(([key, value]) => [removePrefix(key), value]);
    },
    async getAllKeys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(keyPrefix)).map(removePrefix);
    },
  });
}
