import type { Catalogue } from '@/locales';

export interface Problem {
  key: keyof Catalogue['validation'];
  values?: Record<string, number>;
}

/** A validation message that a field can translate. zod and react-hook-form carry messages only as strings. */
export function problem(key: Problem['key'], values?: Problem['values']): string {
  return JSON.stringify({ key, values });
}

/** zod's own messages, for rules that typing cannot break, all read as "invalid". */
export function readProblem(message: string): Problem {
  return message.startsWith('{') ? (JSON.parse(message) as Problem) : { key: 'invalid' };
}
