import fc from 'fast-check';

import { canTidyText, tidyText, tidyTextFields } from '../../../lib/editing/tidyText';
import { hostileTextArbitrary, proseArbitrary } from '../../support/arbitraries';

const RULE = '-'.repeat(55);
const AOZORA_FILE = `山の話\r\nよみびとしらず\r\n\r\n${RULE}\r\n【テキスト中に現れる記号について】\r\n\r\n《》：ルビ\r\n（例）山《やま》\r\n${RULE}\r\n\r\n　山《やま》へ行く。\r\n\r\n底本：「山の本」`;

describe('tidyText', () => {
  it.each([
    ['ruby on a run of kanji', 'その小川《おがわ》の', 'その{小川|おがわ}の'],
    ['ruby with a start mark', '二｜疋《ひき》', '二{疋|ひき}'],
    ['adjacent ruby', '或《ある》秋《あき》', '{或|ある}{秋|あき}'],
    ['ruby on an iteration mark', '人々《ひとびと》', '{人々|ひとびと}'],
    ['an inline note', 'しだ［＃「しだ」に傍点］の', 'しだの'],
    ['a line that is only a note', 'あ\n［＃ここから３字下げ］\nい', 'あ\nい'],
    [
      'a rare character by JIS code',
      '※［＃「てへん＋劣」、第3水準1-84-77］《むし》る',
      '{挘|むし}る',
    ],
    ['a rare character by Unicode', '※［＃「つちよし」、U+20BB7、12-3］田', '𠮷田'],
    ['an unknown rare character', '※［＃「木＋花」、103-1-5］の木', '〓の木'],
    [
      'a note that quotes a rare character',
      'あ［＃「※［＃「つちよし」、U+20BB7］」に傍点］い',
      'あい',
    ],
    ['our markup typed full-width', '｛山｜やま｝', '{山|やま}'],
  ])('converts %s', (_name, body, expected) => {
    expect(tidyText(body)).toBe(expected);
  });

  it('joins a numbered question that wraps under its number', () => {
    const firstLine = '5. Write two sentences about what the fox does when he';
    expect(tidyText(`${firstLine}\n    sees the dog.`)).toBe(`${firstLine} sees the dog.`);
  });

  it('joins hard-wrapped prose and keeps its paragraphs', () => {
    const lines = [
      'The fox went down to the river early in the morning and met Mr.',
      'Heron, who was standing very still in the water near the sand-',
      'bank.',
      '',
      'He said nothing.',
    ];
    expect(tidyText(lines.join('\r\n'))).toBe(`${lines[0]} ${lines[1]}bank.\n\nHe said nothing.`);
  });

  it.each([
    ['clean text with CRLF', '今日は晴れ。\r\n外で遊んだ。'],
    ['kanji without ruby', '山と川。'],
    ['double angle brackets as quotes', 'これは《だいじ》です。'],
    ['short verse', 'the rain falls\non the roof\nall night'],
    [
      'long verse',
      'Down the river, down the river, went the little boat of green\nPast the willows and the meadows where the fox had never been\nOn and on.',
    ],
    [
      'a list',
      'Before you start the long walk up the hill, be sure that you have\na. water\nb. a hat',
    ],
  ])('is not offered for %s', (_name, body) => {
    expect(canTidyText(body)).toBe(false);
  });

  it('leaves text in our own markup alone', () => {
    fc.assert(fc.property(proseArbitrary, (body) => !canTidyText(body)));
  });

  it('never adds a reading that the text did not have', () => {
    const countOf = (text, pattern) => text.match(pattern)?.length ?? 0;
    fc.assert(
      fc.property(
        hostileTextArbitrary,
        (body) => countOf(tidyText(body), /\|/g) <= countOf(body, /[|｜《]/g),
      ),
      { numRuns: 500 },
    );
  });

  it.each(['山', '《', '｜', '［＃', '-', ' ', '\n', 'a '])(
    'returns for a million of %j',
    (piece) => {
      expect(canTidyText(piece.repeat(1_000_000))).toBe(false);
    },
  );
});

describe('tidyTextFields', () => {
  it('takes the title and author of an untitled book from an Aozora file', () => {
    expect(tidyTextFields({ title: '', author: null, body: AOZORA_FILE })).toEqual({
      title: '山の話',
      author: 'よみびとしらず',
      body: '　{山|やま}へ行く。\n\n底本：「山の本」',
    });
  });

  it('drops the legend of a file whose lines have trailing spaces', () => {
    expect(tidyText(AOZORA_FILE.replaceAll('\r', '  \r'))).not.toContain('記号について');
  });

  it('keeps a title that the user typed', () => {
    expect(tidyTextFields({ title: '宿題', author: null, body: AOZORA_FILE }).title).toBe('宿題');
  });
});
