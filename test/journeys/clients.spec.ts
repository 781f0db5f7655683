import { expect, test } from '../support/app';
import { expectAccessible } from '../support/axe';

test('acceptance 1: an empty app shows "No clients yet" and both add buttons', async ({ app }) => {
  await app.see('No clients yet');
  await expect(app.find('button', 'New')).toBeVisible();
  await expect(app.find('button', 'From contacts')).toBeVisible();
});

test('acceptance 2: typing "mir" lists only Mira Test', async ({ app }) => {
  for (const name of ['Anna Berg', 'Mira Test', 'Zoë Carter']) {
    await app.addClient(name);
    await app.press('Back');
  }
  const rows = app.find('button', /No visits/);
  await app.search('mir');
  await expect(rows).toHaveText([/Mira Test/]);
  await app.search('nobody');
  await app.see('No clients found');
  await app.press('Clear search');
  await expect(rows).toHaveCount(3);
});

test('acceptance 3: the number picked from a contact with two fills the phone field', async ({ app, page }) => {
  await app.press('From contacts');
  await app.choose('Nora Lindqvist');
  await expect(app.find('dialog', 'Choose a number').getByRole('radio')).toHaveCount(2);
  await expectAccessible(app, 'Choose a number');
  await app.choose(/0182/);
  await expect(app.field('Name')).toHaveValue('Nora Lindqvist');
  await expect(app.field('Phone')).toHaveValue('+1 415 555 0182');
  await app.press('Save');
  await app.see('Last formula');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('acceptance 4: denied contacts get an explanation and a link to settings', async ({ app }) => {
  await app.flip('Deny contacts');
  await app.press('From contacts');
  await expect(app.find('dialog', 'Contacts access is off')).toBeVisible();
  await app.press('Open settings');
  await app.press('From contacts');
  await app.press('Close');
  await app.press('From contacts');
  await app.choose('Priya Raman');
  await expect(app.field('Phone')).toHaveValue('(415) 555-0183');
});

test('a client who was added to the contacts is not offered again', async ({ app, page }) => {
  await app.press('New');
  await app.fill({ Name: 'Mira', Day: '29' });
  await app.find('combobox', 'Month').selectOption('February');
  await app.press('Save');
  await app.press('Add to contacts');
  await app.see('Born Feb 29');
  await app.menu('Client actions', 'Edit client');
  await app.fill({ Name: 'Mira Test' });
  await app.press('Save');
  await expect(app.find('heading', 'Mira Test')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('each mistake shows beside its field, and a likely duplicate blocks nothing', async ({ app, page }) => {
  await app.loadSampleBook();
  await app.press('New');
  await app.fill({ Phone: '12-34', Email: 'zoe@', Day: '31' });
  await app.press('Save');
  await expect(page.getByRole('alert')).toHaveText([
    /marked fields/,
    /client’s name/,
    /5 to 20 digits/,
    /address like/,
    /day and the month/,
  ]);
  await expect(app.field('Phone')).toHaveValue('12-34');
  await expect(app.field('Day')).toHaveAttribute('aria-invalid', 'true');
  await app.fill({ Name: 'Tom Carter', Phone: '415 555 0139', Email: '', Day: '' });
  await expect(page.getByRole('alert')).toHaveText([/already have this client: Zoë Carter/]);
  await expect(app.field('Day')).toHaveAttribute('aria-invalid', 'false');
  await app.press('Save');
  await app.see('Add to device contacts?');
});

test('the sort by last visit is remembered', async ({ app, page }) => {
  await app.loadSampleBook();
  await app.press('Sort by: Name');
  await app.choose('Last visit');
  await page.reload();
  await expect(app.find('button', /555/).nth(1)).toContainText('Hana Sato');
});

test('a long list reads on as it is scrolled, and a search starts from the top', async ({ app }) => {
  await app.press('Dev panel');
  await app.fill({ 'How many': '200', 'Visits each': '1' });
  await app.press('Generate');
  await app.see(/^Ada /);
  await app.scrollTo(/^Ольга /);
  await app.search('a');
  await expect(app.text(/^Ada /).first()).toBeInViewport();
});

test('deleting a client shows what goes with them', async ({ app, page }) => {
  await app.loadSampleBook();
  await app.press(/Elena Koch/);
  await app.menu('Client actions', 'Delete client');
  await app.see(/^This also deletes 6 visits, 1 strand test, 3 plan steps, 1 piece of care advice, 1 allergy test\./);
  const card = page.url();
  await app.press('Cancel');
  await app.menu('Client actions', 'Delete client');
  await app.press('Delete');
  await expect(app.find('button', /Amara Bell/)).toBeVisible();
  await expect(app.find('button', /Elena Koch/)).toBeHidden();

  await page.goto(card);
  await app.see('Client not found');
  await app.press('Go to clients');
  await app.see('Amara Bell');
});

test('the list keeps its place behind a card and behind another tab', async ({ app }) => {
  await app.loadSampleBook();
  await app.scrollTo(/Мира/);
  await app.press(/Мира/);
  await app.press('Back');
  await expect(app.find('button', /Мира/)).toBeInViewport();
  await app.tab('More');
  await app.see('Theme');
  await app.tab('Clients');
  await expect(app.find('button', /Мира/)).toBeInViewport();
  await expect(app.find('button', /Amara Bell/)).not.toBeInViewport();
});
