import PhonePluralRules from 'intl-pluralrules/plural-rules';
import { closestLocale, LANGUAGES, LOCALE_TAGS } from '.';
import { CATALOGUES } from './server';
import { CODES } from './tools/catalogueFiles';

test.each([
  [['ru-KZ'], 'ru'],
  [['pt-PT'], 'pt-BR'],
  [['es-MX'], 'es'],
  [['es-419'], 'es'],
  [['de-AT'], 'de'],
  [['fr-CA', 'en-CA'], 'fr'],
  [['uk-UA', 'ru-UA'], 'uk'],
  [['ko-Kore-KR'], 'ko'],
  [['en-AU'], 'en-GB'],
  [['en'], 'en-US'],
  [['kk-KZ', 'ru-RU', 'en-US'], 'ru'],
  [['kok-IN'], 'en-US'],
])('a device set to %j gets %s', (wanted, locale) => expect(closestLocale(wanted)).toBe(locale));

test.each(LOCALE_TAGS)('%s loads its own words and dates, and has each plural form that a phone asks for', (tag) => {
  const { catalogue, dates } = LANGUAGES[tag];
  expect(catalogue()).toEqual(jest.requireActual(`./${tag.split('-')[0]}.json`));
  expect(dates().code).toBe(tag);
  for (const form of new PhonePluralRules(tag).resolvedOptions().pluralCategories) {
    expect(catalogue().ago).toHaveProperty(`days_${form}`);
  }
});

test('mail has the languages of the app, with English first as the default', () => {
  expect(Object.keys(CATALOGUES)).toEqual([...new Set(['en', ...CODES])]);
});

test('starting in one language evaluates no other, and no country names', () => {
  const evaluated = [];
  const modules = [
    ...CODES.flatMap((code) => [`./${code}.json`, `cldr-localenames-full/main/${code}/territories.json`]),
    // date-fns itself loads US English, as its default.
    ...LOCALE_TAGS.filter((tag) => tag !== 'en-US').map((tag) => `date-fns/locale/${tag}`),
  ];
  jest.resetModules();
  for (const name of modules) {
    jest.doMock(name, () => {
      evaluated.push(name);
      return jest.requireActual(name);
    });
  }
  const { i18n, speak } = jest.requireActual('@/store/i18n');
  jest.requireActual('@/helpers/regions');
  speak('pl');
  const format = jest.requireActual('@/helpers/format').createFormat(i18n.t, { locale: 'pl', today: '2027-01-07' });
  expect([format.ago('2027-01-02'), format.day('2027-01-02')]).toEqual(['5 dni temu', '2 sty 2027']);
  expect(evaluated).toEqual(['./pl.json', 'date-fns/locale/pl']);
});
