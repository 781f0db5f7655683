import { LANGUAGES, LOCALE_TAGS } from '@/locales';
import { readFormula } from './readFormula';
import { zonesNamed } from './typedFormula';

describe.each(LOCALE_TAGS)('in %s', (tag) => {
  const { zones, typing } = LANGUAGES[tag].catalogue();

  test('the names of the zones lead to their zones', () => {
    expect(Object.values(zones).map((name) => zonesNamed(name))).toEqual([['roots'], ['mids'], ['ends']]);
  });

  test('the example in the field reads whole', () => {
    const lines = [
      { shade: '7/0', amount: 30, unit: 'g' },
      { shade: '7/1', amount: 15, unit: 'g' },
    ];
    expect(readFormula(typing.example)).toMatchObject({
      bowls: [{ lines, developerPct: 6, ratio: '1:1', minutes: 35 }],
      unread: [],
    });
  });
});

test('a label can name several zones, or none', () => {
  expect(['Mids & ends', 'All over', 'Blends'].map((label) => zonesNamed(label))).toEqual([
    ['mids', 'ends'],
    ['roots', 'mids', 'ends'],
    [],
  ]);
});
