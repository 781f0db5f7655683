import type { Locale as DateLocale } from 'date-fns';
import type english from './en.json';

export type Catalogue = typeof english;

/** What a language needs. The loaders are functions, so that only the chosen language is ever evaluated. */
interface Language {
  /** Its name in itself. */
  name: string;
  /** The letters that come first in a list of names, each with a place of its own. */
  alphabet: string;
  /** date-fns patterns for a day with its year, and without. */
  wholeDay: string;
  dayAndMonth: string;
  yearAlone: string;
  /** What stands between the ends of a range, and between the items of a list. */
  rangeMark: string;
  listMark: string;
  catalogue(): Catalogue;
  dates(): DateLocale;
  countries(): { localeDisplayNames: { territories: Record<string, string> } };
}

const USUAL = {
  alphabet: 'abcdefghijklmnopqrstuvwxyz',
  wholeDay: 'PP',
  dayAndMonth: 'd MMM',
  yearAlone: 'y',
  rangeMark: ' – ',
  listMark: ', ',
} satisfies Partial<Language>;

const ENGLISH = {
  ...USUAL,
  catalogue: () => require('./en.json'),
  countries: () => require('cldr-localenames-full/main/en/territories.json').main.en,
} satisfies Partial<Language>;

/** In the order that the language setting lists them. */
const SPOKEN = {
  de: {
    ...USUAL,
    name: 'Deutsch',
    dayAndMonth: 'd. MMM',
    catalogue: () => require('./de.json'),
    dates: () => require('date-fns/locale/de').de,
    countries: () => require('cldr-localenames-full/main/de/territories.json').main.de,
  },
  'en-US': {
    ...ENGLISH,
    name: 'English (US)',
    dayAndMonth: 'MMM d',
    dates: () => require('date-fns/locale/en-US').enUS,
  },
  'en-GB': {
    ...ENGLISH,
    name: 'English (UK)',
    dates: () => require('date-fns/locale/en-GB').enGB,
  },
  es: {
    ...USUAL,
    name: 'Español',
    alphabet: 'abcdefghijklmnñopqrstuvwxyz',
    catalogue: () => require('./es.json'),
    dates: () => require('date-fns/locale/es').es,
    countries: () => require('cldr-localenames-full/main/es/territories.json').main.es,
  },
  fr: {
    ...USUAL,
    name: 'Français',
    catalogue: () => require('./fr.json'),
    dates: () => require('date-fns/locale/fr').fr,
    countries: () => require('cldr-localenames-full/main/fr/territories.json').main.fr,
  },
  it: {
    ...USUAL,
    name: 'Italiano',
    catalogue: () => require('./it.json'),
    dates: () => require('date-fns/locale/it').it,
    countries: () => require('cldr-localenames-full/main/it/territories.json').main.it,
  },
  pl: {
    ...USUAL,
    name: 'Polski',
    alphabet: 'aąbcćdeęfghijklłmnńoópqrsśtuvwxyzźż',
    catalogue: () => require('./pl.json'),
    dates: () => require('date-fns/locale/pl').pl,
    countries: () => require('cldr-localenames-full/main/pl/territories.json').main.pl,
  },
  'pt-BR': {
    ...USUAL,
    name: 'Português (Brasil)',
    catalogue: () => require('./pt.json'),
    dates: () => require('date-fns/locale/pt-BR').ptBR,
    countries: () => require('cldr-localenames-full/main/pt/territories.json').main.pt,
  },
  tr: {
    ...USUAL,
    name: 'Türkçe',
    alphabet: 'abcçdefgğhıijklmnoöpqrsştuüvwxyz',
    catalogue: () => require('./tr.json'),
    dates: () => require('date-fns/locale/tr').tr,
    countries: () => require('cldr-localenames-full/main/tr/territories.json').main.tr,
  },
  ru: {
    ...USUAL,
    name: 'Русский',
    alphabet: 'абвгдежзийклмнопрстуфхцчшщъыьэюя',
    catalogue: () => require('./ru.json'),
    dates: () => require('date-fns/locale/ru').ru,
    countries: () => require('cldr-localenames-full/main/ru/territories.json').main.ru,
  },
  uk: {
    ...USUAL,
    name: 'Українська',
    // With ъ, ы and э, so that a name spelled in Russian keeps its place.
    alphabet: 'абвгґдеєжзиіїйклмнопрстуфхцчшщъыьэюя',
    catalogue: () => require('./uk.json'),
    dates: () => require('date-fns/locale/uk').uk,
    countries: () => require('cldr-localenames-full/main/uk/territories.json').main.uk,
  },
  ja: {
    ...USUAL,
    name: '日本語',
    wholeDay: 'PPP',
    dayAndMonth: 'M月d日',
    yearAlone: 'y年',
    rangeMark: '〜',
    listMark: '、',
    catalogue: () => require('./ja.json'),
    dates: () => require('date-fns/locale/ja').ja,
    countries: () => require('cldr-localenames-full/main/ja/territories.json').main.ja,
  },
  ko: {
    ...USUAL,
    name: '한국어',
    // The consonants that a syllable can start with, in the form that it comes apart into.
    alphabet: 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ'.normalize('NFKD'),
    wholeDay: 'PPP',
    dayAndMonth: 'M월 d일',
    yearAlone: 'y년',
    rangeMark: ' ~ ',
    catalogue: () => require('./ko.json'),
    dates: () => require('date-fns/locale/ko').ko,
    countries: () => require('cldr-localenames-full/main/ko/territories.json').main.ko,
  },
} satisfies Record<string, Language>;

export type LocaleTag = keyof typeof SPOKEN;
export const LANGUAGES: Record<LocaleTag, Language> = SPOKEN;
export const LOCALE_TAGS = Object.keys(SPOKEN) as LocaleTag[];

/** English writes the month first in these regions, and the day first everywhere else. */
const MONTH_FIRST_ENGLISH = /^en(-(US|CA|PH)\b|$)/;

/** The first of the wanted languages that the app speaks. */
export function closestLocale(wanted: string[]): LocaleTag {
  const candidates = wanted.map((tag) => {
    if (/^en\b/.test(tag)) return MONTH_FIRST_ENGLISH.test(tag) ? 'en-US' : 'en-GB';
    return LOCALE_TAGS.find((ours) => ours.split('-')[0] === tag.split('-')[0]);
  });
  return candidates.find(Boolean) ?? 'en-US';
}
