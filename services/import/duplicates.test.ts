import * as fc from 'fast-check';
import { findDuplicates } from './duplicates';

const added = (list, book = []) => findDuplicates(list, book).flatMap(({ client }) => client ?? []);
const zoe = {
  name: 'Zoë Sample',
  phone: '+44 7700 900101',
  email: 'zoe@example.com',
  birthDate: '1988-03-04',
  notes: '6N',
};

test.each([
  { name: 'ZOE  sample' },
  { phone: '07700 900101' },
  { phone: undefined },
  { email: 'Zoe@Example.com' },
  { birthDate: '--03-04' },
])('%j is the same person', (change) =>
  expect(findDuplicates([{ ...zoe, ...change }], [zoe])).toEqual([{ kind: 'alreadyInBook', existing: zoe }])
);

test.each([
  { name: 'Kit Sample' },
  { phone: '07700 900102' },
  { email: 'z@example.com' },
  { birthDate: '2010-03-04' },
  { notes: '7N' },
])('%j is someone else', (change) => expect(added([zoe, { ...zoe, ...change }])).toHaveLength(2));

test.each([
  ['415-555-0100', '515-555-0100', 2],
  ['20 12 34 56', '+45 20 12 34 56', 1],
  ['8 912 345-67-89', '+7 912 345-67-89', 1],
  ['06 12 34 56 78', '+33 6 12 34 56 78', 1],
])('namesakes with the phones %s and %s make %i', (first, second, count) =>
  expect(added([first, second].map((phone) => ({ name: 'Ada', phone })))).toHaveLength(count)
);

test('a duplicate in the list hands its extra details to the first', () => {
  const list = [
    { name: 'Ada', birthDate: '--03-04' },
    { name: 'ADA', phone: '11111', birthDate: '1988-03-04' },
    { name: 'Ada', phone: '22222' },
  ];
  expect(added(list)).toEqual([{ name: 'Ada', phone: '11111', birthDate: '1988-03-04' }, list[2]]);
  expect(list[0]).toEqual({ name: 'Ada', birthDate: '--03-04' });
});

test('the index agrees with comparing each with each, and a second import adds nobody', () => {
  const maybe = (...values) => fc.constantFrom(undefined, ...values);
  const client = fc.record({
    name: fc.constantFrom('Ada', 'Bo'),
    phone: maybe('11111', '22222'),
    email: maybe('a@b.c', 'd@e.f'),
    birthDate: maybe('1990-01-01', '1991-01-01'),
    notes: maybe('x', 'y'),
  });
  const same = (a, b) => Object.keys(a).every((field) => !a[field] || !b[field] || a[field] === b[field]);
  const property = fc.property(
    fc.array(client, { maxLength: 30, size: 'max' }),
    fc.array(client, { maxLength: 4 }),
    (list, book) => {
      const fresh = added(list, book);
      expect(findDuplicates(list, book).map(({ kind }) => kind === 'alreadyInBook')).toEqual(
        list.map((a) => book.some((b) => same(a, b)))
      );
      expect(fresh.filter((a) => fresh.some((b) => a !== b && same(a, b)))).toEqual([]);
      expect(added(list, [...fresh, ...book])).toEqual([]);
    }
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
