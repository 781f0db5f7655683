import { openSalon } from '@/test/support/salon';

let salon, mira, visit;

async function purgeOn(moment) {
  salon.setClock(moment);
  await salon.book.purge();
}

beforeEach(async () => {
  salon = await openSalon();
  mira = await salon.addClient('Mira');
  await salon.clients.save({ id: mira.id, fields: { notes: 'secret one' } }, 'secret-contact');
  await salon.clients.save({ id: mira.id, fields: { notes: 'secret two' }, baseRev: mira.rev });
  visit = await salon.addVisit(mira, '2027-01-07', { resultNotes: 'secret three' });
  await salon.clients.remove(mira.id);
});

test('a deleted record keeps its content for 30 days', async () => {
  await purgeOn('2027-02-06T11:59');
  expect(salon.row(visit.id).data).toContain('secret three');
});

test('then only a stub is left, with the same stamp and still pending', async () => {
  const before = salon.row(visit.id);
  await purgeOn('2027-02-06T12:00');
  expect(salon.row(visit.id)).toEqual({
    ...before,
    pending: 1,
    data: null,
    client_id: null,
    date: null,
    created_at: null,
  });
});

test('nothing of it can be read in the file: not its earlier versions, its index entry or its contact', async () => {
  expect(salon.driver.database.serialize().includes('secret')).toBe(true);
  await purgeOn('2027-02-06T12:00');
  expect(salon.driver.database.serialize().includes('secret')).toBe(false);
});

test('a deleted client who has a live record is not purged', async () => {
  await salon.addVisit(mira, '2027-01-08');
  await purgeOn('2027-06-01T12:00');
  expect(salon.row(mira.id).data).toContain('Mira');
  expect(salon.row(visit.id).data).toBeNull();
});
