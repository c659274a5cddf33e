import type { Translations } from '../i18n/resources';

/** Every error code has a message under `errors` in the locale files. */
export type ErrorCode = keyof Translations['errors'];
