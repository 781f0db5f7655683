import { MEGABYTE } from './limits';

/** What a client list may hold. A busy salon's has a few thousand rows, and an address book about a hundred columns. */
export const IMPORT_LIMITS = {
  fileBytes: 20 * MEGABYTE,
  unpackedBytes: 64 * MEGABYTE,
  rows: 50_000,
  columns: 256,
} as const;

/** The records of a backup, as JSON. 50,000 visits take about 45 MB. */
export const BACKUP_RECORD_BYTES = 200 * MEGABYTE;

export const NAME_ROLES = ['fullName', 'firstName', 'middleName', 'lastName'] as const;

/** `notes` are taken as they are; `addToNotes` puts the column's header before each value. */
export const COLUMN_ROLES = [...NAME_ROLES, 'phone', 'email', 'birthDate', 'notes', 'addToNotes', 'ignore'] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** `yearFirst` is for `90/04/03`, as written in Japan and Korea. */
export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
