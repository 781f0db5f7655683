import { TEST_PROMO_CODES } from '@/dev/backend/seeds';
import { expect, test } from '../support/app';

const [LOS_ANGELES, AUCKLAND] = ['America/Los_Angeles', 'Pacific/Auckland'];

// It is 1 March in the salon, and another day in Greenwich.
for (const [home, now, away] of [
  [LOS_ANGELES, '2027-03-01T23:30-08:00', AUCKLAND],
  [AUCKLAND, '2027-03-01T00:30+13:00', LOS_ANGELES],
]) {
  test(`a visit saved on the 1st in ${home} keeps its day and month, there and in ${away}`, async ({ app, page }) => {
    const tools = await page.context().newCDPSession(page);
    async function launchIn(timezoneId, time) {
      await tools.send('Emulation.setTimezoneOverride', { timezoneId });
      await page.clock.setSystemTime(new Date(time));
      await page.goto('/');
      expect(await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone)).toBe(timezoneId);
    }
    async function expectFirstOfMarch() {
      await app.tab('Clients');
      await app.press(/Mira Test Mar 1$/);
      await app.tab('History');
      await app.see('Mar 1, 2027');
      await app.press('Back');
      await app.tab('Analytics');
      await expect(app.find('img', 'Mar 1 – Mar 7, 2027: 1 visit')).toBeVisible();
      await app.press('Earlier');
      await app.see('Feb 1 – Feb 28, 2027');
      await app.see('No visits in this period');
    }

    await app.see('No clients yet');
    await launchIn(home, now);
    await app.addClient('Mira Test');
    await app.press('New visit');
    await app.fill({ Shade: '7/1', Amount: '30' });
    await app.press('Save');
    await app.press('Back');
    await app.tab('Analytics');
    await app.redeem(TEST_PROMO_CODES.valid);
    await app.press('Not now');
    await expectFirstOfMarch();

    await launchIn(away, '2027-03-03T12:00Z');
    await expectFirstOfMarch();
  });
}
