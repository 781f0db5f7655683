import { useSyncExternalStore } from 'react';
import type { MessageProps } from '@/components/states/Message';
import { SYNC_LIMITS } from '@/constants/sync';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { stateOf, type SyncLedger, type SyncState } from '@/services/sync/status';

const LOOKS: Record<SyncState, Required<Pick<MessageProps, 'icon' | 'tint'>>> = {
  signedOut: { icon: 'cloud-outline', tint: 'violet' },
  unconfirmed: { icon: 'mail-outline', tint: 'amber' },
  needsPro: { icon: 'sparkles-outline', tint: 'violet' },
  proEnded: { icon: 'pause-circle-outline', tint: 'amber' },
  off: { icon: 'cloud-offline-outline', tint: 'ink' },
  offline: { icon: 'cloud-offline-outline', tint: 'amber' },
  serverBusy: { icon: 'hourglass-outline', tint: 'amber' },
  failed: { icon: 'alert-circle-outline', tint: 'danger' },
  setAside: { icon: 'alert-circle-outline', tint: 'danger' },
  photosFailed: { icon: 'alert-circle-outline', tint: 'amber' },
  photosOverQuota: { icon: 'images-outline', tint: 'amber' },
  photosWaiting: { icon: 'images-outline', tint: 'blue' },
  syncing: { icon: 'sync-outline', tint: 'blue' },
  synced: { icon: 'cloud-done-outline', tint: 'accent' },
};

/** An open app hears from the server at the end of each wait, so within two of them it is up to date. */
const JUST_NOW_MS = 2 * SYNC_LIMITS.waitSeconds * 1000;

/** Fewer records than this are through before a bar could be read. */
const LONG_TRANSFER = 100;

export type SyncStatus = SyncLedger & (typeof LOOKS)[SyncState] & { state: SyncState; title: string };

export function useSyncStatus(): SyncStatus | undefined {
  const t = useWords();
  const format = useFormat();
  const { sync, book } = useServices();
  const activity = useSyncExternalStore(sync.subscribe, sync.activity);
  const { data: ledger } = useBookQuery([['queue', 'sync', 'photoFiles'], 'ledger'], sync.ledger);
  if (!ledger) return undefined;

  const state = stateOf(activity, ledger);
  const synced = (at = ''): string =>
    book.now().getTime() - Date.parse(at) < JUST_NOW_MS ? t('sync.justNow') : t('sync.at', { when: format.moment(at) });
  return {
    ...ledger,
    ...LOOKS[state],
    state,
    title: state === 'synced' ? synced(ledger.syncedAt) : t(`sync.states.${state}`),
  };
}

/** How far a long transfer, such as a first sync, has come. */
export function useSyncProgress(): { label: string; share: number } | undefined {
  const t = useWords();
  const format = useFormat();
  const { sync } = useServices();
  const progress = useSyncExternalStore(sync.subscribe, () => sync.activity().progress);
  if (!progress || progress.total < LONG_TRANSFER) return undefined;
  const { direction, done, total } = progress;
  return {
    label: t(`sync.progress.${direction}`, { done: format.number(done), total: format.number(total) }),
    share: done / total,
  };
}
