import { volToPct } from '@/constants/oxidant';
import { UNITS, type Unit } from '@/constants/trade';
import { DECIMAL, FRACTION, NUMBER, numberIn, POINT } from './numbers';
import { anyOf, HANGUL, HIRAGANA, KANJI, KATAKANA, LETTER } from './spelling';
import type { Meaning, PlainKind, Share, WordKind } from './types';
import { MEASURE_WORDS, SENTENCE_WORDS, SHARE_WORDS, UNIT_WORDS, WORDS } from './vocabulary';

/** A pattern, and what a match of it means. Giving nothing passes the text on to the next rule. */
type Rule = [pattern: string, means: PlainKind | ((match: string[]) => Meaning | undefined)];

const { percent, percentFirst, volumes, minutes, hours, parts, times, to, and, article } = MEASURE_WORDS;
const GAP = ' {0,3}-?';
const WEIGHT = anyOf(...Object.values(UNIT_WORDS));
const MINUTES = anyOf(minutes);
// A sign with digits straight after it is the Turkish %6, unless it also has digits straight before it.
const STRENGTH = `(?!(?<!\\d)%\\d)${anyOf(percent, volumes)}`;
const PARTS = `(?!${anyOf(WORDS.equalParts)})${anyOf(parts)}`;
const MEASURE = `(?:${WEIGHT}|${STRENGTH}|${MINUTES}|${PARTS})`;
const NUMBER_END = `(?![\\d⁄]|${LETTER}|[./-]\\d|,\\d(?!\\d{0,2} ?${MEASURE})| {0,3}${MEASURE})`;
const THROUGH = `(?: ?[-~〜] ?(?=\\d)|/| ${anyOf(to)} )`;
/** No developer is sold as 6.3, so `6.3 - 20 vol` is no range. */
const SURELY_SHADE = '(?:[3-9]|\\d\\d)[.,](?!5\\D)';
const TO = `(?::| : | ?(?<!\\d(?=a))(?!${STRENGTH})${anyOf(to)} ?|-to-)`;
const RATIO = `(?:1:\\d 1/2|${NUMBER}(?:${TO}${NUMBER}){1,29}|1(?: ?\\+ ?|: )[1-4](?:[.,]5)?|2\\+1)${NUMBER_END}(?! 1/[24]|:\\d)`;
const BETWEEN_TERMS = new RegExp(`[:+]|(?<!${LETTER})${anyOf(to)}(?! half)`);
const SEGMENT = `(?:[./](?=\\d{1,3},\\d\\d ?${WEIGHT})|(?:[./-]|,(?=\\d{1,3}(?!\\d|${LETTER}|[./:]\\d)))(?!${DECIMAL} ?${MEASURE}))`;
const CODE = `\\d{1,9}(?:${SEGMENT}\\d{1,4}){0,3}(?:[-/.]?${LETTER}{1,8}(?:[-/@]${LETTER}{1,4})?|/(?= |$))?`;
/** The slash of a shade with no level, such as `/18`. */
const TONE_ONLY = `(?<![^\\s+])/(?=\\d)(?!${DECIMAL} ?${MEASURE})`;
const VOLUMES_SOLD = [5, 6, 7, 9, 10, 13, 15];

const strength = (value: number): Meaning => ({ kind: 'strength', value });

function ratio(phrase: string | undefined, isSetApart: boolean): Meaning {
  return { kind: 'ratio', terms: (phrase ?? '').split(BETWEEN_TERMS).map(numberIn), isSetApart };
}

function shadeOrVolumes([, digits = '']: string[]): Meaning {
  if (Number(digits) >= 20) return strength(volToPct(Number(digits)));
  return { kind: 'code', doubt: VOLUMES_SOLD.map(String).includes(digits) ? 'volumes' : undefined };
}

/** `OX 30` can only be volumes, while `OX 6` and `OX 9` are sold on both scales. */
function namedStrength([, digits = '']: string[]): Meaning {
  return /^([1-4]0|[123]5)$/.test(digits) ? strength(volToPct(Number(digits))) : { kind: 'unclear' };
}

