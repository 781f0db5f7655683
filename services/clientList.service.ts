import { and, desc, eq, ne, or, sql, type SQL } from 'drizzle-orm';
import type { ClientSort } from '@/constants/book';
import type { Book } from '@/db/book';
import { summaryColumns, type VisitSummary } from '@/db/clientIndex';
import { findLive, type Page } from '@/db/rows';
import { clientIndex } from '@/db/tables';
import { digitsOf } from '@/helpers/fold';
import { nameSortKey } from '@/helpers/nameSortKey';
import { LOCAL_DIGITS, searchTerms, type SearchTerm } from '@/helpers/searchTerms';
import type { Client } from '@/schemas/records';

export type ListedClient = Pick<Client, 'id' | 'name' | 'phone'> & VisitSummary;

interface ListRequest extends Page {
  search: string;
  sort: ClientSort;
  alphabet: string;
}

export interface ClientListService {
  isEmpty(): Promise<boolean>;
  page(request: ListRequest): Promise<ListedClient[]>;
  /** Another client with the same name or the same phone, if there is one. */
  likelyDuplicate(client: { id: string; name: string; phone: string }, alphabet: string): Promise<Client | undefined>;
}

/** SQLite limits how deep a condition may be, and no pasted paragraph needs more words than this to be found. */
const MOST_WORDS = 50;

const matches = ({ text, phoneDigits }: SearchTerm): SQL | undefined =>
  or(
    sql`instr(${clientIndex.searchText}, ${text})`,
    phoneDigits === undefined ? undefined : sql`instr(${clientIndex.phoneDigits}, ${phoneDigits})`
  );

export function createClientListService(book: Book): ClientListService {
  return {
    isEmpty: () => book.read(async (db) => !(await db.select({ id: clientIndex.id }).from(clientIndex).limit(1).get())),

    async page({ search, sort, alphabet, offset, limit }) {
      await book.sortIn(alphabet);
      const { id, sortKey, lastVisit } = clientIndex;
      const rows = await book.read((db) =>
        db
          .select({ id, label: clientIndex.label, ...summaryColumns })
          .from(clientIndex)
          .where(and(...searchTerms(search).slice(0, MOST_WORDS).map(matches)))
          .orderBy(...(sort === 'lastVisit' ? [desc(lastVisit)] : []), sortKey, id)
          .limit(limit)
          .offset(offset)
      );
      return rows.map(({ label, ...row }) => ({ ...row, ...label }));
    },

    async likelyDuplicate({ id, name, phone }, alphabet) {
      await book.sortIn(alphabet);
      const key = nameSortKey(name, alphabet);
      const digits = digitsOf(phone).slice(-LOCAL_DIGITS);
      const alike = or(
        key ? eq(clientIndex.sortKey, key) : undefined,
        digits ? sql`substr(${clientIndex.phoneDigits}, ${-LOCAL_DIGITS}) = ${digits}` : undefined
      );
      if (!alike) return undefined;
      return book.read(async (db) => {
        const found = await db
          .select({ id: clientIndex.id })
          .from(clientIndex)
          .where(and(alike, ne(clientIndex.id, id)))
          .limit(1)
          .get();
        return found && (await findLive(db, 'clients', [found.id]))[0];
      });
    },
  };
}
