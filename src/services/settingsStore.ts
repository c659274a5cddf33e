import { z } from 'zod';

import type { KeyValueStore } from './device/storage';
import { SETTINGS_KEY } from './storage/keys';
import { RecordTable } from './storage/recordTable';
import { DEFAULT_SETTINGS } from '../config/defaults';
import { createSerialQueue } from '../lib/async';
import { createStore, type ReadonlyStore } from '../lib/store';
import { settingsSchema, type Settings } from '../types/settings';

export class SettingsStore {
  private readonly store = createStore(DEFAULT_SETTINGS);
  private readonly enqueue = createSerialQueue();
  private readonly table: RecordTable<Settings, null>;
  readonly state: ReadonlyStore<Settings> = this.store;

  constructor(keyValueStore: KeyValueStore) {
    this.table = new RecordTable(keyValueStore, settingsSchema, z.null());
  }

  async loadSettings(): Promise<void> {
    this.store.setState(await this.readSettings());
  }

  /** The change shows at once, and is reverted if it cannot be stored. */
  async updateSettings(changes: Partial<Settings>): Promise<void> {
    const previousSettings = this.store.getState();
    this.store.setState({ ...previousSettings, ...changes });
    try {
      await this.enqueue(async () => {
        // Merged into the stored value, which the state lacks if loading failed.
        const settings = { ...(await this.readSettings()), ...changes };
        await this.table.writeRecord(SETTINGS_KEY, settings, null);
      });
    } catch (error) {
      this.store.setState(previousSettings);
      throw error;
    }
  }

  private async readSettings(): Promise<Settings> {
    const result = await this.table.readRecord(SETTINGS_KEY);
    return result.status === 'ok' ? result.value.header : DEFAULT_SETTINGS;
  }
}
