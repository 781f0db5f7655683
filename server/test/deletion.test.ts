import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { standInReceipt } from '@/dev/backend/standInStore';
import { newEmail, newProof, otherThan, PNG, refused } from './support/people';
import { record } from './support/records';
import { serverForTests } from './support/server';

describe('deleting an account', () => {
  const world = serverForTests();

  /** All tables but the two that name no account: spent promo codes, and counters that expire by themselves. */
  async function accountRows() {
    const tables = Object.entries(await world.database.dump());
    return Object.fromEntries(tables.filter(([name]) => !['promo_codes', 'rate_limits'].includes(name)));
  }

  async function withEverything() {
    const user = await world.confirmed();
    await user.link('apple', newProof('apple'));
    await user.putPhoto(PNG);
    await user.redeemPromoCode(await world.createPromoCode(30));
    await user.verifyReceipt(standInReceipt({ id: user.userId, expiresAt: world.clock.inDays(30) }));
    await user.push([record({ id: 'in-every-account' })]);
    await world.mailedCode(user.email, 'reset');
    return user;
  }

  async function page(form, query = '') {
    const response = await fetch(
      `${world.url}/delete-account${query}`,
      form && { method: 'POST', body: new URLSearchParams(form) }
    );
    assert.match(response.headers.get('content-type'), /text\/html/);
    return { status: response.status, html: await response.text() };
  }

  it("removes its rows from every table, and nobody else's", async () => {
    await withEverything();
    const others = await accountRows();
    const mira = await withEverything();
    for (const [table, rows] of Object.entries(await accountRows()))
      assert.ok(rows.length > others[table].length, table);

    await mira.deleteAccount();
    assert.deepEqual(await accountRows(), others);
    const everything = JSON.stringify(await world.database.dump());
    assert.ok(!everything.includes(mira.userId) && !everything.includes(mira.email));
  });

  it('removes nothing if it cannot remove everything', async (t) => {
    const mira = await withEverything();
    await world.database.query('create table obstacle (id uuid references accounts, note text)');
    t.after(() => world.database.query('drop table obstacle'));
    await world.database.query('insert into obstacle values ($1)', [mira.userId]);
    const rows = await accountRows();
    await refused(mira.deleteAccount(), 'server_error');
    assert.deepEqual(await accountRows(), rows);
  });

  it('works on the web page, with the code that the page mailed and no other', async () => {
    const others = await accountRows();
    const { email, getAccount } = await withEverything();
    assert.equal((await page({ email, code: world.codeFor(email) })).status, 403);

    assert.match((await page({ email: ` ${email.toUpperCase()}` })).html, /name="code"/);
    assert.equal(world.smtp.mails[0].subject, 'Delete your Tintkeep account');
    const code = world.codeFor(email);
    assert.match((await page({ email, code: otherThan(code) })).html, /name="code".*That code is wrong/s);
    await getAccount();

    assert.match((await page({ email, code })).html, /Your account has been deleted/);
    assert.deepEqual(await accountRows(), others);
  });

  it('on the page leaves nothing of an unconfirmed account whose Pro no install holds', async () => {
    const others = await accountRows();
    const { email, credentials, redeemPromoCode } = await world.signedUp();
    credentials.installSecret = undefined;
    await redeemPromoCode(await world.createPromoCode(30));
    await page({ email });
    await page({ email, code: world.codeFor(email) });
    assert.deepEqual(await accountRows(), others);
  });

  it('on the page does not tell whether an address has an account', async () => {
    const shown = async (email) => (await page({ email })).html.replaceAll(email, '');
    assert.equal(await shown((await world.signedUp()).email), await shown(newEmail()));
  });

  it("has the page and its mail in the reader's language", async () => {
    const byHeader = await fetch(`${world.url}/delete-account`, { headers: { 'Accept-Language': 'kk, ru;q=0.8' } });
    assert.match(await byHeader.text(), /<html lang="ru">.*Удаление аккаунта/s);
    assert.match((await page(undefined, '?lang="><b>')).html, /<html lang="en">/);
    await page({ email: (await world.signedUp()).email }, '?lang=ru');
    assert.equal(world.smtp.mails[0].subject, 'Удаление аккаунта Tintkeep');
  });

  it('keeps what was typed into the page as text', async () => {
    const { status, html } = await page({ email: '"><script>alert(1)</script>' });
    assert.equal(status, 400);
    assert.match(html, /value="&quot;&gt;&lt;script&gt;.*Enter an email address/s);
    assert.doesNotMatch(html, /<script/);
    assert.equal((await page({ email: 'x'.repeat(100_000) })).status, 413);
    assert.equal((await page('email=a&email=b')).status, 400);
  });
});
