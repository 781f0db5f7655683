import * as fc from 'fast-check';
import { LANGUAGES } from '@/locales';
import { periodAround, shiftDay, splitRange } from './periods';

test.each([
  ...['en-US', 'pt-BR', 'ja', 'ko'].map((locale) => [locale, '2027-01-03', '2027-01-09']),
  ...['en-GB', 'de', 'es', 'fr', 'it', 'pl', 'tr', 'ru', 'uk'].map((locale) => [locale, '2026-12-28', '2027-01-03']),
])('in %s the week of Sunday 3 January runs from %s to %s', (locale, from, to) => {
  expect(periodAround('2027-01-03', 'week', LANGUAGES[locale].dates())).toEqual({ from, to });
});

test('a week is cut into days, a month into weeks and a year into months', () => {
  const counts = ['week', 'month', 'year'].map((period) => splitRange(periodAround('2028-02-29', period)).parts.length);
  expect(counts).toEqual([7, 5, 12]);
});

test('the parts of any range cover it exactly, and fit a phone', () => {
  const length = fc.oneof(fc.nat(400), fc.nat(50_000));
  fc.assert(
    fc.property(fc.nat(4000), length, (start, days) => {
      const [from, to] = [start, start + days].map((by) => shiftDay('2020-01-01', 'day', by));
      const { parts } = splitRange({ from, to });
      expect([...parts.map((part) => part.from), shiftDay(to, 'day', 1)]).toEqual([
        from,
        ...parts.map((part) => shiftDay(part.to, 'day', 1)),
      ]);
      expect(parts.length).toBeLessThanOrEqual(13);
    }),
    { seed: 1, numRuns: 500 }
  );
});
