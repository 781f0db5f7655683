import { openSalon } from '@/test/support/salon';
import { sqliteDriver } from '@/test/support/sqlite';
import { migrate } from './migrate';

const tablesOf = ({ database }) => database.prepare('select name from sqlite_schema order by name').pluck().all();

test('opening a book again changes nothing in it', async () => {
  const first = await openSalon();
  const mira = await first.addClient('Mira');
  const again = await openSalon({ driver: first.driver });
  expect(await again.clients.find(mira.id)).toEqual(mira);
});

test('a migration that fails is taken back whole, and tried again next time', async () => {
  const driver = sqliteDriver();
  await expect(migrate(driver, ['create table a (x);', 'create table b (x); nonsense;'])).rejects.toMatchObject({
    code: 'SQLITE_ERROR',
  });
  expect(tablesOf(driver)).toEqual(['a']);
  await migrate(driver, ['create table a (x);', 'create table b (x);']);
  expect(tablesOf(driver)).toEqual(['a', 'b']);
});

test('a book from a newer release is left alone', async () => {
  const driver = sqliteDriver();
  driver.database.pragma('user_version = 999');
  await expect(migrate(driver)).rejects.toMatchObject({ reason: 'newerRelease' });
  expect(tablesOf(driver)).toEqual([]);
});
