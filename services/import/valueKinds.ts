import { digitsOf } from '@/helpers/fold';
import { isEmail, isPhone, splitEmails, splitPhones, WHOLE_PHONE_DIGITS } from './contactValues';
import { isPlausible, spellingOf } from './dateSpelling';

export type Kind = 'phone' | 'email' | 'date';

/** How many of a column's values show what it holds. */
export const ENOUGH_VALUES = 40;

export function mostly(values: string[], test: (value: string) => boolean): boolean {
  return values.length > 0 && values.filter(test).length * 2 >= values.length;
}

function looksLikeDate(value: string): boolean {
  const spelling = /^\d+$/.test(value) ? undefined : spellingOf(value);
  const readings = Array.isArray(spelling) ? [spelling] : Object.values(spelling ?? {});
  return readings.some(isPlausible);
}

/** What a value is when no header says so. Stricter than the rule for a value under a header. */
export function kindOf(value: string): Kind | undefined {
  if (value.includes('@')) return splitEmails(value).some(isEmail) ? 'email' : undefined;
  if (!digitsOf(value)) return undefined;
  if (looksLikeDate(value)) return 'date';
  const [first = ''] = splitPhones(value.normalize('NFKC'));
  const isNumber = /^[+(\d][\d\s()./–-]+$/.test(first) && digitsOf(first).length >= WHOLE_PHONE_DIGITS;
  return isNumber && isPhone(first) ? 'phone' : undefined;
}

export const isContact = (value: string): boolean => (kindOf(value) ?? 'date') !== 'date';

export function kindOfColumn(values: string[]): Kind | undefined {
  const kinds = values.map((value) => kindOf(value) ?? '');
  return (['phone', 'email', 'date'] as const).find((kind) => mostly(kinds, (found) => found === kind));
}

export const hasLetters = (value: string): boolean => /\p{L}/u.test(value);

export function looksLikeName(value: string): boolean {
  return /^\p{L}[\p{L}\p{M}\s.,'’()・-]*$/u.test(value) && value.split(/\s+/).length <= 5;
}

export const isHangul = (value: string): boolean => /^[\u1100-\u11ff\uac00-\ud7af]+$/.test(value);

/** Names in kana, Chinese characters or Hangul, which put the family name first. */
export function isEastAsian(value: string): boolean {
  return isHangul(value) || /^[\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\uff66-\uff9f\u{20000}-\u{2ffff}]/u.test(value);
}
