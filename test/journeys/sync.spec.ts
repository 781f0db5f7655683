import { randomUUID } from 'node:crypto';
import { TEST_LOGINS } from '@/dev/backend/seeds';
import { expect } from '../support/app';
import { expectAccessible } from '../support/axe';
import { test } from '../support/realServer';

test.use({ expectedErrors: /status of 4\d\d|ERR_INTERNET_DISCONNECTED/ });
test.slow();

async function signIn(...devices) {
  for (const device of devices) {
    await device.openFromMore('Sign in');
    await device.signIn(TEST_LOGINS.pro);
    await device.see('You’re signed in');
    await synced(device);
  }
}

async function synced(device) {
  await device.tab('More');
  await device.see('Synced just now');
  await device.tab('Clients');
}

async function shareMira(app, tablet) {
  await app.addClient('Mira Test');
  await app.press('New visit');
  await app.fill({ Shade: '7/0', Amount: '30' });
  await app.press('Save');
  await app.press('Back');
  await signIn(app, tablet);
  for (const device of [app, tablet]) await device.press(/Mira Test/);
}

test('acceptance 10: a client added in airplane mode reaches a second device', async ({ app, tablet, context }) => {
  await signIn(app, tablet);
  await context.setOffline(true);
  await app.addClient('Mira Test');
  await app.press('Back');
  await app.openFromMore('Sync');
  await app.see('Offline');
  await expectAccessible(app, /^1 change waiting/);
  await tablet.see('No clients yet');

  await context.setOffline(false);
  await expect(tablet.text('Mira Test')).toBeVisible();
  await expectAccessible(app, 'Synced just now');
});

test('of two edits to one visit the later shows, and the other can be restored', async ({ app, tablet }) => {
  await shareMira(app, tablet);
  for (const [device, Shade] of [
    [app, '8/1'],
    [tablet, '6/7'],
  ]) {
    await device.tab('History');
    await device.press('Edit visit');
    await device.fill({ Shade });
  }
  await tablet.press('Save');
  await tablet.see('6/7');
  await app.press('Save');
  await tablet.see('8/1');

  await tablet.tab('Overview');
  await tablet.press(/^Earlier versions/);
  await expectAccessible(tablet, '6/7');
  await tablet.press('Restore this version');
  await app.see('6/7');
});

test('a client who is deleted while another device adds a visit is recovered', async ({ app, tablet }) => {
  await shareMira(app, tablet);
  await tablet.press('New visit');
  await tablet.fill({ Shade: '9/16', Amount: '20' });
  await app.menu('Client actions', 'Delete client');
  await app.press('Delete');
  await app.see('No clients yet');
  await tablet.press('Save');

  await expectAccessible(app, '1 recovered client');
  await app.press(/^1 recovered client/);
  await expectAccessible(app, '9/16');
  await app.press('Keep');
  await tablet.see('9/16');
});

test('the status says when sync is off, paused or has set a record aside', async ({
  app,
  database,
  request,
  serverUrl,
}) => {
  await app.openFromMore('Sync');
  await expectAccessible(app, 'Sign in to sync');
  await app.press('Sign in');
  await app.signIn(TEST_LOGINS.pro);
  await app.see('Synced just now');
  await app.find('switch', 'Sync this device').click();
  await app.see('Sync is off');
  await app.reloadAt('/sync');
  await app.see('Sync is off');

  const { token } = await (await request.post(`${serverUrl}/auth/login`, { data: TEST_LOGINS.pro })).json();
  const broken = { table: 'visits', id: randomUUID(), updatedAt: new Date(), rev: randomUUID(), data: { bowls: 1 } };
  await request.post(`${serverUrl}/sync/push`, {
    data: { records: [broken] },
    headers: { Authorization: `Bearer ${token}` },
  });
  await app.find('switch', 'Sync this device').click();
  await expectAccessible(app, 'Needs attention');
  await app.press(/^Set aside/);
  await expectAccessible(app, /this version can’t read/);
  await app.press('Dismiss');
  await app.press('Back');
  await app.see('Synced just now');

  await database.query(`update entitlements set expires_at = now() - interval '1 day'`);
  await app.press('Sync now');
  await expectAccessible(app, 'Paused: Pro ended');
});

test('a first sync shows its progress, and the clients that have arrived can be opened', async ({ app, tablet }) => {
  await app.press('Dev panel');
  await app.fill({ 'How many': '200', 'Visits each': '10' });
  await app.press('Generate');
  await expect(app.page.getByRole('dialog')).toBeHidden({ timeout: 60_000 });
  await signIn(app);

  let resume;
  const held = new Promise((resolve) => (resume = resolve));
  await tablet.page.route(/sync\/pull\?since/, (route) => held.then(() => route.continue()));
  await tablet.openFromMore('Sign in');
  await tablet.signIn(TEST_LOGINS.pro);
  await expectAccessible(tablet, /^Receiving 1,000 of 2,\d{3}$/);
  await tablet.find('button', /555-0/).first().click();
  await tablet.see('Last formula');
  resume();
  await tablet.see(/^10 visits/);
  await tablet.press('Back');
  await synced(tablet);
});

test('signing in to another account asks what becomes of the book', async ({ app }) => {
  await signIn(app);
  await app.addClient('Mira Test');
  await app.press('Back');
  await app.openFromMore('Sign out');
  await app.press('Sign out');
  await app.press('Sign in');
  await app.signIn(TEST_LOGINS.free);
  await expectAccessible(app, 'These records belong to another account');
  await app.press('Cancel');

  await app.press('Sign in');
  expect(String((await app.download('Export and start empty')).bytes)).toContain('Mira Test');
  await app.press('Erase from this device');
  await app.tab('Clients');
  await app.see('No clients yet');
});
