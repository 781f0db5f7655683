/** Kana, kanji and Hangul. Two of them from different words would read as another name. */
const WHOLE_SYLLABLE = /[\u3040-\u9fff\uac00-\ud7af\u{20000}-\u{2ffff}]/u;

/** The first letters of the first and last word of a name, in any script. Remarks in brackets are passed over. */
export function initials(name: string, locale?: string): string {
  const [first = '', ...others] = name
    .normalize('NFKC')
    .replace(/\s\(.*/, '')
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return WHOLE_SYLLABLE.test(first) ? first : [first, others.pop()].join('').toLocaleUpperCase(locale);
}
