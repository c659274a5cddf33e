/** Holds no error message, because a message can quote a title, a name or book text. */
export interface CrashReport {
  readonly id: string;
  readonly occurredAt: string;
  readonly appVersion: string;
  readonly platformName: string;
  readonly errorName: string;
  readonly stackFrames: readonly string[];
}

export interface CrashReporter {
  /** Rejects unless the report was delivered. */
  sendReport(report: CrashReport): Promise<void>;
}
