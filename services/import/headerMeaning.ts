import { FIELD_HEADERS, FILLERS, JOINED_FILLERS, type Field } from './vocabulary/fields';
import { ANNIVERSARIES, ASIDES, JOINED_ASIDES, NO, OTHER_HEADERS, TOTALS } from './vocabulary/others';
import { keyOf, keysOf, wordFinder, wordsOf } from './vocabulary/words';

export type Meaning = Field | keyof typeof OTHER_HEADERS;

const LONGEST_HEADER = 60;
const fillers = new Set(keysOf(FILLERS));
const joinedFiller = new RegExp(`^(${keysOf(JOINED_FILLERS).join('|')})`);
const hasAside = wordFinder(ASIDES, JOINED_ASIDES);
const totals = new Set(keysOf(TOTALS));
const anniversaries = new Set(keysOf(ANNIVERSARIES));
const noes = new Set(keysOf(NO));

function gistOf(words: string[]): string {
  return words
    .filter((word) => !fillers.has(word))
    .join('')
    .replace(joinedFiller, '');
}

const meanings = new Map<string, Meaning>();
for (const lists of [OTHER_HEADERS, ...Object.values(FIELD_HEADERS)]) {
  for (const [meaning, list] of Object.entries(lists) as [Meaning, string][]) {
    for (const words of list.split(',').map(wordsOf)) {
      const gist = gistOf(words);
      if (gist && !meanings.has(gist)) meanings.set(gist, meaning);
      meanings.set(words.join(''), meaning);
    }
  }
}

/** Tries the whole header, then without its fillers, then what stands before a hint, as in `Birthday (dd/mm)`. */
export function meaningOf(header: string): Meaning | undefined {
  if (!header || header.length > LONGEST_HEADER) return undefined;
  const words = wordsOf(header.replace(/([a-z])([A-Z])/g, '$1 $2'));
  const known = meanings.get(words.join('')) ?? meanings.get(gistOf(words));
  if (known) return known;
  if (hasAside(words)) return 'aside';
  const hint = header.search(/[(（[/／&\n]/);
  return hint > 0 ? meaningOf(header.slice(0, hint)) : undefined;
}

/** Whether any one word of a header has one of the meanings, as in `Best phone to reach you`. */
export const mentions = (header: string, ...wanted: Meaning[]): boolean =>
  wordsOf(header).some((word) => wanted.some((meaning) => meaning === meanings.get(word)));

export const saysAnniversary = (header: string): boolean => anniversaries.has(keyOf(header));

export const saysTotal = (text: string): boolean => totals.has(gistOf(wordsOf(text.replace(/\d.*/, ''))));

/** Google gives every contact the label `* myContacts`. */
export const saysNo = (text: string): boolean => /^(0|\*\smy\s?contacts)$/i.test(text) || noes.has(keyOf(text));

export const saysName = (text: string): boolean => /name$/i.test(meaningOf(text) ?? '');
