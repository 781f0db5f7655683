import { fold } from './fold';

/** The first code after the digits. Up to 39 letters fit between here and the lower-case Latin ones. */
const FIRST_LETTER = 0x3a;

const KANA_BY_VOWEL = [
  'あかさたなはまやらわ',
  'いきしちにひみり',
  'うくすつぬふむゆる',
  'えけせてねへめれ',
  'おこそとのほもよろを',
];

/** As Japanese dictionaries sort: a small kana as the full one, which follows it in Unicode, and ー as the vowel it holds. */
function spellOutKana(text: string): string {
  return text
    .replace(/[ぁぃぅぇぉっゃゅょゎ]/g, (small) => String.fromCharCode(small.charCodeAt(0) + 1))
    .replace(/(.)ー/g, (_, kana: string) => kana + (KANA_BY_VOWEL.find((row) => row.includes(kana))?.[0] ?? 'ー'));
}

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
  const composed = name.normalize('NFC');
  const lower = (alphabet.includes('ı') ? composed.replaceAll('I', 'ı') : composed).toLowerCase();
  const ranks = [...lower].flatMap((letter) => (alphabet.includes(letter) ? letter : [...fold(letter)])).map(rank);
  return spellOutKana(ranks.join('')).trim();
}
