import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** The day that a moment falls on where the device is, as `YYYY-MM-DD`. */
export function dayOf(moment: Date): string {
  return formatISO(moment, { representation: 'date' });
}

/** Local noon of a day, for pickers and formatters. No time zone or clock change moves it to another day. */
export function noonOf(day: string): Date {
  return momentOf(day, '12:00');
}

/** The time that the device's clock shows at a moment, as `HH:MM`. */
export function timeOf(moment: Date): string {
  return formatISO(moment, { representation: 'time' }).slice(0, 5);
}

export function momentOf(day: string, time: string): Date {
  return parseISO(`${day}T${time}`);
}

/** Whole 24-hour days, so that no time zone changes the length of a term. */
export function daysAfter(start: Date, days: number): Date {
  return new Date(start.getTime() + days * millisecondsInDay);
}
