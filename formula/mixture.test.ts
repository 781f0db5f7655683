import * as fc from 'fast-check';
import { developerPortions, mixtureTotals } from './mixture';

const g = (amount, rest = {}) => ({ amount, unit: 'g', ...rest });

test('30 g and 20 g at 1:2 take 100 g of developer, whichever line states the ratio', () => {
  const total = [{ unit: 'g', color: 50, developer: 100, onScale: 150 }];
  expect(mixtureTotals([g(30, { ratio: '1:2' }), g(20)])).toEqual(total);
  expect(mixtureTotals([g(30), g(20, { ratio: '1:2' })])).toEqual(total);
});

test('a line with its own oxidant or ratio gets a portion of its own', () => {
  expect(developerPortions([g(30, { ratio: '1:1.5', developerPct: 6 }), g(10), g(20, { ratio: '2:1' })])).toEqual([
    { unit: 'g', developerPct: 6, ratio: '1:1.5', amount: 60, lines: [expect.objectContaining({ amount: 30 }), g(10)] },
    { unit: 'g', developerPct: 6, ratio: '2:1', amount: 10, lines: [g(20, { ratio: '2:1' })] },
  ]);
});

test('units are kept apart, and a ratio does not cross from one to another', () => {
  expect(
    mixtureTotals([g(30, { ratio: '1:1' }), { amount: 15, unit: 'ml' }, { amount: 1, unit: 'oz', ratio: '1:2' }])
  ).toEqual([
    { unit: 'g', color: 30, developer: 30, onScale: 60 },
    { unit: 'ml', color: 15, developer: undefined, onScale: 15 },
    { unit: 'oz', color: 1, developer: 2, onScale: 3 },
  ]);
});

test('an additive is weighed but takes no developer', () => {
  expect(mixtureTotals([g(30, { ratio: '1:2' }), g(3.75, { additive: true })])).toEqual([
    { unit: 'g', color: 33.75, developer: 60, onScale: 93.75 },
  ]);
});

test('sums are exact', () => {
  expect(mixtureTotals([g(0.1, { ratio: '1:1.1' }), g(0.2)])).toEqual([
    { unit: 'g', color: 0.3, developer: 0.33, onScale: 0.63 },
  ]);
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 100_000 }), { minLength: 1, maxLength: 30 }), (hundredths) => {
      const sum = hundredths.reduce((a, b) => a + b);
      const [total] = mixtureTotals(hundredths.map((amount) => g(amount / 100, { ratio: '1:1.5' })));
      expect(total).toEqual({ unit: 'g', color: sum / 100, developer: (sum * 15) / 1000, onScale: (sum * 25) / 1000 });
    }),
    { seed: 1 }
  );
});

test('an oxidant without a ratio leaves the weight on the scale unknown', () => {
  expect(mixtureTotals([{ amount: 50, unit: 'g', developerPct: 6 }])).toEqual([{ unit: 'g', color: 50 }]);
});
