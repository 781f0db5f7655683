import * as fc from 'fast-check';
import { rankDyes } from '@/helpers/rankDyes';
import { bowl, line, openSalon } from '@/test/support/salon';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

test('a month counts its visits so far, and keeps units and currencies apart', async () => {
  const salon = await openSalon();
  salon.setClock('2026-12-31T23:59');
  const mira = await salon.addClient('Mira');
  salon.setClock('2027-01-08T12:00');
  await salon.addClient('Zoë');
  const lines = [
    line(),
    line({ brand: 'KOLESTON', amount: 0.5 }),
    line({ shade: '7/1' }),
    line({ unit: 'ml' }),
    line({ additive: true }),
  ];
  await salon.addVisit(mira, '2027-01-01', {
    bowls: [bowl(...lines)],
    price: 0.1,
    currency: 'USD',
    procedures: ['consultation'],
  });
  await salon.addVisit(mira, '2027-01-07', { price: 0.2, currency: 'USD' });
  await salon.addVisit(mira, '2027-01-08', { price: 80, currency: 'EUR' });
  for (const date of ['2026-12-31', '2027-01-09']) await salon.addVisit(mira, date, { bowls: [bowl(line())] });

  const report = await salon.analytics.report(JANUARY);
  expect(report).toMatchObject({
    visits: 3,
    consultations: 1,
    newClients: 1,
    takings: [
      { currency: 'EUR', amount: 80 },
      { currency: 'USD', amount: 0.3 },
    ],
  });
  expect(report.bars.map(({ visits }) => visits)).toEqual([2, 1, 0, 0, 0]);
  expect(rankDyes(report.dyes, 'g', 'shade')).toEqual([
    { name: 'Koleston 7/0', amount: 30.5 },
    { name: 'Koleston 7/1', amount: 30 },
  ]);
  expect(rankDyes(report.dyes, 'g', 'brand')).toEqual([{ name: 'Koleston', amount: 60.5 }]);
});

test('after any edits and deletes, the totals are those of the visits that are left', async () => {
  const fields = fc.record({
    date: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-07'),
    procedures: fc.subarray(['consultation', 'roots']),
    price: fc.constantFrom(undefined, 0, 19.99),
    currency: fc.constantFrom('USD', 'EUR'),
    bowls: fc
      .array(fc.constantFrom({ amount: 0.1 }, { shade: 'a\u0000b' }, { unit: 'oz' }), { maxLength: 3 })
      .map((lines) => [bowl(...lines.map(line))]),
  });
  const steps = fc.array(fc.tuple(fc.nat(3), fc.option(fields)), { maxLength: 12 });
  const totalsOf = ({ driver }) => driver.database.prepare('select * from daily_totals order by 1, 2, 3, 4, 5').all();

  await fc.assert(
    fc.asyncProperty(steps, async (history) => {
      const [edited, fresh] = [await openSalon(), await openSalon()];
      const mira = await edited.addClient('Mira');
      for (const [id, visit] of history) {
        await (visit
          ? edited.card.save('visits', { id: `${id}`, fields: { ...visit, clientId: mira.id } })
          : edited.card.remove('visits', `${id}`));
      }
      for (const visit of new Map(history).values()) if (visit) await fresh.add('visits', mira, visit);
      expect(totalsOf(edited)).toEqual(totalsOf(fresh));
      await edited.clients.remove(mira.id);
      expect(totalsOf(edited)).toEqual([]);
    }),
    { seed: 1, numRuns: 60 }
  );
});
