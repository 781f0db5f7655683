import { IMPORT_LIMITS } from '@/constants/import';
import { filledCells, valuesIn, type Row } from './grid';
import { meaningOf, saysName } from './headerMeaning';
import { hasLetters, isContact, kindOf, kindOfColumn } from './valueKinds';

/** How many filled rows may come before the header. */
export const OPENING_ROWS = 30;

/** How many different things the cells name. A row with a phone or an email is somebody's, and names none. */
export function headerScore(cells: string[]): number {
  const filled = cells.slice(0, IMPORT_LIMITS.columns).filter(Boolean);
  if (filled.some(isContact)) return 0;
  return new Set(filled.map(meaningOf).filter((meaning) => meaning && meaning !== 'aside')).size;
}

/** Headers in unknown words still show by standing over columns of phones, emails or dates. */
function standsOverValues(row: Row, below: Row[]): boolean {
  const over = row.cells.filter((_, column) => kindOfColumn(valuesIn(below, column)));
  return over.length > 1 && over.every((cell) => hasLetters(cell) && !kindOf(cell));
}

export function findHeader(rows: Row[]): Row | undefined {
  const opening = rows.slice(0, OPENING_ROWS);
  const firstContact = opening.find(({ cells }) => cells.some(isContact))?.number ?? Infinity;
  // A phone above a row is the salon's own only if that row goes on to head a column of names.
  const scores = opening.map(({ number, cells }) =>
    number < firstContact || cells.some(saysName) ? headerScore(cells) : 0
  );
  const best = Math.max(...scores);
  if (best > 1) return opening[scores.indexOf(best)];

  // One known word could be a title or a note. It counts above the first person, among other words.
  const top = opening.findIndex((row) => filledCells(row).length > 1);
  const topRow = opening[top];
  if (!topRow) return opening[scores.slice(0, 3).lastIndexOf(1)];
  const named = opening.find(({ cells }) => cells.filter(hasLetters).length > 1 && cells.some(saysName));
  if (named && named.number < firstContact) return named;
  return scores[top] === 1 || standsOverValues(topRow, opening.slice(top + 1)) ? topRow : undefined;
}
