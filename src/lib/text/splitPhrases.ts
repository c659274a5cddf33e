import { parseBookText } from './parseBookText';
import type { Phrase, SplitOptions } from '../../types/text';

/** Returns the body's phrases in order. Their indices start at 1, after the title's. */
export function splitPhrases(body: string, options: SplitOptions): Phrase[] {
  return parseBookText({ ...options, title: '', body }).phrases.slice(1);
}
