import { MAILED_CODE } from '@/constants/api';
import texts from '@/locales/server/en.json';
import type { CodePurpose } from '@/schemas/api/accounts';
import { type Call, refuse } from './call';
import { type MemoryAccount, randomText } from './state';

export function mailCode({ state, now }: Call, account: MemoryAccount, purpose: CodePurpose, address: string): void {
  const code = randomText(MAILED_CODE.digits, 10);
  account.codes[purpose] = { address, code, attempts: 0, expiresAt: now.getTime() + MAILED_CODE.minutes * 60_000 };
  const mail = { to: address, subject: texts.mail[purpose].subject, code, sentAt: now.toISOString() };
  state.mailbox = [mail, ...state.mailbox];
}

export function spendCode(
  { now }: Call,
  account: MemoryAccount,
  purpose: CodePurpose,
  typed: { email: string; code: string }
): void {
  const sent = account.codes[purpose];
  if (sent?.address !== typed.email || sent.expiresAt <= now.getTime()) refuse('wrong_code');
  sent.attempts += 1;
  if (sent.attempts > MAILED_CODE.attempts || sent.code !== typed.code) refuse('wrong_code');
  delete account.codes[purpose];
}
