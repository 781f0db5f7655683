import { and, desc, or, sql, type SQL } from 'drizzle-orm';
import type { ClientSort } from '@/constants/book';
import { fold } from '@/helpers/fold';
import { excerptOf, searchTerms, type SearchTerm } from '@/helpers/searchTerms';
import type { Client } from '@/schemas/records';
import { summaryColumns, type VisitSummary } from './clientIndex';
import type { Db } from './connection';
import type { Page } from './rows';
import { clientIndex, dyeUses, records } from './tables';

export interface ListedClient extends Pick<Client, 'id' | 'name' | 'phone'>, VisitSummary {
  /** Why the search found the client, where the name and phone do not show it. */
  found?: { in: 'formula' | 'notes'; text: string };
}

export interface SearchRequest extends Page {
  search: string;
  sort: ClientSort;
}

/** SQLite limits how deep a condition may be, and no pasted paragraph needs more words than this to be found. */
const MOST_WORDS = 50;

const { id, label, sortKey, lastVisit, searchText, phoneDigits, dyeText } = clientIndex;

const inDetails = (term: SearchTerm): SQL | undefined =>
  or(
    sql`instr(${searchText}, ${term.text})`,
    term.phoneDigits === undefined ? undefined : sql`instr(${phoneDigits}, ${term.phoneDigits})`
  );

const inDyes = ({ dye }: SearchTerm): SQL | undefined => (dye ? sql`instr(${dyeText}, ${dye})` : undefined);

const notesOfClient = sql`(select ${records.data} ->> 'notes' from ${records} where ${records.table} = 'clients' and ${records.id} = ${id})`;

/** Of the client's dyes, the one that most words of the search are in. */
function closestDye(terms: SearchTerm[]): SQL {
  const { brand, shade, brandText, shadeText, clientId, uses } = dyeUses;
  const hits = terms.flatMap(({ dye }) => (dye ? sql`(instr(${brandText} || ${shadeText}, ${dye}) > 0)` : []));
  return sql`(select trim(${brand} || ' ' || ${shade}) from ${dyeUses} where ${clientId} = ${id}
    order by ${sql.join(hits, sql`+`)} desc, ${uses} desc limit 1)`;
}

/** A page of the client list. Those found by name, phone or notes come first, then those found only by a dye. */
export async function searchClients(db: Db, { search, sort, offset, limit }: SearchRequest): Promise<ListedClient[]> {
  const terms = searchTerms(search).slice(0, MOST_WORDS);

  async function list(
    which: SQL | undefined,
    page: Page,
    source: SQL,
    explain: (text: string, name: string) => ListedClient['found']
  ): Promise<ListedClient[]> {
    const rows = await db
      .select({ id, label, ...summaryColumns, text: sql<string | null>`${source}` })
      .from(clientIndex)
      .where(which)
      .orderBy(...(sort === 'lastVisit' ? [desc(lastVisit)] : []), sortKey, id)
      .limit(page.limit)
      .offset(page.offset);
    return rows.map(({ label: named, text, ...row }) => ({
      ...row,
      ...named,
      found: text ? explain(text, named.name) : undefined,
    }));
  }

  const byDetails = and(...terms.map(inDetails));
  const first = await list(byDetails, { offset, limit }, byDetails ? notesOfClient : sql`null`, (notes, name) => {
    const term = terms.find(({ text }) => !fold(name).includes(text) && fold(notes).includes(text));
    return term && { in: 'notes', text: excerptOf(notes, term) };
  });
  const hasDye = or(...terms.map(inDyes));
  if (first.length === limit || !hasDye) return first;

  const isPastThem = first.length === 0 && offset > 0;
  const passed = isPastThem ? offset - (await db.$count(clientIndex, byDetails)) : 0;
  const byDye = and(hasDye, ...terms.map((term) => or(inDyes(term), inDetails(term))), sql`not (${byDetails})`);
  const rest = { offset: passed, limit: limit - first.length };
  return [...first, ...(await list(byDye, rest, closestDye(terms), (text) => ({ in: 'formula', text })))];
}
