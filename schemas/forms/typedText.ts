import { volToPct } from '@/constants/oxidant';
import type { OxidantScale } from '@/constants/trade';

// Readers of what is typed into number fields. They give NaN for what is no number, and the record's rule refuses it.

/** Japanese keyboards type full-width digits and signs. */
const plain = (typed: string): string => typed.normalize('NFKC').trim();

/** Takes a decimal comma or point. `1,000` is a thousand to some and one to others, so it is not read. */
export function readDecimal(typed: string): number {
  const text = plain(typed).replace(',', '.');
  return /^(\d+\.?|\d*\.\d+)$/.test(text) && text !== '1.000' ? Number(text) : NaN;
}

/** Takes `1:1,5` and `1+2`, and gives the stored spelling. */
export function readRatio(typed: string): string {
  return plain(typed).split(/[:+]/).map(readDecimal).join(':');
}

/** Gives percent. A typed unit wins over the scale that the field is in. Turkish writes the sign first: `%6`. */
export function readOxidant(typed: string, scale: OxidantScale): number {
  const text = plain(typed).replace(/^%\s*(.*)/, '$1%');
  const [, digits = '', unit] = /^([\d.,]+)\s*(%|v|vol\.?|volumes?)?$/i.exec(text) ?? [];
  const strength = readDecimal(digits);
  return (unit ? unit === '%' : scale === 'pct') ? strength : volToPct(strength);
}

/** Takes `1,200.50` and `1 200,50`. The language's own decimal mark is never read as a thousands mark. */
export function readPrice(typed: string, currency: string, decimalMark: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  const decimals = Math.max(2, format.resolvedOptions().maximumFractionDigits ?? 0);
  const text = plain(typed);
  const [tail = '', fraction = '0'] = new RegExp(`[.,](\\d{0,${decimals}})$`).exec(text) ?? [];
  const units = text.slice(0, text.length - tail.length);
  const isNumber = /\d/.test(text) && /^(\d*|[1-9]\d{0,2}([\s.,'’]\d{2,3})*[\s.,'’]\d{3})$/.test(units);
  return isNumber && !units.includes(decimalMark) ? Number(`${units.replace(/\D/g, '')}.${fraction}`) : NaN;
}
