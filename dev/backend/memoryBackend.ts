import { installSecret } from '@/schemas/api/entitlements';
import { BackendError, type ConnectBackend } from '@/services/ports/backendApi';
import * as account from './account';
import { type Call, checked } from './call';
import type { DevMail } from './devRoutes';
import * as entitlements from './entitlements';
import * as photo from './photo';
import * as signIn from './signIn';
import { type MemoryState, newPromo, randomText, seededState } from './state';

export interface MemoryBackendOptions {
  now: () => Date;
  /** What `onChange` was last given. Without it the backend starts with the test logins and promo codes. */
  state?: MemoryState;
  /** Awaited after each call, before the caller has its answer. */
  onChange?: (state: MemoryState) => unknown;
  /** While this is false every call fails as `unreachable`. */
  isOnline?: () => boolean;
}

export interface MemoryBackend {
  connect: ConnectBackend;
  /** Newest first. */
  mailbox(): DevMail[];
  createPromoCode(days: number): Promise<string>;
}

/** Keeps the server's rules, but has no rate limits and writes its mail in English. */
export function memoryBackend({
  now,
  state = seededState(now()),
  onChange,
  isOnline = () => true,
}: MemoryBackendOptions): MemoryBackend {
  const connect: ConnectBackend = (credentials) => {
    function serve<A extends unknown[], R>(handle: (call: Call, ...args: A) => R): (...args: A) => Promise<R> {
      return async (...args) => {
        const call = { ...(await credentials()), state, now: now() };
        if (!isOnline()) throw new BackendError('unreachable');
        checked(installSecret, call.installSecret);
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
      putProfilePhoto: serve(photo.putProfilePhoto),
      getProfilePhoto: serve(photo.getProfilePhoto),
      removeProfilePhoto: serve(photo.removeProfilePhoto),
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
  };
}