const amountIn = (unit: Unit): string =>
  `(${FRACTION}|${NUMBER})(?: ${anyOf(article)})?${GAP}${anyOf(UNIT_WORDS[unit])}`;

const shareRules = (Object.keys(SHARE_WORDS) as Share[]).flatMap((kind) =>
  UNITS.map((unit): Rule => [
    // In `6G total 60g` the word belongs to the amount after it.
    `${anyOf(SHARE_WORDS[kind].before)}:? ?${amountIn(unit)}|${amountIn(unit)} ?${anyOf(SHARE_WORDS[kind].after)}(?!:? ?${DECIMAL} ?${WEIGHT})`,
    ([, after, before]) => ({ kind, value: numberIn(after ?? before), unit }),
  ])
);

const amountRules = UNITS.map((unit): Rule => [
  amountIn(unit),
  ([whole = '', number]) => {
    if (/^0\d+g/.test(whole)) return undefined;
    const doubt = /^([1-9]|1[0-2])( ?g|g[rm])$/.test(whole) ? 'grams' : undefined;
    return { kind: 'amount', value: numberIn(number), unit, doubt };
  },
]);

const KINDS = (Object.keys(WORDS) as WordKind[]).map((kind) => ({ kind, is: new RegExp(`^${anyOf(WORDS[kind])}$`) }));

