import type { Book } from '@/db/book';
import { readDeviceValue, writeDeviceValue, type MembershipState } from '@/db/deviceValues';
import { unbind } from '@/db/sync/binding';
import type { Account } from '@/schemas/api/accounts';
import { BackendError, type BackendApi, type Credentials } from './ports/backendApi';
import type { Online } from './ports/online';

/** Who is signed in and what Pro they hold, as last heard, and the one way to the server. */
export interface Membership {
  state(): MembershipState;
  subscribe(listener: () => void): () => void;
  update(change: Partial<MembershipState>): Promise<void>;
  /** A refused token signs the user out. Nothing else does, and the book is never touched. */
  call<Result>(request: (api: BackendApi) => Promise<Result>): Promise<Result>;
  begin(token: string, account: Account): Promise<void>;
  end(): Promise<void>;
  /** Also frees the book from the account, and leaves the user to keep or erase it. */
  endAsDeleted(): Promise<void>;
  /** Ends a sign-in that was never begun here. */
  giveBack(token: string): void;
}

const isRefusal = (error: unknown): error is BackendError =>
  error instanceof BackendError && (error.code === 'unauthorized' || error.code === 'account_deleted');

export async function loadMembership(
  book: Book,
  { backend, secrets }: Online,
  language: () => Promise<string>
): Promise<Membership> {
  const kept = await book.read((db) => readDeviceValue(db, 'membership'));
  const listeners = new Set<() => void>();
  let state: MembershipState = kept ?? { entitlements: [], ownEntitlements: [], unsentReceipts: [] };
  let installSecret: Promise<string> | undefined;
  let signIns = 0;
  let api: BackendApi | undefined;

  // On iOS the secure store outlives a reinstall. Its token must not.
  const cleared = kept ? undefined : secrets.remove('token').catch(() => undefined);

  async function readInstallSecret(): Promise<string> {
    try {
      const secret = (await secrets.get('installSecret')) ?? book.newId();
      await secrets.set('installSecret', secret);
      return secret;
    } catch (error) {
      installSecret = undefined;
      throw error;
    }
  }

  async function credentialsWith(token: string | null): Promise<Credentials> {
    return { token, installSecret: await (installSecret ??= readInstallSecret()), language: await language() };
  }

  async function credentials(): Promise<Credentials> {
    const token = state.account ? await secrets.get('token') : null;
    // A book restored to a new phone comes without the secure store.
    if (state.account && !token) throw new BackendError('unauthorized');
    return credentialsWith(token);
  }

  async function update(change: Partial<MembershipState>): Promise<void> {
    state = { ...state, ...change };
    await book
      .write((writer) => writeDeviceValue(writer.db, 'membership', state))
      .finally(() => listeners.forEach((listener) => listener()));
  }

  async function end(why?: Partial<MembershipState>): Promise<void> {
    signIns += 1;
    const { entitlements, ownEntitlements } = state;
    // Either of these is enough to be signed out after a restart.
    await Promise.allSettled([
      update({
        account: undefined,
        mayBeDeleted: undefined,
        entitlements: ownEntitlements,
        owesCheck: entitlements.length > 0,
        ...why,
      }),
      secrets.remove('token'),
    ]);
  }

  async function endAsDeleted(): Promise<void> {
    await end({ owesWipeChoice: true, entitlements: [], ownEntitlements: [] });
    await book.write(unbind);
  }

  return {
    state: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    update,
    end,
    endAsDeleted,

    giveBack(token) {
      backend?.(() => credentialsWith(token))
        .signOut()
        .catch(() => undefined);
    },

    async begin(token, account) {
      await cleared;
      await secrets.set('token', token);
      signIns += 1;
      await update({ account, owesCheck: true, wasSignedOut: undefined, owesWipeChoice: undefined });
    },

    async call(request) {
      api ??= backend?.(credentials);
      if (!api) throw new BackendError('not_configured');
      const signIn = signIns;
      try {
        const result = await request(api);
        // An answer for someone who has signed out since counts as lost.
        if (signIn !== signIns) throw new BackendError('unreachable');
        return result;
      } catch (error) {
        // A refused token can delete nothing, so to ask again only tells whether the unanswered request got through.
        const cause =
          isRefusal(error) && state.mayBeDeleted && signIn === signIns
            ? await api.deleteAccount().catch((again: unknown) => again)
            : error;
        if (signIn === signIns && isRefusal(cause))
          await (cause.code === 'account_deleted' ? endAsDeleted() : end({ wasSignedOut: true }));
        throw error;
      }
    },
  };
}
