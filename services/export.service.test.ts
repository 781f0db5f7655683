import * as fc from 'fast-check';
import { unzipSync } from 'fflate';
import { parse } from 'papaparse';
import { addPeople } from '@/dev/book/addPeople';
import { generatePeople } from '@/dev/book/generatePeople';
import { bowl, line, openSalon } from '@/test/support/salon';
import { csvText } from './export/csvText';

let salon;
beforeEach(async () => {
  salon = await openSalon();
});

async function exportJson() {
  await salon.exports.share('json');
  return JSON.parse(salon.shared['tintkeep-2027-01-07.json']);
}

async function exportCsv() {
  await salon.exports.share('csv');
  const files = Object.entries(unzipSync(salon.shared['tintkeep-2027-01-07.zip']));
  return Object.fromEntries(files.map(([name, bytes]) => [name.replace('.csv', ''), Buffer.from(bytes).toString()]));
}
const rowsOf = (text, delimiter = ',') => parse(text, { header: true, skipEmptyLines: true, delimiter }).data;

test('an empty book exports a list or a file for every entity', async () => {
  expect(await exportJson()).toMatchObject({
    format: 'tintkeep',
    version: 1,
    clients: [],
    visits: [],
    strandTests: [],
    planSteps: [],
    careAdvice: [],
  });
  const files = await exportCsv();
  expect(Object.keys(files).join()).toBe(
    'profile,clients,visits,bowls,formulaLines,strandTests,strandZones,planSteps,careAdvice,allergyTests,cautions,entitlements'
  );
  for (const text of Object.values(files)) expect(text).toMatch(/^\uFEFF\w+,/);
});

test('JSON holds each record whole with its stamp, and nothing deleted or particular to the device', async () => {
  const mira = await salon.addClient('Мира');
  await salon.clients.save({ id: mira.id, fields: {} }, 'contact-7');
  const visit = await salon.addVisit(mira, '2027-01-07', { bowls: [bowl(line())] });
  await salon.clients.remove((await salon.addClient('Gone')).id);
  await salon.profile.save({ name: 'Sam' });
  const { clients, visits, profile } = await exportJson();
  expect({ clients, visits }).toEqual({ clients: [mira], visits: [visit] });
  expect(profile).toMatchObject({ name: 'Sam', currency: 'USD', rev: expect.any(String) });
});

test('a book of several pages is exported whole, with progress', async () => {
  await addPeople(salon.book, generatePeople({ clients: 250, visitsEach: 10, seed: 2 }));
  const { visits } = await exportJson();
  expect(new Set(visits.map(({ id }) => id)).size).toBe(2500);
  expect(rowsOf((await exportCsv()).bowls)).toHaveLength(visits.flatMap(({ bowls }) => bowls).length);
  const onProgress = jest.fn();
  await salon.exports.share('json', onProgress);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('lines name their visit and bowl, or their zone', async () => {
  const mira = await salon.addClient('美咲');
  const visit = await salon.addVisit(mira, '2027-01-07', {
    bowls: [bowl(line(), line({ shade: '6N' }))],
    diagnostic: { grayPct: 0 },
  });
  const zones = ['roots', 'mids', 'ends'].map((zone) => ({ ...(zone === 'ends' ? bowl(line()) : bowl()), zone }));
  await salon.add('strandTests', mira, { date: '2027-01-06', zones });
  const files = await exportCsv();
  expect(rowsOf(files.visits)).toMatchObject([{ clientName: '美咲', grayPct: '0', price: '' }]);
  expect(rowsOf(files.strandZones).map(({ zone }) => zone)).toEqual(['roots', 'mids', 'ends']);
  expect(rowsOf(files.formulaLines)).toMatchObject([
    { parentType: 'visit', parentId: visit.id, bowlId: visit.bowls[0].id, order: '0' },
    { shade: '6N', order: '1', clientName: '美咲', date: '2027-01-07' },
    { parentType: 'strandZone', parentId: zones[2].id, bowlId: '', order: '0' },
  ]);
});

test('in Russian, cells are split by semicolons and decimals take a comma', async () => {
  await salon.profile.save({ locale: 'ru' });
  await salon.addVisit(await salon.addClient('Мира'), '2027-01-07', {
    bowls: [bowl(line({ amount: 22.5, brand: 'a;b' }))],
  });
  expect(rowsOf((await exportCsv()).formulaLines, ';')).toMatchObject([{ amount: '22,5', brand: 'a;b' }]);
});

test.each(['json', 'csv'])('a %s file whose end could not be written is not shared', async (format) => {
  const share = jest.fn();
  const write = (bytes) => {
    if (Buffer.from(bytes).includes('careAdvice')) throw new Error('no space left');
  };
  salon = await openSalon({ outbox: { create: () => ({ write, share }) } });
  await expect(salon.exports.share(format)).rejects.toThrow('no space left');
  expect(share).not.toHaveBeenCalled();
});

describe('a cell', () => {
  const cellOf = (text) => parse(csvText([[text, 'x']], '.'), { delimiter: ',', newline: '\r\n' }).data[0][0];

  test.each([
    '=1+1',
    '+1 415 555 0100',
    '-2',
    '@SUM(A1)',
    ' =A1',
    '\n=A1\nmore',
    '＝A1',
    '7/1',
    '7.10',
    '09',
    '5-65',
    '1:1.5',
    '4155550100',
    '9A',
  ])('that a spreadsheet would run or convert is marked as text: %j', (text) => expect(cellOf(text)).toBe(`'${text}`));

  test.each(['Zoë', '6N', '09V', '7', '(415) 555-0134', 'a "quote", and\na line'])(
    'is otherwise left alone: %j',
    (text) => expect(cellOf(text)).toBe(text)
  );

  test('always reads back once its one mark is taken off', () => {
    const text = fc.string({ unit: fc.constantFrom(...`=+-@'",;\t\r\n a1я`) });
    fc.assert(
      fc.property(text, (typed) => {
        expect(cellOf(typed)).not.toMatch(/^\s*[=+\-@]/);
        expect(cellOf(typed).replace(/^'/, '')).toBe(typed);
      }),
      { seed: 1, numRuns: 1000 }
    );
  });
});
