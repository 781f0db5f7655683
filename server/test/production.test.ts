import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { after, before, describe, it } from 'node:test';
import { promisify } from 'node:util';
import { TEST_LOGINS, TEST_PROMO_CODES } from '@/dev/backend/seeds';
import { httpBackend } from '@/platform/httpBackend';
import { appleLikeSigner } from './support/appleCertificates';
import { createTestDatabase } from './support/database';
import { DAY, newProof, peopleOf, refused } from './support/people';
import { startSmtp } from './support/smtp';

const run = promisify(execFile);
const CHECKOUT = path.join(__dirname, '../..');

describe('the production entry points', () => {
  const outside = mkdtempSync(path.join(tmpdir(), 'tintkeep-build-'));
  const WAYS = {
    'built, outside the checkout': (name, ...args) => [
      process.execPath,
      [`${name === 'server' ? 'main' : name}.cjs`, ...args],
      outside,
    ],
    'by npm run': (name, ...args) => ['npm', ['run', '--silent', name, '--', ...args], CHECKOUT],
  };
  const [built] = Object.values(WAYS);
  let database, smtp;

  function commandOf([file, args, cwd], settings) {
    const inherited = Object.fromEntries(
      Object.entries(process.env).filter(([name]) => /^(PATH|HOME|PG.*)$/.test(name))
    );
    const usual = { DATABASE_URL: database.url, PORT: '0', SMTP_URL: smtp.url, MAIL_FROM: 'hello@tintkeep.test' };
    return [file, args, { cwd, env: { ...inherited, ...usual, ...settings }, timeout: 60_000 }];
  }

  async function start(t, way, settings) {
    const child = spawn(...commandOf(way('server'), settings));
    t.after(() => child.kill());
    child.stderr.pipe(process.stderr);
    const lines = [];
    const output = createInterface(child.stdout).on('line', (line) => lines.push(JSON.parse(line)));
    await Promise.race([once(output, 'line'), once(child, 'close')]);
    return { child, lines, ...lines[0] };
  }

  async function complaint(command, settings) {
    const { code, stderr } = await run(...commandOf(command, settings)).catch((error) => error);
    assert.equal(code, 1);
    assert.doesNotMatch(stderr, /^\s+at /m);
    return stderr;
  }

  before(async () => {
    [database, smtp] = [await createTestDatabase(), await startSmtp()];
    await run('npm', ['run', 'build', '-w', 'server', '--', outside], { cwd: CHECKOUT });
  });

  after(async () => {
    await Promise.all([smtp.stop(), database.drop()]);
    rmSync(outside, { recursive: true });
  });

  for (const [how, way] of Object.entries(WAYS)) {
    it(`migrate, serve, mail, make a promo code, renew epochs and stop cleanly, ${how}`, async (t) => {
      const { child, lines, url } = await start(t, way);
      assert.match(url, /^http:\/\/127\.0\.0\.1:/);
      assert.equal((await fetch(`${url}/delete-account`)).status, 200);
      const mira = await peopleOf(httpBackend(url), () => smtp.mails).confirmed();

      const { stdout } = await run(...commandOf(way('promo', '--days', '30'), { SMTP_URL: '' }));
      const { expiresAt, lastCheckedAt } = await mira.redeemPromoCode(stdout.trim().split('\n').at(-1));
      assert.equal(Date.parse(expiresAt) - Date.parse(lastCheckedAt), 30 * DAY);

      const { cursor } = await mira.pull({});
      await run(...commandOf(way('epoch'), { SMTP_URL: '' }));
      await refused(mira.pull({ since: cursor }), 'stale_cursor');

      child.kill('SIGTERM');
      assert.deepEqual(await once(child, 'close'), [0, null]);
      assert.equal(lines.at(-1).msg, 'stopped');
    });
  }

  it('hold nothing of dev/, and grant nothing for a store or provider that is not set up', async (t) => {
    assert.doesNotMatch(readFileSync(path.join(outside, 'main.cjs'), 'utf8'), /\.\.\/dev\/|tintkeep\.test/);
    const phone = peopleOf(httpBackend((await start(t, built)).url)).device();
    await refused(phone.signIn(TEST_LOGINS.pro), 'wrong_credentials');
    await refused(phone.redeemPromoCode(TEST_PROMO_CODES.valid), 'promo_invalid');
    for (const name of ['apple', 'google']) {
      await refused(phone.signInWithProvider(name, newProof(name)), 'not_configured');
      await refused(phone.verifyReceipt({ store: name, receipt: 'anything' }), 'not_configured');
    }
    assert.deepEqual(await phone.getEntitlements(), []);
  });

  // No request is made of this server: its adapters have the real services' addresses.
  it("start with a publisher's full settings", async (t) => {
    const pemOf = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });
    const googleKey = {
      client_email: 'play@tintkeep.test',
      private_key: pemOf(generateKeyPairSync('rsa', { modulusLength: 2048 })),
    };
    writeFileSync(path.join(outside, 'google.json'), JSON.stringify(googleKey));
    writeFileSync(path.join(outside, 'key.p8'), pemOf(generateKeyPairSync('ec', { namedCurve: 'P-256' })));
    writeFileSync(path.join(outside, 'root.cer'), (await appleLikeSigner()).root);
    const { providers, stores } = await start(t, built, {
      GOOGLE_CLIENT_IDS: 'web, ios',
      APPLE_BUNDLE_ID: 'app.tintkeep',
      APPLE_SIGN_IN_TEAM_ID: 'TEAM',
      APPLE_SIGN_IN_KEY_ID: 'KEY',
      APPLE_SIGN_IN_KEY_FILE: 'key.p8',
      PRO_PRODUCT_IDS: 'pro.monthly,pro.yearly',
      APP_STORE_APP_ID: '1234',
      APP_STORE_ISSUER_ID: 'ISSUER',
      APP_STORE_KEY_ID: 'KEY',
      APP_STORE_KEY_FILE: 'key.p8',
      APP_STORE_ROOT_CERT_FILES: 'root.cer',
      GOOGLE_PLAY_PACKAGE: 'app.tintkeep',
      GOOGLE_PLAY_KEY_FILE: 'google.json',
    });
    assert.deepEqual({ providers, stores }, { providers: ['google', 'apple'], stores: ['apple', 'google'] });
  });

  it('name each setting that is missing or bad, and quote none', async () => {
    const missingDatabase = Object.assign(new URL(database.url), { pathname: 'tintkeep_missing' }).href;
    const cases = [
      [{ DATABASE_URL: undefined, SMTP_URL: '', MAIL_FROM: ' ' }, 'DATABASE_URL SMTP_URL MAIL_FROM'],
      [
        { DATABASE_URL: 'mysql://a:hunter2@db', PORT: '70000', SMTP_URL: 'hunter2', MAIL_FROM: 'Tintkeep' },
        'DATABASE_URL PORT SMTP_URL MAIL_FROM',
      ],
      [{ DATABASE_URL: missingDatabase }, 'DATABASE_URL'],
      [{ PORT: new URL(smtp.url).port }, 'HOST'],
      [{ GOOGLE_PLAY_KEY_FILE: 'absent.json' }, 'PRO_PRODUCT_IDS GOOGLE_PLAY_PACKAGE GOOGLE_PLAY_KEY_FILE'],
    ];
    for (const [settings, names] of cases) {
      const said = await complaint(built('server'), settings);
      assert.equal(said.match(/^\S+/gm).join(' '), names);
      assert.doesNotMatch(said, /hunter2|Invalid/);
    }
  });

  it('show how to renew epochs when given an argument', async () => {
    assert.match(await complaint(built('epoch', '--help')), /Usage: epoch/);
  });

  it('give a promo code a deadline on request, and refuse bad arguments', async () => {
    await run(...commandOf(built('promo', '--days', '5', '--redeem-within', '14')));
    const deadline =
      'select round(extract(epoch from expires_at - now()) / 86400)::int as days from promo_codes where days = 5';
    assert.deepEqual(await database.query(deadline), [{ days: 14 }]);
    for (const args of [[], ['--days', '0'], ['--days', '1.5'], ['--weeks', '2']]) {
      assert.match(await complaint(built('promo', ...args)), /--days/);
    }
  });
});
