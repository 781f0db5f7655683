import type { MembershipState } from '@/db/deviceValues';
import type { Backlog } from '@/db/sync/backlog';
import { isPro } from '@/helpers/entitlements';
import { BackendError } from '../ports/backendApi';
import type { Progress } from './round';

/** Why sync may not run. */
export type Hold = 'signedOut' | 'unconfirmed' | 'needsPro' | 'proEnded' | 'off';

/** `serverBusy` passes by itself. `failed` is on this device, most likely a full disk. */
export type Trouble = 'offline' | 'serverBusy' | 'failed';

export interface SyncActivity {
  hold?: Hold;
  /** How the last round went wrong. */
  trouble?: Trouble;
  /** The last try to move a picture went wrong. */
  photosFailed?: boolean;
  isRunning?: boolean;
  progress?: Progress;
}

export interface SyncLedger extends Backlog {
  setAside: number;
}

type PhotoState = 'photosFailed' | 'photosOverQuota' | 'photosWaiting';

export type SyncState = Hold | Trouble | PhotoState | 'syncing' | 'setAside' | 'synced';

/** It goes by the server's last word on Pro and not by this device's clock, since the server checks for itself. */
export function holdOf({ account, entitlements, syncEnabled = true }: MembershipState): Hold | undefined {
  if (!account) return 'signedOut';
  if (!account.confirmed) return 'unconfirmed';
  if (!isPro(entitlements)) return entitlements.length > 0 ? 'proEnded' : 'needsPro';
  return syncEnabled ? undefined : 'off';
}

export function troubleOf(error: unknown): Trouble {
  if (!(error instanceof BackendError)) return 'failed';
  return error.code === 'unreachable' ? 'offline' : 'serverBusy';
}

/** It is `synced` only when a round has ended and nothing waits. */
export function stateOf(
  { hold, trouble, isRunning, progress, photosFailed }: SyncActivity,
  ledger: SyncLedger
): SyncState {
  if (hold) return hold;
  if (trouble && !progress) return trouble;
  if (isRunning || progress || ledger.waiting > 0 || !ledger.syncedAt) return 'syncing';
  if (ledger.setAside > 0) return 'setAside';
  const { toSend, toFetch, overQuota } = ledger.photos;
  if (overQuota > 0) return 'photosOverQuota';
  if (toSend + toFetch > 0) return photosFailed ? 'photosFailed' : 'photosWaiting';
  return 'synced';
}
