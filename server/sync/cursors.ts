import { type PackedRecord, recordsText } from '@/schemas/api/sync';

/** Where an account's history ends. Each stored change takes the next number of its counter. */
export interface Head {
  syncEpoch: string;
  syncCounter: number;
}

export function cursorAt({ syncEpoch }: Head, position: number): string {
  return `${syncEpoch}.${position}`;
}

/** Undefined for a cursor that is not of this history: another account's, or one from before a restore. */
export function positionOf(head: Head, cursor: string | undefined): number | undefined {
  if (!cursor) return 0;
  const position = Number(/\.(\d+)$/.exec(cursor)?.[1]);
  return position <= head.syncCounter && cursor === cursorAt(head, position) ? position : undefined;
}

export function pullReplyText(head: Head, page: (PackedRecord & { position: number })[]): string {
  const position = page.at(-1)?.position ?? head.syncCounter;
  const remaining = head.syncCounter - position;
  return recordsText(page, { cursor: cursorAt(head, position), more: remaining > 0, remaining });
}
