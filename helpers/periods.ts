import type { Locale } from 'date-fns';
import { add } from 'date-fns/add';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';
import { dayOf, noonOf } from './calendarDay';

export const PERIODS = ['week', 'month', 'year'] as const;
export type Period = (typeof PERIODS)[number];
export type Span = 'day' | Period;

/** Both ends count. */
export interface DayRange {
  from: string;
  to: string;
}

const START_OF = { week: startOfWeek, month: startOfMonth, year: startOfYear };
const MOST_YEAR_BARS = 6;

export function shiftDay(day: string, span: Span, by: number): string {
  return dayOf(add(noonOf(day), { [`${span}s`]: by }));
}

/** The week, month or year that holds a day. A week starts as the language has it. */
export function periodAround(day: string, period: Period, locale?: Locale): DayRange {
  const from = dayOf(START_OF[period](noonOf(day), { locale }));
  return { from, to: shiftDay(shiftDay(from, period, 1), 'day', -1) };
}

/** Cuts a range into as many parts as a chart on a phone can show. Its weeks are runs of seven days from its start. */
export function splitRange(range: DayRange): { span: Span; parts: DayRange[] } {
  const days = differenceInCalendarDays(noonOf(range.to), noonOf(range.from)) + 1;
  const span = days <= 10 ? 'day' : days <= 42 ? 'week' : days <= 366 ? 'month' : 'year';
  const step = span === 'year' ? Math.ceil(days / 366 / MOST_YEAR_BARS) : 1;

  const parts: DayRange[] = [];
  for (let from = range.from; parts.at(-1)?.to !== range.to;) {
    const start = span === 'month' || span === 'year' ? periodAround(from, span).from : from;
    const end = add(noonOf(start), { [`${span}s`]: step });
    const isLast = end > noonOf(range.to);
    parts.push({ from, to: isLast ? range.to : shiftDay(dayOf(end), 'day', -1) });
    from = dayOf(end);
  }
  return { span, parts };
}
