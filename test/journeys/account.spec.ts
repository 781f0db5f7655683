import { TEST_LOGINS, TEST_PROMO_CODES } from '@/dev/backend/seeds';
import { expect } from '../support/app';
import { expectAccessible } from '../support/axe';
import { test } from '../support/realServer';

const SAM = { email: 'sam@example.com', password: 'a long password' };
const { free } = TEST_LOGINS;

test.beforeEach(async ({ app }) => {
  await app.addClient('Mira Test');
  await app.press('Back');
  await app.tab('More');
  await app.press('Sign in');
});

async function deleteAccount(app) {
  await app.openFromMore('Delete account');
  await app.see('What will be deleted');
  await app.press('Delete account');
  await app.press('Delete');
}

test('acceptance 12: after deletion, signing in fails and the remote rows are gone', async ({ app, database }) => {
  await app.press('Create account');
  await app.fill({ Email: ' Sam@Example.com', Password: SAM.password });
  await app.press('Create account');
  await expectAccessible(app, 'Check your email');
  await app.typeMailedCode(SAM.email);
  await app.press('Confirm');
  await app.openFromMore('Subscription');
  await app.redeem(TEST_PROMO_CODES.valid);
  await app.see(/^Pro is on until/);
  await app.press('Back');
  await app.press(/^Profile/);
  await app.upload('Choose photo', 'assets/icon.png');

  const [{ id }] = await database.query('select id from accounts where email = $1', [SAM.email]);
  const tablesWithSam = async () =>
    Object.entries(await database.dump()).flatMap(([table, rows]) =>
      [id, SAM.email].some((mark) => JSON.stringify(rows).includes(mark)) ? table : []
    );
  await expect.poll(async () => (await tablesWithSam()).join()).toContain('photos');
  expect((await tablesWithSam()).length).toBeGreaterThanOrEqual(4);

  await app.press('Cancel');
  await deleteAccount(app);
  await app.press('Keep my records');
  await app.see('Mira Test');
  expect(await tablesWithSam()).toEqual([]);
  await app.openFromMore('Sign in');
  await app.signIn(SAM);
  await expectAccessible(app, 'The email or password is wrong.');
});

test('after deletion the device can be wiped, even if the app was closed on the question', async ({ app, page }) => {
  await app.signIn(free);
  await deleteAccount(app);
  await expectAccessible(app, 'Your account is deleted');
  await page.goto('/');
  await app.press('Erase from this device');
  await expectAccessible(app, 'Erase every record on this device?');
  await app.press('Delete');
  await app.see('No clients yet');
  await app.reloadAt('/');
  await expect(app.text('No clients yet')).toBeVisible();
});

test('a mailed code signs in, and another resets the password', async ({ app }) => {
  for (const [way, extra, button] of [
    ['Email me a code', {}, 'Sign in'],
    ['Forgot password?', { 'New password': SAM.password }, 'Set password'],
  ]) {
    await app.fill({ Email: free.email });
    await app.press(way);
    await app.press('Send code');
    await app.fill({ 'Six-digit code': '12', ...extra });
    await app.press(button);
    await expectAccessible(app, /^That code is wrong/);
    await app.typeMailedCode(free.email);
    await app.press(button);
    await app.openFromMore('Sign out');
    await app.press('Sign out', app.find('dialog', 'Sign out?'));
    await app.press('Sign in');
  }
  await app.signIn({ ...free, password: SAM.password });
  await expect(app.find('button', /Mira Test/)).toBeVisible();
});

test('changing the email needs the password, a free address and its code', async ({ app }) => {
  await app.signIn(free);
  await app.openFromMore('Sign-in methods');
  await app.press('Change email');
  for (const [email, password, outcome] of [
    [SAM.email, 'not the one', 'That isn’t your current password.'],
    [TEST_LOGINS.pro.email, free.password, 'This email already has an account.'],
    [SAM.email, free.password, 'Check your email'],
  ]) {
    await app.fill({ 'New email': email, 'Current password': password });
    await app.press('Send code');
    await app.see(outcome);
  }
  await app.typeMailedCode(SAM.email);
  await app.press('Confirm');
  await expect(app.group('Email')).toHaveText(/sam@example.comChange email$/);
});

test('providers are linked and unlinked, but never the last way in', async ({ app }) => {
  await app.press('Continue with Google');
  await app.choose(free.email);
  await app.see(/Sign in by email, then link it/);
  await app.press('Continue with Google');
  await app.choose('google@tintkeep.test');
  await app.openFromMore('Sign-in methods');
  await expect(app.group('Google')).toContainText('your only way to sign in');

  await app.press('Link Apple');
  await app.choose('apple@tintkeep.test');
  await app.press('Unlink Google');
  await expectAccessible(app, 'Stop signing in with Google?');
  await app.press('Unlink');
  await expect(app.group('Apple')).toContainText('your only way to sign in');
  await app.press('Set password');
  await app.fill({ 'New password': SAM.password });
  await app.press('Set password');
  await expect(app.find('button', 'Unlink Apple')).toBeVisible();
});

test('being offline signs nobody out, and a revoked token leads to sign-in with the book intact', async ({
  app,
  page,
  request,
  serverUrl,
}) => {
  await app.signIn(free);
  await app.tab('More');
  const { token } = await (await request.post(`${serverUrl}/auth/login`, { data: free })).json();
  await app.flip('Offline');
  await request.post(`${serverUrl}/auth/password`, {
    headers: { Authorization: `Bearer ${token}` },
    data: { currentPassword: free.password, newPassword: SAM.password },
  });

  await app.reloadAt('/more');
  await app.press('Sign-in methods');
  await app.press('Change password');
  await app.fill({ 'Current password': free.password, 'New password': 'yet another one' });
  await app.press('Set password');
  await app.see(/^Can’t reach the server/);
  await page.goto('/');
  await app.flip('Offline');
  await app.see(/^You were signed out/);
  await app.press('Continue without an account');
  await expect(app.find('button', /Mira Test/)).toBeVisible();
});
