import { filledCells, type Row } from './grid';
import { meaningOf } from './headerMeaning';
import { CAPTIONS, JOINED_CAPTIONS } from './vocabulary/others';
import { wordFinder, wordsOf } from './vocabulary/words';

/** How many rows at the top and at the foot may be captions. */
const EDGE_ROWS = 3;
/** A comment, a label with its value, a year, a count or a page number. */
const CAPTION_MARKS = /^(#|\/\/)|: |\b20\d\d\b|^\(?\d+ \S+$|\d ?(\/|of) ?\d+$/;
const hasCaptionWord = wordFinder(CAPTIONS, JOINED_CAPTIONS);

/** A title or footer: a lone cell that reads like one, with only lone cells between it and the sheet's edge. */
export function isCaption(rows: Row[], at: number, headerRow: number): boolean {
  const isTop = headerRow === 0 && at < EDGE_ROWS;
  const isFoot = at >= rows.length - EDGE_ROWS;
  if (!isTop && !isFoot) return false;
  const areLone = (some: Row[]): boolean => some.every((row) => filledCells(row).length === 1);
  if (!(isTop && areLone(rows.slice(0, at + 1))) && !(isFoot && areLone(rows.slice(at)))) return false;
  const text = rows[at]?.cells.find(Boolean) ?? '';
  const meaning = meaningOf(text);
  return CAPTION_MARKS.test(text) || hasCaptionWord(wordsOf(text)) || (isTop && /name$/i.test(meaning ?? ''));
}

/** Lists pasted together repeat their header. */
export function repeats({ cells }: Row, header: Row): boolean {
  const same = (cell: string, index: number): boolean => cell.toLowerCase() === header.cells[index]?.toLowerCase();
  return cells.length === header.cells.length && cells.every(same);
}
