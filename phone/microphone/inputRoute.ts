import { AudioModule, RecordingPresets, type AudioRecorder } from 'expo-audio';
import { Platform } from 'react-native';
import { startPolling } from '../polling';

const POLL_INTERVAL_MS = 200;

/**
 * Reports that the input device changed, or that iOS restarted its media services. `AudioStream`
 * exposes neither, so both are read from a recorder that never records. Call this after the stream
 * has started: iOS has no input route before that.
 */
export function watchInputRoute(onChange: () => void): () => void {
  // The native constructor expects the platform's options at the top level.
  const preset = RecordingPresets.HIGH_QUALITY;
  const platformOptions = Platform.OS === 'ios' ? preset.ios : preset.android;
  const recorder = new AudioModule.AudioRecorder({ ...preset, ...platformOptions });

  // The flag in `getStatus()` is cleared before it can be read; only the event carries it.
  const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
    if (status.mediaServicesDidReset) onChange();
  });

  let initialRouteId: string | null = null;
  async function compareRoute(): Promise<void> {
    // iOS throws while it has no input at all. Buffers stop then, which the watchdog reports.
    const routeId = await readRouteId(recorder).catch(() => null);
    initialRouteId ??= routeId;
    if (routeId !== null && routeId !== initialRouteId) onChange();
  }
  void compareRoute();
  const stopPolling = startPolling(POLL_INTERVAL_MS, compareRoute);

  return () => {
    stopPolling();
    subscription.remove();
    recorder.release();
  };
}

async function readRouteId(recorder: AudioRecorder): Promise<string> {
  if (Platform.OS === 'ios') return (await recorder.getCurrentInput()).uid;
  // On Android, an idle recorder's current input is always the built-in microphone.
  const inputIds = recorder.getAvailableInputs().map((input) => input.uid);
  return inputIds.sort().join();
}
