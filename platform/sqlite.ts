import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlDriver } from '@/db/driver';

export async function openSqlite(): Promise<SqlDriver> {
  const database = await openDatabaseAsync('tintkeep.db');
  // Values always travel as parameters, so there are few distinct statements. Closing the database finalizes them.
  const prepared = new Map<string, SQLiteStatement>();

  return {
    execute: (script) => database.execAsync(script),
    async query(source, params) {
      const statement = prepared.get(source) ?? (await database.prepareAsync(source));
      prepared.set(source, statement);
      try {
        const result = await statement.executeForRawResultAsync(params);
        return await result.getAllAsync();
      } catch (error) {
        // A statement that failed reports its failure once more on its next use, finalizing included.
        prepared.delete(source);
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
    close: () => database.closeAsync(),
  };
}
