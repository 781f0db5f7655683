import { addPeople } from '@/dev/book/addPeople';
import { generatePeople } from '@/dev/book/generatePeople';
import { LANGUAGES } from '@/locales';
import { openSalon } from '@/test/support/salon';

let salon;
beforeEach(async () => {
  salon = await openSalon();
});

describe('search', () => {
  beforeEach(async () => {
    await salon.addClient('Zoë O’Neill', { phone: '+1 (415) 555-0171' });
    await salon.addClient('Мира Ёлкина', { phone: '+7 (912) 345-67-89', notes: 'Хна, 100% седины' });
    await salon.addClient('Łukasz Groß', { notes: 'Always 7/1' });
    await salon.addClient('SELİN IŞIK');
  });

  test.each([
    ['zoe', ['Zoë O’Neill']],
    ["o'neill  ZO", ['Zoë O’Neill']],
    ['мир елк', ['Мира Ёлкина']],
    ['lukasz gross', ['Łukasz Groß']],
    ['isik selin', ['SELİN IŞIK']],
    ['4155550171', ['Zoë O’Neill']],
    ['(415) 555.0171 zoe', ['Zoë O’Neill']],
    ['89123456789', ['Мира Ёлкина']],
    ['891234', ['Мира Ёлкина']],
    ['хна', ['Мира Ёлкина']],
    ['7/1', ['Łukasz Groß']],
    ['%', ['Мира Ёлкина']],
    ['_', []],
    ['zoe gross', []],
    [Array.from({ length: 2000 }, (_, index) => `w${index}`).join(' '), []],
  ])('case %#', async (search, names) => expect(await salon.names({ search })).toEqual(names));
});

test('names come before notes and notes before dyes, on pages of any size', async () => {
  const lines = [{ id: salon.book.newId(), brand: 'Marrakesh', shade: '5', amount: 30, unit: 'g' }];
  await salon.addVisit(await salon.addClient('Ada'), '2026-12-01', { bowls: [{ id: salon.book.newId(), lines }] });
  for (const name of ['Bea', 'Cleo', 'Marta', 'Tamar']) await salon.addClient(name, { notes: 'Sent by Amara' });
  const found = ['Marta', 'Tamar', 'Bea', 'Cleo', 'Ada'];
  for (const limit of [1, 2, 3, 9]) {
    for (let offset = 0; offset <= found.length; offset++)
      expect(await salon.names({ search: 'mar', offset, limit })).toEqual(found.slice(offset, offset + limit));
  }
});

test('names sort in the alphabet of the language, and page without a gap or a repeat', async () => {
  for (const name of ['zoe', 'Яна', 'Émile', 'Ёлка', 'Adam', 'Жанна', 'Fay']) await salon.addClient(name);
  expect(await salon.names()).toEqual(['Adam', 'Émile', 'Fay', 'zoe', 'Ёлка', 'Жанна', 'Яна']);
  const page = (offset) => salon.names({ alphabet: LANGUAGES.ru.alphabet, offset, limit: 4 });
  expect([...(await page(0)), ...(await page(4))]).toEqual(['Ёлка', 'Жанна', 'Яна', 'Adam', 'Émile', 'Fay', 'zoe']);
});

test('the last visit is never in the future, and follows the calendar both ways', async () => {
  const [, bea, cleo] = [await salon.addClient('Ada'), await salon.addClient('Bea'), await salon.addClient('Cleo')];
  await salon.addVisit(bea, '2026-12-01');
  await salon.addVisit(bea, '2027-01-08');
  await salon.addVisit(cleo, '2027-01-07');
  const order = () => salon.names({ sort: 'lastVisit' });
  expect(await order()).toEqual(['Cleo', 'Bea', 'Ada']);
  salon.setClock('2027-01-08T00:00');
  expect(await order()).toEqual(['Bea', 'Cleo', 'Ada']);
  salon.setClock('2027-01-07T23:59');
  expect(await order()).toEqual(['Cleo', 'Bea', 'Ada']);
});

test('a likely duplicate has the same name or the same phone, however written', async () => {
  const zoe = await salon.addClient('Zoë Carter', { phone: '+1 (415) 555-0171' });
  const like = async (typed) =>
    (await salon.clientList.likelyDuplicate({ id: 'new', name: '', phone: '', ...typed }, LANGUAGES['en-US'].alphabet))
      ?.name;
  expect(await like({ name: 'zoe carter ' })).toBe('Zoë Carter');
  expect(await like({ name: 'Tom', phone: '415 555 0171' })).toBe('Zoë Carter');
  expect(await like({ name: 'Zoe', phone: '0171' })).toBeUndefined();
  expect(await like(zoe)).toBeUndefined();
});

test('a list, a card and a save find their rows by index, and read only what they show', async () => {
  await addPeople(salon.book, generatePeople({ clients: 100, visitsEach: 20, seed: 1 }));
  const [{ id }] = await salon.clientList.page({
    search: '',
    sort: 'name',
    alphabet: LANGUAGES['en-US'].alphabet,
    offset: 0,
    limit: 1,
  });
  const { log, database } = salon.driver;
  log.length = 0;

  await salon.names({ limit: 6 });
  await salon.names({ limit: 6, sort: 'lastVisit', search: 'a' });
  await salon.clients.overview(id);
  await salon.card.page('visits', id, { offset: 0, limit: 6 });
  await salon.addVisit({ id }, '2027-01-07');
  salon.setClock('2027-01-08T12:00');
  await salon.book.purge();
  await salon.recovered.list();

  expect(Math.max(...log.map(({ rows }) => rows))).toBe(6);
  // Earlier versions are few, however large the book.
  const steps = log
    .filter(({ params }) => !params.includes('earlierVersions'))
    .flatMap(({ source, params }) => database.prepare(`explain query plan ${source}`).all(params));
  const slow = /SCAN (records|stub|child)|SCAN client_index$|TEMP B-TREE FOR .*ORDER|\(table_name=\?\)/;
  expect(steps.map(({ detail }) => detail).filter((detail) => slow.test(detail))).toEqual([]);
});
