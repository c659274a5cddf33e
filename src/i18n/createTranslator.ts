// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';

import { RESOURCES, type Translations } from './resources';
import type { Language } from '../types/project';
import type { Settings } from '../types/settings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

export function resolveAppLanguage(
  setting: Settings['language'],
  preferredLanguages: readonly string[],
): Language {
  if (setting !== 'system') return setting;
  return preferredLanguages.find((code) => code === 'ja' || code === 'en') ?? 'en';
}

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  // The resources are bundled, so this completes synchronously.
  void translator.init({
    lng: language,
    resources: RESOURCES,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return translator;
}
