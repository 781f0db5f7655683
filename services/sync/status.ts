import { isPro } from '@/helpers/entitlements';
import type { MembershipState } from '../membership';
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
  isRunning?: boolean;
  progress?: Progress;
}

export interface SyncLedger {
  syncedAt?: string;
  waiting: number;
  setAside: number;
}

export type SyncState = Hold | Trouble | 'syncing' | 'setAside' | 'synced';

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
export function stateOf({ hold, trouble, isRunning, progress }: SyncActivity, ledger: SyncLedger): SyncState {
  if (hold) return hold;
  if (trouble && !progress) return trouble;
  if (isRunning || progress || ledger.waiting > 0 || !ledger.syncedAt) return 'syncing';
  return ledger.setAside > 0 ? 'setAside' : 'synced';
}
