import type { DateOrder } from '@/constants/import';
import { fold } from '@/helpers/fold';
import { DATE_FILLERS, ERAS, MONTH_NAMES, ROMAN_MONTHS, WEEKDAYS } from './vocabulary/dates';
import { keysOf } from './vocabulary/words';

/** The year stays text, since `04` and `0004` differ. */
export type DateParts = [year: string | undefined, month: number, day: number];

/** The parts of a date that can be read one way, or else its reading in each order that it allows. */
export type Spelling = DateParts | Partial<Record<DateOrder, DateParts>>;

const LONGEST_DATE = 80;
const TIME = /(t|,? )\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]\.? ?m\.?)? ?(z|utc|gmt)?([+-]\d\d(:?\d\d)?)?$/;
const ERA_YEAR = new RegExp(`^(${Object.keys(ERAS).join('|')})[ .]?(\\d{1,2}|元)`);
const EAST_ASIAN = new RegExp(
  fold('^(?:(\\d+) ?(?:年|년) ?)?(\\d+) ?(?:月|월) ?(\\d+) ?(?:日|일)?(?:生|生まれ|생|.曜日| .+요일)?$')
);
/** Days since the end of 1899, as a date cell shows once it has lost its format. Five digits start in 1927. */
const SERIAL = /^[1-5]\d{4}([.,]\d+)?$/;

const shortForms = (list: string): string[] =>
  keysOf(list).flatMap((name) => Array.from({ length: name.length - 2 }, (_, extra) => name.slice(0, 3 + extra)));

/** 0 stands for a short form that two months share. */
const months = new Map(keysOf(ROMAN_MONTHS).map((numeral, index) => [numeral, index + 1]));
MONTH_NAMES.forEach((names, index) => {
  for (const form of new Set(shortForms(names))) months.set(form, months.has(form) ? 0 : index + 1);
});
const idleWords = new Set([...keysOf(DATE_FILLERS), ...shortForms(WEEKDAYS)]);

function fromNumbers(numbers: string[]): Spelling | undefined {
  const [a, b, c] = numbers;
  if (!a || !b || numbers.length > 3) return undefined;
  if (a.length === 4) return [a, Number(b), Number(c)];
  return {
    dayFirst: [c, Number(b), Number(a)],
    monthFirst: [c, Number(a), Number(b)],
    yearFirst: c && c.length <= 2 && a.length === 2 ? [a, Number(b), Number(c)] : undefined,
  };
}

function fromDigits(digits: string): Spelling | undefined {
  const split = /^(0000|19\d\d|20\d\d)(0\d|1[0-2])(\d\d)$/.exec(digits) ?? /^(\d\d)(\d\d)(\d\d|\d{4})$/.exec(digits);
  return split ? fromNumbers(split.slice(1)) : undefined;
}

function fromSerial(serial: number): DateParts {
  const date = new Date(Date.UTC(1899, 11, 30 + serial));
  return [String(date.getUTCFullYear()), date.getUTCMonth() + 1, date.getUTCDate()];
}

export const isPlausible = (parts: DateParts | undefined): boolean =>
  !!parts && parts[1] >= 1 && parts[1] <= 12 && parts[2] >= 1 && parts[2] <= 31 && (parts[0] ?? '').length <= 4;

/** Takes a date apart without judging it. Text with any word that is no part of a date is not read. */
export function spellingOf(written: string): Spelling | undefined {
  if (/^\d{1,4}[./-]\d\d?[./-]\d+$/.test(written)) return fromNumbers(written.split(/\D/));
  if (written.length > LONGEST_DATE) return undefined;
  const text = fold(written)
    .replace(TIME, '')
    .replace(/'/g, '')
    .replace(ERA_YEAR, (_, era: string, year: string) => String((ERAS[era] ?? 0) + (Number(year) || 1)));

  const marked = EAST_ASIAN.exec(text) ?? /^()--(\d\d)-?(\d\d)$/.exec(text);
  if (marked) return [marked[1], Number(marked[2]), Number(marked[3])];
  if (SERIAL.test(text)) return fromSerial(parseInt(text, 10));
  if (/^\d+$/.test(text)) return fromDigits(text);

  const numbers = text.match(/\d+/g) ?? [];
  const words = (text.match(/[^\d\s.,/\\°_–—-]+/g) ?? []).filter((word) => months.has(word) || !idleWords.has(word));
  if (words.length === 0) return fromNumbers(numbers);
  const month = months.get(words.join(' '));
  const [a, b] = numbers;
  if (!month || !a || numbers.length > 2) return undefined;
  return a.length === 4 ? [a, month, Number(b)] : [b, month, Number(a)];
}
