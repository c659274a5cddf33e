import { AudioModule, type AudioStream } from 'expo-audio';
import { subscribeToForeground } from '../appState';
import { watchInputRoute } from './inputRoute';
import { getPermission, requestPermission } from './permission';
import { startSignalWatchdog, type SignalWatchdog } from './signalWatchdog';
import { decodeSamples, STREAM_FORMAT } from './streamFormat';
import type {
  CaptureInterruption,
  CaptureListener,
  Microphone,
} from '../../src/services/device/audio';

export const microphone: Microphone = { getPermission, requestPermission, startCapture };

async function startCapture(listener: CaptureListener): Promise<() => void> {
  const stream = new AudioModule.AudioStream(STREAM_FORMAT);
  let watchdog: SignalWatchdog | undefined;
  const cleanupTasks: (() => void)[] = [];
  let isStopped = false;

  const bufferSubscription = stream.addListener('audioStreamBuffer', (buffer) => {
    const samples = decodeSamples(buffer);
    watchdog?.inspectBuffer(samples, buffer.sampleRate);
    listener.onBuffer(samples, buffer.sampleRate);
  });

  function stopCapture(): void {
    if (isStopped) return;
    isStopped = true;
    // Removed first: stopping cuts Android's last read short, and it sends that buffer padded.
    bufferSubscription.remove();
    cleanupTasks.forEach((task) => task());
    stream.stop();
    stream.release();
  }

  function interruptCapture(reason: CaptureInterruption): void {
    if (isStopped) return;
    stopCapture();
    listener.onInterruption(reason);
  }

  async function handleSignalLoss(): Promise<void> {
    interruptCapture((await getPermission()) === 'granted' ? 'call' : 'permission');
  }

  try {
    await startInForeground(stream);
    watchdog = startSignalWatchdog(handleSignalLoss);
    cleanupTasks.push(watchdog.stopWatchdog);
    cleanupTasks.push(watchInputRoute(() => interruptCapture('routeChange')));
    cleanupTasks.push(
      subscribeToForeground((isForeground) => {
        if (!isForeground) interruptCapture('background');
      }),
    );
  } catch (error) {
    stopCapture();
    throw error;
  }
  return stopCapture;
}

/** `stop` does nothing while the stream is starting, so leaving the app is checked afterwards. */
async function startInForeground(stream: AudioStream): Promise<void> {
  let hasLeftForeground = false;
  const unsubscribe = subscribeToForeground((isForeground) => {
    hasLeftForeground ||= !isForeground;
  });
  await stream.start().finally(unsubscribe);
  if (hasLeftForeground) throw new Error('The app left the foreground while the stream started');
}
