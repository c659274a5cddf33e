import { createHash, randomUUID } from 'node:crypto';
import { zipSync } from 'fflate';

import { Emitter } from './emitter';
import { MemoryCrashReporter } from './memoryCrashReporter';
import { MemoryExternalDirectory } from './memoryExternalDirectory';
import { MemoryFileStore } from './memoryFileStore';
import { MemoryKeyValueStore } from './memoryKeyValueStore';
import { ManualClock, ScriptedMicrophone, ScriptedPlayer } from './scriptedAudio';
import { getFileName, getTempPath } from '../../src/lib/paths';
import type { DeviceServices } from '../../src/services/device';
import type { ShortcutKeyEvent } from '../../src/services/device/input';
import type { MediaKind, MediaPicker } from '../../src/services/device/media';
import type { FileStore, KeyValueStore, ZipArchiver } from '../../src/services/device/storage';
import type {
  Accessibility,
  AppEnvironment,
  Crypto,
  Haptics,
} from '../../src/services/device/system';
import type { DocumentPicker, FileSharer, Printer } from '../../src/services/device/transfer';

/** A whole device in memory, for Node. Its public fields script the user and record the output. */
export class MemoryDevice implements DeviceServices {
  preferredLanguages = ['en'];
  clipboardText = '';
  nextMediaPick: MediaKind | 'cancelled' | 'denied' = 'image';
  nextPickedFile: Uint8Array | null = null;

  readonly sharedFiles: { name: string; bytes: Uint8Array }[] = [];
  readonly printedPages: string[] = [];
  readonly announcements: string[] = [];
  hapticTapCount = 0;
  wakeLockCount = 0;
  settingsOpenCount = 0;
  focusMoveCount = 0;

  readonly clock = new ManualClock();
  readonly microphone = new ScriptedMicrophone(this.clock);
  readonly audioPlayer: ScriptedPlayer;
  readonly externalDirectory: MemoryExternalDirectory;
  readonly crashReporter = new MemoryCrashReporter();
  readonly keyboard = new Emitter<[ShortcutKeyEvent], boolean>();
  readonly systemBack = new Emitter<[]>();
  readonly foreground = new Emitter<[boolean]>();
  readonly uncaughtErrors = new Emitter<[unknown], Promise<void>>();

  constructor(
    readonly files: FileStore = new MemoryFileStore(),
    readonly keyValueStore: KeyValueStore = new MemoryKeyValueStore(),
  ) {
    this.audioPlayer = new ScriptedPlayer(files);
    this.externalDirectory = new MemoryExternalDirectory(files);
  }

  readonly crypto: Crypto = {
    hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    createUuid: () => randomUUID(),
  };

  readonly haptics: Haptics = { playTap: () => void this.hapticTapCount++ };

  readonly accessibility: Accessibility = {
    announceMessage: (message) => void this.announcements.push(message),
    moveFocus: () => void this.focusMoveCount++,
  };

  readonly environment: AppEnvironment = {
    appVersion: '0.0.0',
    platformName: 'memory',
    getPreferredLanguages: () => this.preferredLanguages,
    openSystemSettings: async () => void this.settingsOpenCount++,
    keepScreenAwake: () => {
      this.wakeLockCount++;
      return () => void this.wakeLockCount--;
    },
    subscribeToForeground: this.foreground.subscribe,
    subscribeToUncaughtErrors: this.uncaughtErrors.subscribe,
    readClipboardText: async () => this.clipboardText,
  };

  readonly zipArchiver: ZipArchiver = {
    zipDirectory: async (directory, zipPath) => {
      const entries: Record<string, Uint8Array> = {};
      for (const { name } of await this.files.listDirectory(directory)) {
        entries[name] = await this.files.readBytes(`${directory}/${name}`);
      }
      await this.files.writeFile(zipPath, zipSync(entries, { level: 0 }));
    },
  };

  readonly fileSharer: FileSharer = {
    shareFile: async (path) =>
      void this.sharedFiles.push({
        name: getFileName(path),
        bytes: await this.files.readBytes(path),
      }),
  };

  readonly printer: Printer = {
    printHtml: async (html) => void this.printedPages.push(html),
    sharePdf: async (html, baseName) =>
      void this.sharedFiles.push({
        name: `${baseName}.pdf`,
        bytes: new TextEncoder().encode(html),
      }),
  };

  readonly documentPicker: DocumentPicker = {
    pickFile: async () => this.nextPickedFile && this.writeTempFile('.bin', this.nextPickedFile),
    pickDirectory: async () => this.externalDirectory,
  };

  readonly mediaPicker: MediaPicker = {
    pickMedia: async () => {
      const kind = this.nextMediaPick;
      if (kind === 'cancelled' || kind === 'denied') return { status: kind };
      const imagePath = await this.writeTempFile('.jpg', randomUUID());
      const media =
        kind === 'image'
          ? { path: imagePath, posterPath: null, mimeType: 'image/jpeg' }
          : {
              path: await this.writeTempFile('.mp4', randomUUID()),
              posterPath: imagePath,
              mimeType: 'video/mp4',
            };
      return { status: 'picked', media: { ...media, kind, width: 640, height: 480 } };
    },
  };

  private async writeTempFile(extension: string, content: Uint8Array | string): Promise<string> {
    const path = getTempPath(randomUUID() + extension);
    await this.files.writeFile(path, content);
    return path;
  }
}
