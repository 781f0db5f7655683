import { setTimeout as sleep } from 'node:timers/promises';

export async function until(holds) {
  const signal = AbortSignal.timeout(20_000);
  while (!(await holds())) await sleep(10, undefined, { signal });
}
