import assert from 'node:assert/strict';
import { it } from 'node:test';
import { SYNC_LIMITS } from '@/constants/sync';
import { DAY, refused, times } from '../support/people';
import { allPages, allRecords, edited, longPoll, pulled, record, sized, subscriber } from '../support/records';

const nothingAfter = (cursor) => ({ records: [], unreadable: [], cursor, more: false, remaining: 0 });

export function pullContract(world) {
  it("ends on the cursor that a push's span starts from, also in an empty account", async () => {
    const mira = await subscriber(world);
    for (const batch of [[], [record()], [record(), record()]]) {
      const { cursor } = await mira.pull({});
      const { span } = await mira.push(batch);
      assert.equal(span.from, cursor);
      assert.deepEqual(await allRecords(mira, span.from), batch.map(pulled));
      assert.deepEqual(await mira.pull({ since: span.to }), nothingAfter(span.to));
    }
  });

  it('brings a record that was written before the last pull and pushed after it', async () => {
    const mira = await subscriber(world);
    await mira.push([record()]);
    const { cursor } = await mira.pull({});
    const offline = record({ updatedAt: '2001-01-01T00:00:00.000Z' });
    await mira.push([offline]);
    assert.deepEqual(await allRecords(mira, cursor), [pulled(offline)]);
  });

  it('closes a page at its count, and misses nothing that changes between pages', async () => {
    const mira = await subscriber(world);
    const [full, rest] = [times(SYNC_LIMITS.pageRecords, () => record()), times(3, () => record())];
    await mira.push(full);
    await mira.push(rest);
    const page = await mira.pull({});
    assert.deepEqual([page.records, page.more, page.remaining], [full.map(pulled), true, 3]);
    const edits = [edited(full[0], 1), edited(rest[2], 1)];
    await mira.push(edits);
    assert.deepEqual(await allRecords(mira, page.cursor), [rest[0], rest[1], ...edits].map(pulled));
  });

  it('closes a page with the record that takes it past its size', async () => {
    const mira = await subscriber(world);
    await mira.push(times(7, () => sized(Math.floor(SYNC_LIMITS.pageBytes * 0.4))));
    assert.deepEqual(
      (await allPages(mira)).map(({ records }) => records.length),
      [3, 3, 1]
    );
  });

  it("refuses a cursor that is not of the account's history", async () => {
    const mira = await subscriber(world);
    const { span } = await mira.push([record()]);
    for (const since of [`${span.to}0`, '2026-05-01T10:00:00.000Z', '\0']) {
      await refused(mira.pull({ since }), 'stale_cursor');
    }
  });

  it('refuses the cursors of an earlier epoch, even in a waiting poll, and keeps the records', async () => {
    const [mira, other] = [await subscriber(world), await subscriber(world)];
    const kept = record();
    await mira.push([kept]);
    const theirs = await other.pull({});
    const { reply, cursor } = await longPoll(mira);
    await Promise.all([world.renewEpochs(mira.userId), refused(reply, 'stale_cursor')]);
    assert.notEqual((await mira.push([kept])).span.from, cursor);
    assert.deepEqual(await allRecords(mira), [pulled(kept)]);

    assert.deepEqual(await other.pull({ since: theirs.cursor }), theirs);
    await world.renewEpochs();
    await refused(other.pull({ since: theirs.cursor }), 'stale_cursor');
  });

  it("wakes each of the account's waiting devices, and answers nobody else's", async () => {
    const [mira, other] = [await subscriber(world), await subscriber(world)];
    const polls = await Promise.all([mira, await world.signedIn(mira.login), other].map((one) => longPoll(one)));
    const [hers, theirs] = [record(), record()];
    await mira.push([hers]);
    for (const { reply } of polls.slice(0, 2)) assert.deepEqual((await reply).records, [pulled(hers)]);
    await other.push([theirs]);
    assert.deepEqual((await polls[2].reply).records, [pulled(theirs)]);
  });

  it('ends a wait empty when nothing changes, and refuses one that is no length of time', async () => {
    const mira = await subscriber(world);
    const { cursor } = await mira.pull({});
    assert.deepEqual(await mira.pull({ since: cursor, wait: 0.1 }), nothingAfter(cursor));
    await refused(mira.pull({ wait: -1 }), 'invalid_request');
  });

  it('is unreachable once the caller gives up', async () => {
    const [mira, leaving] = [await subscriber(world), new AbortController()];
    const { reply } = await longPoll(mira, leaving.signal);
    leaving.abort();
    await refused(reply, 'unreachable');
    await refused(mira.pull({}, leaving.signal), 'unreachable');
  });

  it('gives nothing to a device that signed out while it waited', async () => {
    const mira = await subscriber(world);
    const tablet = await world.signedIn(mira.login);
    const refusal = refused((await longPoll(tablet)).reply, 'unauthorized');
    await tablet.signOut();
    await mira.push([record()]);
    await refusal;
  });

  it('refuses a waiting poll whose account was deleted, or whose Pro ended', async () => {
    const [gone, lapsed] = [await subscriber(world), await subscriber(world, 1)];
    const refusals = [
      refused((await longPoll(gone)).reply, 'unauthorized'),
      refused((await longPoll(lapsed)).reply, 'pro_required'),
    ];
    await gone.deleteAccount();
    world.clock.advance(DAY);
    await Promise.all([world.renewEpochs(), ...refusals]);
  });
}
