import { getLocales } from 'expo-localization';
import packageJson from '../../package.json';
import { subscribeToSimulatedEvent } from './simulatedEvents';
import type { AppEnvironment } from '../../src/services/device/system';

export const browserEnvironment: AppEnvironment = {
  appVersion: packageJson.version,
  platformName: 'web',

  getPreferredLanguages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),

  async openSystemSettings() {
    window.alert('A page cannot open the browser settings. Use the icon beside the address bar.');
  },

  keepScreenAwake() {
    // A hidden or headless page is refused the lock.
    const request = navigator.wakeLock.request('screen').catch(() => null);
    return () => void request.then((lock) => lock?.release());
  },

  subscribeToForeground(listener) {
    const handleVisibilityChange = (): void => listener(!document.hidden);
    document.addEventListener('visibilitychange', handleVisibilityChange);
    const unsubscribeFromSimulation = subscribeToSimulatedEvent('koeori:interrupt', (reason) => {
      if (reason !== 'background') return;
      listener(false);
      listener(true);
    });
    return () => {
      document.removeEventListener('visibilitychange', handleVisibilityChange);
      unsubscribeFromSimulation();
    };
  },

  subscribeToUncaughtErrors(listener) {
    const handleError = (event: ErrorEvent): void => void listener(event.error);
    window.addEventListener('error', handleError);
    return () => window.removeEventListener('error', handleError);
  },

  readClipboardText: () => navigator.clipboard.readText(),
};
