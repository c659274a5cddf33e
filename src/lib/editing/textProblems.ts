import { MISSING_CHARACTER } from './aozora';
import { MARKUP_PATTERN, type TextRange } from '../text/markup';
import { alignToCodePoint } from '../text/truncateText';

// A match is a problem if its last group is set. Valid markup is matched first, to pass over it.
const PROBLEM_PATTERNS = {
  malformedRuby: new RegExp(`${MARKUP_PATTERN.source}|(\\{[^{}\\n]{0,20}\\}?|\\})`, 'gu'),
  missingCharacter: new RegExp(`(${MISSING_CHARACTER})`, 'g'),
};
const CONTEXT_LENGTH = 6;

/** The first occurrence of one kind of problem. */
export interface TextProblem extends TextRange {
  readonly kind: keyof typeof PROBLEM_PATTERNS;
  readonly occurrenceCount: number;
  readonly lineNumber: number;
  readonly excerpt: string;
}

export function findTextProblems(body: string): TextProblem[] {
  return [findProblem(body, 'malformedRuby'), findProblem(body, 'missingCharacter')].filter(
    (problem) => problem !== null,
  );
}

function findProblem(body: string, kind: TextProblem['kind']): TextProblem | null {
  const matches = [...body.matchAll(PROBLEM_PATTERNS[kind])].filter((match) => match.at(-1));
  if (matches.length === 0) return null;
  const start = matches[0].index;
  const end = start + matches[0][0].length;
  const lines = body.slice(0, start).split('\n');
  const contextLength = Math.min(CONTEXT_LENGTH, lines[lines.length - 1].length);
  const excerpt = body.slice(alignToCodePoint(body, start - contextLength), end);
  return { kind, occurrenceCount: matches.length, start, end, lineNumber: lines.length, excerpt };
}
