import { accessibility } from './accessibility';
import { audioPlayer } from './audioPlayer';
import { clock } from './clock';
import { createCrashReporter } from './crashReporter';
import { crypto } from './crypto';
import { documentPicker } from './documentPicker';
import { environment } from './environment';
import { fileSharer } from './fileSharer';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { keyboard } from './keyboard';
import { keyValueStore } from './keyValueStore';
import { mediaPicker } from './mediaPicker';
import { microphone } from './microphone';
import { printer } from './printer';
import { systemBack } from './systemBack';
import { zipArchiver } from './zipArchiver';
import type { DeviceServices } from '../src/services/device';

export function createPhoneServices(): DeviceServices {
  const crashReportUrl = process.env.EXPO_PUBLIC_CRASH_REPORT_URL;
  return {
    microphone,
    audioPlayer,
    keyValueStore,
    files: fileStore,
    zipArchiver,
    mediaPicker,
    fileSharer,
    documentPicker,
    printer,
    keyboard,
    systemBack,
    clock,
    crypto,
    haptics,
    environment,
    accessibility,
    crashReporter: crashReportUrl ? createCrashReporter(crashReportUrl) : null,
  };
}
