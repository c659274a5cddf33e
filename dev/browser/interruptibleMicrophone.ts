import { subscribeToSimulatedEvent } from './simulatedEvents';
import type { CaptureInterruption, Microphone } from '../../src/services/device/audio';

/** Adds simulated interruptions. After `permission`, access stays denied until the page reloads. */
export function createInterruptibleMicrophone(source: Microphone): Microphone {
  let isRevoked = false;
  subscribeToSimulatedEvent('koeori:interrupt', (reason) => {
    if (reason === 'permission') isRevoked = true;
  });

  return {
    getPermission: async () => (isRevoked ? 'denied' : source.getPermission()),
    requestPermission: async () => (isRevoked ? 'denied' : source.requestPermission()),
    async startCapture(listener) {
      if (isRevoked) throw new Error('The microphone permission was revoked');
      let isStopped = false;
      const stopSource = await source.startCapture({
        onBuffer: (samples, sampleRate) => listener.onBuffer(samples, sampleRate),
        onInterruption: interruptCapture,
      });
      const unsubscribe = subscribeToSimulatedEvent('koeori:interrupt', interruptCapture);

      function stopCapture(): void {
        if (isStopped) return;
        isStopped = true;
        unsubscribe();
        stopSource();
      }

      function interruptCapture(reason: CaptureInterruption): void {
        if (isStopped) return;
        stopCapture();
        listener.onInterruption(reason);
      }

      return stopCapture;
    },
  };
}
