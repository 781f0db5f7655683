import { isFiller, isQuantity, ofKind } from './kinds';
import { LONGEST_NAME } from './lines';
import { isShadeLike } from './sections';
import { anyOf, plainText } from './spelling';
import type { Token } from './types';
import { LONE_WORDS } from './vocabulary';

const KINDS = LONE_WORDS.map(([kind, words]) => ({ kind, is: new RegExp(`^${anyOf(words)}$`) }));
const isOfName = ofKind('word', 'product', 'additive');

/** Gives its everyday meaning to a word that would be all of a brand: that of `Color 6N`, but not of `Color Touch 6/0`. */
export function withLoneWordsKnown(tokens: Token[]): Token[] {
  return tokens.map((token, index) => {
    if (token.kind !== 'word' || isOfName(tokens[index - 1]) || tokens[index + 1]?.kind === 'colon') return token;
    const ahead = tokens.slice(index + 1, index + LONGEST_NAME);
    const next = ahead.find((other) => isShadeLike(other) || !(isFiller(other) || isQuantity(other)));
    const known = isShadeLike(next) && KINDS.find(({ is }) => is.test(plainText(token.text).plain));
    return known ? { ...token, kind: known.kind } : token;
  });
}
