import { z } from 'zod';

/** A text field: blank means absent, and anything else is read, then held to the record's own rule. */
export function field<Value>(
  rule: z.ZodType<Value>,
  read: (typed: string) => unknown = (typed) => typed
): z.ZodType<Value, string> {
  return z
    .string()
    .trim()
    .transform((typed): unknown => (typed === '' ? undefined : read(typed)))
    .pipe(rule);
}
