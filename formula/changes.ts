import type { Unit } from '@/constants/trade';
import { fold } from '@/helpers/fold';
import type { Bowl, FormulaLine } from '@/schemas/records';
import { developerPortions, hasLines, sum } from './mixture';

type Difference =
  | { kind: 'bowlAdded' | 'bowlDropped' }
  | { kind: 'lineAdded' | 'lineDropped' | 'amount'; name: string; by: number; unit: Unit }
  | { kind: 'strength'; from: number[]; to: number[] }
  | { kind: 'ratio'; from: string[]; to: string[] }
  | { kind: 'minutes'; from?: number; to?: number };

/** `bowl` is its label or, for want of one, its number. */
export type FormulaChange = Difference & { bowl: string | number };

const productOf = ({ brand, shade, unit, additive }: FormulaLine): string =>
  fold([brand, shade, unit, additive].join('|'));

function lineDifferences(before: FormulaLine[], after: FormulaLine[]): Difference[] {
  const all = [...after, ...before];
  const isOneBrand = new Set(all.filter((line) => !line.additive).map(({ brand }) => fold(brand))).size < 2;
  return [...new Map(all.map((line) => [productOf(line), line]))].flatMap(([product, { brand, shade, unit }]) => {
    const amountIn = (lines: FormulaLine[]): number =>
      sum(lines.filter((line) => productOf(line) === product).map((line) => line.amount));
    const [was, is] = [amountIn(before), amountIn(after)];
    const name = (isOneBrand && shade) || `${brand} ${shade}`.trim();
    const kind = was && is ? 'amount' : is ? 'lineAdded' : 'lineDropped';
    return was === is ? [] : { kind, name, by: sum([is, -was]), unit };
  });
}

function differences(before: Bowl, after: Bowl): Difference[] {
  function inEffect<Key extends 'developerPct' | 'ratio'>(
    key: Key
  ): Record<'from' | 'to', NonNullable<FormulaLine[Key]>[]> {
    const of = ({ lines }: Bowl): NonNullable<FormulaLine[Key]>[] => [
      ...new Set(
        developerPortions(lines).flatMap((portion) => (portion[key] ?? []) as NonNullable<FormulaLine[Key]>[])
      ),
    ];
    return { from: of(before), to: of(after) };
  }
  const settings = [
    { kind: 'strength', ...inEffect('developerPct') },
    { kind: 'ratio', ...inEffect('ratio') },
    { kind: 'minutes', from: before.minutes, to: after.minutes },
  ] as const;
  return [
    ...lineDifferences(before.lines, after.lines),
    ...settings.filter(({ from, to }) => String(from) !== String(to)),
  ];
}

/** Two bowls are the same one if they share a label, or failing that a dye, or failing that if one has no label. */
const LIKENESSES: ((a: Bowl, b: Bowl) => boolean)[] = [
  (a, b) => !!a.label && fold(a.label) === fold(b.label ?? ''),
  (a, b) => a.lines.some((line) => b.lines.map(productOf).includes(productOf(line))),
  (a, b) => !a.label || !b.label,
];

/** What a formula does differently from the one before it. */
export function formulaChanges(previous: Bowl[], current: Bowl[]): FormulaChange[] {
  const unpaired = new Set(previous.filter(hasLines));
  const pairs = new Map<Bowl, Bowl>();
  for (const isLike of LIKENESSES) {
    for (const bowl of current.filter((one) => hasLines(one) && !pairs.has(one))) {
      const match = [...unpaired].find((earlier) => isLike(earlier, bowl));
      if (match && unpaired.delete(match)) pairs.set(bowl, match);
    }
  }
  const named = (bowls: Bowl[], bowl: Bowl, found: Difference[]): FormulaChange[] =>
    found.map((difference) => ({ ...difference, bowl: bowl.label ?? bowls.indexOf(bowl) + 1 }));
  return [
    ...current.filter(hasLines).flatMap((bowl) => {
      const earlier = pairs.get(bowl);
      return named(current, bowl, earlier ? differences(earlier, bowl) : [{ kind: 'bowlAdded' }]);
    }),
    ...[...unpaired].flatMap((bowl) => named(previous, bowl, [{ kind: 'bowlDropped' }])),
  ];
}
