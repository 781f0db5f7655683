import { randomUUID } from 'node:crypto';
import { bowl, line, openSalon } from '@/test/support/salon';

let salon, mira;
const mix = (client, date, ...lines) => salon.addVisit(client, date, { bowls: [bowl(...lines.map(line))] });
const search = (text, page = {}) =>
  salon.clientList.page({ search: text, sort: 'name', alphabet: '', offset: 0, limit: 50, ...page });

beforeEach(async () => {
  salon = await openSalon();
  mira = await salon.addClient('Mira');
});

describe('search by dye', () => {
  test('goes by the start of a word, in any case, and follows edits and deletes', async () => {
    const visit = await mix(mira, '2027-01-01', { brand: 'Эстель', shade: '17/1' }, { brand: 'Majirel', shade: '7,3' });
    const found = async (text) => (await search(text))[0]?.found?.text;
    expect(await Promise.all(['7/1', '17/1', 'эст', '7.3', 'mira maj', 'irel'].map(found))).toEqual([
      undefined,
      'Эстель 17/1',
      'Эстель 17/1',
      'Majirel 7,3',
      'Majirel 7,3',
      undefined,
    ]);
    await salon.clients.save({ id: mira.id, fields: { name: 'Mira K' } });
    expect(await salon.names({ search: '17/1' })).toEqual(['Mira K']);
    await salon.card.remove('visits', visit.id);
    expect([await search('17/1'), await salon.suggestions.brands('')]).toEqual([[], []]);
  });

  test('lists names first, and each client once across pages', async () => {
    for (const name of ['Ada', 'Bea', 'Cleo', 'Kolbe', 'Nikol', 'Zakol'])
      await mix(await salon.addClient(name), '2027-01-01', {});
    const pages = await Promise.all([0, 2, 4, 6].map((offset) => salon.names({ search: 'kol', offset, limit: 2 })));
    expect(pages.flat()).toEqual(['Kolbe', 'Nikol', 'Zakol', 'Ada', 'Bea', 'Cleo']);
  });
});

test('suggestions put the most used first, and a brand’s own developer among the chips', async () => {
  await mix(mira, '2027-01-01', { shade: '7/1', developerPct: 4, ratio: '2:1' }, { shade: '7/43' });
  await mix(mira, '2027-01-02', { shade: '7/43' }, { brand: 'Igora', shade: '7-0' });
  expect(await salon.suggestions.shades('7', 'koleston')).toEqual(['7/43', '7/1']);
  expect(await salon.suggestions.brands('')).toEqual(['Koleston', 'Igora']);
  expect(await salon.suggestions.developers('Koleston')).toEqual({
    strengths: [1.9, 3, 4, 6, 9],
    ratios: ['2:1', '1:1', '1:1.5', '1:2'],
  });
});

test('a visit is compared with the formula before it, past haircuts and the end of its page', async () => {
  await mix(mira, '2026-10-01', { amount: 30.1, developerPct: 6 }, { shade: '7/1' });
  await salon.addVisit(mira, '2026-11-01');
  await mix(mira, '2026-12-01', { amount: 30.3, developerPct: 9 }, { shade: '7/3', amount: 5 });
  const [{ changes }] = await salon.history.page(mira.id, { offset: 0, limit: 1 });
  expect(changes).toMatchObject([
    { kind: 'amount', name: '7/0', by: 0.2 },
    { kind: 'lineAdded', name: '7/3', by: 5 },
    { kind: 'lineDropped', name: '7/1' },
    { kind: 'strength', from: [6], to: [9] },
  ]);
  expect((await salon.history.page(mira.id, { offset: 1, limit: 5 })).map((visit) => visit.changes)).toEqual([
    undefined,
    undefined,
  ]);
});

test('allergies and tests mark the row, and are exported', async () => {
  await salon.add('cautions', mira, { kind: 'henna' });
  expect((await search(''))[0].alert).toBeNull();
  await salon.add('cautions', mira, { kind: 'allergy', text: 'PPD' });
  const test = await salon.add('allergyTests', mira, {
    date: '2027-01-01',
    time: '09:30',
    product: 'Igora',
    result: 'reaction',
  });
  expect((await search(''))[0].alert).toBe('reaction');
  await salon.exports.share('json');
  expect(JSON.parse(Object.values(salon.shared)[0])).toMatchObject({ allergyTests: [test], cautions: [{}, {}] });
  await salon.card.remove('allergyTests', test.id);
  expect((await search(''))[0].alert).toBe('allergy');
});

test('a draft holds the last of many keystrokes, never syncs, and is purged with its client', async () => {
  const key = { clientId: mira.id, table: 'visits', recordId: 'new', from: '' };
  const id = randomUUID();
  await Promise.all(
    ['s', 'se', 'secret'].map((notes) => salon.drafts.keep({ ...key, id, baseRev: '', values: { notes } }))
  );
  expect([(await salon.drafts.find(key)).values, (await salon.sync.ledger()).waiting]).toEqual([
    { notes: 'secret' },
    1,
  ]);
  await salon.clients.remove(mira.id);
  salon.setClock('2027-03-01T12:00');
  await salon.book.purge();
  expect(salon.driver.database.serialize().includes('secret')).toBe(false);
});
