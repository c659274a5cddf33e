import { getStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';
import { ignoreError } from '../src/lib/async';
import { subscribeToForeground } from './appState';
import { subscribeToUncaughtErrors } from './uncaughtErrors';
import type { AppEnvironment } from '../src/services/device/system';

// Android's `Platform.Version` is the API level.
const SYSTEM_VERSION = Platform.OS === 'android' ? Platform.constants.Release : Platform.Version;

let wakeLockCount = 0;

export const environment: AppEnvironment = {
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  platformName: `${Platform.OS} ${SYSTEM_VERSION}`,
  getPreferredLanguages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  openSystemSettings: () => Linking.openSettings(),

  keepScreenAwake() {
    // Each caller has its own tag, so that one release does not end another's lock.
    const tag = `koeori-${++wakeLockCount}`;
    // Android rejects both calls while the app has no activity.
    const activation = activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
  },

  subscribeToForeground: (listener) => subscribeToForeground(listener, ['background', 'inactive']),
  subscribeToUncaughtErrors,
  readClipboardText: () => getStringAsync(),
};
