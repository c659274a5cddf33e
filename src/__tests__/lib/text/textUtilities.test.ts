import { searchProjects } from '../../../lib/project/search';
import { detectLanguage } from '../../../lib/text/language';
import { toSafeFileName, toUniqueFileName } from '../../../lib/text/safeFileName';
import { countCharacters, countMorae, countWords } from '../../../lib/text/textCounts';
import { parseBody } from '../../support/text';

describe('toSafeFileName', () => {
  it.each([
    ['Q&A <1/2> 100%', 'Q&A _1_2_ 100_'],
    ['../../etc', '_.._etc'],
    ['ごん狐 🦊', 'ごん狐 🦊'],
    ['...', 'book'],
    ['CON', '_CON'],
  ])('turns %s into %s', (title, expected) => {
    expect(toSafeFileName(title)).toBe(expected);
  });

  it('shortens a long title between graphemes', () => {
    expect(toSafeFileName('👨‍👩‍👧'.repeat(300))).toBe('👨‍👩‍👧'.repeat(8));
  });
});

describe('toUniqueFileName', () => {
  it('avoids names that differ only by case or normalisation', () => {
    expect(toUniqueFileName('がA', ['か\u3099a', 'がA-2'])).toBe('がA-3');
  });
});

describe('detectLanguage', () => {
  it.each([
    ['iPad で本を読みます。', 'ja'],
    ['The word 山 means mountain.', 'en'],
    ['{I|アイ} {like|ライク} {cats|キャッツ}.', 'en'],
  ])('takes %s as %s', (body, expected) => {
    expect(detectLanguage({ title: '', body })).toBe(expected);
  });
});

describe('text counts', () => {
  it('counts characters without punctuation or spaces', () => {
    expect(countCharacters('「𠮷田さん、　コーヒー！」')).toBe(8);
  });

  it('counts contractions, hyphenated words and numbers as one word each', () => {
    expect(countWords("Don't pay $1,000.50 for a sand-bank--ever!")).toBe(7);
  });

  it('counts morae from the ruby', () => {
    expect(countMorae(parseBody('{今日|きょう}はチョコクッキー。').phrases[1])).toBe(9);
  });

  it('gives no mora count for a kanji without ruby', () => {
    expect(countMorae(parseBody('{山|やま}と川。').phrases[1])).toBeNull();
  });
});

describe('searchProjects', () => {
  const projects = [
    { title: '{狐|きつね}の話', author: null },
    { title: 'The Boat', author: 'Class 2' },
  ];

  it.each([
    ['狐の', 0],
    ['キツネ', 0],
    ['ｂｏａｔ', 1],
    ['class2', 1],
  ])('finds a book by %s', (query, index) => {
    expect(searchProjects(projects, query)).toEqual([projects[index]]);
  });
});
