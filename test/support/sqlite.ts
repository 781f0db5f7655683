import Database from 'better-sqlite3';

/** The driver interface on a real SQLite database. It keeps a log of each statement and how many rows it gave. */
export function sqliteDriver(file = ':memory:', { keepsLog = true } = {}) {
  const database = new Database(file);
  const log: { source: string; params: unknown[]; rows: number }[] = [];
  return {
    database,
    log,
    execute: async (script) => void database.exec(script),
    async query(source, params) {
      const statement = database.prepare(source);
      const rows = statement.reader ? statement.raw().all(params) : (statement.run(params), []);
      if (keepsLog) log.push({ source, params, rows: rows.length });
      return rows as unknown[][];
    },
    close: async () => void database.close(),
  };
}
