import { and, desc, sql, type SQL } from 'drizzle-orm';
import { EARLIER_VERSIONS } from '@/constants/sync';
import type { Book } from '@/db/book';
import {
  columnsOf,
  contentOf,
  findLive,
  keyOf,
  liveIn,
  rowAt,
  rowsAt,
  storedColumns,
  toStored,
  type Page,
} from '@/db/rows';
import { records } from '@/db/tables';
import type { Content } from '@/schemas/api/sync';
import { isReadable } from '@/schemas/records';
import { withClientNames, type NamedRecord } from './namedRecords';
import { reviveClient } from './recovered.service';

/** What a record held before a change that was made without seeing it. The id is the version's own. */
export interface EarlierVersion extends NamedRecord {
  savedAt: string;
  /** There is none if the record is deleted. */
  current?: Content;
}

export interface VersionsService {
  /** Of one client's card, or of the whole book. */
  count(clientId?: string): Promise<number>;
  page(page: Page, clientId?: string): Promise<EarlierVersion[]>;
  /** Swaps a version with the current one, so it can be undone. A deleted client comes back with their record. */
  restore(versionId: string, nameIfPurged: string): Promise<void>;
  discard(versionId: string): Promise<void>;
}

const owner = sql`coalesce(${records.data} ->> '$.fields.clientId', ${records.data} ->> 'recordId')`;
const versionsOf = (clientId?: string): SQL | undefined =>
  and(liveIn(EARLIER_VERSIONS), clientId ? sql`${owner} = ${clientId}` : undefined);

export function createVersionsService(book: Book): VersionsService {
  return {
    count: (clientId) => book.read((db) => db.$count(records, versionsOf(clientId))),

    page: ({ offset, limit }, clientId) =>
      book.read(async (db) => {
        const rows = await db
          .select(storedColumns)
          .from(records)
          .where(versionsOf(clientId))
          .orderBy(desc(records.updatedAt), records.id)
          .limit(limit)
          .offset(offset);
        const versions = rows.map(toStored<'earlierVersions'>).map(({ id, table, recordId, fields, updatedAt }) => ({
          table,
          id: recordId,
          fields,
          versionId: id,
          savedAt: updatedAt,
        }));
        const now = await rowsAt(db, versions);
        return (await withClientNames(db, versions)).map(({ versionId, ...version }) => {
          const row = now.get(keyOf(version));
          return { ...version, id: versionId, current: row && !row.deletedAt ? contentOf(row) : undefined };
        });
      }),

    restore: (versionId, nameIfPurged) =>
      book.write(async (writer) => {
        const version = await findLive(writer.db, EARLIER_VERSIONS, versionId);
        if (!version) return;
        const { table, recordId: id, fields, rev } = version;
        if (!isReadable(table, fields)) throw new Error('This release cannot read the version.');
        const stored = await rowAt(writer.db, { table, id });
        const row = { table, id, deletedAt: null, ...columnsOf(fields), ...writer.stamp(stored, rev) };
        await writer.put([{ row, stored }]);
        await writer.remove(EARLIER_VERSIONS, versionId);
        if (row.clientId) await reviveClient(writer, row.clientId, nameIfPurged);
      }),

    discard: (versionId) => book.write((writer) => writer.remove(EARLIER_VERSIONS, versionId)),
  };
}
