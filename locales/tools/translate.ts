// Writes filled-in worksheets into a folder's catalogues, then prints a worksheet of what is still missing there.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { applyWorksheet, blankWorksheet } from './worksheet';

const [folder, ...worksheets] = process.argv.slice(2);
if (!folder || !existsSync(join(folder, 'en.json'))) {
  console.error('Usage: npx tsx locales/tools/translate.ts <locales | locales/server> [worksheet.json ...]');
  process.exit(1);
}
for (const file of worksheets) applyWorksheet(folder, JSON.parse(readFileSync(file, 'utf8')));
console.log(JSON.stringify(blankWorksheet(folder), null, 2));
