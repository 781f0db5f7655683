import type { Locale as DateLocale } from 'date-fns';
import type english from './en.json';

export type Catalogue = typeof english;

/** What a language needs. The loaders are functions, so that only the chosen language is ever evaluated. */
interface Language {
  /** Its name in itself. */
  name: string;
  /** The letters that have a place of their own in a list of names. */
  alphabet: string;
  /** A date-fns pattern for a day without its year. */
  dayAndMonth: string;
  catalogue(): Catalogue;
  dates(): DateLocale;
  countries(): { localeDisplayNames: { territories: Record<string, string> } };
}

const ENGLISH = {
  alphabet: 'abcdefghijklmnopqrstuvwxyz',
  catalogue: () => require('./en.json'),
  countries: () => require('cldr-localenames-full/main/en/territories.json').main.en,
} satisfies Partial<Language>;

export const LOCALE_TAGS = ['en-US', 'en-GB', 'ru'] as const;
export type LocaleTag = (typeof LOCALE_TAGS)[number];

export const LANGUAGES: Record<LocaleTag, Language> = {
  'en-US': {
    ...ENGLISH,
    name: 'English (US)',
    dayAndMonth: 'MMM d',
    dates: () => require('date-fns/locale/en-US').enUS,
  },
  'en-GB': {
    ...ENGLISH,
    name: 'English (UK)',
    dayAndMonth: 'd MMM',
    dates: () => require('date-fns/locale/en-GB').enGB,
  },
  ru: {
    name: 'Русский',
    alphabet: 'абвгдежзийклмнопрстуфхцчшщъыьэюя',
    dayAndMonth: 'd MMM',
    catalogue: () => require('./ru.json'),
    dates: () => require('date-fns/locale/ru').ru,
    countries: () => require('cldr-localenames-full/main/ru/territories.json').main.ru,
  },
};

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
