import { MEGABYTE } from './limits';

/** The longer side, in pixels. */
export const PHOTO_SIZES = { full: 1600, thumbnail: 320 } as const;
export type PhotoSize = keyof typeof PHOTO_SIZES;

export const PHOTO_STAGES = ['before', 'after'] as const;
export type PhotoStage = (typeof PHOTO_STAGES)[number];

/** The records that can have photos of their own. */
export const PHOTO_PARENTS = ['visits', 'strandTests'] as const;
export type PhotoParent = (typeof PHOTO_PARENTS)[number];

export const PHOTOS_IN_A_PICK = 10;

/** Within what a zip without the 64-bit extension can address. */
export const PHOTO_BACKUP_LIMITS = { photoBytes: 3800 * MEGABYTE, photos: 60_000 } as const;
