import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import samples from '@/test/fixtures/imports/expected.json';
import { clientsOf, read } from '@/test/fixtures/imports/read';
import { SHEETS } from '../export/csvSheets';
import { csvText } from '../export/csvText';
import { readClients } from './readClients';

const reasons = ({ skipped }) => skipped.map(({ row, reason }) => `${row} ${reason}`);

describe.each(samples)('$file', ({ file, locale, clients }) => {
  const bytes = readFileSync(`test/fixtures/imports/${file}`);

  test('gives its clients', async () => {
    expect(await clientsOf(bytes, locale, { fileName: file })).toEqual(
      clients.map((client) => ({ ...client, notes: client.notes && expect.stringContaining(client.notes) }))
    );
  });

  test('adds nobody the second time', async () => {
    expect(await clientsOf(bytes, locale, { existing: await clientsOf(bytes, locale) })).toEqual([]);
  });
});

test('Outlook: the mobile wins, other people’s phones are notes, and its defaults are left out', async () => {
  const file = [
    "Title,First Name,Middle Name,Last Name,Assistant's Phone,Business Fax,Home Phone,Mobile Phone,Anniversary,Birthday,E-mail Address,E-mail Type,E-mail Display Name,E-mail 2 Address,Gender,Notes,Priority,Private,Sensitivity",
    ',Ada,May,Stone,555-010-0001,555-010-0002,555-010-0003,555-010-0004,0/0/00,3/14/1980,ada@example.com,SMTP,Ada (ada@example.com),a@example.org,Unspecified,Copper,Normal,False,Normal',
    ',Bo,,,,555-010-0005,,,0/0/00,0/0/00,,,,,Unspecified,,Normal,False,Normal',
  ];
  expect(await clientsOf(file.join('\r\n'))).toEqual([
    {
      name: 'Ada May Stone',
      phone: '555-010-0004',
      email: 'ada@example.com',
      birthDate: '1980-03-14',
      notes:
        "Copper\nAssistant's Phone: 555-010-0001\nBusiness Fax: 555-010-0002\nHome Phone: 555-010-0003\nE-mail 2 Address: a@example.org",
    },
    { name: 'Bo', notes: 'Business Fax: 555-010-0005' },
  ]);
});

test.each(['.', ','])('our own export reads back exactly, with the decimal mark %s', async (mark) => {
  const clients = [
    { name: '=1+1', phone: '+44 7700 900101', birthDate: '--02-29', notes: '7.10' },
    { name: "'t Hart", phone: '02079460102', email: 'мира@почта.рф', birthDate: '1990-04-03', notes: '-' },
    { name: '007', notes: '- roots; "cool"\n- ends, 1:2' },
    { name: '@kit', notes: "'7/1" },
  ];
  const stamps = {
    id: 'a1',
    ownerId: 'b2',
    createdAt: '2026-05-01T10:00:00.000Z',
    updatedAt: '2026-05-01T10:00:00.000Z',
  };
  const rows = clients.map((client) => SHEETS.clients.map((column) => ({ ...stamps, ...client })[column]));
  expect(await clientsOf(`\uFEFF${csvText([SHEETS.clients, ...rows], mark)}`)).toEqual(clients);
});

