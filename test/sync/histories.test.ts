import { randomInt } from 'node:crypto';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { SYNC_LIMITS } from '@/constants/sync';
import { serverForTests } from '@/server/test/support/server';
import { openAccount, signedInDevice, syncInTurn } from './support/account';
import { createOracle } from './support/oracle';
import { STEPS } from './support/steps';

const numRuns = Number(process.env.HISTORIES ?? 30);
const seed = Number(process.env.SEED ?? (process.env.HISTORIES ? randomInt(2 ** 31) : 1));

const step = fc.record({
  kind: fc.constantFrom(...Object.entries(STEPS).flatMap(([kind, [weight]]) => Array(weight).fill(kind))),
  on: fc.nat(2),
  pick: fc.nat(1199),
  afterMs: fc.constantFrom(0, 0, 1, 60_000),
});
const history = fc.record({ steps: fc.array(step, { minLength: 10, maxLength: 90, size: 'max' }), idSeed: fc.nat() });

/** Every history starts with a client and a visit that all three devices hold. */
const OPENING = [
  ['addClient', 0],
  ['addVisit', 0],
  ['sync', 0],
  ['sync', 1],
  ['sync', 2],
].map(([kind, on]) => ({ kind, on, pick: 0, afterMs: 1 }));

describe('three devices', () => {
  const world = serverForTests();
  // With pages this short, kills and lost replies also fall between the pages of one sync.
  Object.assign(SYNC_LIMITS, { pageRecords: 4 });

  async function play({ steps, idSeed }) {
    const ids = fc.sample(fc.noBias(fc.uuid({ version: 4 })), { seed: idSeed, numRuns: 600 });
    const newId = () => ids.pop();
    const account = await openAccount(world);
    const devices = [];
    while (devices.length < 3) devices.push(await signedInDevice(world, account, { newId }));
    const oracle = createOracle();
    const scene = { world, account, devices, oracle, newId, editors: new Map(), backups: [] };

    for (const { kind, on, pick, afterMs } of [...OPENING, ...steps]) {
      world.clock.advance(afterMs);
      await STEPS[kind][1]({ ...scene, device: devices[on], pick });
    }
    await account.setPro(true);
    const newcomer = await signedInDevice(world, account);
    await syncInTurn(...devices, ...devices, ...devices, newcomer);
    await oracle.check([...devices, newcomer]);
  }

  test(`lose nothing in ${numRuns} histories from seed ${seed}`, () =>
    fc.assert(fc.asyncProperty(fc.noBias(history), play), { numRuns, seed, endOnFailure: !process.env.SHRINK }));
});
