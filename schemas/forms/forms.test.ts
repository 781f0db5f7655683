import { randomUUID } from 'node:crypto';
import { bowl, line } from '@/test/support/salon';
import { readProblem } from '../problem';
import { clientForm, clientToForm } from './clientForm';
import { blankLine } from './mixtureForm';
import { strandTestForm, strandTestToForm } from './strandTestForm';
import { visitForm, visitToForm } from './visitForm';

const context = {
  today: '2027-01-07',
  defaultUnit: 'g',
  oxidantScale: 'pct',
  currency: 'USD',
  decimalMark: ',',
  newId: randomUUID,
  print: { typed: (value) => String(value).replace('.', ','), oxidant: (pct) => `${pct}%` },
};
const problems = ({ error }) =>
  (error?.issues ?? []).map(({ path, message }) => `${path.join('.')} ${readProblem(message).key}`);
const typedLine = (typed) => ({ ...blankLine(randomUUID(), { unit: 'g' }), ...typed });

describe('the client form', () => {
  const read = (typed) => clientForm(context.today).safeParse({ ...clientToForm({ name: 'Zoë' }), ...typed });
  const born = (day, month, year) => ({ birthDate: { day, month, year } });

  test.each([
    [{ name: '  ' }, 'name name'],
    [{ name: 'x'.repeat(101) }, 'name tooLong'],
    [{ phone: '(12) 3-4' }, 'phone phone'],
    [{ phone: '1'.repeat(21) }, 'phone phone'],
    [{ email: 'zoe@' }, 'email email'],
    [born('30', '02', ''), 'birthDate date'],
    [born('29', '02', '1999'), 'birthDate date'],
    [born('', '02', '1990'), 'birthDate dayAndMonth'],
    [born('1', '02', '90'), 'birthDate fullYear'],
    [born('8', '01', '2027'), 'birthDate notBornYet'],
  ])('refuses %j', (typed, problem) => expect(problems(read(typed))[0]).toBe(problem));

  test('keeps names and phones as typed, and a birthday without its year', () => {
    const { data } = read({ phone: '+7 (912) 000-11-22', email: 'мира@почта.рф', ...born('29', '02', '') });
    expect(data).toEqual({ name: 'Zoë', phone: '+7 (912) 000-11-22', email: 'мира@почта.рф', birthDate: '--02-29' });
    expect(clientToForm(data).birthDate).toEqual({ day: '29', month: '02', year: '' });
  });
});

describe('the visit form', () => {
  const blank = visitToForm(context);
  const read = (typed) => visitForm(context).safeParse({ ...blank, ...typed });
  const withLines = (...lines) => ({ bowls: [{ ...blank.bowls[0], lines: lines.map(typedLine) }] });

  test.each([
    [{ amount: '0' }, 'amount amount'],
    [{ amount: '1000,1' }, 'amount amount'],
    [{ amount: '0.0001' }, 'amount decimals'],
    [{ shade: '7/1' }, 'amount amount'],
    [{ brand: 'Blondor' }, 'amount amount'],
    [{ amount: '1', developerPct: '1.4' }, 'developerPct oxidant'],
    [{ amount: '1', developerPct: '20' }, 'developerPct oxidant'],
    [{ amount: '1', ratio: '2' }, 'ratio ratio'],
    [{ amount: '1', ratio: '0:1' }, 'ratio ratio'],
    [{ amount: '1', ratio: '1:1:1' }, 'ratio ratio'],
  ])('refuses the line %j', (typed, problem) =>
    expect(problems(read(withLines(typed)))).toEqual([`bowls.0.lines.0.${problem}`])
  );

  test('allows a date one year ahead and no later', () => {
    expect(problems(read({ date: '2028-01-07' }))).toEqual([]);
    expect(problems(read({ date: '2028-01-08' }))).toEqual(['date tooFarAhead']);
  });

  test('holds gray and minutes to their ranges', () => {
    const typed = {
      diagnostic: { ...blank.diagnostic, grayPct: '101' },
      bowls: [{ ...blank.bowls[0], minutes: '121' }],
    };
    expect(problems(read(typed))).toEqual(['diagnostic.grayPct wholeNumber', 'bowls.0.minutes wholeNumber']);
  });

  test('drops bowls and lines that were left as offered', () => {
    expect(read({}).data.bowls).toEqual([]);
    const { lines } = read(withLines({ brand: 'Igora', shade: '7.10', amount: '1000' }, { brand: 'Igora' })).data
      .bowls[0];
    expect(lines).toMatchObject([{ shade: '7.10', amount: 1000 }]);
  });

  test('gives back a visit that is opened and saved, whatever the settings have become', () => {
    const visit = {
      date: '2026-11-26',
      procedures: ['roots', 'Brow tint, dark'],
      diagnostic: { naturalLevel: 5, grayPct: 0, porosity: 'high' },
      bowls: [
        { ...bowl(line({ amount: 22.5, developerPct: 1.8, ratio: '1:1.5' }), line({ additive: true })), minutes: 0 },
      ],
      price: 0,
      currency: 'EUR',
    };
    const changed = { ...context, oxidantScale: 'vol', defaultUnit: 'oz' };
    expect(visitForm(changed, visit).parse(visitToForm(changed, visit))).toEqual(visit);
  });
});

test('a strand test keeps its three zones when they are empty', () => {
  const { zones } = strandTestForm(context).parse(strandTestToForm(context));
  expect(zones).toMatchObject(['roots', 'mids', 'ends'].map((zone) => ({ zone, lines: [] })));
});
