import { openDB, type DBSchema } from 'idb';
import { assertRowIsReadable } from '../rowLimit';
import type { KeyValueStore } from '../../src/services/device/storage';

interface RowSchema extends DBSchema {
  rows: { key: string; value: string };
}

export function createBrowserKeyValueStore(): KeyValueStore {
  const database = openDB<RowSchema>('koeori-rows', 1, {
    upgrade: (newDatabase) => newDatabase.createObjectStore('rows'),
  });
  const writeOptions: IDBTransactionOptions = { durability: 'relaxed' };

  return {
    async getItems(keys) {
      const { store } = (await database).transaction('rows');
      const values = await Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
      values.forEach((value, index) => assertRowIsReadable(keys[index], value));
      return values;
    },
    async setItem(key, value) {
      const { store, done } = (await database).transaction('rows', 'readwrite', writeOptions);
      await Promise.all([store.put(value, key), done]);
    },
    async removeItems(keys) {
      const { store, done } = (await database).transaction('rows', 'readwrite', writeOptions);
      await Promise.all([...keys.map((key) => store.delete(key)), done]);
    },
    async listKeys() {
      return (await database).getAllKeys('rows');
    },
  };
}
