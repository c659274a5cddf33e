import { createTranslator, resolveAppLanguage } from '../../i18n/createTranslator';
import en from '../../i18n/locales/en.json';
import ja from '../../i18n/locales/ja.json';

/** Each key with the names of its placeholders. Japanese has no singular forms. */
function describeKeys(node, path = '') {
  if (typeof node !== 'string')
    return Object.entries(node).flatMap(([key, child]) => describeKeys(child, `${path}.${key}`));
  return path.endsWith('_one') ? [] : [`${path} ${[...new Set(node.match(/{{\w+/g))].sort()}`];
}

describe('locales', () => {
  it('have the same keys and placeholders in both languages', () => {
    expect(describeKeys(ja)).toEqual(describeKeys(en));
  });

  it.each([
    ['system', ['fr', 'ja', 'en'], 'ja'],
    ['system', ['fr'], 'en'],
    ['en', ['ja'], 'en'],
  ])('resolve the setting %s on a %j device to %s', (setting, preferredLanguages, expected) => {
    expect(resolveAppLanguage(setting, preferredLanguages)).toBe(expected);
  });

  it('do not interpret placeholders inside a title', () => {
    expect(
      createTranslator('en').t('home.edit_book', { title: '{{x}} $t(common.ok) $& <b>' }),
    ).toBe('Edit {{x}} $t(common.ok) $& <b>');
  });
});
