import { MEGABYTE } from './limits';

/** Sizes are of UTF-8 JSON, before compression. */
export const SYNC_LIMITS = {
  /** One record's `data`. A visit with three lines takes under 1 kB. */
  dataBytes: MEGABYTE,
  /** A batch or a page closes at this many records, or with the record that takes it past `pageBytes`. */
  pageRecords: 1000,
  pageBytes: MEGABYTE,
  pushBytes: 5 * MEGABYTE,
  replaces: 50,
  waitSeconds: 25,
} as const;

/** The room for one account's records. */
export const RECORD_QUOTA = {
  /** Unless the server is set otherwise. */
  megabytes: 1024,
  /** What each record counts for besides its `data`. */
  envelopeBytes: 256,
  /** The share of the quota by which deletes may exceed it. */
  reserveForDeletes: 0.1,
} as const;

/** The table of what lost to a concurrent change. An id in it is `table:id:rev` of the version that lost. */
export const EARLIER_VERSIONS = 'earlierVersions';

/** Stands in the `replaces` of a stub that was erased on purpose. No version has it as its rev. */
export const ERASURE_MARK = '00000000-0000-0000-0000-000000000000';

/**
 * A compressed push is marked by its type, because React Native on Android drops `Content-Encoding` from a binary
 * body. Text shorter than `fromLength` fits one packet as it is.
 */
export const GZIP = { type: 'application/gzip', fromLength: 1024, level: 2 } as const;
