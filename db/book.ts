import { dayOf } from '@/helpers/calendarDay';
import { moveIndexToDay, sortIndexIn } from './clientIndex';
import { connect, type Work } from './connection';
import { deriveAfresh } from './derived';
import { readDeviceValue } from './deviceValues';
import type { SqlDriver } from './driver';
import { migrate } from './migrate';
import { purge } from './purge';
import { Writer, type Stamper } from './writer';

type CommitListener = (topics: ReadonlySet<string>) => void;

/** The colorist's records on this device. */
export interface Book extends Stamper {
  today(): string;
  read<Result>(work: Work<Result>): Promise<Result>;
  /** Commits all of the work or none of it, then announces what changed. */
  write<Result>(work: (writer: Writer) => Promise<Result>): Promise<Result>;
  onCommit(listener: CommitListener): () => void;
  /** Makes the order of names that of an alphabet. It costs nothing when it already is. */
  sortIn(alphabet: string): Promise<void>;
  purge(): Promise<void>;
  /** Waits for the work that has been asked for so far. */
  idle(): Promise<void>;
  isWaitedFor(): boolean;
}

export async function openBook(driver: SqlDriver, { now, newId }: Stamper): Promise<Book> {
  const connection = connect(driver);
  const today = (): string => dayOf(now());
  try {
    // Without secure_delete, purged text would stay readable in the file's free pages. The cache is 32 MB,
    // which holds the indexes of a large book. Pages of 16 kB make a restore a quarter quicker.
    await driver.execute('pragma page_size = 16384; pragma secure_delete = on; pragma cache_size = -32000');
    await migrate(driver, () => connection.alone((db) => deriveAfresh(db, today())));
  } catch (error) {
    await driver.close().catch(() => undefined);
    throw error;
  }

  const listeners = new Set<CommitListener>();
  const indexed: { day?: string; alphabet?: string } = {};

  return {
    now,
    newId,
    today,
    read: (work) =>
      connection.alone(async (db) => {
        const day = today();
        if (indexed.day !== day) await moveIndexToDay(db, day);
        indexed.day = day;
        return work(db);
      }),
    async write(work) {
      const { result, topics } = await connection.transaction(async (db) => {
        if (indexed.day !== today()) indexed.day = undefined;
        const writer = new Writer(db, { now, newId });
        return { result: await work(writer), topics: writer.topics };
      });
      if (topics.size > 0) listeners.forEach((listener) => listener(topics));
      return result;
    },
    onCommit(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async sortIn(alphabet) {
      if (indexed.alphabet === alphabet) return;
      const current = await connection.alone((db) => readDeviceValue(db, 'alphabet'));
      if (current !== alphabet) await connection.transaction((db) => sortIndexIn(db, alphabet));
      indexed.alphabet = alphabet;
    },
    isWaitedFor: connection.isWaitedFor,
    idle: () => connection.alone(async () => undefined),
    purge: () => connection.transaction((db) => purge(db, now())),
  };
}
