import { expect, test } from '../support/app';

test.beforeEach(({ app }) => app.addClient('Mira Test'));

test('acceptance 6: a strand test is created, edited and deleted', async ({ app }) => {
  await app.tab('Strand tests');
  await app.press('New strand test');
  await app.fill({ Result: 'Pale yellow' }, app.group('Roots'));
  await app.press('Save');
  await app.press('Edit strand test');
  await app.fill({ Result: 'Still orange' }, app.group('Ends'));
  await app.press('Save');

  await expect(app.find('button', 'Edit strand test')).toHaveCount(1);
  await expect(app.group(/^(Roots|Mid-lengths|Ends)$/)).toHaveText([
    'ROOTSPale yellow',
    'MID-LENGTHS—',
    'ENDSStill orange',
  ]);

  await app.press('Edit strand test');
  await app.press('Delete strand test');
  await app.press('Delete');
  await app.see('No strand tests yet');
});

test('a zone takes over the mixture of the one above, and a new test is shown once saved', async ({ app }) => {
  await app.press('New strand test');
  await app.fill({ Shade: '9/16', Amount: '5' }, app.group('Roots'));
  await app.press('Same as above');
  await app.fill({ Minutes: '20' }, app.group('Mid-lengths'));
  await app.press('Save');
  await expect(app.group('Mid-lengths')).toContainText('20 min9/165 g');
  await app.press('Back');
  await expect(app.find('heading', 'Clients')).toBeVisible();
});

test('plan steps are dated, reordered, ticked off, edited and deleted', async ({ app, page }) => {
  await app.tab('Plan');
  for (const text of ['Remove', 'Lift', 'Tone']) {
    await app.press('New step');
    await app.fill({ 'What to do': text });
    if (text === 'Lift') await page.getByLabel('Target date').fill('2020-02-18');
    await app.press('Save');
  }
  const steps = app.find('button', /^(Remove|Lift|Tone)/);
  await app.press('Move up: Tone');
  await expect(steps).toHaveText(['Remove', 'Tone', 'LiftWas due Feb 18, 2020']);
  await app.find('checkbox', 'Remove').click();
  await app.press(/^Lift/);
  await app.press('Clear date');
  await app.press('Save');
  await app.press('Tone');
  await app.press('Delete step');
  await app.press('Delete');
  await expect(app.find('checkbox', 'Remove')).toBeChecked();
  await app.tab('Overview');
  await expect(steps).toHaveText(['Lift']);
});

test('care advice is added, edited, shown on the overview and deleted', async ({ app }) => {
  await app.tab('Care');
  await app.press('New advice');
  await app.fill({ Product: 'Violet shampoo' });
  await app.press('Save');
  await app.see('This can’t be empty.');
  await app.fill({ Instructions: 'Daily' });
  await app.press('Save');
  await app.press('Edit advice');
  await app.fill({ Instructions: 'Weekly' });
  await app.press('Save');
  await app.tab('Overview');
  await expect(app.group('Home care')).toContainText('Violet shampooWeekly');
  await app.tab('Care');
  await app.press('Edit advice');
  await app.press('Delete advice');
  await app.press('Delete');
  await app.see('No care advice yet');
});
