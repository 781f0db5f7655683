import { MEGABYTE } from '@/constants/limits';
import { PHOTO_BACKUP_LIMITS } from '@/constants/photos';
import { useFormat } from '@/hooks/useFormat';

/** What one backup can hold, as a message gives it. */
export function usePhotoBackupLimits(): { megabytes: string; photos: string } {
  const format = useFormat();
  const { photoBytes, photos } = PHOTO_BACKUP_LIMITS;
  return { megabytes: format.number(photoBytes / MEGABYTE), photos: format.number(photos) };
}
