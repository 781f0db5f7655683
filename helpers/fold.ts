/** Letters that Unicode does not take apart into a base and an accent, and the apostrophes that keyboards swap in. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ґ: 'г',
  '’': "'",
  '‘': "'",
  ʼ: "'",
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
const KATAKANA_TO_HIRAGANA = -0x60;

/** Text without case or accents, in any script. SQLite's own folding knows only ASCII. */
export function foldLetters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mn}\p{Cf}\p{Cs}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(UNDECOMPOSED, (letter) => PLAIN[letter] ?? letter);
}

/** Text as it is searched: folded, and with one kind of kana. */
export function fold(text: string): string {
  return foldLetters(text).replace(/[ァ-ヶ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA)
  );
}

export function digitsOf(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}
