import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { printBowl } from './printFormula';
import { toStoredBowl } from './readBowls';
import { readFormula, readInDetail } from './readFormula';

const english = {
  units: { g: 'g', ml: 'ml', oz: 'oz' },
  minutes: 'min',
  volumes: 'vol',
  additive: 'additive',
  decimalMark: '.',
  oxidantScale: 'pct',
};
const languages = [
  english,
  { ...english, oxidantScale: 'vol' },
  { ...english, units: { g: 'г', ml: 'мл', oz: 'унц.' }, minutes: 'мин', additive: 'добавка', decimalMark: ',' },
  { ...english, minutes: 'dk', additive: 'katkı', decimalMark: ',', percentFirst: true },
  { ...english, minutes: '分', additive: '添加剤' },
];
const stored = (text) =>
  readInDetail(text).map((reading) => toStoredBowl(reading, { newId: () => 'id', defaultUnit: 'g' }).bowl);
const line = (shade, amount, rest = {}) => ({ brand: '', shade, amount, unit: 'g', ...rest });

test('a brand is printed once, and quotes only where they are needed', () => {
  const lines = [
    line('7/0', 22.5, { brand: 'Wella', developerPct: 6, ratio: '1:1.5' }),
    line('No Yellow', 15, { brand: 'Wella' }),
    line('Olaplex', 4, { unit: 'ml', additive: true }),
  ];
  expect(printBowl({ label: 'Roots', minutes: 35, lines }, languages[1])).toBe(
    'Roots: 22.5 g Wella 7/0 + 15 g "No Yellow" + 4 ml Olaplex + 20 vol 1:1.5, 35 min'
  );
});

test('each color is printed with its own developer', () => {
  const lines = [
    line('Clear', 5, { unit: 'ml' }),
    line('6N', 30, { developerPct: 6 }),
    line('8N', 20, { developerPct: 5 }),
  ];
  const text = printBowl({ lines }, languages[1]);
  expect(text).toBe('30 g 6N + 20 vol; 20 g 8N + 5%; 5 ml Clear');
  expect(readFormula(text).bowls.map((bowl) => bowl.developerPct)).toEqual([6, 5, undefined]);
});

test('a printed formula reads back the same', () => {
  const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 3 });
  const name = (...usual) =>
    fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom(...usual) },
      fc.string().map((text) => text.trim())
    );
  const anyLine = fc.record({
    id: fc.constant('id'),
    brand: name('', '', 'Wella', 'wella', "L'Oréal Majirel", 'Color and Co', 'Эстель'),
    shade: name(
      '6N',
      '6G',
      '6g',
      '10V',
      '09V',
      '7.10',
      '9,5-1',
      '7',
      '1',
      '20',
      '1/2',
      'Clear',
      'Olaplex',
      'toner',
      '8 A'
    ),
    amount: fc.oneof(
      fc.integer({ min: 1, max: 60 }),
      fc.integer({ min: 1, max: 1e6 }).map((steps) => steps / 1000)
    ),
    unit: fc.constantFrom('g', 'g', 'ml', 'oz'),
  });
  const bowl = fc
    .record({
      label: optional(name('Roots', 'Bowl 2', 'Mids and ends', 'Time', 'Clear', '根元').filter(Boolean)),
      minutes: optional(fc.integer({ min: 0, max: 120 })),
      colors: fc.array(anyLine, { minLength: 1, maxLength: 4 }),
      additives: fc.array(anyLine, { maxLength: 1 }),
      developerPct: optional(fc.constantFrom(1.5, 1.9, 2, 2.7, 3, 4, 5, 6, 7.5, 9, 12)),
      ratio: optional(fc.constantFrom('1:1', '1:1.5', '1:2', '2:1', '3:4', '1.5:2.25')),
    })
    .map(({ colors, additives, developerPct, ratio, ...rest }) => ({
      id: 'id',
      ...rest,
      lines: [
        ...colors.map((color) => ({
          ...color,
          ...(color === colors.find(({ unit }) => unit === color.unit) && { developerPct, ratio }),
        })),
        ...additives.map((additive) => ({ ...additive, additive: true })),
      ],
    }));
  fc.assert(
    fc.property(fc.array(bowl, { maxLength: 3 }), fc.constantFrom(...languages), (bowls, words) => {
      const text = bowls.map((one) => printBowl(one, words)).join('\n\n');
      expect({ text, bowls: stored(text) }).toEqual({ text, bowls });
    }),
    { seed: 1, numRuns: 1500 }
  );
});

describe('the manual', () => {
  const [read, , asked, unread] = readFileSync(`${__dirname}/../docs/typing.md`, 'utf8')
    .split('\n## ')
    .map((section) => (section.match(/^\| `.*/gm) ?? []).map((row) => row.split('`').filter((_, index) => index % 2)))
    .map((rows) => rows.map(([text, ...results]) => [text, results]));

  test.each(read)('reads %s', (text, bowls) => {
    expect(readFormula(text).unread).toEqual([]);
    expect(stored(text).map((bowl) => printBowl(bowl, english))).toEqual(bowls);
  });
  test.each(asked)('asks about %s', (text) => expect(readInDetail(text)[0].questions).toHaveLength(1));
  test.each(unread)('leaves part of %s unread', (text, pieces) => expect(readFormula(text).unread).toEqual(pieces));
});
