import { expect, test } from '../support/app';
import { expectAccessible } from '../support/axe';

test('an allergy alert test goes from missing to too recent, read and due', async ({ app, page }) => {
  await app.addClient('Mira Test');
  await app.press('No allergy alert test recorded');
  await app.press('New allergy test');
  await app.fill({ Product: 'Majirel 6.1' });
  await expectAccessible(app, 'Pending');
  await app.press('Save');
  await expectAccessible(app, /^Allergy alert test is under 48 hours old/);
  await app.press('No reaction');
  await expect(app.find('button', 'Reaction')).toHaveCount(0);
  await app.see(/^Allergy alert test is under 48 hours old/);

  await app.press('Edit allergy test');
  await page.getByLabel('Date').fill(new Date(Date.now() - 100 * 86_400_000).toISOString().slice(0, 10));
  await app.press('Save');
  await app.see(/^No reaction on/);
  await app.press('Back');
  await app.press('Back');
  await app.tab('More');
  await app.setting('Allergy tests', 'Every 3 months');
  await app.tab('Clients');
  await app.press(/Mira/);
  await app.see(/^Allergy alert test due/);
});

test('a reaction shows on the row, the card and the editor, and blocks nothing', async ({ app }) => {
  await app.loadSampleBook();
  await app.press(/Chloé Durand Reaction/);
  await expectAccessible(app, /^Reaction to Koleston 6\/0 on/);
  await app.press('Repeat');
  await app.see(/^Copied from/);
  await app.press(/^Reaction to Koleston 6\/0 on.*Allergy: PPD/);
  await app.press('New entry');
  await app.choose('Henna');
  await expectAccessible(app, 'Keratin');
  await app.press('Save');
  await expectAccessible(app, 'Allergies and chemical history');
  await app.press('Back');
  await app.see('Henna');
  await app.press('Save');
  await app.see('4 visits · latest today');
});
