import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { problem, type Problem } from './problem';

export function text(max: number): z.ZodString {
  return z.string().trim().max(max, problem('tooLong', { max }));
}

export function requiredText(max: number, whenEmpty: Problem['key'] = 'required'): z.ZodString {
  return text(max).min(1, problem(whenEmpty));
}

export function whole(range: { min: number; max: number }): z.ZodInt {
  const message = problem('wholeNumber', range);
  return z.int(message).min(range.min, message).max(range.max, message);
}

export const phone = text(LIMITS.phone).refine(
  (value) => {
    const digits = value.normalize('NFKC').replace(/\D/g, '').length;
    return digits >= LIMITS.phoneDigits.min && digits <= LIMITS.phoneDigits.max;
  },
  problem('phone', LIMITS.phoneDigits)
);

/** Addresses in any script pass, such as мира@почта.рф. */
export const email = text(LIMITS.email).regex(/^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/, problem('email'));

export const day = z.iso.date(problem('date')).refine((value) => value >= String(LIMITS.firstYear), problem('date'));

/** A day, or `--MM-DD` when the year is unknown. 2000 is a leap year, so 29 February passes. */
export const birthDate = z
  .string()
  .refine((value) => day.safeParse(value.replace(/^-/, '2000')).success, problem('date'));

const amountProblem = problem('amount', { max: LIMITS.amount.max });
export const amount = z
  .number(amountProblem)
  .positive(amountProblem)
  .max(LIMITS.amount.max, amountProblem)
  .refine(
    (value) => Number.isInteger(value) || Number(value.toFixed(LIMITS.amount.decimals)) === value,
    problem('decimals', { max: LIMITS.amount.decimals })
  );

const oxidantProblem = problem('oxidant', LIMITS.oxidantPct);
export const oxidantPct = z
  .number(oxidantProblem)
  .min(LIMITS.oxidantPct.min, oxidantProblem)
  .max(LIMITS.oxidantPct.max, oxidantProblem);

/** Color to developer, as `a:b` with decimal points. */
export const ratio = z.string().refine((value) => {
  const [, color, developer] = /^(\d{1,4}(?:\.\d{1,3})?):(\d{1,4}(?:\.\d{1,3})?)$/.exec(value) ?? [];
  const factor = Number(developer) / Number(color);
  return factor <= LIMITS.ratioFactor && factor >= 1 / LIMITS.ratioFactor;
}, problem('ratio'));

const priceProblem = problem('price');
export const price = z.number(priceProblem).min(0, priceProblem).max(LIMITS.price, priceProblem);
