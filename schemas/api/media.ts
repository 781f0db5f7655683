import { z } from 'zod';

/** The key changes whenever the picture does. */
export const photoReply = z.object({ photoRemoteKey: z.string() });
export type PhotoReply = z.infer<typeof photoReply>;

const SIGNATURES = [
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/png', /^\x89PNG\r\n.{6}IHDR/s],
  ['image/webp', /^RIFF.{4}WEBPVP8/s],
] as const;

export type PhotoType = (typeof SIGNATURES)[number][0];

/** What the bytes say they are. A declared type is never trusted, and SVG, which can hold scripts, is no photo. */
export function photoTypeOf(bytes: Uint8Array): PhotoType | undefined {
  const head = String.fromCharCode(...bytes.subarray(0, 16));
  return SIGNATURES.find(([, signature]) => signature.test(head))?.[0];
}
