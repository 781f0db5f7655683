import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { json, type Request, type Response, Router } from 'express';
import { GZIP, SYNC_LIMITS } from '@/constants/sync';
import { pullRequest, pushRequest } from '@/schemas/api/sync';
import { parse } from '../apiError';
import type { Context } from '../context';
import { tokenHashOf } from '../http/caller';
import { type Member, prepareAdmission } from './access';
import { pull } from './pull';
import { push } from './push';

const compress = promisify(gzip);
/** The limit is on the inflated size. */
const readBody = promisify(json({ type: ['application/json', GZIP.type], limit: SYNC_LIMITS.pushBytes }));

async function sendJson(request: Request, response: Response, text: string): Promise<void> {
  const compressed = text.length >= GZIP.fromLength && request.acceptsEncodings('gzip');
  const body = compressed ? await compress(text, { level: GZIP.level }) : text;
  if (compressed) response.set('Content-Encoding', 'gzip');
  response.type('json').vary('Accept-Encoding').send(body);
}

export function syncRoutes(context: Context): Router {
  const admit = prepareAdmission(context);

  async function admitAndCount(request: Request): Promise<Member> {
    const member = await admit(tokenHashOf(request));
    await context.limits.syncsPerAccount.spend(member.accountId);
    return member;
  }

  return Router()
    .post('/sync/push', async (request, response) => {
      // The caller comes first, so that a stranger's megabytes are never held in memory.
      const member = await admitAndCount(request);
      if (request.is(GZIP.type)) request.headers['content-encoding'] = 'gzip';
      await readBody(request, response);
      await sendJson(request, response, await push(context, member, parse(pushRequest, request.body)));
    })
    .get('/sync/pull', async (request, response) => {
      const gone = new AbortController();
      response.on('close', () => gone.abort());
      const member = await admitAndCount(request);
      const reply = await pull(context, member, admit, parse(pullRequest, request.query), gone.signal);
      // Or the device's next poll would come down the same connection, and keep a stopping server busy.
      if (context.waiting.isClosed()) response.set('Connection', 'close');
      if (reply) await sendJson(request, response, reply);
    });
}
