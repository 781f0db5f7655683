// The walk through the languages has axe check the main screens. These are the states that it does not pass.
import { TEST_LOGINS, TEST_PROMO_CODES } from '@/dev/backend/seeds';
import { test } from '../support/app';
import { expectAccessible } from '../support/axe';

test.slow();

/** Each row is the buttons to press, then a text that shows the state has arrived. */
async function checkEach(app, rows) {
  for (const row of rows) {
    for (const button of row.slice(0, -1)) await app.press(button);
    await expectAccessible(app, row.at(-1));
  }
}

test('axe finds nothing serious in the sheets and questions about clients', async ({ app }) => {
  await app.press('New');
  await app.fill({ Name: 'Mira Test' });
  await checkEach(app, [
    ['Save', 'Add to device contacts?'],
    ['Not now', 'Last formula'],
  ]);
  for (const [tab, text] of [
    ['History', 'No visits yet'],
    ['Strand tests', 'No strand tests yet'],
    ['Plan', 'No plan yet'],
  ]) {
    await app.tab(tab);
    await expectAccessible(app, text);
  }
  await app.flip('Deny contacts');
  await checkEach(app, [
    ['Back', /^Sort by/, 'Last visit'],
    ['Close', 'From contacts', 'Contacts access is off'],
  ]);
  await app.press('Not now');
  await app.search('nobody');
  await expectAccessible(app, 'No clients found');
});

test('axe finds nothing serious as Pro begins and nears its end', async ({ app }) => {
  await app.tab('Analytics');
  await app.redeem(TEST_PROMO_CODES.valid);
  await checkEach(app, [['Pro is on'], ['Not now', 'No visits in this period']]);
  await app.tab('Clients');
  for (let week = 0; week < 4; week++) await app.moveClock('+7 d');
  await expectAccessible(app, 'Export your data before Pro ends');
});

test('axe finds nothing serious in the settings and the account screens', async ({ app }) => {
  await app.tab('More');
  await checkEach(app, [
    [/^Currency/, 'AED'],
    ['Close', /Add your photo/, /^Country/, 'Albania'],
    ['Close', 'Cancel', 'Subscription', 'Tintkeep Pro'],
    ['Back', 'Sign in', 'Create account', 'Have an account? Sign in'],
    ['Have an account? Sign in', 'Forgot password?', 'Send code'],
  ]);
  await app.press('Back to sign-in');
  await app.signIn(TEST_LOGINS.pro);
  await app.openFromMore('Sign-in methods');
  await checkEach(app, [
    ['Change email', 'Your new address'],
    ['Back', 'Back', 'Sign out', 'Sign out?'],
  ]);
});
