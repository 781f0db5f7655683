import { isCode, isOfDeveloper, isQuantity, isUnmeasured, isWord, ofKind } from './kinds';
import { isLowercase, letterOf, linesOf } from './lines';
import { spanOf } from './spelling';
import type { Fact, Span, Token, UnreadReason } from './types';

const isProportion = ofKind('ratio', 'equalParts');
const standsAlone = ofKind('ratio', 'minutes', 'equalParts', 'noDeveloper', 'each', 'total');

export function unread(run: readonly Span[], reason: UnreadReason, mayHoldColor = false): Fact {
  return { kind: 'unread', reason, mayHoldColor, ...spanOf(run) };
}

const isTone = (token: Token | undefined, level: Token | undefined): boolean =>
  token?.kind === 'word' &&
  level?.kind === 'code' &&
  /^\d+$/.test(level.text) &&
  /^([A-Z]{1,3}|[a-z]{1,2})$/.test(token.text);

function continues(run: Token[], token: Token): boolean {
  const last = run.at(-1);
  if (isOfDeveloper(token)) return isOfDeveloper(last);
  if (token.kind === 'additiveMark' || token.kind === 'service') return isWord(last) || isCode(last);
  if (isTone(token, last) || (run.length === 1 && last?.kind === 'quoted' && token.kind === 'quoted')) return true;
  return isWord(last) && !isTone(last, run.at(-2)) && (isWord(token) || isCode(token));
}

/** Groups the tokens that belong together: the words of one name, or a developer and its strength. */
function runsOf(tokens: Token[]): Token[][] {
  const runs: Token[][] = [];
  for (const token of tokens) {
    const run = runs.at(-1);
    if (run && continues(run, token)) run.push(token);
    else runs.push([token]);
  }
  return runs;
}

/** Words that trail a clause or sit inside a developer's name. The rest reads the same without them. */
function isRemark(run: Token[], index: number, runs: Token[][]): boolean {
  if (index === 0 || letterOf(run) !== 'w') return false;
  const [before, after] = [runs[index - 1]?.[0], runs[index + 1]?.[0]];
  if (after) return isOfDeveloper(after) && !isQuantity(before) && before?.kind !== 'equalParts';
  return isQuantity(before) ? index === 2 && runs[0]?.at(-1)?.kind === 'code' : before?.kind !== 'equalParts';
}

/** The amount in `6N + 6G (2:1) 45g` may be that of all the color, so it is not given to the last shade. */
function mayBeTotal(run: Token[], index: number, runs: Token[][]): boolean {
  const endsClause = run[0]?.kind === 'amount' && index === runs.length - 1;
  return endsClause && isProportion(runs[index - 1]?.[0]) && !isOfDeveloper(runs[index - 2]?.[0]);
}

/** The amount in `6N + 6G (2:1) 45g 20 vol` may be that of all the color, or the developer's. */
function mayBeTotalOrDeveloper(run: Token[], index: number, runs: Token[][]): boolean {
  return index === 2 && isProportion(runs[1]?.[0]) && isQuantity(run[0]) && isOfDeveloper(runs[3]?.[0]);
}

/** Reads the lines on either side of the developer, which takes the runs from `from` up to `to` with its amount. */
function readAround(source: string, runs: Token[][], from: number, to: number): Fact[] | undefined {
  const [before, after] = [linesOf(source, runs.slice(0, from)), linesOf(source, runs.slice(to))];
  // `10% 6G` may be a share of the color.
  if (!before || !after || after.some(isUnmeasured)) return undefined;
  const quantity = runs.slice(from, to).flat().find(isQuantity);
  if (!quantity) return [...before, ...after];
  // In `6N 30g 20 vol` the amount is the shade's.
  if (before.some(isUnmeasured)) return undefined;
  return [...before, ...after, { kind: 'developerAmount', quantity, ...spanOf([quantity]) }];
}

/** Unknown words with no amount are a product only where they open a bowl and are written as a name. */
function isProse(fact: Fact, opensBowl: boolean): boolean {
  if (fact.kind !== 'line' || !isUnmeasured(fact)) return false;
  const unknown = fact.name.filter(
    ({ kind }, index) => kind === 'word' && !isTone(fact.name[index], fact.name[index - 1])
  );
  if (fact.name.some(isCode)) return !opensBowl && unknown.some(isLowercase);
  return unknown.some(isLowercase) || (letterOf(fact.name) === 'w' && !opensBowl);
}

/** What a clause states, or nothing unless it can be read in exactly one way. */
export function factsOf(source: string, tokens: Token[], opensBowl: boolean): Fact[] | undefined {
  const facts: Fact[] = [];
  const runs = runsOf(tokens).filter((run, index, all) => {
    if (run[0]?.kind === 'aside' || isRemark(run, index, all) || mayBeTotalOrDeveloper(run, index, all))
      facts.push(unread(run, 'notUnderstood'));
    else if (standsAlone(run[0]) || mayBeTotal(run, index, all)) facts.push(...run);
    else return true;
    return false;
  });
  const shape = runs.map((run) => (isOfDeveloper(run[0]) ? 'd' : letterOf(run))).join('');
  const partsDeveloper = /d[^d]+d/.test(shape) && shape !== 'dqd';
  // After a color, `60 g Something 6%` may be more color or the developer by its trade name.
  if (partsDeveloper || (!opensBowl && /^(qw|wq)d/.test(shape))) return undefined;

  const from = `${shape}d`.indexOf('d');
  const to = Math.max(from, shape.lastIndexOf('d') + 1);
  const [reading, rival] = [
    readAround(source, runs, from, to),
    shape[from - 1] === 'q' && to > from ? readAround(source, runs, from - 1, to) : undefined,
    shape[to] === 'q' ? readAround(source, runs, from, to + 1) : undefined,
  ].filter((each) => each !== undefined);
  if (!reading || rival || reading.some((fact) => isProse(fact, opensBowl))) return undefined;
  return [...facts, ...reading, ...tokens.filter(isOfDeveloper)].sort((a, b) => a.start - b.start);
}
