import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readTexts, writeTexts } from './catalogueFiles';
import { applyWorksheet, blankWorksheet } from './worksheet';

let folder;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'catalogues-'));
  writeTexts(folder, 'en', { 'a.n_one': 'A bowl', 'a.n_other': 'Bowls', 'a.save': 'Save' });
  writeTexts(folder, 'pl', { 'a.save': 'Zapisz', 'a.gone': 'Stary' });
});
afterEach(() => rmSync(folder, { recursive: true }));

test('a worksheet asks each language for what it lacks, in its own plural forms', () => {
  const sheet = blankWorksheet(folder);
  expect(sheet['a.n_few']).toEqual({ en: 'Bowls', pl: '', ru: '', uk: '' });
  expect(sheet['a.n_one']).not.toHaveProperty('ja');
  expect(sheet['a.save']).not.toHaveProperty('pl');
});

test('translations land in the English order, a blank erases nothing, and a key that English lost goes', () => {
  applyWorksheet(folder, { 'a.save': { pl: '' }, 'a.n_few': { en: 'Bowls', pl: 'Miseczki' } });
  expect(Object.entries(readTexts(folder, 'pl'))).toEqual([
    ['a.n_few', 'Miseczki'],
    ['a.save', 'Zapisz'],
  ]);
});

test('a mistyped key or language is named, and nothing is written', () => {
  const sheet = { 'a.save': { de: 'Sichern', jp: '保存' }, 'a.sav': { es: 'Guardar' } };
  expect(() => applyWorksheet(folder, sheet)).toThrow('jp: a.save\nes: a.sav');
  expect(readTexts(folder, 'de')).toEqual({});
});
