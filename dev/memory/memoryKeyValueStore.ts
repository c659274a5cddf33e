import { assertRowIsReadable } from '../rowLimit';
import type { KeyValueStore } from '../../src/services/device/storage';

export class MemoryKeyValueStore implements KeyValueStore {
  constructor(readonly rows = new Map<string, string>()) {}

  async getItems(keys: readonly string[]): Promise<(string | null)[]> {
    return keys.map((key) => {
      const value = this.rows.get(key) ?? null;
      assertRowIsReadable(key, value);
      return value;
    });
  }

  async setItem(key: string, value: string): Promise<void> {
    this.rows.set(key, value);
  }

  async removeItems(keys: readonly string[]): Promise<void> {
    keys.forEach((key) => this.rows.delete(key));
  }

  async listKeys(): Promise<string[]> {
    return [...this.rows.keys()];
  }
}
