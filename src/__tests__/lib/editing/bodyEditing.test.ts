import fc from 'fast-check';

import { convertToFullWidth, listHalfWidthCharacters } from '../../../lib/editing/fullWidth';
import { joinPhrases, listPhraseTokens, splitPhraseAt } from '../../../lib/editing/phraseEditing';
import { applyRuby, findRubyTarget } from '../../../lib/editing/rubyEditing';
import { findTextProblems } from '../../../lib/editing/textProblems';
import { proseArbitrary } from '../../support/arbitraries';
import { listPhraseTexts, parseBody } from '../../support/text';

function editRuby(body, start, end, reading, appliesToAll = false) {
  return applyRuby(body, findRubyTarget(body, { start, end }), reading, appliesToAll).body;
}

function joinWithNext(body, phraseIndex) {
  const { phrases } = parseBody(body);
  return joinPhrases(body, phrases[phraseIndex], phrases[phraseIndex + 1]);
}

function splitBeforeToken(body, tokenIndex) {
  return splitPhraseAt(
    body,
    listPhraseTokens(body, parseBody(body).phrases[1], 100)[tokenIndex].sourceOffset,
  );
}

describe('ruby editing', () => {
  it('adds ruby to the selection', () => {
    expect(editRuby('高い山。', 2, 3, 'やま')).toBe('高い{山|やま}。');
  });

  it('changes the ruby that holds the cursor', () => {
    expect(editRuby('{山|やま}。', 2, 2, 'さん')).toBe('{山|さん}。');
  });

  it('removes ruby', () => {
    expect(editRuby('{山|やま}。', 1, 2, null)).toBe('山。');
  });

  it('replaces ruby that the selection overlaps', () => {
    expect(editRuby('小{川|かわ}だ', 0, 3, 'おがわ')).toBe('{小川|おがわ}だ');
  });

  it('applies to every same word, but not inside a compound or over another reading', () => {
    expect(editRuby('山と山と火山と{山|さん}', 0, 1, 'やま', true)).toBe(
      '{山|やま}と{山|やま}と火山と{山|さん}',
    );
  });

  it.each([
    ['ruby_no_selection', 1, 1],
    ['ruby_invalid_selection', 0, 3],
  ])('refuses with %s', (code, start, end) => {
    expect(() => findRubyTarget('山\n川', { start, end })).toThrow(code);
  });
});

describe('findTextProblems', () => {
  it('points at the first malformed ruby', () => {
    expect(findTextProblems('{山|やま}{/}\nあの{川|}と{空')).toEqual([
      {
        kind: 'malformedRuby',
        occurrenceCount: 2,
        start: 12,
        end: 16,
        lineNumber: 2,
        excerpt: 'あの{川|}',
      },
    ]);
  });

  it('points at a missing character', () => {
    expect(findTextProblems('あ〓')).toMatchObject([
      { kind: 'missingCharacter', start: 1, end: 2 },
    ]);
  });

  it('points at a missing character that has ruby', () => {
    expect(findTextProblems('{〓|き}')).toMatchObject([
      { kind: 'missingCharacter', start: 1, end: 2 },
    ]);
  });
});

describe('full-width conversion', () => {
  it('lists each half-width character once, and no markup', () => {
    expect(listHalfWidthCharacters('{山|やま}{/}AA1ｶﾞ{+}')).toEqual(['A', '1', 'ｶﾞ']);
  });

  it.each([
    ['ABC', 'ＡＢＣ'],
    ['ｶﾞｯｺｳ｡', 'ガッコウ。'],
    ['{CD|しーでぃー}{/}2{+}', '{ＣＤ|しーでぃー}{/}２{+}'],
  ])('converts %s', (body, expected) => {
    expect(convertToFullWidth(body)).toBe(expected);
  });
});

describe('splitting and joining by hand', () => {
  it('offers words, characters and whole ruby groups as split points', () => {
    const body = '「{小川|おがわ}の」big fish!';
    expect(
      listPhraseTokens(body, parseBody(body).phrases[1], 100).map((token) => token.text),
    ).toEqual(['「小川', 'の」', 'big ', 'fish!']);
  });

  it('keeps a split through a later edit', () => {
    expect(listPhraseTexts(`はじめ。${splitBeforeToken('あさおきた。', 2)}`)).toEqual([
      'はじめ。',
      'あさ',
      'おきた。',
    ]);
  });

  it.each([
    ['あさ、おきた。', 'あさ、おきた。'],
    ['Oh! I see.', 'Oh! I see.'],
    ['あさ、\r\n　おきた。', 'あさ、おきた。'],
    ['one\ntwo', 'one two'],
  ])('joins %j', (body, expected) => {
    expect(listPhraseTexts(joinWithNext(body, 1))).toEqual([expected]);
  });

  it('splits again where it joined', () => {
    expect(listPhraseTexts(splitBeforeToken(joinWithNext('Oh! I see.', 1), 1))).toEqual([
      'Oh!',
      'I see.',
    ]);
  });

  it('makes exactly one phrase fewer with any join', () => {
    fc.assert(
      fc.property(proseArbitrary, fc.nat(), (body, seed) => {
        const { phrases } = parseBody(body);
        const index = 1 + (seed % Math.max(1, phrases.length - 2));
        fc.pre(
          phrases.length > 2 && phrases[index].paragraphIndex === phrases[index + 1].paragraphIndex,
        );
        expect(parseBody(joinWithNext(body, index)).phrases).toHaveLength(phrases.length - 1);
      }),
      { numRuns: 300 },
    );
  });
});
