import { ZONES, type Unit, type Zone } from '@/constants/trade';
import { fold } from '@/helpers/fold';
import type { TypedFormula } from '@/schemas/forms/mixtureForm';
import { readDecimal } from '@/schemas/forms/typedText';
import type { Bowl } from '@/schemas/records';
import { toStoredBowl, type Converted } from './readBowls';
import { readInDetail, type BowlReading } from './readFormula';
import { ZONE_WORDS } from './reading/vocabulary';

/** One bowl of a typed formula, as its preview shows it. */
export interface TypedBowl extends BowlReading {
  /** Only proportions were given. */
  asksAmount: boolean;
  result: Converted;
  /** Where it goes in a strand test: as chosen, or else as its label says, or else by its place in the text. */
  zones: Zone[];
}

export function zonesNamed(label = ''): Zone[] {
  const isIn = (word: string): boolean => {
    const start = `(^|[^a-zа-яіїє])${fold(word).trim()}`;
    return new RegExp(start.endsWith('*') ? start.slice(0, -1) : `${start}($|[^a-zа-яіїє])`).test(fold(label));
  };
  return ZONES.filter((zone) => label && ZONE_WORDS[zone].split(',').some(isIn));
}

/** What the typed text comes to, with the colorist's answers so far. */
export function readTyped(
  { text, amounts, zones }: TypedFormula,
  options: { newId(): string; defaultUnit: Unit }
): TypedBowl[] {
  return readInDetail(text).map((reading, index) => {
    const unaided = toStoredBowl(reading, options);
    const asksAmount = 'needs' in unaided && unaided.needs === 'colorAmount';
    const answer = asksAmount && amounts[index]?.trim();
    const named = zonesNamed(reading.bowl.label);
    return {
      ...reading,
      asksAmount,
      result: answer ? toStoredBowl(reading, { ...options, colorAmount: readDecimal(answer) }) : unaided,
      zones: zones[index] ?? (named.length > 0 ? named : ZONES.slice(index, index + 1)),
    };
  });
}

/** The bowls to use, once none of them needs anything more. */
export function finishedBowls(typed: TypedBowl[]): Bowl[] | undefined {
  const bowls = typed.flatMap(({ result }) => ('bowl' in result ? result.bowl : []));
  return bowls.length > 0 && bowls.length === typed.length ? bowls : undefined;
}
