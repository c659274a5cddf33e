import type { CrashReporter } from '../src/services/device/crashReporter';

const DEFAULT_TIMEOUT_MS = 10_000;

/** POSTs each report to `url` as JSON. Only a 2xx response counts as delivery. */
export function createCrashReporter(url: string, timeoutMs = DEFAULT_TIMEOUT_MS): CrashReporter {
  return {
    async sendReport(report) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const response = await fetch(url, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(report),
          credentials: 'omit',
          signal: controller.signal,
        });
        if (!response.ok) throw new Error(`Crash report refused with HTTP ${response.status}`);
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
