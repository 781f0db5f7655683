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

const inPhone = ({ phoneDigits: digits }: SearchTerm): SQL | undefined =>
  digits === undefined ? undefined : sql`instr(${phoneDigits}, ${digits})`;

const inLabel = (term: SearchTerm): SQL | undefined =>
  or(sql`instr(${searchText}, ${term.text}) between 1 and instr(${searchText}, char(10))`, inPhone(term));

const inDetails = (term: SearchTerm): SQL | undefined => or(sql`instr(${searchText}, ${term.text})`, inPhone(term));

const inDyes = ({ dye }: SearchTerm): SQL | undefined => (dye ? sql`instr(${dyeText}, ${dye})` : undefined);

const notesOfClient = sql`(select ${records.data} ->> 'notes' from ${records} where ${records.table} = 'clients' and ${records.id} = ${id})`;

/** Of the client's dyes, the one that most words of the search are in. */
function closestDye(terms: SearchTerm[]): SQL {
  const { brand, shade, brandText, shadeText, clientId, uses } = dyeUses;
  const hits = terms.flatMap(({ dye }) => (dye ? sql`(instr(${brandText} || ${shadeText}, ${dye}) > 0)` : []));
  return sql`(select trim(${brand} || ' ' || ${shade}) from ${dyeUses} where ${clientId} = ${id}
    order by ${sql.join(hits, sql`+`)} desc, ${uses} desc limit 1)`;
}

/** The clients that a search finds in one way. */
interface Tier {
  which: SQL | undefined;
  /** The text that `explain` is given for each. */
  source?: SQL;
  explain?(text: string, name: string): ListedClient['found'];
}

/** Those found by name or phone come first, then by a note, then by a dye. */
function tiersOf(terms: SearchTerm[]): Tier[] {
  const byLabel = and(...terms.map(inLabel));
  const byDetails = and(...terms.map(inDetails));
  const hasDye = or(...terms.map(inDyes));
  const tiers: Tier[] = [{ which: byLabel }];
  if (byDetails) {
    tiers.push({
      which: and(byDetails, sql`not (${byLabel})`),
      source: notesOfClient,
      explain(notes, name) {
        const term = terms.find(({ text }) => !fold(name).includes(text) && fold(notes).includes(text));
        return term && { in: 'notes', text: excerptOf(notes, term) };
      },
    });
  }
  if (hasDye) {
    tiers.push({
      which: and(hasDye, ...terms.map((term) => or(inDyes(term), inDetails(term))), sql`not (${byDetails})`),
      source: closestDye(terms),
      explain: (text) => ({ in: 'formula', text }),
    });
  }
  return tiers;
}

/** A page of the client list. */
export async function searchClients(db: Db, { search, sort, offset, limit }: SearchRequest): Promise<ListedClient[]> {
  const page: ListedClient[] = [];
  let toSkip = offset;
  for (const { which, source = sql`null`, explain } of tiersOf(searchTerms(search).slice(0, MOST_WORDS))) {
    const rows = await db
      .select({ id, label, ...summaryColumns, text: sql<string | null>`${source}` })
      .from(clientIndex)
      .where(which)
      .orderBy(...(sort === 'lastVisit' ? [desc(lastVisit)] : []), sortKey, id)
      .limit(limit - page.length)
      .offset(toSkip);
    for (const { label: named, text, ...row } of rows)
      page.push({ ...row, ...named, found: text ? explain?.(text, named.name) : undefined });
    if (page.length === limit) break;
    toSkip = rows.length === 0 && toSkip > 0 ? toSkip - (await db.$count(clientIndex, which)) : 0;
  }
  return page;
}
