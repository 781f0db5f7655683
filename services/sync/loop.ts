import { pause } from '@/helpers/pause';

const BACKOFF_MS = { first: 1000, longest: 20_000 };

/** `held`: sync may not run now. `interrupted`: the round was called off. */
export type Outcome = { end: 'synced' | 'held' | 'interrupted' } | { end: 'failed'; retryAfterSeconds?: number };

export interface Loop {
  /** Ends the present wait, so that a round starts now or right after the one that is running. */
  wake(): void;
  setInForeground(isInForeground: boolean): void;
  stop(): void;
  stopped: AbortSignal;
}

/** Doubles with each failure. Half of it is left to chance, so that devices do not all come back at once. */
export function backoffMs(failures: number): number {
  return (Math.min(BACKOFF_MS.longest, BACKOFF_MS.first * 2 ** (failures - 1)) * (1 + Math.random())) / 2;
}

/** Runs rounds until stopped. Once caught up in the foreground, each begins by waiting on the server for a change. */
export function startLoop(round: (waitUntil?: AbortSignal) => Promise<Outcome>): Loop {
  const stopped = new AbortController();
  let woken = new AbortController();
  let isInForeground = true;

  async function run(): Promise<void> {
    let failures = 0;
    let isCaughtUp = false;
    while (!stopped.signal.aborted) {
      woken = new AbortController();
      const outcome: Outcome = await round(isCaughtUp ? woken.signal : undefined);
      if (outcome.end === 'failed') {
        failures += 1;
        // The server's own word on when to come back holds, whatever is saved meanwhile.
        if (outcome.retryAfterSeconds) await pause(outcome.retryAfterSeconds * 1000, stopped.signal);
        await pause(isInForeground ? backoffMs(failures) : undefined, woken.signal);
      } else {
        if (outcome.end === 'synced') failures = 0;
        if (outcome.end === 'held' || !isInForeground) await pause(undefined, woken.signal);
      }
      isCaughtUp = outcome.end === 'synced' && !woken.signal.aborted;
    }
  }
  void run();

  return {
    stopped: stopped.signal,
    wake: () => woken.abort(),
    setInForeground(next) {
      isInForeground = next;
      woken.abort();
    },
    stop() {
      stopped.abort();
      woken.abort();
    },
  };
}
