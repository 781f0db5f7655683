import { unzipSync } from 'fflate';
import { TEST_LOGINS } from '@/dev/backend/seeds';
import { expect, test } from '../support/app';
import { expectAccessible } from '../support/axe';
import { portrait, takenSideways } from '../support/portrait';
import { test as withServer } from '../support/realServer';

const BLONDE = { hue: 40, lightness: 62 };
const COPPER = { hue: 15, lightness: 42 };

const thumbnails = (app, kind = 'Before|After|Photo|Strand test') => app.find('button', new RegExp(`^(${kind}), `));
const whole = (app, kind) => app.find('img', new RegExp(`^${kind}, `));
const expectFiles = ({ page }, count) =>
  expect.poll(() => page.evaluate(async () => (await (await caches.open('tintkeep-files')).keys()).length)).toBe(count);

async function add(app, button, ...files) {
  const before = await thumbnails(app).count();
  await app.upload(button, files);
  await expect(thumbnails(app)).toHaveCount(before + files.length);
}

async function startVisit(app) {
  await app.addClient('Mira Test');
  await app.press('New visit');
  await app.fill({ Shade: '7/0', Amount: '30' });
}

async function saveVisitWithPhotos(app) {
  await startVisit(app);
  await add(app, 'Take a before photo', await portrait(app.page));
  await add(app, 'Choose after photos', await portrait(app.page, BLONDE));
  await app.press('Save');
  await app.see('Last formula');
}

test.slow();

for (const [width, height] of [
  [390, 844],
  [320, 568],
]) {
  test(`photos are added to a visit, a strand test and the card, and compared, at ${width} wide`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await saveVisitWithPhotos(app);
    await expect(thumbnails(app)).toHaveCount(2);
    await expectAccessible(app, 'Last formula');
    await app.tab('History');
    await app.press('Edit visit');
    await app.see('Photos');
    await add(app, 'Choose before photos', ...Array(4).fill(await portrait(page)));
    await expectAccessible(app, 'Edit visit');
    await thumbnails(app).first().click();
    await expectAccessible(app, 'Remove photo');
    await app.press('Remove photo');
    await app.press('Save');
    await expectAccessible(app, '+2');
    await expect(thumbnails(app, 'After')).toBeVisible();

    await app.tab('Strand tests');
    await app.press('New strand test');
    await add(app, 'Take a photo', await portrait(page, COPPER));
    await app.press('Save');
    await expect(thumbnails(app, 'Strand test')).toBeVisible();
    await app.tab('Overview');
    await app.press(/^Photos/);
    await expect(thumbnails(app)).toHaveCount(6);
    await add(app, 'Library', await portrait(page, { hue: 330 }));
    await expectAccessible(app, 'Client card');

    await thumbnails(app, 'After').click();
    await expectAccessible(app, 'Compare');
    const widthOf = async (kind) => Math.round((await whole(app, kind).boundingBox()).width);
    await page.mouse.dblclick(width / 2, 200, { delay: 30 });
    await expect.poll(() => widthOf('After')).toBe(width * 3);
    await app.press('Compare');
    const [left, right] = [await whole(app, 'Before').boundingBox(), await whole(app, 'After').boundingBox()];
    expect([left.y, left.x + left.width <= right.x]).toEqual([right.y, true]);
    await app.choose(/^Strand test, /);
    await expect(whole(app, 'Before')).toHaveCount(0);
    await expect(whole(app, 'Strand test')).toBeVisible();
    await app.press('Zoom in');
    for (const kind of ['Strand test', 'After']) await expect.poll(() => widthOf(kind)).toBe(right.width * 2);
    await expectAccessible(app, 'Show one');
  });
}

test('a large photo is kept upright, at 1,600 pixels and without its metadata', async ({ app, page }) => {
  await app.addClient('Mira Test');
  await app.press('Photos');
  await expectAccessible(app, 'No photos yet');
  await add(app, 'Camera', takenSideways(await portrait(page, { width: 2400, height: 1800 }), 'Elm Street'));
  await expect(thumbnails(app).locator('img')).toHaveJSProperty('naturalHeight', 320);
  await thumbnails(app).click();
  await expect(whole(app, 'Photo')).toHaveJSProperty('naturalWidth', 1200);
  await expect(whole(app, 'Photo')).toHaveJSProperty('naturalHeight', 1600);
  await page.goto('/export');
  const { bytes } = await app.download('Export backup');
  expect(['JFIF', 'Exif', 'Elm Street'].filter((text) => bytes.includes(text))).toEqual(['JFIF']);
});

test('a denied camera, an unreadable picture and a full disk leave the visit intact', async ({ app, page }) => {
  await startVisit(app);
  await app.flip('Deny the camera');
  await app.press('Take a before photo');
  await expectAccessible(app, 'Camera access is off');
  await app.press('Not now');
  const good = await portrait(page);
  await app.upload('Choose before photos', [{ ...good, buffer: Buffer.from('no picture') }, good]);
  await app.see(/^A picture couldn’t be read/);
  await app.flip('Disk full');
  await app.upload('Choose after photos', good);
  await app.see(/^A photo couldn’t be saved/);
  await app.flip('Disk full');
  await app.press('Save');
  await app.see('Last formula');
  await app.see(/7\/0/);
  await expect(thumbnails(app)).toHaveCount(1);
  await expectFiles(app, 2);
});

