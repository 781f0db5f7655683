import { readDecimal, readOxidant, readPrice, readRatio } from './typedText';

test('numbers take a comma, a point or full-width digits', () => {
  expect(['22,5', ' 22.5 ', '２２．５', ',5', '30.'].map(readDecimal)).toEqual([22.5, 22.5, 22.5, 0.5, 30]);
});

test.each(['', '-1', '1e3', '0x10', '1,000', '1.2.3', '30 g', 'Infinity'])('%j is not read as a number', (typed) =>
  expect(readDecimal(typed)).toBeNaN()
);

test('ratios take a colon or a plus', () => {
  expect(['1:1,5', '1+2', ' 2 : 1 ', '1：２'].map(readRatio)).toEqual(['1:1.5', '1:2', '2:1', '1:2']);
});

test('an oxidant is in the scale of the setting unless it names its own', () => {
  expect(['6', '6%', '20 vol', '1,9 %'].map((typed) => readOxidant(typed, 'pct'))).toEqual([6, 6, 6, 1.9]);
  expect(['6', '6%', '20V'].map((typed) => readOxidant(typed, 'vol'))).toEqual([1.9, 6, 6]);
});

test.each([
  ['120', 'USD', 120],
  ['99,5', 'EUR', 99.5],
  ['1,200', 'USD', 1200],
  ['85.500', 'USD', NaN],
  ['12 000', 'RUB', 12000],
  ['1,20,000', 'INR', 120000],
  ['12.500', 'KWD', 12.5],
  ['1,2,3', 'USD', NaN],
  ['0.125', 'USD', NaN],
  ['-5', 'USD', NaN],
  ['.', 'USD', NaN],
])('the price %s in %s is %d', (typed, currency, price) => expect(readPrice(typed, currency, '.')).toBe(price));

test('where decimals take a comma, points mark thousands', () => {
  expect(['1.200,50', '85,500'].map((typed) => readPrice(typed, 'EUR', ','))).toEqual([1200.5, NaN]);
});
