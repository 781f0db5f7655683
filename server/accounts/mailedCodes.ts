import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { and, eq, gt, lt, type SQL, sql } from 'drizzle-orm';
import { MAILED_CODE } from '@/constants/api';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import { type Queries, transaction } from '../db/database';
import { mailedCodes } from '../db/tables';
import { codeMail } from '../mail/codeMail';
import { answerOf } from '../outsideService';
import { lockAccount } from './accountRows';

type CodeRow = typeof mailedCodes.$inferSelect;
/** Whose code it is, what it is for and where it goes. */
export type CodeSlot = Pick<CodeRow, 'accountId' | 'purpose' | 'address'>;

interface DrawnCode {
  digits: string;
  hash: string;
}

function inSlot({ accountId, purpose, address }: CodeSlot): SQL | undefined {
  return and(eq(mailedCodes.accountId, accountId), eq(mailedCodes.purpose, purpose), eq(mailedCodes.address, address));
}

export async function drawCode(): Promise<DrawnCode> {
  const digits = String(randomInt(10 ** MAILED_CODE.digits)).padStart(MAILED_CODE.digits, '0');
  // Argon2, because a fast hash of six digits would be undone in a moment.
  return { digits, hash: await hash(digits) };
}

/**
 * Mails a code, which works once `saveCode` has stored it. In this order a mail that fails changes nothing, and no
 * lock is held while the mail server answers.
 */
export async function mailCode(
  context: Context,
  slot: CodeSlot,
  language: string,
  drawn?: DrawnCode
): Promise<CodeRow> {
  const { mailsPerAddress } = context.limits;
  await mailsPerAddress.spend(slot.address);
  const code = drawn ?? (await drawCode());
  const mail = codeMail(slot.address, slot.purpose, code.digits, language);
  // Only the mailer's own failure is refunded: a mail that is merely late may still arrive.
  const sending = context.mailer.send(mail).catch(async (error: unknown) => {
    await mailsPerAddress.refund(slot.address);
    throw error;
  });
  await answerOf(sending, 'mail_unavailable');
  const expiresAt = new Date(context.now().getTime() + MAILED_CODE.minutes * 60_000);
  return { ...slot, hash: code.hash, attempts: 0, expiresAt };
}

export async function saveCode(tx: Queries, code: CodeRow): Promise<void> {
  const target = [mailedCodes.accountId, mailedCodes.purpose];
  await tx.insert(mailedCodes).values(code).onConflictDoUpdate({ target, set: code });
}

export async function sendCode(context: Context, slot: CodeSlot, language: string, drawn?: DrawnCode): Promise<void> {
  const code = await mailCode(context, slot, language, drawn);
  await transaction(context.db, async (tx) => {
    if (await lockAccount(tx, slot.accountId)) await saveCode(tx, code);
  });
}

/** Counts an attempt outside any transaction, so that the refusal cannot roll the count back. */
export async function checkCode({ db, limits, now }: Context, slot: CodeSlot, typed: string): Promise<CodeRow> {
  const [code] = await db
    .update(mailedCodes)
    .set({ attempts: sql`${mailedCodes.attempts} + 1` })
    .where(and(inSlot(slot), lt(mailedCodes.attempts, MAILED_CODE.attempts), gt(mailedCodes.expiresAt, now())))
    .returning();
  if (!code) throw new ApiError('wrong_code');
  await limits.wrongCodesPerAddress.guard(slot.address, async () => {
    if (!(await verify(code.hash, typed))) throw new ApiError('wrong_code');
  });
  return code;
}

/** Of several requests that passed `checkCode` together, one gets through here. */
export async function spendCode(tx: Queries, code: CodeRow): Promise<void> {
  const { rowCount } = await tx.delete(mailedCodes).where(and(inSlot(code), eq(mailedCodes.hash, code.hash)));
  if (!rowCount) throw new ApiError('wrong_code');
}
