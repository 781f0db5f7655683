export type SqlValue = string | number | null;

/** One open SQLite connection. The app hands in expo-sqlite, and tests hand in better-sqlite3. */
export interface SqlDriver {
  /** Runs a script of statements that take no parameters. */
  execute(script: string): Promise<void>;
  /** Runs one statement, and gives each row as a list of its columns. */
  query(statement: string, params: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

/** A reason for the book not opening that the colorist can do something about. */
export class BookUnavailableError extends Error {
  constructor(readonly reason: 'newerRelease' | 'openElsewhere') {
    super(reason);
  }
}
