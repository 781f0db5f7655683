import { and, eq, ne, or, sql } from 'drizzle-orm';
import type { Book } from '@/db/book';
import { searchClients, type ListedClient, type SearchRequest } from '@/db/clientSearch';
import { findLive } from '@/db/rows';
import { clientIndex } from '@/db/tables';
import { digitsOf } from '@/helpers/fold';
import { nameSortKey } from '@/helpers/nameSortKey';
import { LOCAL_DIGITS } from '@/helpers/searchTerms';
import type { Client } from '@/schemas/records';

export interface ClientListService {
  page(request: SearchRequest & { alphabet: string }): Promise<ListedClient[]>;
  /** Another client with the same name or the same phone, if there is one. */
  likelyDuplicate(client: { id: string; name: string; phone: string }, alphabet: string): Promise<Client | undefined>;
}

export function createClientListService(book: Book): ClientListService {
  return {
    async page(request) {
      await book.sortIn(request.alphabet);
      return book.read((db) => searchClients(db, request));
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
        return found && findLive(db, 'clients', found.id);
      });
    },
  };
}
