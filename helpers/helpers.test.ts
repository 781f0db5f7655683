import * as fc from 'fast-check';
import { LANGUAGES, LOCALE_TAGS } from '@/locales';
import { contactUrl } from './contactUrl';
import { fold } from './fold';
import { initials } from './initials';
import { nameSortKey } from './nameSortKey';
import { countries, countryName, currencyName } from './regions';

describe('the order of names', () => {
  test.each([
    ['en-US', 'abcelosyzABEZéëñöÅçłøАбя '],
    ['de', 'aäoöuüsßtzÄÖÜ '],
    ['es', 'amnñoÑNáéüz '],
    ['fr', 'aàcçeéèêoœzÉ '],
    ['it', 'aàeèéiìoòzÈ '],
    ['pt-BR', 'aãáâcçoõzÃ '],
    ['pl', 'aąbcćeęlłmnńoóösśzźżŁŚŻ '],
    ['tr', 'cçgğhıijIİoöpsştuüvÇŞ '],
    ['uk', 'агґдеєжиіїйкыьэяҐЄІЇab '],
    ['ja', 'あいうかがきはばぱやゃつっんアイカガキパヤャッｶab '],
    ['ko', '가각간강김까나박바빠이임최하 '],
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

  test.each([
    ['ja', ['Amy', 'マーク', 'まい', 'ゆい', 'ユーカ', 'ゆうこ', 'ゆか', '山田']],
    ['ko', ['김민지', '하윤', 'Amy']],
  ])('in %s is %j', (locale, names) => {
    const keys = names.map((name) => nameSortKey(name, LANGUAGES[locale].alphabet));
    expect([...names].sort(new Intl.Collator(locale).compare)).toEqual(names);
    expect([...keys].sort()).toEqual(keys);
  });
});

test.each([
  ['さとう', 'サトウ ユイ'],
  ['ｻﾄｳ', 'さとう'],
  ['김미', '김민지'],
  ["мар'я", 'Марʼяна'],
])('a search for %s finds %s', (typed, name) => expect(fold(name)).toContain(fold(typed)));

test.each([
  ['Elena Koch', 'EK'],
  ['мира', 'М'],
  ['Ana María de la Cruz', 'AC'],
  ['🌸 Émilie (Tom’s mum)', 'É'],
  ['山田　花子', '山'],
  ['김 민지', '김'],
  ['🌸', ''],
])('the initials of %s are %s', (name, letters) => expect(initials(name, 'en-US')).toBe(letters));

test.each([
  ['tel', '+1 (415) 555-0134 ext. 12', 'tel:+14155550134'],
  ['tel', '(+34) 600 123 456', 'tel:+34600123456'],
  ['sms', '+44 (0)20 7946 0018', 'sms:+442079460018'],
  ['mailto', 'a@example.com?bcc=b', 'mailto:a@example.com%3Fbcc%3Db'],
])('a %s link to %s carries only the address', (channel, address, url) =>
  expect(contactUrl(channel, address)).toBe(url)
);

test('countries and currencies are named in the language', () => {
  expect(countries('ru')[0]).toEqual({ code: 'AU', name: 'Австралия' });
  expect(LOCALE_TAGS.map((locale) => countryName('DE', locale)).join(' ')).toBe(
    'Deutschland Germany Germany Alemania Allemagne Germania Niemcy Alemanha Almanya Германия Німеччина ドイツ 독일'
  );
  expect(['ru', 'ja', 'ko'].map((locale) => currencyName('EUR', locale))).toEqual(['евро', 'ユーロ', '유로']);
});

test.each(LOCALE_TAGS)('%s has a name for every country', (locale) => {
  expect(countries(locale)).toHaveLength(countries('en-US').length);
});
