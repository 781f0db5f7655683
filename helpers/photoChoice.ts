import type { PhotoStage } from '@/constants/photos';

interface Placed {
  parentId?: string | null;
  stage?: PhotoStage | null;
}

/** So many of one record's photos, in their order, taken from each stage in turn. */
export function fewOf<Photo extends Placed>(photos: Photo[], most: number): Photo[] {
  const turnOf = (photo: Photo): number => photos.filter(({ stage }) => stage === photo.stage).indexOf(photo);
  const taken = [...photos].sort((a, b) => turnOf(a) - turnOf(b)).slice(0, most);
  return photos.filter((photo) => taken.includes(photo));
}

/** A photo and the likeliest one to compare it with, the earlier of the two first. The list has the newest day first. */
export function pairOf<Photo extends Placed>(photo: Photo, photos: Photo[]): Photo[] {
  const opposite = photos.find(({ parentId, stage }) => parentId === photo.parentId && stage !== photo.stage);
  if (opposite) return photo.stage === 'before' ? [photo, opposite] : [opposite, photo];
  const from = Math.min(photos.indexOf(photo), photos.length - 2);
  const neighbors = photos.slice(from, from + 2);
  return neighbors.every(({ parentId }) => parentId === photo.parentId) ? neighbors : neighbors.reverse();
}
