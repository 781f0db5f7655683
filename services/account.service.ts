import type { Book } from '@/db/book';
import { writeDeviceValue } from '@/db/deviceValues';
import type { Account, Provider, Session } from '@/schemas/api/accounts';
import type { Membership } from './membership';
import type { BackendApi } from './ports/backendApi';
import type { Online } from './ports/online';

export interface AccountService {
  /** Signs in by any request that gives a session. */
  enter(request: (api: BackendApi) => Promise<Session>, email?: string): Promise<void>;
  /** Makes any request that gives the account, and keeps the answer. */
  change(request: (api: BackendApi) => Promise<Account>): Promise<void>;
  /** These two say whether the user went through with the provider's sheet. */
  enterWith(provider: Provider): Promise<boolean>;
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
  const enter: AccountService['enter'] = async (request, email) => {
    const { token, userId } = await membership.call(request);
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
  };

  const change: AccountService['change'] = async (request) =>
    membership.update({ account: await membership.call(request) });

  return {
    enter,
    change,

    async enterWith(provider) {
      const proof = await providers[provider]?.();
      if (proof) await enter((api) => api.signInWithProvider(provider, proof));
      return !!proof;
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
      await membership.call((api) => api.deleteAccount());
      await membership.end({ owesWipeChoice: true, entitlements: [], ownEntitlements: [] });
      // A photo that is kept now belongs to no account.
      await book.write((writer) => writeDeviceValue(writer.db, 'photoSettled', undefined));
      void catchUp();
    },
  };
}
