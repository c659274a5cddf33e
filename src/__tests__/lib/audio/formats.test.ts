import fc from 'fast-check';

import { createTone, detectPitches } from '../../../../dev/signals';
import { CaptureClock } from '../../../lib/audio/captureClock';
import { Resampler } from '../../../lib/audio/resampler';
import {
  bytesToSamples,
  createWavHeader,
  encodeWav,
  parseWavHeader,
  WAV_HEADER_BYTES,
} from '../../../lib/audio/wav';
import { concatSamples } from '../../../lib/typedArrays';

describe('WAV', () => {
  it('reads back what it wrote', () => {
    const bytes = encodeWav(Int16Array.of(-32_768, 0, 32_767));
    expect([parseWavHeader(bytes), ...bytesToSamples(bytes.subarray(WAV_HEADER_BYTES))]).toEqual([
      3, -32_768, 0, 32_767,
    ]);
  });

  it('refuses arbitrary bytes', () => {
    fc.assert(
      fc.property(
        fc.uint8Array({ maxLength: 100, size: 'max' }),
        (bytes) => parseWavHeader(bytes) === null,
      ),
    );
  });

  it('refuses a header with any one byte changed', () => {
    fc.assert(
      fc.property(fc.nat(WAV_HEADER_BYTES - 1), fc.integer({ min: 1, max: 255 }), (index, mask) => {
        const header = createWavHeader(1000);
        header[index] ^= mask;
        return parseWavHeader(header) === null;
      }),
    );
  });
});

describe('Resampler', () => {
  it.each([8000, 16_000, 44_100, 48_000])('keeps pitch and length from %i Hz', (rate) => {
    const output = new Resampler(rate).convertSamples(createTone(1000, 1000, 6000, rate));
    expect(detectPitches(output)).toEqual([1000]);
    expect(22_050 - output.length).toBeLessThan(40);
  });

  it('gives the same output for any buffer boundary', () => {
    const input = createTone(1000, 100, 6000, 48_000);
    const expected = new Resampler(48_000).convertSamples(input).join();
    fc.assert(
      fc.property(fc.nat(input.length), (boundary) => {
        const resampler = new Resampler(48_000);
        return (
          concatSamples(
            [input.slice(0, boundary), input.slice(boundary)].map((buffer) =>
              resampler.convertSamples(buffer),
            ),
          ).join() === expected
        );
      }),
    );
  });

  it('filters out sound above the new Nyquist frequency', () => {
    expect(
      Math.max(...new Resampler(48_000).convertSamples(createTone(16_000, 500, 20_000, 48_000))),
    ).toBeLessThan(200);
  });
});

describe('CaptureClock', () => {
  it('is not misled by buffers that a stall delivered late', () => {
    const clock = new CaptureClock();
    clock.observeArrival(2205, 1100);
    clock.observeArrival(4410, 1900);
    expect(clock.getSampleAt(2000)).toBe(22_050);
  });
});
