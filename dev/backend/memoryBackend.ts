import { PHOTO_QUOTA_MB } from '@/constants/api';
import { MEGABYTE } from '@/constants/limits';
import { RECORD_QUOTA } from '@/constants/sync';
import { installSecret } from '@/schemas/api/entitlements';
import { type PackedRecord, type PullReply, type PullRequest, pullRequest } from '@/schemas/api/sync';
import { createWaitingRoom } from '@/server/sync/waitingRoom';
import { BackendError, type ConnectBackend, type Credentials } from '@/services/ports/backendApi';
import * as account from './account';
import { type Call, checked, signedIn } from './call';
import type { DevMail } from './devRoutes';
import * as entitlements from './entitlements';
import * as photo from './photo';
import * as signIn from './signIn';
import { type MemoryState, newPromo, randomText, seededState } from './state';
import * as sync from './sync';

interface MemoryBackendOptions {
  now: () => Date;
  /** What `onChange` was last given. Without it the backend starts with the test logins and promo codes. */
  state?: MemoryState;
  /** Awaited after each call but a pull, before the caller has its answer. */
  onChange?: (state: MemoryState) => unknown;
  /** While this is false every call fails as `unreachable`. */
  isOnline?: () => boolean;
  photoQuotaBytes?: number;
  recordQuotaBytes?: number;
}

interface MemoryBackend {
  connect: ConnectBackend;
  /** Newest first. */
  mailbox(): DevMail[];
  createPromoCode(days: number): Promise<string>;
  /** What the server does every hour. By itself this backend does it only at its start. */
  purgeRecords(): Promise<void>;
  /** What an operator does after a restore: to every account, or to one. */
  renewEpochs(accountId?: string): Promise<void>;
}

/** Keeps the server's rules, but has no rate limits and writes its mail in English. */
export function memoryBackend({
  now,
  state = seededState(now()),
  onChange,
  isOnline = () => true,
  photoQuotaBytes = PHOTO_QUOTA_MB * MEGABYTE,
  recordQuotaBytes = RECORD_QUOTA.megabytes * MEGABYTE,
}: MemoryBackendOptions): MemoryBackend {
  const waiting = createWaitingRoom();
  const purge = (): void => state.accounts.forEach((owner) => sync.purge(owner, now()));
  purge();

  const connect: ConnectBackend = (credentials) => {
    function answer(caller: Credentials, signal?: AbortSignal): Call {
      if (!isOnline() || signal?.aborted) throw new BackendError('unreachable');
      checked(installSecret, caller.installSecret);
      return { ...caller, state, now: now(), photoQuotaBytes, recordQuotaBytes };
    }

    async function pull(request: PullRequest, signal?: AbortSignal): Promise<PullReply> {
      const first = answer(await credentials(), signal);
      const { id } = signedIn(first);
      const { since, wait = 0 } = checked(pullRequest, request);
      const watch = waiting.watch(id, wait, signal);
      try {
        for (;;) {
          const page = sync.readPage(answer(first, signal), since);
          if (page.records.length > 0 || !(await watch.next())) return page;
        }
      } finally {
        watch.end();
      }
    }

    function serve<A extends unknown[], R>(handle: (call: Call, ...args: A) => R): (...args: A) => Promise<R> {
      return async (...args) => {
        const call = answer(await credentials());
        try {
          return handle(call, ...args);
        } finally {
          await onChange?.(state);
        }
      };
    }

    return {
      signUp: serve(signIn.signUp),
      signIn: serve(signIn.signIn),
      sendCode: serve(signIn.sendCode),
      signInWithCode: serve(signIn.signInWithCode),
      resetPassword: serve(signIn.resetPassword),
      signInWithProvider: serve(signIn.signInWithProvider),
      signOut: serve(signIn.signOut),
      getAccount: serve(account.getAccount),
      confirmEmail: serve(account.confirmEmail),
      resendConfirmation: serve(account.resendConfirmation),
      changeEmail: serve(account.changeEmail),
      cancelEmailChange: serve(account.cancelEmailChange),
      changePassword: serve(account.changePassword),
      link: serve(account.link),
      unlink: serve(account.unlink),
      deleteAccount: serve(account.deleteAccount),
      getEntitlements: serve(entitlements.getEntitlements),
      redeemPromoCode: serve(entitlements.redeemPromoCode),
      verifyReceipt: serve(entitlements.verifyReceipt),
      putPhoto: serve(photo.putPhoto),
      getPhoto: serve(photo.getPhoto),
      getPhotoStanding: serve(photo.getPhotoStanding),
      removeProfilePhoto: serve(photo.removeProfilePhoto),
      push: serve((call, records: PackedRecord[], since?: string) => {
        const reply = sync.push(call, records, since);
        waiting.wake(signedIn(call).id);
        return reply;
      }),
      pull,
    };
  };

  return {
    connect,
    mailbox: () => state.mailbox,
    async createPromoCode(days) {
      const code = randomText(12, 36).toUpperCase();
      state.promos.push(newPromo({ code, days, expiresAt: null }));
      await onChange?.(state);
      return code;
    },
    async purgeRecords() {
      purge();
      await onChange?.(state);
    },
    async renewEpochs(accountId) {
      state.accounts.filter(({ id }) => id === (accountId ?? id)).forEach(sync.renewEpoch);
      waiting.wake(accountId);
      await onChange?.(state);
    },
  };
}
