import { IMPORT_LIMITS } from '@/constants/import';
import { ImportError } from './importError';

export interface Row {
  /** As a spreadsheet numbers it: from 1, empty rows counted. */
  number: number;
  /** Trimmed text, up to the last cell that has any. */
  cells: string[];
  /** The notes that a workbook has pinned to these cells. */
  comments?: string[];
}

export interface Sheet {
  name: string;
  /** Only the rows that hold something. */
  rows: Row[];
  isHidden?: boolean;
}

/** What programs write where they have no value. Outlook's missing date is `0/0/00`. */
const NO_VALUE = /^([-–—]+|#?N\/A|n\/a|NULL|null|0+[/.-]0+[/.-]0+)$/;
/** The apostrophe that stops a spreadsheet from running or converting a cell, as in our own export and Square's. */
const GUARD = /^'(?=\s*[=+\-@＝＋－＠]|[\t\n']|[\d\s().,:/%-]+(e[+-]?\d+|[ap]m?)?$)/i;
/** `="0123"` does the same job. */
const TEXT_FORMULA = /^="([^"]*)"$/;
/** Control characters, and the direction marks that come along with a number copied from an address book. */
const UNSEEN = /[\0-\x08\x0e-\x1f\u200b\u202a-\u202e\ufeff]/g;

function cleanCell(written: string): string {
  if (!written) return '';
  const text = written.replace(UNSEEN, '').trim();
  if (text[0] === "'" || text[0] === '=') return text.replace(TEXT_FORMULA, '$1').replace(GUARD, '').trim();
  return NO_VALUE.test(text) ? '' : text;
}

export function checkGridSize(rows: number, columns: number): void {
  if (rows > IMPORT_LIMITS.rows) throw new ImportError('tooManyRows');
  if (columns > IMPORT_LIMITS.columns) throw new ImportError('tooManyColumns');
}

/** Adds the row unless it is empty. */
export function addRow(rows: Row[], number: number, written: string[], comments?: string[]): void {
  const cells = written.map(cleanCell);
  while (cells[cells.length - 1] === '') cells.pop();
  if (cells.length > 0) rows.push({ number, cells, comments: comments?.map(cleanCell).filter(Boolean) });
  checkGridSize(rows.length, cells.length);
}

export const filledCells = (row: Row): string[] => row.cells.filter(Boolean);

export const widthOf = (rows: Row[]): number => rows.reduce((width, row) => Math.max(width, row.cells.length), 0);

/** The filled cells of a column, from the top. */
export function valuesIn(rows: Row[], column: number, limit = Infinity): string[] {
  const values: string[] = [];
  rows.some(({ cells }) => {
    const value = cells[column];
    return value && values.push(value) >= limit;
  });
  return values;
}
