import { RECORD_QUOTA } from '@/constants/sync';

/** How many bytes an account's records take, and may take. */
export interface Room {
  used: number;
  quota: number;
}

/** `bytes` is the size of its data. A stub has none, and still takes a row. */
export const roomTakenBy = (record: { bytes: number } | undefined): number =>
  record ? record.bytes + RECORD_QUOTA.envelopeBytes : 0;

/** A delete can be larger than what it replaces, or be of a record that never fitted, so deletes have a reserve. */
export function overflows({ used, quota }: Room, growth: number, isDelete: boolean): boolean {
  return growth > 0 && used + growth > quota * (isDelete ? 1 + RECORD_QUOTA.reserveForDeletes : 1);
}
