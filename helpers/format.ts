import type { Day } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';
import { pctToVol } from '@/constants/oxidant';
import { isBuiltInProcedure, type OxidantScale, type Unit, type Zone } from '@/constants/trade';
import { LANGUAGES, type LocaleTag } from '@/locales';
import { dayOf, momentOf, noonOf } from './calendarDay';
import { decimalMarkOf } from './decimalMark';
import { initials } from './initials';
import type { DayRange, Span } from './periods';

const DAY_PARTS = ['day', 'month', 'year'] as const;
type DayPart = (typeof DAY_PARTS)[number];

/** Values as the chosen language writes them. */
export interface Format {
  /** The parts of a date, in the order that they are written. */
  dayParts: DayPart[];
  /** 0 is Sunday. */
  firstWeekday?: Day;
  day(day: string): string;
  /** Leaves the year out when it is this year. */
  shortDay(day: string): string;
  dayOfMoment(moment: string): string;
  /** With its time, and without its day when that is today. */
  moment(moment: string): string;
  time(time: string): string;
  /** The two parts, in the language's order. */
  monthAndYear(day: string): string[];
  range(range: DayRange): string;
  /** As short as the foot of a bar in a chart. */
  barLabel(range: DayRange, span: Span): string;
  number(value: number): string;
  /** A large amount, rounded and with thousands marks. */
  total(amount: number, unit: Unit): string;
  birthDate(date: string): string;
  monthName(month: string): string;
  ago(day: string): string;
  /** A number or ratio as it is typed into a field: no thousands marks, and the language's decimal mark. */
  typed(value: number | string): string;
  amount(amount: number, unit: Unit): string;
  oxidant(pct: number): string;
  money(amount: number, currency: string): string;
  procedure(procedure: string): string;
  zones(zones: Zone[]): string;
  list(items: string[]): string;
  capitals(text: string): string;
  initials(name: string): string;
}

interface FormatSettings {
  locale: LocaleTag;
  oxidantScale: OxidantScale;
  today: string;
}

const BAR_PATTERNS: Record<Span, string> = { day: 'EEEEEE', week: 'd', month: 'LLLLL', year: 'yyyy' };

export function createFormat(t: TFunction, { locale, oxidantScale, today }: FormatSettings): Format {
  const { wholeDay, dayAndMonth, yearAlone, rangeMark, listMark } = LANGUAGES[locale];
  const dates = LANGUAGES[locale].dates();
  const inDigits = dates.formatLong.date({ width: 'short' }).toLowerCase();
  const dayParts = [...DAY_PARTS].sort((a, b) => inDigits.indexOf(a.charAt(0)) - inDigits.indexOf(b.charAt(0)));
  const decimalMark = decimalMarkOf(locale);
  const print = (day: string, pattern: string): string => format(noonOf(day), pattern, { locale: dates });
  const typed: Format['typed'] = (value) => String(value).replaceAll('.', decimalMark);
  const grouped = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });

  return {
    dayParts,
    firstWeekday: dates.options?.weekStartsOn,
    typed,
    zones: (zones) => zones.map((zone) => t(`zones.${zone}`)).join(listMark),
    list: (items) => items.join(listMark),
    capitals: (text) => text.toLocaleUpperCase(locale),
    initials: (name) => initials(name, locale),
    number: (value) => grouped.format(value),
    total: (amount, unit) => t('units.amount', { value: grouped.format(amount), unit: t(`units.${unit}`) }),
    dayOfMoment: (moment) => print(dayOf(new Date(moment)), wholeDay),
    moment: (moment) => format(moment, dayOf(new Date(moment)) === today ? 'p' : `${wholeDay} p`, { locale: dates }),
    time: (time) => format(momentOf('2000-01-01', time), 'p', { locale: dates }),
    monthAndYear: (day) =>
      (dayParts[0] === 'year' ? [yearAlone, 'LLL'] : ['LLL', yearAlone]).map((part) => print(day, part)),
    range({ from, to }) {
      if (from === to) return print(to, wholeDay);
      // A year that both ends share is written once, on the side where the language puts it.
      const inner = from.slice(0, 4) === to.slice(0, 4) ? dayAndMonth : wholeDay;
      const [first, last] = dayParts[0] === 'year' ? [wholeDay, inner] : [inner, wholeDay];
      return print(from, first) + rangeMark + print(to, last);
    },
    barLabel: ({ from, to }, span) => [...new Set([from, to].map((day) => print(day, BAR_PATTERNS[span])))].join('–'),
    day: (day) => print(day, wholeDay),
    shortDay: (day) => print(day, day.startsWith(today.slice(0, 4)) ? dayAndMonth : wholeDay),
    birthDate: (date) => (date.startsWith('-') ? print(`2000${date.slice(1)}`, dayAndMonth) : print(date, wholeDay)),
    monthName: (month) => print(`2000-${month}-01`, 'LLLL'),
    ago(day) {
      const days = differenceInCalendarDays(noonOf(today), noonOf(day));
      const months = differenceInMonths(noonOf(today), noonOf(day));
      if (days < 2) return t(days < 1 ? 'ago.today' : 'ago.yesterday');
      if (days < 14) return t('ago.days', { count: days });
      if (months < 3) return t('ago.weeks', { count: Math.floor(days / 7) });
      return months < 24 ? t('ago.months', { count: months }) : t('ago.years', { count: Math.floor(months / 12) });
    },
    amount: (amount, unit) => t('units.amount', { value: typed(amount), unit: t(`units.${unit}`) }),
    oxidant(pct) {
      const vol = oxidantScale === 'vol' ? pctToVol(pct) : undefined;
      return vol === undefined ? t('units.pct', { value: typed(pct) }) : t('units.vol', { value: vol });
    },
    money: (amount, currency) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: Number.isInteger(amount) ? 0 : 2,
        maximumFractionDigits: 3,
      }).format(amount),
    procedure: (procedure) => (isBuiltInProcedure(procedure) ? t(`procedures.${procedure}`) : procedure),
  };
}
