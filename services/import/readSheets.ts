import { IMPORT_LIMITS } from '@/constants/import';
import type { Sheet } from './grid';
import { ImportError, type ImportErrorCode } from './importError';
import { readDelimited, splitLoneColumn } from './readDelimited';
import { readWorkbook } from './readWorkbook';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** The container of an `.xls`, in which Excel also wraps an `.xlsx` that has a password. */
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];
const TEXT_EXTENSIONS = ['', 'csv', 'tsv', 'tab', 'txt'];
/** PDF, vCard, HTML or XML, RTF and JSON. */
const OTHER_TEXT_FORMAT = /^\s*(%PDF|BEGIN:VCARD|<[?!a-z]|\{\\rtf|(\[\s*)?\{\s*")/i;

function decode(bytes: Uint8Array): string | undefined {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return undefined;
  }
}

function whyUnreadable(extension: string): ImportErrorCode {
  if (TEXT_EXTENSIONS.includes(extension)) return 'notUtf8';
  return extension === 'xlsx' ? 'damaged' : 'otherFormat';
}

async function readAllSheets(bytes: Uint8Array, fileName: string): Promise<Sheet[]> {
  const startsWith = (signature: number[]): boolean => signature.every((byte, index) => bytes[index] === byte);
  const extension = /\.([a-z]+)$/.exec(fileName.toLowerCase())?.[1] ?? '';
  if (startsWith(ZIP)) return readWorkbook(bytes);
  if (startsWith(COMPOUND_FILE)) {
    if (extension === 'doc') throw new ImportError('otherFormat');
    throw new ImportError(/^xls[xm]$/.test(extension) ? 'passwordProtected' : 'oldExcel');
  }

  const text = decode(bytes);
  // Latin letters in UTF-16 are valid UTF-8, with a zero byte beside each.
  if (text === undefined || text.includes('\0')) throw new ImportError(whyUnreadable(extension));
  if (OTHER_TEXT_FORMAT.test(text)) throw new ImportError('otherFormat');
  return [{ name: fileName, rows: readDelimited(text) }];
}

/** The sheets that hold something; a text file is one sheet. The content decides the format, not the name. */
export async function readSheets(bytes: Uint8Array, fileName: string): Promise<[Sheet, ...Sheet[]]> {
  if (bytes.length > IMPORT_LIMITS.fileBytes) throw new ImportError('tooLarge');
  const [first, ...others] = (await readAllSheets(bytes, fileName))
    .map((sheet) => ({ ...sheet, rows: splitLoneColumn(sheet.rows) }))
    .filter(({ rows }) => rows.length > 0);
  if (!first) throw new ImportError('empty');
  return [first, ...others];
}
