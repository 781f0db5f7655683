import { backoffMs, startLoop } from './loop';

let loop, outcome, rounds;

/** A round that is given a signal waits for it, as a long poll with no news does. */
async function round(waitUntil) {
  rounds.push(waitUntil ? 'wait' : 'now');
  if (!waitUntil) return outcome;
  await new Promise((resolve) => waitUntil.addEventListener('abort', resolve));
  return { end: 'interrupted' };
}
async function start(first) {
  [outcome, rounds] = [first, []];
  loop = startLoop(round);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => loop?.stop());

test('the wait after a failure doubles up to 20 s, and varies', () => {
  for (const [failures, longest] of [
    [1, 1000],
    [2, 2000],
    [5, 16_000],
    [2000, 20_000],
  ]) {
    const waits = Array.from({ length: 50 }, () => backoffMs(failures));
    expect(waits.every((wait) => wait >= longest / 2 && wait <= longest)).toBe(true);
    expect(new Set(waits).size).toBeGreaterThan(40);
  }
});

test('a server that says when to come back is not asked sooner', async () => {
  await start({ end: 'failed', retryAfterSeconds: 60 });
  loop.wake();
  await jest.advanceTimersByTimeAsync(59_000);
  expect(rounds).toEqual(['now']);
  await jest.advanceTimersByTimeAsync(2000);
  expect(rounds).toEqual(['now', 'now']);
});

test('in the background it syncs once more and then rests, until the app is back', async () => {
  await start({ end: 'synced' });
  loop.setInForeground(false);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(rounds).toEqual(['now', 'wait', 'now']);
  loop.setInForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(rounds.slice(3)).toEqual(['now', 'wait']);
});
