import { splitGraphemes } from 'unicode-segmenter/grapheme';

import fontAdvances from './fontAdvances.json';
import type { Language } from '../../types/project';

/** `fallback` glyphs are in neither bundled font, so each is centred in a cell of its own. */
export type GlyphFont = 'latin' | 'japanese' | 'fallback';

/** How a glyph is drawn in vertical writing. React Native cannot ask a font for its `vert` forms. */
export type VerticalForm = 'upright' | 'rotated' | 'mirrored' | 'stop' | 'smallKana';

export interface Glyph {
  /** One grapheme. */
  readonly text: string;
  readonly font: GlyphFont;
  /** In ems, along the line, in either direction. */
  readonly advance: number;
  readonly verticalForm: VerticalForm;
  readonly isSpace: boolean;
}

const ADVANCES = {
  latin: createAdvanceMap(fontAdvances.latin),
  latinBold: createAdvanceMap(fontAdvances.latinBold),
  japanese: createAdvanceMap(fontAdvances.japanese),
};

// Text made only of these characters has one grapheme per code unit, and skips segmentation.
const COMPLEX_CHARACTER =
  /[^\t -\u02FF\u2010-\u2027\u3000-\u3029\u3041-\u3096\u309B-\u30FF\u4E00-\u9FFF\uFF01-\uFF9D]/;
const JAPANESE_CHARACTER = /^[\u3000-\u30FF\u4E00-\u9FFF\uF900-\uFAFF\uFF01-\uFFEF]$/;
const HALF_WIDTH_KANA = /^[\uFF61-\uFF9F]+$/;
const EMOJI = /[\p{Emoji_Presentation}\uFE0F]/u;
const EMOJI_ADVANCE = 1.3;
// Both fonts have these; Japanese text takes the full-width glyph.
const SHARED_PUNCTUATION = /[‐―‘’“”…†‡‰′″§°±¶×÷←-↓∞√≠]/;

// After Unicode's Vertical_Orientation property (UAX #50) and JLReq.
const STOPS = /^[、。，．]/;
const SMALL_KANA = /^[ぁぃぅぇぉっゃゅょゎゕゖァィゥェォッャュョヮヵヶㇰ-ㇿ]/;
const MIRRORED_FORMS = /^[ー〜～〰]/;
const ROTATED_FULL_WIDTH = /^[〈-】〔-〛〝-〟゠（）－：＜＝＞［］＿｛｜｝｟｠￣\uFF61-\uFFDF]/;
const UPRIGHT =
  /^[§±×÷‖†‡‰※‼⁂⁇-⁉⁑\u2100-\u218F∞∴∵\u2460-\u24FF\u25A0-\u2767\u2776-\u2793\u2E80-\uFAFF\uFE10-\u{10FFFF}]|[\p{Emoji_Presentation}\uFE0F]/u;

/** Converts text to glyphs. Equal graphemes share one object, which keeps a novel's layout small. */
export class GlyphTable {
  // Simple text is looked up by code unit, which allocates no string per character.
  private readonly glyphs = new Map<string | number, Glyph>();

  constructor(
    private readonly language: Language,
    private readonly isBold: boolean,
  ) {}

  appendGlyphs(text: string, target: Glyph[]): Glyph[] {
    if (COMPLEX_CHARACTER.test(text)) {
      for (const grapheme of splitGraphemes(text))
        target.push(this.glyphs.get(grapheme) ?? this.addGlyph(grapheme, grapheme));
      return target;
    }
    for (let index = 0; index < text.length; index++) {
      const codeUnit = text.charCodeAt(index);
      target.push(this.glyphs.get(codeUnit) ?? this.addGlyph(codeUnit, text[index]));
    }
    return target;
  }

  private addGlyph(key: string | number, text: string): Glyph {
    const { font, advance } = this.measureGrapheme(text);
    const verticalForm = font === 'latin' || advance < 1 ? 'rotated' : getVerticalForm(text);
    const glyph = { text, font, advance, verticalForm, isSpace: text.trim() === '' };
    this.glyphs.set(key, glyph);
    return glyph;
  }

  private measureGrapheme(text: string): Pick<Glyph, 'font' | 'advance'> {
    if (HALF_WIDTH_KANA.test(text))
      return { font: 'japanese', advance: Math.min(1, text.length / 2) };
    if (JAPANESE_CHARACTER.test(text)) return { font: 'japanese', advance: 1 };
    const latinAdvance = (this.isBold ? ADVANCES.latinBold : ADVANCES.latin).get(text);
    const prefersJapanese = this.language === 'ja' && SHARED_PUNCTUATION.test(text);
    if (latinAdvance !== undefined && !prefersJapanese)
      return { font: 'latin', advance: latinAdvance };
    if (EMOJI.test(text)) return { font: 'fallback', advance: EMOJI_ADVANCE };
    return { font: ADVANCES.japanese.get(text) === 1 ? 'japanese' : 'fallback', advance: 1 };
  }
}

function getVerticalForm(text: string): VerticalForm {
  if (STOPS.test(text)) return 'stop';
  if (SMALL_KANA.test(text)) return 'smallKana';
  if (MIRRORED_FORMS.test(text)) return 'mirrored';
  return UPRIGHT.test(text) && !ROTATED_FULL_WIDTH.test(text) ? 'upright' : 'rotated';
}

function createAdvanceMap(charactersByAdvance: Record<string, string>): Map<string, number> {
  return new Map(
    Object.entries(charactersByAdvance).flatMap(([advance, characters]) =>
      Array.from(characters, (character): [string, number] => [character, Number(advance) / 1000]),
    ),
  );
}
