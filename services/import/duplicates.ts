import { digitsOf, fold } from '@/helpers/fold';
import type { ClientDetails } from '@/schemas/forms/clientForm';
import { WHOLE_PHONE_DIGITS } from './contactValues';

type Verdict<Existing> =
  /** `client` also holds the details that only its later duplicates have. */
  | { kind: 'new'; client: ClientDetails }
  /** `of` is the index of the earlier client in the list. */
  | { kind: 'duplicate'; of: number }
  | { kind: 'alreadyInBook'; existing: Existing };

/** What comes before the last ten digits only says how to dial, as Russia's 8 and +7 do. */
const NATIONAL_DIGITS = 10;

/** Whether one is the other with a country or area code. */
function phonesAgree(...phones: (string | undefined)[]): boolean {
  const [a = '', b = ''] = phones.map((phone = '') => digitsOf(phone).slice(-NATIONAL_DIGITS).replace(/^0+/, ''));
  return a.endsWith(b) || b.endsWith(a);
}

/** The details that tell namesakes apart; empty where unknown. The year is its own, since a birth date may lack it. */
function detailsOf({ phone = '', email = '', birthDate = '', notes = '' }: ClientDetails): string[] {
  const year = birthDate.startsWith('-') ? '' : birthDate.slice(0, 4);
  const text = notes.toLowerCase().replace(/\s+/g, ' ');
  return [digitsOf(phone).slice(-WHOLE_PHONE_DIGITS), email.toLowerCase(), birthDate.slice(-5), year, text];
}

/** `shape` has a bit for each detail to keep. */
const keyOf = (details: string[], shape: number): string =>
  details.map((detail, bit) => (shape & (1 << bit) ? detail : '')).join('\0');

/**
 * The people of one name. Comparing each with each would be quadratic in a list full of Annas, so they are indexed
 * once for each shape of question, that is, for each set of details that someone asked about has.
 */
class Namesakes {
  private readonly people = new Map<number, ClientDetails>();
  private readonly indexes = new Map<number, Map<string, Set<number>>>();

  private file(shape: number, id: number, client: ClientDetails): void {
    const index = this.indexes.get(shape);
    const key = keyOf(detailsOf(client), shape);
    index?.set(key, (index.get(key) ?? new Set<number>()).add(id));
  }

  put(id: number, client: ClientDetails): void {
    const before = this.people.get(id);
    this.people.set(id, client);
    this.indexes.forEach((index, shape) => {
      if (before) index.get(keyOf(detailsOf(before), shape))?.delete(id);
      this.file(shape, id, client);
    });
  }

  /** Someone who, for each detail that the client has, has the same or none. */
  find(client: ClientDetails): number | undefined {
    const details = detailsOf(client);
    const shape = details.reduce((bits, detail, bit) => (detail ? bits | (1 << bit) : bits), 0);
    if (!this.indexes.has(shape)) {
      this.indexes.set(shape, new Map());
      this.people.forEach((person, id) => this.file(shape, id, person));
    }
    for (let shared = shape; ; shared = (shared - 1) & shape) {
      for (const id of this.indexes.get(shape)?.get(keyOf(details, shared)) ?? []) {
        if (phonesAgree(client.phone, this.people.get(id)?.phone)) return id;
      }
      if (shared === 0) return undefined;
    }
  }
}

function put(groups: Map<string, Namesakes>, name: string, id: number, client: ClientDetails): void {
  const group = groups.get(name) ?? new Namesakes();
  groups.set(name, group);
  group.put(id, client);
}

/**
 * A verdict for each incoming client. Relatives share phones and strangers share names, so two are one person only if
 * the name is the same and no detail that both have differs.
 */
export function findDuplicates<Existing extends ClientDetails>(
  incoming: readonly ClientDetails[],
  existing: readonly Existing[] = []
): Verdict<Existing>[] {
  const inBook = new Map<string, Namesakes>();
  existing.forEach((client, id) => put(inBook, fold(client.name), id, client));
  const filledIn = new Map<number, ClientDetails>();
  const inList = new Map<string, Namesakes>();
  const kept = new Map<number, { kind: 'new'; client: ClientDetails }>();

  return incoming.map((client, id) => {
    const name = fold(client.name);
    const place = inBook.get(name)?.find(client) ?? -1;
    const known = existing[place];
    if (known) {
      // A bare card is the first namesake that matches it, and not every one after.
      const fuller = combine(filledIn.get(place) ?? known, client);
      filledIn.set(place, fuller);
      put(inBook, name, place, fuller);
      return { kind: 'alreadyInBook', existing: known };
    }

    const first = inList.get(name)?.find(client) ?? id;
    const verdict = kept.get(first) ?? { kind: 'new', client };
    if (first !== id) verdict.client = combine(verdict.client, client);
    kept.set(first, verdict);
    put(inList, name, first, verdict.client);
    return first === id ? verdict : { kind: 'duplicate', of: first };
  });
}

export function combine(first: ClientDetails, later: ClientDetails): ClientDetails {
  const client = { ...first };
  for (const field of ['phone', 'email', 'birthDate', 'notes'] as const) {
    const lacksYear = field === 'birthDate' && first.birthDate?.startsWith('-');
    if (later[field] && (!first[field] || lacksYear)) client[field] = later[field];
  }
  return client;
}
