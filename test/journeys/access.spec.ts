import { AxeBuilder } from '@axe-core/playwright';
import { TEST_LOGINS } from '@/dev/backend/seeds';
import { expect, test } from '../support/app';

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious on the main screens in ${colorScheme}`, async ({ app, page }) => {
    async function check(text) {
      await app.see(text);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect.soft(serious.map(({ id, nodes }) => `${text}: ${id} ${nodes[0].html}`)).toEqual([]);
    }
    await page.emulateMedia({ colorScheme });
    await check('No clients yet');
    await app.press('New');
    await app.press('Save');
    await check('Enter the client’s name.');
    await app.press('Cancel');
    await app.loadSampleBook();
    await check('Elena Koch');
    await app.press(/Elena/);
    await check('Last formula');
    await app.tab('Plan');
    await check('Bond treatment');
    await app.tab('History');
    await check('Toning');
    await app.press('New visit');
    await check('Bowl 1');
    await page.goto('/analytics');
    await check('Tintkeep Pro');
    await page.goto('/sign-in');
    await check('Welcome to Tintkeep');
    await app.signIn(TEST_LOGINS.pro);
    await app.tab('Analytics');
    await app.reloadAt('/analytics');
    await app.press('Earlier');
    await check('Top dyes');
    await page.goto('/account');
    await check('Change password');
    await page.goto('/more');
    await check('Language');
    await app.press(/^Theme/);
    await check('Light');
  });
}
