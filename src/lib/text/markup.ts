/** Forces a phrase boundary at its position. */
export const SPLIT_MARK = '{/}';
/** Cancels the phrase boundary at its position. */
export const JOIN_MARK = '{+}';

/** Matches a split mark, a join mark, or ruby with its base (group 1) and reading (group 2). */
export const MARKUP_PATTERN = /\{[/+]\}|\{(?!\s*\|)([^{}|\n]+)\|(?!\s*\})([^{}|\n]+)\}/g;

export interface TextRange {
  readonly start: number;
  /** Exclusive. */
  readonly end: number;
}

/** A run of base text, with its range in the line's base text and in the line's source. */
export interface MarkupRun extends TextRange {
  readonly reading: string | null;
  readonly sourceStart: number;
  readonly sourceEnd: number;
}

export interface MarkupLine {
  /** The line without markup. All offsets refer to it. */
  readonly baseText: string;
  readonly runs: readonly MarkupRun[];
  readonly splitOffsets: readonly number[];
  readonly joinOffsets: ReadonlySet<number>;
}

/** Separates one line's base text from its markup. Malformed markup stays in the base text. */
export function parseMarkup(source: string): MarkupLine {
  const runs: MarkupRun[] = [];
  const splitOffsets: number[] = [];
  const joinOffsets = new Set<number>();
  let baseText = '';
  let sourceOffset = 0;

  function appendRun(text: string, reading: string | null, sourceEnd: number): void {
    if (text !== '') {
      const start = baseText.length;
      runs.push({ start, end: start + text.length, reading, sourceStart: sourceOffset, sourceEnd });
      baseText += text;
    }
    sourceOffset = sourceEnd;
  }

  for (const match of source.matchAll(MARKUP_PATTERN)) {
    const [markup, base = '', reading = ''] = match;
    appendRun(source.slice(sourceOffset, match.index), null, match.index);
    if (markup === SPLIT_MARK) splitOffsets.push(baseText.length);
    if (markup === JOIN_MARK) joinOffsets.add(baseText.length);
    appendRun(base.trim(), reading.trim(), match.index + markup.length);
  }
  appendRun(source.slice(sourceOffset), null, source.length);
  return { baseText, runs, splitOffsets, joinOffsets };
}

export function formatRuby(base: string, reading: string): string {
  return `{${base}|${reading}}`;
}

/** Rewrites plain text and ruby separately. Split and join marks are kept as they are. */
export function mapMarkup(
  source: string,
  mapPlainText: (text: string) => string,
  mapRuby: (base: string, reading: string) => string,
): string {
  let result = '';
  let offset = 0;
  for (const match of source.matchAll(MARKUP_PATTERN)) {
    const [markup, base, reading] = match;
    result +=
      mapPlainText(source.slice(offset, match.index)) + (base ? mapRuby(base, reading) : markup);
    offset = match.index + markup.length;
  }
  return result + mapPlainText(source.slice(offset));
}
