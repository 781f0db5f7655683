import { volToPct } from '@/constants/oxidant';
import { UNITS } from '@/constants/trade';
import { DECIMAL, FRACTION, NUMBER, numberIn } from './numbers';
import { anyOf, HANGUL, HIRAGANA, KANJI, KATAKANA, LETTER, plainText } from './spelling';
import type { Meaning, Token, WordKind } from './types';
import { MEASURE_WORDS, UNIT_WORDS, WORDS } from './vocabulary';

/** A pattern, and what a match of it means. Giving nothing passes the text on to the next rule. */
type Rule = [pattern: string, read: (match: string[]) => Meaning | undefined];

const { percent, percentFirst, volumes, minutes, hours, parts, times, to, article } = MEASURE_WORDS;
const GAP = ' {0,3}-?';
const WEIGHT = anyOf(...Object.values(UNIT_WORDS));
const MINUTES = anyOf(minutes);
// A sign with digits straight after it is the Turkish %6, unless it also has digits straight before it.
const STRENGTH = `(?!(?<!\\d)%\\d)${anyOf(percent, volumes)}`;
const MEASURE = `(?:${WEIGHT}|${STRENGTH}|${anyOf(minutes, parts)})`;
const ABBREVIATED = `(?:\\.(?= ?\\d| ${anyOf(WORDS.filler, WORDS.developer)}))?`;
const NUMBER_END = `(?![\\d⁄]|${LETTER}|[./-]\\d|,\\d(?!\\d{0,2} ?${MEASURE})| {0,3}${MEASURE})`;
const THROUGH = `(?: ?[-~〜] ?|/| ${anyOf(to)} )`;
const TO = `(?::| : | ?(?<!\\d(?=a))${anyOf(to)} ?|-to-)`;
const RATIO = `(?:${NUMBER}(?:${TO}${NUMBER}){1,29}|1 ?\\+ ?[1-4](?:[.,]5)?|2\\+1)${NUMBER_END}`;
const BETWEEN_TERMS = new RegExp(`[:+]|(?<!${LETTER})${anyOf(to)}(?! half)`);
const SEGMENT = `(?:[./-]|,(?=\\d{1,3}(?!\\d|${LETTER}|[./:]\\d)))(?!${DECIMAL} ?${MEASURE})`;
const CODE = `\\d{1,9}(?:${SEGMENT}\\d{1,4}){0,3}(?:[-/.]?${LETTER}{1,8}(?:[-/]${LETTER}{1,4})?|/(?= |$))?`;
const VOLUMES_SOLD = [5, 6, 7, 9, 10, 13, 15];

const strength = (value: number): Meaning => ({ kind: 'strength', value });

function ratio(phrase: string | undefined, isSetApart: boolean): Meaning {
  return { kind: 'ratio', terms: (phrase ?? '').split(BETWEEN_TERMS).map(numberIn), isSetApart };
}

function shadeOrVolumes([, digits = '']: string[]): Meaning {
  if (Number(digits) >= 20) return strength(volToPct(Number(digits)));
  return { kind: 'code', doubt: VOLUMES_SOLD.map(String).includes(digits) ? 'volumes' : undefined };
}

const amountRules = UNITS.map((unit): Rule => [
  `(${FRACTION}|${NUMBER})(?: ${anyOf(article)})?${GAP}${anyOf(UNIT_WORDS[unit])}${ABBREVIATED}`,
  ([whole = '', number]) => {
    if (/^0\d+g/.test(whole)) return undefined;
    const doubt = /^([1-9]|1[0-2])( ?g|g[rm])\.?$/.test(whole) ? 'grams' : undefined;
    return { kind: 'amount', value: numberIn(number), unit, doubt };
  },
]);

const KINDS = (Object.keys(WORDS) as WordKind[]).map((kind) => ({ kind, is: new RegExp(`^${anyOf(WORDS[kind])}$`) }));

