import { Zip, ZipDeflate } from 'fflate';
import { BOOK_TABLES } from '@/constants/book';
import { decimalMarkOf } from '@/helpers/decimalMark';
import type { Stored } from '@/schemas/records';
import { ROWS_OF, SHEETS, type Sheet } from './csvSheets';
import { csvText, type Cell } from './csvText';
import type { ExportedTable, OpenExportWriter } from './exportWriter';

/** Without this mark Excel reads a file in the computer's old code page, and garbles every other script. */
const BYTE_ORDER_MARK = '\uFEFF';

function cellOf(column: string, sources: object[]): Cell {
  for (const source of sources) {
    const cell = (source as Record<string, Cell>)[column];
    if (cell !== undefined) return cell;
  }
  return undefined;
}

/** A zip with one CSV file for each entity. */
export const openCsvExport: OpenExportWriter = ({ profile, entitlements }, write) => {
  const decimalMark = decimalMarkOf(profile.locale);
  const encoder = new TextEncoder();
  const clientNames = new Map<string, string>();
  const zip = new Zip();
  // The zip hands its later files over after `end()` has returned, where a thrown error would reach nobody.
  const outcome = new Promise<{ error?: unknown }>((settle) => {
    zip.ondata = (zipError, bytes, isLast) => {
      try {
        if (zipError) throw zipError;
        write(bytes);
        if (isLast) settle({});
      } catch (error) {
        settle({ error });
      }
    };
  });

  const files = new Map(
    Object.entries(SHEETS).map(([sheet, columns]) => {
      // Compressing would take a third of the export's time.
      const entry = new ZipDeflate(`${sheet}.csv`, { level: 0 });
      zip.add(entry);
      entry.push(encoder.encode(BYTE_ORDER_MARK));
      return [sheet, { entry, rows: [columns] as Cell[][] }];
    })
  );

  function addRow(sheet: Sheet, sources: object[]): void {
    files.get(sheet)?.rows.push(SHEETS[sheet].map((column) => cellOf(column, sources)));
  }

  function addRecord<T extends ExportedTable>(table: T, record: Stored<T>): void {
    const { id, name, clientId = '' }: { id: string; name?: string; clientId?: string } = record;
    if (table === 'clients' && name) clientNames.set(id, name);
    const client = { clientName: clientNames.get(clientId) };
    ROWS_OF[table](record, (sheet, ...sources) => addRow(sheet, [...sources, client]));
  }

  function flush(isLast: boolean): void {
    for (const { entry, rows } of files.values()) {
      if (rows.length > 0 || isLast) entry.push(encoder.encode(csvText(rows.splice(0), decimalMark)), isLast);
    }
  }

  addRow('profile', [profile]);
  for (const entitlement of entitlements) addRow('entitlements', [entitlement]);
  return {
    addPage(table, page) {
      const known = BOOK_TABLES.find((name) => name === table);
      if (known) for (const record of JSON.parse(`[${page}]`)) addRecord(known, record);
      flush(false);
    },
    async finish() {
      flush(true);
      zip.end();
      const { error } = await outcome;
      if (error) throw error;
    },
  };
};
