import { after, before } from 'node:test';
import { RECORD_QUOTA } from '@/constants/sync';
import { standInServices } from '@/dev/server/standIns';
import { httpBackend } from '@/platform/httpBackend';
import { createPromoCode } from '../../entitlements/promoCodes';
import { createLog } from '../../log';
import { smtpMailer } from '../../mail/mailer';
import { startServer } from '../../start';
import { renewEpochs } from '../../sync/epochs';
import { purgeRecords } from '../../sync/purge';
import { createTestDatabase } from './database';
import { peopleOf, testClock, times } from './people';
import { startSmtp } from './smtp';

/** All of a file's tests call from one address. */
const ONE_NETWORK = { requestsPerNetwork: { points: 100_000, duration: 600 } };

/**
 * Runs the server for the enclosing tests, on a new database and a real SMTP listener. The object is filled in before
 * they start, and has the members of the first of its `instances` as its own.
 */
export function serverForTests({
  instances = 1,
  adapters = standInServices,
  rateLimits = ONE_NETWORK,
  proxies = 0,
  recordQuotaMb = RECORD_QUOTA.megabytes,
} = {}) {
  const world = { clock: testClock(), logged: [], startInstance };

  async function startInstance() {
    const server = await startServer({
      settings: {
        DATABASE_URL: world.database.url,
        HOST: '127.0.0.1',
        PORT: 0,
        TRUSTED_PROXIES: proxies,
        PHOTO_QUOTA_MB: 1,
        RECORD_QUOTA_MB: recordQuotaMb,
      },
      adapters: {
        mailer: smtpMailer(world.smtp.url, 'Tintkeep <hello@tintkeep.test>'),
        now: world.clock.now,
        ...(await adapters()),
      },
      log: createLog({ write: (line) => world.logged.push(JSON.parse(line)) }),
      rateLimits,
    });
    return {
      ...server,
      ...peopleOf(httpBackend(server.url), () => world.smtp.mails),
      createPromoCode: (days) => createPromoCode(server.context.db, { days, expiresAt: null }),
      purgeRecords: () => purgeRecords(server.context.db, world.clock.now()),
      renewEpochs: (accountId) => renewEpochs(server.context.db, accountId),
    };
  }

  before(async () => {
    world.database = await createTestDatabase();
    world.smtp = await startSmtp();
    world.instances = await Promise.all(times(instances, startInstance));
    Object.assign(world, world.instances[0]);
  });

  after(async () => {
    await Promise.all([...(world.instances ?? []), world.smtp].map((running) => running?.stop()));
    await world.database?.drop();
  });

  return world;
}
