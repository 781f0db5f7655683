import type { ClientDetails } from '@/schemas/forms/clientForm';
import type { Sheet } from './grid';
import { ImportError } from './importError';
import { chooseSheet, matchColumns, type Match, type MatchOptions } from './matchColumns';
import { readClients, type ClientList, type ReadOptions } from './readClients';
import { readSheets } from './readSheets';

export interface ClientFile<Existing = ClientDetails> extends ClientList<Existing> {
  sheets: Sheet[];
  /** The one of `sheets` that was read. */
  sheet: Sheet;
  match: Match;
}

/** Reads a CSV, TSV or XLSX client list with every choice left to the reader. Rejects with an `ImportError`. */
export async function readClientFile<Existing extends ClientDetails = ClientDetails>(
  bytes: Uint8Array,
  options: { fileName: string } & MatchOptions & ReadOptions<Existing>
): Promise<ClientFile<Existing>> {
  const sheets = await readSheets(bytes, options.fileName);
  const sheet = chooseSheet(sheets, options);
  const match = matchColumns(sheet, options);
  if (!sheet.rows.some(({ number }) => number > match.headerRow)) throw new ImportError('empty');
  return { sheets, sheet, match, ...readClients(sheet, match, options) };
}
