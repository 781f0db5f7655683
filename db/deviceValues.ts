import { eq } from 'drizzle-orm';
import type { Account } from '@/schemas/api/accounts';
import type { Entitlement, StoreReceipt } from '@/schemas/api/entitlements';
import type { Db } from './connection';
import { deviceValues } from './tables';

export interface MembershipState {
  account?: Account;
  entitlements: Entitlement[];
  /** Those that were obtained on this install, and so stay with it at sign-out. */
  ownEntitlements: Entitlement[];
  /** The account was deleted, and the user has yet to keep or erase the book. */
  owesWipeChoice?: boolean;
  unsentReceipts: StoreReceipt[];
  /** The entitlements may be out of date, because the user signed in or out or was granted one. */
  owesCheck?: boolean;
  /** Sync is on until it is turned off. */
  syncEnabled?: boolean;
  /** The server ended the sign-in, and the user has not been told yet. */
  wasSignedOut?: boolean;
  /** The server was asked to delete the account, and has not been heard from since. */
  mayBeDeleted?: boolean;
  /** The system may hold export reminders that have yet to show. */
  hasReminders?: boolean;
}

/** The account that the book belongs to, and how far sync with it has come. It outlasts signing out. */
export interface Binding {
  /** New whenever sync starts over, so that an answer to an earlier request can be told and dropped. */
  id: string;
  userId: string;
  cursor?: string;
  syncedAt?: string;
}

export interface LastImport {
  id: string;
  fileName: string;
  count: number;
  /** The cards that were there before, each with the rev that the import left and the fields that had been empty. */
  filledIn: { id: string; rev?: string; blanks: string[] }[];
}

export interface BackupMarks {
  /** The first change that no export has. */
  changedAt?: string;
  exportedAt?: string;
  dismissedAt?: string;
}

interface DeviceValues {
  /** The client for whom the camera is open. */
  cameraFor: string;
  lastImport: LastImport;
  backup: BackupMarks;
  membership: MembershipState;
  binding: Binding;
  /** The alphabet that the client index is sorted in. */
  alphabet: string;
  /** The profile photo, relative to the app's own folder. */
  photoPath: string;
  /** The photo, or the lack of one, that an account no longer needs to be sent. */
  photoSettled: {
    userId: string;
    path?: string;
    key?: string;
    /** The server has been restored from a backup since. */
    mayBeLost?: boolean;
  };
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
