import type { Bowl, Stored } from '@/schemas/records';
import type { ExportedTable } from './exportWriter';

const STAMPS = ['createdAt', 'updatedAt'];

/** The columns of each file in the zip. */
export const SHEETS = {
  profile: [
    'id',
    'name',
    'email',
    'country',
    'city',
    'locale',
    'defaultUnit',
    'oxidantScale',
    'currency',
    'allergyTestMonths',
    'updatedAt',
  ],
  clients: ['id', 'name', 'phone', 'email', 'birthDate', 'notes', 'ownerId', ...STAMPS],
  visits: [
    ...['id', 'clientId', 'clientName', 'date', 'procedures'],
    ...['naturalLevel', 'grayPct', 'currentLevel', 'undertone', 'porosity'],
    ...['resultNotes', 'nextTime', 'price', 'currency', ...STAMPS],
  ],
  bowls: ['id', 'visitId', 'clientName', 'date', 'order', 'label', 'minutes', 'note'],
  formulaLines: [
    ...['id', 'parentId', 'parentType', 'bowlId', 'clientName', 'date', 'order'],
    ...['brand', 'shade', 'amount', 'unit', 'developerPct', 'ratio', 'additive'],
  ],
  strandTests: ['id', 'clientId', 'clientName', 'date', 'notes', ...STAMPS],
  strandZones: ['id', 'testId', 'clientName', 'date', 'zone', 'minutes', 'result'],
  planSteps: ['id', 'clientId', 'clientName', 'order', 'text', 'targetDate', 'done', ...STAMPS],
  careAdvice: ['id', 'clientId', 'clientName', 'date', 'product', 'instructions', ...STAMPS],
  allergyTests: ['id', 'clientId', 'clientName', 'date', 'time', 'product', 'result', 'notes', ...STAMPS],
  cautions: ['id', 'clientId', 'clientName', 'kind', 'text', 'date', ...STAMPS],
  entitlements: ['source', 'productId', 'status', 'expiresAt', 'autoRenew', 'lastCheckedAt'],
};

export type Sheet = keyof typeof SHEETS;

/** A row of a file. Each cell comes from the first of the sources that has the column. */
type AddRow = (sheet: Sheet, ...sources: object[]) => void;

function addLines(add: AddRow, { lines }: Bowl, parent: object): void {
  lines.forEach((line, order) => add('formulaLines', line, { order }, parent));
}

/** How a record spreads over the files. */
export const ROWS_OF: { [T in ExportedTable]: (record: Stored<T>, add: AddRow) => void } = {
  clients: (client, add) => add('clients', client),
  visits(visit, add) {
    const { id, date } = visit;
    add('visits', { procedures: visit.procedures.join('; ') }, visit, visit.diagnostic ?? {});
    visit.bowls.forEach((bowl, order) => {
      add('bowls', bowl, { visitId: id, date, order });
      addLines(add, bowl, { parentId: id, parentType: 'visit', bowlId: bowl.id, date });
    });
  },
  strandTests(test, add) {
    const { id, date } = test;
    add('strandTests', test);
    for (const zone of test.zones) {
      add('strandZones', zone, { testId: id, date });
      addLines(add, zone, { parentId: zone.id, parentType: 'strandZone', date });
    }
  },
  planSteps: (step, add) => add('planSteps', step),
  careAdvice: (advice, add) => add('careAdvice', advice),
  allergyTests: (test, add) => add('allergyTests', test),
  cautions: (caution, add) => add('cautions', caution),
};
