import { MASTER_SAMPLE_RATE } from '../../config/limits';
import { concatBytes } from '../typedArrays';

// Every WAV that the app reads is one that it wrote: 16-bit mono PCM with a 44-byte header.

export const WAV_HEADER_BYTES = 44;
export const BYTES_PER_SAMPLE = 2;
const DATA_SIZE_OFFSET = 40;

export function createWavHeader(sampleCount: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const encoder = new TextEncoder();
  const dataBytes = sampleCount * BYTES_PER_SAMPLE;
  header.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  header.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // fmt chunk size
  view.setUint16(20, 1, true); // integer PCM
  view.setUint16(22, 1, true); // channel count
  view.setUint32(24, MASTER_SAMPLE_RATE, true);
  view.setUint32(28, MASTER_SAMPLE_RATE * BYTES_PER_SAMPLE, true); // byte rate
  view.setUint16(32, BYTES_PER_SAMPLE, true); // block alignment
  view.setUint16(34, 16, true); // bits per sample
  header.set(encoder.encode('data'), 36);
  view.setUint32(DATA_SIZE_OFFSET, dataBytes, true);
  return header;
}

/** Returns the declared sample count, or null unless `bytes` starts with a master's header. */
export function parseWavHeader(bytes: Uint8Array): number | null {
  if (bytes.length < WAV_HEADER_BYTES) return null;
  const dataBytes = new DataView(bytes.buffer, bytes.byteOffset).getUint32(DATA_SIZE_OFFSET, true);
  const sampleCount = Math.floor(dataBytes / BYTES_PER_SAMPLE);
  return createWavHeader(sampleCount).every((byte, index) => byte === bytes[index])
    ? sampleCount
    : null;
}

export function encodeWav(samples: Int16Array): Uint8Array {
  return concatBytes([createWavHeader(samples.length), samplesToBytes(samples)]);
}

// WAV is little-endian, and so is every device that the app runs on.
export function samplesToBytes(samples: Int16Array): Uint8Array {
  return new Uint8Array(samples.slice().buffer);
}

export function bytesToSamples(bytes: Uint8Array): Int16Array {
  return new Int16Array(
    new Uint8Array(bytes).buffer,
    0,
    Math.floor(bytes.length / BYTES_PER_SAMPLE),
  );
}
