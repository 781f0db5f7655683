import { DAY, MINUTE } from '@/server/test/support/people';
import { letDaysPass } from './account';
import { losingReplies, offline, online } from './device';
import { shownOn } from './oracle';

const oneOf = (items, { pick }) => items[pick % items.length];

async function save({ device, oracle, newId }, { table, ...seen }, isNew = false) {
  const mark = oracle.nextMark();
  const lines = [30, 15].map((amount) => ({ id: newId(), brand: '', shade: mark, amount, unit: 'g' }));
  const fields =
    table === 'clients'
      ? { ownerId: newId(), name: mark }
      : {
          clientId: seen.clientId,
          date: '2027-01-05',
          procedures: [],
          bowls: [{ id: newId(), lines }],
          resultNotes: mark,
        };
  oracle.saved(device, await device.edit(table, seen, fields));
  if (!isNew) oracle.gaveUp(seen);
}

async function edit(step) {
  const record = oneOf(await shownOn(step.device), step);
  if (record) await save(step, record);
}

async function sync({ device, oracle }, network = online) {
  oracle.synced(device);
  device.network = network;
  await device.sync.now();
  await device.quiet();
  device.network = online;
  oracle.synced(device);
}

/** Syncs, and has something happen once while a push is on its way. */
function syncWith(step, meanwhile) {
  let happened;
  return sync(step, (send, name) => (name === 'push' ? (happened ??= meanwhile()).then(send) : send()));
}

/** What can happen next in a history, and how often. `pick` chooses among records, faults and clocks. */
export const STEPS: Record<string, [number, (step) => unknown]> = {
  addClient: [2, (step) => save(step, { table: 'clients', id: step.newId() }, true)],
  addVisit: [
    4,
    async (step) => {
      const client = oneOf(
        (await shownOn(step.device)).filter(({ table }) => table === 'clients'),
        step
      );
      if (client) await save(step, { table: 'visits', id: step.newId(), clientId: client.id }, true);
    },
  ],
  edit: [10, edit],
  openOrSaveEditor: [
    6,
    async (step) => {
      const { device, editors } = step;
      const open = editors.get(device);
      editors.set(device, open ? undefined : oneOf(await shownOn(device), step));
      if (open) await save(step, open);
    },
  ],
  delete: [
    4,
    async (step) => {
      const { device, oracle } = step;
      const shown = await shownOn(device);
      const { table, id, rev } = oneOf(shown, step) ?? {};
      if (!table) return;
      await (table === 'clients' ? device.clients.remove(id) : device.card.remove(table, id, rev));
      for (const record of shown.filter((one) => one.id === id || one.clientId === id)) {
        oracle.gaveUp(record);
        oracle.deleted(record);
      }
    },
  ],
  restoreOrDiscardVersion: [
    2,
    async (step) => {
      const { device, oracle, pick } = step;
      const version = oneOf(await device.earlierVersions(), step);
      if (!version) return;
      if (pick % 3 === 0) return device.versions.discard(version.id).then(() => oracle.gaveUp(version.fields));
      oracle.broughtBack(version.fields);
      await revive(step, version.fields.clientId, (name) => device.versions.restore(version.id, name));
    },
  ],
  keepRecovered: [
    1,
    async (step) => {
      const client = oneOf(await step.device.recovered.list(), step);
      if (client) await revive(step, client.id, (name) => step.device.recovered.keep(client.id, name));
    },
  ],

  sync: [14, sync],
  syncBadly: [
    4,
    (step) => sync(step, oneOf([offline, losingReplies('pull'), losingReplies('push'), losingReplies('push')], step)),
  ],
  editDuringPush: [3, (step) => syncWith(step, () => edit(step))],
  raceAnotherPush: [
    3,
    (step) =>
      syncWith(step, () =>
        sync({
          ...step,
          device: oneOf(
            step.devices.filter((one) => one !== step.device),
            step
          ),
        })
      ),
  ],
  dieDuringSync: [
    5,
    async (step) => {
      let left = step.pick % 40;
      step.device.dieAt(() => left-- === 0);
      await sync(step);
      await step.device.restart();
    },
  ],
  setClockWrong: [2, (step) => (step.device.skew = oneOf([0, MINUTE, -MINUTE, 10 * DAY, -10 * DAY], step))],
  stayOffline45Days: [
    1,
    async ({ world, devices, oracle }) => {
      await oracle.monthPassed(devices);
      await letDaysPass(world, 45, ...devices);
    },
  ],
  lapseOrRenewPro: [2, ({ account, pick }) => account.setPro(pick % 3 > 0)],
  backUpOrRestoreServer: [
    3,
    async ({ account, backups }) => (backups.length > 0 ? backups.pop()() : backups.push(await account.backUp())),
  ],
};

/** Notes a deleted client coming back with an action: as they were or, after the purge, under a new name. */
async function revive({ device, oracle }, clientId, action) {
  const wasLive = !clientId || (await device.clients.find(clientId));
  const name = oracle.nextMark();
  await action(name);
  const client = !wasLive && (await device.clients.find(clientId));
  if (client?.name === name) oracle.saved(device, client);
  else if (client) oracle.broughtBack(client);
}
