import { eq, sql } from 'drizzle-orm';
import type { Bearer } from '../accounts/tokens';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { type AccountRow, accounts, entitlements, tokens } from '../db/tables';
import { holdsPro } from '../entitlements/purchases';
import type { Head } from './cursors';

/** A caller who may sync, and where their account's history ended when that was checked. */
export type Member = Bearer & Head;
type Usage = Pick<AccountRow, 'recordBytes'>;
export type Admit = (tokenHash: string) => Promise<Member>;

/** Each change is checked four times on its way to another device, so the query is built and planned once. */
export function prepareAdmission(context: Context): Admit {
  const { id: accountId, confirmed, syncEpoch, syncCounter } = accounts;
  const standing = context.db
    .select({ account: { accountId, confirmed, syncEpoch, syncCounter }, entitlement: entitlements })
    .from(tokens)
    .innerJoin(accounts, eq(accountId, tokens.accountId))
    .leftJoin(entitlements, eq(entitlements.accountId, accountId))
    .where(eq(tokens.hash, sql.placeholder('tokenHash')))
    .prepare('sync_admission');

  return async (tokenHash) => {
    const rows = await standing.execute({ tokenHash });
    const account = rows[0]?.account;
    if (!account) throw new ApiError('unauthorized');
    if (!account.confirmed) throw new ApiError('email_unconfirmed');

    const member = { ...account, tokenHash };
    const held = rows.flatMap(({ entitlement }) => entitlement ?? []);
    if (!(await holdsPro(context, member, held))) throw new ApiError('pro_required');
    return member;
  };
}

/** Takes the account's lock and reads its counters anew. The token may have been revoked during a slow upload. */
export async function lockCounter(tx: Queries, bearer: Bearer): Promise<Member & Usage> {
  const { rows } = await tx.execute<Pick<Member, keyof Head> & Usage>(sql`
    select sync_epoch as "syncEpoch", sync_counter::float8 as "syncCounter", record_bytes::float8 as "recordBytes"
    from ${accounts}
    where id = (select account_id from ${tokens} where hash = ${bearer.tokenHash}) for no key update`);
  if (!rows[0]) throw new ApiError('unauthorized');
  return { ...bearer, ...rows[0] };
}
