import { and, count, eq, gt, isNull, max, or, sql } from 'drizzle-orm';
import type { Db } from '@/db/connection';
import { isRecovered } from '@/db/rows';
import { records } from '@/db/tables';

interface ExportPage {
  /** Each record as JSON on a line of its own, with commas between them. */
  text: string;
  size: number;
  lastId: string | null;
}

const PAGE_SIZE = 1000;
const { id, updatedAt, deletedAt, rev, replaces, data } = records;

/** The fields are stored as JSON already, and no stamp holds a character that JSON would escape. */
const recordText = sql`'{' || coalesce(nullif(substr(${data}, 2, length(${data}) - 2), '') || ',', '')
  || '"id":"' || ${id} || '","updatedAt":"' || ${updatedAt} || '","rev":"' || ${rev} || '"'
  || coalesce(',"replaces":' || nullif(${replaces}, '[]'), '')
  || coalesce(',"deletedAt":"' || ${deletedAt} || '"', '') || '}'`;

/** Live records, and recovered clients, without whom some of those would have no name. A page comes as one text. */
async function pageAfter(db: Db, table: string, lastId: string | null): Promise<ExportPage | undefined> {
  const rows = db
    .select({ id, text: recordText.as('text') })
    .from(records)
    .where(and(eq(records.table, table), gt(id, lastId ?? ''), or(isNull(deletedAt), isRecovered(db))))
    .orderBy(id)
    .limit(PAGE_SIZE)
    .as('page');
  const text = sql<string>`group_concat(${rows.text}, ${',\n'})`;
  const page = await db
    .select({ text, size: count(), lastId: max(rows.id) })
    .from(rows)
    .get();
  return page?.size ? page : undefined;
}

/** SQLite reads the next page on its own thread while `take` works on this one. */
export async function forEachPage(db: Db, table: string, take: (page: ExportPage) => void): Promise<void> {
  let page = await pageAfter(db, table, null);
  while (page) {
    const next = pageAfter(db, table, page.lastId);
    try {
      take(page);
    } finally {
      page = await next;
    }
  }
}
