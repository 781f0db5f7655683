import { eq } from 'drizzle-orm';
import { accounts, entitlements, photos, records } from '@/server/db/tables';
import { DAY, newProof } from '@/server/test/support/people';
import { openDevice } from './device';

/** A Pro account on the real server, with what its operator and the passing of time can do to it. */
export async function openAccount(world, signIn?) {
  const proof = newProof('google');
  signIn ??= (api) => api.signInWithProvider('google', proof);
  const api = world.device();
  const { userId } = await signIn(api);
  await api.redeemPromoCode(await world.createPromoCode(3000));
  const { db } = world.context;

  return {
    api,
    signIn,
    setPro: (isPro) =>
      db
        .update(entitlements)
        .set({ expiresAt: new Date(world.clock.inDays(isPro ? 3000 : -1)) })
        .where(eq(entitlements.accountId, userId)),
    rows: () => db.select().from(records).where(eq(records.accountId, userId)),

    /** Gives the function that restores the backup. */
    async backUp() {
      const [{ syncCounter, recordBytes }] = await db.select().from(accounts).where(eq(accounts.id, userId));
      const tables = [records, photos];
      const kept = await Promise.all(tables.map((table) => db.select().from(table).where(eq(table.accountId, userId))));
      return async () => {
        for (const [index, table] of tables.entries()) {
          await db.delete(table).where(eq(table.accountId, userId));
          if (kept[index].length > 0) await db.insert(table).values(kept[index]);
        }
        await db.update(accounts).set({ syncCounter, recordBytes }).where(eq(accounts.id, userId));
        await world.renewEpochs(userId);
      };
    },
  };
}

export async function signedInDevice(world, account, options?) {
  const device = await openDevice(world, options);
  await device.signIn(account);
  return device;
}

/** A phone and a tablet that both hold Mira and one visit of hers. */
export async function twoDevices(world, signIn?) {
  const account = await openAccount(world, signIn);
  const [phone, tablet] = [await signedInDevice(world, account), await signedInDevice(world, account)];
  const mira = await phone.addClient('Mira');
  const visit = await phone.addVisit(mira, '2027-01-05', { resultNotes: 'first' });
  await syncInTurn(phone, tablet);
  world.clock.advance(1000);
  return { account, phone, tablet, mira, visit };
}

export async function syncInTurn(...devices) {
  for (const device of devices) await device.synced();
}

export async function letDaysPass(world, days, ...devices) {
  world.clock.advance(days * DAY);
  await world.purgeRecords();
  for (const device of devices) await device.book.purge();
}
