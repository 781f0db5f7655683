import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/overlay/overlays';
import { RequestButton } from './RequestButton';

export function ResendButton({ send }: { send(): Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const resend = (): Promise<void> => send().then(() => toast(t('auth.resent')));
  return <RequestButton kind="plain" compact label={t('auth.resend')} send={resend} />;
}
