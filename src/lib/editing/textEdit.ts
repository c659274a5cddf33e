import type { TextRange } from '../text/markup';

/** A changed body and where the cursor belongs in it. */
export interface TextEdit {
  readonly body: string;
  readonly cursorOffset: number;
}

export function replaceRange(body: string, range: TextRange, replacement: string): TextEdit {
  return {
    body: body.slice(0, range.start) + replacement + body.slice(range.end),
    cursorOffset: range.start + replacement.length,
  };
}
