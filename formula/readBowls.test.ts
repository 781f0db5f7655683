import { mixtureTotals } from './mixture';
import { toStoredBowl } from './readBowls';
import { readInDetail } from './readFormula';
import { repeatOf } from './repeat';
import { rescaleTo } from './rescale';

const convert = (text, colorAmount?) =>
  toStoredBowl(readInDetail(text)[0], { newId: () => 'id', defaultUnit: 'ml', colorAmount });

test('the developer is stated on the first color, and an additive takes neither it nor the brand', () => {
  const { bowl } = convert('Roots: 4g Olaplex + 30g Wella 7/0 + 15g 7/1 + 60g 6%, 35 min');
  expect(bowl).toStrictEqual({
    id: 'id',
    label: 'Roots',
    minutes: 35,
    lines: [
      { id: 'id', brand: '', shade: 'Olaplex', amount: 4, unit: 'g', additive: true },
      { id: 'id', brand: 'Wella', shade: '7/0', amount: 30, unit: 'g', developerPct: 6, ratio: '3:4' },
      { id: 'id', brand: 'Wella', shade: '7/1', amount: 15, unit: 'g' },
    ],
  });
  expect(mixtureTotals(bowl.lines)[0].developer).toBe(60);
});

test.each([
  ['6N + 6G (2:1) + 6%', [33.3, 16.7]],
  ['Wella 8/38', [50]],
])('%s asks for the amount of color and splits it', (text, amounts) => {
  expect(convert(text)).toEqual({ needs: 'colorAmount' });
  expect(convert(text, 50).bowl.lines).toMatchObject(amounts.map((amount) => ({ amount, unit: 'ml' })));
  expect(convert(text, 0)).toEqual({ needs: 'colorAmount', problem: 'tooLittle' });
  expect(convert(text, 1800)).toEqual({ needs: 'colorAmount', problem: 'tooMuch' });
});

test.each([
  ['6N + 6G + 6%', ['6N', '6G']],
  ['30g 6N + 6A', ['6A']],
  ['30g 6N + 1 part 6A', ['6A']],
])('%s is never split by a guess', (text, shades) => {
  expect(convert(text, 50)).toEqual({ needs: 'amounts', shades });
});

test.each([
  ['30g 6N + 2 cm 0/66 + 20 or 30 vol', '2 cm 0/66 · 20 or 30 vol'],
  ['2 scoops lightener + 25 vol', '2 scoops lightener + 25 vol'],
  ['30g 6N + 6% + Olaplex', '30g 6N + 6% + Olaplex'],
  ['she loved it', 'she loved it'],
])('what a stored bowl cannot hold of %s is in its note', (text, note) => {
  expect(convert(text).bowl.note).toBe(note);
});

test('developer in another unit is noted with the color that it was for, and never worked out', () => {
  const { bowl } = convert('50g 6.0 + 75ml 20 vol');
  const [repeated] = repeatOf({ procedures: [], bowls: [bowl] }, () => 'new').bowls;
  expect(repeated.note).toBe('50g 6.0 + 75ml 20 vol');
  const { lines } = rescaleTo(repeated.lines, 100);
  expect(lines).toEqual([{ id: 'new', brand: '', shade: '6.0', amount: 100, unit: 'g', developerPct: 6 }]);
  expect(mixtureTotals(lines)).toEqual([{ unit: 'g', color: 100, developer: undefined, onScale: undefined }]);
});

test('a text too long for a note is refused, not cut', () => {
  expect(convert('word '.repeat(3000))).toEqual({ needs: 'shorterText' });
});
