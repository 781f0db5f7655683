import { filledCells, type Row } from './grid';
import { saysName } from './headerMeaning';
import { CAPTIONS, JOINED_CAPTIONS } from './vocabulary/others';
import { keyOf, wordFinder, wordsOf } from './vocabulary/words';

/** How many rows at the top and at the foot may be captions. */
const EDGE_ROWS = 3;
/** A comment, a rule, a label with its value, a date, a count or a page number. */
const CAPTION_MARKS = /^(#|\/\/|[`=*_~]{3})|: |\d[./-]\d\d?[./-]\d\d|^\(?\d+ [^\d\s]\S*$|\d (\/|of) \d+$/;
/** What follows a name in brackets says nothing about the row. */
const REMARK = / \([^()]*\)$/;
const YEAR = /\b20\d\d\b/;
const hasCaptionWord = wordFinder(CAPTIONS, JOINED_CAPTIONS);

/** A title or footer: a lone cell that reads like one, with only lone cells between it and the sheet's edge. */
export function isCaption(rows: Row[], at: number, headerRow: number): boolean {
  const isTop = headerRow === 0 && at < EDGE_ROWS;
  const isFoot = at >= rows.length - EDGE_ROWS;
  if (!isTop && !isFoot) return false;
  const areLone = (some: Row[]): boolean => some.every((row) => filledCells(row).length === 1);
  if (!(isTop && areLone(rows.slice(0, at + 1))) && !(isFoot && areLone(rows.slice(at)))) return false;
  const text = rows[at]?.cells.find(Boolean)?.replace(REMARK, '') ?? '';
  if (CAPTION_MARKS.test(text) || hasCaptionWord(wordsOf(text))) return true;
  return isTop && (YEAR.test(text) || saysName(text));
}

/** A lone letter over the names that begin with it, as in an address book. */
export function isIndexLetter(row: Row, next: Row | undefined): boolean {
  const letter = row.cells.join('');
  if (!/^\p{Lu}$/u.test(letter)) return false;
  return wordsOf(next?.cells.join(' ') ?? '').some((word) => word.length > 1 && word.startsWith(keyOf(letter)));
}

/** Lists pasted together repeat their header. */
export function repeats({ cells }: Row, header: Row): boolean {
  const same = (cell: string, index: number): boolean => cell.toLowerCase() === header.cells[index]?.toLowerCase();
  return cells.length === header.cells.length && cells.every(same);
}
