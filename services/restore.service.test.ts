import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { BOOK_TABLES, CARD_TABLES } from '@/constants/book';
import { ZONES } from '@/constants/trade';
import { fileOf, openSalon } from '@/test/support/salon';

const PAGE = { offset: 0, limit: 99 };
const rowsOf = ({ driver }, query) => driver.database.prepare(query).all();

/** Every live record with its stamps, and all that is derived from them. */
const bookOf = (salon) => [
  rowsOf(
    salon,
    "select table_name, id, updated_at, rev, replaces, data from records where deleted_at is null and table_name <> 'profile' order by 1, 2"
  ),
  ...['client_index', 'daily_totals', 'dye_uses'].map((table) =>
    rowsOf(salon, `select * from ${table} order by 1, 2, 3, 4, 5`)
  ),
];

const text = fc.string({ unit: 'binary', maxLength: 12 }).map((typed) => `x${typed}x`);
const date = fc
  .date({ min: new Date('2020'), max: new Date('2027-12'), noInvalidDate: true })
  .map((day) => day.toISOString().slice(0, 10));
const line = fc.record({
  id: fc.uuid(),
  brand: text,
  shade: text,
  unit: fc.constantFrom('g', 'ml', 'oz'),
  amount: fc.integer({ min: 1, max: 1_000_000 }).map((thousandths) => thousandths / 1000),
  developerPct: fc.constantFrom(undefined, 1.9, 6),
  ratio: fc.constantFrom(undefined, '1:1.5'),
});
const mixture = { id: fc.uuid(), minutes: fc.nat(120), lines: fc.array(line, { maxLength: 3 }) };
const FIELDS = {
  visits: {
    date,
    procedures: fc.array(text),
    bowls: fc.array(fc.record({ ...mixture, note: text }), { maxLength: 3 }),
    diagnostic: fc.record({ grayPct: fc.nat(100) }),
    price: fc.nat(999),
    currency: fc.constant('EUR'),
  },
  strandTests: {
    date,
    zones: fc.tuple(...ZONES.map((zone) => fc.record({ ...mixture, zone: fc.constant(zone), result: text }))),
  },
  planSteps: { text, done: fc.boolean(), order: fc.nat(), targetDate: date },
  careAdvice: { date, product: text, instructions: text },
  allergyTests: { date, time: fc.constant('09:30'), product: text, result: fc.constantFrom('pending', 'reaction') },
  cautions: { kind: fc.constantFrom('allergy', 'henna'), text, fromANewerRelease: text },
};
const record = fc.oneof(...CARD_TABLES.map((table) => fc.tuple(fc.constant(table), fc.record(FIELDS[table]))));
const card = fc.record({
  name: text,
  records: fc.array(record, { maxLength: 8 }),
  fate: fc.constantFrom('kept', 'editedTwice', 'deleted', 'recovered'),
});

test('export, wipe and restore gives the same book, and restoring again changes nothing', () =>
  fc.assert(
    fc.asyncProperty(fc.array(card, { maxLength: 5 }), text, async (cards, name) => {
      const salon = await openSalon();
      await salon.profile.save({ name, defaultUnit: 'ml' });
      for (const { name, records, fate } of cards) {
        const client = await salon.addClient(name);
        if (fate === 'recovered') await salon.clients.remove(client.id);
        for (const [table, fields] of records) await salon.add(table, client, fields);
        for (const notes of fate === 'editedTwice' ? 'ab' : '')
          await salon.clients.save({ id: client.id, baseRev: client.rev, fields: { notes } });
        if (fate === 'deleted') await salon.clients.remove(client.id);
      }
      const view = async () => [bookOf(salon), await salon.profile.get(), await salon.recovered.list()];
      const [before, file] = [await view(), await salon.exportJson()];
      await salon.wipe();
      await salon.restoreFrom(file);
      expect(await view()).toEqual(before);
      const once = rowsOf(salon, 'select * from records');
      await salon.restoreFrom(file, { bringsBack: true });
      expect(rowsOf(salon, 'select * from records')).toEqual(once);
    }),
    { seed: 7, numRuns: 40 }
  ));

test('a backup of format 1 opens whole', async () => {
  const salon = await openSalon();
  const file = readFileSync('test/fixtures/backups/format-1.json');
  expect((await salon.restoreFrom(file)).unreadable).toBe(0);
  const [kept, again] = [file, await salon.exportJson()].map((bytes) => JSON.parse(bytes));
  for (const table of BOOK_TABLES) expect(again[table]).toEqual(kept[table] ?? []);
  expect(await salon.names({ search: '9/16' })).toEqual(['Elena Koch']);
});

describe('into a book that has data', () => {
  let salon, mira, visit, file;
  beforeEach(async () => {
    salon = await openSalon();
    mira = await salon.addClient('Mira');
    visit = await salon.addVisit(mira, '2027-01-05');
    file = await salon.exportJson();
    salon.setClock('2027-01-08T12:00');
  });

  test.each([
    ['2027-01-07T18:00', 'here', 'there'],
    ['2027-01-09T12:00', 'there', 'here'],
  ])('an edit made elsewhere at %s shows "%s" and keeps "%s"', async (moment, shown, kept) => {
    const other = await openSalon();
    await other.restoreFrom(file);
    other.setClock(moment);
    await other.clients.save({ id: mira.id, fields: { notes: 'there' } });
    await salon.clients.save({ id: mira.id, fields: { notes: 'here' } });
    const { outcomes } = await salon.restoreFrom(await other.exportJson());
    expect(outcomes).toEqual({ added: 0, differing: 1, same: 1, deletedSince: 0 });
    await salon.restoreFrom(file);
    expect(await salon.versions.page(PAGE)).toMatchObject([{ fields: { notes: kept }, current: { notes: shown } }]);
  });

  test('what was deleted since comes back only when asked for, even after the purge', async () => {
    await salon.clients.remove(mira.id);
    salon.setClock('2027-03-01T12:00');
    await salon.book.purge();
    expect([(await salon.restoreFrom(file)).outcomes.deletedSince, await salon.names()]).toEqual([2, []]);
    await salon.restoreFrom(file, { bringsBack: true });
    expect(await salon.card.page('visits', mira.id, PAGE)).toMatchObject([{ id: visit.id }]);
  });

  test('a file grants no Pro, and a damaged record is counted and holds up no other', async () => {
    const empty = await openSalon();
    const edited = {
      ...JSON.parse(file),
      entitlements: [{ status: 'active' }],
      visits: [{ ...visit, bowls: 3 }, null],
    };
    expect((await empty.restoreFrom(`\uFEFF${JSON.stringify(edited, null, 2)}`)).unreadable).toBe(2);
    expect([await empty.names(), empty.membership.state().entitlements]).toEqual([['Mira'], []]);
  });

  test('a restore that fails halfway leaves nothing of itself', async () => {
    const empty = await openSalon();
    const onProgress = () => {
      throw new Error('disk is full');
    };
    await expect(empty.restoreFrom(file, { onProgress })).rejects.toThrow('disk is full');
    expect(bookOf(empty).flat()).toEqual([]);
  });

  test.each([
    ['cutOff', () => fileOf(file.subarray(0, -40))],
    ['foreign', () => fileOf('{"clients":[]}')],
    ['foreign', () => fileOf('Name,Phone')],
    ['newer', () => fileOf('{"format":"tintkeep","version":2}')],
    ['tooLarge', () => ({ ...fileOf('{'), size: 2 ** 30 })],
  ])('a file is refused as %s', (code, make) => expect(salon.restore.open(make())).rejects.toMatchObject({ code }));
});
