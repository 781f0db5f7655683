import { TODAY } from '@/test/fixtures/imports/read';
import { chooseDateOrder, readBirthDate } from './birthDates';

test.each([
  ...['3/4/1990', '03-04-90', '3. 4. 1990', '1990/4/3', '19900403', '03041990', '32966', '3-Apr-90', "April 3rd, '90"],
  ...[
    '1990-04-03T00:00:00.000Z',
    '3/4/1990 12:00:00 AM',
    '3 IV 1990',
    '03.04.1990г.',
    '平成2年4月3日',
    'H2.4.3',
    '１９９０年４月３日',
  ],
])('%s is 3 April 1990', (written) => {
  expect(readBirthDate(written, 'dayFirst', TODAY)).toBe('1990-04-03');
});

test.each(['en-US', 'en-GB', 'es', 'pt-BR', 'fr', 'de', 'it', 'pl', 'ru', 'uk', 'tr', 'ja', 'ko'])(
  'every month is read in every style of %s',
  (locale) => {
    const days = Array.from({ length: 12 }, (_, month) => `1991-${String(month + 1).padStart(2, '0')}-05`);
    const readAll = (style) => {
      const written = days.map((day) => new Date(day).toLocaleDateString(locale, { timeZone: 'UTC', ...style }));
      const { order } = chooseDateOrder(written, locale);
      return written.map((text) => readBirthDate(text, order, TODAY) ?? text);
    };
    for (const dateStyle of ['short', 'medium', 'long', 'full']) expect(readAll({ dateStyle })).toEqual(days);
    for (const month of ['numeric', 'short', 'long']) {
      expect(readAll({ day: 'numeric', month })).toEqual(days.map((day) => day.replace('1991', '-')));
    }
  }
);

test.each([
  ['3/4/26', '2026-04-03'],
  ['3/4/27', '1927-04-03'],
  ['3/4/00', '2000-04-03'],
  ['3/4/2026', '2026-04-03'],
  ['3/1/2027', '--01-03'],
  ['29/2/2099', '--02-29'],
  ['1604-04-03', '--04-03'],
  ['3/4/1900', '--04-03'],
  ['--0403', '--04-03'],
])('the year of %s', (written, date) => {
  expect(readBirthDate(written, 'dayFirst', TODAY)).toBe(date);
});

test.each([
  '1990',
  'April 1990',
  '4/1990',
  '29/2/1990',
  '4/13/1990',
  '3/4/199',
  '3/4/1890',
  '1900-01-01',
  'about 3 May',
  '35',
])('%s is no birth date', (written) => expect(readBirthDate(written, 'dayFirst', TODAY)).toBeUndefined());

test.each([
  ['3/4/1990 25/12/1980', 'en-US', 'dayFirst', 'values'],
  ['3/4/90 12/25/80 ask', 'de', 'monthFirst', 'values'],
  ['13/4/1990 14/4/1990 4/15/1990', 'en-US', 'dayFirst', 'values'],
  ['3/4/1990', 'en-US', 'monthFirst', 'language'],
  ['3/4/1990', 'en-GB', 'dayFirst', 'language'],
  ['3/4/1990', 'tr', 'dayFirst', 'language'],
  ['4/3', 'ja', 'monthFirst', 'language'],
  ['01/04/03', 'ja', 'yearFirst', 'language'],
  ['900403', 'ko', 'yearFirst', 'values'],
  ['1990-04-03', 'fr', 'dayFirst', 'unneeded'],
])('%s in %s is %s by its %s', (values, locale, order, source) => {
  expect(chooseDateOrder(values.split(' '), locale)).toEqual({ order, source });
});
