export interface SplitOptions {
  readonly splitOnSpace: boolean;
  readonly splitOnPeriod: boolean;
}

/** Plain text, or one ruby group when `reading` is set. */
export interface TextRun {
  readonly text: string;
  readonly reading: string | null;
}

/** One phrase, or the unspoken text between phrases when `phraseIndex` is null. */
export interface TextSegment {
  readonly phraseIndex: number | null;
  readonly runs: readonly TextRun[];
}

/** One source line. An empty line has no segments. */
export interface TextLine {
  /** 0 for the title, n for the body's nth non-blank line, null for a blank line. */
  readonly paragraphIndex: number | null;
  readonly segments: readonly TextSegment[];
}

export interface Phrase {
  /** 0 is the title. */
  readonly index: number;
  /** Base text, trimmed, without ruby. */
  readonly text: string;
  readonly runs: readonly TextRun[];
  readonly paragraphIndex: number;
  /** Range in `normalizeText(body)`, markup included. For the title, the range in the title. */
  readonly sourceStart: number;
  readonly sourceEnd: number;
}

/** The parsed title and body: the one structure that the page and every writer read. */
export interface BookText {
  /** `lines[0]` is the title. Trailing blank lines are dropped. */
  readonly lines: readonly TextLine[];
  readonly phrases: readonly Phrase[];
  /** Number of non-blank body lines. */
  readonly paragraphCount: number;
}
