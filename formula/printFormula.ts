import { pctToVol } from '@/constants/oxidant';
import type { OxidantScale, Unit } from '@/constants/trade';
import type { FormulaLine } from '@/schemas/records';
import { developerPortions } from './mixture';
import { readFormula } from './readFormula';
import { quote } from './reading/spelling';

export interface PrintWords {
  units: Record<Unit, string>;
  minutes: string;
  volumes: string;
  additive: string;
  decimalMark: string;
  oxidantScale: OxidantScale;
  /** `%6`, as in Turkish. */
  percentFirst?: boolean;
}

type Line = Omit<FormulaLine, 'id'>;
interface PrintedBowl {
  label?: string;
  minutes?: number;
  lines: readonly Line[];
}

type Style = (name: string) => string;
const bare: Style = (name) => name;
const decimal = (value: number | string, words: PrintWords): string => String(value).replaceAll('.', words.decimalMark);
const spaced = (...pieces: (string | false | undefined)[]): string => pieces.filter(Boolean).join(' ');

function printStrength(pct: number, words: PrintWords): string {
  const vol = words.oxidantScale === 'vol' && pctToVol(pct);
  if (vol) return `${vol} ${words.volumes}`;
  return words.percentFirst ? `%${decimal(pct, words)}` : `${decimal(pct, words)}%`;
}

/** The plainest spelling of a line that reads back as that line. `brand` is left out where it is already in effect. */
function printLine(line: Line, brand: string | undefined, developer: string, words: PrintWords): string {
  const amount = `${decimal(line.amount, words)} ${words.units[line.unit]}`;
  const spell = (ofBrand: Style, ofShade: Style, isMarked = line.additive): string =>
    spaced(amount, brand !== undefined && ofBrand(brand), ofShade(line.shade), isMarked && `(${words.additive})`);
  const readsBack = (text: string): boolean => {
    const { bowls, unread } = readFormula(`${text} + ${developer}`);
    const [read] = bowls[0]?.lines ?? [];
    const isSame = (['shade', 'amount', 'unit', 'additive'] as const).every((key) => read?.[key] === line[key]);
    return isSame && unread.length === 0 && (read?.brand ?? bowls[0]?.brand) === brand;
  };
  const plainer = [spaced(amount, brand, line.shade), spell(bare, bare), spell(bare, quote), spell(quote, bare)];
  return plainer.find(readsBack) ?? spell(quote, quote);
}

function printMixture(lines: Line[], developer: string, words: PrintWords): string {
  let inEffect = '';
  const printed = lines.map((line) => {
    const brand = line.brand === (line.additive ? '' : inEffect) ? undefined : line.brand;
    if (!line.additive) inEffect = line.brand;
    return printLine(line, brand, developer, words);
  });
  return [...printed, developer].filter(Boolean).join(' + ');
}

/** The lines under each way of developing them. Additives go with the first, and colors that take none come last. */
function byDeveloper(lines: readonly Line[], words: PrintWords): [string, Line[]][] {
  const developers = new Map<Line, string>();
  for (const { developerPct, ratio, lines: served } of developerPortions(lines)) {
    const text = spaced(
      developerPct !== undefined && printStrength(developerPct, words),
      ratio && decimal(ratio, words)
    );
    for (const line of served) developers.set(line, text);
  }
  const texts = [...new Set([...developers.values(), ''])];
  const textOf = (line: Line): string | undefined => (line.additive ? texts[0] : (developers.get(line) ?? ''));
  return texts.map((text) => [text, lines.filter((line) => textOf(line) === text)]);
}

function printLabel(label: string): string {
  const { bowls, unread } = readFormula(`${label}: 1 oz 6N`);
  return `${bowls[0]?.label === label && unread.length === 0 ? label : quote(label)}:`;
}

/** One line, without the note. Colors with different developers are set apart by `;`, and read back as a bowl each. */
export function printBowl({ label, minutes, lines }: PrintedBowl, words: PrintWords): string {
  const mixtures = byDeveloper(lines, words).map(([developer, served]) => printMixture(served, developer, words));
  const time = minutes !== undefined && `${minutes} ${words.minutes}`;
  return spaced(label && printLabel(label), [mixtures.filter(Boolean).join('; '), time].filter(Boolean).join(', '));
}
