import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { IMPORT_LIMITS } from '@/constants/import';
import { addRow, checkGridSize, type Row, type Sheet } from './grid';
import { ImportError } from './importError';

const NEEDED_PART = /^xl\/(_rels\/workbook\.xml\.rels|(worksheets\/)?[^/]+\.xml)$/;
/** The address of a cell with content beyond column Z or row 9999. */
const FAR_CELL = / r="(?=[A-Z]{2}|[A-Z]\d{5})([A-Z]+)(\d+)"[^>/]*>(?!<\/)/g;

/** Judges the archive by its directory before unpacking any of it. */
function unpack(bytes: Uint8Array): Unzipped {
  const names: string[] = [];
  let size = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      names.push(name);
      if (NEEDED_PART.test(name)) size += originalSize;
      return false;
    },
  });
  if (!names.includes('xl/workbook.xml')) {
    if (names.some((name) => /\.iwa$|Index\.zip$/.test(name))) throw new ImportError('appleNumbers');
    throw new ImportError(names.some((name) => /\.(csv|tsv|xlsx)$/i.test(name)) ? 'zipArchive' : 'otherFormat');
  }
  if (size > IMPORT_LIMITS.unpackedBytes) throw new ImportError('unpacksTooLarge');
  return unzipSync(bytes, { filter: ({ name }) => NEEDED_PART.test(name) });
}

/** The parser fills the whole rectangle up to the farthest cell, so one stray cell could use up a phone's memory. */
function checkExtent(sheetXml: string): void {
  for (const [, letters = '', row] of sheetXml.matchAll(FAR_CELL)) {
    const column = [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
    checkGridSize(Number(row), column);
  }
}

/** Date cells arrive in UTC. A time of day alone falls on a day before 1900. */
function cellText(value: unknown): string {
  if (typeof value === 'string') return value.replace(/\r\n?/g, '\n');
  if (!(value instanceof Date)) return String(value ?? '');
  const [day = '', time = ''] = new Date(Math.round(value.getTime() / 1000) * 1000).toISOString().split('T');
  const clock = time.slice(0, 5);
  if (day.startsWith('1899-12-3')) return clock;
  return clock === '00:00' ? day : `${day} ${clock}`;
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes);
    for (const [name, part] of Object.entries(parts)) if (name.includes('worksheets/')) checkExtent(strFromU8(part));
    // The parser inflates large parts in a Worker, which phones lack. Uncompressed parts need none.
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
    return sheets.map(({ sheet, data }) => {
      const rows: Row[] = [];
      data.forEach((cells, index) => addRow(rows, index + 1, cells.map(cellText)));
      return { name: sheet, rows };
    });
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('damaged');
  }
}
