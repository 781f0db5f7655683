import { parse } from 'papaparse';
import { headerScore, OPENING_ROWS } from './findHeader';
import { addRow, widthOf, type Row } from './grid';
import { meaningOf } from './headerMeaning';
import { ImportError } from './importError';

/** The comma is last, so it loses a tie: names and notes are full of commas. */
const SEPARATORS = ['\t', ';', '|', ','];
/** Formulas hold these too, so only a header can show that one of them separates the cells. */
const RARE_SEPARATORS = [':', '~', '^', '，', '；', '、'];
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t ]*\n/i;
const OPENING_LENGTH = 20_000;

/** Papa Parse's own guess goes by the first ten rows' widths, which a title or commas in the notes mislead. */
function chooseSeparator(text: string): string {
  const opening = text.trimStart().slice(0, OPENING_LENGTH);
  const scored = [...SEPARATORS, ...RARE_SEPARATORS].map((delimiter) => {
    const rows = parse<string[]>(opening, { delimiter, skipEmptyLines: 'greedy' }).data.slice(0, OPENING_ROWS);
    const split = rows.filter((cells) => cells.length > 1);
    const headers = Math.max(0, ...split.map(headerScore));
    if (headers > 1) return { delimiter, score: headers * OPENING_ROWS + split.length };
    return { delimiter, score: SEPARATORS.includes(delimiter) ? split.length : 0 };
  });
  return scored.reduce((best, next) => (next.score > best.score ? next : best)).delimiter;
}

/**
 * A parser takes an opening quote after a space for text, and a cell that only begins with a quotation, such as
 * `"ash" not gold`, for one that never ends.
 */
function mendQuotes(text: string, delimiter: string): string {
  const mark = delimiter.replace(/\W/, '\\$&');
  const quoted = `("[^"]*(?:""[^"]*)*") *(?=${mark}|$)`;
  const quoting = `("[^"${mark}\n]+"[^"${mark}\n][^${mark}\n]*)`;
  return text.replace(
    new RegExp(`(^|${mark}) *(?:${quoted}|${quoting})`, 'gm'),
    (_, before: string, whole: string | undefined, bare: string) => before + (whole ?? `"${bare.replace(/"/g, '""')}"`)
  );
}

export function readDelimited(written: string): Row[] {
  const whole = written.replace(/\r+\n?/g, '\n');
  const [separatorLine = '', stated] = SEPARATOR_LINE.exec(whole) ?? [];
  const text = whole.slice(separatorLine.length);
  const delimiter = stated ?? chooseSeparator(text);

  const rows: Row[] = [];
  let number = 0;
  parse<string[]>(mendQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      number += 1;
      if (errors.length > 0) throw new ImportError('unclosedQuote', number);
      addRow(rows, number, data);
    },
  });
  return rows;
}

/** A spreadsheet that expects another separator puts each line of a CSV into one cell, and saves it so. */
export function splitLoneColumn(rows: Row[]): Row[] {
  const top = rows[0]?.cells[0] ?? '';
  if (widthOf(rows) > 1 || meaningOf(top) || !SEPARATORS.some((mark) => headerScore(top.split(mark)) > 1)) return rows;
  const lines: string[] = [];
  for (const { number, cells } of rows) lines[number - 1] = cells.join('');
  return readDelimited(lines.join('\n'));
}
