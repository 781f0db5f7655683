import { bowl, line, openSalon } from '@/test/support/salon';
import { sqliteDriver } from '@/test/support/sqlite';
import { migrate } from './migrate';
import bundled from './migrations/migrations';

const tablesOf = ({ database }) => database.prepare('select name from sqlite_schema order by name').pluck().all();

test('opening a book again changes nothing in it', async () => {
  const first = await openSalon();
  const mira = await first.addClient('Mira');
  const again = await openSalon({ driver: first.driver });
  expect(await again.clients.find(mira.id)).toEqual(mira);
});

test('a book of the first layout opens whole, with all that is derived from it', async () => {
  const source = await openSalon();
  const mira = await source.addClient('Mira');
  await source.addVisit(mira, '2027-01-05', { bowls: [bowl(line({ shade: '7/43' }))] });
  const driver = sqliteDriver();
  await migrate(driver, undefined, [bundled.migrations.m0000]);
  const columns = driver.database.pragma('table_info(records)').map(({ name }) => name);
  for (const row of source.driver.database.prepare(`select ${columns} from records`).raw().all()) {
    driver.database.prepare(`insert into records values (${columns.map(() => '?')})`).run(row);
  }
  const opened = await openSalon({ driver });
  expect(await opened.clients.overview(mira.id)).toEqual(await source.clients.overview(mira.id));
  expect(await opened.names({ search: '7/43' })).toEqual(['Mira']);
});

test('a migration that fails is taken back whole, and tried again next time', async () => {
  const driver = sqliteDriver();
  await migrate(driver, undefined, ['create table a (x);']);
  await expect(
    migrate(driver, undefined, ['create table a (x);', 'create table b (x); nonsense;'])
  ).rejects.toMatchObject({
    code: 'SQLITE_ERROR',
  });
  expect(tablesOf(driver)).toEqual(['a']);
  await migrate(driver, undefined, ['create table a (x);', 'create table b (x);']);
  expect(tablesOf(driver)).toEqual(['a', 'b']);
});

test('a book from a newer release is left alone', async () => {
  const driver = sqliteDriver();
  driver.database.pragma('user_version = 999');
  await expect(migrate(driver)).rejects.toMatchObject({ reason: 'newerRelease' });
  expect(tablesOf(driver)).toEqual([]);
});
