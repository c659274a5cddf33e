import fc from 'fast-check';

import { createNoise, createTone } from '../../../../dev/signals';
import { CaptureSegmenter } from '../../../lib/audio/captureSegmenter';
import { Leveler } from '../../../lib/audio/loudness';
import { applyTakeEdits } from '../../../lib/audio/renderTake';
import { analyzeTake } from '../../../lib/audio/takeAnalysis';
import { msToSamples, samplesToMs } from '../../../lib/audio/units';
import { concatSamples } from '../../../lib/typedArrays';

function segmentCapture(samples, tapsMs, bufferLengths = [2205]) {
  const segments = [];
  const chunks = [];
  const segmenter = new CaptureSegmenter({
    appendSamples: (chunk) => chunks.push(chunk),
    closeSegment: (segment) =>
      segments.push({ ...segment, samples: concatSamples(chunks.splice(0)) }),
  });
  const taps = tapsMs.map(msToSamples);
  for (let start = 0, index = 0; start < samples.length; index++) {
    const end = start + bufferLengths[index % bufferLengths.length];
    while (taps.length > 1 && taps[0] < end) segmenter.addTap(taps.shift());
    segmenter.pushSamples(samples.slice(start, end));
    start = end;
  }
  while (taps.length > 1) segmenter.addTap(taps.shift());
  segmenter.finishCapture(taps[0]);
  return segments;
}

function findCutMs(parts, tapMs) {
  const samples = concatSamples(parts);
  return samplesToMs(segmentCapture(samples, [tapMs, samplesToMs(samples.length)])[0].sampleCount);
}

function editTake(parts, { tapMs = 1e6, expectedMs = 500, leveler = new Leveler() } = {}) {
  const [segment] = segmentCapture(concatSamples(parts), [tapMs]);
  const edits = analyzeTake(segment, expectedMs, leveler);
  const rendered = segment.samples.slice(edits.trimStartSample, edits.trimEndSample);
  applyTakeEdits(rendered, edits.trimStartSample, edits);
  return {
    ...edits,
    rendered,
    startMs: samplesToMs(edits.trimStartSample),
    endMs: samplesToMs(edits.trimEndSample),
  };
}

const measurePeak = (samples) =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
const createThump = () =>
  createNoise(80).map(
    (noise, index) => noise + 9000 * Math.exp(-index / 250) * Math.sin(index / 20),
  );
const padWithNoise = (samples) => [createNoise(400), samples, createNoise(400)];

describe('cuts', () => {
  const twoPhrases = [
    createNoise(300),
    createTone(300, 900),
    createNoise(400),
    createTone(400, 900),
    createNoise(500),
  ];

  it.each([
    ['early', 950],
    ['late', 1850],
  ])('moves an %s tap into the pause', (_name, tapMs) => {
    const cutMs = findCutMs(twoPhrases, tapMs);
    expect(cutMs).toBeGreaterThan(1200);
    expect(cutMs).toBeLessThan(1600);
  });

  it('stays at the tap when no pause is within 400 ms', () => {
    expect(
      Math.abs(findCutMs([createNoise(300), createTone(300, 3000)], 1800) - 1800),
    ).toBeLessThan(7);
  });

  it('prefers the real pause to a nearer gap inside a word', () => {
    const parts = [
      createNoise(300),
      createTone(300, 700),
      createNoise(130),
      createTone(300, 170),
      createNoise(500),
      createTone(400, 900),
    ];
    expect(findCutMs(parts, 1100)).toBeGreaterThan(1300);
  });

  it('puts every sample of speech in exactly one clip, whatever the taps and buffer sizes', () => {
    const utteranceArbitrary = fc.record({
      pauseMs: fc.integer({ min: 50, max: 2500 }),
      speechMs: fc.integer({ min: 200, max: 1500 }),
    });
    fc.assert(
      fc.property(
        fc.array(utteranceArbitrary, { minLength: 1, maxLength: 4 }),
        fc.array(fc.integer({ min: 0, max: 1000 }), { maxLength: 6 }),
        fc.array(fc.integer({ min: 100, max: 9000 }), { minLength: 1, maxLength: 4 }),
        (utterances, tapPermilles, bufferLengths) => {
          const parts = utterances.flatMap(({ pauseMs, speechMs }) => [
            createNoise(pauseMs),
            createTone(300, speechMs),
          ]);
          const samples = concatSamples(parts);
          const tapsMs = [...tapPermilles.sort((a, b) => a - b), 1000].map(
            (permille) => (samplesToMs(samples.length) * permille) / 1000,
          );
          const segments = segmentCapture(samples, tapsMs, bufferLengths);
          expect(segments).toHaveLength(tapsMs.length);
          expect(
            Buffer.from(concatSamples(segments.map((segment) => segment.samples)).buffer).equals(
              Buffer.from(samples.buffer),
            ),
          ).toBe(true);

          const droppedSamples = samples.slice();
          for (const segment of segments) {
            const edits = analyzeTake(segment, 0, new Leveler());
            droppedSamples.fill(
              0,
              segment.startSample + edits.trimStartSample,
              segment.startSample + edits.trimEndSample,
            );
            for (const thump of edits.thumps)
              expect(
                measurePeak(segment.samples.subarray(thump.startSample, thump.endSample)),
              ).toBeLessThan(100);
          }
          expect(measurePeak(droppedSamples)).toBeLessThan(100);
        },
      ),
      { numRuns: 200 },
    );
  });
});

