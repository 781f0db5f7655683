import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { httpBackend } from '@/platform/httpBackend';
import { BackendError } from '@/services/ports/backendApi';
import { memoryPhotos, memorySecrets, openSalon } from '../../support/salon';
import { sqliteDriver } from '../../support/sqlite';

const ALL = { offset: 0, limit: 10_000 };

/** Networks. Each is given a request to send, and the name of the call. */
export const online = (send) => send();
export const offline = () => Promise.reject(new BackendError('unreachable'));
export const losingReplies = (lost) => (send, name) => (name === lost ? send().then(offline) : send());

/** A network on which something else happens once, just before or after a call reaches the server. */
export function around(call, { before = async () => {}, after = async () => {} }) {
  let isDue = true;
  return async (send, name) => {
    if (name !== call || !isDue) return send();
    isDue = false;
    await before();
    return send().finally(after);
  };
}

/** The shipped services on real SQLite and real HTTP, with a network, a clock and a life that the test controls. */
export async function openDevice(world, { url = world.url, newId = randomUUID } = {}) {
  const disk = { driver: sqliteDriver(), secrets: memorySecrets(), photos: memoryPhotos() };
  const inFlight = new Set<Promise<unknown>>();
  let life;

  const device = {
    network: online,
    /** How far this device's clock is ahead of the server's. */
    skew: 0,
    photos: disk.photos,
    synced: async () => assert.deepEqual(await device.sync.now(), { end: 'synced' }),
    /** Waits for requests that a failed round left on their way. */
    quiet: () => Promise.allSettled(inFlight),
    signIn: (account, entry?) => device.account.enter(account.signIn, entry),
    visitsOf: (client) => device.card.page('visits', client.id, ALL),
    earlierVersions: () => device.versions.page(ALL),
    edit: (table, { id, rev }, fields) =>
      device.book.write((writer) => writer.save(table, { id, baseRev: rev, fields })),
    /** The app dies at the first SQL statement or request for which this holds. */
    dieAt: (isFatal) => void (life.isFatal = isFatal),
    async restart() {
      if (life) life.isOver = true;
      await device.quiet();
      if (disk.driver.database.inTransaction) disk.driver.database.exec('rollback');
      Object.assign(device, await launch((life = { isOver: false, isFatal: () => false })));
      return device;
    },
  };

  function launch(own) {
    const mortal = (calls) =>
      Object.fromEntries(
        Object.entries(calls).map(([name, call]) => [
          name,
          async (...args) => {
            own.isOver ||= own.isFatal(name, ...args);
            if (own.isOver) throw new Error('killed');
            return call(...args);
          },
        ])
      );
    function tracked(request) {
      inFlight.add(request);
      return request.finally(() => inFlight.delete(request));
    }
    const overNetwork = ([name, call]) => [
      name,
      (...args) => tracked(device.network(() => call(...args), name, ...args)),
    ];
    const { execute, query } = disk.driver;
    return openSalon({
      ...disk,
      newId,
      driver: { ...disk.driver, ...mortal({ execute, query }) },
      now: () => new Date(world.clock.now().getTime() + device.skew),
      backend: (credentials) =>
        mortal(Object.fromEntries(Object.entries(httpBackend(url)(credentials)).map(overNetwork))),
    });
  }
  return device.restart();
}
