import type { Zone } from '@/constants/trade';
import type { Bowl, StrandTest, Visit } from '@/schemas/records';
import { hasLines } from './mixture';

function copyOf({ label, minutes, note, lines }: Bowl, newId: () => string): Bowl {
  return { id: newId(), label, minutes, note, lines: lines.map((line) => ({ ...line, id: newId() })) };
}

/** The bowls to mix for what a strand test tried. Zones with the same mixture and time share one. */
export function bowlsOfTest({ zones }: Pick<StrandTest, 'zones'>, labelOf: (zones: Zone[]) => string): Bowl[] {
  const recipeOf = (zone: Bowl): string => JSON.stringify(copyOf(zone, () => ''));
  return zones.filter(hasLines).flatMap((zone) => {
    const alike = zones.filter((other) => recipeOf(other) === recipeOf(zone));
    return alike[0] === zone ? { ...zone, label: labelOf(alike.map((other) => other.zone)) } : [];
  });
}

/** What a new visit takes over from an earlier one, or from a strand test. */
export function repeatOf(
  source: Visit | StrandTest,
  newId: () => string,
  labelOf: (zones: Zone[]) => string
): Pick<Visit, 'procedures' | 'bowls'> {
  const { procedures, bowls } = 'zones' in source ? { procedures: [], bowls: bowlsOfTest(source, labelOf) } : source;
  return { procedures, bowls: bowls.map((bowl) => copyOf(bowl, newId)) };
}
