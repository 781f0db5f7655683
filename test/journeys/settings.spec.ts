import { LANGUAGES } from '@/locales';
import { expect, test } from '../support/app';

test('acceptance 11: the theme follows Dark, then System, at once', async ({ app, page }) => {
  const title = app.find('heading', 'More');
  const [onLight, onDark] = ['rgb(15, 23, 42)', 'rgb(248, 250, 252)'];
  await app.tab('More');
  await app.setting('Theme', 'Dark');
  await expect(title).toHaveCSS('color', onDark);
  await app.reloadAt('/more');
  await expect(title).toHaveCSS('color', onDark);
  await app.setting('Theme', 'System');
  await expect(title).toHaveCSS('color', onLight);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', onDark);
});

test('Russian changes words, plurals, numbers and units, and is remembered', async ({ app }) => {
  await app.loadSampleBook();
  await app.tab('More');
  await app.setting('Language', 'Русский');
  await app.tab('Клиенты');
  await app.reloadAt('/');
  await expect(app.find('button', /555/).first()).toContainText('Мира');
  await app.press(/Elena/);
  await app.see('6 визитов · 6 недель назад');
  await expect(app.group('Toner')).toContainText('1,9%Оксид 1:260 г');
});

test('each language is listed in its own name, takes effect at once, and changes no record', async ({ app, page }) => {
  async function exportedRecords() {
    await app.press(/^Export/);
    const { exportedAt, profile, ...records } = JSON.parse((await app.download('Export JSON')).bytes);
    await app.press('Back');
    return records;
  }
  await app.loadSampleBook();
  await app.tab('More');
  const before = await exportedRecords();
  await page.setViewportSize({ width: 320, height: 568 });
  let setting = 'Language';
  for (const { name, catalogue } of [...Object.values(LANGUAGES), LANGUAGES['en-US']]) {
    await app.press(new RegExp(`^${setting}`));
    await app.choose(name);
    await expect(app.find('tab', catalogue().clients.title)).toBeVisible();
    setting = catalogue().settings.language;
  }
  expect(before.visits).not.toHaveLength(0);
  expect(await exportedRecords()).toEqual(before);
});

test.describe('on a Turkish device', () => {
  test.use({ locale: 'tr-TR' });

  test('the two kinds of i, the percent sign and the lira are Turkish', async ({ app }) => {
    for (const name of ['ipek', 'Zeynep', 'Çağla', 'Işıl', 'Cemre']) {
      await app.press('Yeni');
      await app.fill({ 'Ad soyad': name });
      await app.press('Kaydet');
      await app.press('Şimdi değil');
      await app.press('Geri');
    }
    // The list moves its rows on screen and not in the document, so their order is read from a fresh one.
    await app.reloadAt('/');
    await expect(app.find('button', /Ziyaret yok/)).toContainText(['Cemre', 'Çağla', 'IIşıl', 'İipek', 'Zeynep']);
    await app.press(/ipek/);
    await app.press('Yeni ziyaret');
    await app.fill({ 'Kullanım yeri': 'Dip', Ton: '7.1', Miktar: '22,5', 'Ücret, TRY': '1.250' });
    await app.choose('%6');
    await app.choose('1:2');
    await app.press('Kaydet');
    await expect(app.group('Dip')).toHaveText('DİP7.122,5 g%6Oksidan 1:245 g');
    await app.tab('Geçmiş');
    await app.see('₺1.250');
  });
});

test('the unit, oxidant scale and currency apply to new visits, and rewrite no old one', async ({ app }) => {
  await app.loadSampleBook();
  await app.tab('More');
  await app.setting('Units', 'Ounces');
  await app.setting('Oxidant', 'Volume');
  await app.press(/^Currency/);
  await app.search('euro');
  await app.choose(/^EUR/);
  await app.tab('Clients');
  await app.press(/Elena/);
  await expect(app.group('Roots')).toContainText('20 volDeveloper 1:145 g');

  await app.press('New visit');
  await app.fill({ Oxidant: '30', Amount: '1.5', 'Price, EUR': '80' });
  await expect(app.field('Oxidant')).toHaveValue('30 vol');
  await app.press('Save');
  await app.tab('History');
  for (const text of ['1.5 oz', '€80', '$120']) await app.see(text);
});

test('the profile keeps its details, and its photo is picked, changed and removed', async ({ app }) => {
  const photo = app.find('img', 'Profile photo').last();
  await app.tab('More');
  await app.press(/Profile/);
  await app.fill({ Name: 'Sam Rivera', Email: 'sam@example.com', City: 'Porto' });
  await app.upload('Choose photo', 'assets/icon.png');
  await expect(photo).toHaveJSProperty('naturalWidth', 512);
  await app.upload('Change photo', { name: 'broken.png', mimeType: 'image/png', buffer: Buffer.from('no picture') });
  await app.see(/^That picture couldn’t be used/);
  await app.upload('Change photo', 'assets/favicon.png');
  await expect(photo).toHaveJSProperty('naturalWidth', 96);
  await app.press('Country');
  await app.search('portu');
  await app.choose('Portugal');
  await app.press('Save');
  await app.see('Porto, Portugal');

  await app.reloadAt('/more');
  await app.press(/Sam Rivera/);
  await expect(app.field('Email')).toHaveValue('sam@example.com');
  await app.press('Remove photo');
  await app.press('Delete');
  await expect(app.find('button', 'Choose photo')).toBeVisible();
});
