import { inTransaction } from './connection';
import { BookUnavailableError, type SqlDriver } from './driver';
import bundled from './migrations/migrations';

/** Applies the migrations that the file has not had, and then `finish`: all or nothing. `user_version` counts them. */
export async function migrate(
  driver: SqlDriver,
  finish?: () => Promise<void>,
  scripts: string[] = Object.values(bundled.migrations)
): Promise<void> {
  const [version] = await driver.query('pragma user_version', []);
  const applied = Number(version?.[0]);
  if (applied > scripts.length) throw new BookUnavailableError('newerRelease');
  if (applied === scripts.length) return;

  await inTransaction(driver, async () => {
    await driver.execute([...scripts.slice(applied), `pragma user_version = ${scripts.length};`].join('\n'));
    await finish?.();
  });
}
