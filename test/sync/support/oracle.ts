import assert from 'node:assert/strict';

const fieldsOf = ({ name, resultNotes, bowls }) => ({ name, resultNotes, bowls });

/** Every save writes a mark of its own as the client's name or the visit's notes. */
export const markOf = (fields) => fields.name ?? fields.resultNotes;

/** The records that the screens of a device show: clients, their visits, and the visits of recovered clients. */
export async function shownOn(device) {
  const listed = await device.clientList.page({ search: '', sort: 'name', alphabet: '', offset: 0, limit: 1000 });
  const shown = [];
  for (const { id } of listed) shown.push({ table: 'clients', ...(await device.clients.find(id)) });
  for (const client of [...listed, ...(await device.recovered.list())]) {
    for (const visit of await device.visitsOf(client)) shown.push({ table: 'visits', ...visit });
  }
  return shown;
}

/** Knows what each user saw and saved, and nothing of stamps, revs or cursors. */
export function createOracle() {
  const saves = new Map();
  const deletedIds = new Set();

  return {
    nextMark: () => `v${saves.size}`,
    saved: (device, record) => saves.set(markOf(record), { device, id: record.id, fields: fieldsOf(record) }),
    /** A user had this version in front of them, and overwrote, deleted or discarded it. */
    gaveUp: (fields) => void (saves.get(markOf(fields)).isGivenUp = true),
    deleted: (record) => deletedIds.add(record.id),
    broughtBack: (fields) => void (saves.get(markOf(fields)).isBroughtBack = true),
    synced(device) {
      for (const save of saves.values()) if (save.device === device) save.mayHaveLeft = true;
    },

    /** Earlier versions of a deleted record go with it. Work that is still only on its own device may not. */
    async monthPassed(devices) {
      for (const device of devices) {
        const shown = (await shownOn(device)).map(markOf);
        for (const [mark, save] of saves) {
          if (save.device === device && deletedIds.has(save.id) && (save.mayHaveLeft || !shown.includes(mark))) {
            save.mayBePurged = true;
          }
        }
      }
    },

    async check(devices) {
      const views = [];
      for (const device of devices) {
        const versions = (await device.earlierVersions()).map(({ fields }) => fields);
        const { waiting, setAside } = await device.sync.ledger();
        assert.deepEqual([waiting, setAside], [0, 0], 'nothing waits');
        views.push({
          live: await shownOn(device),
          restorable: versions.filter((fields) => !saves.get(markOf(fields)).mayBePurged),
        });
        assert.deepEqual(views.at(-1), views[0], 'devices end equal');
      }

      const [{ live, restorable }] = views;
      for (const fields of [...live, ...restorable]) {
        assert.deepEqual(fieldsOf(fields), saves.get(markOf(fields)).fields, 'each formula is one that somebody mixed');
      }
      for (const [mark, { isGivenUp, isBroughtBack, mayBePurged }] of saves) {
        const [isLive, isRestorable] = [live, restorable].map((list) => list.map(markOf).includes(mark));
        assert.ok(isLive || isRestorable || isGivenUp || mayBePurged, `${mark} was lost`);
        assert.ok(!isLive || !isGivenUp || isBroughtBack, `${mark} came back by itself`);
      }
    },
  };
}
