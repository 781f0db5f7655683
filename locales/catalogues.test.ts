import { closestLocale, LANGUAGES, LOCALE_TAGS } from '.';

const entries = (node, path = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : entries(value, `${path}${key}.`)
  );
const placeholders = (text) => (text.match(/{{\w+}}/g) ?? []).sort();

test.each(LOCALE_TAGS)('%s has every key, plural form and placeholder', (locale) => {
  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
  const expected = entries(LANGUAGES['en-US'].catalogue())
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, text]) =>
      (key.endsWith('_other') ? pluralCategories.map((form) => key.replace(/other$/, form)) : [key]).map((name) => [
        name,
        placeholders(text),
      ])
    );
  const actual = entries(LANGUAGES[locale].catalogue()).map(([key, text]) => [key, placeholders(text)]);
  expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));
});

test.each([
  [['ru-KZ'], 'ru'],
  [['en-AU'], 'en-GB'],
  [['en'], 'en-US'],
  [['kk-KZ', 'ru-RU', 'en-US'], 'ru'],
  [['xx'], 'en-US'],
])('a device set to %j gets %s', (wanted, locale) => expect(closestLocale(wanted)).toBe(locale));
