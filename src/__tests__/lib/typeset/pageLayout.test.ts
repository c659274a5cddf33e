import fc from 'fast-check';

import { DEFAULT_COMFORT } from '../../../config/defaults';
import { findScrollTarget, ReadingPosition } from '../../../lib/typeset/autoScroll';
import { GlyphTable } from '../../../lib/typeset/glyphs';
import { getLineMetrics } from '../../../lib/typeset/lineMetrics';
import { layOutLine } from '../../../lib/typeset/linePieces';
import { layOutPage } from '../../../lib/typeset/pageLayout';
import { shapeText } from '../../../lib/typeset/shapeText';
import { hostileTextArbitrary, proseArbitrary } from '../../support/arbitraries';
import { parseBody } from '../../support/text';

const TOLERANCE = 1e-5;

function layOut(body, lineLength, { comfort = {}, media = [], direction = 'vertical' } = {}) {
  const metrics = getLineMetrics({ ...DEFAULT_COMFORT, ...comfort });
  return layOutPage(shapeText(parseBody(body), 'ja'), media, {
    direction,
    metrics,
    lineLength,
    viewportBlockSize: 4 * metrics.pitch,
  });
}

/** By line: the runs of one layer, with offsets from the start of the line. */
function listRuns(layout, layer) {
  return layout.blocks.map((block) =>
    layOutLine(layout, block).flatMap((piece) =>
      piece.runs
        .filter((run) => run.layer === layer)
        .map((run) => ({
          ...run,
          text: run.glyphs.map((glyph) => glyph.text).join(''),
          start: piece.inlineOffset + run.inlineOffset,
        })),
    ),
  );
}

function listLines(layout, layer = 'base') {
  return listRuns(layout, layer)
    .slice(1)
    .map((runs) => runs.map((run) => run.text).join(''));
}

const lineLengthArbitrary = fc.integer({ min: 30, max: 300 }).map((tenths) => tenths / 10);
const comfortArbitrary = fc.record({
  letterSpacing: fc.constantFrom('normal', 'widest'),
  rubyDisplay: fc.constantFrom('shown', 'large'),
});

describe('line breaking', () => {
  it.each([
    ['a stop', 'あいうえお。か', ['あいうえ', 'お。か']],
    ['a small kana', 'あいうえきゃく', ['あいうえ', 'きゃく']],
    ['an opening bracket', 'あいうえ「お」', ['あいうえ', '「お」']],
    ['a double ellipsis', 'あいうえ……お', ['あいうえ', '……お']],
    ['a full-width number', 'あいう３．１４', ['あいう', '３．１４']],
    ['a ruby group', 'あいうえ{小川|おがわ}', ['あいうえ', '小川']],
    ['English words', 'the quick brown fox', ['the quick ', 'brown fox']],
    ['text with word spaces', 'ある　ひの　ことです', ['ある　ひの　', 'ことです']],
    ['blank lines and indents', '　あ\n\nい', ['　あ', '', 'い']],
  ])('handles %s', (_name, body, expected) => {
    expect(listLines(layOut(body, 5))).toEqual(expected);
  });

  it.each(['base', 'ruby'])('places every %s grapheme exactly once, in order', (layer) => {
    fc.assert(
      fc.property(
        hostileTextArbitrary,
        lineLengthArbitrary,
        comfortArbitrary,
        (body, lineLength, comfort) => {
          const runs = parseBody(body)
            .lines.slice(1)
            .flatMap((line) => line.segments.flatMap((segment) => segment.runs));
          const expected = runs
            .map((run) => (layer === 'base' ? run.text : (run.reading ?? '')))
            .join('');
          expect(listLines(layOut(body, lineLength, { comfort }), layer).join('')).toBe(expected);
        },
      ),
    );
  });

  it.each(['base', 'ruby'])('lets no %s glyph overflow its line or overlap another', (layer) => {
    fc.assert(
      fc.property(
        hostileTextArbitrary,
        lineLengthArbitrary,
        comfortArbitrary,
        (body, lineLength, comfort) => {
          for (const lineRuns of listRuns(layOut(body, lineLength, { comfort }), layer)) {
            const runs = lineRuns.filter((run) => run.text.trim() !== '');
            runs.forEach((run, index) =>
              expect(run.start + run.inlineSize).toBeLessThanOrEqual(
                (runs[index + 1]?.start ?? lineLength) + TOLERANCE,
              ),
            );
          }
        },
      ),
    );
  });

  it('breaks at a prohibited position only on a line that has no other', () => {
    const isProhibited = (before, after) =>
      /^[、。！？」』）・々ーっゃッ.\s]/.test(after.text) || /^[「『（]/.test(before.text);
    fc.assert(
      fc.property(proseArbitrary, lineLengthArbitrary, (body, lineLength) => {
        const { blocks, text } = layOut(body, lineLength);
        const paragraphEnds = text.paragraphs.map((paragraph) => paragraph.end);
        for (const { start, end } of blocks.filter((block) => !paragraphEnds.includes(block.end))) {
          const prohibitions = text.glyphs
            .slice(start, end)
            .map((glyph, offset) => isProhibited(glyph, text.glyphs[start + offset + 1]));
          expect(prohibitions.at(-1)).toBe(prohibitions.every(Boolean));
        }
      }),
      { numRuns: 300 },
    );
  });
});

