import type { Fact, LineFact, Quantity, Token } from './types';

/** A test for tokens or facts of the given kinds. */
export function ofKind<Kind extends Fact['kind']>(
  ...kinds: Kind[]
): <Item extends Fact>(item: Item | undefined) => item is Item & { kind: Kind } {
  return <Item extends Fact>(item: Item | undefined): item is Item & { kind: Kind } =>
    kinds.some((kind) => kind === item?.kind);
}

export const isSeparator = ofKind('plus', 'comma', 'stop', 'then');
export const isWord = ofKind('word', 'product', 'additive', 'service');
/** Tokens that state nothing of their own. */
export const isFiller = ofKind('filler', 'field', 'mark', 'colon');
export const isCode = ofKind('code', 'quoted');
export const isOfFormula = ofKind('code', 'quoted', 'amount', 'parts', 'product');
export const isOfDeveloper = ofKind('developer', 'strength');
export const isQuantity = (token: Token | undefined): token is Token & Quantity =>
  token?.kind === 'amount' || token?.kind === 'parts';
export const isColor = (fact: Fact): fact is LineFact => fact.kind === 'line' && !fact.line.additive;
export const isUnmeasured = ({ line }: LineFact): boolean => line.amount === undefined && line.parts === undefined;
export const endsInName = ({ end, name }: LineFact): boolean => end === name.at(-1)?.end;