/** The first rule that matches wins. No rule looks further than a fixed distance past what it takes. */
const RULES: Rule[] = [
  ['\\n\\s{0,9}\\n', () => ({ kind: 'then' })],
  ['\\n', () => ({ kind: 'stop' })],
  ['"(?:[^"\\n]|""){0,600}"|[“„«「][^“”»」\\n]{1,200}[“”»」]', () => ({ kind: 'quoted' })],
  ['(?<![^\\n])\\d[.)] (?=\\S)', () => ({ kind: 'mark' })],

  [`${NUMBER}${THROUGH}${NUMBER}${GAP}${MINUTES}`, () => ({ kind: 'aside' })],
  [`${NUMBER}${THROUGH}${NUMBER}${GAP}${STRENGTH}|\\d0[-/]\\d0v|%\\d{1,2}[-/]\\d{1,2}`, () => ({ kind: 'unclear' })],
  [`\\d{1,4}(?:[.,]5)?[-~〜]${DECIMAL} ?${WEIGHT}`, () => ({ kind: 'unclear' })],
  [`\\d{1,4},\\d{1,4},\\d{1,4} ?${MEASURE}|${LETTER}{1,3}\\d{2,9}${WEIGHT}`, () => ({ kind: 'unclear' })],
  [
    `[x×*] ?\\d(?![\\d.,/-]| ?${LETTER})|\\d ?[x×](?!${LETTER})|по(?= \\d{1,3} ?${WEIGHT})`,
    () => ({ kind: 'unclear' }),
  ],

  [`[(\\[] ?(${RATIO}) ?[)\\]]|= ?(${RATIO})`, ([, bracketed, equated]) => ratio(bracketed ?? equated, true)],
  [RATIO, ([whole]) => ratio(whole, false)],
  [`(${DECIMAL})${anyOf(times)}`, ([, factor]) => ratio(`1:${factor}`, false)],
  ...amountRules,
  [`(${NUMBER})${GAP}(?=${STRENGTH})${anyOf(percent)}`, ([, number]) => strength(numberIn(number))],
  [`${anyOf(percentFirst)} ?(${NUMBER})${NUMBER_END}`, ([, number]) => strength(numberIn(number))],
  [`(?!\\d{1,9}[.,]\\d\\d)(${NUMBER})${GAP}${anyOf(volumes)}`, ([, number]) => strength(volToPct(numberIn(number)))],
  [`${anyOf(volumes)}\\.? ?([1-4]0)${NUMBER_END}`, ([, number]) => strength(volToPct(numberIn(number)))],
  [`(\\d{1,2}) ?v(?!${LETTER})`, shadeOrVolumes],
  [
    `(${FRACTION}|${NUMBER})(?: ${anyOf(article)})? ?${anyOf(hours)}(?: ?(\\d{1,2}) ?${MINUTES}|(\\d\\d)${NUMBER_END})?`,
    ([, whole, rest, glued]) => ({ kind: 'minutes', value: numberIn(whole) * 60 + numberIn(rest ?? glued) }),
  ],
  [`(${NUMBER})${GAP}${MINUTES}`, ([, number]) => ({ kind: 'minutes', value: numberIn(number) })],
  [`(${FRACTION}|${NUMBER})${GAP}${anyOf(parts)}`, ([, number]) => ({ kind: 'parts', value: numberIn(number) })],

  [`(?:no|nr|n°|#)\\.? ?\\d${NUMBER_END}`, () => ({ kind: 'code' })],
  [
    `(?![aeioyz]-?\\d)${anyOf(...Object.values(WORDS))}(?!(?<=${LETTER})[-']${LETTER})`,
    ([word = '']) => ({ kind: KINDS.find(({ is }) => is.test(word))?.kind ?? 'unclear' }),
  ],
  [`${FRACTION}(?!\\d)|${MEASURE}`, () => ({ kind: 'unclear' })],
  [`(?:[a-z]{1,4}-?|[a-z]\\d-|(?<![^\\s+])/(?!${DECIMAL} ?${MEASURE}))?${CODE}`, () => ({ kind: 'code' })],
  [`${LETTER}+(?:['.-]${LETTER}+){0,3}|${KATAKANA}+|${KANJI}+|${HANGUL}+`, () => ({ kind: 'word' })],
  [',', () => ({ kind: 'comma' })],
  [':', () => ({ kind: 'colon' })],
  ['[-()[\\]=*【】]', () => ({ kind: 'mark' })],
  [`${HIRAGANA}+|[\\ud800-\\udbff][^]|\\S`, () => ({ kind: 'unclear' })],
];
const MATCHERS = RULES.map(([pattern, read]) => ({ pattern: new RegExp(pattern, 'y'), read }));

function matchAt(plain: string, offset: number): { meaning?: Meaning; length: number } {
  for (const { pattern, read } of plain[offset] === ' ' ? [] : MATCHERS) {
    pattern.lastIndex = offset;
    const match = pattern.exec(plain);
    const meaning = match && read(match);
    if (meaning) return { meaning, length: match[0].length };
  }
  return { length: 1 };
}

/** What a token means given the one before it. */
function inContext(token: Token, before: Token | undefined): Token {
  const { text, start, end } = token;
  if ('value' in token && Number.isNaN(token.value)) return { kind: 'unclear', text, start, end };
  // `OX 30` can only be volumes, while `OX 6` and `OX 9` are sold on both scales.
  if (before?.kind === 'developer' && token.kind === 'code' && /^([1-4]0|[123]5)$/.test(text.normalize('NFKC'))) {
    return { ...strength(volToPct(Number(text.normalize('NFKC')))), text, start, end };
  }
  // The tone of a dictated `8 A` or `6 NA` is no little word.
  const isTone = before?.kind === 'code' && /^\d+$/.test(before.text) && /^[A-Z]{1,2}$|^n?a$/.test(text);
  return isTone && token.kind !== 'developer' ? { kind: 'word', text, start, end } : token;
}

export function tokenize(source: string): Token[] {
  const { plain, origins } = plainText(source);
  const tokens: Token[] = [];
  for (let offset = 0; offset < plain.length;) {
    const { meaning, length } = matchAt(plain, offset);
    const start = origins[offset] ?? source.length;
    const end = Math.max(origins[offset + length] ?? source.length, (origins[offset + length - 1] ?? 0) + 1);
    // Nothing tells where `7/030g` parts into a shade and an amount.
    const cutsNumber = /^(\d[./]|.\d)\d$/.test(plain.slice(Math.max(0, offset - 2), offset + 1));
    const previous = tokens.at(-1);
    if (cutsNumber && previous) tokens[tokens.length - 1] = { ...previous, kind: 'unclear' };
    if (meaning) tokens.push(inContext({ ...meaning, start, end, text: source.slice(start, end) }, previous));
    offset += length;
  }
  return tokens;
}
