import { type Account, canUnlink, type Provider, type ProviderProof, type Session } from '@/schemas/api/accounts';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import { isDuplicate, type Queries, takeTurns, transaction } from '../db/database';
import { accounts } from '../db/tables';
import { answerOf, configured } from '../outsideService';
import { describeAccount, lockAccount } from './accountRows';
import { type Link, linkedAccountId, removeLinks, revokeAtProviders, saveLink } from './links';
import { asBearer, type Bearer, lockBearer, openSession } from './tokens';

/** Verifies the proof, then works on its identity, one request at a time. */
async function asIdentity<T>(
  context: Context,
  provider: Provider,
  proof: ProviderProof,
  work: (tx: Queries, link: Link, email: string | null) => Promise<T>
): Promise<T> {
  const adapter = configured(context.providers[provider]);
  const { subject, email } = await answerOf(adapter.verify(proof, context.now()), 'provider_unavailable');

  let refreshToken = null;
  try {
    if (adapter.grants && proof.authorizationCode) {
      refreshToken = await answerOf(adapter.grants.exchange(proof.authorizationCode), 'provider_unavailable');
    }
  } catch (err) {
    // The identity is proven without it, and the next sign-in brings a new code.
    context.log.error({ err, provider }, 'authorization code not exchanged');
  }

  const link = { provider, subject, refreshToken };
  return transaction(context.db, async (tx) => {
    await takeTurns(tx, `identity ${provider} ${subject}`);
    return work(tx, link, email);
  });
}

async function accountFor(tx: Queries, link: Link, email: string | null): Promise<string> {
  const linked = await linkedAccountId(tx, link);
  // The link is read again because it may have been removed while this request waited for the account's lock.
  if (linked && (await lockAccount(tx, linked)) && (await linkedAccountId(tx, link))) return linked;

  const [account] = await tx.insert(accounts).values({ email, confirmed: true }).onConflictDoNothing().returning();
  // A matching address never links: whoever registered it first would keep their way in.
  if (!account) throw new ApiError('link_required');
  return account.id;
}

export function signInWithProvider(
  context: Context,
  provider: Provider,
  proof: ProviderProof,
  installHash?: string
): Promise<Session> {
  return asIdentity(context, provider, proof, async (tx, link, email) => {
    const accountId = await accountFor(tx, link, email);
    await saveLink(tx, accountId, link);
    return openSession(tx, accountId, installHash);
  });
}

export function linkProvider(
  context: Context,
  bearer: Bearer,
  provider: Provider,
  proof: ProviderProof
): Promise<Account> {
  return asIdentity(context, provider, proof, async (tx, link) => {
    const { id } = await lockBearer(tx, bearer);
    if (((await linkedAccountId(tx, link)) ?? id) !== id) throw new ApiError('provider_taken');
    await saveLink(tx, id, link).catch((error: unknown) => {
      throw isDuplicate(error) ? new ApiError('provider_already_linked') : error;
    });
    return describeAccount(tx, id);
  });
}

export async function unlinkProvider(context: Context, bearer: Bearer, provider: Provider): Promise<Account> {
  const removed = await asBearer(context.db, bearer, async (tx, { id }) => {
    const account = await describeAccount(tx, id);
    if (account.providers.includes(provider) && !canUnlink(account, provider))
      throw new ApiError('last_sign_in_method');
    return removeLinks(tx, id, provider);
  });
  await revokeAtProviders(context, removed);
  return describeAccount(context.db, bearer.accountId);
}
