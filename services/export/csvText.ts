import { unparse } from 'papaparse';

export type Cell = string | number | boolean | undefined;

/** What a spreadsheet would run, also behind spaces or in full-width form, and the mark that stops it. */
const RUNS = /^(\s*[=+\-@＝＋－＠]|[\t\r'])/;
/** What it would turn into a number, date or time: the shades 7/1, 7.10 and 09, the ratio 1:2, a long phone. */
const CONVERTS = /^(\([\d\s.,]+\)|[.,]?\d[\d\s.,:/%-]*(e[+-]?\d+|[ap]m?)?)$/i;
/** What it shows as it should: a short whole number, a calendar day, an id. */
const STAYS = /^([1-9]\d{0,8}|\d{4}-\d\d-\d\d|[\w-]{36})$/;

function asText(text: string): string {
  return RUNS.test(text) || (CONVERTS.test(text) && !STAYS.test(text)) ? `'${text}` : text;
}

/** Some spreadsheets split on every usual separator at once, which would start a new cell inside a note. */
const holdsSeparator = (cell: Cell): boolean => typeof cell === 'string' && /[,;\t]/.test(cell);

/** Rows as Excel reads them in a language: where decimals take a comma, it expects semicolons between cells. */
export function csvText(rows: Cell[][], decimalMark: string): string {
  if (rows.length === 0) return '';
  const written = rows.map((row) =>
    row.map((cell) => {
      if (typeof cell === 'number') return String(cell).replace('.', decimalMark);
      return typeof cell === 'string' ? asText(cell) : cell;
    })
  );
  return `${unparse(written, { delimiter: decimalMark === ',' ? ';' : ',', quotes: holdsSeparator })}\r\n`;
}
