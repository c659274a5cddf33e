const CONTEXT_LENGTH = 24;

const LIST_NUMBER = /^\s*\(?(\d{1,3}(\.\d{1,3})*|[A-Za-z]|[ivx]{2,4}|[IVX]{2,4}|[QA問]\d{1,3})$/;
// A multiple-choice label in mid-line: "Circle one: a. cat  b. dog".
const INLINE_LIST_LABEL = /(: [a-z]|(\t| {2})([a-z]|\d{1,2})| [b-e])$/;
// These always lead into the next word.
const LEADING_ABBREVIATION =
  /\b(Mrs?|MRS?|Ms|Mx|Messrs|Mme|Dr|DR|Prof|Rev|Hon|Capt|Col|Gen|Gov|Lt|Sgt|Sen|St|Mt|vs|cf|[Ee]\.g|[Ii]\.e)$/;
// These are also ordinary words ("No."), so they count only before a number.
const NUMBER_ABBREVIATION =
  /\b(nos?|figs?|vols?|ch|sec|ex|pp?|tel|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)$/i;
// These can also end a sentence, which the capital letter that follows shows.
const TRAILING_ABBREVIATION =
  /\b(etc|approx|[ap]\.m|al|ft|oz|lbs?|Jr|Sr|Co|Corp|Inc|Ltd|Bros|Dept|Ave|Rd|Blvd|Ph\.D)$/;
const INITIAL = /(^|[^A-Za-z0-9'’°])[A-Z]$/;
// Not a surname, so the letter before it is not an initial: "It was plan B. The dog woke."
const SENTENCE_OPENER =
  /^\s+(The|This|That|These|Those|There|Then|It|He|She|We|They|You|But|And|What|Why|How|When)\b/;

/** Whether the period run `text[start, end)` ends a sentence. */
export function isSentencePeriod(text: string, start: number, end: number): boolean {
  // NFKC lets one ASCII pattern cover both widths.
  const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start).normalize('NFKC');
  const after = text.slice(end, end + CONTEXT_LENGTH).normalize('NFKC');

  if (/[A-Za-zÀ-ÖØ-öø-ɏ0-9Ａ-Ｚａ-ｚ０-９,;:]/.test(text.charAt(end))) return false;
  if (end - start > 1) return true;
  if (start <= CONTEXT_LENGTH && LIST_NUMBER.test(before)) return false;
  if (INLINE_LIST_LABEL.test(before) && !SENTENCE_OPENER.test(after)) return false;
  if (LEADING_ABBREVIATION.test(before)) return false;
  if (NUMBER_ABBREVIATION.test(before) && /^\s*\d/.test(after)) return false;
  if (TRAILING_ABBREVIATION.test(before)) return !/^\)?\s*[a-z0-9(&ぁ-ん]/.test(after);
  return !isInitial(before, after);
}

function isInitial(before: string, after: string): boolean {
  if (!INITIAL.test(before) || SENTENCE_OPENER.test(after)) return false;
  // A lone "I" is the pronoun, unless another initial stands next to it.
  if (before.endsWith('I')) return /^\s*[A-Z]\./.test(after) || /\b[A-Z]\.\s?I$/.test(before);
  return /^\s*[A-Za-zァ-ヺ・]/.test(after);
}
