import { CARD_TABLES } from '@/constants/book';
import type { Entitlement } from '@/schemas/api/entitlements';
import type { Stored } from '@/schemas/records';
import type { Profile } from '../profile.service';

export const EXPORTED_TABLES = ['clients', ...CARD_TABLES] as const;
export type ExportedTable = (typeof EXPORTED_TABLES)[number];

export interface ExportHeader {
  exportedAt: string;
  profile: Omit<Profile, 'photoPath'>;
  entitlements: Entitlement[];
}

/** Takes the book a table at a time and a page at a time, so that no export holds all of it in memory. */
export interface ExportWriter {
  startTable?(table: ExportedTable): void;
  addPage<T extends ExportedTable>(table: T, page: Stored<T>[]): void;
  finish(): Promise<void>;
}

export type OpenExportWriter = (header: ExportHeader, write: (bytes: Uint8Array) => void) => ExportWriter;
