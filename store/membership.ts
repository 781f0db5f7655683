import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { MembershipState } from '@/db/deviceValues';
import { proStanding, reminderTimes, type ProStanding } from '@/helpers/proStanding';
import type { Services } from '@/services';

interface MembershipView extends MembershipState, ProStanding {
  /** The time of the latest export reminder that has come due. */
  dueReminder?: string;
}

/** Sign-in and Pro, as screens see them. It mirrors the membership service, and is changed there. */
export const useMembership = create<MembershipView>(() => ({
  entitlements: [],
  ownEntitlements: [],
  unsentReceipts: [],
  state: 'free',
  isPro: false,
}));

export function mirrorMembership({ membership, book }: Services): void {
  const now = book.now();
  const standing = proStanding(membership.state().entitlements, now);
  const dueReminder = reminderTimes(standing.endsAt)
    .filter((time) => time <= now)
    .pop()
    ?.toISOString();
  const view = { ...membership.state(), ...standing, dueReminder };
  if (!shallow(view, useMembership.getState())) useMembership.setState(view, true);
}
