import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { IMPORT_LIMITS } from '@/constants/import';
import { clientsOf, read } from '@/test/fixtures/imports/read';
import { workbook } from '@/test/fixtures/imports/workbook';

jest.mock('worker_threads', () => ({}));

const zipOf = (name, size = 1) => zipSync({ [name]: new Uint8Array(size) }, { level: 1 });
const compoundFile = () => Buffer.from('d0cf11e0a1b11ae10000', 'hex');

test.each([
  ['notUtf8', 'a.csv', () => Buffer.from('Name\nZoë', 'latin1')],
  ['notUtf8', 'a.txt', () => Buffer.from('\uFEFFName\nМира', 'utf16le')],
  ['notUtf8', 'a.csv', () => Buffer.from('Name\nAda', 'utf16le')],
  ['tooLarge', 'a.csv', () => new Uint8Array(IMPORT_LIMITS.fileBytes + 1)],
  ['unpacksTooLarge', 'a.xlsx', () => zipOf('xl/workbook.xml', IMPORT_LIMITS.unpackedBytes + 1)],
  ['tooManyRows', 'a.csv', () => 'Ada\n'.repeat(IMPORT_LIMITS.rows + 1)],
  ['tooManyRows', 'a.xlsx', () => workbook({ A: Object.assign([['Name']], { 1_000_000: ['x'] }) })],
  ['tooManyColumns', 'a.csv', () => 'x,'.repeat(IMPORT_LIMITS.columns + 1)],
  ['tooManyColumns', 'a.xlsx', () => workbook({ A: [Object.assign(['Name'], { 16_000: 'x' })] })],
  ['oldExcel', 'a.xls', compoundFile],
  ['passwordProtected', 'a.XLSX', compoundFile],
  ['appleNumbers', 'a.numbers', () => zipOf('Index/Document.iwa')],
  ['zipArchive', 'a.zip', () => zipOf('clients.csv')],
  ['otherFormat', 'a.ods', () => zipOf('content.xml')],
  ['otherFormat', 'a.vcf', () => 'BEGIN:VCARD\nFN:Ada\nEND:VCARD'],
  ['otherFormat', 'a.xls', () => '<html><table></table></html>'],
  ['otherFormat', 'a.json', () => '{"format":"tintkeep"}'],
  ['otherFormat', 'a.jpg', () => Buffer.from('ffd8ffe0', 'hex')],
  ['damaged', 'a.xlsx', () => workbook({ A: [['Name'], ['Ada']] }).slice(0, 500)],
  ['empty', 'a.csv', () => ''],
  ['empty', 'a.csv', () => 'Name,Phone\n,\n'],
  ['empty', 'a.xlsx', () => workbook({ A: [] })],
  ['noNameColumn', 'a.csv', () => 'Phone,Email\n555-010-0001,ada@example.com'],
  ['noNameColumn', 'a.csv', () => 'Product,Price\nShampoo,12'],
])('%s: %s', async (code, fileName, file) => {
  await expect(read(file(), 'en-US', { fileName })).rejects.toMatchObject({ name: 'ImportError', code });
});

test.each(['Bo,"6N\nCy,7N', 'Bo,"6N\nCy,"7N"\nDi,8N'])('an unclosed quote names its row: %j', async (rest) => {
  await expect(read(`Name,Notes\n\nAda,5" off\n${rest}`)).rejects.toMatchObject({ code: 'unclosedQuote', row: 4 });
});

test('empty rows and columns do not count towards the limits', async () => {
  expect(await clientsOf(`Name,Phone\nAda${','.repeat(1000)}\n${',\n'.repeat(60_000)}`)).toEqual([{ name: 'Ada' }]);
});

test('a workbook’s cells read as the colorist sees them', async () => {
  const file = workbook({
    A: [
      ['Name', 'Phone', 'Birthday', 'Shade', 'Developer'],
      ['Léa', { value: 612345678, format: '0#" "##" "##" "##" "##' }, { value: 32966, format: 'dd/mm/yyyy' }],
      [
        'Bo',
        { value: 4155550108, format: '[<=9999999]###\\-####;\\(###\\)\\ ###\\-####' },
        { value: 45019, format: '[$-409]d\\-mmm;@' },
      ],
      ['Мира', { value: 9161234567, format: '\\+\\7\\ \\(000\\)\\ 000\\-00\\-00' }, 32966],
      [
        'Cy',
        447700900101,
        { value: 32964, format: 'mmm\\-yy' },
        { value: 7.1, format: '0.00' },
        { value: 0.019, format: '0.0%' },
      ],
      [{ value: 'Di', comment: 'Allergic to PPD & resorcinol' }],
    ],
  });
  expect(await clientsOf(file)).toEqual([
    { name: 'Léa', phone: '0612345678', birthDate: '1990-04-03' },
    { name: 'Bo', phone: '4155550108', birthDate: '--04-03' },
    { name: 'Мира', phone: '+79161234567', birthDate: '1990-04-03' },
    { name: 'Cy', phone: '447700900101', notes: 'Shade: 7.10\nDeveloper: 1.9%\nBirthday: 1990-04' },
    { name: 'Di', notes: 'Allergic to PPD & resorcinol' },
  ]);
});

test('the visible sheet most like a client list is read, and the others are offered', async () => {
  const list = (...names) => [['Name', 'Phone'], ...names.map((name) => [name, '555-010-0001'])];
  const tabs = {
    Stock: [
      ['Name', 'Price'],
      ['6N', 9],
      ['7N', 9],
    ],
    Blank: [],
    Old: list('Bo', 'Cy'),
    Mine: list('Ada'),
  };
  const { sheet, sheets } = await read(workbook(tabs, ['Old']));
  expect(sheet.name).toBe('Mine');
  expect(sheets.map(({ name }) => name)).toEqual(['Stock', 'Old', 'Mine']);
});

test('a sheet that is a chart is passed over', async () => {
  const parts = unzipSync(workbook({ Chart: [], Mine: [['Name'], ['Ada']] }));
  const links = 'xl/_rels/workbook.xml.rels';
  parts[links] = strToU8(strFromU8(parts[links]).replace('/worksheet"', '/chartsheet"'));
  expect(await clientsOf(zipSync(parts))).toEqual([{ name: 'Ada' }]);
});

test('a large workbook is read without a Worker', async () => {
  const rows = Array.from({ length: 8000 }, (_, index) => [`Zoë & Мира ${index}`, 4155550000 + index]);
  expect(await clientsOf(workbook({ A: [['Name', 'Phone'], ...rows] }))).toEqual(
    rows.map(([name, phone]) => ({ name, phone: String(phone) }))
  );
});
