import type { z } from 'zod';

/** A stand-in token or receipt is unsigned JSON, escaped to fit where a real one goes. */
export function pack(content: object): string {
  return encodeURIComponent(JSON.stringify(content));
}

export function unpack<T>(schema: z.ZodType<T>, packed: string): T | undefined {
  try {
    return schema.parse(JSON.parse(decodeURIComponent(packed)));
  } catch {
    return undefined;
  }
}
