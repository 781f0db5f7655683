import { fold } from './fold';

/** The first code after the digits. Up to 39 letters fit between here and the lower-case Latin ones. */
const FIRST_LETTER = 0x3a;

/**
 * Text whose byte order is the order of names in an alphabet, so that an index can sort and page by it.
 * A letter outside the alphabet sorts as its base letter, and other scripts come after the alphabet's own.
 */
export function nameSortKey(name: string, alphabet: string): string {
  const rank = (letter: string): string => {
    const place = alphabet.indexOf(letter);
    if (place >= 0) return String.fromCharCode(FIRST_LETTER + place);
    return /[\p{L}\p{N}]/u.test(letter) ? letter : ' ';
  };
  return [...name.toLowerCase().normalize('NFC')]
    .flatMap((letter) => (alphabet.includes(letter) ? letter : [...fold(letter)]))
    .map(rank)
    .join('')
    .trim();
}
