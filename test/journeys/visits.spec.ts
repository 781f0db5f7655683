import { expect, RATIO, test } from '../support/app';

const CARD = /clients\/[\w-]{36}(\?|$)/;

test.beforeEach(async ({ app }) => {
  await app.addClient('Mira Test');
  await app.press('New visit');
});

test('acceptance 5: 30 g and 20 g at 1:2 show 50 g of color and 100 g of developer', async ({ app }) => {
  await app.fill({ Amount: '30', [RATIO]: '1:2' });
  await app.press('Add line');
  await app.fill({ Amount: '20' }, app.group('Line 2'));
  await expect(app.field(RATIO, app.group('Line 2'))).toHaveAttribute('placeholder', '1:2');
  for (const total of ['Color: 50 g', 'Developer: 100 g', 'On the scale: 150 g'])
    await expect(app.group(total)).toBeVisible();
});

test('a full visit with two bowls survives a reload, then is edited and deleted', async ({ app, page }) => {
  await page.getByLabel('Date').fill('2026-03-01');
  await app.find('checkbox', 'Toning').click();
  await app.press('More…');
  await app.fill({
    'Other procedure': 'Brow tint',
    'Price, USD': '1,200.5',
    Brand: 'Majirel',
    Shade: '7.10',
    Amount: '22,5',
  });
  await app.fill({ Oxidant: '6', [RATIO]: '1+1,5', 'Used for': 'Regrowth', Minutes: '35' });
  await app.press('Add line');
  const second = app.group('Line 2');
  await app.fill({ Brand: 'Olaplex', Shade: 'No. 1', Amount: '3.75' }, second);
  await app.find('combobox', 'Unit', second).selectOption('ml');
  await app.menu('Options for line 2', 'Mark as additive');
  await app.press('Add bowl');
  await app.fill({ Shade: '09V', Amount: '30' }, app.group('Bowl 2'));
  await app.choose('1.9%', app.group('Bowl 2'));
  await app.choose('1:2', app.group('Bowl 2'));
  await app.choose(/^Current level 7/);
  await app.find('combobox', 'Porosity').selectOption('High');
  await app.fill({ 'Gray, %': '40', 'Result notes': '<b>Even</b>', 'Next time': 'More ash' });
  await app.press('Save');
  await app.see('Next time: More ash');

  await app.reloadAt(CARD);
  await app.tab('History');
  const visit = app.group('Mar 1, 2026');
  await expect(app.group('Regrowth', visit)).toContainText(
    '35 min7.10Majirel22.5 g6%Developer 1:1.533.75 gNo. 1Olaplex (additive)3.75 ml'
  );
  await expect(app.group('Bowl 2', visit)).toContainText('09V30 g1.9%Developer 1:260 g');
  for (const text of ['ToningBrow tint$1,200.50', '7Current40%GrayHighPorosity', '<b>Even</b>'])
    await expect(visit).toContainText(text);

  await app.press('Edit visit');
  await app.press('Remove bowl', app.group('Bowl 1'));
  await app.press('Delete');
  await expect(app.field('Shade')).toHaveValue('09V');
  await app.press('Add line');
  await app.fill({ Shade: '09T', Amount: '10' }, second);
  await app.menu('Options for line 1', 'Remove line');
  await expect(app.field('Shade')).toHaveValue('09T');
  await app.fill({ 'Price, USD': '', 'Gray, %': '' });
  await app.press('Save');
  await expect(app.group('Bowl 1', visit)).toHaveText('BOWL 109T10 g1.9%Developer 1:220 g');
  await expect(visit).not.toContainText(/Majirel|\$|Gray/);

  await app.press('Edit visit');
  await app.press('Delete visit');
  await app.press('Delete');
  await app.see('No visits yet');
});

test('each rule shows beside its field and keeps what was typed', async ({ app, page }) => {
  await page.getByLabel('Date').fill('2099-01-01');
  const typed = { 'Price, USD': 'free', Amount: '1001', Oxidant: '20', [RATIO]: '2', Minutes: '121', 'Gray, %': '101' };
  await app.fill(typed);
  await app.press('Save');
  await expect(page.getByRole('alert')).toHaveText([
    /marked/,
    /a year ahead/,
    /price/,
    /up to 1000/,
    /1.5% to 12%/,
    /like 1:1.5/,
    /0 to 120/,
    /0 to 100/,
  ]);
  for (const [name, value] of Object.entries(typed)) await expect(app.field(name)).toHaveValue(value);
});

test('leaving asks first, but only when something was changed', async ({ app, page }) => {
  await app.press('Cancel');
  await app.press('New visit');
  await app.fill({ Shade: '7/1' });
  await app.press('Cancel');
  await app.press('Keep editing');
  await page.goBack();
  await app.press('Keep editing');
  await expect(app.field('Shade')).toHaveValue('7/1');
  await app.press('Cancel');
  await app.press('Discard');
  await app.see(/^No formula yet/);
});

test('Save pressed twice saves once and leaves once', async ({ app }) => {
  await app.fill({ Amount: '30' });
  await app.find('button', 'Save').evaluate((button) => [button.click(), button.click()]);
  await app.see('1 visit · today');
  await app.tab('History');
  await expect(app.find('button', 'Edit visit')).toHaveCount(1);
});

test('a failed write says so and keeps the form', async ({ app, page }) => {
  await app.fill({ Shade: '7/1', Amount: '30' });
  await app.flip('Disk full');
  await app.press('Save');
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  await app.flip('Disk full');
  await app.press('Save');
  await expect(app.group('Last formula')).toContainText('7/130 g');
  await app.see('1 visit · today');
});

test('a future visit is upcoming until its day has come', async ({ app, page }) => {
  await page.getByLabel('Date').fill(new Date(Date.now() + 4 * 86_400_000).toISOString().slice(0, 10));
  await app.press('Save');
  await app.see(/^Upcoming visit on/);
  await app.see('No visits');
  await page.waitForURL(CARD);
  await app.moveClock('+7 d');
  await expect(app.text(/^1 visit · \d\sdays\sago/)).toBeVisible();
});
