import { millisecondsInDay } from 'date-fns/constants';
import type { Entitlement } from '@/schemas/api/entitlements';
import { daysAfter } from './calendarDay';
import { isPro } from './entitlements';

export const TRUSTED_OFFLINE_DAYS = 7;
const REMINDER_DAYS_BEFORE = [7, 1];

export interface ProStanding {
  /** `unverified`: Pro was on at the last check, which is now too long ago. */
  state: 'free' | 'active' | 'grace' | 'unverified' | 'ended';
  isPro: boolean;
  /** The furthest expiry: a renewal, the end of grace, or the end. */
  until?: string;
  /** When Pro will stop, if nothing is set to renew it. */
  endsAt?: string;
}

const furthest = (entitlements: Entitlement[]): string | undefined =>
  entitlements
    .flatMap(({ expiresAt }) => expiresAt ?? [])
    .sort()
    .pop();

/** What the last answer from the server means by now. One that renews itself is trusted past its date. */
export function proStanding(entitlements: Entitlement[], now: Date): ProStanding {
  const hasRunOut = ({ autoRenew, expiresAt }: Entitlement): boolean =>
    !autoRenew && !!expiresAt && new Date(expiresAt) <= now;
  const running = entitlements.filter((held) => isPro([held]) && !hasRunOut(held));
  if (running.length === 0) return { state: entitlements.length > 0 ? 'ended' : 'free', isPro: false };

  // The days count both ways, or putting the clock back would bring Pro back for good.
  const trusted = running.filter(
    ({ lastCheckedAt }) =>
      Math.abs(now.getTime() - Date.parse(lastCheckedAt)) <= TRUSTED_OFFLINE_DAYS * millisecondsInDay
  );
  const until = furthest(running);
  const endsAt = running.every(({ autoRenew, expiresAt }) => !autoRenew && expiresAt) ? until : undefined;
  if (trusted.length === 0) return { state: 'unverified', isPro: false, until, endsAt };
  return { state: trusted.some(({ status }) => status === 'active') ? 'active' : 'grace', isPro: true, until, endsAt };
}

/** When to remind the colorist to export, the earliest first. */
export function reminderTimes(endsAt: string | undefined): Date[] {
  return endsAt ? REMINDER_DAYS_BEFORE.map((days) => daysAfter(new Date(endsAt), -days)) : [];
}
