import { randomUUID } from 'node:crypto';
import { countBy } from '@/helpers/countBy';
import { bowl, line, openSalon } from '@/test/support/salon';

let salon, mira;
const addStep = (text) => salon.plan.save({ id: randomUUID(), fields: { clientId: mira.id, text } });

beforeEach(async () => {
  salon = await openSalon();
  mira = await salon.addClient('Mira');
});

test('neither a haircut nor an upcoming visit hides the last formula or diagnostic', async () => {
  await salon.addVisit(mira, '2026-09-01', { diagnostic: { currentLevel: 7 }, nextTime: 'Long done' });
  await salon.addVisit(mira, '2026-10-01', { bowls: [bowl(line())], nextTime: 'More ash' });
  await salon.addVisit(mira, '2026-12-01', { bowls: [bowl()], diagnostic: {}, nextTime: 'Shorter fringe' });
  await salon.addVisit(mira, '2027-02-01', { bowls: [bowl(line())], diagnostic: { currentLevel: 9 } });
  await salon.clients.save({ id: mira.id, fields: { name: 'Mira S.' } });
  expect(await salon.clients.overview(mira.id)).toMatchObject({
    visitCount: 3,
    lastVisit: '2026-12-01',
    nextVisit: '2027-02-01',
    level: 7,
    formulaVisit: { date: '2026-10-01' },
    diagnosticVisit: { date: '2026-09-01' },
    nextTimeNotes: ['Shorter fringe', 'More ash'],
  });
});

test('of two visits on one day the later is the last, until it is deleted', async () => {
  const first = await salon.addVisit(mira, '2027-01-07', { bowls: [bowl(line())] });
  salon.setClock('2027-01-07T15:00');
  const second = await salon.addVisit(mira, '2027-01-07', { bowls: [bowl(line())] });
  expect((await salon.clients.overview(mira.id)).formulaVisit).toEqual(second);
  await salon.card.remove('visits', second.id);
  expect((await salon.clients.overview(mira.id)).formulaVisit).toEqual(first);
});

test('deleting a client deletes what was counted, and nobody else’s records', async () => {
  const zoe = await salon.addClient('Zoë');
  for (const client of [mira, mira, zoe]) await salon.addVisit(client, '2027-01-01');
  await addStep('Lift');
  expect(countBy(await salon.clients.contents(mira.id), 'table')).toEqual({ clients: 1, visits: 2, planSteps: 1 });

  await salon.clients.remove(mira.id);
  expect(await salon.clients.overview(mira.id)).toBeUndefined();
  expect(await salon.clients.contents(mira.id)).toEqual([]);
  expect(await salon.names()).toEqual(['Zoë']);
  expect(await salon.clients.contents(zoe.id)).toHaveLength(2);
});

test('plan steps keep their place and their tick through moves and edits', async () => {
  const [a, b, c] = [await addStep('A'), await addStep('B'), await addStep('C')];
  await salon.plan.move(c, -1);
  await salon.plan.move(a, -1);
  await salon.plan.setDone(c.id, true);
  await salon.plan.save({ id: c.id, fields: { clientId: mira.id, text: 'C2' } });
  expect(await salon.plan.steps(mira.id)).toMatchObject([a, { text: 'C2', done: true }, { id: b.id }]);
  expect((await salon.clients.overview(mira.id)).openSteps.map(({ text }) => text)).toEqual(['A', 'B']);
});

test('a contact link stays on the device, and does not restamp the client', async () => {
  const addressBook = { requestAccess: async () => true, add: jest.fn(async () => 'contact-7') };
  salon = await openSalon({ addressBook });
  const zoe = await salon.addClient('Zoë', { phone: '555 0100', notes: 'Private' });
  await salon.contacts.addClient(zoe);
  expect(addressBook.add).toHaveBeenCalledWith({ name: 'Zoë', phone: '555 0100' });
  expect(await salon.clients.save({ id: zoe.id, fields: {} })).toEqual({ client: zoe, isLinked: true });
});
