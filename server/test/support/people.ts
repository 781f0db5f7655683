import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { standInProof } from '@/dev/backend/standInProviders';

export const PASSWORD = 'copper and ash';
export const MINUTE = 60_000;
export const DAY = 86_400_000;

/** One pixel. */
export const PNG = new Uint8Array(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
    'base64'
  )
);

export const newEmail = () => `mira.${randomUUID()}@salon.test`;
export const newProof = (provider, email = newEmail()) => standInProof({ provider, subject: randomUUID(), email });
export const otherThan = (code) => (code === '000000' ? '000001' : '000000');
export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
export const refused = (call, code) => assert.rejects(call, { name: 'BackendError', code });

/** How many of the calls ended each way: `ok`, or an error code. */
export async function outcomes(calls) {
  const counts = {};
  for (const { reason } of await Promise.allSettled(calls)) {
    const outcome = reason ? reason.code : 'ok';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export function testClock() {
  let time = Date.now();
  return {
    now: () => new Date(time),
    advance: (ms) => (time += ms),
    inDays: (days) => new Date(time + days * DAY).toISOString(),
  };
}

/** Installs of the app on a backend. Like the app, each keeps the token of its last sign-in. */
export function peopleOf(connect, mailbox) {
  const codeFor = (address) => mailbox().find(({ to }) => to === address)?.code;

  function device(language = 'en-US') {
    const credentials = { token: null, installSecret: randomUUID(), language };
    const calls = Object.entries(connect(() => credentials)).map(([name, call]) => [
      name,
      async (...args) => {
        const reply = await call(...args);
        if (reply?.token) credentials.token = reply.token;
        return reply;
      },
    ]);
    return { ...Object.fromEntries(calls), credentials };
  }

  async function signedUp(phone = device()) {
    const login = { email: newEmail(), password: PASSWORD };
    const { userId } = await phone.signUp(login);
    return { ...phone, userId, login, email: login.email };
  }

  async function confirmed(phone) {
    const user = await signedUp(phone);
    await user.confirmEmail(codeFor(user.email));
    return user;
  }

  async function signedIn(login) {
    const phone = device();
    await phone.signIn(login);
    return phone;
  }

  async function mailedCode(email, purpose) {
    await device().sendCode({ email, purpose });
    return { email, code: codeFor(email) };
  }

  return { codeFor, device, signedUp, confirmed, signedIn, mailedCode };
}
