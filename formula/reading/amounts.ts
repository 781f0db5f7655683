import { splitAmount } from '../rescale';
import { unread } from './clause';
import { isColor, isOfDeveloper, isUnmeasured, ofKind } from './kinds';
import { ratiosOf } from './ratios';
import { spanOf } from './spelling';
import type { Fact, Token } from './types';

type Amount = Token & { kind: 'amount' | 'each' | 'total' };
/** Gives the facts with their amounts placed, or nothing unless they are written in its way. */
type Placing = (facts: Fact[], shape: string) => Fact[] | undefined;

const isAmount = ofKind('amount', 'each', 'total');
const LETTERS: Partial<Record<Fact['kind'], string>> = {
  amount: 'a',
  each: 'e',
  total: 't',
  ratio: 'p',
  equalParts: 'p',
};

/** Besides `LETTERS`: u is a color with no measure, c one that has it, d the developer, and ? what may be a color. */
function letterOf(fact: Fact): string {
  if (isColor(fact)) return isUnmeasured(fact) ? 'u' : 'c';
  if (fact.kind === 'unread' && fact.mayHoldColor) return '?';
  return isOfDeveloper(fact) ? 'd' : (LETTERS[fact.kind] ?? '-');
}

/** The line reaches to its amount, so that both are kept if it turns out to be unread. */
function weighed(fact: Fact, amount: Amount, value = amount.value): Fact {
  if (fact.kind !== 'line') return fact;
  const line = { ...fact.line, amount: value, unit: amount.unit };
  delete line.parts;
  return { ...fact, line, start: Math.min(fact.start, amount.start), end: Math.max(fact.end, amount.end) };
}

/** `6N, 30g, 6G, 15g, 20 vol, 45g`. Every color must have its own, since that of `6N, 6G, 30g` may be a total. */
const asList: Placing = (facts, shape) => {
  if (!/^(ua)+(d+a)?[^uca]*$/.test(shape)) return undefined;
  return facts.flatMap((fact, index): Fact | [] => {
    const next = facts[index + 1];
    if (fact.kind !== 'amount') return next?.kind === 'amount' ? weighed(fact, next) : fact;
    return isOfDeveloper(facts[index - 1]) ? { kind: 'developerAmount', quantity: fact, ...spanOf([fact]) } : [];
  });
};

/** `6N + 6G 15g each` and `15g each of 6N and 6G`. */
const asEach: Placing = (facts, shape) => {
  const each = facts.find(ofKind('each'));
  if (!each || !/^[cd-]*(uu+e|euu+)[cdp-]*$/.test(shape)) return undefined;
  return facts
    .filter((fact) => fact !== each)
    .map((fact) => (isColor(fact) && isUnmeasured(fact) ? weighed(fact, each) : fact));
};

/** `6N + 6G (2:1) 45g`. A total that follows the developer may include it, and so is not placed. */
const asTotal: Placing = (facts, shape) => {
  const total = facts.find(isAmount);
  if (!total || !/^(uu+p|puu+|cc+)[at][dp-]*$/.test(shape)) return undefined;
  const { proportion, parts = facts.filter(isColor).map(({ line }) => line.parts ?? 0) } = ratiosOf(facts);
  const amounts = parts.every(Boolean) && splitAmount(total.value, total.unit, parts);
  if (!Array.isArray(amounts)) return undefined;
  return facts
    .filter((fact) => fact !== total && fact !== proportion)
    .map((fact) => (isColor(fact) ? weighed(fact, total, amounts.shift()) : fact));
};

/** Gives amounts that stand apart from any shade to their colors, or else leaves them unread. */
export function withAmountsPlaced(facts: Fact[]): Fact[] {
  const shape = facts.map(letterOf).join('');
  const placed = asList(facts, shape) ?? asEach(facts, shape) ?? asTotal(facts, shape) ?? facts;
  return placed.map((fact) => (isAmount(fact) ? unread([fact], 'notUnderstood', fact.kind !== 'total') : fact));
}
