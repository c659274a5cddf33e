import { splitGraphemes } from 'unicode-segmenter/grapheme';

// File systems allow 255 bytes; the remainder is for a timestamp, a counter and an extension.
const MAX_NAME_BYTES = 150;
const FALLBACK_NAME = 'book';
// `%` and `#` are legal in file names but break players and share targets that treat paths as URLs.
const UNSAFE_CHARACTERS = /[\\/:*?"<>|%#\p{Cc}\u202A-\u202E\u2066-\u2069]+/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Converts a title's base text to a file name, without an extension, that every platform accepts. */
export function toSafeFileName(title: string): string {
  const encoder = new TextEncoder();
  let name = '';
  for (const grapheme of splitGraphemes(title.replace(UNSAFE_CHARACTERS, '_'))) {
    if (encoder.encode(name + grapheme).length > MAX_NAME_BYTES) break;
    name += grapheme;
  }
  const trimmedName = name.replace(/^[.\s]+|[.\s]+$/g, '') || FALLBACK_NAME;
  return WINDOWS_DEVICE_NAME.test(trimmedName) ? `_${trimmedName}` : trimmedName;
}

/** Appends a counter until the name is unused. File systems may ignore case and normalisation. */
export function toUniqueFileName(name: string, existingNames: readonly string[]): string {
  const toKey = (fileName: string): string => fileName.normalize('NFC').toLowerCase();
  const existingKeys = new Set(existingNames.map(toKey));
  let candidate = name;
  for (let counter = 2; existingKeys.has(toKey(candidate)); counter++)
    candidate = `${name}-${counter}`;
  return candidate;
}
