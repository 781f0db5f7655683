import { eq } from 'drizzle-orm';
import { LIMITS } from '@/constants/limits';
import type { Book } from '@/db/book';
import { moveRecords } from '@/db/mergedCards';
import { findLive } from '@/db/rows';
import { contactLinks, drafts } from '@/db/tables';
import type { Writer } from '@/db/writer';
import { digitsOf, fold } from '@/helpers/fold';
import type { Client, Fields } from '@/schemas/records';
import { readPlan } from './plan.service';

const DETAILS = ['name', 'phone', 'email', 'birthDate'] as const;

/** Writes a detail that has no room on the merged card as a line for its notes. */
type Describe = (detail: (typeof DETAILS)[number], value: string) => string;

export interface MergeService {
  /** Moves all of the other card onto the kept one, and deletes it. Nothing changes if their notes cannot fit. */
  merge(keptId: string, otherId: string, describe: Describe): Promise<'merged' | 'notesTooLong'>;
}

function mergedDetails(kept: Client, other: Client, describe: Describe): Partial<Fields<'clients'>> {
  const merged: Partial<Fields<'clients'>> = {};
  const notes = [kept.notes, `\n${kept.notes}\n`.includes(`\n${other.notes}\n`) ? undefined : other.notes];
  for (const detail of DETAILS) {
    // One may be the other with more to it: a phone with its country code, or a birthday with its year.
    const isDigits = detail !== 'name' && !/\p{L}/u.test(`${kept[detail] ?? ''}${other[detail] ?? ''}`);
    const [ours = '', theirs = ''] = [kept, other].map((client) => (isDigits ? digitsOf : fold)(client[detail] ?? ''));
    const covers = (fuller: string, part: string): boolean =>
      !part || (isDigits ? fuller.endsWith(part) : fuller === part);
    if (covers(ours, theirs)) continue;
    if (covers(theirs, ours)) merged[detail] = other[detail];
    else notes.push(describe(detail, other[detail] ?? ''));
  }
  return { ...merged, notes: notes.filter(Boolean).join('\n') || undefined };
}

async function moveCard(writer: Writer, fromId: string, clientId: string): Promise<void> {
  const { db } = writer;
  const planShift =
    ((await readPlan(db, clientId)).at(-1)?.order ?? 0) + 1 - ((await readPlan(db, fromId))[0]?.order ?? 0);
  await moveRecords(writer, fromId, clientId, planShift);

  const link = await db.select().from(contactLinks).where(eq(contactLinks.clientId, fromId)).get();
  if (link)
    await db
      .insert(contactLinks)
      .values({ ...link, clientId })
      .onConflictDoNothing();
  // Its own id keeps a moved draft apart from one that the kept card has for the same editor.
  await db.update(drafts).set({ clientId, from: drafts.id }).where(eq(drafts.clientId, fromId));
}

export function createMergeService(book: Book): MergeService {
  return {
    merge: (keptId, otherId, describe) =>
      book.write(async (writer) => {
        const kept = await findLive(writer.db, 'clients', keptId);
        const other = await findLive(writer.db, 'clients', otherId);
        if (!kept || !other || keptId === otherId) throw new Error('A merge needs two cards.');
        const fields = mergedDetails(kept, other, describe);
        if ((fields.notes?.length ?? 0) > LIMITS.longText) return 'notesTooLong';
        await writer.save('clients', { id: keptId, fields });
        await moveCard(writer, otherId, keptId);
        await writer.save('clients', {
          id: otherId,
          fields: { mergedInto: keptId, mergedAt: writer.now.toISOString() },
        });
        await writer.remove('clients', otherId);
        return 'merged';
      }),
  };
}
