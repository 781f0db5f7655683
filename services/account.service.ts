import { isNotNull } from 'drizzle-orm';
import type { Book } from '@/db/book';
import { readDeviceValue } from '@/db/deviceValues';
import { hasAny } from '@/db/rows';
import { bind, leaveProfileBehind } from '@/db/sync/binding';
import { records } from '@/db/tables';
import type { Account, Provider, Session } from '@/schemas/api/accounts';
import type { Membership } from './membership';
import type { BackendApi } from './ports/backendApi';
import type { Online } from './ports/online';

export interface Entry {
  email?: string;
  /** Asked when the book belongs to another account. It may wipe the book first. Without a yes, nobody is signed in. */
  mayTakeBook?(): Promise<boolean>;
}

export interface AccountService {
  /** Signs in by any request that gives a session, and says whether the user went through with it. */
  enter(request: (api: BackendApi) => Promise<Session>, entry?: Entry): Promise<boolean>;
  /** Makes any request that gives the account, and keeps the answer. */
  change(request: (api: BackendApi) => Promise<Account>): Promise<void>;
  /** These two say whether the user went through with the provider's sheet. */
  enterWith(provider: Provider, entry?: Entry): Promise<boolean>;
  link(provider: Provider): Promise<boolean>;
  /** Works offline too. The book stays on the device. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createAccountService(
  book: Book,
  membership: Membership,
  { providers }: Online,
  catchUp: () => Promise<void>
): AccountService {
  async function takeBook(userId: string, mayTakeBook: Entry['mayTakeBook']): Promise<boolean> {
    const { owner, hasContent } = await book.read(async (db) => ({
      owner: await readDeviceValue(db, 'binding'),
      hasContent: await hasAny(db, records, isNotNull(records.data)),
    }));
    if (owner?.userId === userId) return true;
    if (owner && hasContent && !(await mayTakeBook?.())) return false;
    await book.write(async (writer) => {
      if (owner?.cursor) await leaveProfileBehind(writer);
      await bind(writer, userId);
    });
    return true;
  }

  const enter: AccountService['enter'] = async (request, { email, mayTakeBook } = {}) => {
    const { token, userId } = await membership.call(request);
    if (!(await takeBook(userId, mayTakeBook))) {
      membership.giveBack(token);
      return false;
    }
    // If the connection drops here the user is still signed in, and the next check fills in the rest.
    await membership.begin(token, {
      userId,
      email: email ?? null,
      confirmed: false,
      pendingEmail: null,
      hasPassword: !!email,
      providers: [],
    });
    await catchUp();
    return true;
  };

  const change: AccountService['change'] = async (request) =>
    membership.update({ account: await membership.call(request) });

  return {
    enter,
    change,

    async enterWith(provider, entry) {
      const proof = await providers[provider]?.();
      return !!proof && enter((api) => api.signInWithProvider(provider, proof), entry);
    },

    async link(provider) {
      const proof = await providers[provider]?.();
      if (proof) await change((api) => api.link(provider, proof));
      return !!proof;
    },

    async signOut() {
      await membership.call((api) => api.signOut().catch(() => undefined));
      await membership.end();
      void catchUp();
    },

    async deleteAccount() {
      try {
        await membership.update({ mayBeDeleted: true });
        await membership.call((api) => api.deleteAccount());
        await membership.endAsDeleted();
      } catch (error) {
        const { mayBeDeleted, owesWipeChoice } = membership.state();
        if (mayBeDeleted) await membership.update({ owesCheck: true });
        // A refusal may have told of it already: to sync before this answer was back, or to a second try.
        if (!owesWipeChoice) throw error;
      }
      void catchUp();
    },
  };
}
