import { LIMITS } from '@/constants/limits';
import type { Unit } from '@/constants/trade';
import type { Bowl, FormulaLine } from '@/schemas/records';
import type { BowlReading, ReadLine } from './reading/types';
import { splitAmount, type SplitProblem } from './rescale';

interface BowlOptions {
  newId: () => string;
  /** The unit of `colorAmount`. A typed amount always has its own. */
  defaultUnit: Unit;
  /** The colorist's answer when the bowl needs `colorAmount`. */
  colorAmount?: number;
}

export type Converted =
  | { bowl: Bowl }
  /** Ask how much color there is in all. `problem` says what was wrong with the last answer. */
  | { needs: 'colorAmount'; problem?: SplitProblem }
  /** The text has to give these shades amounts, or all its shades a proportion. */
  | { needs: 'amounts'; shades: string[] }
  | { needs: 'shorterText' };

function weigh(lines: ReadLine[], { colorAmount, defaultUnit }: BowlOptions): ReadLine[] | Converted {
  const colors = lines.filter((line) => !line.additive);
  const unweighed = colors.filter((line) => line.amount === undefined);
  if (unweighed.length === 0) return lines;
  if (colors.length > 1 && !colors.every((line) => line.parts)) {
    return { needs: 'amounts', shades: unweighed.map((line) => line.shade) };
  }
  if (colorAmount === undefined) return { needs: 'colorAmount' };
  const amounts = splitAmount(
    colorAmount,
    defaultUnit,
    colors.map((line) => line.parts ?? 1)
  );
  if (typeof amounts === 'string') return { needs: 'colorAmount', problem: amounts };
  return lines.map((line) => (line.additive ? line : { ...line, amount: amounts.shift(), unit: defaultUnit }));
}

/**
 * The bowl to store for a reading, or what is still needed. Unread pieces go into its note. So does the whole text
 * when something that was read has no place in a stored bowl, such as an additive with no amount, or an amount
 * of developer that gives no ratio and so cannot follow when the bowl is rescaled.
 */
export function toStoredBowl({ text, bowl, unread }: BowlReading, options: BowlOptions): Converted {
  const weighed = weigh(bowl.lines, options);
  if (!Array.isArray(weighed)) return weighed;

  const { label, minutes, developerPct, ratio } = bowl;
  const lines = weighed.flatMap((line): FormulaLine[] => {
    const { shade, amount, unit, additive } = line;
    if (amount === undefined || !unit) return [];
    const brand = line.brand ?? (additive ? undefined : bowl.brand) ?? '';
    const statesDeveloper = line === weighed.find((first) => !first.additive && first.unit === unit);
    const developer = statesDeveloper && { ...(developerPct && { developerPct }), ...(ratio && { ratio }) };
    return [{ id: options.newId(), brand, shade, amount, unit, ...developer, ...(additive && { additive }) }];
  });

  const pieces = unread.map((piece) => piece.text);
  const holdsDeveloper =
    (lines.some((line) => !line.additive) || !(developerPct ?? ratio)) &&
    unread.every(({ reason }) => reason !== 'noRatio');
  const isWhole = lines.length === weighed.length && holdsDeveloper;
  const note = (isWhole ? pieces : [text, ...pieces.filter((piece) => !text.includes(piece))]).join(' · ');
  if (note.length > LIMITS.longText) return { needs: 'shorterText' };
  return {
    bowl: {
      id: options.newId(),
      ...(label && { label }),
      ...(minutes !== undefined && { minutes }),
      ...(note && { note }),
      lines,
    },
  };
}
