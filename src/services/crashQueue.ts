import { z } from 'zod';

import type { DeviceServices } from './device';
import type { CrashReport } from './device/crashReporter';
import { RecordTable, removeRecords } from './storage/recordTable';
import { createSerialQueue, ignoreError } from '../lib/async';
import { describeErrorAnonymously } from '../lib/anonymousError';
import type { ReadonlyStore } from '../lib/store';
import type { Settings } from '../types/settings';

const QUEUE_KEY = 'crashReports';
export const MAX_QUEUED_REPORT_COUNT = 20;

const reportsSchema = z.array(
  z.object({
    id: z.string(),
    occurredAt: z.string(),
    appVersion: z.string(),
    platformName: z.string(),
    errorName: z.string(),
    stackFrames: z.array(z.string()),
  }),
);

/** Stores crash reports until they are delivered. No method rejects or blocks the user. */
export class CrashQueue {
  private readonly table: RecordTable<null, CrashReport[]>;
  private readonly enqueueWrite = createSerialQueue();
  private readonly enqueueSend = createSerialQueue();

  constructor(
    private readonly device: Pick<
      DeviceServices,
      'keyValueStore' | 'crashReporter' | 'crypto' | 'environment'
    >,
    private readonly settings: ReadonlyStore<Settings>,
  ) {
    this.table = new RecordTable(device.keyValueStore, z.null(), reportsSchema);
    settings.subscribe(() => {
      if (this.isEnabled()) return;
      this.enqueueWrite(() => removeRecords(device.keyValueStore, [QUEUE_KEY])).catch(ignoreError);
    });
  }

  /** Resolves once the report is stored; delivery continues in the background. */
  async reportError(error: unknown): Promise<void> {
    if (!this.isEnabled()) return;
    const report: CrashReport = {
      id: this.device.crypto.createUuid(),
      occurredAt: new Date().toISOString(),
      appVersion: this.device.environment.appVersion,
      platformName: this.device.environment.platformName,
      ...describeErrorAnonymously(error),
    };
    await this.updateReports((reports) =>
      [...reports, report].slice(-MAX_QUEUED_REPORT_COUNT),
    ).catch(ignoreError);
    void this.sendQueuedReports();
  }

  /** Stops at the first failure. The remaining reports are retried at the next launch. */
  sendQueuedReports(): Promise<void> {
    return this.enqueueSend(async () => {
      for (const report of await this.enqueueWrite(() => this.readReports())) {
        if (!this.isEnabled()) return;
        await this.device.crashReporter?.sendReport(report);
        await this.updateReports((reports) => reports.filter(({ id }) => id !== report.id));
      }
    }).catch(ignoreError);
  }

  private isEnabled(): boolean {
    return this.settings.getState().crashReports && this.device.crashReporter !== null;
  }

  private async readReports(): Promise<CrashReport[]> {
    const result = await this.table.readRecord(QUEUE_KEY);
    return result.status === 'ok' ? result.value.payload : [];
  }

  private updateReports(update: (reports: CrashReport[]) => CrashReport[]): Promise<void> {
    return this.enqueueWrite(async () => {
      const reports = update(await this.readReports());
      if (this.isEnabled()) await this.table.writeRecord(QUEUE_KEY, null, reports);
    });
  }
}
