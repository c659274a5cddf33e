import type { AudioPlayer, Microphone } from './audio';
import type { CrashReporter } from './crashReporter';
import type { Clock, HardwareKeyboard, SystemBack } from './input';
import type { MediaPicker } from './media';
import type { FileStore, KeyValueStore, ZipArchiver } from './storage';
import type { Accessibility, AppEnvironment, Crypto, Haptics } from './system';
import type { DocumentPicker, FileSharer, Printer } from './transfer';

/** Everything that the app needs from a device. Each entry point passes its own implementations. */
export interface DeviceServices {
  readonly microphone: Microphone;
  readonly audioPlayer: AudioPlayer;
  readonly keyValueStore: KeyValueStore;
  readonly files: FileStore;
  readonly zipArchiver: ZipArchiver;
  readonly mediaPicker: MediaPicker;
  readonly fileSharer: FileSharer;
  readonly documentPicker: DocumentPicker;
  readonly printer: Printer;
  readonly keyboard: HardwareKeyboard;
  readonly systemBack: SystemBack;
  readonly clock: Clock;
  readonly crypto: Crypto;
  readonly haptics: Haptics;
  readonly environment: AppEnvironment;
  readonly accessibility: Accessibility;
  /** Null in a build that has no crash report URL. */
  readonly crashReporter: CrashReporter | null;
}