test('a repeat copies no photo, a draft keeps its own, and discarding it removes them', async ({ app, page }) => {
  await saveVisitWithPhotos(app);
  await app.press('Repeat');
  await app.see('Add bowl');
  await expect(thumbnails(app)).toHaveCount(0);
  await add(app, 'Take a before photo', await portrait(page));
  await page.waitForTimeout(500);
  page.on('dialog', (dialog) => dialog.accept());
  await app.reloadAt(/visit\/new/);
  await thumbnails(app).scrollIntoViewIfNeeded();
  await expect(thumbnails(app).locator('img')).toHaveJSProperty('naturalHeight', 320);
  await expectFiles(app, 6);
  await app.press('Cancel');
  await app.press('Discard');
  await expectFiles(app, 4);
});

test('a deleted photo comes back by Undo, or is erased from Recently deleted', async ({ app }) => {
  await saveVisitWithPhotos(app);
  await thumbnails(app, 'Before').click();
  await app.press('Delete photo');
  await app.press('Delete');
  await expect(whole(app, 'After')).toBeVisible();
  await app.press('Undo');
  await app.choose(/^Before, /);
  await app.press('Delete photo');
  await app.press('Delete');
  await app.press('Back');
  await app.press('Recently deleted');
  await expect(whole(app, 'Before')).toBeVisible();
  await expectAccessible(app, 'Erase now');
  await app.press('Erase now');
  await app.press('Erase now');
  await expectFiles(app, 2);
});

test('a backup carries the photos to a new device, and a wrong zip says what it is', async ({ app, tablet }) => {
  await saveVisitWithPhotos(app);
  await app.press('Back');
  await app.openFromMore('Export');
  await expectAccessible(app, 'Backup with photos');
  const backup = await app.download('Export backup');
  expect(Object.keys(unzipSync(backup.bytes))).toHaveLength(3);

  await tablet.page.goto('/import');
  await tablet.upload('Choose a backup', await app.download('Export CSV'));
  await tablet.see(/^This zip holds spreadsheets/);
  await tablet.upload('Choose a backup', { ...backup, bytes: backup.bytes.subarray(0, -500) });
  await tablet.see(/^This backup is cut off/);
  await tablet.upload('Choose a backup', backup);
  await expectAccessible(tablet, '2 photos will be copied to this device');
  await expectFiles(tablet, 0);
  await tablet.press('Restore');
  await tablet.press(/Mira Test/);
  await expect(thumbnails(tablet, 'After').locator('img')).toHaveJSProperty('naturalHeight', 320);
  await thumbnails(tablet, 'Before').click();
  await expect(whole(tablet, 'Before')).toHaveJSProperty('naturalHeight', 800);
});

withServer.describe(() => {
  withServer.use({ expectedErrors: /status of 4\d\d|ERR_INTERNET_DISCONNECTED|ERR_FAILED/ });

  withServer(
    'a photo added offline reaches a second device through a failed first upload',
    async ({ app, tablet, context }) => {
      for (const device of [app, tablet]) {
        await device.openFromMore('Sign in');
        await device.signIn(TEST_LOGINS.pro);
        await device.see('You’re signed in');
        await device.tab('More');
        await device.see('Synced just now');
        await device.tab('Clients');
      }
      await context.setOffline(true);
      await saveVisitWithPhotos(app);
      await app.press('Back');
      await app.openFromMore('Sync');
      await app.see(/2 photos to send/);

      await context.route('**/media/photos/*', (route) => route.abort());
      await context.setOffline(false);
      await expect(tablet.text('Mira Test')).toBeVisible();
      await expectAccessible(app, 'Photos didn’t sync');
      await tablet.press(/Mira Test/);
      await expectAccessible(tablet, 'Waiting');
      await tablet.press(/^After, .*Waiting/);
      await expectAccessible(tablet, /^This photo isn’t on this device yet/);

      await context.unrouteAll();
      await expect(whole(tablet, 'After')).toHaveJSProperty('naturalHeight', 800, { timeout: 70_000 });
      await app.see('Synced just now');
    }
  );
});

withServer.describe(() => {
  withServer.use({ serverSettings: { PHOTO_QUOTA_MB: '0' } });

  withServer('photos that the account has no room for stay on the device, and Sync says so', async ({ app }) => {
    await saveVisitWithPhotos(app);
    await app.press('Back');
    await app.openFromMore('Sign in');
    await app.signIn(TEST_LOGINS.pro);
    await app.openFromMore('Sync');
    await expectAccessible(app, /2 photos are only on this device/);
    await app.see('Photo storage is full');
  });
});
