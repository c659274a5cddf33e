import fc from 'fast-check';

import { matchClips } from '../../../lib/clips/matchClips';
import { getReadings, toSpokenText } from '../../../lib/clips/spokenText';
import { parseBody } from '../../support/text';

const hashPhrases = (body) => parseBody(body).phrases.map((phrase) => toSpokenText(phrase.text));

/** Each clip's takeId is the index at which it was recorded. */
function createClips(body) {
  return parseBody(body).phrases.map((phrase) => ({
    takeId: phrase.index,
    phraseIndex: phrase.index,
    phraseHash: toSpokenText(phrase.text),
    phraseExcerpt: phrase.text,
    readings: getReadings(phrase),
    stale: false,
    warning: null,
  }));
}

function applyEdits(...bodies) {
  return bodies.slice(1).reduce(
    (clips, body, index) =>
      matchClips(clips, {
        oldHashes: hashPhrases(bodies[index]),
        newHashes: hashPhrases(body),
        newPhrases: parseBody(body).phrases,
      }),
    createClips(bodies[0]),
  );
}

function listTakesByPhrase(...bodies) {
  const clips = applyEdits(...bodies);
  return parseBody(bodies.at(-1))
    .phrases.slice(1)
    .map(
      ({ index }) =>
        clips.find((clip) => !clip.stale && clip.phraseIndex === index)?.takeId ?? null,
    );
}

const bodyArbitrary = fc
  .array(fc.constantFrom('あ。', 'い。', 'う。', 'はい。', '{山|やま}。', '{山|さん}。'), {
    maxLength: 12,
  })
  .map((phrases) => phrases.join(''));

describe('matchClips', () => {
  it.each([
    ['a first sentence is added', 'あ。い。', 'ん。あ。い。', [null, 1, 2]],
    [
      'a paragraph with a repeated phrase moves',
      'あ。はい。\nい。はい。',
      'い。はい。\nあ。はい。',
      [3, 4, 1, 2],
    ],
    ['a phrase is repeated', 'あ。い。', 'い。あ。い。', [null, 1, 2]],
    [
      'the first of two same phrases is deleted',
      'はい。あ。はい。い。',
      'あ。はい。い。',
      [2, 3, 4],
    ],
    ['ruby is added', '山。', '{山|やま}。', [1]],
    ['ruby is removed', '{山|やま}。', '山。', [1]],
    ['ruby is regrouped', '{小川|おがわ}。', '{小|お}{川|がわ}。', [1]],
    ['an indent is added and a width changes', 'ABC。', '　ＡＢＣ。', [1]],
    ['a reading changes', '{山|やま}。', '{山|さん}。', [null]],
    ['words change', 'あ。い。', 'あ。え。', [1, null]],
  ])('assigns takes when %s', (_name, oldBody, newBody, expected) => {
    expect(listTakesByPhrase(oldBody, newBody)).toEqual(expected);
  });

  it('restores a clip when its phrase is changed back', () => {
    expect(listTakesByPhrase('あ。い。', 'あ。え。', 'ん。あ。い。')).toEqual([null, 1, 2]);
  });

  it('attaches a stale clip to the phrase that corrects its spelling', () => {
    const clips = applyEdits('こんにちわ。い。', 'はじめに。こんにちは。い。');
    expect(clips[1]).toMatchObject({ stale: true, phraseIndex: 2 });
  });

  it('never puts a clip on other words or another reading', () => {
    fc.assert(
      fc.property(fc.array(bodyArbitrary, { minLength: 2, maxLength: 5 }), (bodies) => {
        for (const clip of applyEdits(...bodies).filter(({ stale }) => !stale)) {
          expect(parseBody(bodies.at(-1)).phrases[clip.phraseIndex].runs).toEqual(
            parseBody(bodies[0]).phrases[clip.takeId].runs,
          );
        }
      }),
      { numRuns: 300 },
    );
  });

  it('gives every phrase a clip again once any edits are undone', () => {
    fc.assert(
      fc.property(fc.array(bodyArbitrary, { minLength: 2, maxLength: 5 }), (bodies) => {
        expect(listTakesByPhrase(...bodies, bodies[0])).not.toContain(null);
      }),
      { numRuns: 300 },
    );
  });
});
