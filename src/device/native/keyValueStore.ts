import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../keyValueStore';

export function createKeyValueStore(): KeyValueStore {
  const storage = createAsyncStorage('settings');

  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
  };
}