test.each([
  ['tabs', 'Name\tPhone\tNotes\nAda Stone\t555-010-0001\t6N, 20 vol'],
  ['bars', 'Name|Phone|Notes\rAda Stone|555-010-0001|6N, 20 vol'],
  ['colons', 'Name:Phone:Notes\nAda Stone:555-010-0001:6N, 20 vol'],
  ['a sep line', '\uFEFFsep=;\r\nNAME;PHONE;NOTES\r\nAda Stone;555-010-0001;6N, 20 vol\r\n'],
  ['spaces around quotes', 'name, phone, notes\n"Ada Stone" , 555-010-0001, "6N, 20 vol"'],
  ['a title with commas', 'Hue, Salon, 555-010-9999\n\n;Name;Phone;Notes;;\n;;\n;Ada Stone;555-010-0001;6N, 20 vol;;'],
  ['a fence around it', '```csv\nName,Phone,Notes\nAda Stone,555-010-0001,"6N, 20 vol"\n```'],
  ['each line in one cell', '"Name,Phone,Notes"\n"Ada Stone,555-010-0001,""6N, 20 vol"""'],
  ['index letters', 'Name,Phone,Notes\nS,,\nAda Stone,555-010-0001,"6N, 20 vol"'],
  ['no header', 'Ada Stone;555-010-0001;6N, 20 vol'],
  ['a title and no header', 'Client list\nAda,Stone,555-010-0001,"6N, 20 vol"'],
  ['numbered rows', '#,Name,Phone,Notes\n1,Ada Stone,555-010-0001,"6N, 20 vol"'],
])('a list with %s reads like a clean one', async (_, file) => {
  expect(await clientsOf(file)).toEqual([{ name: 'Ada Stone', phone: '555-010-0001', notes: '6N, 20 vol' }]);
});

test('whatever a colorist keeps in other columns goes into the notes', async () => {
  const file =
    "Client,Formula:,Allergies,Address,Last visit,Banned,Notes\nAda,7.10,PPD,1 Elm St,3/4/2026,Yes,'90s look,loose\nBo,,,,,No";
  expect(await clientsOf(file)).toEqual([
    {
      name: 'Ada',
      notes: "'90s look\nFormula: 7.10\nAllergies: PPD\nAddress: 1 Elm St\nLast visit: 3/4/2026\nBanned: Yes\nloose",
    },
    { name: 'Bo' },
  ]);
});

test.each([
  ['030/23125107', { phone: '030/23125107' }],
  ['030/23125107 / 0171/2345678', { phone: '030/23125107', notes: 'Phone: 0171/2345678' }],
  ['+1 (415) 555-0101 or (415) 555-0102', { phone: '+1 (415) 555-0101', notes: 'Phone: (415) 555-0102' }],
  ['4155550101 4155550102', { phone: '4155550101', notes: 'Phone: 4155550102' }],
  ['4.155550108E+09', { phone: '4155550108' }],
  ['4,47701E+11', { notes: 'Phone: 4,47701E+11' }],
  ['4155550108.0', { phone: '4155550108' }],
  ['="07700900101"', { phone: '07700900101' }],
  ['\u202a０９０-１２３４-５６７８\u202c', { phone: '０９０-１２３４-５６７８' }],
  ['123', { notes: 'Phone: 123' }],
  ['ada12345@example.com', { email: 'ada12345@example.com' }],
])('the phone cell %s', async (cell, details) => {
  expect(await clientsOf(`Name\tPhone\nAda\t${cell}`)).toEqual([{ name: 'Ada', ...details }]);
});

test('a bad email or date goes into the notes, and a phone given twice does not', async () => {
  const file = 'Name,Phone,Cell,Email,DOB\nAda,555-010-0001,5550100001,ada1990123 at home,2/30/1990';
  expect(await clientsOf(file)).toEqual([
    { name: 'Ada', phone: '5550100001', notes: 'Email: ada1990123 at home\nDOB: 2/30/1990' },
  ]);
});

