import { randomUUID } from 'node:crypto';
import { bowl, line, openSalon } from '@/test/support/salon';

let salon, mira;
const edit = (fields, baseRev?) => salon.clients.save({ id: mira.id, fields, baseRev }).then(({ client }) => client);

beforeEach(async () => {
  salon = await openSalon();
  mira = await salon.addClient('Mira', { phone: '555 0100' });
});

test('a write stamps the record, gives it a new rev and marks it pending', async () => {
  salon.driver.database.exec('update records set pending = 0');
  salon.setClock('2027-01-08T09:00Z');
  const edited = await edit({ notes: 'Henna' });
  expect(edited).toMatchObject({ createdAt: mira.createdAt, updatedAt: '2027-01-08T09:00:00.000Z', phone: '555 0100' });
  expect(edited.rev).not.toBe(mira.rev);
  expect(salon.row(mira.id)).toMatchObject({ pending: 1, replaces: JSON.stringify([mira.rev]) });
});

test('the stamp moves forward when the clock has gone back', async () => {
  salon.setClock('2020-01-01T00:00');
  expect(Date.parse((await edit({ notes: 'Henna' })).updatedAt)).toBe(Date.parse(mira.updatedAt) + 1);
});

test('a save that changes nothing keeps its stamp and announces nothing', async () => {
  const listener = jest.fn();
  await salon.book.idle();
  salon.book.onCommit(listener);
  salon.setClock('2027-02-01T00:00');
  expect(await edit({ phone: '555 0100', name: 'Mira', notes: undefined })).toEqual(mira);
  expect(listener).not.toHaveBeenCalled();
  expect(await edit({ phone: undefined })).not.toHaveProperty('phone');
  expect(listener).toHaveBeenCalledWith(new Set(['clients', 'queue']));
});

test('an edit remembers the last 50 revs that it replaces', async () => {
  const revs = [];
  for (let count = 0; count < 60; count++) revs.push((await edit({ notes: `Edit ${count}` })).rev);
  expect(JSON.parse(salon.row(mira.id).replaces)).toEqual(revs.slice(-51, -1));
});

test('an editor that saves over a change it never saw keeps that change as an earlier version', async () => {
  const unseen = await edit({ notes: 'Allergic to PPD' }, mira.rev);
  expect(await salon.versions.count()).toBe(0);
  await edit({ notes: 'Likes tea' }, mira.rev);
  expect(await salon.versions.page({ offset: 0, limit: 9 })).toMatchObject([
    { savedAt: unseen.updatedAt, fields: { notes: 'Allergic to PPD' }, current: { notes: 'Likes tea' } },
  ]);
});

test('fields from a newer release survive an edit, down to a line', async () => {
  const [kept, dropped] = [line(), line()];
  const mixed = bowl(dropped, { ...kept, lot: 'A7' });
  const visit = await salon.addVisit(mira, '2027-01-07', { stylist: 'Sam', bowls: [mixed] });
  const fields = { bowls: [{ id: mixed.id, lines: [{ ...kept, amount: 35 }] }] };
  expect(await salon.card.save('visits', { id: visit.id, fields })).toMatchObject({
    stylist: 'Sam',
    bowls: [{ lines: [{ amount: 35, lot: 'A7' }] }],
  });
});

test('any text is stored as it is', async () => {
  const name = `Robert'); drop table records;-- \u0000 \ud83d "💇" \\`;
  await edit({ name, notes: 'after' });
  expect((await salon.clients.find(mira.id)).name).toBe(name);
  expect(await salon.names({ search: 'after' })).toEqual([name]);
});

test('a record that breaks a rule is refused', async () => {
  await expect(salon.addVisit(mira, '2027-01-07', { bowls: [bowl(line({ amount: 0 }))] })).rejects.toThrow('amount');
  expect(await salon.clients.contents(mira.id)).toHaveLength(1);
});

test('of many writes at once, one that fails takes back only its own', async () => {
  const failing = salon.book.write(async (writer) => {
    await writer.save('clients', { id: randomUUID(), fields: { ownerId: mira.ownerId, name: 'Half done' } });
    throw new Error('disk is full');
  });
  const others = Array.from({ length: 20 }, (_, index) => salon.addClient(`Client ${index}`));
  await expect(failing).rejects.toThrow('disk is full');
  await Promise.all(others);
  expect(await salon.names()).toHaveLength(21);
  expect(await salon.names({ search: 'half' })).toEqual([]);
});

test('a disk that really is full fails the write and leaves the book usable', async () => {
  const { database } = salon.driver;
  database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);
  await expect(edit({ notes: 'x'.repeat(10_000) })).rejects.toMatchObject({ cause: { code: 'SQLITE_FULL' } });
  expect(await salon.clients.find(mira.id)).toEqual(mira);
  expect((await edit({ notes: 'short' })).notes).toBe('short');
});
