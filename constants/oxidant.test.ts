import { pctToVol, volToPct } from './oxidant';

const PRINTED = { 5: 1.5, 6: 1.9, 7: 2, 9: 2.7, 10: 3, 13: 4, 15: 4.5, 20: 6, 25: 7.5, 30: 9, 40: 12 };

test.each(Object.entries(PRINTED))('%s vol is %s percent, both ways', (vol, pct) => {
  expect([volToPct(Number(vol)), pctToVol(pct)]).toEqual([pct, Number(vol)]);
});

test('a strength between volumes is not rounded to one', () => {
  expect([pctToVol(5), pctToVol(1.8)]).toEqual([undefined, undefined]);
});