test.each([
  [
    'a note that begins with a quotation',
    'Name\tNotes\nAda\t"ash" not "gold"',
    [{ name: 'Ada', notes: '"ash" not "gold"' }],
  ],
  ['a quotation inside a quoted cell', 'Name,Notes\nAda,"6N,""ash"" only"', [{ name: 'Ada', notes: '6N,"ash" only' }]],
  ['one column of names with commas', '"Last name, First name"\n"Stone, Ada"', [{ name: 'Stone, Ada' }]],
  [
    'a form’s questions',
    'Timestamp,Your name,Best phone to reach you,When is your birthday?\n1/2/2026 10:00,Ada,5550100001,4/15/1988',
    [{ name: 'Ada', phone: '5550100001', birthDate: '1988-04-15', notes: 'Timestamp: 1/2/2026 10:00' }],
  ],
  [
    'another date that mentions the birthday',
    'Name,Birthday gift sent\nAda,4/15/2026',
    [{ name: 'Ada', notes: 'Birthday gift sent: 4/15/2026' }],
  ],
  [
    'a wedding day before the birthday',
    'Nombre,Aniversario,Cumpleaños\nAna,22/06/2010,13/04/1985',
    [{ name: 'Ana', birthDate: '1985-04-13', notes: 'Aniversario: 22/06/2010' }],
  ],
  [
    'a birth date in three columns',
    'Name,Birth Month,Birth Day,Birth Year\nAda,4,5,1988\nBo,March,3,\nCy,4,,05',
    [
      { name: 'Ada', birthDate: '1988-04-05' },
      { name: 'Bo', birthDate: '--03-03' },
      { name: 'Cy', notes: 'Birth Month: 4\nBirth Year: 05' },
    ],
  ],
  [
    'one column for any way of contact',
    'Client,Contact\nAda,555-010-0001\nBo,bo@example.com\nCy,@cy',
    [
      { name: 'Ada', phone: '555-010-0001' },
      { name: 'Bo', email: 'bo@example.com' },
      { name: 'Cy', notes: 'Contact: @cy' },
    ],
  ],
  [
    'two lists side by side',
    'Name,Phone,,Name,Phone\nAda,,,Bo,555-010-0002',
    [{ name: 'Ada', notes: 'Name: Bo\nPhone: 555-010-0002' }],
  ],
  ['a remark after the last name', 'Name,Phone\nBo (ref: Ada),', [{ name: 'Bo (ref: Ada)' }]],
])('a sheet with %s', async (_, file, clients) => expect(await clientsOf(file)).toEqual(clients));

test('a header alone is an empty file, and previews as nobody', async () => {
  await expect(read('Name,Phone')).rejects.toMatchObject({ code: 'empty' });
  const { sheet, match } = await read('Name,Phone\nAda');
  expect(readClients({ ...sheet, rows: sheet.rows.slice(0, 1) }, match).clients).toEqual([]);
});

test('text too long for a card is cut, and the rest is kept or reported', async () => {
  const { clients, shortened } = await read(`Name,Notes\n${'A'.repeat(120)},\nBo,${'x'.repeat(9_999)}😀 end`);
  expect(clients[0]).toEqual({ name: 'A'.repeat(100), notes: `Name: ${'A'.repeat(120)}` });
  expect(shortened).toEqual([{ row: 3, name: 'Bo', overflow: '😀 end' }]);
});

test('each skipped row has its number and reason', async () => {
  const result = await read(
    'My clients\n\nName,Phone,Paid\nAda,555-010-0001,\n,555-010-0002,5\nNAME,PHONE,PAID\nada,,\nSuma,555-010-0003\nEva List\nTotal: 3,,5\nPrinted 1/8/2027'
  );
  expect(result.clients.map(({ name }) => name)).toEqual(['Ada', 'Suma', 'Eva List']);
  expect(reasons(result)).toEqual([
    '1 caption',
    '5 noName',
    '6 repeatedHeader',
    '7 duplicate',
    '10 totals',
    '11 caption',
  ]);
  expect(result.skipped[3]).toMatchObject({ sameAsRow: 4, cells: ['ada'] });
});

test('any cells give valid clients, and every row is accounted for', async () => {
  const cell = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string(), fc.stringMatching(/^[\d ./:+@a-]{0,30}$/));
  const rows = fc.array(fc.array(cell, { maxLength: 7 }), { maxLength: 8 });
  const property = fc.asyncProperty(rows, async (written) => {
    const header = ['First name', 'Last name', 'Phone', 'Email', 'Birthday', 'Notes'];
    const { clients, skipped, sheet } = await read(csvText([header, ['Ada'], ...written], '.'));
    expect(clients.length + skipped.length).toBe(sheet.rows.length - 1);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a cell with several allergies becomes one line of the notes', async () => {
  const { clients } = await read('Name,Allergies\nAda,"latex\nammonia"');
  expect(clients).toEqual([{ name: 'Ada', notes: 'Allergies: latex; ammonia' }]);
});
