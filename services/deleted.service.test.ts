import { fileOf, openSalon } from '@/test/support/salon';
import { gainsOf } from './import/gains';
import { readClientFile } from './import/readClientFile';

let salon, mira, earlier, visit;
const listed = () => salon.deleted.page({ offset: 0, limit: 99 });
const visitIds = async ({ id }) => (await salon.card.page('visits', id, { offset: 0, limit: 99 })).map((one) => one.id);

beforeEach(async () => {
  salon = await openSalon();
  mira = await salon.addClient('Mira', { phone: '555 0100', birthDate: '--04-12', notes: 'secret' });
  [earlier, visit] = [
    await salon.addVisit(mira, '2027-01-01', { nextTime: 'secret' }),
    await salon.addVisit(mira, '2027-01-02'),
  ];
});

describe('recently deleted', () => {
  beforeEach(async () => {
    await salon.clients.save({ id: mira.id, baseRev: 'unseen', fields: { notes: 'another secret' } });
    await salon.card.remove('visits', earlier.id);
    await salon.clients.remove(mira.id);
  });

  test('a client comes back with exactly what was deleted with them', async () => {
    expect(await listed()).toMatchObject([
      { id: mira.id, alongWith: { visits: 1 } },
      { id: earlier.id, clientName: 'Mira' },
    ]);
    await salon.deleted.bringBack([{ table: 'clients', id: mira.id }]);
    expect([await visitIds(mira), (await listed()).map(({ id }) => id)]).toEqual([[visit.id], [earlier.id]]);
  });

  test('a record brings its deleted client back too', async () => {
    await salon.deleted.bringBack([{ table: 'visits', id: earlier.id }]);
    expect([await salon.names(), await visitIds(mira)]).toEqual([['Mira'], [visit.id, earlier.id]]);
  });

  test('erasing a client leaves nothing of them in the file', async () => {
    await salon.deleted.erase({ table: 'clients', id: mira.id });
    expect([await listed(), salon.driver.database.serialize().includes('secret')]).toEqual([[], false]);
  });
});

test('a merge loses no record or detail', async () => {
  const twin = await salon.addClient('Mira K.', {
    phone: '555 0199',
    email: 'mira@example.com',
    birthDate: '1980-04-12',
    notes: 'Henna',
  });
  const moved = await salon.addVisit(twin, '2027-01-03');
  await salon.add('cautions', twin, { kind: 'allergy', text: 'PPD' });
  await salon.merge.merge(mira.id, twin.id, (detail, value) => `${detail}: ${value}`);
  expect(await salon.clients.overview(mira.id)).toMatchObject({
    client: {
      phone: '555 0100',
      email: 'mira@example.com',
      birthDate: '1980-04-12',
      notes: 'secret\nHenna\nname: Mira K.\nphone: 555 0199',
    },
    visitCount: 3,
    alert: 'allergy',
  });
  expect([await salon.names(), (await visitIds(mira))[0]]).toEqual([['Mira'], moved.id]);
});

test('a merge whose notes cannot fit changes nothing', async () => {
  const twin = await salon.addClient('Mira', { notes: 'x'.repeat(10_000) });
  expect([await salon.merge.merge(mira.id, twin.id), await salon.names()]).toEqual(['notesTooLong', ['Mira', 'Mira']]);
});

test('undoing an import keeps the clients that were worked on since', async () => {
  await salon.imports.add({ clients: ['Ada', 'Bea', 'Cleo'].map((name) => ({ name })) }, 'list.csv');
  const { existing } = await salon.imports.open(fileOf('Name\nAda', 'list.csv'));
  await salon.addVisit(
    existing.find(({ name }) => name === 'Ada'),
    '2027-01-03'
  );
  await salon.clients.save({ id: existing.find(({ name }) => name === 'Bea').id, fields: { notes: 'Tea' } });
  expect(salon.driver.database.prepare('select count(added_at) from client_index').pluck().get()).toBe(1);
  expect(await salon.imports.undo((await salon.imports.last()).id)).toBe(1);
  expect(await salon.names()).toEqual(['Ada', 'Bea', 'Mira']);
});

test('an import fills the blanks of a card, from the first namesake only, until it is undone', async () => {
  const ann = await salon.addClient('Ann Lee');
  const bytes = Buffer.from('Name,Phone,Notes\nAnn Lee,555 0101,PPD\nAnn Lee,555 0202,');
  const { clients, skipped } = await readClientFile(bytes, { fileName: 'a.csv', locale: 'en-US', existing: [ann] });
  await salon.imports.add({ clients, gains: gainsOf(skipped) }, 'a.csv');
  expect([(await salon.clients.find(ann.id)).notes, await salon.names({ search: 'ann' })]).toEqual([
    'PPD',
    ['Ann Lee', 'Ann Lee'],
  ]);
  await salon.imports.undo((await salon.imports.last()).id);
  expect([(await salon.clients.find(ann.id)).notes, await salon.names({ search: 'ann' })]).toEqual([
    undefined,
    ['Ann Lee'],
  ]);
});

test('a backup is due after 30 days with changes and no export or dismissal', async () => {
  const isDueOn = (day) => (salon.setClock(`${day}T13:00`), salon.backupReminder.isDue());
  expect([await isDueOn('2027-02-05'), await isDueOn('2027-02-06')]).toEqual([false, true]);
  await salon.backupReminder.dismiss();
  expect([await isDueOn('2027-03-01'), await isDueOn('2027-03-10')]).toEqual([false, true]);
  await salon.exportJson();
  expect(await isDueOn('2027-06-01')).toBe(false);
  await salon.addClient('Noor');
  expect(await isDueOn('2027-06-01')).toBe(true);
});
