import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Book } from '@/db/book';
import { putAll } from '@/db/sqlLists';
import { drafts } from '@/db/tables';
import type { Writer } from '@/db/writer';
import { withClientNames } from './namedRecords';

export type Draft = typeof drafts.$inferSelect;

/** An editor's address. Each has a draft of its own, so starting one record never overwrites another's. */
export type DraftKey = Pick<Draft, 'clientId' | 'table' | 'recordId' | 'from'>;
export type NamedDraft = Draft & { clientName?: string };

export interface DraftsService {
  /** The newest first. */
  list(): Promise<NamedDraft[]>;
  find(key: DraftKey): Promise<NamedDraft | undefined>;
  /** Cheap enough for every keystroke: of calls that wait their turn, only the last is written. */
  keep(draft: Omit<Draft, 'typedAt'>): Promise<void>;
  drop(id: string): Promise<void>;
}

const at = ({ clientId, table, recordId, from }: DraftKey): SQL | undefined =>
  and(eq(drafts.clientId, clientId), eq(drafts.table, table), eq(drafts.recordId, recordId), eq(drafts.from, from));

export async function dropDraft({ db, topics }: Writer, id: string): Promise<void> {
  const photos = sql<number | null>`json_array_length(${drafts.values}, '$.photos.added')`;
  const dropped = await db.delete(drafts).where(eq(drafts.id, id)).returning({ photos });
  if (dropped.length > 0) topics.add('drafts');
  if (dropped.some((draft) => draft.photos)) topics.add('erased');
}

export function createDraftsService(book: Book): DraftsService {
  let latest: { id: string } | undefined;

  const read = (which?: SQL): Promise<NamedDraft[]> =>
    book.read(async (db) => {
      const rows = await db.select().from(drafts).where(which).orderBy(desc(drafts.typedAt));
      return withClientNames(
        db,
        rows.map((row) => ({ ...row, fields: { clientId: row.clientId } }))
      );
    });

  return {
    list: () => read(),
    find: async (key) => (await read(at(key)))[0],

    keep(draft) {
      latest = draft;
      return book.write(async ({ db, now, topics }) => {
        if (latest !== draft && latest?.id === draft.id) return;
        // Lists of drafts show only that one exists, so they are not refreshed for each letter.
        if (!(await db.select({ id: drafts.id }).from(drafts).where(at(draft)).get())) topics.add('drafts');
        const { clientId, table, recordId, from } = drafts;
        await putAll(db, drafts, [clientId, table, recordId, from], [{ ...draft, typedAt: now.toISOString() }]);
      });
    },

    drop: (id) => book.write((writer) => dropDraft(writer, id)),
  };
}
