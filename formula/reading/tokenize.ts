import { isWord, ofKind } from './kinds';
import { withLoneWordsKnown } from './loneWords';
import { plainText } from './spelling';
import { RULES } from './tokenRules';
import type { Meaning, Token } from './types';

const takesAmount = ofKind('code', 'strength', 'developer');
const isShared = ofKind('each', 'total');
const MATCHERS = RULES.map(([pattern, means]) => ({ pattern: new RegExp(pattern, 'y'), means }));

function matchAt(plain: string, offset: number): { meaning?: Meaning; length: number } {
  for (const { pattern, means } of plain[offset] === ' ' ? [] : MATCHERS) {
    pattern.lastIndex = offset;
    const match = pattern.exec(plain);
    const meaning = match && (typeof means === 'string' ? { kind: means } : means(match));
    if (meaning) return { meaning, length: match[0].length };
  }
  return { length: 1 };
}

/** What a token means given those before it. */
function inContext(token: Token, earlier: Token[]): Token {
  const { text, start, end } = token;
  const before = earlier.at(-1);
  // The point of `30 gr. 7.1` ends no sentence, since the amount still lacks its shade.
  if (text === '.' && before?.kind === 'amount' && !takesAmount(earlier.at(-2)))
    return { kind: 'mark', text, start, end };
  if ('value' in token && Number.isNaN(token.value)) return { kind: 'unclear', text, start, end };
  // The `6G` of `6N + 6A + 6G each` is no amount.
  if (isShared(token) && /^(0\d+[gG]|(\d|1[0-2]) ?G)/.test(text)) return { kind: 'unclear', text, start, end };
  // `Olaplex no 1` has a number, but `no 7` may be a refusal.
  if (token.kind === 'code' && /^no \d/i.test(text) && !isWord(before)) return { kind: 'unclear', text, start, end };
  // The tone of a dictated `8 A` or `6 NA` is no little word.
  const isTone = before?.kind === 'code' && /^\d+$/.test(before.text) && /^[A-Z]{1,2}$|^n?a$/.test(text);
  return isTone && token.kind !== 'developer' ? { kind: 'word', text, start, end } : token;
}

export function tokenize(source: string): Token[] {
  const { plain, origins } = plainText(source);
  const tokens: Token[] = [];
  for (let offset = 0; offset < plain.length;) {
    const { meaning, length } = matchAt(plain, offset);
    const start = origins[offset] ?? source.length;
    const end = Math.max(origins[offset + length] ?? source.length, (origins[offset + length - 1] ?? 0) + 1);
    // Nothing tells where `7/030g` parts into a shade and an amount.
    const cutsNumber = /^(\d[./]|.\d)\d$/.test(plain.slice(Math.max(0, offset - 2), offset + 1));
    const previous = tokens.at(-1);
    if (cutsNumber && previous) tokens[tokens.length - 1] = { ...previous, kind: 'unclear' };
    if (meaning) tokens.push(inContext({ ...meaning, start, end, text: source.slice(start, end) }, tokens));
    offset += length;
  }
  return withLoneWordsKnown(tokens);
}
