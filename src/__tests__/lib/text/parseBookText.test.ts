import fc from 'fast-check';

import { listParagraphs } from '../../../lib/project/draft';
import { parseMarkup } from '../../../lib/text/markup';
import { normalizeText } from '../../../lib/text/normalizeText';
import { hostileTextArbitrary, splitOptionsArbitrary } from '../../support/arbitraries';
import { parseBody } from '../../support/text';

function listLineTexts(text) {
  return text.lines
    .slice(1)
    .map((line) =>
      line.segments.flatMap((segment) => segment.runs.map((run) => run.text)).join(''),
    );
}

describe('parseBookText', () => {
  it('never splits the title', () => {
    expect(parseBody('あ', { title: 'はい。いいえ。' }).phrases[0].text).toBe('はい。いいえ。');
  });

  it('keeps indents, word spaces and blank lines, but not trailing ones', () => {
    expect(listLineTexts(parseBody('　あさ　おきた。\n\nHi. Yes.\n\n\n'))).toEqual([
      '　あさ　おきた。',
      '',
      'Hi. Yes.',
    ]);
  });

  it('numbers only the non-blank lines as paragraphs', () => {
    expect(parseBody('あ\n \n＊＊＊\nい').lines.map((line) => line.paragraphIndex)).toEqual([
      0,
      1,
      null,
      2,
      3,
    ]);
  });

  it('gives each phrase its ruby', () => {
    expect(parseBody('{山|やま}へ。').phrases[1].runs).toEqual([
      { text: '山', reading: 'やま' },
      { text: 'へ。', reading: null },
    ]);
  });

  it('keeps every character of any text', () => {
    fc.assert(
      fc.property(hostileTextArbitrary, splitOptionsArbitrary, (body, options) => {
        const expected = parseMarkup(normalizeText(body)).baseText.trimEnd();
        expect(listLineTexts(parseBody(body, options)).join('\n').trimEnd()).toBe(expected);
      }),
      { numRuns: 500 },
    );
  });

  it('gives only trimmed phrases with something to say', () => {
    fc.assert(
      fc.property(hostileTextArbitrary, splitOptionsArbitrary, (body, options) => {
        for (const { text } of parseBody(body, options).phrases) {
          expect(text).toBe(text.trim());
          expect(text).toMatch(/[^\p{P}\s]/u);
        }
      }),
      { numRuns: 300 },
    );
  });

  it('counts paragraphs as the Editor does', () => {
    fc.assert(
      fc.property(
        hostileTextArbitrary,
        (body) => listParagraphs(body, 1000).length === parseBody(body).paragraphCount,
      ),
      { numRuns: 300 },
    );
  });

  it.each([
    ['no punctuation', 'あ', 2],
    ['only opening braces', '{', 1],
    ['only full stops', '。', 1],
    ['only spaces', ' ', 1],
  ])('parses a million characters with %s', (_name, character, phraseCount) => {
    expect(parseBody(character.repeat(1_000_000)).phrases).toHaveLength(phraseCount);
  });
});
