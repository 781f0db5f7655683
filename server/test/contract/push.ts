import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { SYNC_LIMITS } from '@/constants/sync';
import { standInReceipt } from '@/dev/backend/standInStore';
import { DAY, outcomes, refused, times } from '../support/people';
import { allRecords, at, edited, pulled, record, sized, statuses, subscriber } from '../support/records';

export function pushContract(world) {
  const bothWays = (device) => outcomes([device.push([record()]), device.pull({})]);

  it('needs a token, a confirmed address and Pro', async () => {
    assert.deepEqual(await bothWays(world.device()), { unauthorized: 2 });
    assert.deepEqual(await bothWays(await world.confirmed()), { pro_required: 2 });
    const mira = await world.signedUp();
    await mira.redeemPromoCode(await world.createPromoCode(30));
    assert.deepEqual(await bothWays(mira), { email_unconfirmed: 2 });
    await mira.confirmEmail(world.codeFor(mira.email));
    assert.deepEqual(await allRecords(mira), []);
  });

  it('stops when Pro ends, and resumes from the same cursor', async () => {
    const mira = await subscriber(world, 1);
    const [first, second] = [record(), record()];
    const { span } = await mira.push([first]);
    await mira.push([second]);
    world.clock.advance(DAY);
    assert.deepEqual(await bothWays(mira), { pro_required: 2 });
    await mira.redeemPromoCode(await world.createPromoCode(30));
    assert.deepEqual(await allRecords(mira, span.to), [pulled(second)]);
  });

  it('notices that a subscription has ended though the app never asks', async () => {
    const mira = await world.confirmed();
    await mira.verifyReceipt(standInReceipt({ id: mira.userId, expiresAt: world.clock.inDays(3), autoRenew: false }));
    world.clock.advance(2 * DAY);
    assert.deepEqual(await bothWays(mira), { ok: 2 });
    world.clock.advance(DAY);
    assert.deepEqual(await bothWays(mira), { pro_required: 2 });
  });

  it('keeps equal ids in two accounts apart', async () => {
    const [mira, other] = [await subscriber(world), await subscriber(world)];
    const hers = record({ updatedAt: at(5) });
    const [earlier, later] = [edited(hers, 1), edited(hers, 9, { deletedAt: at(9) })];
    const { span } = await mira.push([hers]);
    assert.deepEqual(await allRecords(other), []);
    for (const theirs of [earlier, later]) assert.deepEqual(statuses(await other.push([theirs])), ['applied']);
    assert.deepEqual(await allRecords(mira), [pulled(hers)]);
    assert.deepEqual(await allRecords(other), [pulled(later)]);
    await refused(other.pull({ since: span.to }), 'stale_cursor');
  });

  it('gives back any text, table, field and stamp as it was sent', async () => {
    const mira = await subscriber(world);
    const text = 'NUL \0, half \ud83d, whole 💇, \\u0000 "Лена" \' {a,b} $1 \u2028';
    const records = [
      record({ data: { [text]: text, clientId: text, deep: [{ empty: null, share: 0.1 }] } }),
      record({ table: 'notYetInvented', id: '__proto__', data: JSON.parse('{"__proto__":{"a":1},"clientId":7}') }),
      record({ updatedAt: '9999-12-31T23:59:59.123456+05:30', deletedAt: '0001-01-01T00:00:00Z' }),
      record({
        id: 'NULL',
        rev: randomUUID().toUpperCase(),
        replaces: times(SYNC_LIMITS.replaces, () => randomUUID()),
      }),
      record({ deletedAt: at(0), data: null }),
    ];
    await mira.push(records.slice(0, 1));
    await mira.push(records.slice(1));
    assert.deepEqual(await allRecords(mira), records.map(pulled));
  });

  it('keeps the later version, and gives it to a push that loses', async () => {
    const mira = await subscriber(world);
    const first = record();
    const later = edited(first, 9);
    await mira.push([first]);
    assert.deepEqual(statuses(await mira.push([later])), ['applied']);
    const { results, span } = await mira.push([edited(first, 0, { updatedAt: '2026-05-01T13:05:00+03:00' })]);
    assert.deepEqual(results, [{ status: 'superseded', winner: pulled(later) }]);
    assert.equal(span.from, span.to);
    assert.deepEqual(await allRecords(mira), [pulled(later)]);
  });

  it('settles equal stamps by rev, whichever comes first', async () => {
    const mira = await subscriber(world);
    const [low, high] = [randomUUID(), randomUUID()].sort();
    await mira.push([record({ id: 'a', rev: low }), record({ id: 'b', rev: high })]);
    const reply = await mira.push([record({ id: 'a', rev: high }), record({ id: 'b', rev: low })]);
    assert.deepEqual(statuses(reply), ['applied', 'superseded']);
  });

  it('takes a repeated push as applied, and changes nothing', async () => {
    const mira = await subscriber(world);
    const first = record();
    const { span } = await mira.push([first]);
    assert.deepEqual(await mira.push([first, { ...first, updatedAt: at(9), data: '{}' }]), {
      results: [{ status: 'applied' }, { status: 'applied' }],
      span: { from: span.to, to: span.to },
    });
    assert.deepEqual(await allRecords(mira), [pulled(first)]);
  });

  it('settles an id that one batch repeats', async () => {
    const mira = await subscriber(world);
    const first = record();
    const [latest, namesake] = [edited(first, 9), record({ table: 'visits', id: first.id })];
    const { results } = await mira.push([first, latest, edited(first, 5), latest, namesake]);
    const [lost, applied] = [{ status: 'superseded', winner: pulled(latest) }, { status: 'applied' }];
    assert.deepEqual(results, [lost, applied, lost, applied, applied]);
    assert.deepEqual(await allRecords(mira), [latest, namesake].map(pulled));
  });

  it('rejects a bad record alone', async () => {
    const mira = await subscriber(world);
    const flaws = [
      { id: 'a\0' },
      { id: 'x'.repeat(129) },
      { table: '' },
      { updatedAt: '2026-02-30T10:00:00Z' },
      { deletedAt: 'yesterday' },
      { rev: 7 },
      { replaces: ['first'] },
      { data: null },
      { data: ['a list'] },
    ];
    const good = [record(), sized(SYNC_LIMITS.dataBytes)];
    const large = [sized(SYNC_LIMITS.dataBytes + 1), record({ data: { n: 'я'.repeat(SYNC_LIMITS.dataBytes / 2) } })];
    const reply = await mira.push([good[0], ...flaws.map(record), ...large, good[1]]);
    assert.deepEqual(statuses(reply), ['applied', ...flaws.map(() => 'invalid'), 'too_large', 'too_large', 'applied']);
    assert.deepEqual(await allRecords(mira), good.map(pulled));
  });

  it('refuses a batch over the limits whole', async () => {
    const mira = await subscriber(world);
    await refused(mira.push(times(SYNC_LIMITS.pageRecords + 1, () => record())), 'too_large');
    await refused(mira.push(times(6, () => sized(SYNC_LIMITS.pushBytes / 5))), 'too_large');
    assert.deepEqual(await allRecords(mira), []);
  });

  it('leaves winners out once they fill a page', async () => {
    const mira = await subscriber(world);
    const large = times(3, () => sized(SYNC_LIMITS.pageBytes * 0.75, { updatedAt: at(9) }));
    await mira.push(large);
    const reply = await mira.push(large.map((winner) => edited(winner, 1)));
    assert.deepEqual(statuses(reply), ['superseded', 'superseded', 'superseded']);
    assert.deepEqual(
      reply.results.map(({ winner }) => winner?.rev),
      [large[0].rev, large[1].rev, undefined]
    );
  });
}
