import * as fc from 'fast-check';
import { createInstance } from 'i18next';
import { LANGUAGES } from '@/locales';
import { contactUrl } from './contactUrl';
import { createFormat } from './format';
import { initials } from './initials';
import { nameSortKey } from './nameSortKey';
import { countries, currencyName } from './regions';

describe('the order of names', () => {
  test.each([
    ['en-US', 'abcelosyzABEZéëñöÅçłøАбя '],
    ['ru', 'аежзийкяАЕЁёЙЯabzé '],
  ])('is that of the %s collator', (locale, letters) => {
    const { compare } = new Intl.Collator(locale, { sensitivity: 'base' });
    const name = fc.string({ unit: fc.constantFrom(...letters), maxLength: 4 }).map((text) => text.trim());
    const key = (text) => Buffer.from(nameSortKey(text, LANGUAGES[locale].alphabet));
    fc.assert(
      fc.property(name, name, (a, b) => expect(Buffer.compare(key(a), key(b))).toBe(compare(a, b))),
      { seed: 1, numRuns: 3000 }
    );
  });
});

test.each([
  ['Elena Koch', 'EK'],
  ['мира', 'М'],
  ['Ana María de la Cruz', 'AC'],
  ['🌸 Émilie (Tom’s mum)', 'É'],
])('the initials of %s are %s', (name, letters) => expect(initials(name)).toBe(letters));

test.each([
  ['tel', '+1 (415) 555-0134 ext. 12', 'tel:+14155550134'],
  ['tel', '(+34) 600 123 456', 'tel:+34600123456'],
  ['sms', '+44 (0)20 7946 0018', 'sms:+442079460018'],
  ['mailto', 'a@example.com?bcc=b', 'mailto:a@example.com%3Fbcc%3Db'],
])('a %s link to %s carries only the address', (channel, address, url) =>
  expect(contactUrl(channel, address)).toBe(url)
);

describe('formats', () => {
  async function formatIn(locale, oxidantScale = 'pct') {
    const t = await createInstance().init({
      lng: locale,
      resources: { [locale]: { translation: LANGUAGES[locale].catalogue() } },
    });
    return createFormat(t, { locale, oxidantScale, today: '2027-01-07' });
  }

  test.each([
    ['en-US', ['Nov 26, 2026', 'Jan 5', 'Feb 29', '22.5 g', '1.9%', '$1,200.50']],
    ['en-GB', ['26 Nov 2026', '5 Jan', '29 Feb', '22.5 g', '1.9%', 'US$1,200.50']],
    ['ru', ['26 нояб. 2026 г.', '5 янв.', '29 фев.', '22,5 г', '1,9%', '1\u00a0200,50\u00a0$']],
  ])('follow %s', async (locale, expected) => {
    const { shortDay, birthDate, amount, oxidant, money } = await formatIn(locale);
    expect([
      shortDay('2026-11-26'),
      shortDay('2027-01-05'),
      birthDate('--02-29'),
      amount(22.5, 'g'),
      oxidant(1.9),
      money(1200.5, 'USD'),
    ]).toEqual(expected);
  });

  test('use Russian plurals', async () => {
    const { ago } = await formatIn('ru');
    expect(['2027-01-06', '2027-01-05', '2027-01-02', '2025-04-07', '2022-01-07'].map(ago)).toEqual([
      'вчера',
      '2 дня назад',
      '5 дней назад',
      '21 месяц назад',
      '5 лет назад',
    ]);
  });

  test('show volumes, and percent for a strength that has none', async () => {
    expect([6, 5].map((await formatIn('en-US', 'vol')).oxidant)).toEqual(['20 vol', '5%']);
  });
});

test('countries and currencies are named in the language', () => {
  expect(countries('ru')[0]).toEqual({ code: 'AU', name: 'Австралия' });
  expect(currencyName('EUR', 'ru')).toBe('евро');
});
