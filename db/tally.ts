import type { Bowl, Fields } from '@/schemas/records';

/** A record that a write adds to the sums, with a sign of 1, or takes out of them, with -1. */
export interface Counted<T extends 'visits' | 'strandTests'> {
  fields: Fields<T>;
  mixtures: Bowl[];
  sign: number;
}

/** Adds up amounts by place, and gives the places where they do not cancel out. */
export function tally<Place extends unknown[]>(
  count: (add: (place: Place, amount: number) => void) => void
): [Place, number][] {
  const sums = new Map<string, [Place, number]>();
  count((place, amount) => {
    const key = place.join('\0');
    const sum = sums.get(key);
    if (sum) sum[1] += amount;
    else sums.set(key, [place, amount]);
  });
  return [...sums.values()].filter(([, amount]) => amount !== 0);
}
