import { MemoryDevice } from '../../../dev/memory/memoryDevice';
import { createAppServices, startAppServices } from '../../services/appServices';
import { MAX_QUEUED_REPORT_COUNT } from '../../services/crashQueue';
import { flushPromises, launchApp } from '../support/app';

async function launchOptedIn(sendReport) {
  const app = await launchApp();
  await app.settings.updateSettings({ crashReports: true });
  if (sendReport) jest.spyOn(app.device.crashReporter, 'sendReport').mockImplementation(sendReport);
  return app;
}

async function listReportsSentAtNextLaunch({ device }) {
  const nextDevice = new MemoryDevice(device.files, device.keyValueStore);
  await startAppServices(createAppServices(nextDevice));
  await flushPromises();
  return nextDevice.crashReporter.reports;
}

const rejectReport = () => Promise.reject(new Error('offline'));

describe('crash reports', () => {
  it('are off by default', async () => {
    const app = await launchApp();
    await app.crashQueue.reportError(new Error('x'));
    await flushPromises();
    expect([app.device.crashReporter.reports, [...app.device.keyValueStore.rows]]).toEqual([
      [],
      [],
    ]);
  });

  it('cover uncaught errors', async () => {
    const app = await launchOptedIn();
    await startAppServices(app);
    await Promise.all(app.device.uncaughtErrors.emitToAll(new TypeError('x')));
    await flushPromises();
    expect(app.device.crashReporter.reports).toMatchObject([
      { errorName: 'TypeError', stackFrames: expect.arrayContaining([expect.any(String)]) },
    ]);
  });

  it('hold no text from the error message', async () => {
    const app = await launchOptedIn();
    await app.crashQueue.reportError(
      new Error('Cannot open SECRET.zip\n    at SECRET (SECRET:1:1)'),
    );
    await flushPromises();
    expect(JSON.stringify(app.device.crashReporter.reports[0])).not.toContain('SECRET');
  });

  it('are retried at the next launch, up to a bounded number', async () => {
    const app = await launchOptedIn(rejectReport);
    for (let count = 0; count < 30; count++) await app.crashQueue.reportError(new Error('x'));
    expect(await listReportsSentAtNextLaunch(app)).toHaveLength(MAX_QUEUED_REPORT_COUNT);
  });

  it('are stored without waiting for a slow network', async () => {
    const app = await launchOptedIn(() => new Promise(() => {}));
    await app.crashQueue.reportError(new Error('first'));
    await app.crashQueue.reportError(new Error('second'));
    expect(await listReportsSentAtNextLaunch(app)).toHaveLength(2);
  });

  it('are emptied on opting out', async () => {
    const app = await launchOptedIn(rejectReport);
    await app.crashQueue.reportError(new Error('x'));
    await app.settings.updateSettings({ crashReports: false });
    await app.settings.updateSettings({ crashReports: true });
    expect(await listReportsSentAtNextLaunch(app)).toEqual([]);
  });
});
