import { normalizeText } from '../text/normalizeText';

export const XML_DECLARATION = '<?xml version="1.0" encoding="utf-8"?>';

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Makes any string safe as element content or as a double-quoted attribute value. */
export function escapeXml(text: string): string {
  return normalizeText(text).replace(/[&<>"]/g, (character) => ENTITIES[character]);
}

/** Thorium's engine fails on an escaped `<` in metadata, so angle brackets become full-width. */
export function escapeMetadata(text: string): string {
  return escapeXml(text.replace(/</g, '＜').replace(/>/g, '＞'));
}
