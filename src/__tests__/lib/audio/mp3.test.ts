import { Mp3Encoder } from '@breezystack/lamejs';

import { createTone } from '../../../../dev/signals';
import { Mp3StreamEncoder } from '../../../lib/audio/mp3';
import { concatBytes } from '../../../lib/typedArrays';

it.each([1, 300, 575, 576, 577, 900, 2304, 2305, 5000])(
  "ends %i samples with the same bytes as the library's flush",
  async (sampleCount) => {
    const samples = createTone(300, 500).subarray(0, sampleCount);
    const reference = new Mp3Encoder(1, 22_050, 48);
    const expected = concatBytes([reference.encodeBuffer(samples), reference.flush()]);

    const encoder = new Mp3StreamEncoder(async () => {});
    const chunks = [
      await encoder.encodeSamples(samples.subarray(0, 700)),
      await encoder.encodeSamples(samples.subarray(700)),
      await encoder.flushFrames(),
    ];
    expect(concatBytes(chunks)).toEqual(expected);
  },
);
