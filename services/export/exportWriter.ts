import { BOOK_TABLES } from '@/constants/book';
import type { RecordRow } from '@/db/rows';
import type { Entitlement } from '@/schemas/api/entitlements';
import type { Profile } from '../profile.service';

/** Every export has these. JSON also has earlier versions, and the tables of newer releases. */
export type ExportedTable = (typeof BOOK_TABLES)[number];

export type ExportedRow = Pick<RecordRow, 'id' | 'updatedAt' | 'deletedAt' | 'rev' | 'replaces' | 'data'>;

export interface ExportHeader {
  exportedAt: string;
  profile: Omit<Profile, 'photoPath'>;
  entitlements: Entitlement[];
}

/** Takes the book a table at a time and a page at a time, so that no export holds all of it in memory. */
export interface ExportWriter {
  startTable?(table: string): void;
  addPage(table: string, page: ExportedRow[]): void;
  finish(): Promise<void>;
}

export type OpenExportWriter = (header: ExportHeader, write: (bytes: Uint8Array) => void) => ExportWriter;
