import { LIMITS } from '@/constants/limits';
import { THOUSANDTHS, inThousandths } from '../mixture';
import { unread } from './clause';
import { isColor, isOfDeveloper, isUnmeasured, ofKind } from './kinds';
import { spanOf } from './spelling';
import type { Fact, Quantity, Question, ReadLine, Span, Token } from './types';

export type Stated<Value> = Span & { value: Value };

interface Ratios {
  /** The proportion of the colors, in their order. */
  parts?: number[];
  /** The fact that states it. */
  proportion?: Fact;
  /** Every statement of color to developer. */
  stated: Stated<string>[];
  unread: Fact[];
  questions: Question[];
}

const commonDivisor = (a: number, b: number): number => (b > 0 ? commonDivisor(b, a % b) : a);

/** Exact, never rounded: `1:1.5` where two decimals say it, and `3:4` otherwise. */
function ratioOfAmounts(colors: ReadLine[], developer: Quantity): string | undefined {
  const amounts = colors.map(({ amount, unit, parts }) => {
    if (developer.kind === 'parts') return parts;
    return unit === developer.unit ? amount : undefined;
  });
  const color = inThousandths(amounts.map((amount) => amount ?? NaN));
  if (!color) return undefined;
  const steps = Math.round(developer.value * THOUSANDTHS);
  if (steps >= color && (steps * 100) % color === 0) return `1:${steps / color}`;
  const divisor = commonDivisor(color, steps);
  const scale = Math.max(color, steps) / divisor < 100 ? divisor : THOUSANDTHS;
  return `${color / scale}:${steps / scale}`;
}

function ask(ratio: Token): Question {
  const span = spanOf([ratio]);
  return {
    kind: 'proportionOrRatio',
    text: ratio.text,
    answers: [
      { meaning: 'proportion', replacement: `(${ratio.text})`, ...span },
      { meaning: 'colorToDeveloper', replacement: `+ ox ${ratio.text}`, ...span },
    ],
  };
}

/** Tells the proportion of a bowl's colors from its ratio of color to developer. */
export function ratiosOf(facts: Fact[]): Ratios {
  const result: Ratios = { stated: [], unread: [], questions: [] };
  const colors = facts.filter(isColor);
  const isComplete = !facts.some((fact) => fact.kind === 'unread' && fact.mayHoldColor);
  const lacksProportion = colors.every(isUnmeasured) && colors.length + Number(!isComplete) > 1;
  const isHalfWeighed = colors.some(isUnmeasured) && !colors.every(isUnmeasured);
  const lastRatio = facts.filter(ofKind('ratio')).at(-1);
  const hasDeveloper = facts.some(isOfDeveloper);
  const said = facts.filter((fact) => fact.kind !== 'minutes' && (fact.kind !== 'unread' || fact.mayHoldColor));
  const state = (fact: Fact, value: string): number => result.stated.push({ value, ...spanOf([fact]) });

  for (const [index, fact] of said.entries()) {
    const isOpen = lacksProportion && !result.parts;
    const followsDeveloper = isOfDeveloper(said[index - 1]) || said[index - 1]?.kind === 'developerAmount';
    if (fact.kind === 'developerAmount') {
      const value =
        isComplete &&
        ratioOfAmounts(
          colors.map(({ line }) => line),
          fact.quantity
        );
      if (fact.quantity.value > LIMITS.amount.max) result.unread.push(unread([fact], 'outOfRange'));
      else if (value) state(fact, value);
      else result.unread.push(unread([fact], 'noRatio'));
    } else if (fact.kind === 'equalParts') {
      if (isOpen && isComplete && !followsDeveloper)
        Object.assign(result, { proportion: fact, parts: colors.map(() => 1) });
      else if (!isOpen && hasDeveloper && (followsDeveloper || isOfDeveloper(said[index + 1]) || colors.length === 1))
        state(fact, '1:1');
      else result.unread.push(unread([fact], 'notUnderstood'));
    } else if (fact.kind === 'ratio') {
      const { terms } = fact;
      const mayBeProportion = isOpen && (!followsDeveloper || terms.length > 2);
      const fitsColors = mayBeProportion && isComplete && terms.length === colors.length;
      const isProportion = fact.isSetApart || fact !== lastRatio || terms.length > 2;
      // `60g 6N + 6G (2:1)` is no ratio of color to developer.
      const followsHalfWeighed = fact.isSetApart && isHalfWeighed && said[index - 1]?.kind === 'line';
      if (!terms.every((term) => term > 0)) result.unread.push(unread([fact], 'outOfRange'));
      else if (followsHalfWeighed) result.unread.push(unread([fact], 'notUnderstood'));
      else if (fitsColors && isProportion) Object.assign(result, { proportion: fact, parts: terms });
      else if (fitsColors) {
        result.unread.push(unread([fact], 'ambiguous'));
        result.questions.push(ask(fact));
      } else if (terms.length > 2 || (mayBeProportion && (isProportion || !isComplete))) {
        result.unread.push(unread([fact], isComplete ? 'conflicting' : 'notUnderstood'));
      } else state(fact, terms.join(':'));
    }
  }
  return result;
}
