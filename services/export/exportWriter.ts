import { BOOK_TABLES } from '@/constants/book';
import type { Entitlement } from '@/schemas/api/entitlements';
import type { Profile } from '../profile.service';

/** Every export has these. JSON also has earlier versions, and the tables of newer releases. */
export type ExportedTable = (typeof BOOK_TABLES)[number];

export interface ExportHeader {
  exportedAt: string;
  profile: Omit<Profile, 'photoPath'>;
  entitlements: Entitlement[];
}

/** Takes the book a table at a time and a page at a time, so that no export holds all of it in memory. */
export interface ExportWriter {
  startTable?(table: string): void;
  /** A page is records as JSON, with commas between them. */
  addPage(table: string, page: string): void;
  finish(): Promise<void>;
}

export type OpenExportWriter = (header: ExportHeader, write: (bytes: Uint8Array) => void) => ExportWriter;
