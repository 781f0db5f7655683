import { volToPct } from '@/constants/oxidant';
import { digitsOf } from '@/helpers/fold';
import { bowlsOf, type Boundary, type Stretch } from './boundaries';
import { factsOf, unread } from './clause';
import { endsInName, isColor, isOfFormula, isQuantity, isUnmeasured, ofKind } from './kinds';
import { clausesOf, isShadeLike, type Clause } from './sections';
import type { Fact, Token } from './types';

/** How the colorist writes, which tells `6g` the amount from `6g` the shade. */
interface Habits {
  weighs: boolean;
  writesCapitalG: boolean;
  amountFirst?: boolean;
}

/** A stretch, with what it has shown so far. */
interface OpenStretch extends Stretch {
  hasStops?: boolean;
  hasStrength?: boolean;
  isWeighed?: boolean;
}

const closesBowl = ofKind('strength', 'developer', 'noDeveloper', 'ratio', 'minutes');

/** After a finished bowl, `Too red` or a lone `10` is no new formula. */
const mayBeProse = ({ kind, text }: Token): boolean => kind === 'word' || kind === 'product' || /^\d+$/.test(text);
const asShade = ({ text, start, end, doubt }: Token): Token => ({ kind: 'code', text, start, end, doubt });

/** Takes each doubtful token that follows a quantity as that quantity's shade. */
function alternate(tokens: Token[], { writesCapitalG }: Habits): Token[] {
  let before: Token | undefined;
  return tokens.map((token) => {
    const isShade = token.doubt === 'grams' && (isQuantity(before) || (isShadeLike(token) && !writesCapitalG));
    before = isShade ? asShade(token) : token;
    return before;
  });
}

/** `10V developer` leaves no doubt. */
function withNamedVolumes(tokens: Token[]): Token[] {
  if (tokens.some(ofKind('strength'))) return tokens;
  return tokens.map((token, index) =>
    token.doubt === 'volumes' && [tokens[index - 1], tokens[index + 1]].some(ofKind('developer'))
      ? { ...token, kind: 'strength', value: volToPct(Number(digitsOf(token.text))), doubt: undefined }
      : token
  );
}

function readClause(source: string, tokens: Token[], opensBowl: boolean, habits: Habits): Fact[] | undefined {
  const read = (reading: Token[]): Fact[] | undefined => factsOf(source, reading, opensBowl);
  const shadesWhere = (isShade: (token: Token) => boolean): Token[] =>
    tokens.map((token) => (token.doubt === 'grams' && isShade(token) ? asShade(token) : token));
  const asWritten = shadesWhere(isShadeLike);
  const plain = read(asWritten);
  // Where no color is weighed, the `6g` of `6n + 6g 20 vol` is no amount of developer.
  if (!habits.weighs && habits.amountFirst === undefined && plain?.[0]?.kind === 'developerAmount') {
    return read(shadesWhere(() => true));
  }
  if (plain) return plain;

  const amountFirst = read(alternate(tokens, habits));
  const amountLast = read(alternate([...tokens].reverse(), habits).reverse());
  if (amountFirst && amountLast && JSON.stringify(amountFirst) !== JSON.stringify(amountLast)) {
    if (habits.amountFirst === undefined) return undefined;
    return habits.amountFirst ? amountFirst : amountLast;
  }
  const weighed = amountFirst ?? amountLast ?? (habits.weighs ? undefined : read(shadesWhere(() => true)));
  // The `10V` of `30g 6N 10V` stands apart, also once it is quoted as a shade.
  const volumesAt = tokens.map(({ kind, doubt }) => doubt === 'volumes' || kind === 'quoted').lastIndexOf(true);
  if (weighed || volumesAt < 1) return weighed;
  const [before, after] = [read(asWritten.slice(0, volumesAt)), read(asWritten.slice(volumesAt))];
  return before && after && [...before, ...after];
}

/** Beside weighed colors, the percent of `+ clear 10%` may be its share of them. */
function mayBeShare(facts: Fact[]): boolean {
  return facts.some((fact, index) => {
    const next = facts[index + 1];
    return fact.kind === 'line' && isUnmeasured(fact) && next?.kind === 'strength' && /[%％]/.test(next.text);
  });
}

/** A full stop or a line break ends a bowl for certain only if none parts the bowl itself. */
function boundaryBefore({ after, afterWord }: Clause, isClosed: boolean, hasStops: boolean): Boundary {
  if (after === 'plus') return 'and';
  if (after === 'then') return afterWord && !isClosed ? 'pause' : 'break';
  return after === 'stop' && !hasStops ? 'break' : 'pause';
}

/**
 * The facts of each mixture in a section. A color may open a new one once the last has its developer or its time.
 * `endsInLabel` says that the last has a name of its own.
 */
export function mixturesOf(source: string, tokens: Token[], endsInLabel: boolean): Fact[][] {
  const sureAmounts = tokens.filter(({ kind, doubt }) => kind === 'amount' && !doubt);
  const habits: Habits = {
    weighs: sureAmounts.length > 0,
    writesCapitalG: sureAmounts.some(({ text }) => text.includes('G')),
  };
  const lastStrengthAt = tokens.filter(ofKind('strength')).at(-1)?.start ?? -1;
  let stretch: OpenStretch = { after: 'break', facts: [] };
  const stretches = [stretch];
  let state: 'empty' | 'open' | 'closed' = 'empty';
  for (const whole of clausesOf(tokens)) {
    const { after, afterWord, tokens: clause } = whole;
    const mayOpen: boolean = (state === 'closed' && after !== 'plus') || (state !== 'empty' && after === 'then');
    const opensBowl: boolean = state === 'empty' || (mayOpen && lastStrengthAt > (clause[0]?.start ?? 0));
    const isAfterword: boolean = mayOpen && !opensBowl && clause.every(mayBeProse);
    const isLoneAmount = after !== 'plus' && after !== 'then' && clause.length === 1 && clause[0]?.kind === 'amount';
    const mayHoldColor: boolean = clause.some(isOfFormula) || (after === 'plus' && state !== 'closed');
    const read: Fact[] | undefined = isAfterword
      ? undefined
      : readClause(source, withNamedVolumes(clause), opensBowl, habits);
    let facts: Fact[] = read ?? (isLoneAmount ? clause : [unread(clause, 'notUnderstood', mayHoldColor)]);
    const holdsColor = (fact: Fact): boolean =>
      fact.kind === 'unread' ? fact.mayHoldColor && opensBowl : isColor(fact);
    if ((mayOpen || (state === 'closed' && stretch.hasStrength && afterWord)) && facts.some(holdsColor)) {
      stretch = { after: boundaryBefore(whole, state === 'closed', !!stretch.hasStops), facts: [] };
      stretches.push(stretch);
      if (mayOpen) state = 'empty';
    }
    if (after === 'stop' && state === 'open') stretch.hasStops = true;
    if (stretch.isWeighed && mayBeShare(facts)) facts = [unread(clause, 'ambiguous', true)];
    for (const fact of facts) {
      stretch.facts.push(fact);
      if (fact.kind === 'strength') stretch.hasStrength = true;
      if (isColor(fact) && fact.line.amount) stretch.isWeighed = true;
      if (fact.kind === 'line' && !isUnmeasured(fact)) habits.amountFirst = endsInName(fact);
      if (state === 'empty' && holdsColor(fact)) state = 'open';
      if (state === 'open' && closesBowl(fact)) state = 'closed';
    }
  }
  if (endsInLabel && stretch.after === 'pause') stretch.after = 'break';
  return bowlsOf(stretches);
}
