import { z } from 'zod';
import { accountEmail, newPassword, signInRequest } from '../api/accounts';
import { problem } from '../problem';

const currentPassword = signInRequest.shape.password.min(1, problem('required'));

export const addressForm = z.object({ email: accountEmail });
export const addressAndPasswordForm = addressForm.extend({ password: currentPassword });

export function passwordChangeForm(hasPassword: boolean): z.ZodObject<Record<'password' | 'newPassword', z.ZodString>> {
  return z.object({ password: hasPassword ? currentPassword : z.string(), newPassword });
}
