import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import fc from 'fast-check';

import { createBookModel } from '../../../lib/book/bookModel';
import { formatRoundedClockValue } from '../../../lib/book/clockValues';
import { listDaisyFiles } from '../../../lib/daisy/daisyFiles';
import { listEpubFiles } from '../../../lib/epub/epubFiles';
import { hostileTextArbitrary } from '../../support/arbitraries';
import { parseBody } from '../../support/text';

const IMAGE = {
  kind: 'image',
  localPath: 'id/media/a.png',
  posterPath: null,
  mimeType: 'image/png',
  paragraphIndex: 1,
  order: 0,
  description: '',
};
const ILLEGAL_XML_CHARACTER = /[^\t\n\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/u;

function createBook({ media = [], publisher = '', ...content } = {}) {
  const project = {
    id: 'id',
    title: '{山|やま}の本',
    author: null,
    body: '{小川|おがわ}へ。いく。',
    direction: 'horizontal',
    language: null,
    ...content,
  };
  const text = parseBody(project.body, { title: project.title });
  const audio = text.phrases.map(() => ({ path: 'clip.mp3', durationMs: 1297 }));
  return createBookModel(
    { project, text, media },
    { audio, publisher, builtAt: new Date(2027, 0, 8) },
  );
}

const findText = (files, name) => files.find((file) => file.name.endsWith(name)).text;
const readDaisyFile = (name, content, layout = 'single') =>
  findText(listDaisyFiles(createBook(content), layout), name);
const readPackage = (content) => findText(listEpubFiles(createBook(content)), 'package.opf');

describe('DAISY 2.02', () => {
  it('has one SMIL file by default', () => {
    expect(listDaisyFiles(createBook(), 'single').map((file) => file.name)).toEqual([
      'ncc.html',
      'content.html',
      'style.css',
      'p00000.mp3',
      'p00001.mp3',
      'p00002.mp3',
      'p00000.smil',
    ]);
  });

  it('links every SMIL file from the NCC in the per-phrase layout', () => {
    expect(readDaisyFile('ncc.html', {}, 'perPhrase').match(/p\d+\.smil/g)).toEqual([
      'p00000.smil',
      'p00001.smil',
      'p00002.smil',
    ]);
  });

  it.each([
    ['dc:title', {}, '山の本'],
    ['dc:title', { title: 'Q&A <1/2>' }, 'Q&amp;A ＜1/2＞'],
    ['dc:creator', {}, '作者不明'],
    ['dc:publisher', {}, 'Koeori'],
    ['dc:language', { language: 'en' }, 'en'],
    ['dc:date', {}, '2027-01-08'],
    ['ncc:totalTime', {}, '00:00:04'],
    ['ncc:files', {}, '7'],
  ])('writes %s for %j', (name, content, expected) => {
    expect(readDaisyFile('ncc.html', content)).toContain(
      `<meta name="${name}" content="${expected}" />`,
    );
  });

  it('writes ruby with its fallback brackets', () => {
    expect(readDaisyFile('content.html')).toContain(
      '<ruby><rb>小川</rb><rp>（</rp><rt>おがわ</rt><rp>）</rp></ruby>',
    );
  });

  it('puts an image, with its description, before its paragraph', () => {
    const content = {
      body: 'あ\n\nい',
      media: [{ ...IMAGE, paragraphIndex: 2, description: '"川"' }],
    };
    expect(readDaisyFile('content.html', content)).toContain(
      '<img src="media1.png" alt="&quot;川&quot;" /></div>\n<p><span id="p00002">い',
    );
  });

  it('declares vertical writing for old and new players', () => {
    expect(readDaisyFile('style.css', { direction: 'vertical' })).toMatch(
      /writing-mode: tb-rl;[^}]* writing-mode: vertical-rl;/,
    );
  });

  it('rounds a total time up into the next hour', () => {
    expect(formatRoundedClockValue(25 * 3_600_000 - 400)).toBe('25:00:00');
  });
});

describe('EPUB 3', () => {
  it('turns the pages of a vertical book from right to left', () => {
    expect(readPackage({ direction: 'vertical' })).toContain('page-progression-direction="rtl"');
  });

  it.each([
    ['', false],
    ['A river', true],
  ])('claims alternative text for the description %j: %s', (description, expected) => {
    expect(readPackage({ media: [{ ...IMAGE, description }] }).includes('alternativeText')).toBe(
      expected,
    );
  });
});

it('writes well-formed XML for any text', () => {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  fc.assert(
    fc.property(hostileTextArbitrary, hostileTextArbitrary, (body, name) => {
      const book = createBook({
        body,
        title: name,
        author: name,
        publisher: name,
        media: [{ ...IMAGE, description: name }],
      });
      for (const file of [...listDaisyFiles(book, 'single'), ...listEpubFiles(book)].filter(
        ({ text }) => text?.startsWith('<?xml'),
      )) {
        expect(file.text).not.toMatch(ILLEGAL_XML_CHARACTER);
        expect(() => parser.parseFromString(file.text, 'text/xml')).not.toThrow();
      }
    }),
  );
});
