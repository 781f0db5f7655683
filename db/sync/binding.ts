import { and, eq, like, or } from 'drizzle-orm';
import { EARLIER_VERSIONS } from '@/constants/sync';
import { readDeviceValue, writeDeviceValue, type Binding } from '../deviceValues';
import { among } from '../sqlLists';
import { photoFiles, records } from '../tables';
import type { Writer } from '../writer';
import { setPending } from './queue';

/** Starts the book's sync with an account from nothing: all that it holds is to be sent, and all to be fetched. */
export async function bind(writer: Writer, userId: string): Promise<Binding> {
  const binding = { id: writer.newId(), userId };
  await writeDeviceValue(writer.db, 'binding', binding);
  await setPending(writer, true);
  await writer.db.update(photoFiles).set({ upload: 'waiting' });
  return binding;
}

/** For a server that was restored from a backup, and may lack anything that it once took. */
export async function startOver(writer: Writer, userId: string): Promise<Binding> {
  const photo = await readDeviceValue(writer.db, 'photoSettled');
  if (photo) await writeDeviceValue(writer.db, 'photoSettled', { ...photo, mayBeLost: true });
  return bind(writer, userId);
}

/** A profile that has synced is its account's, and stays there when the book moves to another. */
export async function leaveProfileBehind({ db, topics }: Writer): Promise<void> {
  const isVersionOfIt = and(eq(records.table, EARLIER_VERSIONS), like(records.id, 'profile:%'));
  await db.delete(records).where(or(among(records.table, ['profile', 'profilePhoto']), isVersionOfIt));
  topics.add('profile').add(EARLIER_VERSIONS);
}

export async function unbind(writer: Writer): Promise<void> {
  await writeDeviceValue(writer.db, 'binding', undefined);
  await writeDeviceValue(writer.db, 'photoSettled', undefined);
  writer.topics.add('sync');
}
