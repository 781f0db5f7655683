import { blankLine } from '@/schemas/forms/mixtureForm';
import { measureTyped, statedOnce, valuesInEffect, withoutLine } from './typedLines';

const typed = (...lines) => lines.map((line) => ({ ...blankLine('id', { unit: 'g' }), amount: '10', ...line }));
const ratios = (lines) => lines.map(({ ratio }) => ratio);

test('live totals give no developer while a ratio is half typed', () => {
  expect(ratios(measureTyped(typed({ ratio: '1:2' }, { ratio: '1:' })))).toEqual([undefined, undefined]);
});

test('a chip reaches the first color of each unit, and never an additive', () => {
  expect(statedOnce(typed({ additive: true }, {}, {}, { unit: 'ml' }), '6%')).toEqual(['', '6%', '', '6%']);
});

test('removing a line leaves the others mixed as they were', () => {
  const lines = typed({ ratio: '1:2' }, { ratio: '1:1' }, {}, {});
  expect(valuesInEffect(withoutLine(lines, 0), 'ratio')).toEqual(['1:1', '1:2', '1:2']);
  expect(ratios(withoutLine(typed({ ratio: '1:2' }, { amount: '' }, {}), 0))).toEqual(['', '1:2']);
  expect(ratios(withoutLine(typed({ ratio: '1:2' }, { amount: '' }), 0))).toEqual(['1:2']);
});
