import type { CrashReport, CrashReporter } from '../../src/services/device/crashReporter';

export class MemoryCrashReporter implements CrashReporter {
  readonly reports: CrashReport[] = [];

  async sendReport(report: CrashReport): Promise<void> {
    this.reports.push(report);
  }
}
