import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSerialQueue } from '../src/lib/async';
import type { KeyValueStore } from '../src/services/device/storage';

// `multiGet` is deferred and merged with the other reads of the same tick. Unqueued, one unreadable
// row would fail unrelated reads, and a write could overtake an earlier read.
const enqueue = createSerialQueue();

export const keyValueStore: KeyValueStore = {
  async getItems(keys) {
    const rows = await enqueue(() => AsyncStorage.multiGet(keys));
    return rows.map(([, value]) => value ?? null);
  },
  setItem: (key, value) => enqueue(() => AsyncStorage.setItem(key, value)),
  removeItems: (keys) => enqueue(() => AsyncStorage.multiRemove(keys)),
  listKeys: () => enqueue(() => AsyncStorage.getAllKeys()),
};
