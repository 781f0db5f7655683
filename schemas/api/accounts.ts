import { z } from 'zod';
import { API_LIMITS, MAILED_CODE, PROVIDERS } from '@/constants/api';
import { LIMITS } from '@/constants/limits';
import { refusedAs } from './errors';

/** Letters of any script pass. Quotes, brackets and commas, which mean something in a mail header, do not. */
const MAILBOX =
  /^[\p{L}\p{M}\p{N}_+'&=#$~-]+(\.[\p{L}\p{M}\p{N}_+'&=#$~-]+)*@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

export const accountEmail = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(LIMITS.email, refusedAs('invalid_email'))
  .regex(MAILBOX, refusedAs('invalid_email'));

/** Keyboards differ in how they compose accents, so a password is normalized. Its case and spaces count. */
const password = z.string().normalize('NFKC').max(API_LIMITS.password.max, refusedAs('invalid_password'));
export const newPassword = password.min(API_LIMITS.password.min, refusedAs('invalid_password'));

export const mailedCode = z
  .string()
  .normalize('NFKC')
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .length(MAILED_CODE.digits, refusedAs('wrong_code'))
  .regex(/^\d+$/, refusedAs('wrong_code'));

export const provider = z.enum(PROVIDERS);
export type Provider = z.infer<typeof provider>;

export const providerProof = z.object({
  idToken: z.string().min(1).max(API_LIMITS.providerToken),
  /** A random string. The provider is given its SHA-256 in hex, so a leaked token alone signs nobody in. */
  nonce: z.string().min(API_LIMITS.nonce.min).max(API_LIMITS.nonce.max),
  /** Apple's, which the server exchanges for a token that it can revoke. */
  authorizationCode: z.string().min(1).max(API_LIMITS.providerToken).optional(),
});
export type ProviderProof = z.infer<typeof providerProof>;

export const signUpRequest = z.object({ email: accountEmail, password: newPassword });
export const signInRequest = z.object({ email: accountEmail, password });
export const sendCodeRequest = z.object({ email: accountEmail, purpose: z.enum(['signIn', 'reset']) });
export const codeSignInRequest = z.object({ email: accountEmail, code: mailedCode });
export const resetPasswordRequest = codeSignInRequest.extend({ password: newPassword });
export const confirmRequest = z.object({ code: mailedCode });
export const changeEmailRequest = signInRequest;
export const changePasswordRequest = z.object({ currentPassword: password.optional(), newPassword });
export const linkRequest = providerProof.extend({ provider });
export const unlinkRequest = z.object({ provider });

export type EmailAndPassword = z.infer<typeof signInRequest>;
export type SendCodeRequest = z.infer<typeof sendCodeRequest>;
export type CodeSignInRequest = z.infer<typeof codeSignInRequest>;
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequest>;
export type ChangePasswordRequest = z.infer<typeof changePasswordRequest>;
export type CodePurpose = SendCodeRequest['purpose'] | 'confirm' | 'delete';

export const sessionReply = z.object({ token: z.string(), userId: z.string() });
export type Session = z.infer<typeof sessionReply>;

export const accountReply = z.object({
  userId: z.string(),
  /** Null when the account came from a provider that vouched for no address. */
  email: z.string().nullable(),
  /** False while `email` is unproven. Nothing is uploaded until then. */
  confirmed: z.boolean(),
  /** A new address that takes over once its code is entered. */
  pendingEmail: z.string().nullable(),
  hasPassword: z.boolean(),
  providers: z.array(provider),
});
export type Account = z.infer<typeof accountReply>;

/** Whether another way in remains without this provider. A password is one only together with an address. */
export function canUnlink(account: Account, unlinked: Provider): boolean {
  return (account.hasPassword && account.email !== null) || account.providers.some((other) => other !== unlinked);
}

/** Where a confirmation code goes, or null when no address is waiting for one. */
export function addressToConfirm(account: Pick<Account, 'email' | 'confirmed' | 'pendingEmail'>): string | null {
  return account.confirmed ? account.pendingEmail : account.email;
}
