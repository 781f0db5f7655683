import { createStore } from 'zustand/vanilla';
import type { Book } from '@/db/book';
import { readDeviceValue, type Binding } from '@/db/deviceValues';
import { readBacklog } from '@/db/sync/backlog';
import { bind } from '@/db/sync/binding';
import { retryUnreadable } from '@/db/sync/receive';
import { inTurns } from '@/helpers/inTurns';
import type { Membership } from './membership';
import type { PhotoSync } from './photos/photoSync';
import { BackendError } from './ports/backendApi';
import type { ProService } from './pro.service';
import type { ProfilePhotoService } from './profilePhoto.service';
import { countSetAside } from './setAside.service';
import { startLoop, type Loop, type Outcome } from './sync/loop';
import { retryOverQuota } from './sync/overQuota';
import { Round, RoundOutdated } from './sync/round';
import { holdOf, troubleOf, type SyncActivity, type SyncLedger } from './sync/status';

export interface SyncService {
  activity(): SyncActivity;
  subscribe(listener: () => void): () => void;
  ledger(): Promise<SyncLedger>;
  /** Runs one round now. One that is under way is given up, since it may be waiting on a network that has gone. */
  now(): Promise<Outcome>;
  /** Keeps the book in sync until it is stopped. */
  follow(): Pick<Loop, 'setInForeground' | 'stop'>;
  setEnabled(isEnabled: boolean): Promise<void>;
}

const ignore = (): void => undefined;

export function createSyncService(
  book: Book,
  membership: Membership,
  pro: ProService,
  photo: ProfilePhotoService,
  photos: PhotoSync
): SyncService {
  const inTurn = inTurns();
  const mayGoOn = (): boolean => !holdOf(membership.state());
  const {
    getState: activity,
    setState: show,
    subscribe,
  } = createStore<SyncActivity>(() => ({ hold: holdOf(membership.state()) }));
  let loop: Loop | undefined;
  let current: AbortController | undefined;
  let hasRetried = false;

  membership.subscribe(() => {
    const hold = holdOf(membership.state());
    if (hold === activity().hold) return;
    show({ hold, trouble: undefined });
    loop?.wake();
  });
  book.onCommit((topics) => topics.has('queue') && loop?.wake());
  photos.onPass((photosFailed) => photosFailed !== !!activity().photosFailed && show({ photosFailed }));

  /** A book that was wiped has no account, and takes the one that is signed in. */
  async function readBinding(userId: string): Promise<Binding> {
    const binding = await book.read((db) => readDeviceValue(db, 'binding'));
    return binding ?? book.write((writer) => bind(writer, userId));
  }

  async function round(waitUntil?: AbortSignal, isAskedFor = false): Promise<Outcome> {
    const { account } = membership.state();
    if (!account || !mayGoOn()) return { end: 'held' };
    const { signal } = (current = new AbortController());
    try {
      show({ isRunning: !waitUntil });
      const binding = await readBinding(account.userId);
      if (binding.userId !== account.userId) return { end: 'held' };
      if (!hasRetried) await book.write(retryUnreadable);
      if (!hasRetried || isAskedFor) await retryOverQuota(book);
      hasRetried = true;
      await new Round({ book, membership, binding, signal, mayGoOn, onProgress: (progress) => show({ progress }) }).run(
        waitUntil
      );
      show({ trouble: undefined });
      void photo.catchUp();
      void (loop ? photos.persist(loop.stopped) : photos.catchUp());
      return { end: 'synced' };
    } catch (error) {
      if (error instanceof RoundOutdated || waitUntil?.aborted || signal.aborted) return { end: 'interrupted' };
      const refusal = error instanceof BackendError ? error : undefined;
      if (refusal?.code === 'pro_required' || refusal?.code === 'email_unconfirmed') await pro.check().catch(ignore);
      if (!mayGoOn()) return { end: 'held' };
      show({ trouble: troubleOf(error) });
      return { end: 'failed', retryAfterSeconds: refusal?.retryAfterSeconds };
    } finally {
      show({ isRunning: false, progress: undefined });
    }
  }

  return {
    activity,
    subscribe,

    ledger: () =>
      book.read(async (db) => ({
        ...(await readBacklog(db)),
        setAside: await countSetAside(db),
      })),

    now() {
      loop?.wake();
      current?.abort();
      return inTurn(async () => {
        const { hold } = activity();
        // Pro may have been renewed, or the address confirmed, on another device.
        if (hold && hold !== 'signedOut' && hold !== 'off') await pro.check().catch(ignore);
        return round(undefined, true);
      });
    },

    follow: () => (loop = startLoop((waitUntil) => inTurn(() => round(waitUntil)))),
    setEnabled: (syncEnabled) => membership.update({ syncEnabled }),
  };
}
