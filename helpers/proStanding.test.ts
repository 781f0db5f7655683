import { proStanding, reminderTimes } from './proStanding';

const jan = (day, time = '12:00') => new Date(`2027-01-${String(day).padStart(2, '0')}T${time}Z`);
const held = (fields) => ({
  status: 'active',
  autoRenew: false,
  expiresAt: jan(30).toISOString(),
  lastCheckedAt: jan(1).toISOString(),
  ...fields,
});
const expiring = (day, fields) => held({ expiresAt: jan(day).toISOString(), ...fields });

test.each([
  ['nothing held', [], jan(1), 'free', false],
  ['one active among expired', [held({ status: 'expired' }), held()], jan(1), 'active', true],
  ['in grace', [held({ status: 'grace', autoRenew: true })], jan(1), 'grace', true],
  ['expired', [held({ status: 'expired' })], jan(1), 'ended', false],
  ['seven days offline', [held()], jan(8), 'active', true],
  ['a minute more', [held()], jan(8, '12:01'), 'unverified', false],
  ['the clock put back a month', [held()], new Date('2026-12-01'), 'unverified', false],
  ['run out while offline', [expiring(3)], jan(4), 'ended', false],
  ['due to renew while offline', [expiring(3, { autoRenew: true })], jan(4), 'active', true],
])('%s', (_, entitlements, now, state, isPro) =>
  expect(proStanding(entitlements, now)).toMatchObject({ state, isPro })
);

test('reminders come 7 days and 1 day before the last term ends, and not at all if any renews', () => {
  const timesFor = (...entitlements) => reminderTimes(proStanding(entitlements, jan(1)).endsAt);
  expect(timesFor(expiring(10), expiring(20))).toEqual([jan(13), jan(19)]);
  expect(timesFor(expiring(10, { autoRenew: true }), expiring(20))).toEqual([]);
});
