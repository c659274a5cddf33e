import { MASTER_SAMPLE_RATE } from '../../src/config/limits';
import { createCaptureNode } from './captureWorklet';
import type { Microphone, MicrophonePermission } from '../../src/services/device/audio';

const UNPROCESSED_AUDIO: MediaStreamConstraints = {
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
};

export const browserMicrophone: Microphone = {
  getPermission,

  async requestPermission() {
    try {
      stopTracks(await navigator.mediaDevices.getUserMedia(UNPROCESSED_AUDIO));
      return 'granted';
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') return 'denied';
      throw error;
    }
  },

  async startCapture(listener) {
    const context = new AudioContext({ sampleRate: MASTER_SAMPLE_RATE });
    try {
      const captureNode = await createCaptureNode(context);
      const stream = await navigator.mediaDevices.getUserMedia(UNPROCESSED_AUDIO);
      const sourceNode = context.createMediaStreamSource(stream);
      sourceNode.connect(captureNode);
      captureNode.port.onmessage = (event: MessageEvent<Int16Array>) =>
        listener.onBuffer(event.data, context.sampleRate);
      // A track ends by itself when its device is unplugged or the permission is revoked.
      stream.getAudioTracks()[0].onended = async () =>
        listener.onInterruption(
          (await getPermission()) === 'granted' ? 'routeChange' : 'permission',
        );
      return () => {
        captureNode.port.onmessage = null;
        sourceNode.disconnect();
        stopTracks(stream);
        void context.close();
      };
    } catch (error) {
      void context.close();
      throw error;
    }
  },
};

async function getPermission(): Promise<MicrophonePermission> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state === 'prompt' ? 'undetermined' : state;
}

function stopTracks(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}
