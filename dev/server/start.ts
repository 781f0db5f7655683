import { json, Router } from 'express';
import { z } from 'zod';
import { parse } from '@/server/apiError';
import type { Context } from '@/server/context';
import { createPromoCode } from '@/server/entitlements/promoCodes';
import { answer, type Handle } from '@/server/http/handlers';
import { createLog } from '@/server/log';
import type { Mailer } from '@/server/mail/mailer';
import { type Environment, readSettings, serverSettings } from '@/server/settings';
import { type RunningServer, startServer } from '@/server/start';
import { DEV_ROUTES, type DevMail } from '../backend/devRoutes';
import { seed } from './seed';
import { standInServices } from './standIns';

const clockRequest = z.object({ offsetMs: z.int() });
const promoRequest = z.object({ days: z.int().positive() });

/** The real server with stand-ins for mail, the stores and provider sign-in, and the routes that drive them. */
export function startDevServer(environment: Environment): Promise<RunningServer> {
  let offsetMs = 0;
  const now = (): Date => new Date(Date.now() + offsetMs);

  const mailbox: DevMail[] = [];
  const mailer: Mailer = {
    async send({ to, subject, text }) {
      mailbox.unshift({ to, subject, code: /^\d+$/m.exec(text)?.[0] ?? '', sentAt: now().toISOString() });
    },
  };

  async function routes(context: Context): Promise<Router> {
    await seed(context);
    const readMail: Handle = async ({ query }) => mailbox.filter(({ to }) => to === (query.to ?? to));
    const setClock: Handle = async ({ body }) => {
      offsetMs = parse(clockRequest, body).offsetMs;
    };
    const makePromo: Handle = async ({ body }) => ({
      code: await createPromoCode(context.db, { ...parse(promoRequest, body), expiresAt: null }),
    });
    return Router()
      .get(DEV_ROUTES.mail, answer(readMail))
      .put(DEV_ROUTES.clock, json(), answer(setClock))
      .post(DEV_ROUTES.promo, json(), answer(makePromo));
  }

  return startServer({
    settings: readSettings(serverSettings, environment),
    adapters: { mailer, now, ...standInServices() },
    // A line for each request would scroll Expo's menu off the terminal.
    log: createLog().child({}, { level: 'warn' }),
    routes,
  });
}
