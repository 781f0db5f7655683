import { unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { IMPORT_LIMITS } from '@/constants/import';
import { cellText } from './cellText';
import { addRow, type Row, type Sheet } from './grid';
import { ImportError } from './importError';
import { readSheetDetails } from './sheetDetails';

const NEEDED_PART = /^xl\/(?!theme|drawings|charts\/|pivot|calcChain|externalLinks).*\.(xml|rels)$/;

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

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes);
    const details = readSheetDetails(parts);
    // The parser inflates large parts in a Worker, which phones lack. Uncompressed parts need none.
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
    // A sheet that is a chart comes without data.
    return sheets.map(({ sheet, data = [] }) => {
      const rows: Row[] = [];
      const { looks, comments, isHidden } = details.get(sheet) ?? {};
      data.forEach((values, index) => {
        const number = index + 1;
        const rowLooks = looks?.get(number);
        const cells = values.map((value, column) => cellText(value, rowLooks?.[column]));
        addRow(
          rows,
          number,
          cells,
          comments?.get(number)?.map((comment) => cellText(comment))
        );
      });
      return { name: sheet, rows, isHidden };
    });
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('damaged');
  }
}
