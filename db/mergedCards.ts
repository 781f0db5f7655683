import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { columnsOf, contentOf, findLive, isRecovered, type RecordRow } from './rows';
import { records } from './tables';
import { stampAfter } from './versions';
import type { Writer } from './writer';

/** A card that was merged away says where to, and when. The moment tells that delete from any later one. */
export const wasMerged = sql`(${records.data} ->> 'mergedAt' is ${records.deletedAt})`;

export const isMerged = (row: RecordRow): boolean => contentOf(row).mergedAt === row.deletedAt;

/**
 * Moves a card's records to another, deleted ones too. A move is stamped just after what it moves, so an edit or a
 * delete that another device has yet to send wins over it.
 */
export async function moveRecords(writer: Writer, fromId: string, clientId: string, planShift = 0): Promise<void> {
  const rows = await writer.db
    .select()
    .from(records)
    .where(and(eq(records.clientId, fromId), isNotNull(records.data)));
  await writer.put(
    rows.map((stored) => {
      const content = Object.assign(contentOf(stored), { clientId });
      if (stored.table === 'planSteps') content.order = Number(content.order) + planShift;
      return { stored, row: { ...stored, ...columnsOf(content), ...stampAfter(stored, writer.newId()) } };
    })
  );
}

/** Sends on what another device put on a card before it heard of the merge. */
export async function followMerges(writer: Writer): Promise<void> {
  const { db } = writer;
  for (const card of await db
    .select()
    .from(records)
    .where(and(isRecovered(db), wasMerged))) {
    const target = await findLive(db, 'clients', String(contentOf(card).mergedInto));
    if (target) await moveRecords(writer, card.id, target.id);
  }
}
