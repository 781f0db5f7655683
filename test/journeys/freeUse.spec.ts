import { expect, test } from '../support/app';

// With a server's address set, any call to the backend would be a request that the browser reports.
test.use({ serverUrl: async ({ baseURL }, run) => run(`${baseURL}/api`) });

test('free use makes no network request, and works with the network gone', async ({ app, page, context, baseURL }) => {
  const requests: string[] = [];
  context.on('request', (request) => requests.push(request.url()));
  page.on('websocket', (socket) => requests.push(socket.url()));
  await app.see('No clients yet');
  await page.reload();
  await app.addClient('Mira Test');
  await context.setOffline(true);
  await app.press('New visit');
  await app.fill({ Shade: '7/1', Amount: '30' });
  await app.press('Save');
  await app.press('Back');
  await app.search('mira');
  await app.tab('Analytics');
  await app.tab('More');
  await app.press('Export');
  const { visits } = JSON.parse((await app.download('Export JSON')).bytes);

  expect(visits).toMatchObject([{ bowls: [{ lines: [{ shade: '7/1', amount: 30 }] }] }]);
  const ownFiles = new RegExp(`^${baseURL}/($|_expo/|assets/|favicon)`);
  expect(requests.length).toBeGreaterThan(0);
  expect(requests.filter((url) => !ownFiles.test(url))).toEqual([]);
});
