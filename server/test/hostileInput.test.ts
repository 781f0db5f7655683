import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { API_LIMITS } from '@/constants/api';
import { API_ERROR_STATUS } from '@/schemas/api/errors';
import { PASSWORD, PNG, refused } from './support/people';
import { serverForTests } from './support/server';

const email = 'nobody@salon.test';
const proof = { idToken: 'a.b.c', nonce: 'n'.repeat(32), authorizationCode: 'code' };

/** Well formed, and refused on their merits whichever one field is replaced. */
const REQUESTS = {
  '/auth/signup': { email: 'nobody', password: 'short' },
  '/auth/login': { email, password: PASSWORD },
  '/auth/code': { email, purpose: 'signIn' },
  '/auth/code/login': { email, code: '123456' },
  '/auth/reset': { email, code: '123456', password: PASSWORD },
  '/auth/google': proof,
  '/auth/apple': proof,
  '/auth/confirm': { code: '123456' },
  '/auth/email': { email, password: 'not the one' },
  '/auth/password': { currentPassword: 'not the one', newPassword: PASSWORD },
  '/auth/link': { ...proof, provider: 'apple' },
  '/auth/unlink': { provider: 'apple' },
  '/entitlements/redeem': { code: 'NOSUCHCODE' },
  '/entitlements/verify': { store: 'google', receipt: 'token' },
};
const VALUES = [
  null,
  7,
  true,
  [],
  [email],
  { $ne: '' },
  { toString: 1 },
  '',
  '\0',
  `a\0${email}`,
  '\ud83d',
  "' or 1=1 --",
  '__proto__',
  `${'a.'.repeat(20_000)}@`,
];
const BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"admin":true}}',
  '['.repeat(30_000),
  Buffer.of(0xff, 0),
];

describe('hostile input', () => {
  const world = serverForTests();
  let mira;
  before(async () => (mira = await world.confirmed()));

  function send(path, { headers, ...request }) {
    const usual = { Authorization: `Bearer ${mira.credentials.token}`, 'Content-Type': 'application/json' };
    return fetch(world.url + path, { method: 'POST', ...request, headers: { ...usual, ...headers } });
  }

  /** Asserts a 4xx that carries a known code, and gives the code. */
  async function refusal(path, request) {
    const response = await send(path, request);
    const { error } = await response.json();
    const what = `${path} ${String(request.body).slice(0, 100)}: ${response.status} ${error}`;
    assert.ok(response.status < 500 && API_ERROR_STATUS[error] === response.status, what);
    return error;
  }

  for (const [path, request] of Object.entries(REQUESTS)) {
    it(`is refused with a code by ${path}`, async () => {
      for (const field of Object.keys(request)) {
        for (const value of VALUES) await refusal(path, { body: JSON.stringify({ ...request, [field]: value }) });
      }
      for (const body of BODIES) assert.equal(await refusal(path, { body }), 'invalid_request');
      const body = JSON.stringify({ ...request, padding: 'x'.repeat(API_LIMITS.jsonBytes) });
      assert.equal(await refusal(path, { body }), 'too_large');
    });
  }

  it('in a header is refused', async () => {
    const body = JSON.stringify(mira.login);
    for (const headers of [
      { 'Content-Type': 'text/plain' },
      { 'Content-Type': 'application/json; charset=klingon' },
      { 'Content-Encoding': 'gzip' },
      { 'Content-Encoding': 'rot13' },
      { 'X-Install-Secret': 'guessable' },
    ]) {
      assert.equal(await refusal('/auth/login', { body, headers }), 'invalid_request');
    }
    for (const Authorization of ['', 'Bearer', 'Basic YTpi', `Bearer ${'x'.repeat(8000)}`]) {
      assert.equal(await refusal('/entitlements', { method: 'GET', headers: { Authorization } }), 'unauthorized');
    }
  });

  it('in the path is refused', async () => {
    assert.equal(await refusal('/auth/%E0%A4%A', {}), 'invalid_request');
    assert.equal(await refusal('/media/..%2f..%2fpackage.json', { method: 'GET' }), 'not_found');
    assert.equal(await refusal('/dev/mail', { method: 'GET' }), 'not_found');
  });

  it('that is too large is refused, however it is packed', async () => {
    const bomb = { body: gzipSync(Buffer.alloc(20_000_000, ' ')), headers: { 'Content-Encoding': 'gzip' } };
    assert.equal(await refusal('/auth/login', bomb), 'too_large');
    const photo = new Blob([PNG, Buffer.alloc(API_LIMITS.photoBytes)]);
    for (const body of [photo, photo.stream()]) {
      assert.equal(await refusal('/media/profile', { method: 'PUT', body, duplex: 'half' }), 'too_large');
    }
  });

  it('cannot choose how a photo is served', async () => {
    const page = { method: 'PUT', body: '<script>alert(1)</script>', headers: { 'Content-Type': 'image/png' } };
    assert.equal(await refusal('/media/profile', page), 'not_an_image');
    await send('/media/profile', { method: 'PUT', body: PNG, headers: { 'Content-Type': 'text/html' } });
    const { headers } = await send('/media/profile', { method: 'GET' });
    const served = ['content-type', 'x-content-type-options', 'cache-control'].map((name) => headers.get(name));
    assert.deepEqual(served, ['image/png', 'nosniff', 'no-store']);
  });

  it('cannot add a recipient or a header to a mail', async () => {
    const sent = world.smtp.mails.length;
    for (const address of [
      `${email}\r\nBcc: b@salon.test`,
      `a,${email}`,
      `"a" <${email}>`,
      `a:${email};`,
      `a，${email}`,
    ]) {
      await refused(world.device().signUp({ email: address, password: PASSWORD }), 'invalid_email');
    }
    assert.equal(world.smtp.mails.length, sent);
  });

  it('cannot set fields of a new account', async () => {
    const login = { email: 'eager@salon.test', password: 'with \0 in it' };
    await send('/auth/signup', { body: JSON.stringify({ ...login, confirmed: true, id: mira.userId }) });
    const account = await (await world.signedIn(login)).getAccount();
    assert.equal(account.confirmed, false);
    assert.notEqual(account.userId, mira.userId);
  });
});
