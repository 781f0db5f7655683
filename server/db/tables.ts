import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { EARLIER_VERSIONS } from '@/constants/sync';
import type { CodePurpose, Provider } from '@/schemas/api/accounts';
import type { Entitlement, StoreName } from '@/schemas/api/entitlements';
import type { PhotoType } from '@/schemas/api/media';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
/** Compared byte by byte, which is faster than by a language's rules and the same on every system. */
const identifier = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });
const ZONED = { withTimezone: true } as const;
/** Every table that holds something of an account refers to it this way, so that deleting it leaves nothing. */
const OWNED = { onDelete: 'cascade' } as const;

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').unique(),
  confirmed: boolean('confirmed').notNull(),
  pendingEmail: text('pending_email'),
  passwordHash: text('password_hash'),
  createdAt: timestamp('created_at', ZONED).notNull().defaultNow(),
  /** A sync cursor is these two. The counter moves only under the account's lock. */
  syncEpoch: uuid('sync_epoch').notNull().defaultRandom(),
  syncCounter: bigint('sync_counter', { mode: 'number' }).notNull().default(0),
  /** What its records count for against the quota. It too moves only under the lock. */
  recordBytes: bigint('record_bytes', { mode: 'number' }).notNull().default(0),
});
export type AccountRow = typeof accounts.$inferSelect;

const ofAccount = {
  accountId: uuid('account_id')
    .notNull()
    .references(() => accounts.id, OWNED),
};

export const tokens = pgTable(
  'tokens',
  {
    hash: text('hash').primaryKey(),
    ...ofAccount,
    createdAt: timestamp('created_at', ZONED).notNull().defaultNow(),
  },
  (table) => [index().on(table.accountId)]
);

export const identities = pgTable(
  'identities',
  {
    provider: text('provider').$type<Provider>().notNull(),
    subject: text('subject').notNull(),
    ...ofAccount,
    /** Apple's, kept only to be revoked. */
    refreshToken: text('refresh_token'),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), unique().on(table.accountId, table.provider)]
);
export type IdentityRow = typeof identities.$inferSelect;

export const mailedCodes = pgTable(
  'mailed_codes',
  {
    ...ofAccount,
    purpose: text('purpose').$type<CodePurpose>().notNull(),
    /** Where the code went. It proves that address and no other. */
    address: text('address').notNull(),
    hash: text('hash').notNull(),
    attempts: integer('attempts').notNull(),
    expiresAt: timestamp('expires_at', ZONED).notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.purpose] })]
);

export const photos = pgTable(
  'photos',
  {
    ...ofAccount,
    name: text('name').notNull(),
    type: text('type').$type<PhotoType>().notNull(),
    bytes: bytea('bytes').notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.name] })]
);

/** The latest version of each synced record. */
export const records = pgTable(
  'records',
  {
    ...ofAccount,
    table: identifier('table').notNull(),
    id: identifier('id').notNull(),
    /** The account's counter when this version was stored. */
    position: bigint('position', { mode: 'number' }).notNull(),
    /** The device's stamps, letter for letter. */
    updatedAt: text('updated_at').notNull(),
    deletedAt: text('deleted_at'),
    rev: text('rev').notNull(),
    replaces: json('replaces').$type<string[]>().notNull(),
    /** JSON as text, because `jsonb` refuses a NUL and half an emoji. Null in a stub. */
    data: text('data'),
    /** `data.clientId`, by which the purge knows that a deleted client is still needed. */
    clientId: identifier('client_id'),
    receivedAt: timestamp('received_at', ZONED).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.table, table.id] }),
    // Always true. It keeps the planner from looking records up by key in this index, at one scan of the account each.
    index('records_in_order')
      .on(table.accountId, table.position)
      .where(sql`position > 0`),
    index('records_to_purge')
      .on(table.receivedAt)
      .where(sql`data is not null and (deleted_at is not null or "table" = ${EARLIER_VERSIONS})`.inlineParams()),
  ]
);

export const promoCodes = pgTable('promo_codes', {
  hash: text('hash').primaryKey(),
  days: integer('days').notNull(),
  expiresAt: timestamp('expires_at', ZONED),
  redeemedAt: timestamp('redeemed_at', ZONED),
});

export const entitlements = pgTable(
  'entitlements',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    issuer: text('issuer').$type<StoreName | 'promo'>().notNull(),
    /** The store's name for the subscription, or the hash of the promo code. */
    reference: text('reference').notNull(),
    accountId: uuid('account_id').references(() => accounts.id, OWNED),
    source: text('source').$type<Entitlement['source']>().notNull(),
    productId: text('product_id').notNull(),
    /** The store's last word. A promo's status follows from `expiresAt` alone: read rows with `toEntitlement`. */
    status: text('status').$type<Entitlement['status']>().notNull(),
    expiresAt: timestamp('expires_at', ZONED).notNull(),
    autoRenew: boolean('auto_renew').notNull(),
    checkedAt: timestamp('checked_at', ZONED).notNull(),
    /** Replaced by another purchase. It never grants anything again, whatever the store says of it. */
    retired: boolean('retired').notNull().default(false),
  },
  (table) => [unique().on(table.issuer, table.reference), index().on(table.accountId)]
);
export type EntitlementRow = typeof entitlements.$inferSelect;

/** The installs on which an entitlement was redeemed, bought or restored. */
export const entitlementInstalls = pgTable(
  'entitlement_installs',
  {
    installHash: text('install_hash').notNull(),
    entitlementId: uuid('entitlement_id')
      .notNull()
      .references(() => entitlements.id, OWNED),
  },
  (table) => [primaryKey({ columns: [table.installHash, table.entitlementId] }), index().on(table.entitlementId)]
);

/** The columns, in this order, that rate-limiter-flexible writes. */
export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  points: integer('points').notNull(),
  expire: bigint('expire', { mode: 'number' }),
});
