import fc from 'fast-check';

const PROSE_PIECES = [
  ...'あいうかきくけこ山川花っゃーッ々、。！？「」『』（）・　 ',
  '……',
  '――',
  'word',
  'Mr. Fox',
  '3.14',
  '１２３',
  'ｶﾞ',
  '𠮷',
  '👨‍👩‍👧',
  '\n',
  '\n\n',
  '{山|やま}',
  '{湖|みずうみ}',
  '{百舌鳥|もず}',
  '{一、二|いち、に}',
  '{/}',
  '{+}',
];
const HOSTILE_PIECES = [
  ...'{}|｜《》※<>&"\'.,，．-=\t\r\0\v\x1B\u0085\u00A0\u200B\u2028\u3099\uFEFF\uFFFF',
  '\uD83D',
  '\uDE00',
  '［＃',
  '］',
  ']]>',
  '<!--',
  '&amp;',
  '{|}',
  '{ | }',
  'U+FFFF',
  '1-99-99',
  '-'.repeat(12),
];

function joinPieces(pieces) {
  return fc
    .array(fc.constantFrom(...pieces), { maxLength: 80, size: 'max' })
    .map((chosen) => chosen.join(''));
}

export const proseArbitrary = joinPieces(PROSE_PIECES);
export const hostileTextArbitrary = joinPieces([...PROSE_PIECES, ...HOSTILE_PIECES]);
export const splitOptionsArbitrary = fc.record({
  splitOnSpace: fc.boolean(),
  splitOnPeriod: fc.boolean(),
});
