import type { ColumnRole } from '@/constants/import';
import { dayOf } from '@/helpers/calendarDay';
import { chooseDateOrder, type DateChoice } from './birthDates';
import { chooseRoles, isNameRole } from './columnRoles';
import { findHeader, OPENING_ROWS } from './findHeader';
import { valuesIn, widthOf, type Row, type Sheet } from './grid';
import { isCaption } from './otherRows';
import { ENOUGH_VALUES } from './valueKinds';

export type Column = {
  /** Empty where the file has none. */
  header: string;
  /** Its first few different values. None means that the column is empty. */
  samples: string[];
} & ({ role: Exclude<ColumnRole, 'birthDate'> } | { role: 'birthDate'; dates: DateChoice });

export interface Match {
  /** The header's row number, or 0 for a list without one. */
  headerRow: number;
  /** In the order of the sheet. */
  columns: Column[];
}

export interface MatchOptions {
  locale: string;
  /** `YYYY-MM-DD`; the device's day if left out. */
  today?: string;
}

const SAMPLES = 3;

const rowsBelow = ({ rows }: Sheet, headerRow: number): Row[] => rows.filter(({ number }) => number > headerRow);

function describe(rows: Row[], index: number, header: string, role: ColumnRole, locale: string): Column {
  const samples = [...new Set(valuesIn(rows, index, ENOUGH_VALUES))].slice(0, SAMPLES);
  if (role !== 'birthDate') return { header, samples, role };
  return { header, samples, role, dates: chooseDateOrder(valuesIn(rows, index), locale) };
}

/** Finds the header, unless `headerRow` states it, and what each column holds. */
export function matchColumns(sheet: Sheet, options: MatchOptions & { headerRow?: number }): Match {
  const { locale, today = dayOf(new Date()), headerRow = findHeader(sheet.rows)?.number ?? 0 } = options;
  const header = sheet.rows.find(({ number }) => number === headerRow);
  const written = header?.cells ?? [];
  const rows = sheet.rows.filter(({ number }, at) => number > headerRow && !isCaption(sheet.rows, at, header));
  const headers = Array.from({ length: Math.max(written.length, widthOf(rows)) }, (_, index) => written[index] ?? '');
  const roles = chooseRoles(headers, rows, today);
  return { headerRow, columns: roles.map((role, index) => describe(rows, index, headers[index] ?? '', role, locale)) };
}

/** The match with one column corrected. A column that becomes the birth date gets its day or month order. */
export function withRole(sheet: Sheet, match: Match, index: number, role: ColumnRole, locale: string): Match {
  const rows = rowsBelow(sheet, match.headerRow);
  const columns = match.columns.map((column, at) =>
    at === index ? describe(rows, index, column.header, role, locale) : column
  );
  return { ...match, columns };
}

/** The sheet most like a client list: a visible one with names, then with ways to reach people, then the longest. */
export function chooseSheet(sheets: [Sheet, ...Sheet[]], options: MatchOptions): Sheet {
  if (sheets.length === 1) return sheets[0];
  const scored = sheets.map((sheet) => {
    const { columns } = matchColumns({ ...sheet, rows: sheet.rows.slice(0, OPENING_ROWS + ENOUGH_VALUES) }, options);
    const details = ['phone', 'email', 'birthDate'].filter((wanted) => columns.some(({ role }) => role === wanted));
    const fields = !sheet.isHidden && columns.some(({ role }) => isNameRole(role)) ? 1 + details.length : 0;
    return { sheet, score: fields - 1 / (sheet.rows.length + 1) };
  });
  return scored.reduce((best, next) => (next.score > best.score ? next : best)).sheet;
}
