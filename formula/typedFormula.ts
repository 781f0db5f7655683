import { ZONES, type Unit, type Zone } from '@/constants/trade';
import { fold } from '@/helpers/fold';
import type { TypedFormula } from '@/schemas/forms/mixtureForm';
import { readDecimal } from '@/schemas/forms/typedText';
import type { Bowl } from '@/schemas/records';
import { toStoredBowl, type Converted } from './readBowls';
import { readInDetail } from './readFormula';
import type { BowlReading } from './reading/types';
import { ZONE_WORDS } from './reading/vocabulary';

/** One bowl of a typed formula, as its preview shows it. */
export interface TypedBowl extends BowlReading {
  /** Its answers are filed under this, so they stay with it when bowls above it come and go. */
  key: string;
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

/** Its label and shades, spelled in the letters that a form field's name may have. */
function nameOf({ bowl }: BowlReading): string {
  const name = JSON.stringify([bowl.label, ...bowl.lines.map(({ shade }) => shade)]);
  return name.replace(/\W/g, (character) => `_${character.charCodeAt(0)}`);
}

/** What the typed text comes to, with the colorist's answers so far. */
export function readTyped(
  { text, amounts, zones }: TypedFormula,
  options: { newId(): string; defaultUnit: Unit }
): TypedBowl[] {
  const readings = readInDetail(text);
  const names = readings.map(nameOf);
  return readings.map((reading, index) => {
    // Twins can be told apart only by their place, so their answers last only while the bowls are as many.
    const hasTwin = names.indexOf(nameOf(reading)) !== names.lastIndexOf(nameOf(reading));
    const key = nameOf(reading) + (hasTwin ? `_${index}of${names.length}` : '');
    const unaided = toStoredBowl(reading, options);
    const asksAmount = 'needs' in unaided && unaided.needs === 'colorAmount';
    const answer = asksAmount && amounts[key]?.trim();
    const named = zonesNamed(reading.bowl.label);
    return {
      ...reading,
      key,
      asksAmount,
      result: answer ? toStoredBowl(reading, { ...options, colorAmount: readDecimal(answer) }) : unaided,
      zones: zones[key] ?? (named.length > 0 ? named : ZONES.slice(index, index + 1)),
    };
  });
}

/** The bowls to use, once none of them needs anything more. */
export function finishedBowls(typed: TypedBowl[]): Bowl[] | undefined {
  const bowls = typed.flatMap(({ result }) => ('bowl' in result ? result.bowl : []));
  return bowls.length > 0 && bowls.length === typed.length ? bowls : undefined;
}
