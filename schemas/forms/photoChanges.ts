import type { PhotoStage } from '@/constants/photos';

/** What an editor has done to the photos of its record. The pictures of those that were added are stored already. */
export interface PhotoChanges {
  added: { id: string; stage?: PhotoStage }[];
  removed: string[];
}

export const NO_PHOTO_CHANGES: PhotoChanges = { added: [], removed: [] };

/** They are part of the form, and so of its draft, but not of the record that it reads into. */
export interface WithPhotoChanges {
  photos?: PhotoChanges;
}
