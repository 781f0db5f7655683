import { fold } from '@/helpers/fold';
import { isFiller, isOfDeveloper, isQuantity, isWord, ofKind } from './kinds';
import { LONGEST_NAME } from './lines';
import { isShadeLike } from './sections';
import { anyOf, plainText } from './spelling';
import type { PlainKind, Token } from './types';
import { LONE_WORDS } from './vocabulary';

const KINDS = LONE_WORDS.map(([kind, words]) => ({ kind, is: new RegExp(`^${anyOf(words)}$`) }));

/** As in `Wella Color`, `Keune Tinta Color` and `The Color`. */
const endsName = ({ text }: Token, before?: Token): boolean =>
  isWord(before) || (before?.kind === 'filler' && text !== text.toLowerCase());

/** Whether a line follows, and neither a remark, as in `back in 6 weeks`, nor the word's own amount. */
function leadsLine(kind: PlainKind, ahead: Token[], before?: Token): boolean {
  const at = ahead.findIndex((token) => isShadeLike(token) || !(isFiller(token) || isQuantity(token)));
  const [shade, next, third] = at < 0 ? [] : ahead.slice(at);
  if (!shade || !isShadeLike(shade)) return kind === 'plus' && ofKind('additive', 'product')(shade);
  if (ahead.slice(0, at).some(isQuantity)) return !isQuantity(next) || isOfDeveloper(third) || isShadeLike(third);
  return kind === 'unclear' || /\D/.test(fold(shade.text)) || isQuantity(next) || isQuantity(before);
}

/** Gives its everyday meaning to a word that would be all of a brand: that of `Color 6N`, but not of `Color Touch 6/0`. */
export function withLoneWordsKnown(tokens: Token[]): Token[] {
  return tokens.map((token, index) => {
    const known = token.kind === 'word' && KINDS.find(({ is }) => is.test(plainText(token.text).plain));
    if (!known || tokens[index + 1]?.kind === 'colon') return token;
    const before = tokens[index - 1];
    const ahead = tokens.slice(index + 1, index + LONGEST_NAME);
    return !endsName(token, before) && leadsLine(known.kind, ahead, before) ? { ...token, kind: known.kind } : token;
  });
}
