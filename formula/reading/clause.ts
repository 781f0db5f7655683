import { isOfDeveloper, isQuantity, isUnmeasured, isWord, ofKind } from './kinds';
import { isLowercase, letterOf, linesOf } from './lines';
import { spanOf } from './spelling';
import type { Fact, Span, Token, UnreadReason } from './types';

const standsAlone = ofKind('ratio', 'minutes', 'equalParts', 'noDeveloper', 'aside');
const isCode = ofKind('code', 'quoted');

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
  if (token.kind === 'additiveMark') return isWord(last) || isCode(last);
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

/** Reads the runs with the one at `amountAt`, if any, as the amount of developer. */
function readRuns(source: string, runs: Token[][], amountAt?: number): Fact[] | undefined {
  const lines = linesOf(
    source,
    runs.filter((run, index) => index !== amountAt && !isOfDeveloper(run[0]))
  );
  if (amountAt === undefined || !lines) return lines;
  const quantity = runs[amountAt]?.[0];
  // In `6N 30g 20 vol` the amount is the shade's.
  const robsShade = isOfDeveloper(runs[amountAt + 1]?.[0]) ? amountAt > 0 : amountAt < runs.length - 1;
  if (!isQuantity(quantity) || (robsShade && lines.some(isUnmeasured))) return undefined;
  return [...lines, { kind: 'developerAmount', quantity, ...spanOf([quantity]) }];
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
    if (run[0]?.kind === 'aside' || isRemark(run, index, all)) facts.push(unread(run, 'notUnderstood'));
    else if (standsAlone(run[0])) facts.push(run[0]);
    else return true;
    return false;
  });
  const shape = runs.map((run) => (isOfDeveloper(run[0]) ? 'd' : letterOf(run))).join('');
  // After a color, `60 g Something 6%` may be more color or the developer by its trade name.
  if (/d[^d]+d/.test(shape) || (!opensBowl && /^(qw|wq)d/.test(shape))) return undefined;

  const places = shape.includes('d') ? [undefined, shape.indexOf('d') - 1, shape.lastIndexOf('d') + 1] : [undefined];
  const [reading, rival] = places.map((place) => readRuns(source, runs, place)).filter((each) => each !== undefined);
  if (!reading || rival || reading.some((fact) => isProse(fact, opensBowl))) return undefined;
  return [...facts, ...reading, ...tokens.filter(isOfDeveloper)].sort((a, b) => a.start - b.start);
}
