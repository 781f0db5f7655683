import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from '../support/app';

test('acceptance 9: a free user exports a zip with client and visit files', async ({ app }) => {
  await app.loadSampleBook();
  await app.tab('More');
  await app.press('Export');
  const { name, bytes } = await app.download('Export CSV');
  const files = unzipSync(bytes);
  expect(name).toMatch(/^tintkeep-[\d-]+\.zip$/);
  expect(strFromU8(files['clients.csv'])).toContain('Мира Соколова');
  expect(strFromU8(files['visits.csv'])).toContain('5 g more ash at the temples');
});

test('free use makes no network request, and works with the network gone', async ({ app, page, context, baseURL }) => {
  const requests: string[] = [];
  context.on('request', (request) => requests.push(request.url()));
  page.on('websocket', (socket) => requests.push(socket.url()));
  await page.reload();
  await app.addClient('Mira Test');
  await context.setOffline(true);
  await app.press('New visit');
  await app.fill({ Shade: '7/1', Amount: '30' });
  await app.press('Save');
  await app.press('Back');
  await app.search('mira');
  await app.tab('More');
  await app.press('Export');
  const { visits } = JSON.parse((await app.download('Export JSON')).bytes);

  expect(visits).toMatchObject([{ bowls: [{ lines: [{ shade: '7/1', amount: 30 }] }] }]);
  const ownFiles = new RegExp(`^${baseURL}/($|_expo/|assets/|favicon)`);
  expect(requests.length).toBeGreaterThan(0);
  expect(requests.filter((url) => !ownFiles.test(url))).toEqual([]);
});
