import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { LIMITS } from '@/constants/limits';
import { fold } from '@/helpers/fold';
import { bowlSchema } from '@/schemas/records';
import { sum } from './mixture';
import { toStoredBowl } from './readBowls';
import { applyAnswer, readFormula, readInDetail } from './readFormula';
import cases from './reading/cases.json';
import { tokenize } from './reading/tokenize';

const spaced = (...pieces) => pieces.filter(Boolean).join(' ');
const showLine = ({ additive, brand, shade, amount, unit, parts }) =>
  [additive && '+', brand && `<${brand}>`, shade, amount && `=${amount}${unit}`, parts && `*${parts}`]
    .filter(Boolean)
    .join('');
const showBowl = ({ label, brand, lines, developerPct, ratio, minutes }) =>
  spaced(
    label && `${label}:`,
    brand && `<${brand}>`,
    lines.map(showLine).join('; '),
    developerPct && `@${developerPct}`,
    ratio,
    minutes && `${minutes}'`
  );
function show(text) {
  const { bowls, unread } = readFormula(text);
  return spaced(bowls.map(showBowl).join(' || '), ...unread.map((piece) => `?${piece}`));
}

const samples = readFileSync(`${__dirname}/reading/samples.txt`, 'utf8')
  .split('\n')
  .filter((row) => row.includes(' => '))
  .map((row) => row.replaceAll('\\n', '\n').split(' => '));

test.each(cases.filter(({ bowls }) => bowls))('reads $text', ({ text, bowls }) => {
  expect(readFormula(text)).toStrictEqual({ bowls, unread: [] });
});

test.each(cases.filter(({ unread }) => unread))('leaves $unread unread in $text', ({ text, unread }) => {
  expect(readFormula(text).unread).toContainEqual(expect.stringContaining(unread));
});

test.each(samples)('reads %j as %s', (text, reading) => {
  expect(show(text)).toBe(reading);
});

test('each bowl has its own unread pieces, with their reason and place', () => {
  const text = 'Roots: ２０００ｇ 6N + 60g 6%. Ends: 30g 8N + a pinch of 8G + 3% + 6%';
  const unread = readInDetail(text).map((reading) => reading.unread);
  expect(unread.map((pieces) => pieces.map(({ start, end, reason }) => `${text.slice(start, end)} ${reason}`))).toEqual(
    [
      ['２０００ｇ 6N outOfRange', '60g noRatio'],
      ['pinch of 8G notUnderstood', '3% conflicting', '6% conflicting'],
    ]
  );
});

test.each([
  ['8/81 + 9/16 1:2', { proportion: '8/81*1; 9/16*2', colorToDeveloper: '8/81; 9/16 1:2' }],
  ['7N and 7G one to two 3%', { proportion: '7N*1; 7G*2 @3', colorToDeveloper: '7N; 7G @3 1:2' }],
  ['7N + 7G, 1+1,5', { proportion: '7N*1; 7G*1.5', colorToDeveloper: '7N; 7G 1:1.5' }],
  ['7N + 7G, 1 + 2', { proportion: '7N*1; 7G*2', colorToDeveloper: '7N; 7G 1:2' }],
  ['7N + 7G 1: 2', { proportion: '7N*1; 7G*2', colorToDeveloper: '7N; 7G 1:2' }],
  ['30g 9N + 30g 10V', { shade: '9N=30g; 10V=30g', developer: '9N=30g @3 1:1' }],
  ['30g 9N １０ｖ', { shade: '9N=30g; １０ｖ', developer: '9N=30g @3' }],
  ['Colorance 10V 30g', { shade: '<Colorance> 10V=30g', developer: '?Colorance 10 vol 30g' }],
])('each answer about %s settles the question', (text, expected) => {
  const [{ answers }] = readInDetail(text)[0].questions;
  expect(Object.fromEntries(answers.map((answer) => [answer.meaning, show(applyAnswer(text, answer))]))).toEqual(
    expected
  );
});

test('a line that reads either way round is said to be ambiguous', () => {
  expect(readInDetail('7 gr 10 + 6%')[0].unread).toMatchObject([{ text: '7 gr 10', reason: 'ambiguous' }]);
});

