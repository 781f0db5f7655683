import { expect, RATIO, test } from '../support/app';
import { expectAccessible } from '../support/axe';

test.beforeEach(({ app }) => app.loadSampleBook());

/** Counts every tap from here on, wherever it lands. */
async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  return () => page.evaluate('taps');
}
const amounts = (app, bowl) =>
  app.field('Amount', app.group(bowl)).evaluateAll((fields) => fields.map(({ value }) => value));

test('a repeat visit takes three taps, and shows the note for next time', async ({ app, page }) => {
  const taps = await countTaps(page);
  await app.press(/Elena/);
  await app.press('Repeat');
  await app.see('Next time: 5 g more ash at the temples');
  await expect(app.find('checkbox', 'Toning')).toBeChecked();
  await expectAccessible(app, /^Copied from/);
  await app.press('Save');
  await expectAccessible(app, '7 visits · latest today');
  expect(await taps()).toBe(3);
  await expect(app.group('Last formula')).toContainText(/7\/0Koleston30 g7\/1Koleston15 g6%.*9\/16/);
});

test('a new two-bowl visit takes one line of text and four taps', async ({ app, page }) => {
  const taps = await countTaps(page);
  await app.press(/June/);
  await app.press('New visit');
  await app.press('Type it');
  await expect(app.field('Formula as text')).toBeFocused();
  await page.keyboard.type('Roots: 30g 7/0 + 15g 7/1 + 6% 1:1, 35 min. Toner: 30g 9/16 + 1.9% 1:2');
  await expect(app.group('Preview 2')).toContainText('Developer 1:260 g');
  await expectAccessible(app, 'Use formula');
  await app.press('Save');
  await app.see('1 visit · today');
  expect(await taps()).toBe(4);
  await expect(app.group('Roots')).toContainText('35 min7/030 g7/115 g6%Developer 1:145 g');
  await expect(app.group('Toner')).toContainText('9/1630 g1.9%Developer 1:260 g');
});

test('typed text that is unclear is asked about or kept in the note, and never guessed', async ({ app }) => {
  await app.press(/June/);
  await app.press('New visit');
  await app.fill({ Shade: '5N', Amount: '10' });
  await app.press('Type it');
  await app.fill({ 'Formula as text': '7/0 + 7/3 1:2, 20%' });
  await expectAccessible(app, 'Out of range: 20%');
  await expect(app.find('button', 'Use formula')).toBeDisabled();
  await app.press('Shade to shade');
  await app.fill({ 'Total color, g': '50' });
  await app.press('Save');
  await app.see(/^Check the preview/);
  await app.press('Use formula');

  expect([await amounts(app, 'Bowl 1'), await amounts(app, 'Bowl 2')]).toEqual([['10'], ['16.7', '33.3']]);
  await expect(app.field('Oxidant', app.group('Bowl 2')).first()).toHaveValue('');
  await app.press('Save');
  await expect(app.group('Last formula')).toContainText('7/016.7 g7/333.3 g20%');
});

test('a strand test is typed by zone, and becomes a visit', async ({ app }) => {
  await app.press(/June/);
  await app.press('New strand test');
  await app.press('Type it');
  await app.fill({ 'Formula as text': 'Ends: 5g 8N + 3% 1:1, 10 min\nRoots: 5g 6N + 6% 1:1, 30 min' });
  await app.find('checkbox', 'Mid-lengths', app.group('Preview 1')).click();
  await expectAccessible(app, '8N');
  await app.press('Save');
  await expect(app.group('Mid-lengths')).toContainText('10 min8N5 g3%');

  await app.press('Use for a visit');
  await expect(app.field('Used for', app.group('Bowl 2'))).toHaveValue('Mid-lengths, Ends');
  await app.press('Rescale', app.group('Bowl 1'));
  await app.fill({ 'Total color, g': '40' });
  await app.press('Apply');
  await app.press('Save');
  await app.tab('Overview');
  await expect(app.group('Roots')).toContainText('30 min6N40 g6%Developer 1:140 g');
});

test('a bowl is rescaled, and the history says what changed', async ({ app }) => {
  await app.press(/Elena/);
  await app.tab('History');
  await expect(app.page.getByRole('img', { name: /^Level \d on/ })).toHaveCount(6);
  await app.find('button', 'Repeat').first().click();
  await app.press('Rescale', app.group('Bowl 1'));
  await app.press('A quarter more');
  expect(await amounts(app, 'Bowl 1')).toEqual(['37.5', '18.8']);
  await expectAccessible(app, '56.3 g');
  await app.fill({ Minutes: '40' }, app.group('Bowl 1'));
  await app.choose('3%', app.group('Bowl 2'));
  await app.press('Save');
  await expectAccessible(app, 'Changed: Roots 7/0 +7.5 g · 7/1 +3.8 g · +5 min · Toner 1.9% → 3%');
});

