import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Level } from '@/constants/trade';
import type { Rejection } from '@/schemas/api/sync';
import type { CardTable, Client } from '@/schemas/records';

/**
 * Every record of the book, in the envelope that sync sends. Content is JSON, so a visit and its bowls change as one,
 * and fields or tables that this release does not know are stored like any other.
 */
export const records = sqliteTable(
  'records',
  {
    table: text('table_name').notNull(),
    id: text('id').notNull(),
    updatedAt: text('updated_at').notNull(),
    deletedAt: text('deleted_at'),
    rev: text('rev').notNull(),
    /** The revs that this one knowingly overwrites. */
    replaces: text('replaces', { mode: 'json' }).$type<string[]>().notNull(),
    /** Changed here and not yet accepted by a server. */
    pending: integer('pending', { mode: 'boolean' }).notNull(),
    // Copied out of `data` for the index.
    clientId: text('client_id'),
    date: text('date'),
    createdAt: text('created_at'),
    /** Null once purged. The row stays as a stub, so a device that was long offline cannot bring the record back. */
    data: text('data'),
    /** When this device came to hold a delete or an earlier version. The purge counts from here, trusting no other clock. */
    keptSince: text('kept_since'),
    /** Why the server would not take this rev. */
    rejection: text('rejection').$type<Rejection>(),
  },
  (row) => [
    primaryKey({ columns: [row.table, row.id] }),
    index('records_of_client').on(row.clientId, row.deletedAt, row.table, row.date, row.createdAt, row.id),
    index('records_to_purge')
      .on(row.deletedAt)
      .where(sql`"deleted_at" is not null and "data" is not null`),
    index('records_to_send')
      .on(row.pending)
      .where(sql`"pending" = 1`),
    index('records_rejected')
      .on(row.rejection)
      .where(sql`"rejection" is not null`),
    index('records_deleted')
      .on(row.table, row.deletedAt, row.id)
      .where(sql`"deleted_at" is not null`),
  ]
);

/** Records from the server that break this release's rules. Each start tries them again, since an update may read them. */
export const unreadable = sqliteTable(
  'unreadable',
  {
    table: text('table_name').notNull(),
    id: text('id').notNull(),
    record: text('record', { mode: 'json' }).notNull(),
    dismissed: integer('dismissed', { mode: 'boolean' }).notNull().default(false),
  },
  (row) => [primaryKey({ columns: [row.table, row.id] })]
);

/** One row for each live client, derived from `records`, so that the list and the card never read a history. */
export const clientIndex = sqliteTable(
  'client_index',
  {
    id: text('id').primaryKey(),
    label: text('label', { mode: 'json' }).$type<Pick<Client, 'name' | 'phone'>>().notNull(),
    sortKey: text('sort_key').notNull(),
    phoneDigits: text('phone_digits').notNull(),
    /** The name and, on a second line, the notes, both folded. */
    searchText: text('search_text').notNull(),
    addedAt: text('added_at'),
    visitCount: integer('visit_count').notNull().default(0),
    /** Empty for a client who has not been in yet, which sorts after every day. */
    lastVisit: text('last_visit').notNull().default(''),
    nextVisit: text('next_visit'),
    level: integer('level').$type<Level>(),
    lastVisitId: text('last_visit_id'),
    formulaVisitId: text('formula_visit_id'),
    diagnosticVisitId: text('diagnostic_visit_id'),
    /** Each brand and shade that the client has had, folded, with a space in front. */
    dyeText: text('dye_text').notNull().default(''),
    alert: text('alert', { enum: ['reaction', 'allergy'] }),
  },
  // Both sort orders carry the searched columns, so a search reads one index from end to end and nothing else.
  (row) => [
    index('clients_by_name').on(row.sortKey, row.id, row.phoneDigits, row.searchText, row.dyeText),
    index('clients_by_last_visit').on(
      sql`"last_visit" desc`,
      row.sortKey,
      row.id,
      row.phoneDigits,
      row.searchText,
      row.dyeText
    ),
    index('clients_by_next_visit').on(row.nextVisit),
    index('clients_by_added').on(row.addedAt),
  ]
);

/** What the live visits of each day add up to, derived from `records`, so that a report never reads a visit. */
export const dailyTotals = sqliteTable(
  'daily_totals',
  {
    day: text('day').notNull(),
    measure: text('measure', { enum: ['visits', 'consultations', 'takings', 'dye'] }).notNull(),
    /** The currency of takings, or the unit of a dye. */
    unit: text('unit').notNull(),
    brand: text('brand').notNull(),
    shade: text('shade').notNull(),
    thousandths: integer('thousandths').notNull(),
  },
  (row) => [primaryKey({ columns: [row.day, row.measure, row.unit, row.brand, row.shade] })]
);

/**
 * How often each dye was used in live visits and strand tests, derived from `records`. The rows of a client serve the
 * search. Those with an empty client are of the whole book, also tell the developer, and serve suggestions.
 */
export const dyeUses = sqliteTable(
  'dye_uses',
  {
    clientId: text('client_id').notNull(),
    brand: text('brand').notNull(),
    shade: text('shade').notNull(),
    developerPct: real('developer_pct').notNull(),
    ratio: text('ratio').notNull(),
    brandText: text('brand_text').notNull(),
    shadeText: text('shade_text').notNull(),
    uses: integer('uses').notNull(),
  },
  (row) => [primaryKey({ columns: [row.clientId, row.brand, row.shade, row.developerPct, row.ratio] })]
);

/** What is typed into an editor and not saved yet. It never syncs. */
export const drafts = sqliteTable(
  'drafts',
  {
    clientId: text('client_id').notNull(),
    table: text('table_name').$type<CardTable>().notNull(),
    /** `new` while the record is being created. */
    recordId: text('record_id').notNull(),
    /** The id of what a new record was copied from, or empty. */
    from: text('copied_from').notNull(),
    /** The id that it will be saved under, and the rev that its editor loaded. */
    id: text('id').notNull(),
    baseRev: text('base_rev'),
    values: text('form_values', { mode: 'json' }).$type<object>().notNull(),
    typedAt: text('typed_at').notNull(),
  },
  (row) => [primaryKey({ columns: [row.clientId, row.table, row.recordId, row.from] })]
);

/** The photos whose pictures are on this device, and whether the account has them too. It never syncs. */
export const photoFiles = sqliteTable('photo_files', {
  id: text('id').primaryKey(),
  bytes: integer('bytes').notNull(),
  upload: text('upload', { enum: ['waiting', 'sent', 'overQuota'] })
    .notNull()
    .default('waiting'),
});

/** Which entry of this device's address book a client is. It never syncs. */
export const contactLinks = sqliteTable('contact_links', {
  clientId: text('client_id').primaryKey(),
  contactId: text('contact_id').notNull(),
});

/** Values that belong to this copy of the book and never sync. */
export const deviceValues = sqliteTable('device_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});
