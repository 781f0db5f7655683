import { isCode, isSeparator, ofKind } from './kinds';
import { isLowercase, LONGEST_NAME } from './lines';
import type { Token } from './types';

const isLittleWord = ofKind('filler', 'field');
/** One or two letters may be a tone, as in `6 na`. */
const isPlainWord = (token: Token): boolean => token.kind === 'word' && isLowercase(token) && token.text.length > 2;

/**
 * A brand in small letters is known only by standing right before its shade, in a clause that is no sentence. Any other
 * such word there is set aside: that of `going for 7/1`, or of `leave on 30g overnight 7/1`.
 */
export function withoutStrayWords(tokens: Token[]): Token[] {
  let isSentence = false;
  return tokens.map((token, index) => {
    if (isSeparator(token) || token.kind === 'colon') isSentence = false;
    else if (token.kind === 'field') isSentence = true;
    if (!isPlainWord(token) || token.isProse) return token;
    const ahead = tokens.slice(index + 1, index + LONGEST_NAME);
    const shadeAt = ahead.findIndex((next) => !isPlainWord(next) && !isLittleWord(next));
    const isStray = isCode(ahead[shadeAt]) && (isSentence || ahead.slice(0, shadeAt).some(isLittleWord));
    return isStray ? { ...token, kind: 'aside' } : token;
  });
}
