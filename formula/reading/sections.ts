import { LIMITS } from '@/constants/limits';
import { isCode, isFiller, isOfFormula, isQuantity, isSeparator, ofKind } from './kinds';
import { isLowercase } from './lines';
import { spanOf } from './spelling';
import { withoutStrayWords } from './strayWords';
import type { Separator, Token } from './types';

/** What stands between two separators. `after` is the strongest separator before it. */
export interface Clause {
  after: Separator;
  /** That separator is a word, such as `and` or `then`, and says less than a sign or an empty line. */
  afterWord?: boolean;
  tokens: Token[];
}

interface Section {
  label: Token[];
  tokens: Token[];
}

const LONGEST_LABEL = 8;
const BY_STRENGTH: Separator[] = ['plus', 'comma', 'stop', 'then'];
const isPlace = ofKind('zone', 'service');
const opensLabel = ofKind('word', 'zone', 'service', 'product', 'quoted', 'field');
const joinsLabel = ofKind('plus', 'filler', 'mark');
const endsMixture = ofKind('minutes', 'ratio', 'strength');
const isJoint = (token: Token | undefined): boolean => token?.text === '/' || joinsLabel(token);

/** The length of a label that ends in a colon, such as `Bowl 2:`. `Time: 35 min` and `Clear: 20 g` have none. */
function lengthToColon(ahead: Token[]): number {
  const length = ahead.findIndex(({ kind }) => kind === 'colon');
  const label = ahead.slice(0, Math.max(0, length));
  const { start, end } = spanOf(label);
  const isName = label.every(
    (token, index) => (index > 0 && (/^\d$/.test(token.text) || isJoint(token))) || opensLabel(token)
  );
  const [first, second] = ahead.slice(length + 1);
  const namesAmount = isQuantity(first) && (!second || isSeparator(second)) && !label.some(isPlace);
  return isName && !namesAmount && !label.every(isFiller) && end - start <= LIMITS.shortText ? length : 0;
}

/** The length of a run of known places, such as `mids and ends`. */
function lengthOfPlaces(ahead: Token[]): number {
  const other = ahead.findIndex((token) => !isJoint(token) && !isPlace(token));
  const run = ahead.slice(0, other < 0 ? undefined : other);
  return isPlace(ahead[0]) ? run.map(isPlace).lastIndexOf(true) + 1 : 0;
}

/** Cuts the text at its labels, which stand before their formula or, as in `6N on the roots`, after it. */
export function sectionsOf(tokens: Token[]): Section[] {
  let section: Section = { label: [], tokens: [] };
  const sections = [section];
  let before: Token | undefined;
  let resumeAt = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < resumeAt) continue;
    const ahead = tokens.slice(index, index + LONGEST_LABEL);
    const opensClause = !before || isSeparator(before);
    const isFree = opensClause || endsMixture(before) || token.kind === 'zone';
    const toColon = isFree || isPlace(token) ? lengthToColon(ahead) : 0;
    const label = ahead.slice(0, toColon || (isFree ? lengthOfPlaces(ahead) : 0));
    const next = tokens[index + label.length];
    const closesClause = !next || isSeparator(next);
    const leadsFormula = ahead.some(isOfFormula) && (opensClause || (section.label.length > 0 && !closesClause));
    const isHeading = toColon > 0 || leadsFormula;
    if (label.length > 0 && isHeading && (before || section.label.length === 0)) {
      section = { label, tokens: [] };
      sections.push(section);
    } else if (label.length > 0 && section.label.length === 0 && closesClause) {
      section.label = label;
      if (next?.kind !== 'plus' && !endsMixture(tokens[index + label.length + 1])) {
        section = { label: [], tokens: [] };
        sections.push(section);
      }
    } else {
      section.tokens.push(token);
      if (!isFiller(token)) before = token;
      continue;
    }
    before = undefined;
    resumeAt = index + label.length;
  }
  return sections;
}

/** A name that stands alone at the head of a bowl is the brand of the shade after it, if that has none. */
function withBrandsJoined(clauses: Clause[]): Clause[] {
  const joined: Clause[] = [];
  for (const clause of clauses) {
    const head = joined.at(-1);
    const isBrand =
      (joined.length === 1 || head?.after === 'then') &&
      head?.tokens.every((token) => token.kind === 'word' && !token.isProse && !isLowercase(token));
    const takesBrand =
      (clause.after === 'comma' || clause.after === 'stop') &&
      clause.tokens.some(isCode) &&
      !clause.tokens.some(ofKind('word'));
    if (head && isBrand && takesBrand) head.tokens.push(...clause.tokens);
    else joined.push(clause);
  }
  return joined;
}

export function clausesOf(tokens: Token[]): Clause[] {
  let clause: Clause = { after: 'plus', tokens: [] };
  const clauses = [clause];
  for (const [index, token] of withoutStrayWords(tokens).entries()) {
    const joinsShades = token.kind === 'colon' && [index - 1, index + 1].every((at) => isShadeLike(tokens[at]));
    const separator = BY_STRENGTH.find((kind) => kind === (joinsShades ? 'plus' : token.kind));
    const afterWord = /\p{L}/u.test(token.text);
    if (!separator) {
      if (!isFiller(token)) clause.tokens.push(token);
    } else if (clause.tokens.length > 0) {
      clause = { after: separator, afterWord, tokens: [] };
      clauses.push(clause);
    } else if (token.text === '+' || BY_STRENGTH.indexOf(separator) > BY_STRENGTH.indexOf(clause.after)) {
      Object.assign(clause, { after: separator, afterWord });
    }
  }
  return withBrandsJoined(clauses.filter((each) => each.tokens.length > 0));
}

/** A code, or what only its capital tells from grams. */
export function isShadeLike(token: Token | undefined): boolean {
  return token?.kind === 'code' || (token?.doubt === 'grams' && /[GＧ]/.test(token.text));
}
