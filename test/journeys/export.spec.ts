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
