import { createInstance } from 'i18next';
import { OXIDANT_SCALES } from '@/constants/trade';
import { LANGUAGES, LOCALE_TAGS } from '@/locales';
import { readDecimal, readOxidant, readPrice, readRatio } from '@/schemas/forms/typedText';
import { decimalMarkOf } from './decimalMark';
import { createFormat } from './format';

async function formatIn(locale, oxidantScale = 'pct') {
  const t = await createInstance().init({
    lng: locale,
    resources: { [locale]: { translation: LANGUAGES[locale].catalogue() } },
  });
  return createFormat(t, { locale, oxidantScale, today: '2027-01-07' });
}

/** Spaces that do not break are shown as plain ones. */
const row = (values) => values.join(' | ').replace(/\s/g, ' ');

test.each([
  ['en-US', 'Nov 26, 2026 | Feb 29 | Jan 5 – Jan 31, 2027 | month day year'],
  ['en-GB', '26 Nov 2026 | 29 Feb | 5 Jan – 31 Jan 2027 | day month year'],
  ['de', '26. Nov. 2026 | 29. Feb. | 5. Jan. – 31. Jan. 2027 | day month year'],
  ['es', '26 nov 2026 | 29 feb | 5 ene – 31 ene 2027 | day month year'],
  ['fr', '26 nov. 2026 | 29 févr. | 5 janv. – 31 janv. 2027 | day month year'],
  ['it', '26 nov 2026 | 29 feb | 5 gen – 31 gen 2027 | day month year'],
  ['pl', '26 lis 2026 | 29 lut | 5 sty – 31 sty 2027 | day month year'],
  ['pt-BR', '26 nov 2026 | 29 fev | 5 jan – 31 jan 2027 | day month year'],
  ['tr', '26 Kas 2026 | 29 Şub | 5 Oca – 31 Oca 2027 | day month year'],
  ['ru', '26 нояб. 2026 г. | 29 фев. | 5 янв. – 31 янв. 2027 г. | day month year'],
  ['uk', '26 листоп. 2026 р. | 29 лют. | 5 січ. – 31 січ. 2027 р. | day month year'],
  ['ja', '2026年11月26日 | 2月29日 | 2027年1月5日〜1月31日 | year month day'],
  ['ko', '2026년 11월 26일 | 2월 29일 | 2027년 1월 5일 ~ 1월 31일 | year month day'],
])('dates in %s read %s', async (locale, expected) => {
  const { shortDay, birthDate, range, dayParts } = await formatIn(locale);
  const january = range({ from: '2027-01-05', to: '2027-01-31' });
  expect(row([shortDay('2026-11-26'), birthDate('--02-29'), january, dayParts.join(' ')])).toBe(expected);
});

test('a day of this year has no year, and a range over two years has both', async () => {
  const { shortDay, range } = await formatIn('ja');
  expect(shortDay('2027-01-05')).toBe('1月5日');
  expect(range({ from: '2026-12-27', to: '2027-01-02' })).toBe('2026年12月27日〜2027年1月2日');
});

test.each([
  ['en-US', 'USD', '22.5 g | 1.9% | $12,000.50 | $85'],
  ['en-GB', 'USD', '22.5 g | 1.9% | US$12,000.50 | US$85'],
  ['de', 'EUR', '22,5 g | 1,9 % | 12.000,50 € | 85 €'],
  ['es', 'EUR', '22,5 g | 1,9% | 12.000,50 € | 85 €'],
  ['fr', 'EUR', '22,5 g | 1,9 % | 12 000,50 € | 85 €'],
  ['it', 'EUR', '22,5 g | 1,9% | 12.000,50 € | 85 €'],
  ['pl', 'PLN', '22,5 g | 1,9% | 12 000,50 zł | 85 zł'],
  ['pt-BR', 'BRL', '22,5 g | 1,9% | R$ 12.000,50 | R$ 85'],
  ['tr', 'TRY', '22,5 g | %1,9 | ₺12.000,50 | ₺85'],
  ['ru', 'RUB', '22,5 г | 1,9% | 12 000,50 ₽ | 85 ₽'],
  ['uk', 'USD', '22,5 г | 1,9% | 12 000,50 USD | 85 USD'],
  ['ja', 'USD', '22.5g | 1.9% | $12,000.50 | $85'],
  ['ko', 'USD', '22.5g | 1.9% | US$12,000.50 | US$85'],
])('numbers in %s and %s read %s', async (locale, currency, expected) => {
  const { amount, oxidant, money } = await formatIn(locale);
  expect(row([amount(22.5, 'g'), oxidant(1.9), money(12000.5, currency), money(85, currency)])).toBe(expected);
});

test.each([
  ['ru', 'вчера | 2 дня назад | 5 дней назад | 21 месяц назад | 22 месяца назад | 5 лет назад'],
  ['uk', 'учора | 2 дні тому | 5 днів тому | 21 місяць тому | 22 місяці тому | 5 років тому'],
  ['pl', 'wczoraj | 2 dni temu | 5 dni temu | 21 miesięcy temu | 22 miesiące temu | 5 lat temu'],
  ['ja', '昨日 | 2日前 | 5日前 | 21か月前 | 22か月前 | 5年前'],
])('plurals in %s read %s', async (locale, expected) => {
  const days = ['2027-01-06', '2027-01-05', '2027-01-02', '2025-04-07', '2025-03-07', '2022-01-07'];
  expect(row(days.map((await formatIn(locale)).ago))).toBe(expected);
});

test('an oxidant shows in volumes, and in percent when it has none', async () => {
  expect([6, 5].map((await formatIn('en-US', 'vol')).oxidant)).toEqual(['20 vol', '5%']);
});

test.each(LOCALE_TAGS)('what %s writes into a field is read back unchanged', async (locale) => {
  for (const scale of OXIDANT_SCALES) {
    const { oxidant } = await formatIn(locale, scale);
    expect([1.9, 5, 6].map((pct) => readOxidant(oxidant(pct), scale))).toEqual([1.9, 5, 6]);
  }
  const { typed } = await formatIn(locale);
  expect(readDecimal(typed(22.5))).toBe(22.5);
  expect(readRatio(typed('1:1.5'))).toBe('1:1.5');
  expect(readPrice(typed(1200.5), 'EUR', decimalMarkOf(locale))).toBe(1200.5);
});

test.each([
  ['tr', 'DİP BOYASI | İI'],
  ['de', 'DIP BOYASI | II'],
])('capitals in %s read %s', async (locale, expected) => {
  const { capitals, initials } = await formatIn(locale);
  expect(row([capitals('Dip boyası'), initials('ipek ışık')])).toBe(expected);
});