describe('trimming', () => {
  it('drops dead air beyond 150 ms before and 1 s after the speech', () => {
    const { startMs, endMs } = editTake([
      createNoise(2000),
      createTone(300, 600),
      createNoise(3000),
    ]);
    expect(Math.abs(startMs - 1850)).toBeLessThan(20);
    expect(Math.abs(endMs - 3600)).toBeLessThan(20);
  });

  it('keeps a soft fricative at the start', () => {
    expect(
      editTake([createNoise(1000), createNoise(300, 60), createTone(300, 600), createNoise(300)])
        .startMs,
    ).toBeLessThan(1000);
  });

  it('does not take a soft final す at the tap for a thump', () => {
    const parts = [
      createNoise(400),
      createTone(300, 600),
      createNoise(60),
      createNoise(120, 90),
      createNoise(500),
    ];
    expect(editTake(parts, { tapMs: 1080 }).thumps).toEqual([]);
  });

  it('silences the thump of the tap and keeps the pause', () => {
    const { rendered } = editTake(
      [createNoise(150), createTone(300, 600), createNoise(300), createThump(), createNoise(400)],
      { tapMs: 1050 },
    );
    expect(samplesToMs(rendered.length)).toBeGreaterThan(1500);
    expect(measurePeak(rendered.subarray(msToSamples(850)))).toBeLessThan(100);
  });

  it('fades both edges to zero when they cut through sound', () => {
    const { rendered } = editTake([createTone(300, 900).subarray(2010, 15_010)]);
    expect([rendered[0], rendered.at(-1)]).toEqual([0, 0]);
  });
});

describe('levelling', () => {
  it('brings takes recorded 20 dB apart to the same level', () => {
    const [soft, loud] = [1500, 15_000].map((amplitude) =>
      measurePeak(editTake(padWithNoise(createTone(300, 1200, amplitude))).rendered),
    );
    expect(soft / loud).toBeCloseTo(1, 1);
  });

  it('does not clip a loud peak in a soft take', () => {
    const { rendered } = editTake([
      createNoise(300),
      createTone(300, 1500, 500),
      Int16Array.of(9000, -9000),
      createTone(300, 1500, 500),
      createNoise(300),
    ]);
    expect(measurePeak(rendered)).toBeLessThan(28_000);
  });

  it('does not pump on a soft one-word phrase', () => {
    const leveler = new Leveler();
    const sentence = editTake(padWithNoise(createTone(300, 1500, 6000)), { leveler });
    const word = editTake(padWithNoise(createTone(300, 250, 3000)), { leveler });
    expect(word.gainDb - sentence.gainDb).toBeLessThan(2.5);
  });

  it('does not amplify a silent take', () => {
    expect(editTake([createNoise(1500, 100)]).gainDb).toBe(0);
  });
});

describe('warnings', () => {
  const clippedTone = createTone(300, 600).map((sample) =>
    Math.max(-32_768, Math.min(32_767, sample * 8)),
  );

  it.each([
    ['a normal take', padWithNoise(createTone(300, 600)), {}, null],
    ['room noise', [createNoise(1500)], {}, 'silent'],
    ['digital silence', [new Int16Array(30_000)], {}, 'silent'],
    ['only the thump of the tap', padWithNoise(createThump()), { tapMs: 400 }, 'silent'],
    ['clipping', padWithNoise(clippedTone), {}, 'distorted'],
    [
      'one word of a long phrase',
      padWithNoise(createTone(300, 300)),
      { expectedMs: 4000 },
      'short',
    ],
  ])('judges %s', (_name, parts, options, expected) => {
    expect(editTake(parts, options).warning).toBe(expected);
  });
});