test('what is past a limit comes back unread', () => {
  const long = '6N '.repeat(LIMITS.longText);
  expect(readFormula(long)).toEqual({ bowls: [], unread: [long] });
  expect(readFormula(`${'20g 6N + '.repeat(LIMITS.linesInBowl)}20g 7N`).unread).toEqual(['20g 7N']);
  expect(readFormula(`${'20g 6N 6%\n'.repeat(LIMITS.bowls)}20g 7N 3%\n8N`).unread).toEqual(['20g 7N 3%\n8N']);
});

const pieces = [...new Set(samples.flatMap(([text]) => text.split(' ')))];
const jumble = fc
  .array(fc.tuple(fc.constantFrom(...pieces), fc.constantFrom(' ', ' ', ' + ', ', ', '\n', '')), { maxLength: 12 })
  .map((pairs) => pairs.flat().join(''));
const anyText = fc.oneof(
  jumble,
  jumble,
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0126 .,:/+%gvN"(½-') })
);
const RUNS = { seed: 1, numRuns: 5000 };

test('no text throws, and whatever is stored from it is a valid bowl', () => {
  const options = { newId: () => crypto.randomUUID(), defaultUnit: 'g', colorAmount: 60 };
  fc.assert(
    fc.property(anyText, (text) => {
      for (const { bowl } of readInDetail(text).map((reading) => toStoredBowl(reading, options))) {
        if (bowl) expect(bowlSchema.safeParse(bowl).error).toBeUndefined();
      }
    }),
    RUNS
  );
});

test('every name and figure is used or unread', () => {
  const isUsed = (token, { label, brand, lines, developerPct, ratio, minutes }, tokens) => {
    const names = fold([label, brand, ...lines.flatMap((line) => [line.brand, line.shade])].join(' '));
    if (token.kind === 'quoted') return names.includes(fold(token.text.slice(1, -1).replaceAll('""', '"').trim()));
    if (names.includes(fold(token.text))) return true;
    const measures = ratio || lines.some((line) => (line.amount ?? line.parts) === token.value);
    const colorInAll = sum(lines.filter((line) => !line.additive).map((line) => line.amount));
    const isTotal = ({ unit, value }) => lines.length > 1 && unit && value === colorInAll;
    const isSplit = tokens.some(isTotal);
    const relates = ratio || isSplit || lines.some((line) => line.parts);
    const uses = {
      amount: measures || isTotal(token),
      each: measures,
      total: isTotal(token),
      parts: measures || isSplit,
      ratio: relates,
      equalParts: relates,
    };
    return {
      ...uses,
      strength: developerPct === token.value,
      minutes: minutes === token.value,
      code: token.doubt && developerPct,
    }[token.kind];
  };
  const statesNothing = /^(plus|comma|stop|then|filler|field|mark|colon|developer|noDeveloper|additiveMark)$/;
  fc.assert(
    fc.property(anyText, (text) => {
      const readings = readInDetail(text);
      const lost = tokenize(text).filter(
        (token, _, tokens) =>
          !statesNothing.test(token.kind) &&
          !readings.some(
            ({ bowl, unread }) =>
              isUsed(token, bowl, tokens) || unread.some(({ start, end }) => start <= token.start && token.end <= end)
          )
      );
      expect(lost).toEqual([]);
    }),
    RUNS
  );
});

/** Counts the pattern matches tried, and the length of every array that is walked. */
function stepsToRead(text) {
  let steps = 0;
  const walks = ['map', 'filter', 'some', 'every', 'find', 'flatMap', 'flat', 'reduce', 'sort'];
  const counted = [[RegExp.prototype, 'exec'], ...walks.map((name) => [Array.prototype, name])];
  const originals = counted.map(([owner, name]) => owner[name]);
  counted.forEach(([owner, name], index) => {
    owner[name] = function (...given) {
      steps += this.length ?? 1;
      return originals[index].apply(this, given);
    };
  });
  try {
    readFormula(text);
  } finally {
    counted.forEach(([owner, name], index) => (owner[name] = originals[index]));
  }
  return steps;
}

test.each([
  '30g 6N + ',
  '6g ',
  '10V ',
  '1',
  '1:',
  'word ',
  '6N + 1:2 ',
  '6% ',
  'roots ',
  '60g 6% + 6N + ',
  '6N 6% and ',
  'use word ',
])('steps grow in line with the length of %j repeated', (piece) => {
  expect(stepsToRead(''.padEnd(8000, piece)) / stepsToRead(''.padEnd(2000, piece))).toBeLessThan(4.5);
});
