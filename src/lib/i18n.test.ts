import { LANGUAGES } from '~/model/settings';

import { i18n } from './i18n';

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
const textsOf = language => new Map(flatten(i18n.getResourceBundle(language, 'translation')));
const placeholders = text => [...new Set(text.match(/\{\{\w+\}\}/g))].sort();
const english = textsOf('en');

describe.each(LANGUAGES.filter(language => language !== 'en'))('%s', language => {
  const texts = textsOf(language);

  test('has the same keys and placeholders as English', () => {
    const shape = all =>
      Object.fromEntries([...all].map(([key, text]) => [key, placeholders(text)]));
    expect(shape(texts)).toEqual(shape(english));
  });

  test('leaves nothing empty and no sentence in English', () => {
    const sentence = text =>
      text.replace(/\{\{\w+\}\}|Ski Coach/g, '').match(/\p{L}+/gu)?.length > 1;
    expect(
      [...texts].filter(([key, text]) => !text || (text === english.get(key) && sentence(text))),
    ).toEqual([]);
  });
});

test('plurals are right on an engine without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.isolateModules(() => {
      const { t } = jest.requireActual('./i18n').i18n;
      const turns = lng => [0, 1, 2].map(count => t('run.turns', { lng, count }));
      expect(turns('fr')).toEqual(['0 virage', '1 virage', '2 virages']);
      expect(turns('de')).toEqual(['0 Schwünge', '1 Schwung', '2 Schwünge']);
    });
  } finally {
    Intl.PluralRules = PluralRules;
  }
});
