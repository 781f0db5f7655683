import { TEST_PROMO_CODES } from '@/dev/backend/seeds';
import { expect, test } from '../support/app';
import { expectAccessible } from '../support/axe';

const BANNER = /^Export your data before Pro ends/;

async function becomePro(app) {
  await app.tab('Analytics');
  await app.redeem(TEST_PROMO_CODES.valid);
  await app.press('Not now');
}

async function setSubscription(app, state) {
  await app.press('Dev panel');
  await app.press(state);
}

test('acceptance 7: a free user who opens Analytics sees the paywall', async ({ app }) => {
  await app.tab('Analytics');
  await app.see('Tintkeep Pro');
  await expect(app.find('button', 'Subscribe')).toBeVisible();
  await expect(app.find('button', 'Month')).toBeHidden();
});

test('acceptance 8: four visits this month count as 4, and the chart lists their brands', async ({ app }) => {
  const brands = ['Koleston', 'Majirel', 'Igora', 'Topchic'];
  await becomePro(app);
  await app.see('No visits in this period');
  await app.tab('Clients');
  await app.addClient('Mira Test');
  for (const [index, Brand] of brands.entries()) {
    await app.press('New visit');
    await app.fill({ Brand, Shade: '7/1', Amount: `${40 - index}` });
    await app.press('Save');
  }
  await app.press('Back');
  await app.tab('Analytics');
  await app.press('Month');
  await expect(app.group('Visits: 4')).toBeVisible();
  await expect(app.find('img', /: 4 visits$/)).toBeVisible();
  const legend = app.group('Top dyes').getByRole('listitem');
  await expect(legend).toHaveText(brands.map((brand, index) => `${brand} 7/1${40 - index} g`));
  await app.press('By brand');
  await expect(legend.first()).toHaveText('Koleston40 g');
});

test('a date range reports any stretch of the book', async ({ app, page }) => {
  await app.loadSampleBook();
  await becomePro(app);
  await app.press(/^Date range/);
  await page.getByLabel('From', { exact: true }).fill('2020-01-01');
  for (const figure of ['Visits: 33', 'New clients: 12', 'Consultations: 11', 'Revenue: $4,180'])
    await expect(app.group(figure)).toBeVisible();
});

test('a bad promo code says what is wrong with it', async ({ app, page }) => {
  await app.tab('Analytics');
  const { used, expired } = TEST_PROMO_CODES;
  for (const [code, reason] of [
    ['ab', /4 to 32/],
    [used, /already been used/],
    ['NOSUCHCODE', /isn’t valid/],
    [expired, /has expired/],
  ]) {
    await app.redeem(code);
    await expect(page.getByRole('alert')).toHaveText(reason);
  }
});

test('subscribing, cancelling, grace, expiry, an offer code and restoring each show their result', async ({ app }) => {
  await app.tab('More');
  await app.press('Subscription');
  await app.press('Restore purchases');
  await app.see(/no subscription to restore/);
  await app.press('Subscribe');
  await app.press('Close');
  await app.see(/weren’t charged/);
  await app.press('Subscribe');
  await app.choose(/^Pay/);
  await app.press('Not now');
  await expectAccessible(app, /^Pro is on, and renews/);
  await app.press('Manage subscription');
  await app.choose('Cancel the subscription');
  await app.see(/^Pro is on until/);
  await setSubscription(app, 'In grace');
  await app.see(/couldn’t take your payment/);
  await setSubscription(app, 'Expired');
  await expectAccessible(app, /^Your Pro has ended/);
  await app.press('Redeem a store offer code');
  await app.choose(/^Redeem/);
  await app.press('Not now');
  await app.press('Restore purchases');
  await expect(app.text('Your subscription is restored')).toBeVisible();
});

test('the export reminder comes a week and a day before the end, and is withdrawn on renewal', async ({
  app,
  page,
}) => {
  const banner = app.find('button', BANNER);
  await setSubscription(app, 'Ends in 5 days');
  await banner.click();
  await app.see('Records only');
  await app.press('Back');
  await app.press('Dismiss reminder');
  for (let day = 0; day < 4; day++) {
    await app.see('No clients yet');
    await expect(banner).toBeHidden();
    await app.moveClock('+1 d');
  }
  await expect(banner).toBeVisible();

  await setSubscription(app, 'Ends in 5 days');
  await app.press('Dev panel');
  await expect(page.getByText(/^Notification on/)).toHaveCount(1);
  await app.press('Renewing');
  await app.press('Dev panel');
  await expect(page.getByText(/Export your data/)).toHaveCount(0);
});

test('offline, Pro is trusted for seven days, and comes back with the connection', async ({ app }) => {
  await becomePro(app);
  await app.flip('Offline');
  await app.moveClock('+1 d');
  await app.see('No visits in this period');
  await app.moveClock('+7 d');
  await expectAccessible(app, /^Pro is paused/);
  await app.flip('Offline');
  await expect(app.text('No visits in this period')).toBeVisible();
});
