import { z } from 'zod';
import { API_LIMITS } from '@/constants/api';
import { recordId } from './sync';

/** The key changes whenever the picture does. */
export const photoReply = z.object({ photoRemoteKey: z.string() });
export type PhotoReply = z.infer<typeof photoReply>;

export const photoStandingRequest = z.object({ ids: z.array(recordId).max(API_LIMITS.photoIds) });

/** Which of the photos that were asked about have their picture on the server, and the room for more. */
export const photoStandingReply = z.object({ held: z.array(z.string()), freeBytes: z.number() });
export type PhotoStanding = z.infer<typeof photoStandingReply>;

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
