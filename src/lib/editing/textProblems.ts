import { MISSING_CHARACTER } from './aozora';
import { MARKUP_PATTERN, type TextRange } from '../text/markup';
import { alignToCodePoint } from '../text/truncateText';

// Valid markup is matched first, so that only stray braces reach the later alternatives.
const PROBLEM_PATTERN = new RegExp(
  `${MARKUP_PATTERN.source}|(\\{[^{}\\n]{0,20}\\}?|\\}|${MISSING_CHARACTER})`,
  'gu',
);
const PROBLEM_GROUP = 3;
const CONTEXT_LENGTH = 6;

export interface TextProblem extends TextRange {
  readonly kind: 'malformedRuby' | 'missingCharacter';
  /** How often this kind occurs. The other fields describe its first occurrence. */
  count: number;
  readonly lineNumber: number;
  readonly excerpt: string;
}

/** At most one problem of each kind. */
export function findTextProblems(body: string): TextProblem[] {
  const problems = new Map<TextProblem['kind'], TextProblem>();
  for (const match of body.matchAll(PROBLEM_PATTERN)) {
    if (!match[PROBLEM_GROUP]) continue;
    const kind = match[0] === MISSING_CHARACTER ? 'missingCharacter' : 'malformedRuby';
    const problem = problems.get(kind);
    if (problem) {
      problem.count++;
      continue;
    }
    const lines = body.slice(0, match.index).split('\n');
    const linePrefix = lines[lines.length - 1];
    const context = linePrefix.slice(
      alignToCodePoint(linePrefix, Math.max(0, linePrefix.length - CONTEXT_LENGTH)),
    );
    const end = match.index + match[0].length;
    problems.set(kind, {
      kind,
      count: 1,
      start: match.index,
      end,
      lineNumber: lines.length,
      excerpt: context + match[0],
    });
  }
  return [...problems.values()];
}
