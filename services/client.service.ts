import { and, eq, max, or, sql } from 'drizzle-orm';
import { PROFILE_ID } from '@/constants/book';
import type { Book } from '@/db/book';
import { summaryColumns, type VisitSummary } from '@/db/clientIndex';
import type { Db } from '@/db/connection';
import { hasPhotos, listPhotos, type ShownPhoto } from '@/db/photoRows';
import { findLive, keyedBy, liveIn, liveOnCard, newestFirst, rowAt, storedColumns, toStored } from '@/db/rows';
import { among } from '@/db/sqlLists';
import { clientIndex, contactLinks, records } from '@/db/tables';
import type { Edit, Seen } from '@/db/writer';
import type { AllergyTest, CardTable, CareAdvice, Caution, Client, PlanStep, Stored, Visit } from '@/schemas/records';
import { linkContact } from './contacts.service';
import { inPlanOrder } from './plan.service';

/** All that the top of a client's card and its Overview show. */
export interface ClientOverview extends VisitSummary {
  client: Client;
  /** The newest visits, up to today, that have a formula and a diagnostic. A haircut hides neither. */
  formulaVisit?: Visit;
  diagnosticVisit?: Visit;
  /** From the last visit, and from the last formula if that was earlier. */
  nextTimeNotes: string[];
  openSteps: PlanStep[];
  latestCare?: CareAdvice;
  /** The newest first. */
  allergyTests: AllergyTest[];
  cautions: Caution[];
  photos: ShownPhoto[];
}

export interface ClientService {
  find(id: string): Promise<Client | undefined>;
  overview(id: string): Promise<ClientOverview | undefined>;
  /** `contactId` is the contact that the details came from. The result says whether the client has one. */
  save(edit: Edit<'clients'>, contactId?: string): Promise<{ client: Client; isLinked: boolean }>;
  /** The client and their live records, as they are now. */
  contents(id: string): Promise<Seen[]>;
  /** Deletes the client with what `contents` gave when the colorist was asked. What has arrived since is spared. */
  remove(id: string, seen?: Seen[]): Promise<void>;
}

const SHOWN_WHOLE = ['planSteps', 'allergyTests', 'cautions'];

function contentsOf(db: Db, clientId: string): Promise<Seen[]> {
  const { table, id, rev } = records;
  return db
    .select({ table, id, rev })
    .from(records)
    .where(or(and(liveIn('clients'), eq(id, clientId)), liveOnCard(clientId)));
}

export function createClientService(book: Book): ClientService {
  return {
    find: (id) => book.read((db) => findLive(db, 'clients', id)),

    overview: (id) =>
      book.read(async (db) => {
        const { lastVisitId: last, formulaVisitId: formula, diagnosticVisitId: diagnostic } = clientIndex;
        const row = await db
          .select({
            client: storedColumns,
            summary: summaryColumns,
            last,
            formula,
            diagnostic,
            care: sql<string | null>`${db
              .select({ id: records.id })
              .from(records)
              .where(liveOnCard(id, 'careAdvice'))
              .orderBy(...newestFirst)
              .limit(1)}`,
            hasPhotos: hasPhotos(clientIndex.id),
          })
          .from(clientIndex)
          .innerJoin(records, and(liveIn('clients'), eq(records.id, clientIndex.id)))
          .where(eq(clientIndex.id, id))
          .get();
        if (!row) return undefined;

        const named = [
          ...[row.last, row.formula, row.diagnostic].map((visitId) => ({ table: 'visits', id: visitId ?? '' })),
          { table: 'careAdvice', id: row.care ?? '' },
        ];
        const columns = { ...storedColumns, table: records.table };
        const rows = await db
          .select(columns)
          .from(records)
          .where(keyedBy(named))
          .unionAll(
            db
              .select(columns)
              .from(records)
              .where(and(liveOnCard(id), among(records.table, SHOWN_WHOLE)))
          );
        const all = <T extends CardTable>(table: T): Stored<T>[] =>
          rows.filter((found) => found.table === table).map(toStored<T>);
        const visits = all('visits');
        const visit = (visitId: string | null): Visit | undefined => visits.find((found) => found.id === visitId);
        return {
          ...row.summary,
          client: toStored<'clients'>(row.client),
          formulaVisit: visit(row.formula),
          diagnosticVisit: visit(row.diagnostic),
          nextTimeNotes: [...new Set([row.last, row.formula].flatMap((visitId) => visit(visitId)?.nextTime ?? []))],
          openSteps: inPlanOrder(all('planSteps')).filter((step) => !step.done),
          latestCare: all('careAdvice')[0],
          allergyTests: all('allergyTests').sort((a, b) => (b.date + b.time).localeCompare(a.date + a.time)),
          cautions: all('cautions'),
          photos: row.hasPhotos ? await listPhotos(db, id) : [],
        };
      }),

    save: (edit, contactId) =>
      book.write(async (writer) => {
        const client = await writer.save('clients', { ...edit, fields: { ownerId: PROFILE_ID, ...edit.fields } });
        if (contactId) await linkContact(writer.db, client.id, contactId);
        const link = await writer.db.select().from(contactLinks).where(eq(contactLinks.clientId, client.id)).get();
        return { client, isLinked: link !== undefined };
      }),

    contents: (id) => book.read((db) => contentsOf(db, id)),

    remove: (id, seen) =>
      book.write(async (writer) => {
        // Records that were deleted together are known by sharing this moment, so no earlier delete may have it.
        const last = await writer.db
          .select({ at: max(records.deletedAt) })
          .from(records)
          .where(eq(records.clientId, id))
          .get();
        const moment = Math.max(writer.now.getTime(), last?.at ? Date.parse(last.at) + 1 : 0);
        // A recovered client is deleted already. They get 30 days anew, and the new records join those that went before.
        const stored = await rowAt(writer.db, { table: 'clients', id });
        if (stored?.deletedAt) await writer.put([{ stored, row: { ...stored, ...writer.stamp(stored) } }]);
        await writer.removeAll(
          seen ?? (await contentsOf(writer.db, id)),
          stored?.deletedAt ?? new Date(moment).toISOString()
        );
      }),
  };
}
