import type { ShownPhoto } from '@/db/photoRows';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';

/** What a photo shows and when, such as "Before" and "Jan 7, 2027". */
export function usePhotoName(): (photo: ShownPhoto) => [kind: string, day: string] {
  const t = useWords();
  const format = useFormat();
  return ({ stage, parentTable, date }) => [
    stage ? t(`photos.stages.${stage}`) : t(`records.${parentTable ?? 'photos'}.name`),
    format.day(date),
  ];
}
