import { eq } from 'drizzle-orm';
import type { Db } from './connection';
import { deviceValues } from './tables';

interface DeviceValues {
  /** The alphabet that the client index is sorted in. */
  alphabet: string;
  /** The profile photo, relative to the app's own folder. */
  photoPath: string;
}

export async function readDeviceValue<Key extends keyof DeviceValues>(
  db: Db,
  key: Key
): Promise<DeviceValues[Key] | undefined> {
  const row = await db.select().from(deviceValues).where(eq(deviceValues.key, key)).get();
  return row?.value as DeviceValues[Key] | undefined;
}

export async function writeDeviceValue<Key extends keyof DeviceValues>(
  db: Db,
  key: Key,
  value: DeviceValues[Key] | undefined
): Promise<void> {
  await (value === undefined
    ? db.delete(deviceValues).where(eq(deviceValues.key, key))
    : db.insert(deviceValues).values({ key, value }).onConflictDoUpdate({ target: deviceValues.key, set: { value } }));
}