describe('glyph runs', () => {
  it.each([
    ['horizontal', '「きょう。」', ['「きょう。」']],
    ['horizontal', 'あｶいAB😀う', ['あ', 'ｶ', 'い', 'AB', '😀', 'う']],
    ['vertical', '「きょうは。」', ['「', 'き', 'ょ', 'うは', '。', '」']],
  ])('divides the %s line %s', (direction, body, expected) => {
    const runs = listRuns(layOut(body, 20, { direction }), 'base')[1];
    expect(runs.map((run) => run.text)).toEqual(expected);
  });
});

describe('ruby', () => {
  const listCenters = (body, layer) =>
    listRuns(layOut(body, 20), layer)[1].map((run) => run.start + run.inlineSize / 2);

  it('is centred on a single character', () => {
    expect(listCenters('{子|こ}', 'ruby')).toEqual([0.5]);
  });

  it('is spread over a longer base, with end gaps half the inner ones', () => {
    expect(listCenters('{百舌鳥|もず}', 'ruby')).toEqual([0.75, 2.25]);
  });

  it('widens a shorter base', () => {
    expect(listCenters('{湖|みずうみ}へ', 'base')).toEqual([1, 2.5]);
  });

  it('does not change the line pitch', () => {
    expect(new Set(layOut('{山|やま}\nかわ', 20).blocks.map((block) => block.blockSize)).size).toBe(
      1,
    );
  });

  it('can be hidden', () => {
    expect(
      listLines(layOut('{湖|みずうみ}', 20, { comfort: { rubyDisplay: 'hidden' } }), 'ruby'),
    ).toEqual(['']);
  });
});

describe('vertical forms', () => {
  it.each([
    ['upright', '漢あＡ１＋×！？①𠮷😀'],
    ['rotated', 'A1…―＝－＜＞「」『』（）：ｱ'],
    ['mirrored', 'ー〜'],
    ['stop', '、。'],
    ['smallKana', 'っゃァ'],
  ])('draws as %s: %s', (form, characters) => {
    const glyphs = new GlyphTable('ja', false).appendGlyphs(characters, []);
    expect(glyphs.filter((glyph) => glyph.verticalForm !== form)).toEqual([]);
  });
});

describe('media', () => {
  it('stands before its paragraph, counting only non-blank lines', () => {
    const item = { paragraphIndex: 2, width: 4, height: 3 };
    expect(layOut('あ\n\nい', 10, { media: [item] }).blocks.map((block) => block.media)).toEqual([
      null,
      null,
      null,
      item,
      null,
    ]);
  });
});

describe('auto-scroll', () => {
  // One phrase on each line, and four lines in view.
  const body = 'あいうえ。'.repeat(1000);
  const layout = layOut(body, 5);

  it('stays while the phrase and the start of the next are in view', () => {
    expect(findScrollTarget(layout, 2, 0)).toBeNull();
  });

  it('moves a whole view once the next phrase is out of it', () => {
    expect(findScrollTarget(layout, 3, 0)).toBe(3);
  });

  it('goes back to a phrase before the view', () => {
    expect(findScrollTarget(layout, 500, layout.blocks[900].blockOffset)).toBe(500);
  });

  it('shows the beginning of a phrase that is larger than the view', () => {
    expect(findScrollTarget(layOut('あ'.repeat(100), 5), 1, 20)).toBe(1);
  });

  it('keeps the position through a change of line length', () => {
    const position = new ReadingPosition();
    position.recordScroll(layout, layout.blocks[601].blockOffset);
    expect(position.findInitialBlock(layOut(body, 10), undefined)).toBe(301);
  });
});
