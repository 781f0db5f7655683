import { dayOf } from '@/helpers/calendarDay';
import type { ClientDetails } from '@/schemas/forms/clientForm';
import { isNameRole } from './columnRoles';
import { findDuplicates } from './duplicates';
import { filledCells, type Row, type Sheet } from './grid';
import { ImportError } from './importError';
import type { Match } from './matchColumns';
import { isCaption, isIndexLetter, isTotals, repeats } from './otherRows';
import { rowReader } from './rowReader';

type NoClient = 'caption' | 'repeatedHeader' | 'totals' | 'noName';

export type SkippedRow<Existing = ClientDetails> = {
  row: number;
  /** The row's filled cells. */
  cells: string[];
} & (
  | { reason: NoClient }
  | { reason: 'duplicate'; client: ClientDetails; sameAsRow: number }
  | { reason: 'alreadyInBook'; client: ClientDetails; existing: Existing }
);

export interface ClientList<Existing = ClientDetails> {
  clients: ClientDetails[];
  skipped: SkippedRow<Existing>[];
  /** Rows whose notes are longer than a card holds, each with the text that did not fit. */
  shortened: { row: number; name: string; overflow: string }[];
}

export interface ReadOptions<Existing> {
  /** `YYYY-MM-DD`; the device's day if left out. */
  today?: string;
  /** The clients that the book already has. */
  existing?: readonly Existing[];
}

/** Every filled row but the header ends up in `clients` or in `skipped`. */
export function readClients<Existing extends ClientDetails = ClientDetails>(
  { rows }: Sheet,
  { headerRow, columns }: Match,
  { today = dayOf(new Date()), existing }: ReadOptions<Existing> = {}
): ClientList<Existing> {
  if (!columns.some(({ role }) => isNameRole(role))) throw new ImportError('noNameColumn');
  const header = rows.find(({ number }) => number === headerRow);
  const readRow = rowReader(columns, today);
  const list: ClientList<Existing> = { clients: [], skipped: [], shortened: [] };
  const place = (row: Row): { row: number; cells: string[] } => ({ row: row.number, cells: filledCells(row) });

  function whyNoClient(row: Row, at: number, client: ClientDetails): NoClient | undefined {
    if (row.number < headerRow) return 'caption';
    if (header && repeats(row, header)) return 'repeatedHeader';
    if (isTotals(row, client)) return 'totals';
    if (isCaption(rows, at, header) || isIndexLetter(row, rows[at + 1])) return 'caption';
    return client.name ? undefined : 'noName';
  }

  const found: { row: Row; client: ClientDetails }[] = [];
  rows.forEach((row, at) => {
    if (row === header) return;
    const { client, overflow } = readRow(row);
    const reason = whyNoClient(row, at, client);
    if (reason) list.skipped.push({ ...place(row), reason });
    else found.push({ row, client });
    if (!reason && overflow) list.shortened.push({ row: row.number, name: client.name, overflow });
  });

  const verdicts = findDuplicates(
    found.map(({ client }) => client),
    existing
  );
  found.forEach(({ row, client }, at) => {
    const verdict = verdicts[at];
    if (verdict?.kind === 'new') list.clients.push(verdict.client);
    else if (verdict?.kind === 'duplicate') {
      list.skipped.push({ ...place(row), reason: verdict.kind, client, sameAsRow: found[verdict.of]?.row.number ?? 0 });
    } else if (verdict) list.skipped.push({ ...place(row), reason: verdict.kind, client, existing: verdict.existing });
  });
  list.skipped.sort((a, b) => a.row - b.row);
  return list;
}
