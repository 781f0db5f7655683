import { expect, test } from '../support/app';
import { expectAccessible } from '../support/axe';

const SHEET = {
  name: 'my clients.csv',
  bytes: 'My clients\n\nWho;Mobile;Born;Colour\nZoë Carter;555 0101;03/04/1990;7/1\n;555 0102;;\nМира;12;05/06/85;\n',
};

test('a sheet is matched, corrected, imported once and undone', async ({ app }) => {
  await app.press('Import clients or a backup');
  await expectAccessible(app, 'Clients from a spreadsheet');
  await app.upload('Choose a file', SHEET);
  await app.press(/^Who/);
  await app.choose('Full name');
  await app.see('Born Mar 4, 1990');
  await app.press(/^Date order/);
  await app.choose('Day first');
  await expectAccessible(app, 'Row 5 · Has no name');
  await app.see('Born Apr 3, 1990');
  await app.press('Import 2 clients');
  await expectAccessible(app, '2 clients imported');
  await app.press('Go to clients');
  await app.press(/Zoë/);
  await app.see('Colour: 7/1');
  await app.press('Back');

  await app.openFromMore('Import');
  await app.press('Undo the import');
  await app.press('Delete');
  await app.see('2 clients deleted');
  await app.press('Back');
  await app.tab('Clients');
  await app.see('No clients yet');
});

test('a workbook imported twice adds nobody, and a file that cannot be read says why', async ({ app }) => {
  await app.openFromMore('Import');
  await app.upload('Choose a file', { name: 'old.csv', bytes: Buffer.from('Name\nZoë', 'latin1') });
  await expectAccessible(app, /^This file isn’t in UTF-8/);
  await app.upload('Choose a backup', SHEET);
  await app.see(/^This isn’t a Tintkeep backup/);

  await app.upload('Choose a file', 'test/fixtures/imports/vagaro.xlsx');
  await expectAccessible(app, 'vagaro.xlsx');
  await app.press(/^Import \d clients/);
  await app.upload('Choose a file', 'test/fixtures/imports/vagaro.xlsx');
  await app.see('There is nobody new in this file.');
});

test('a backup fills a new phone, and brings back what was deleted since', async ({ app, tablet }) => {
  await app.loadSampleBook();
  await app.openFromMore('Export');
  const backup = await app.download('Export JSON');

  await tablet.press('Import clients or a backup');
  await tablet.upload('Choose a backup', backup);
  await tablet.see(/^12 clients, 33 visits/);
  await tablet.press('Restore');
  await tablet.press(/Elena/);
  await tablet.menu('Client actions', 'Delete client');
  await tablet.press('Delete');
  await tablet.openFromMore('Import');
  await tablet.upload('Choose a backup', backup);
  await tablet.find('switch', /^Bring back what was deleted/).click();
  await expectAccessible(tablet, 'Already here');
  await tablet.press('Restore');
  await tablet.press(/Elena Koch \(/);
  await tablet.see(/^6 visits/);
});

test('a delete is undone at once or later, or erased', async ({ app }) => {
  await app.loadSampleBook();
  await app.scrollTo(/Zoë/);
  await app.press(/Zoë/);
  await app.tab('History');
  await app.press('Edit visit');
  await app.press('Delete visit');
  await app.press('Delete');
  await app.press('Undo');
  await app.see(/^1 visit/);

  for (const button of ['Bring back', 'Erase now']) {
    await app.menu('Client actions', 'Delete client');
    await app.press('Delete');
    await app.openFromMore('Recently deleted');
    await expectAccessible(app, 'Deleted along with it: 1 visit, 1 piece of care advice');
    await app.press(button);
    if (button === 'Erase now') break;
    await app.press('Back');
    await app.tab('Clients');
    await app.press(/Zoë Carter \(/);
    await app.see(/^1 visit/);
  }
  await app.press('Erase now');
  await app.see('Nothing was deleted lately');
});

test('two cards of one person are merged', async ({ app }) => {
  await app.loadSampleBook();
  await app.addClient('Elena K', { Phone: '555 0100' });
  await app.menu('Client actions', 'Merge cards');
  await app.search('elena');
  await expectAccessible(app, 'Choose the other card of Elena K.');
  await app.press(/Elena Koch/);
  await app.press('Merge');
  await app.see(/^6 visits/);
  await expect(app.group('Details')).toContainText(
    /555 0100.*elena@example.com.*Name: Elena Koch\sPhone: \(415\) 555-0108/s
  );
});

test('a month without a backup brings a reminder, which can be dismissed', async ({ app, page }) => {
  await app.loadSampleBook();
  await app.see('Elena Koch');
  await page.clock.setFixedTime(Date.now() + 31 * 86_400_000);
  await page.reload();
  await expectAccessible(app, 'Time for a backup');
  await app.press('Dismiss reminder');
  await expect(app.text('Time for a backup')).toHaveCount(0);
});

test('the lock keeps the book out of sight until the owner is there', async ({ app, page }) => {
  let isOwner = true;
  page.on('dialog', (dialog) => (isOwner ? dialog.accept() : dialog.dismiss()));
  await app.loadSampleBook();
  await app.openFromMore('App lock');
  await app.see('On');
  isOwner = false;
  await page.goto('/');
  await expectAccessible(app, 'Tintkeep is locked');
  await expect(app.find('button', /Elena/)).toHaveCount(0);
  isOwner = true;
  await app.press('Unlock');
  await app.press(/Elena/);
  await app.see('Last formula');
});
