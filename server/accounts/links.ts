import { and, eq } from 'drizzle-orm';
import type { Provider } from '@/schemas/api/accounts';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { identities, type IdentityRow } from '../db/tables';
import { answerOf } from '../outsideService';

export type Link = Omit<IdentityRow, 'accountId'>;

export async function linkedAccountId(db: Queries, { provider, subject }: Link): Promise<string | undefined> {
  const [link] = await db
    .select()
    .from(identities)
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
  return link?.accountId;
}

/** A link that exists keeps its refresh token unless there is a newer one. */
export async function saveLink(tx: Queries, accountId: string, link: Link): Promise<void> {
  const target = [identities.provider, identities.subject];
  const set = { accountId, refreshToken: link.refreshToken ?? undefined };
  await tx
    .insert(identities)
    .values({ ...link, accountId })
    .onConflictDoUpdate({ target, set });
}

/** Removes one provider's link or all of them. Pass the rows to `revokeAtProviders` after the commit. */
export function removeLinks(tx: Queries, accountId: string, provider?: Provider): Promise<IdentityRow[]> {
  return tx
    .delete(identities)
    .where(and(eq(identities.accountId, accountId), provider && eq(identities.provider, provider)))
    .returning();
}

/** Never fails: the links are gone whether or not the provider hears of it. */
export async function revokeAtProviders({ providers, log }: Context, removed: Link[]): Promise<void> {
  for (const { provider, refreshToken } of removed) {
    const grants = providers[provider]?.grants;
    if (!grants || !refreshToken) continue;
    await answerOf(grants.revoke(refreshToken), 'provider_unavailable').catch((err: unknown) =>
      log.error({ err, provider }, 'provider token not revoked')
    );
  }
}
