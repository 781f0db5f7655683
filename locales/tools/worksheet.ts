import { CODES, readTexts, wantedTexts, writeTexts, type Texts } from './catalogueFiles';

/** For each key, its text in each language. */
export type Worksheet = Record<string, Texts>;

/** The keys that some language lacks, with their English and a blank for each such language. */
export function blankWorksheet(folder: string): Worksheet {
  const sheet: Worksheet = {};
  for (const code of CODES) {
    const texts = readTexts(folder, code);
    for (const [key, en] of Object.entries(wantedTexts(folder, code))) {
      if (!texts[key]) (sheet[key] ??= { en })[code] = '';
    }
  }
  return sheet;
}

/** Writes a worksheet's translations into the catalogues, in the English order, and drops keys that English has lost. */
export function applyWorksheet(folder: string, sheet: Worksheet): void {
  const wanted = new Map(CODES.filter((code) => code !== 'en').map((code) => [code, wantedTexts(folder, code)]));
  const strays = Object.entries(sheet).flatMap(([key, texts]) =>
    Object.keys(texts).flatMap((code) => (code === 'en' || wanted.get(code)?.[key] ? [] : `${code}: ${key}`))
  );
  if (strays.length > 0) throw new Error(`Nothing was written. No catalogue has a place for:\n${strays.join('\n')}`);

  for (const [code, english] of wanted) {
    const current = readTexts(folder, code);
    const texts = Object.keys(english).map((key) => [key, sheet[key]?.[code] || current[key]]);
    writeTexts(folder, code, Object.fromEntries(texts.filter(([, text]) => text)));
  }
}
