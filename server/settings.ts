import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { PHOTO_QUOTA_MB } from '@/constants/api';
import { RECORD_QUOTA } from '@/constants/sync';

export type Environment = Record<string, string | undefined>;

/** Something for the operator to fix. Its message names the setting and never quotes a secret. */
export class SettingError extends Error {
  static about(setting: string, cause: unknown): SettingError {
    const { message, code } = cause as NodeJS.ErrnoException;
    return new SettingError(`${setting} cannot be used: ${message || code}`, { cause });
  }
}

export function must(expected: string): { error: (issue: { input?: unknown }) => string } {
  return { error: ({ input }) => `${input === undefined ? 'is not set. It ' : ''}must be ${expected}` };
}

export function wholeNumber(min: number, max: number): z.ZodType<number, string> {
  const rule = must(`a whole number from ${min} to ${max}`);
  return z.string(rule).regex(/^\d+$/, rule).transform(Number).pipe(z.number(rule).min(min, rule).max(max, rule));
}

/** Names every bad or missing setting at once. An empty value counts as not set. */
export function readSettings<S extends z.ZodObject>(schema: S, environment: Environment): z.infer<S> {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new SettingError(result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('\n'));
}

export const databaseSettings = z.object({
  DATABASE_URL: z.string(must('a postgres:// address')).regex(/^postgres(ql)?:\/\//),
});

export const serverSettings = databaseSettings.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  PHOTO_QUOTA_MB: wholeNumber(0, 1_000_000).default(PHOTO_QUOTA_MB),
  RECORD_QUOTA_MB: wholeNumber(1, 1_000_000).default(RECORD_QUOTA.megabytes),
});
export type ServerSettings = z.infer<typeof serverSettings>;

export const productionSettings = serverSettings.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, ...must('an smtp:// or smtps:// address') }),
  MAIL_FROM: z.string(must('one sender, such as "Tintkeep <no-reply@example.com>"')).refine((from) => {
    const senders = addressparser(from, { flatten: true });
    return senders.length === 1 && /^\S+@\S+$/.test(senders[0]?.address ?? '');
  }),
});
