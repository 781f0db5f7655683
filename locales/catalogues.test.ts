import glossary from './glossary.json';
import { CODES, readTexts, wantedTexts } from './tools/catalogueFiles';

const PLACEHOLDER = /{+[^{}]*}+/g;
const placeholders = (text) => (text.match(PLACEHOLDER) ?? []).sort().join(' ');
const prose = (text) => text.replace(PLACEHOLDER, '');

/** A glossary term in any of its forms: each word may have any ending in place of the one in brackets. */
const anyForm = (term) => new RegExp(term.replace(/\(.*?\)/g, '').replaceAll(' ', '\\p{L}* '), 'iu');
const inEnglish = (term) => new RegExp(`\\b(${term.replaceAll('/', '|')})s?\\b`, 'i');

/** One of five tabs in a row, where most languages have room for only half of the term. */
const SHORTENED = ['card.strandTests'];

describe.each(['locales', 'locales/server'].flatMap((folder) => CODES.map((code) => [folder, code])))(
  '%s/%s.json',
  (folder, code) => {
    const english = wantedTexts(folder, code);
    const texts = readTexts(folder, code);
    const keys = Object.keys(english).filter((key) => texts[key]);

    test('has every key and plural form, and no other', () => {
      const missing = Object.keys(english).filter((key) => !texts[key]?.trim());
      const surplus = Object.keys(texts).filter((key) => !(key in english));
      expect({ missing, surplus }).toEqual({ missing: [], surplus: [] });
    });

    if (code === 'en') return;

    test('has the placeholders of the English', () => {
      const differing = keys.filter((key) => placeholders(texts[key]) !== placeholders(english[key]));
      expect(differing.map((key) => `${key} needs ${placeholders(english[key]) || 'none'}: ${texts[key]}`)).toEqual([]);
    });

    test('leaves no sentence in English', () => {
      expect(keys.filter((key) => texts[key] === english[key] && /([a-z]+ ){2}/i.test(prose(texts[key])))).toEqual([]);
    });

    test('uses the words of the glossary', () => {
      const strays = glossary.flatMap((term) =>
        keys
          .filter((key) => !SHORTENED.includes(key))
          .filter((key) => inEnglish(term.en).test(prose(english[key])) && !anyForm(term[code]).test(texts[key]))
          .map((key) => `${key} needs "${term[code]}": ${texts[key]}`)
      );
      expect(strays).toEqual([]);
    });
  }
);

test.each(glossary)('the glossary has "$en" in every language', (term) => {
  expect(Object.keys(term).sort()).toEqual([...CODES].sort());
});
