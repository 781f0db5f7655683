import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { httpBackend } from '@/platform/httpBackend';
import { serveOnLoopback } from './support/loopback';
import { outcomes, peopleOf, refused } from './support/people';

const deviceOf = async (handler, timeout) => peopleOf(httpBackend(await serveOnLoopback(handler), timeout)).device();

describe('the HTTP client', () => {
  it('calls a server that never answers, or hangs up, unreachable', async () => {
    await refused((await deviceOf(() => {}, 50)).getAccount(), 'unreachable');
    await refused((await deviceOf(({ socket }) => socket.destroy())).getAccount(), 'unreachable');
  });

  for (const status of [200, 401, 404, 502]) {
    it(`takes somebody else's ${status} page for neither a success nor a revoked token`, async () => {
      const phone = await deviceOf((_request, response) => response.writeHead(status).end('<h1>Salon Wi-Fi</h1>'));
      const calls = [phone.getAccount(), phone.deleteAccount(), phone.getEntitlements(), phone.getPhoto()];
      assert.deepEqual(await outcomes(calls), { unreachable: calls.length });
    });
  }

  it('reads a code from a newer server as a server error', async () => {
    const phone = await deviceOf((_request, response) => response.writeHead(409).end('{"error":"not_yet_invented"}'));
    await refused(phone.getAccount(), 'server_error');
  });
});