/** The first rule that matches wins. No rule looks further than a fixed distance past what it takes. */
export const RULES: Rule[] = [
  ['\\n\\s{0,9}\\n', 'then'],
  ['\\n', 'stop'],
  ['"(?:[^"\\n]|""){0,600}"|[“„«「][^“”»」\\n]{1,200}[“”»」]', 'quoted'],
  ['(?<![^\\n])\\d[.)] (?=\\S)', 'mark'],

  // Dates, times of day, prices and ranges.
  ['\\d\\d?[./]\\d\\d?[./]\\d{4}|\\d{4}-\\d\\d-\\d\\d|(?<=(?:at|UM|в) )\\d\\d?:\\d\\d|[$€£]\\d{1,9}', 'aside'],
  [`${NUMBER}${THROUGH}${NUMBER}${GAP}${MINUTES}`, 'aside'],
  [`(?!${SURELY_SHADE})${NUMBER}${THROUGH}${NUMBER}${GAP}${STRENGTH}|\\d0[-/]\\d0v|%\\d{1,2}[-/]\\d{1,2}`, 'unclear'],
  [`\\d{1,4}(?:[.,]5)?[-~〜]${DECIMAL} ?${WEIGHT}`, 'unclear'],
  // Digits that can be parted in more than one way.
  [`(?<=^|[+\\n:(] ?)(?:\\d\\d?, \\d|\\d0, \\d0) ?(?:${WEIGHT}|${STRENGTH})`, 'unclear'],
  [`(?<=[\\d ]),\\d ?${MEASURE}|\\d{1,4}['·]\\d{1,3} ?${MEASURE}|[12] \\d00 ?${WEIGHT}`, 'unclear'],
  [`\\d{1,4},\\d{1,4},\\d{1,4} ?${MEASURE}|${LETTER}{1,3}\\d{2,9}${WEIGHT}`, 'unclear'],
  // A unit before its amount, as in `7.1 gr 10`.
  [
    `(?:\\d|1[0-2])(?:[.,](?!5\\D)|/)\\d{1,2} ?${anyOf(UNIT_WORDS.g, UNIT_WORDS.ml)}\\.? ?\\d{1,3}${NUMBER_END}`,
    'unclear',
  ],
  // One amount for several shades in brackets.
  [`(?<=\\d ?${WEIGHT} ?)\\(${CODE}(?: ?\\+ ?${CODE}){1,5}\\)`, 'unclear'],
  ...shareRules,
  // Multiples.
  [`[x×*] ?\\d(?![\\d.,/-]| ?${LETTER})|\\d ?[x×](?!${LETTER})`, 'unclear'],

  [`[(\\[] ?(${RATIO}) ?[)\\]]|= ?(${RATIO})`, ([, bracketed, equated]) => ratio(bracketed ?? equated, true)],
  [RATIO, ([whole]) => ratio(whole, false)],
  [`(${DECIMAL})${anyOf(times)}`, ([, factor]) => ratio(`1:${factor}`, false)],
  ...amountRules,
  [`[x×](?= ?${NUMBER}${GAP}${MINUTES})`, 'filler'],
  [`(?<= )${anyOf(to)}(?= ${NUMBER}${GAP}${PARTS})`, 'plus'],
  [`(${NUMBER})${GAP}(?=${STRENGTH})${anyOf(percent)}`, ([, number]) => strength(numberIn(number))],
  [`${anyOf(percentFirst)} ?(${NUMBER})${NUMBER_END}`, ([, number]) => strength(numberIn(number))],
  [`(?!\\d{1,9}[.,]\\d\\d)(${NUMBER})${GAP}${anyOf(volumes)}`, ([, number]) => strength(volToPct(numberIn(number)))],
  [`${anyOf(volumes)}\\.? ?([1-4]0)${NUMBER_END}`, ([, number]) => strength(volToPct(numberIn(number)))],
  [`(\\d{1,2}) ?v(?!${LETTER})`, shadeOrVolumes],
  [
    `(${FRACTION}|${NUMBER})(?: ${anyOf(article)})?(?: |(?<!\\d)-)?${anyOf(hours)}(?:(?: ${anyOf(and)})? ?(\\d{1,2}) ?${MINUTES}|(\\d\\d)${NUMBER_END})?`,
    ([, whole, rest, glued]) => ({ kind: 'minutes', value: numberIn(whole) * 60 + numberIn(rest ?? glued) }),
  ],
  [`(${NUMBER})${GAP}${MINUTES}`, ([, number]) => ({ kind: 'minutes', value: numberIn(number) })],
  [`(${FRACTION}|${NUMBER})${GAP}${PARTS}`, ([, number]) => ({ kind: 'parts', value: numberIn(number) })],

  [
    `${anyOf(WORDS.developer)}(?: d[ei] | ?:? ?)(?!${RATIO})(${DECIMAL})${NUMBER_END}(?!,\\d(?!\\d)|${POINT}| ?${FRACTION}| {1,2}\\d⁄|${GAP}(?:v|${MEASURE}))`,
    namedStrength,
  ],
  [`([2-4]0) ${anyOf(WORDS.developer)}(?! ?[\\d%])`, namedStrength],
  [`(?:no|nr|n°|#)\\.? ?\\d${NUMBER_END}`, 'code'],
  [
    `(?![aeioyz]-?\\d|${TONE_ONLY})${anyOf(...Object.values(WORDS))}(?!(?<=${LETTER})[-']${LETTER})`,
    ([word = '']) => ({ kind: KINDS.find(({ is }) => is.test(word))?.kind ?? 'unclear' }),
  ],
  [`(?:1/[234]|2/3)(?!\\d)|${MEASURE}`, 'unclear'],
  [`(?:[a-z]{1,4}-?|[a-z]\\d-|${TONE_ONLY})?${CODE}`, 'code'],
  [`${anyOf(SENTENCE_WORDS)}(?![-.]${LETTER})`, () => ({ kind: 'word', isProse: true })],
  [`${LETTER}+(?:['.@-]${LETTER}+){0,3}|${KATAKANA}+|${KANJI}+|${HANGUL}+`, 'word'],
  [',', 'comma'],
  [':', 'colon'],
  ['[-()[\\]=*【】]', 'mark'],
  ['[\\ud800-\\udbff][\\udc00-\\udfff]', 'aside'],
  [`${HIRAGANA}+|\\S`, 'unclear'],
];
