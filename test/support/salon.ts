import { randomUUID } from 'node:crypto';
import { LANGUAGES } from '@/locales';
import { openServices } from '@/services';
import { sqliteDriver } from './sqlite';

export const line = (fields = {}) => ({
  id: randomUUID(),
  brand: 'Koleston',
  shade: '7/0',
  amount: 30,
  unit: 'g',
  ...fields,
});
export const bowl = (...lines) => ({ id: randomUUID(), lines });

export function memorySecrets() {
  const kept = new Map();
  return {
    get: async (name) => kept.get(name) ?? null,
    set: async (name, value) => void kept.set(name, value),
    remove: async (name) => void kept.delete(name),
  };
}

export function memoryPhotos() {
  const files = new Map();
  return {
    files,
    keep: async (bytes, path = `photos/${randomUUID()}.jpg`) => files.set(path, bytes) && path,
    read: async (path) => files.get(path),
    shrink: async (path) => files.get(path).slice(0, 4),
    list: async (folder) => [...files.keys()].filter((path) => path.startsWith(`${folder}/`)),
    remove: async (path) => void files.delete(path),
  };
}

export function fileOf(content, name = 'file') {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name,
    size: bytes.length,
    bytes: async () => bytes,
    slice: async (at, length) => bytes.slice(at, at + length),
  };
}

export const newClock = () => ({ now: new Date('2027-01-07T12:00') });

/** The shipped services on real SQLite, with a clock that the test moves. It starts on 7 January 2027. */
export async function openSalon({
  driver = sqliteDriver(),
  clock = newClock(),
  photos = memoryPhotos(),
  ...overrides
} = {}) {
  const shared: Record<string, Buffer> = {};
  const services = await openServices({
    openDatabase: async () => driver,
    now: () => clock.now,
    newId: randomUUID,
    locale: () => ({ languageTags: ['en-US'], region: 'US' }),
    providers: {},
    secrets: memorySecrets(),
    photos,
    outbox: {
      clear: () => Object.keys(shared).forEach((name) => delete shared[name]),
      create(name) {
        const parts = [];
        return {
          write: (bytes) => parts.push(Buffer.from(bytes)),
          share: async () => void (shared[name] = Buffer.concat(parts)),
        };
      },
    },
    ...overrides,
  });

  return {
    ...services,
    driver,
    photos,
    shared,
    setClock: (localTime) => void (clock.now = new Date(localTime)),
    row: (id) => driver.database.prepare('select * from records where id = ?').get(id),
    addClient: async (name, fields = {}) =>
      (await services.clients.save({ id: randomUUID(), fields: { name, ...fields } })).client,
    add: (table, client, fields) =>
      services.card.save(table, { id: randomUUID(), fields: { clientId: client.id, ...fields } }),
    addVisit(client, date, fields = {}) {
      return this.add('visits', client, { date, procedures: [], bowls: [], ...fields });
    },
    async exportJson() {
      await services.exports.share('json');
      return shared[`tintkeep-${services.book.today()}.json`];
    },
    async restoreFrom(bytes, options?) {
      const backup = await services.restore.open(fileOf(bytes));
      await services.restore.restore(backup, options).finally(services.restore.close);
      return backup;
    },
    async names(request = {}) {
      const defaults = { search: '', sort: 'name', alphabet: LANGUAGES['en-US'].alphabet, offset: 0, limit: 100 };
      return (await services.clientList.page({ ...defaults, ...request })).map((client) => client.name);
    },
  };
}
