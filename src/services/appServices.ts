import { Mp3Cache } from './audio/mp3Cache';
import { CrashQueue } from './crashQueue';
import type { DeviceServices } from './device';
import { ProjectLibrary } from './projects/projectLibrary';
import { SettingsStore } from './settingsStore';
import { ignoreError } from '../lib/async';

/** The long-lived objects of one run of the app. */
export interface AppServices {
  readonly device: DeviceServices;
  readonly settings: SettingsStore;
  readonly library: ProjectLibrary;
  readonly mp3Cache: Mp3Cache;
  readonly crashQueue: CrashQueue;
}

export function createAppServices(device: DeviceServices): AppServices {
  const settings = new SettingsStore(device.keyValueStore);
  return {
    device,
    settings,
    library: new ProjectLibrary(device, settings.state),
    mp3Cache: new Mp3Cache(device.files),
    crashQueue: new CrashQueue(device, settings.state),
  };
}

/** Resolves once the settings are known. The library and the crash queue continue on their own. */
export async function startAppServices({
  device,
  settings,
  library,
  crashQueue,
}: AppServices): Promise<void> {
  void library.loadLibrary();
  await settings.loadSettings().catch(ignoreError);
  device.environment.subscribeToUncaughtErrors((error) => crashQueue.reportError(error));
  void crashQueue.sendQueuedReports();
}
