import { foldLetters } from '@/helpers/fold';
import { NUMERALS } from './numerals';
import type { Span } from './types';
import { MEASURE_WORDS } from './vocabulary';

export const LETTER = '[a-zA-Z_\\u00df-\\u00f6\\u00f8-\\u024f\\u0370-\\u052f]';
export const KATAKANA = '[\\u30a1-\\u30fa\\u30fc]';
export const HIRAGANA = '[\\u3041-\\u3096]';
export const KANJI = '[\\u4e00-\\u9fff\\u3005]';
export const HANGUL = '[\\u1100-\\u11ff]';

export const entriesOf = (list: string): string[] => list.split(',').map((entry) => foldLetters(entry).trim());

const PARTICLE = `(?:${entriesOf(MEASURE_WORDS.particle).join('|')})`;
const WORD_END = `${PARTICLE}?${[LETTER, KATAKANA, HANGUL].map((script) => `(?!(?<=${script})${script})`).join('')}`;

function wholeWords(words: string[]): string {
  const entries = [...words].sort((a, b) => b.length - a.length);
  const patterns = entries.map((entry) => entry.replace(/[.+|]/g, '\\$&').replace('*', `${LETTER}{0,12}`));
  return `(?:(?:${patterns.join('|')})${WORD_END})`;
}

const NUMERAL_WORD = new RegExp(`(?<!${LETTER})${wholeWords(NUMERALS.flatMap(([, list]) => entriesOf(list)))}`, 'g');

/** Spelled numbers become the only capitals of a folded text, so that no other pattern has to list them all. */
export const markNumerals = (folded: string): string =>
  folded.replace(NUMERAL_WORD, (word) => word.toUpperCase().replace(/[ ']/g, '_'));

/** A pattern for any whole word of the lists, the longest first. */
export const anyOf = (...lists: string[]): string => wholeWords(lists.flatMap(entriesOf).map(markNumerals));

function plainCharacter(character: string): string {
  if (/[\n\u2028\u2029]/.test(character)) return '\n';
  if (/[‐-―−]/.test(character)) return '-';
  // Folded as they are, 1½ would become 11/2 and 6² would become 62.
  if (/[¼-¾⅐-⅞]/.test(character)) return ` ${foldLetters(character)}`;
  return /\p{No}/u.test(character) ? '?' : foldLetters(character);
}

/** The text as patterns see it, and for each of its offsets the offset in the typed text. */
export function plainText(typed: string): { plain: string; origins: number[] } {
  const pieces: string[] = [];
  const origins: number[] = [];
  let offset = 0;
  for (const character of typed) {
    const piece = plainCharacter(character);
    pieces.push(piece);
    origins.push(...Array<number>(piece.length).fill(offset));
    offset += character.length;
  }
  return { plain: markNumerals(pieces.join('')), origins };
}

export const spanOf = (run: readonly Span[]): Span => ({ start: run[0]?.start ?? 0, end: run.at(-1)?.end ?? 0 });

export const textAt = (source: string, { start, end }: Span): string => source.slice(start, end);

/** Quotes make any text a name. A quote inside them is doubled. */
export const quote = (name: string): string => `"${name.replaceAll('"', '""')}"`;

export const unquote = (quoted: string): string => quoted.slice(1, -1).replaceAll('""', '"').trim();
