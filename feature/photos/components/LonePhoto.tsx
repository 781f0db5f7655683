import type { ReactNode } from 'react';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useServices } from '@/hooks/useServices';
import type { Fields } from '@/schemas/records';
import { Thumbnail } from './Thumbnail';

/** A photo that is shown away from its card, such as a deleted one. */
export function LonePhoto({ id, fields }: { id: string; fields: Fields<'photos'> }): ReactNode {
  const { data: here } = useBookQuery([['photoFiles'], 'here'], useServices().clientPhotos.idsHere);
  return <Thumbnail photo={{ id, stage: fields.stage, date: fields.date, isHere: here?.has(id) ?? true }} />;
}
