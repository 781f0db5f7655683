import { PROFILE_ID } from '@/constants/book';
import type { Book } from '@/db/book';
import { contentOf, isRecovered, liveOnCard, newestFirst, rowAt } from '@/db/rows';
import { records } from '@/db/tables';
import type { Writer } from '@/db/writer';
import type { NamedRecord } from './namedRecords';

/** A client who was deleted on one device, with what another added to the card meanwhile. */
export interface RecoveredClient {
  id: string;
  /** There is none if the client was erased, or if no device with new records still had their details. */
  name?: string;
  records: NamedRecord[];
}

/** To decline one, remove the client again, which deletes the recovered records too. */
export interface RecoveredService {
  list(): Promise<RecoveredClient[]>;
  keep(id: string, nameIfPurged: string): Promise<void>;
}

/** Undoes the delete of a client, but not of their records. A client who is live, or has yet to arrive, is left alone. */
export async function reviveClient(writer: Writer, id: string, nameIfPurged: string): Promise<void> {
  const stored = await rowAt(writer.db, { table: 'clients', id });
  if (!stored?.deletedAt) return;
  await writer.save('clients', { id, fields: stored.data ? {} : { ownerId: PROFILE_ID, name: nameIfPurged } });
}

export function createRecoveredService(book: Book): RecoveredService {
  return {
    list: () =>
      book.read(async (db) => {
        const recovered: RecoveredClient[] = [];
        for (const client of await db.select().from(records).where(isRecovered(db))) {
          const rows = await db
            .select()
            .from(records)
            .where(liveOnCard(client.id))
            .orderBy(...newestFirst);
          recovered.push({
            id: client.id,
            name: contentOf(client).name as string | undefined,
            records: rows.map((row) => ({ table: row.table, id: row.id, fields: contentOf(row) })),
          });
        }
        return recovered;
      }),

    keep: (id, nameIfPurged) => book.write((writer) => reviveClient(writer, id, nameIfPurged)),
  };
}
