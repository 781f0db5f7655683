import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { httpBackend } from '@/platform/httpBackend';
import { openSession } from '../../accounts/tokens';
import { openDatabase } from '../../db/database';
import { accounts } from '../../db/tables';
import { createPromoCode, redeemPromoCode } from '../../entitlements/promoCodes';
import { createLog } from '../../log';
import { sha256 } from '../../sha256';
import { newEmail } from './people';
import { startSmtp } from './smtp';

/** Runs the production entry point in a process of its own. */
export async function startServerProcess(DATABASE_URL, PORT = '0') {
  const smtp = await startSmtp();
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: path.join(__dirname, '../../..'),
    env: {
      ...process.env,
      DATABASE_URL,
      HOST: '127.0.0.1',
      PORT,
      SMTP_URL: smtp.url,
      MAIL_FROM: 'hello@tintkeep.test',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close').finally(() => smtp.stop());
  const [firstLine] = await Promise.race([once(createInterface(child.stdout), 'line'), closed]);
  const url = JSON.parse(firstLine)?.url;
  if (!url) throw new Error('The server did not start');
  return {
    url,
    deviceOf: (token) => httpBackend(url)(() => ({ token, installSecret: randomUUID(), language: 'en' })),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
    },
  };
}

/** Makes confirmed accounts with Pro straight in the database, and gives a token of each. */
export async function addSubscribers(databaseUrl, count) {
  const db = await openDatabase(databaseUrl, createLog(process.stderr));
  const rows = Array.from({ length: count }, () => ({ email: newEmail(), confirmed: true }));
  const tokens = [];
  for (const { id } of await db.insert(accounts).values(rows).returning()) {
    const { token } = await openSession(db, id);
    const code = await createPromoCode(db, { days: 30, expiresAt: null });
    await redeemPromoCode({ db, now: () => new Date() }, { accountId: id, tokenHash: sha256(token) }, code);
    tokens.push(token);
  }
  await db.$client.end();
  return tokens;
}
