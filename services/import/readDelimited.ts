import { parse } from 'papaparse';
import { headerScore, OPENING_ROWS } from './findHeader';
import { addRow, type Row } from './grid';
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

/** People type a space after the separator, and a parser then takes the opening quote for text. */
function closeUpQuotes(text: string, delimiter: string): string {
  const mark = delimiter.replace(/\W/, '\\$&');
  return text.replace(new RegExp(`(^|${mark}) *("[^"]*(?:""[^"]*)*") *(?=${mark}|$)`, 'gm'), '$1$2');
}

export function readDelimited(written: string): Row[] {
  const whole = written.replace(/\r+\n?/g, '\n');
  const [separatorLine = '', stated] = SEPARATOR_LINE.exec(whole) ?? [];
  const text = whole.slice(separatorLine.length);
  const delimiter = stated ?? chooseSeparator(text);

  const rows: Row[] = [];
  let number = 0;
  parse<string[]>(closeUpQuotes(text, delimiter), {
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
