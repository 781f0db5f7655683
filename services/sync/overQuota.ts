import { eq } from 'drizzle-orm';
import type { Book } from '@/db/book';
import { hasAny } from '@/db/rows';
import { setPending } from '@/db/sync/queue';
import { records } from '@/db/tables';

const foundNoRoom = eq(records.rejection, 'over_quota');

/** Queues again what a full account had no room for. There may be far too many to retry one by one. */
export async function retryOverQuota(book: Book): Promise<void> {
  const any = await book.read((db) => hasAny(db, records, foundNoRoom));
  if (any) await book.write((writer) => setPending(writer, true, foundNoRoom));
}
