import { appOn, expect, test } from '../support/app';
import { expectAccessible } from '../support/axe';

test.beforeEach(({ app }) => app.addClient('Mira Test'));

for (const [fault, title] of [
  ['Fail the next start', 'Couldn’t open your records'],
  ['Newer book at the next start', 'Update Tintkeep'],
]) {
  test(`a book that will not open says “${title}”, and opens whole on the next try`, async ({ app, page }) => {
    await app.flip(fault);
    await page.reload();
    await expectAccessible(app, title);
    await app.press('Try again');
    await expect(app.find('heading', 'Mira Test')).toBeVisible();
  });
}

test('a second tab waits for the first to close', async ({ page, context }) => {
  const tab = await context.newPage();
  await tab.goto('/');
  const second = appOn(tab);
  await expectAccessible(second, 'Tintkeep is open in another tab');
  await page.close();
  await second.press('Try again');
  await expect(second.find('button', /Mira Test/)).toBeVisible();
});

test('a wrong link gets a screen with a way back', async ({ app, page }) => {
  const links = {
    [`${page.url()}/visit/gone`]: 'Record not found',
    '/clients/gone/visit/new': 'Client not found',
    '/clients/gone/edit': 'Client not found',
    '/nowhere': 'Page not found',
  };
  for (const [link, title] of Object.entries(links)) {
    await page.goto(link);
    await expectAccessible(app, title);
    await app.press('Go to clients');
    await expect(app.find('button', /Mira Test/)).toBeVisible();
  }
});

test.describe('a crash while rendering', () => {
  test.use({ expectedErrors: /crashed this date field/ });

  test('takes down only its own screen', async ({ app }) => {
    await app.flip('Crash date fields');
    await app.press('New visit');
    await expectAccessible(app, 'Something went wrong');
    await app.press('Go to clients');
    await app.press(/Mira Test/);
    await app.press('New visit');
    await app.see('Something went wrong');
    await app.flip('Crash date fields');
    await app.press('Try again');
    await expect(app.field('Shade')).toBeVisible();
  });
});
