import { splitPhrases } from '../../../lib/text/splitPhrases';

const CASES = [
  { body: '今日は晴れ。外で遊んだ。', phrases: ['今日は晴れ。', '外で遊んだ。'] },
  { body: 'I like cats', phrases: ['I like cats'] },
  { body: 'I like cats', splitOnSpace: true, phrases: ['I', 'like', 'cats'] },
  {
    body: '　あさ　おきて、　かおを　あらう。',
    splitOnSpace: true,
    phrases: ['あさ', 'おきて、', 'かおを', 'あらう。'],
  },
  {
    body: '「おはよう。」\n「えっ！？」と言った。',
    phrases: ['「おはよう。」', '「えっ！？」', 'と言った。'],
  },
  { body: '円周率は3.14です。', phrases: ['円周率は3.14です。'] },
  { body: '１，０００円の３．５倍，いくら？', phrases: ['１，０００円の３．５倍，', 'いくら？'] },
  {
    body: '1. りんごを数える。\n２．みかんを数える。',
    phrases: ['1. りんごを数える。', '２．みかんを数える。'],
  },
  {
    body: 'Mr. Fox ran, then hid. Mrs. Hen did not.',
    phrases: ['Mr. Fox ran, then hid.', 'Mrs. Hen did not.'],
  },
  {
    body: '"Stop!" she said. "Wait... why?"',
    phrases: ['"Stop!"', 'she said.', '"Wait...', 'why?"'],
  },
  { body: 'See example.com today.', phrases: ['See example.com today.'] },
  { body: 'a.b.c', splitOnPeriod: true, phrases: ['a.', 'b.', 'c'] },
  { body: '{今日|きょう}は{一、二|いち、に}の番。', phrases: ['今日は一、二の番。'] },
  { body: '{山|}と{川', phrases: ['{山|}と{川'] },
  { body: 'おわり。\n＊＊＊\n「……」\nつづき。', phrases: ['おわり。', 'つづき。'] },
  { body: 'Tom & Jerry', splitOnSpace: true, phrases: ['Tom &', 'Jerry'] },
  {
    body: '一行目\r\n\r\n二行目\r三行目\u2028四行目\n\n\n',
    phrases: ['一行目', '二行目', '三行目', '四行目'],
  },
  { body: '𠮷田さんの👨‍👩‍👧。髙﨑へ①番。', phrases: ['𠮷田さんの👨‍👩‍👧。', '髙﨑へ①番。'] },
];

function splitTexts(body, { splitOnSpace = false, splitOnPeriod = false } = {}) {
  return splitPhrases(body, { splitOnSpace, splitOnPeriod }).map((phrase) => phrase.text);
}

describe('splitPhrases', () => {
  it.each(CASES)('splits $body', ({ body, phrases, ...options }) => {
    expect(splitTexts(body, options)).toEqual(phrases);
  });

  it.each([
    ['initials', 'J. K. Rowling wrote it. I read it.', ['J. K. Rowling wrote it.', 'I read it.']],
    ['initials before katakana', 'Ｊ．Ｋ．ローリングの本。', ['Ｊ．Ｋ．ローリングの本。']],
    ['the pronoun I', 'So did I. Then we left.', ['So did I.', 'Then we left.']],
    ['a dotted acronym', 'The U.S. team won.', ['The U.S. team won.']],
    ['e.g.', 'Eat fruit, e.g. Fuji apples.', ['Eat fruit, e.g. Fuji apples.']],
    ['etc. inside a sentence', 'Pens, ink, etc. are here.', ['Pens, ink, etc. are here.']],
    ['p.m. at a sentence end', 'Come at 3 p.m. We start.', ['Come at 3 p.m.', 'We start.']],
    ['No. before a number', 'See No. 5 now.', ['See No. 5 now.']],
    ['No. as an answer', 'No. It is not.', ['No.', 'It is not.']],
    ['a period before a comma', 'Warne & Co., 1902', ['Warne & Co., 1902']],
    ['a number at a sentence end', 'I am 7. You are 8.', ['I am 7.', 'You are 8.']],
    ['an indented list number', '　12. Count them.', ['12. Count them.']],
    [
      'choices in one line',
      'Circle one: a. cat   b. dog\tc. fox',
      ['Circle one: a. cat   b. dog\tc. fox'],
    ],
    [
      'a letter at a sentence end',
      'It was plan B. The dog woke.',
      ['It was plan B.', 'The dog woke.'],
    ],
    ['full-width periods', '晴れた．外へ出た．', ['晴れた．', '外へ出た．']],
    ['half-width stops', 'ｱｲ｡ｳｴ､ｵ', ['ｱｲ｡', 'ｳｴ､', 'ｵ']],
    ['nested closing brackets', '「『はい。』」と言う。', ['「『はい。』」', 'と言う。']],
    ['an opening straight quote', '言った。"はい。"と。', ['言った。', '"はい。"', 'と。']],
    ['single quotes', "'Stop!' he said. 'Now.'", ["'Stop!'", 'he said.', "'Now.'"]],
    ['leading punctuation', '「……。そうか。」', ['「……。そうか。」']],
    ['a line of symbols', '☆☆☆', ['☆☆☆']],
    ['a split mark', 'あさ{/}おきた。', ['あさ', 'おきた。']],
    ['a join mark', 'あさ、{+}おきた。', ['あさ、おきた。']],
    ['a join mark before a space', 'Oh!{+} I see.', ['Oh! I see.']],
  ])('handles %s', (_name, body, expected) => {
    expect(splitTexts(body)).toEqual(expected);
  });

  it.each([
    ['a BOM', '\uFEFFがっこう へ。いく。'],
    ['a no-break space', 'がっこう\u00A0へ。いく。'],
    ['a zero-width space', 'がっ\u200Bこう へ。\u200Bいく。'],
    ['decomposed kana', 'か\u3099っこう へ。いく。'],
    ['control characters', 'がっこう\u0000 へ。\u001Bいく。'],
    ['an unpaired surrogate', 'がっこう へ。\uD83Dいく。'],
  ])('gives the phrases of clean text for text with %s', (_name, body) => {
    expect(splitTexts(body)).toEqual(['がっこう へ。', 'いく。']);
  });

  it('keeps compatibility kanji', () => {
    expect(splitTexts('\uFA19田さん')).toEqual(['\uFA19田さん']);
  });
});
