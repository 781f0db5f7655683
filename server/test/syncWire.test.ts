import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { describe, it } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { SYNC_LIMITS } from '@/constants/sync';
import { httpBackend } from '@/platform/httpBackend';
import { recordsText } from '@/schemas/api/sync';
import { serveOnLoopback } from './support/loopback';
import { outcomes, peopleOf, PNG, times } from './support/people';
import { allRecords, pulled, record, sized, statuses, subscriber } from './support/records';
import { serverForTests } from './support/server';

describe('sync over HTTP', () => {
  const world = serverForTests({ rateLimits: { requestsPerNetwork: { points: 30, duration: 600 } } });
  const call = ({ credentials }, path, headers, request) =>
    fetch(world.url + path, { ...request, headers: { Authorization: `Bearer ${credentials.token}`, ...headers } });

  async function post(user, body, type = 'application/json', headers = {}) {
    const response = await call(user, '/sync/push', { 'Content-Type': type, ...headers }, { method: 'POST', body });
    const reply = await response.json();
    return reply.error ?? statuses(reply).join();
  }

  it('takes a push compressed by type or by encoding', async () => {
    const mira = await subscriber(world);
    const records = [record(), record()];
    const [typed, encoded] = records.map((one) => gzipSync(recordsText([one])));
    assert.equal(await post(mira, typed, 'application/gzip'), 'applied');
    assert.equal(await post(mira, encoded, 'application/json', { 'Content-Encoding': 'gzip' }), 'applied');
    assert.deepEqual(await allRecords(mira), records.map(pulled));
  });

  it('refuses a body that inflates past the limit, is cut short or is no batch', async () => {
    const mira = await subscriber(world);
    const text = recordsText([record()]);
    assert.equal(await post(mira, gzipSync(text.padEnd(SYNC_LIMITS.pushBytes + 1)), 'application/gzip'), 'too_large');
    for (const body of [text, gzipSync(text).subarray(0, -4)]) {
      assert.equal(await post(mira, body, 'application/gzip'), 'invalid_request');
    }
    for (const body of ['', '[]', '{"records":{}}', text.slice(0, -1)]) {
      assert.equal(await post(mira, body), 'invalid_request');
    }
    assert.deepEqual(await allRecords(mira), []);
  });

  it('rejects alone what is no record, or is nested too deeply to be written back', async () => {
    const mira = await subscriber(world);
    const deep = { ...record(), data: `{"a":${'['.repeat(200_000)}${']'.repeat(200_000)}}` };
    const body = recordsText([deep, record()]).replace('[', '[null,7,');
    assert.equal(await post(mira, body), 'invalid,invalid,invalid,applied');
  });

  it('compresses a long reply for a caller that accepts it', async () => {
    const mira = await subscriber(world);
    const long = sized(5000);
    await mira.push([long]);
    for (const [accepted, expected] of [
      ['gzip', 'gzip'],
      ['identity', null],
    ]) {
      const response = await call(mira, '/sync/pull', { 'Accept-Encoding': accepted });
      assert.equal(response.headers.get('content-encoding'), expected);
      assert.deepEqual((await response.json()).records, [pulled(long)]);
    }
  });

  it("lets a page on another origin read the photo's key", async () => {
    const mira = await world.confirmed();
    const { photoRemoteKey } = await mira.putPhoto(PNG);
    const { headers } = await call(mira, '/media/profile', { Origin: 'http://localhost:8081' });
    assert.equal(headers.get(headers.get('access-control-expose-headers')), photoRemoteKey);
  });

  it("spends nothing of a network's rate limit", async () => {
    const mira = await subscriber(world);
    assert.deepEqual(await outcomes(times(40, () => mira.push([record()]).then(() => mira.pull({})))), { ok: 40 });
    assert.equal((await allRecords(await world.signedIn(mira.login))).length, 40);
  });
});

describe("the HTTP client's sync", () => {
  const span = { from: 'a', to: 'b' };
  const strange = { ...pulled(record()), id: 'of a newer server' };

  async function answeredWith(reply, bodies = []) {
    const url = await serveOnLoopback(async (request, response) => {
      bodies.push(await buffer(request));
      response.end(JSON.stringify(reply));
    });
    return peopleOf(httpBackend(url)).device();
  }

  it('compresses a long push, and not a short one', async () => {
    const [bodies, short, long] = [[], record(), sized(5000)];
    const phone = await answeredWith({ results: [{ status: 'applied' }], span }, bodies);
    await phone.push([short]);
    await phone.push([long]);
    assert.deepEqual(JSON.parse(bodies[0]), { records: [pulled(short)] });
    assert.deepEqual(JSON.parse(gunzipSync(bodies[1])), { records: [pulled(long)] });
  });

  it('hands over a record that it cannot read beside the rest of the page', async () => {
    const good = pulled(record());
    const phone = await answeredWith({ records: [strange, good], cursor: 'b', more: false, remaining: 0 });
    const { records, unreadable } = await phone.pull({});
    assert.deepEqual([records, unreadable], [[good], [JSON.stringify(strange)]]);
  });

  it('leaves a winner that it cannot read to the pull', async () => {
    const phone = await answeredWith({ results: [{ status: 'superseded', winner: strange }], span });
    assert.deepEqual((await phone.push([record()])).results, [{ status: 'superseded', winner: undefined }]);
  });
});
