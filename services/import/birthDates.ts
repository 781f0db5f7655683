import { DATE_ORDERS, type DateOrder } from '@/constants/import';
import { closestLocale } from '@/locales';
import { birthDate } from '@/schemas/values';
import { isPlausible, spellingOf, type DateParts, type Spelling } from './dateSpelling';

export interface DateChoice {
  order: DateOrder;
  /** `unneeded`: no value in the column depends on the order, so there is nothing to ask. */
  source: 'values' | 'language' | 'unneeded';
}

/** What programs write for an unknown year: Square 0000, Apple 1604, spreadsheets their first year. */
const UNKNOWN_YEARS = ['0000', '0001', '1604', '1900', '1904'];
/** What databases write for an unknown date. */
const UNKNOWN_DAYS = ['0001-01-01', '1900-01-01', '1904-01-01'];

function partsOf(spelling: Spelling | undefined, order: DateOrder): DateParts | undefined {
  return Array.isArray(spelling) ? spelling : (spelling?.[order] ?? spelling?.monthFirst);
}

function bornIn(year: string | undefined, thisYear: number): string | undefined {
  if (!year || UNKNOWN_YEARS.includes(year)) return undefined;
  if (year.length === 2) return String(thisYear - 1 - ((thisYear - 1 - Number(year)) % 100));
  // A spreadsheet adds the current year to a day and month typed alone.
  return year.length === 4 && Number(year) >= thisYear ? undefined : year;
}

/** Gives `YYYY-MM-DD`, `--MM-DD`, or nothing for what is no birth date. */
export function readBirthDate(written: string, order: DateOrder, today: string): string | undefined {
  const parts = partsOf(spellingOf(written), order);
  if (!parts) return undefined;
  const [year, month, day] = parts;
  const monthAndDay = [month, day].map((part) => String(part).padStart(2, '0')).join('-');
  if (UNKNOWN_DAYS.includes(`${year}-${monthAndDay}`)) return undefined;
  return birthDate.safeParse(`${bornIn(year, parseInt(today, 10)) ?? '-'}-${monthAndDay}`).data;
}

function ordersOfLanguage(locale: string): DateOrder[] {
  if (/^(ja|ko)\b/.test(locale)) return ['yearFirst', 'monthFirst'];
  return /^en\b/.test(locale) && closestLocale([locale]) === 'en-US' ? ['monthFirst'] : ['dayFirst'];
}

/** The order in which most of a column's values are dates. The language settles a tie. */
export function chooseDateOrder(values: string[], locale: string): DateChoice {
  const open = values.map(spellingOf).flatMap((spelling) => (!spelling || Array.isArray(spelling) ? [] : [spelling]));
  const fits = { dayFirst: 0, monthFirst: 0, yearFirst: 0 };
  const possible = DATE_ORDERS.filter((order) => order !== 'yearFirst' || open.some(({ yearFirst }) => yearFirst));
  for (const order of possible) {
    for (const spelling of open) {
      if (isPlausible(partsOf(spelling, order))) fits[order] += 1;
    }
  }
  const order = [...ordersOfLanguage(locale), ...possible]
    .filter((candidate) => possible.includes(candidate))
    .reduce((best, next) => (fits[next] > fits[best] ? next : best));
  if (fits[order] === 0) return { order, source: 'unneeded' };
  const rival = order === 'dayFirst' ? 'monthFirst' : 'dayFirst';
  return { order, source: fits[order] > fits[rival] ? 'values' : 'language' };
}
