import { parseMarkup, type MarkupLine, type TextRange } from './markup';
import { normalizeSingleLine, normalizeText } from './normalizeText';
import { findPhraseRanges } from './phraseRanges';
import type {
  BookText,
  Phrase,
  SplitOptions,
  TextLine,
  TextRun,
  TextSegment,
} from '../../types/text';

export interface BookSource extends SplitOptions {
  readonly title: string;
  readonly body: string;
}

interface RunSlice {
  readonly runs: TextRun[];
  readonly sourceStart: number;
  readonly sourceEnd: number;
}

/** Parses a title and body into lines, phrases and ruby. */
export function parseBookText(source: BookSource): BookText {
  const lines: TextLine[] = [];
  const phrases: Phrase[] = [];
  let paragraphIndex = 0;

  function appendLine(line: MarkupLine, ranges: TextRange[], lineOffset: number): void {
    const isBlank = lines.length > 0 && line.baseText.trim() === '';
    const readRunsUntil = createRunReader(line);
    const segments: TextSegment[] = [];

    function appendUnspokenText(end: number): void {
      const { runs } = readRunsUntil(end);
      if (runs.length > 0) segments.push({ phraseIndex: null, runs });
    }

    for (const { start, end } of ranges) {
      appendUnspokenText(start);
      const { runs, sourceStart, sourceEnd } = readRunsUntil(end);
      segments.push({ phraseIndex: phrases.length, runs });
      phrases.push({
        index: phrases.length,
        text: line.baseText.slice(start, end),
        runs,
        paragraphIndex,
        sourceStart: lineOffset + sourceStart,
        sourceEnd: lineOffset + sourceEnd,
      });
    }
    appendUnspokenText(line.baseText.length);
    lines.push({ paragraphIndex: isBlank ? null : paragraphIndex++, segments });
  }

  const title = parseMarkup(normalizeSingleLine(source.title));
  appendLine(title, [{ start: 0, end: title.baseText.length }], 0);

  let lineOffset = 0;
  for (const lineSource of normalizeText(source.body).split('\n')) {
    const line = parseMarkup(lineSource);
    appendLine(line, findPhraseRanges(line, source), lineOffset);
    lineOffset += lineSource.length + 1;
  }
  while (lines[lines.length - 1].paragraphIndex === null) lines.pop();

  return { lines, phrases, paragraphCount: paragraphIndex - 1 };
}

/** A title without its ruby, for lists, metadata and file names. */
export function getPlainTitle(title: string): string {
  return parseMarkup(normalizeSingleLine(title)).baseText;
}

/** Each call of the returned function consumes the line's runs up to a base-text offset. */
function createRunReader(line: MarkupLine): (end: number) => RunSlice {
  let runIndex = 0;
  let offset = 0;
  return (end) => {
    const runs: TextRun[] = [];
    let sourceStart = 0;
    let sourceEnd = 0;
    while (offset < end) {
      const run = line.runs[runIndex];
      const sliceEnd = Math.min(end, run.end);
      if (runs.length === 0) sourceStart = run.sourceStart + (offset - run.start);
      sourceEnd = run.sourceEnd - (run.end - sliceEnd);
      runs.push({ text: line.baseText.slice(offset, sliceEnd), reading: run.reading });
      offset = sliceEnd;
      if (offset === run.end) runIndex++;
    }
    return { runs, sourceStart, sourceEnd };
  };
}