test('brands, shades, strengths and ratios are suggested from the book', async ({ app }) => {
  await app.press(/June/);
  await app.press('New visit');
  await app.fill({ Brand: 'sh' });
  await app.press('Shades EQ');
  await expectAccessible(app, '09GI');
  await expect(app.group('Used before')).not.toContainText('7/0');
  await app.press('09GI');
  await expect(app.field('Amount')).toBeFocused();
  await app.choose('2%');
  await app.choose('1:1');
  for (const [name, value] of [
    ['Shade', '09GI'],
    ['Oxidant', '2%'],
    [RATIO, '1:1'],
  ])
    await expect(app.field(name)).toHaveValue(value);
});

test('a reload in the middle of an edit loses nothing, and the draft is offered again', async ({ app, page }) => {
  page.on('dialog', (dialog) => dialog.accept());
  await app.press(/Elena/);
  await app.press('Repeat');
  await app.press('Add line', app.group('Bowl 2'));
  await app.fill({ Shade: '0/68', Amount: '2,' }, app.group('Line 2', app.group('Bowl 2')));
  await app.press('Type it');
  await app.fill({ 'Formula as text': 'Gloss: 20g 10/', 'Result notes': 'Half a thou' });
  await page.waitForTimeout(500);
  await page.reload();
  await expect(app.field('Result notes')).toHaveValue('Half a thou');

  await page.goto('/');
  await expectAccessible(app, 'Unfinished visit');
  await app.press(/^Unfinished visit/);
  await expectAccessible(app, /^Picked up where/);
  expect(await amounts(app, 'Bowl 2')).toEqual(['30', '2,']);
  await expect(app.field('Formula as text')).toHaveValue('Gloss: 20g 10/');
  await app.fill({ 'Formula as text': '' });
  await app.press('Save');
  await app.press(/Elena Koch/);
  await app.see('0/68');
  await expect(app.text('Unfinished visit')).toHaveCount(0);

  await app.press('New strand test');
  await app.fill({ Notes: 'Never mind' });
  await app.press('Cancel');
  await app.press('Discard');
  await app.see('Last formula');
  await expect(app.text('Unfinished strand test')).toHaveCount(0);
});

test('the search finds a shade, a brand or a note, and says which', async ({ app }) => {
  await app.search('9/16');
  await expectAccessible(app, 'Formula: Color Touch 9/16');
  await expect(app.find('button', /Formula:/)).toHaveCount(2);
  await expect(app.find('button', /(Elena|Мира).*Formula: Color Touch 9\/16/)).toHaveCount(2);
  await app.search('mornings');
  await app.see('Note: …golden. Prefers mornings.');
});

test('a formula and care advice are shared as text', async ({ app }) => {
  await app.press(/Elena/);
  expect(
    String((await app.download('Share')).bytes)
      .split('\n\n')
      .slice(1)
  ).toEqual([
    'Roots: 30 g Koleston 7/0 + 15 g 7/1 + 6% 1:1, 35 min',
    'Toner: 30 g Color Touch 9/16 + 1.9% 1:2, 15 min',
  ]);
  await app.tab('Care');
  await app.see('New advice');
  expect(String((await app.download('Share')).bytes)).toMatch(/^Elena Koch · .+\n\nBond repair mask\nTen minutes/);
});

test('typed text can be discarded, and lines that replace a bowl’s leave its time', async ({ app }) => {
  await app.press(/Elena/);
  await app.press('Repeat');
  await app.press('Type it');
  await app.fill({ 'Formula as text': '7/0 + 7/3 1:2' });
  await app.press('Close');
  await app.press('Discard');
  await app.press('Type it');
  await expect(app.field('Formula as text')).toBeEmpty();
  await app.fill({ 'Formula as text': 'Toner: 30g 10/6 + 1.9% 1:2' });
  await app.press('Use formula');
  await expectAccessible(app, 'Replace the lines in Toner?');
  await app.press('Replace');
  await app.press('Save');
  await expect(app.group('Toner', app.group('Last formula'))).toHaveText(/15 min10\/630 g/);
});
