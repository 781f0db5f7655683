/** A book has one profile. Its id is the same on every device, so that they all edit the same record. */
export const PROFILE_ID = '00000000-0000-4000-8000-000000000001';

export const PROFILE_PHOTO_SIZE = 512;

export const CLIENT_SORTS = ['name', 'lastVisit'] as const;
export type ClientSort = (typeof CLIENT_SORTS)[number];

export const THEMES = ['light', 'dark', 'system'] as const;
export type ThemePreference = (typeof THEMES)[number];

/** The tables whose records belong to a client's card. */
export const CARD_TABLES = ['visits', 'strandTests', 'planSteps', 'careAdvice', 'allergyTests', 'cautions'] as const;

/** The tables that hold the colorist's work. */
export const BOOK_TABLES = ['clients', ...CARD_TABLES] as const;

/** Those, and the photos, which only some exports hold. */
export const WORK_TABLES = [...BOOK_TABLES, 'photos'] as const;
