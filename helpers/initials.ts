/** The first letters of the first and last word of a name, in any script. Remarks in brackets are passed over. */
export function initials(name: string): string {
  const letters = name
    .normalize('NFC')
    .replace(/\s\(.*/, '')
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}
