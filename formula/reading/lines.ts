import { isCode, isQuantity, isWord, ofKind } from './kinds';
import { FRACTION } from './numbers';
import { spanOf, textAt, unquote } from './spelling';
import type { LineFact, ReadLine, Token } from './types';

export const LONGEST_NAME = 6;
/** In `1.5 6N` or `3/4 6N` the first number is more likely an amount than a second shade. */
const MAY_BE_AMOUNT = new RegExp(`^(\\d+([.,][257]?5)?|${FRACTION})$`);

const isKnown = ofKind('product', 'additive', 'service');
const isAdditive = ofKind('additive', 'additiveMark');

export const isLowercase = ({ text }: Token): boolean => text.charAt(0) !== text.charAt(0).toUpperCase();

/** A number alone is a shade only where shades are numbered so: `7`, `6.35`, `000` or `613`, but not `20`. */
const isLooseNumber = ({ text }: Token): boolean =>
  /^(1[3-9]|[2-9]\d|\d{4,})([.,]\d+)?$/.test(text.normalize('NFKC')) && !/^(\d)\1(?!\d)/.test(text);

export function nameOf(source: string, tokens: Token[]): string {
  const text = textAt(source, spanOf(tokens));
  return tokens.length === 1 && tokens[0]?.kind === 'quoted' ? unquote(text) : text;
}

/** One letter for a run: q is a quantity, n a name that is surely a product's, and w words that may be anything. */
export function letterOf(run: Token[]): string {
  if (isQuantity(run[0])) return 'q';
  if (run.some(isCode) || run.some(isKnown)) return 'n';
  return isWord(run[0]) ? 'w' : '?';
}

function measureOf(quantity: Token | undefined): Partial<ReadLine> {
  if (!isQuantity(quantity)) return {};
  return quantity.kind === 'amount' ? { amount: quantity.value, unit: quantity.unit } : { parts: quantity.value };
}

/** The words before a code are its brand. A name without a code, or an additive's, is all shade. */
function lineOf(source: string, runs: Token[][], heading: Token[] = []): LineFact | undefined {
  const tokens = runs.flat();
  const name = tokens.filter((token) => token.kind !== 'additiveMark' && !isQuantity(token));
  const additive = tokens.some(isAdditive);
  const shadeAt = additive && name.at(-1)?.kind !== 'quoted' ? 0 : Math.max(0, name.map(isCode).lastIndexOf(true));
  const isUnclear = name.length > LONGEST_NAME || name.some(isLooseNumber) || (shadeAt > 0 && heading.length > 0);
  if (isUnclear || [...heading, ...name].some(({ isProse }) => isProse)) return undefined;
  const brand = [...heading, ...name.slice(0, shadeAt)];
  const line: ReadLine = {
    ...(brand.length > 0 && { brand: nameOf(source, brand) }),
    shade: nameOf(source, name.slice(shadeAt)),
    ...measureOf(tokens.find(isQuantity)),
    ...(additive && { additive }),
  };
  return { kind: 'line', line, name, ...spanOf([...heading, ...tokens]) };
}

/** Pairs names with quantities. Gives nothing unless the runs fit one of the orders in which formulas are written. */
export function linesOf(source: string, runs: Token[][]): LineFact[] | undefined {
  const shape = runs.map(letterOf).join('');
  const [first = [], , third = []] = runs;
  const opensWithBrand =
    /^[wn](q[nw])+$/.test(shape) &&
    first.every(ofKind('word', 'service', 'quoted')) &&
    (shape[2] === 'n' || !third.some(isLowercase));
  const isPaired = opensWithBrand || /^((q[nw])+|([nw]q)+)$/.test(shape);
  const isList =
    /^n*$/.test(shape) &&
    runs.every((run) => run.some(isCode)) &&
    !runs.flat().some(({ text, doubt }) => doubt === 'grams' || MAY_BE_AMOUNT.test(text));
  if (!isPaired && !isList && !/^[nw]$/.test(shape)) return undefined;

  const step = isPaired ? 2 : 1;
  const lines: LineFact[] = [];
  for (let index = Number(opensWithBrand); index < runs.length; index += step) {
    const line = lineOf(source, runs.slice(index, index + step), opensWithBrand && index === 1 ? first : []);
    if (!line) return undefined;
    lines.push(line);
  }
  return lines;
}
