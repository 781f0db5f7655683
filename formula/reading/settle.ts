import type { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { digitsOf, fold } from '@/helpers/fold';
import { bowlSchema, formulaLineSchema } from '@/schemas/records';
import { amount, oxidantPct, ratio } from '@/schemas/values';
import { factorOf } from '../mixture';
import { withAmountsPlaced } from './amounts';
import { unread } from './clause';
import { endsInName, isColor, isUnmeasured, ofKind } from './kinds';
import { letterOf } from './lines';
import { ratiosOf, type Stated } from './ratios';
import { quote, spanOf, textAt } from './spelling';
import type { BowlReading, Fact, LineFact, Question, ReadBowl, ReadLine, Token, UnreadReason } from './types';

const lineRules = formulaLineSchema
  .pick({ brand: true, shade: true, amount: true })
  .extend({ parts: amount })
  .partial();

function ask(token: Token): Question {
  const span = spanOf([token]);
  return {
    kind: 'shadeOrDeveloper',
    text: token.text,
    answers: [
      { meaning: 'shade', replacement: quote(token.text), ...span },
      { meaning: 'developer', replacement: `${digitsOf(token.text)} vol`, ...span },
    ],
  };
}

const shadeOf = ({ line }: LineFact): string => line.shade.normalize('NFKC');

/** A strength that lacks its sign: the last color of `20g 10/16 + 40g 1.9`, or a bare `6` among shades such as `7/0`. */
function unsignedStrength(colors: LineFact[]): LineFact | undefined {
  const [last, others] = [colors.at(-1), colors.slice(0, -1)];
  if (!last || others.length === 0 || isUnmeasured(last)) return undefined;
  const hasBareShades = others.some((color) => /^[\d.,]+$/.test(shadeOf(color)));
  const strengths = hasBareShades ? /^(1[.,][59]|2[.,]7)$/ : /^(1[.,][59]|2[.,]7|[47][.,]5|[23469]|1[02])$/;
  return last.name.at(-1)?.kind === 'code' && strengths.test(shadeOf(last)) ? last : undefined;
}

/**
 * `7 gr 10` may be 7 g of shade 10, or 10 g of shade 7 or 7GR, unless another color shows that amounts come first.
 * With a plain `g` it takes a shade with a bare number to raise the doubt, as in `6n 30 + 6g 10`.
 */
function eitherWayRound(source: string, facts: Fact[]): LineFact[] {
  const hasBareAmount = facts.some((fact) => fact.kind === 'unread' && /\d\S* \d+$/.test(textAt(source, fact)));
  const amountFirst = facts.filter(isColor).filter((color) => color.line.amount && endsInName(color));
  const isDoubtful = (color: LineFact): boolean => {
    const [, unit] = /(?<![\d.,/])(?:[1-9]|1[0-2]) ?(gr?)\.? ?\d\d?$/.exec(fold(textAt(source, color))) ?? [];
    return unit === 'gr' || (unit === 'g' && hasBareAmount);
  };
  return amountFirst.every(isDoubtful) ? amountFirst : [];
}

/** Turns into unread text the lines that only the rest of the bowl shows to be doubtful. */
function checkLines(source: string, facts: Fact[], questions: Question[]): Fact[] {
  const statesDeveloper = facts.some(ofKind('strength', 'developerAmount', 'noDeveloper', 'developer'));
  const isMixed = statesDeveloper || facts.filter(ofKind('line', 'ratio')).length > 1;
  const isWeighed = facts.some((fact) => isColor(fact) && !isUnmeasured(fact));
  const unsigned = statesDeveloper ? undefined : unsignedStrength(facts.filter(isColor));
  const reversible = new Set(eitherWayRound(source, facts));
  let count = 0;

  function faultOf(fact: LineFact): UnreadReason | undefined {
    if (!lineRules.safeParse(fact.line).success) return 'outOfRange';
    const volumes = fact.name.find(({ doubt }) => doubt === 'volumes');
    if (volumes && !statesDeveloper) {
      questions.push(ask(volumes));
      return 'ambiguous';
    }
    if (fact === unsigned || reversible.has(fact)) return 'ambiguous';
    const isBareNumber = /^[\d.,]+$/.test(fact.name.at(-1)?.text ?? '') && !fact.line.additive;
    const isStray = letterOf(fact.name) === 'w' ? isWeighed || !isMixed : isBareNumber && isWeighed;
    if (isUnmeasured(fact) && isStray) return 'notUnderstood';
    return ++count > LIMITS.linesInBowl ? 'outOfRange' : undefined;
  }

  return facts.map((fact) => {
    if (fact.kind !== 'line') return fact;
    const fault = faultOf(fact);
    return fault ? unread([fact], fault, true) : fact;
  });
}

/** A brand holds for the colors after it. One that holds for them all is the bowl's. */
function withBrands(lines: ReadLine[]): Pick<ReadBowl, 'brand' | 'lines'> {
  const [first, ...others] = lines.filter((line) => !line.additive).map((line) => line.brand);
  const isShared = first && others.every((other) => (other ?? first) === first);
  let current: string | undefined;
  return {
    ...(isShared && { brand: first }),
    lines: lines.map(({ brand: own, ...line }) => {
      if (!line.additive && !isShared) current = own ?? current;
      const inEffect = line.additive ? own : current;
      return inEffect ? { brand: inEffect, ...line } : line;
    }),
  };
}

/** Makes one bowl of a mixture's facts. What is out of range or contradicts another fact is left unread. */
export function settle(source: string, mixture: Fact[]): Omit<BowlReading, 'text'> {
  const stated = withAmountsPlaced(mixture);
  const questions: Question[] = [];
  const deniesDeveloper = stated.some(ofKind('noDeveloper')) && stated.some(ofKind('strength', 'developerAmount'));
  const addsDeveloperTwice = stated.filter(ofKind('developerAmount')).length > 1;
  const isDenied = ofKind('noDeveloper', 'strength', 'developerAmount');
  const facts = checkLines(source, stated, questions).map((fact) =>
    (addsDeveloperTwice && fact.kind === 'developerAmount') || (deniesDeveloper && isDenied(fact))
      ? unread([fact], 'conflicting')
      : fact
  );
  const ratios = ratiosOf(facts);
  const left = [...facts, ...ratios.unread];

  function agreed<Value>(
    all: Stated<Value>[],
    rule: z.ZodType,
    measure: (one: Stated<Value>) => unknown
  ): Value | undefined {
    const differ = new Set(all.map(measure)).size > 1;
    const faulty = all.flatMap((one) => {
      if (!rule.safeParse(one.value).success) return unread([one], 'outOfRange');
      return differ ? unread([one], 'conflicting') : [];
    });
    left.push(...faulty);
    return faulty.length > 0 ? undefined : all[0]?.value;
  }

  const developerPct = agreed(facts.filter(ofKind('strength')), oxidantPct, ({ value }) => value);
  const toDeveloper = agreed(ratios.stated, ratio, ({ value }) => factorOf(value).toFixed(6));
  // Even two equal times conflict: `20 min + 20 min` may be forty.
  const minutes = agreed(facts.filter(ofKind('minutes')), bowlSchema.shape.minutes, ({ start }) => start);
  const parts = [...(ratios.parts ?? [])];
  const lines = facts
    .filter(ofKind('line'))
    .map(({ line }) => (ratios.parts && !line.additive ? { ...line, parts: parts.shift() } : line));

  return {
    bowl: {
      ...withBrands(lines),
      ...(developerPct !== undefined && { developerPct }),
      ...(toDeveloper !== undefined && { ratio: toDeveloper }),
      ...(minutes !== undefined && { minutes }),
    },
    unread: left
      .filter(ofKind('unread'))
      .sort((a, b) => a.start - b.start)
      .map(({ start, end, reason }) => ({ text: textAt(source, { start, end }), reason, start, end })),
    questions: [...questions, ...ratios.questions],
  };
}
