import type { AudioStreamBuffer } from 'expo-audio';
import { Platform } from 'react-native';
import { MASTER_SAMPLE_RATE } from '../../src/config/limits';
import { clamp } from '../../src/lib/math';

export const STREAM_FORMAT = { sampleRate: MASTER_SAMPLE_RATE, channels: 1, encoding: 'int16' };

const MAX_INT16 = 32_767;

/**
 * Android may change the rate but always sends mono int16. When iOS cannot create a converter, it
 * sends the hardware's float32 samples instead, with the whole first channel at the start.
 */
export function decodeSamples({ data, sampleRate, channels }: AudioStreamBuffer): Int16Array {
  const isRequestedFormat =
    sampleRate === STREAM_FORMAT.sampleRate && channels === STREAM_FORMAT.channels;
  if (Platform.OS === 'android' || isRequestedFormat) return new Int16Array(data);
  const frameCount = data.byteLength / Float32Array.BYTES_PER_ELEMENT / channels;
  return Int16Array.from(new Float32Array(data, 0, frameCount), (sample) =>
    Math.round(clamp(sample, -1, 1) * MAX_INT16),
  );
}
