import { fold } from '@/helpers/fold';

/** The words of a text without case, accents, digits or punctuation. */
export function wordsOf(text: string): string[] {
  return fold(text).match(/\p{L}+/gu) ?? [];
}

/** The same for `E-mail 1`, `e mail` and `EMAIL`. */
export const keyOf = (text: string): string => wordsOf(text).join('');

/** The vocabulary is written as phrases with commas between them. */
export const keysOf = (list: string): string[] => list.split(',').map(keyOf).filter(Boolean);

/** Tests for a whole word of `list`, or for a phrase of `joinedList` wherever the spaces fall. */
export function wordFinder(list: string, joinedList: string): (words: string[]) => boolean {
  const whole = new Set(keysOf(list));
  const joined = new RegExp(keysOf(joinedList).join('|'));
  return (words) => words.some((word) => whole.has(word)) || joined.test(words.join(''));
}
