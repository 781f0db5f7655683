import { read } from '@/test/fixtures/imports/read';

const HEADER = 'Name,Phone,Paid';
const people = (...names) => names.map((name) => `${name},555-010-0001,5`).join('\n');

/** What becomes of some rows in the middle of a list. */
async function amid(rows) {
  const { clients, skipped } = await read([HEADER, people('Ada', 'Bo'), rows, people('Xi', 'Yan', 'Zoe')].join('\n'));
  return [...clients.slice(2, -3).map(({ name }) => name), ...skipped.map(({ reason }) => `(${reason})`)].join(' ');
}

test.each([
  'INACTIVE CLIENTS',
  '\nInactive clients (12),,\n',
  '*** VIP ***',
  'Old customers 2019:',
  'Clientas antiguas',
  'Stammkunden',
  'Неактивные клиенты',
  '休眠顧客',
  '휴면 고객',
  '2025',
  '=====',
  'Page 1 of 3',
  'Printed 1/8/2027',
  "\nMaria's clients",
])('%j in the middle of a list is a caption', async (rows) => expect(await amid(rows)).toBe('(caption)'));

test.each([
  [`\nDowntown salon\n${HEADER}`, '(caption) (repeatedHeader)'],
  [`Maria's clients\n${HEADER}`, '(caption) (repeatedHeader)'],
  ['\nMOVED AWAY\nClient,Mobile', '(caption) (repeatedHeader)'],
  ['Subtotal', '(totals)'],
  ['Total active clients,2,$10', '(totals)'],
  ['Number of clients,2', '(totals)'],
  ['Suma,,10', '(totals)'],
  [`Cher\n\n${HEADER}`, 'Cher (repeatedHeader)'],
  [`Cher\n${HEADER}`, 'Cher (repeatedHeader)'],
  [`\nCher\n\n${HEADER}`, 'Cher (repeatedHeader)'],
  ['\nINACTIVE\nCher', 'Cher (caption)'],
])('%j in the middle of a list gives %s', async (rows, result) => expect(await amid(rows)).toBe(result));

test.each([
  'Cher',
  'MARIA LOPEZ',
  'Anna VIP',
  'Sarah (inactive)',
  'Eva List',
  'Ben Old',
  'New',
  'My',
  'April',
  'Page',
  'Vipin',
  'Suma',
  'Soma',
  'クリストファー',
  '김민지 고객님',
])('%s is a client with only a name, wherever the row is', async (name) => {
  expect([await amid(name), await amid(`\n${name}`), await amid(`\n${name}\n`)]).toEqual([name, name, name]);
  expect((await read(`${HEADER}\n${people('Ada')}\n\n${name}`)).clients.at(-1)).toEqual({ name });
});
