import type { SyncRecord } from '@/schemas/api/sync';

type Stamped = Pick<SyncRecord, 'updatedAt' | 'rev'>;

/** Whether one version of a record wins over another: the later stamp does, and between equal stamps the higher rev. */
export function beats(one: Stamped, other: Stamped): boolean {
  const lead = Date.parse(one.updatedAt) - Date.parse(other.updatedAt);
  return lead === 0 ? one.rev > other.rev : lead > 0;
}
