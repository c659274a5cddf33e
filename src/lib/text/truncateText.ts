/** The largest offset up to `offset` that is not inside a surrogate pair. */
export function alignToCodePoint(text: string, offset: number): number {
  return /[\uDC00-\uDFFF]/.test(text.charAt(offset)) ? offset - 1 : offset;
}

/** The default length suits text that a message quotes. */
export function truncateText(text: string, maxLength = 40): string {
  return text.length <= maxLength ? text : `${text.slice(0, alignToCodePoint(text, maxLength))}…`;
}
