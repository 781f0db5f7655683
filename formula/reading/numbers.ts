import { LIMITS } from '@/constants/limits';
import { readDecimal } from '@/schemas/forms/typedText';
import { AND_A_HALF, NUMERALS } from './numerals';
import { anyOf, entriesOf, LETTER, markNumerals } from './spelling';
import { MEASURE_WORDS } from './vocabulary';

const VALUES = new Map(
  NUMERALS.flatMap(([value, list]) => entriesOf(list).map((word) => [markNumerals(word), value] as const))
);
const AND = anyOf(MEASURE_WORDS.and);
export const POINT = ` ${anyOf(MEASURE_WORDS.point)} `;
const HALF = anyOf(...NUMERALS.flatMap(([value, list]) => (value === 0.5 ? list : [])));
const NUMERAL = `[A-Z_\\u0400-\\u042f]{2,20}(?!${LETTER})`;
/** The half of `one to two half an hour` begins another number. */
const PLUS_HALF = `(?: ${AND} ${HALF}| ${anyOf(AND_A_HALF)})`;
const SPELLED = `${NUMERAL}(?:${PLUS_HALF}|(?: ${AND} |${POINT}|[ -])(?!${HALF})${NUMERAL}){0,5}`;

export const DECIMAL = '(?:\\d{1,9}(?:[.,]\\d{1,9})?|(?<![^-\\s(+:,;/&=])\\.\\d{1,9})';
export const NUMBER = `(?:\\d{1,3}${PLUS_HALF}|\\d{1,3}${POINT}\\d{1,3}|(?:\\d{1,3} {1,2}| )?\\d⁄\\d{1,2}|${DECIMAL}|${SPELLED})`;
/** Only the fractions of a measuring cup, since `7/1` and `5/4` are shades. */
export const FRACTION = `(?:\\d{1,2}(?: ${AND} |[ -]))?(?:1/2|[12]/3|[13]/4|[1357]/8|1/16|1/32)`;

const TERM = new RegExp(`\\d+[/⁄]\\d+|[\\d.,]+|(?<!${LETTER})${NUMERAL}`, 'g');
const DECIMAL_WORD = new RegExp(POINT);

function termValue(term: string): number {
  // `1,500` is fifteen hundred to some and one and a half to others.
  if (/^[1-9]\d*[.,]\d\d0$/.test(term)) return NaN;
  const [above = NaN, below] = term.split(/[/⁄]/).map(readDecimal);
  return VALUES.get(term) ?? (below ? Number((above / below).toFixed(LIMITS.amount.decimals)) : above);
}

const roomAfter = (term: number): number => [100, 10, 1].find((place) => term % place === 0) ?? 0;

function sumOfTerms(phrase: string): number {
  const terms = (phrase.match(TERM) ?? []).map(termValue);
  const descends = terms.every((term, index) => index === 0 || term < roomAfter(terms[index - 1] ?? NaN));
  return descends ? terms.reduce((sum, term) => sum + term, 0) : NaN;
}

/** The value of what `NUMBER` or `FRACTION` matched, or NaN when its words make no one number. */
export function numberIn(phrase = ''): number {
  const [whole = '', ...decimals] = phrase.split(DECIMAL_WORD);
  return Number(
    [sumOfTerms(whole), ...decimals.map((part) => (/^\d+$/.test(part) ? part : sumOfTerms(part)))].join('.')
  );
}
