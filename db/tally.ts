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
  // A tree of the places' parts, which in a restore takes half as long as joining each place into a key.
  type Branch = { next?: Map<unknown, Branch>; sum?: [Place, number] };
  const root: Branch = {};
  const sums: [Place, number][] = [];
  count((place, amount) => {
    let branch = root;
    for (const part of place) {
      const next = (branch.next ??= new Map());
      if (!next.has(part)) next.set(part, {});
      branch = next.get(part);
    }
    if (branch.sum) branch.sum[1] += amount;
    else sums.push((branch.sum = [place, amount]));
  });
  return sums.filter(([, amount]) => amount !== 0);
}
