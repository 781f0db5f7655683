import { unread } from './clause';
import { ofKind } from './kinds';
import type { Fact } from './types';

/**
 * What stands before a color that may begin another bowl. After `and` it is in the same bowl unless it shows otherwise.
 * After a `pause` it may be an afterthought or a bowl of its own. A `break` leaves no doubt.
 */
export type Boundary = 'and' | 'pause' | 'break';

export interface Stretch {
  after: Boundary;
  facts: Fact[];
}

const namesDeveloper = ofKind('strength', 'developer', 'noDeveloper');
const mayBeVolumes = (fact: Fact): boolean =>
  fact.kind === 'line' && fact.name.some(({ doubt }) => doubt === 'volumes');

/** The things that a bowl has only one of. */
function settledBy(facts: Fact[]): string[] {
  return facts.flatMap((fact) =>
    namesDeveloper(fact) ? 'developer' : ofKind('ratio', 'minutes')(fact) ? fact.kind : []
  );
}

function standsAlone({ after, facts }: Stretch, settled: Set<string>): boolean {
  if (after === 'break') return true;
  if (after === 'and') return settled.has('developer') && facts.some(ofKind('strength'));
  const hasDeveloper = facts.some(namesDeveloper) || facts.slice(1).some(mayBeVolumes);
  if (hasDeveloper && (settled.has('developer') || settled.has('minutes'))) return true;
  return settledBy(facts).some((thing) => settled.has(thing));
}

/** A stretch is a bowl of its own if it states again what the last bowl has: a developer, a ratio or a time. */
export function bowlsOf(stretches: Stretch[]): Fact[][] {
  const bowls: Fact[][] = [];
  const settled = new Set<string>();
  for (const stretch of stretches) {
    let { facts } = stretch;
    if (standsAlone(stretch, settled)) {
      bowls.push([]);
      settled.clear();
    } else if (stretch.after === 'pause') facts = [unread(facts, 'ambiguous', true)];
    bowls.at(-1)?.push(...facts);
    for (const thing of settledBy(facts)) settled.add(thing);
  }
  return bowls;
}
