import { MAILED_CODE } from '@/constants/api';
import type { CodePurpose } from '@/schemas/api/accounts';
import { textsIn } from '../texts';
import type { Mail } from './mailer';

/** The code stays out of the subject, which a locked phone shows. */
export function codeMail(to: string, purpose: CodePurpose, code: string, language: string): Mail {
  const t = textsIn(language);
  const paragraphs = [
    t(`mail.${purpose}.lead`),
    code,
    t('mail.expiry', { count: MAILED_CODE.minutes }),
    t('mail.notYou'),
  ];
  return { to, subject: t(`mail.${purpose}.subject`), text: paragraphs.join('\n\n') };
}
