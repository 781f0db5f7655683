import { LIMITS } from '@/constants/limits';
import { digitsOf } from '@/helpers/fold';
import { email, phone } from '@/schemas/values';

/** Fewer digits beside a separator are an area code or an extension, as in `030/23125107`. */
export const WHOLE_PHONE_DIGITS = 7;

/** Google puts `:::` between the values of one cell. */
const BETWEEN_PHONES = /\s*(?::::|[;,/|&\n])\s*|\s+(?:or|and|o|ou|oder|lub|или|або|veya)\s+|\s+(?=\+|\(\d)/gi;
const SCIENTIFIC = /^(\d)(?:[.,](\d+))?e\+?(\d\d?)$/i;
const FULL_DATE = /^(\d\d?([./-])\d\d?\2(19|20)\d\d|(19|20)\d\d-[01]\d-[0-3]\d)$/;
/** The most that an international number has. */
const ONE_PHONE_DIGITS = 15;

/** Undoes a spreadsheet's number formats. `4.47701E+11` has lost digits, so it stays as it is. */
function fromNumber(text: string): string {
  const [, first, rest = '', exponent] = SCIENTIFIC.exec(text) ?? [];
  if (first && rest.length >= Number(exponent)) return String(Number(`${first}.${rest}e${exponent}`));
  return text.replace(/^(\d{7,}|\d{1,3}(?:,\d{3}){2,})[.,]00?$/, '$1');
}

/** The phones of a cell, each as typed. */
export function splitPhones(cell: string): string[] {
  const digits = digitsOf(cell).length;
  if (digits < 2 * WHOLE_PHONE_DIGITS || cell.length > LIMITS.shortText) return [fromNumber(cell)];
  for (const { 0: separator, index } of cell.matchAll(BETWEEN_PHONES)) {
    const before = digitsOf(cell.slice(0, index)).length;
    if (Math.min(before, digits - before) >= WHOLE_PHONE_DIGITS) {
      return [cell.slice(0, index), ...splitPhones(cell.slice(index + separator.length))];
    }
  }
  const spaced = cell.split(/\s+/);
  const areWhole = digits > ONE_PHONE_DIGITS && spaced.every((part) => digitsOf(part).length >= WHOLE_PHONE_DIGITS);
  return areWhole ? spaced : [fromNumber(cell)];
}

export function splitEmails(cell: string): string[] {
  const parts = cell
    .replace(/^mailto:/i, '')
    .split(/(?::::|[\s;,/|])+/)
    .filter(Boolean);
  return parts.length > 0 && parts.every((part) => part.includes('@')) ? parts : [cell];
}

export const isEmail = (text: string): boolean => text.includes('@') && email.safeParse(text).success;

export function isPhone(text: string): boolean {
  return !text.includes('@') && !SCIENTIFIC.test(text) && !FULL_DATE.test(text) && phone.safeParse(text).success;
}
