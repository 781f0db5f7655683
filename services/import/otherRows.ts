import type { ClientDetails } from '@/schemas/forms/clientForm';
import { filledCells, type Row } from './grid';
import { meaningOf, saysName, saysTotal } from './headerMeaning';
import { CAPTIONS, GROUPS, JOINED_CAPTIONS, NAMELIKE_TOTALS, TITLE_FILLERS, TOTALS } from './vocabulary/others';
import { keyOf, keysOf, wordFinder, wordsOf } from './vocabulary/words';

/** How many rows at the top and at the foot may be captions. */
const EDGE_ROWS = 3;
/** A comment, a rule, a label with its value, a date, a count or a page number. */
const CAPTION_MARKS = /^(#|\/\/|[`=*_~]{3})|: |\d[./-]\d\d?[./-]\d\d|^\(?\d+ [^\d\s]\S*$|\d (\/|of) \d+$/;
/** What follows a name in brackets says nothing about the row. */
const REMARK = / \([^()]*\)$/;
const YEAR = /\b20\d\d\b/;
const hasCaptionWord = wordFinder(CAPTIONS, JOINED_CAPTIONS);
/** A rule, a year or a page number. */
const DIVIDER = /^[-=*_~#. ]{3,}$|^20\d\d$|^\p{L}+\.? \d+ (\/|of) \d+$/u;
const FIGURE = /^[^\p{L}\d]*\d\P{L}*$/u;
const groupWords = new Set(keysOf(GROUPS));
const titleFillers = new Set([TITLE_FILLERS, TOTALS].flatMap(wordsOf));
const namelikeTotals = new Set(keysOf(NAMELIKE_TOTALS));

/** `Inactive clients (12)` names a group, and has no word that could name a person. */
function namesGroup(text: string): boolean {
  const words = wordsOf(text);
  const isTelling = (word: string): boolean => groupWords.has(word) || hasCaptionWord([word]);
  return (
    words.every((word) => titleFillers.has(word) || isTelling(word)) && (words.some(isTelling) || hasCaptionWord(words))
  );
}

/** With only lone cells between it and the sheet's edge, a cell need only read somewhat like a title or a footer. */
function isAtEdge(rows: Row[], at: number, text: string, header?: Row): boolean {
  const areLone = (some: Row[]): boolean => some.every((row) => filledCells(row).length === 1);
  const isTop = !header && at < EDGE_ROWS && areLone(rows.slice(0, at));
  const isFoot = at >= rows.length - EDGE_ROWS && areLone(rows.slice(at));
  if (!isTop && !isFoot) return false;
  if (CAPTION_MARKS.test(text) || hasCaptionWord(wordsOf(text))) return true;
  return isTop && (YEAR.test(text) || saysName(text));
}

/** Takes two of three signs, since a client can show any one: more space above than below, a header below, its words. */
function headsSection(rows: Row[], at: number, text: string, header?: Row): boolean {
  const [above, row, below] = [rows[at - 1], rows[at], rows[at + 1]];
  if (!above || !row || !below) return false;
  const signs = [
    row.number - above.number > below.number - row.number,
    header && repeats(below, header),
    hasCaptionWord(wordsOf(text)),
  ];
  return signs.filter(Boolean).length > 1;
}

/** A title or footer is a lone cell. So is a client who has only a name, and capitals or an empty row tell nothing. */
export function isCaption(rows: Row[], at: number, header?: Row): boolean {
  const [cell, other] = rows[at]?.cells.filter(Boolean) ?? [];
  if (!cell || other) return false;
  const text = cell.replace(REMARK, '');
  return (
    DIVIDER.test(text) || namesGroup(text) || isAtEdge(rows, at, text, header) || headsSection(rows, at, text, header)
  );
}

/** Suma is a client, unless figures and nothing personal follow. */
export function isTotals({ cells }: Row, { name, phone, email, birthDate }: ClientDetails): boolean {
  if (phone || email || birthDate) return false;
  const label = /^[\d\s.,]*$/.test(name) ? (cells.find(Boolean) ?? '') : name;
  const figures = cells.slice(cells.indexOf(label) + 1).filter((cell) => FIGURE.test(cell));
  if (saysTotal(label)) return figures.length > 0 || /[\d:]/.test(label) || !namelikeTotals.has(keyOf(label));
  return figures.length > 0 && namesGroup(label);
}

/** A lone letter over the names that begin with it, as in an address book. */
export function isIndexLetter(row: Row, next: Row | undefined): boolean {
  const letter = row.cells.join('');
  if (!/^\p{Lu}$/u.test(letter)) return false;
  return wordsOf(next?.cells.join(' ') ?? '').some((word) => word.length > 1 && word.startsWith(keyOf(letter)));
}

/** Lists pasted together repeat their header, perhaps in other words or with fewer columns. */
export function repeats({ cells }: Row, header: Row): boolean {
  const same = (cell: string, index: number): boolean => cell.toLowerCase() === header.cells[index]?.toLowerCase();
  if (cells.length === header.cells.length && cells.every(same)) return true;
  const filled = cells.filter(Boolean);
  return filled.length > 1 && !/[\d@]/.test(cells.join()) && filled.every(meaningOf) && filled.some(saysName);
}
