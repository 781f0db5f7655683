import { inTransaction } from './connection';
import { BookUnavailableError, type SqlDriver } from './driver';
import bundled from './migrations/migrations';

/** Applies each migration that the file has not had, whole or not at all. `user_version` counts them. */
export async function migrate(driver: SqlDriver, scripts: string[] = Object.values(bundled.migrations)): Promise<void> {
  const [version] = await driver.query('pragma user_version', []);
  const applied = Number(version?.[0]);
  if (applied > scripts.length) throw new BookUnavailableError('newerRelease');

  for (const [index, script] of [...scripts.entries()].slice(applied)) {
    await inTransaction(driver, () => driver.execute(`${script}\npragma user_version = ${index + 1};`));
  }
}
