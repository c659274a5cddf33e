import { clock } from '../../phone/clock';
import { crypto } from '../../phone/crypto';
import { createBrowserAccessibility } from './browserAccessibility';
import { createBrowserAudioPlayer } from './browserAudioPlayer';
import { createBrowserDocumentPicker } from './browserDocumentPicker';
import { browserEnvironment } from './browserEnvironment';
import { createBrowserFileSharer } from './browserFileSharer';
import { BrowserFileStore } from './browserFileStore';
import { createBrowserKeyboard } from './browserKeyboard';
import { createBrowserKeyValueStore } from './browserKeyValueStore';
import { createBrowserMediaPicker } from './browserMediaPicker';
import { browserMicrophone } from './browserMicrophone';
import { browserPrinter } from './browserPrinter';
import { createBrowserSystemBack } from './browserSystemBack';
import { createBrowserZipArchiver } from './browserZipArchiver';
import { createInterruptibleMicrophone } from './interruptibleMicrophone';
import { subscribeToSimulatedEvent } from './simulatedEvents';
import { syntheticMicrophone } from './syntheticMicrophone';
import type { DeviceServices } from '../../src/services/device';

/** Call once per page: the services add listeners to `window` that are never removed. */
export function createBrowserServices(options: {
  useSyntheticMicrophone: boolean;
}): Omit<DeviceServices, 'crashReporter'> {
  const files = new BrowserFileStore();
  subscribeToSimulatedEvent('koeori:free-bytes', (freeBytes) => {
    files.simulatedFreeBytes = freeBytes;
  });

  return {
    microphone: createInterruptibleMicrophone(
      options.useSyntheticMicrophone ? syntheticMicrophone : browserMicrophone,
    ),
    audioPlayer: createBrowserAudioPlayer(files),
    keyValueStore: createBrowserKeyValueStore(),
    files,
    zipArchiver: createBrowserZipArchiver(files),
    mediaPicker: createBrowserMediaPicker(files),
    fileSharer: createBrowserFileSharer(files),
    documentPicker: createBrowserDocumentPicker(files),
    printer: browserPrinter,
    keyboard: createBrowserKeyboard(),
    systemBack: createBrowserSystemBack(),
    // A DOM event's timestamp is also on the `performance.now()` clock.
    clock,
    crypto,
    haptics: { playTap: () => navigator.vibrate?.(10) },
    environment: browserEnvironment,
    accessibility: createBrowserAccessibility(),
  };
}
