import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SYNC_LIMITS } from '@/constants/sync';

export const at = (minute) => new Date(Date.UTC(2026, 4, 1, 10, minute)).toISOString();

/** A record as a device pushes it. */
export function record({ data = { name: 'Ana' }, ...envelope } = {}) {
  const usual = { table: 'clients', id: randomUUID(), updatedAt: at(0), deletedAt: null, replaces: [] };
  return { ...usual, rev: randomUUID(), ...envelope, data: data && JSON.stringify(data) };
}

export const edited = ({ table, id, rev }, minute, more) =>
  record({ table, id, replaces: [rev], updatedAt: at(minute), data: { minute }, ...more });

/** A record whose data takes exactly this many bytes. */
export const sized = (bytes, envelope) => record({ ...envelope, data: { n: 'x'.repeat(bytes - '{"n":""}'.length) } });

/** A pushed record as it comes back. */
export const pulled = (packed) => ({ ...packed, data: JSON.parse(packed.data) });
export const statuses = ({ results }) => results.map(({ status, reason }) => reason ?? status);

/** A device of a new confirmed account with Pro. */
export async function subscriber(world, days = 365) {
  const user = await world.confirmed();
  await user.redeemPromoCode(await world.createPromoCode(days));
  return user;
}

export async function allPages(device, since) {
  const pages = [await device.pull({ since })];
  while (pages.at(-1).more) pages.push(await device.pull({ since: pages.at(-1).cursor }));
  return pages;
}

export const allRecords = async (device, since) => (await allPages(device, since)).flatMap(({ records }) => records);

/** Starts a long poll and sees that it waits. It is given up before its wait ends, so only a wake-up can answer it. */
export async function longPoll(device, signal = AbortSignal.timeout(20_000)) {
  const { cursor } = (await allPages(device)).at(-1);
  const reply = device.pull({ since: cursor, wait: SYNC_LIMITS.waitSeconds }, signal);
  assert.equal(await Promise.race([reply, sleep(150, 'waiting')]), 'waiting');
  return { reply, cursor };
}
