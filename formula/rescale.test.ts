import * as fc from 'fast-check';
import { amountOfColor, rescaleBy, rescaleTo, splitAmount } from './rescale';

const g = (amount, rest = {}) => ({ amount, unit: 'g', ...rest });
const amounts = ({ lines }) => lines.map(({ amount }) => amount);

test('additives and other units scale along, and the rest of a line stays', () => {
  const lines = [g(4, { additive: true }), g(30, { ratio: '1:2' }), g(15), g(10, { unit: 'ml' })];
  expect(amountOfColor(lines)).toEqual({ amount: 45, unit: 'g' });
  expect(rescaleTo(lines, 90).lines).toEqual(lines.map((line) => ({ ...line, amount: line.amount * 2 })));
  expect(amounts(rescaleBy(lines, 1.25))).toEqual([5, 37.5, 18.8, 12.5]);
  expect(amounts(rescaleBy(lines, 0.75))).toEqual([3, 22.5, 11.3, 7.5]);
});

test('ounces are split to a hundredth, and a finer total is kept', () => {
  expect(splitAmount(1, 'oz', [3, 1])).toEqual([0.75, 0.25]);
  expect(splitAmount(22.25, 'g', [1, 2])).toEqual([7.4, 14.85]);
});

test('no line falls to nothing or passes the limit', () => {
  expect(amounts(rescaleTo([g(60), g(0.1), g(0.1, { additive: true })], 10))).toEqual([9.9, 0.1, 0.1]);
  for (const total of [0.1, 0, -5, NaN]) expect(rescaleTo([g(1), g(1)], total)).toEqual({ problem: 'tooLittle' });
  expect(rescaleBy([g(30)], 0)).toEqual({ problem: 'tooLittle' });
  expect(rescaleBy([g(900), g(1)], 1.25)).toEqual({ problem: 'tooMuch' });
  expect(rescaleTo([g(1)], Infinity)).toEqual({ problem: 'tooMuch' });
  expect(rescaleTo([g(4, { additive: true })], 30)).toEqual({ problem: 'noColor' });
});

test('rescaled parts are whole tenths that add up and keep their proportions', () => {
  const weights = fc.array(fc.integer({ min: 1, max: 2000 }), { minLength: 1, maxLength: 30 });
  fc.assert(
    fc.property(weights, fc.integer({ min: 30, max: 10_000 }), (before, tenths) => {
      const result = rescaleTo(
        before.map((weight) => g(weight / 10)),
        tenths / 10
      );
      expect(amountOfColor(result.lines).amount).toBe(tenths / 10);
      const exact = before.map((weight) => (weight * tenths) / 10 / before.reduce((a, b) => a + b));
      const raised = exact.filter((share) => share < 0.1).length;
      amounts(result).forEach((amount, index) => {
        expect(amount).toBe(Math.max(0.1, Number(amount.toFixed(1))));
        expect(Math.abs(amount - exact[index])).toBeLessThanOrEqual(0.1 * (1 + raised));
      });
    }),
    { seed: 1, numRuns: 500 }
  );
});
